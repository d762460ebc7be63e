import type { Match } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { getMatch } from './queries.ts';

/** A handler that runs a command on a match, and replies with the match as it then stands. */
export function thenShowMatch<Body>(
  command: (ctx: ClubContext, matchId: string, body: Body) => Promise<void>,
) {
  return async (ctx: ClubContext, { id, body }: { id: string; body: Body }): Promise<Match> => {
    await command(ctx, id, body);
    return getMatch(ctx, id);
  };
}
