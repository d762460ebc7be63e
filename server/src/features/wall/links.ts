import { api, pathTo, type Reply } from '@league/contract';
import { sql, type RawBuilder } from 'kysely';
import type { ClubContext, Context } from '../../context.ts';
import { prepare } from '../../db/prepare.ts';
import type { Given, Slot } from '../../db/slot.ts';
import { newCode } from '../accounts/secrets.ts';
import { lockCompetition } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { endStreamsOf } from '../live/signals.ts';

type WallLink = Reply<typeof api.getWallLink>;

// 99 random bits, in characters that can be told apart and typed with a TV's remote.
const ALPHABET = 'abcdefghjkmnpqrstuvwxyz23456789';
const CODE_LENGTH = 20;

export async function getWallLink(ctx: ClubContext, competitionId: string): Promise<WallLink> {
  const [link] = await selectLink(ctx, ctx.club.id, competitionId);
  return { path: link ? pathTo(api.getWall, link) : null };
}

export async function createWallLink(ctx: ClubContext, competitionId: string): Promise<WallLink> {
  await lockCompetition(ctx, ctx.club.id, competitionId);
  await ctx.db
    .insertInto('wallLinks')
    .values({
      clubId: ctx.club.id,
      competitionId: firstPeriodOf(competitionId),
      code: newCode(ALPHABET, CODE_LENGTH),
    })
    .onConflict((conflict) => conflict.column('competitionId').doNothing())
    .execute();
  return getWallLink(ctx, competitionId);
}

export async function revokeWallLink(ctx: ClubContext, competitionId: string): Promise<WallLink> {
  await lockCompetition(ctx, ctx.club.id, competitionId);
  const [link] = await selectLink(ctx, ctx.club.id, competitionId);
  if (link) {
    await ctx.db.deleteFrom('wallLinks').where('id', '=', link.id).execute();
    await endStreamsOf(ctx, link.id);
  }
  return { path: null };
}

/** Open screens are following the period before. They reconnect, and find this one. */
export async function turnWallTo(ctx: Context, period: CompetitionRow): Promise<void> {
  const [link] = await selectLink(ctx, period.clubId, period.id);
  if (link) await endStreamsOf(ctx, link.id);
}

/** Nobody wants to type an address on a TV every week, so a night takes the link of its namesake. */
export async function inheritWallLink(
  ctx: ClubContext,
  night: Pick<CompetitionRow, 'id' | 'name' | 'sport'>,
): Promise<void> {
  const lastShown = ctx.db
    .selectFrom('wallLinks as link')
    .innerJoin('competitions as c', 'c.id', 'link.competitionId')
    .select('c.id')
    .where('c.clubId', '=', ctx.club.id)
    .where((row) =>
      row.and({ type: 'night', status: 'finished', name: night.name, sport: night.sport }),
    )
    .orderBy('c.createdAt', 'desc')
    .limit(1);
  const link = await ctx.db
    .updateTable('wallLinks')
    .set({ competitionId: night.id })
    .where('competitionId', '=', lastShown)
    .returning('id')
    .executeTakeFirst();
  if (link) await endStreamsOf(ctx, link.id);
}

const selectLink = prepare(({ db }, clubId: Slot<string>, competitionId: Slot<string>) =>
  db
    .selectFrom('wallLinks')
    .select(['id', 'code'])
    .where('clubId', '=', clubId)
    .where('competitionId', '=', firstPeriodOf(competitionId)),
);

/** A box league's periods share one link, which is kept with the first. */
function firstPeriodOf(competitionId: Given<string>): RawBuilder<string> {
  return sql`(
    select first.id from competitions c join competitions first using (club_id, series_id)
    where c.id = ${competitionId} order by first.period limit 1
  )`;
}
