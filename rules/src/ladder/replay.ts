/** One thing that happened to entrant `id`, at the instant `at`. */
export type LadderStep = { id: string; at: string } & (
  | { kind: 'join' | 'leave' }
  | { kind: 'move'; rung: number }
  | { kind: 'challenge'; opponentId: string; isWon: boolean }
);

export interface LadderPlace {
  id: string;
  rung: number;
  /** Rungs gained, or lost if negative, in the latest move. A leaver's gap closing is not a move. */
  movement: number;
  movedAt: string | null;
}

/**
 * The ladder after `steps`, top first. It starts empty, or from `stretch`: neighbouring rungs that
 * hold everyone whom the steps can move.
 */
export function replayLadder(
  steps: readonly LadderStep[],
  stretch: readonly LadderPlace[] = [],
): LadderPlace[] {
  const top = stretch[0]?.rung ?? 1;
  const ladder = stretch.map((place) => ({ ...place }));
  const places = new Map(ladder.map((place) => [place.id, place]));

  function join(id: string): void {
    const place = { id, rung: top + ladder.length, movement: 0, movedAt: null };
    ladder.push(place);
    places.set(id, place);
  }

  function leave({ id, rung }: LadderPlace): void {
    ladder.splice(rung - top, 1);
    places.delete(id);
    for (const below of ladder.slice(rung - top)) below.rung -= 1;
  }

  function move(mover: LadderPlace, rung: number, movedAt: string): void {
    const [from, to] = [mover.rung - top, Math.min(rung - top, ladder.length - 1)];
    if (from === to) return;
    ladder.splice(from, 1);
    ladder.splice(to, 0, mover);
    for (const place of ladder.slice(Math.min(from, to), Math.max(from, to) + 1)) {
      place.movement = place === mover ? from - to : Math.sign(to - from);
      place.movedAt = movedAt;
      place.rung -= place.movement;
    }
  }

  for (const step of steps) {
    const place = places.get(step.id);
    if (!place) {
      if (step.kind === 'join') join(step.id);
    } else if (step.kind === 'leave') {
      leave(place);
    } else if (step.kind === 'move') {
      move(place, step.rung, step.at);
    } else if (step.kind === 'challenge' && step.isWon) {
      const loser = places.get(step.opponentId);
      if (loser && loser.rung < place.rung) move(place, loser.rung, step.at);
    }
  }
  return ladder;
}
