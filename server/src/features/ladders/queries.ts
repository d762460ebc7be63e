import type { api, Foothold, Reply, Rung } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { preparePage, type PageQuery } from '../../db/page.ts';
import { found, prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { getCompetition } from '../competitions/queries.ts';
import { clubMatches, presentMatches } from '../matches/present.ts';
import { loadFootholds } from './footholds.ts';
import { clubRungs } from './rungs.ts';

const rungsBelow = preparePage((scope, competitionId: Slot<string>, rung: Slot<number>) =>
  clubRungs(scope)
    .where('e.competitionId', '=', competitionId)
    .where('e.rung', '>', rung)
    .orderBy('e.rung'),
);

/** The cursor is the last rung seen, so a page far down costs the same as the first. */
export async function listRungs(
  ctx: ClubContext,
  competitionId: string,
  { cursor }: PageQuery,
): Promise<Reply<typeof api.listRungs>> {
  const [{ items, next }, [foothold = null]] = await Promise.all([
    rungsBelow(ctx, {}, competitionId, Number(cursor ?? 0)),
    cursor ? [] : loadFootholds(ctx, competitionId),
  ]);
  return { items, next: next && String(items.at(-1)?.rung), foothold };
}

const selectRung = prepareInClub((scope, entrantId: Slot<string>) =>
  clubRungs(scope).select('e.competitionId').where('e.id', '=', entrantId),
);

const matchesOfEntrant = preparePage(
  (scope, competitionId: Slot<string>, memberIds: Slot<string[]>) =>
    clubMatches(scope)
      .where('m.competitionId', '=', competitionId)
      .where(sql<boolean>`m.players @> ${memberIds}`)
      .where('m.status', '!=', 'void')
      .orderBy('m.playedOn', 'desc')
      .orderBy('m.confirmedAt', 'desc')
      .orderBy('m.id'),
);

export async function getRung(
  ctx: ClubContext,
  entrantId: string,
  query: PageQuery,
): Promise<Reply<typeof api.getRung>> {
  const { competitionId, ...rung } = found(await selectRung(ctx, entrantId));
  const memberIds = rung.members.map(({ id }) => id);
  const [matches, competition, foothold] = await Promise.all([
    matchesOfEntrant(ctx, query, competitionId, memberIds),
    getCompetition(ctx, competitionId),
    footholdOnBehalf(ctx, competitionId, rung),
  ]);
  return { ...presentMatches(ctx, matches), rung, competition, foothold };
}

/** The viewer's own place on a ladder, or that of an entrant whom they may challenge for. */
export async function findChallenger(
  ctx: ClubContext,
  ladderId: string,
  entrantId: string | undefined,
): Promise<Foothold | null> {
  const [own = null] = await loadFootholds(ctx, ladderId);
  if (!entrantId || entrantId === own?.mine.id) return own;
  const [rung] = await selectRung(ctx, entrantId);
  return rung?.competitionId === ladderId ? footholdOnBehalf(ctx, ladderId, rung) : null;
}

/** Without an admin to challenge for them, someone with no account could only ever go down. */
async function footholdOnBehalf(
  ctx: ClubContext,
  ladderId: string,
  { members }: Rung,
): Promise<Foothold | null> {
  const [player] = members;
  if (!player || ctx.member.role !== 'admin' || members.some(({ hasAccount }) => hasAccount))
    return null;
  const [theirs = null] = await loadFootholds(
    { ...ctx, member: { ...player, role: 'member' } },
    ladderId,
  );
  return theirs;
}
