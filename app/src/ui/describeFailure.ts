import { Refusal, Unreachable } from '@league/contract';

export interface Message {
  title: string;
  detail?: string;
}

/** Why a write didn't happen, in a player's words. */
export function describeFailure(failure: unknown): Message {
  if (failure instanceof Unreachable) {
    return { title: 'This needs a connection', detail: 'Try again when you have signal.' };
  }
  if (
    !(failure instanceof Refusal) ||
    failure.code === 'serverFault' ||
    failure.code === 'unavailable'
  ) {
    return { title: 'Something went wrong', detail: 'Try again in a moment.' };
  }
  return { title: 'Not allowed', detail: failure.message };
}
