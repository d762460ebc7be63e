import { nameSide, Refusal } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import { getCompetition } from '../competitions/queries.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { withdrawEntrant } from '../entrants/commands.ts';
import { isCurrent, loadEntrants } from '../entrants/queries.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { lockLatestPeriod } from '../periods/series.ts';

interface Asker {
  id: string;
  name: string;
}

export async function askToEnter(ctx: ClubContext, id: string, partnerId?: string): Promise<void> {
  const { db, club, member, now } = ctx;
  const side = await holdSide(ctx, partnerId);
  const competition = await lockCompetition(ctx, club.id, id);
  if (competition.status === 'draft') throw Refusal.notFound();
  refuseIfFinished(competition);
  if (competition.format === 'doublesFixed' && side.length !== 2)
    throw Refusal.ofField('partnerId', 'Choose another member as your partner');
  if (competition.format !== 'doublesFixed' && partnerId)
    throw Refusal.ofField('partnerId', 'Players enter this competition on their own');
  await refuseIfEntered(ctx, competition, side);
  if (await hasAsked(ctx, competition, side)) return;

  const memberIds = side.map((player) => player.id);
  await db
    .insertInto('entryRequests')
    .values({ clubId: club.id, seriesId: competition.seriesId, memberIds, askedAt: now })
    .execute();

  const [title, about] = [competition.name, { id, clubId: club.id }];
  await notifyMembers(
    ctx,
    { role: 'admin', exceptIds: [member.id] },
    { title, body: `${nameSide(side)} asked to enter`, data: { type: 'entryRequest', ...about } },
  );
  if (!partnerId) return;
  const body = `${member.name} asked to enter with you as their partner`;
  await notifyMembers(
    ctx,
    { memberIds: [partnerId] },
    { title, body, data: { type: 'competition', ...about } },
  );
}

export async function cancelEntryRequest(ctx: ClubContext, id: string): Promise<void> {
  await getCompetition(ctx, id);
  const latest = await lockLatestPeriod(ctx, await lockCompetition(ctx, ctx.club.id, id));
  const cancelled = await ctx.db
    .deleteFrom('entryRequests')
    .where('seriesId', '=', latest.seriesId)
    .where(sql<boolean>`${ctx.member.id} = any(member_ids)`)
    .returning('isApproved')
    .executeTakeFirst();
  if (!cancelled?.isApproved || latest.status !== 'draft') return;

  const drafted = await loadEntrants(ctx, latest.id);
  const mine = drafted.find(({ memberIds }) => memberIds.includes(ctx.member.id));
  if (mine) await withdrawEntrant(ctx, ctx.club.id, mine.id);
}

/** The viewer, then their partner if a member. The lock keeps either from leaving meanwhile. */
async function holdSide(
  { db, club, member }: ClubContext,
  partnerId = member.id,
): Promise<Asker[]> {
  const side = await db
    .selectFrom('memberships')
    .select(['id', 'name'])
    .where('clubId', '=', club.id)
    .where('status', '=', 'active')
    .where('id', '=', anyOf([member.id, partnerId]))
    .orderBy('id')
    .forShare()
    .execute();
  return side[0]?.id === member.id ? side : side.reverse();
}

async function refuseIfEntered(
  ctx: ClubContext,
  competition: CompetitionRow,
  side: Asker[],
): Promise<void> {
  const entrants = (await loadEntrants(ctx, competition.id)).filter(isCurrent);
  const entered = side.find(({ id }) => entrants.some(({ memberIds }) => memberIds.includes(id)));
  if (entered) throw new Refusal('conflict', `${entered.name} is already in this competition`);
}

/** Refuses a player who has asked with somebody else. */
async function hasAsked(
  { db }: ClubContext,
  { seriesId }: CompetitionRow,
  side: Asker[],
): Promise<boolean> {
  const earlier = await db
    .selectFrom('entryRequests')
    .select('memberIds')
    .where('seriesId', '=', seriesId)
    .where(sql<boolean>`member_ids && ${side.map(({ id }) => id)}`)
    .executeTakeFirst();
  if (!earlier) return false;
  const named = side.filter(({ id }) => earlier.memberIds.includes(id));
  if (named.length === side.length) return true;
  throw new Refusal('conflict', `${nameSide(named)} has already asked with another partner`);
}
