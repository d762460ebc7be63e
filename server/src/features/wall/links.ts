import { api, pathTo, type Reply } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { newCode } from '../accounts/secrets.ts';
import { lockCompetition } from '../competitions/lock.ts';
import { endStreamsOf } from '../live/signals.ts';

type WallLink = Reply<typeof api.getWallLink>;

// 99 random bits, in characters that can be told apart and typed with a TV's remote.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const CODE_LENGTH = 20;

export async function getWallLink(ctx: ClubContext, competitionId: string): Promise<WallLink> {
  const link = await ctx.db
    .selectFrom('wallLinks')
    .select('code')
    .where('clubId', '=', ctx.club.id)
    .where('competitionId', '=', competitionId)
    .executeTakeFirst();
  return { path: link ? pathTo(api.getWall, link) : null };
}

export async function createWallLink(ctx: ClubContext, competitionId: string): Promise<WallLink> {
  await lockCompetition(ctx, ctx.club.id, competitionId);
  await ctx.db
    .insertInto('wallLinks')
    .values({ clubId: ctx.club.id, competitionId, code: newCode(ALPHABET, CODE_LENGTH) })
    .onConflict((conflict) => conflict.column('competitionId').doNothing())
    .execute();
  return getWallLink(ctx, competitionId);
}

export async function revokeWallLink(ctx: ClubContext, competitionId: string): Promise<WallLink> {
  await lockCompetition(ctx, ctx.club.id, competitionId);
  const link = await ctx.db
    .deleteFrom('wallLinks')
    .where('clubId', '=', ctx.club.id)
    .where('competitionId', '=', competitionId)
    .returning('id')
    .executeTakeFirst();
  if (link) await endStreamsOf(ctx, link.id);
  return { path: null };
}
