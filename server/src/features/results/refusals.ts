import { Refusal, type MatchStatus } from '@league/contract';

const REASONS: Record<MatchStatus, string> = {
  scheduled: 'This match has no result yet',
  awaitingConfirmation: 'This result is awaiting confirmation',
  confirmed: 'This match already has a confirmed result. Only an admin can change it',
  disputed: 'This result is disputed, and an admin will settle it',
  void: 'This result was voided',
};

/** The match has moved on from the state that the request was meant for. */
export function tooLate(status: MatchStatus): Refusal {
  return new Refusal('conflict', REASONS[status]);
}
