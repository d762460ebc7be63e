export interface Deed {
  kind: string;
  actorId: string | null;
  entryId: string | null;
}

export interface MatchState {
  status: string;
  /** The entry whose score the match holds. */
  entryId: string | null;
}

export const UNPLAYED: MatchState = { status: 'scheduled', entryId: null };

/** Those that give a match a new score. */
export const SCORING_DEEDS = ['entered', 'edited', 'corrected'];

const AWAITING = 'awaitingConfirmation';
const PLAYED = [AWAITING, 'confirmed', 'disputed'];

const POSSIBLE_FROM: Record<string, string[]> = {
  entered: ['scheduled', 'void'],
  edited: [AWAITING],
  confirmed: [AWAITING],
  disputed: [AWAITING],
  agreed: PLAYED,
  corrected: PLAYED,
  voided: PLAYED,
  withdrawn: ['scheduled'],
};

export function isPossible({ status }: MatchState, { kind }: Deed): boolean {
  return POSSIBLE_FROM[kind]?.includes(status) ?? false;
}

/** The state after each of a match's events. */
export function statesOf(match: {
  players: string[];
  courtNumber: number | null;
  events: Deed[];
}): MatchState[] {
  let state = UNPLAYED;
  return match.events.map(({ kind, actorId, entryId }) => {
    // Only a club night has courts, and its scores count at once.
    const waits = !match.courtNumber && match.players.some((id) => id === actorId);
    if (SCORING_DEEDS.includes(kind)) state = { status: waits ? AWAITING : 'confirmed', entryId };
    if (['confirmed', 'disputed'].includes(kind)) state = { ...state, status: kind };
    if (['voided', 'withdrawn'].includes(kind)) state = { status: 'void', entryId: null };
    return state;
  });
}
