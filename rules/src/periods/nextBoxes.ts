import { movesIn } from './moves.ts';

/** In the order in which they are seeded within a box. */
const GROUNDS = ['relegated', 'stayed', 'returning', 'promoted', 'new'] as const;

/** Why an entrant is in their box. The last two are moves made to keep the boxes even. */
export const PLACING_REASONS = [...GROUNDS, 'filledGap', 'madeRoom'] as const;
export type PlacingReason = (typeof PLACING_REASONS)[number];

/** The box that an entrant is due in the next period. */
export interface Claim<Entrant> {
  entrant: Entrant;
  box: number;
  ground: (typeof GROUNDS)[number];
  wonBox?: boolean;
}

export interface Placing<Entrant> {
  entrant: Entrant;
  reason: PlacingReason;
}

interface BoxLimits {
  boxSize: number;
  /** The fewest who can make a match. A box grows past its size rather than leave another short. */
  fewest: number;
}

/** What a period's final tables, top box first, have earned each entrant. */
export function claimsFrom<Entrant extends { points: number }>(
  tables: readonly (readonly Entrant[])[],
  placesMoved: number,
): Claim<Entrant>[] {
  return tables.flatMap((table, index) => {
    const box = index + 1;
    const moves = movesIn(table, { box, boxCount: tables.length, placesMoved });
    return table.map((entrant, place): Claim<Entrant> => {
      if (moves[place] === 'up')
        return { entrant, box: box - 1, ground: 'promoted', wonBox: place === 0 };
      if (moves[place] === 'down') return { entrant, box: box + 1, ground: 'relegated' };
      return { entrant, box, ground: 'stayed' };
    });
  });
}

export function claimOfNewcomer<Entrant>(entrant: Entrant): Claim<Entrant> {
  return { entrant, box: Number.MAX_SAFE_INTEGER, ground: 'new' };
}

/**
 * Even boxes, as near to the claims as can be. A gap first spares someone who was going down. A
 * crowded box first turns away a runner-up from below, and never the winner.
 */
export function nextBoxes<Entrant>(
  claims: readonly Claim<Entrant>[],
  limits: BoxLimits,
): Placing<Entrant>[][] {
  const waiting = [...claims].sort(
    (one, other) =>
      one.box - other.box || GROUNDS.indexOf(one.ground) - GROUNDS.indexOf(other.ground),
  );
  const boxCount = countBoxes(claims.length, limits);

  return Array.from({ length: boxCount }, (_, index) => {
    const box = index + 1;
    const share = waiting.length / (boxCount - index);
    const wantsOneMore = (waiting[Math.floor(share)]?.box ?? Infinity) <= box;
    const size = wantsOneMore ? Math.ceil(share) : Math.floor(share);
    const winner = waiting.findIndex((claim) => claim.box > box || claim.wonBox);
    if (winner >= size && waiting[winner]?.box === box)
      waiting.splice(size - 1, 0, ...waiting.splice(winner, 1));
    return waiting
      .splice(0, size)
      .map((claim) => ({ entrant: claim.entrant, reason: reasonFor(claim, box) }));
  });
}

function countBoxes(entrants: number, { boxSize, fewest }: BoxLimits): number {
  return Math.min(Math.ceil(entrants / boxSize), Math.max(1, Math.floor(entrants / fewest)));
}

function reasonFor({ ground, box: due }: Claim<unknown>, box: number): PlacingReason {
  if (box === due || ground === 'new' || ground === 'returning') return ground;
  return box < due ? 'filledGap' : 'madeRoom';
}
