import { nameSide, REMINDER_KINDS } from '@league/contract';
import type { Club, Notification, Person, ReminderKind } from '@league/contract';
import { nameWeekday, type Day } from '@league/rules';
import type { Email } from '../../ports/mailer.ts';

/** Something that a player has left undone. */
export interface Chore {
  kind: ReminderKind;
  matchId: string;
  competitionName: string;
  opponents: Person[];
  dueOn: Day | null;
}

const WORDS: Record<ReminderKind, { one: string; many: string; ask: string }> = {
  confirmation: {
    one: 'result to confirm',
    many: 'results to confirm',
    ask: 'Confirm or dispute your result against',
  },
  proposal: { one: 'time to agree', many: 'times to agree', ask: 'Answer the times proposed by' },
  challenge: {
    one: 'challenge to answer',
    many: 'challenges to answer',
    ask: 'Arrange the challenge from',
  },
  unplayed: { one: 'match to play', many: 'matches to play', ask: 'Play' },
};

const ALL_OF = new Intl.ListFormat('en-GB');

export function writePush(club: Club, due: Chore[]): Notification {
  const chores = oneForEachMatch(due);
  const only = chores.length === 1 ? chores[0] : undefined;
  return {
    title: summarise(club, chores),
    body: chores.map(describe).join('\n'),
    data: only
      ? { type: 'reminder', id: only.matchId, clubId: club.id }
      : { type: 'reminders', id: club.id, clubId: club.id },
  };
}

export function writeEmail(club: Club, due: Chore[], appUrl: string): Omit<Email, 'to'> {
  const chores = oneForEachMatch(due);
  return {
    subject: summarise(club, chores),
    text: [
      `A reminder from ${club.name}:`,
      chores.map((chore) => `- ${describe(chore)}`).join('\n'),
      `Open the app, or go to ${appUrl}`,
      `To turn off any kind of reminder, open Profile, then Reminders: ${appUrl}/reminders`,
    ].join('\n\n'),
  };
}

/** The most pressing of each match's chores, most pressing first. */
function oneForEachMatch(chores: Chore[]): Chore[] {
  const ordered = REMINDER_KINDS.flatMap((kind) => chores.filter((chore) => chore.kind === kind));
  const byMatch = Map.groupBy(ordered, ({ matchId }) => matchId);
  return [...byMatch.values()].flatMap((ofMatch) => ofMatch.slice(0, 1));
}

/** "Riverside Rackets: 1 result to confirm and 4 matches to play". */
function summarise(club: Club, chores: Chore[]): string {
  const counts = [...Map.groupBy(chores, ({ kind }) => kind)].map(
    ([kind, { length }]) => `${length} ${WORDS[kind][length === 1 ? 'one' : 'many']}`,
  );
  return `${club.name}: ${ALL_OF.format(counts)}`;
}

function describe({ kind, opponents, competitionName, dueOn }: Chore): string {
  const deadline = kind === 'unplayed' && dueOn ? ` by ${nameWeekday(dueOn)}` : '';
  return `${WORDS[kind].ask} ${nameSide(opponents)} in ${competitionName}${deadline}.`;
}
