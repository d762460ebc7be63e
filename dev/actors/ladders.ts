import { api, type Competition, type Match, type Rung } from '@league/contract';
import type { Player } from './clubs.ts';
import { confirm, enter, everyPage } from './competitions.ts';
import type { Actor } from './people.ts';

type Ladder = Pick<Competition, 'id'>;

export function rungsOf(viewer: Actor, { id }: Ladder): Promise<Rung[]> {
  return everyPage((cursor) => viewer.call(api.listRungs, { id, query: { cursor } }));
}

/** The rung of a player, or of their pair. */
export async function rungOf(ladder: Ladder, player: Player): Promise<Rung> {
  const { foothold } = await player.call(api.listRungs, { id: ladder.id });
  if (!foothold) throw new Error(`${player.name} is not on this ladder`);
  return foothold.mine;
}

export async function challenge(ladder: Ladder, player: Player, opponent: Player): Promise<Match> {
  const { id: opponentId } = await rungOf(ladder, opponent);
  return player.call(api.sendChallenge, { id: ladder.id, body: { opponentId } });
}

/** `player` challenges and enters the score, their figures first, and `opponent` confirms it. */
export async function playChallenge(
  ladder: Ladder,
  player: Player,
  opponent: Player,
  score: string,
): Promise<Match> {
  return confirm(opponent, await enter(player, await challenge(ladder, player, opponent), score));
}
