import { api, type Match } from '@league/contract';
import type { Actor } from './people.ts';

/** Each time is on the club's clock, written like "2027-03-20 19:30". */
export function proposeTimes(
  player: Actor,
  { id }: Pick<Match, 'id'>,
  ...times: string[]
): Promise<Match> {
  const slots = times.map((text) => ({ day: text.slice(0, 10), time: text.slice(11) }));
  return player.call(api.proposeTimes, { id, body: { slots } });
}

/** `player` proposes one time, and `opponent` accepts it. */
export async function arrange(
  player: Actor,
  opponent: Actor,
  match: Pick<Match, 'id'>,
  time: string,
): Promise<Match> {
  const { id, arrangement } = await proposeTimes(player, match, time);
  const at = arrangement?.proposal?.times[0];
  if (!at) throw new Error(`${time} was not proposed`);
  return opponent.call(api.acceptTime, { id, body: { at } });
}
