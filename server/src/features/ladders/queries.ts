import { Refusal, type api, type Reply } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { pageThrough, type PageQuery } from '../../db/page.ts';
import { getCompetition } from '../competitions/queries.ts';
import { clubMatches, pageOfMatches } from '../matches/present.ts';
import { loadFootholds } from './footholds.ts';
import { clubRungs } from './rungs.ts';

/** The cursor is the last rung seen, so a page far down costs the same as the first. */
export async function listRungs(
  ctx: ClubContext,
  competitionId: string,
  { cursor }: PageQuery,
): Promise<Reply<typeof api.listRungs>> {
  const below = clubRungs(ctx)
    .where('e.competitionId', '=', competitionId)
    .where('e.rung', '>', Number(cursor ?? 0))
    .orderBy('e.rung');
  const { items, next } = await pageThrough(below, {});
  const [foothold = null] = cursor ? [] : await loadFootholds(ctx, competitionId);
  return { items, next: next && String(items.at(-1)?.rung), foothold };
}

export async function getRung(
  ctx: ClubContext,
  entrantId: string,
  query: PageQuery,
): Promise<Reply<typeof api.getRung>> {
  const { competitionId, ...rung } = await clubRungs(ctx)
    .select('e.competitionId')
    .where('e.id', '=', entrantId)
    .executeTakeFirstOrThrow(Refusal.notFound);
  const theirs = clubMatches(ctx)
    .where('m.competitionId', '=', competitionId)
    .where(sql<boolean>`m.players @> ${rung.members.map(({ id }) => id)}`)
    .where('m.status', '!=', 'void')
    .orderBy('m.playedOn', 'desc')
    .orderBy('m.confirmedAt', 'desc')
    .orderBy('m.id');
  return {
    ...(await pageOfMatches(ctx, theirs, query)),
    rung,
    competition: await getCompetition(ctx, competitionId),
  };
}
