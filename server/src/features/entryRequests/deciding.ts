import { Refusal, type EntryDecision } from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { refuseIfFinished } from '../competitions/lock.ts';
import { addEntrants, holdMembers } from '../entrants/addEntrants.ts';
import { publishChange } from '../live/signals.ts';
import { notifyMembers } from '../notifications/notifyMembers.ts';
import { lockLatestPeriod, refuseUnlessBoxes } from '../periods/series.ts';

const NEWS: Record<EntryDecision, string> = {
  now: "You're in. See who you play.",
  nextPeriod: "You're in from the next period.",
  decline: 'Your request to enter was declined.',
};

export async function decideEntryRequest(
  ctx: ClubContext,
  requestId: string,
  decision: EntryDecision,
): Promise<void> {
  const { db, club } = ctx;
  const isTheRequest = sql<boolean>`club_id = ${club.id} and id = ${requestId}`;
  const stored = db.selectFrom('entryRequests').selectAll().where(isTheRequest);
  const request = await stored.executeTakeFirstOrThrow(Refusal.notFound);
  const { memberIds } = request;
  await holdMembers(ctx, memberIds);
  const latest = await lockLatestPeriod(ctx, request);
  // Read again: while we waited, it may have been cancelled or decided.
  const { isApproved } = await stored.executeTakeFirstOrThrow(Refusal.notFound);
  if (isApproved) return;

  // Between periods, the draft is the next one.
  const isBetween = latest.status === 'draft' && latest.period > 1;
  const outcome = isBetween && decision === 'now' ? 'nextPeriod' : decision;
  if (outcome === 'nextPeriod') {
    refuseIfFinished(latest);
    if (isBetween) await addEntrants(ctx, latest.id, [memberIds]);
    else refuseUnlessBoxes(latest);
    await db.updateTable('entryRequests').set({ isApproved: true }).where(isTheRequest).execute();
  } else {
    if (outcome === 'now') await addEntrants(ctx, latest.id, [memberIds]);
    await db.deleteFrom('entryRequests').where(isTheRequest).execute();
  }
  await tellAskers(ctx, request, NEWS[outcome]);
}

/** The news leads to the latest period that a member can open. */
async function tellAskers(
  ctx: ClubContext,
  { seriesId, memberIds }: { seriesId: string; memberIds: string[] },
  body: string,
): Promise<void> {
  const { id, clubId, name } = await ctx.db
    .selectFrom('competitions')
    .select(['id', 'clubId', 'name'])
    .where('seriesId', '=', seriesId)
    .orderBy(sql`status = 'draft'`)
    .orderBy('period', 'desc')
    .limit(1)
    .executeTakeFirstOrThrow();
  await publishChange(ctx, clubId, { topic: 'competitions', competitionId: id });
  const data = { type: 'competition', id, clubId } as const;
  await notifyMembers(ctx, { memberIds }, { title: name, body, data });
}
