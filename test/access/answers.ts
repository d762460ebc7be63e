/**
 * `member` plays in nothing, and `participant` in every staged match. The last two are the
 * participant and the admin again, once their club's subscription has run out.
 */
export const CALLERS = [
  'signedOut',
  'stranger',
  'pending',
  'removed',
  'otherAdmin',
  'member',
  'participant',
  'admin',
  'expiredMember',
  'expiredAdmin',
] as const;
export type Caller = (typeof CALLERS)[number];

/** A status, or `ignored` for a 200 that must change nothing. */
export type Answer = number | 'ignored';

/** Stated outright, and never worked out from an endpoint's `access`. */
export type Answers = Record<Caller, Answer>;

export const NOBODY: Answers = { ...always(404), signedOut: 401 };

export const ANYONE = always(200);

export const SIGNED_IN: Answers = { ...ANYONE, signedOut: 401 };

export const MEMBERS: Answers = {
  ...NOBODY,
  member: 200,
  participant: 200,
  admin: 200,
  expiredMember: 200,
  expiredAdmin: 200,
};

export const ADMINS: Answers = { ...MEMBERS, member: 403, participant: 403, expiredMember: 403 };

export const SUBSCRIBED_MEMBERS: Answers = { ...MEMBERS, expiredMember: 402, expiredAdmin: 402 };

export const SUBSCRIBED_ADMINS: Answers = { ...ADMINS, expiredAdmin: 402 };

/** For what is the participant's own, and which nobody else should know of. */
export const PARTICIPANT_ALONE: Answers = { ...NOBODY, participant: 200, expiredMember: 200 };

export function always(answer: Answer): Answers {
  return Object.fromEntries(CALLERS.map((caller) => [caller, answer])) as Answers;
}

export function isRefusal(answer: Answer): boolean {
  return answer === 'ignored' || answer >= 400;
}

/** Someone whose request gets through to the handler, and the admin if they are one. */
export function allowedCaller(answers: Answers): Caller | undefined {
  return (['admin', 'participant', ...CALLERS] as const).find(
    (caller) => !isRefusal(answers[caller]),
  );
}
