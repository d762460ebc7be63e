import type { Competition, CompetitionType } from './schemas.ts';

/** How a type of competition treats its matches. */
interface Conduct {
  /** A player's result waits for the other side to confirm it. */
  needsConfirming: boolean;
  /** Unplayed matches follow the entrants as they change. Otherwise what is drawn stays drawn. */
  isDrawnAhead: boolean;
}

const OVER_WEEKS: Conduct = { needsConfirming: true, isDrawnAhead: true };

// Everyone is there to see the score go in, though one may be on their way out by then.
const ON_THE_SPOT: Conduct = { needsConfirming: false, isDrawnAhead: false };

const CONDUCT: Record<CompetitionType, Conduct> = {
  box: OVER_WEEKS,
  ladder: OVER_WEEKS,
  fixtures: OVER_WEEKS,
  night: ON_THE_SPOT,
};

export function conductOf({ type }: Pick<Competition, 'type'>): Conduct {
  return CONDUCT[type];
}
