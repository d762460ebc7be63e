import { Refusal, type api, type Arrivals, type Body, type NightChanges } from '@league/contract';
import { dayIn, usualScoring } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { idForDraft } from '../../db/idForDraft.ts';
import { getCompetition } from '../competitions/queries.ts';
import { refuseUnplayedSport } from '../competitions/settings.ts';
import { addEntrants } from '../entrants/addEntrants.ts';
import { inheritWallLink } from '../wall/links.ts';
import { lockLiveNight } from './lock.ts';
import { findOrAddGuests } from './players.ts';
import { drawRound } from './rounds.ts';

/** Resolves to the night's id. */
export async function startNight(
  ctx: ClubContext,
  { requestId, memberIds, guests, ...settings }: Body<typeof api.startNight>,
): Promise<string> {
  const { db, club, now } = ctx;
  refuseUnplayedSport(ctx, settings);
  const id = idForDraft(requestId, club.id);
  const created = await db
    .insertInto('competitions')
    .values({
      ...settings,
      id,
      clubId: club.id,
      type: 'night',
      status: 'live',
      scoring: usualScoring(settings.sport),
      startDate: dayIn(club.timeZone, now),
      createdAt: now,
    })
    .onConflict((conflict) => conflict.doNothing())
    .returning('id')
    .executeTakeFirst();

  if (created) {
    await addArrivals(ctx, id, { memberIds, guests });
    await drawRound(ctx, id, 1);
    await inheritWallLink(ctx, { ...settings, id });
  }
  return id;
}

export async function addArrivals(
  ctx: ClubContext,
  id: string,
  { memberIds, guests }: Arrivals,
): Promise<void> {
  const entries = [...memberIds, ...(await findOrAddGuests(ctx, guests))].map((one) => [one]);
  await addEntrants(ctx, id, entries, ['active', 'guest']);
  // Last, because members are always locked before their competition. A refusal undoes it all.
  await lockLiveNight(ctx, id);
}

export async function changeNight(
  ctx: ClubContext,
  id: string,
  changes: NightChanges,
): Promise<void> {
  const night = await lockLiveNight(ctx, id);
  if (changes.pointsTotal !== night.pointsTotal && (await getCompetition(ctx, id)).hasResults)
    throw Refusal.ofField('pointsTotal', "This can't change once a score has been entered");
  await ctx.db.updateTable('competitions').set(changes).where('id', '=', id).execute();
}
