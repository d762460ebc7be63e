import {
  AUTO_CONFIRM_HOURS,
  Refusal,
  type MatchEventKind,
  type MatchResult,
} from '@league/contract';
import { HOUR_MS, later } from '@league/rules';
import { sql } from 'kysely';
import type { Context } from '../../context.ts';
import { lockCompetition } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { closeChallenge } from '../ladders/closeChallenge.ts';
import type { MatchRow } from '../matches/tables.ts';
import { queueRating } from '../ratings/jobs.ts';
import { recomputeStandings } from '../standings/recompute.ts';

export interface LockedMatch extends MatchRow {
  competition: CompetitionRow;
}

export type MatchState =
  | { status: 'awaitingConfirmation' | 'confirmed'; result: MatchResult }
  | { status: 'disputed'; result: MatchResult; reason: string; counterResult?: MatchResult }
  | { status: 'void' };

export interface Deed {
  kind: MatchEventKind;
  /** Null when the server acts by itself. */
  actorId: string | null;
  /** The score that the actor sent, if they sent one. */
  entry?: MatchResult;
}

export async function lockMatch(ctx: Context, clubId: string, id: string): Promise<LockedMatch> {
  const competition = await lockCompetition(
    ctx,
    clubId,
    sql`(select competition_id from matches where id = ${id})`,
  );
  // A second statement, so that it sees all that was committed while we waited for the lock.
  const match = await ctx.db
    .selectFrom('matches')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirstOrThrow(Refusal.notFound);
  return { ...match, competition };
}

/** Entering, confirming, disputing, the sweep, correcting and voiding all end here. */
export async function moveMatch(
  ctx: Context,
  match: LockedMatch,
  next: MatchState,
  deed: Deed,
): Promise<void> {
  const { status } = next;
  const dispute = next.status === 'disputed' ? next : undefined;
  // A time that is still to come is no longer needed, and a voided match is arranged afresh.
  const keepsTime = status !== 'void' && (match.scheduledAt ?? '') <= ctx.now.toISOString();
  await ctx.db
    .updateTable('matches')
    .set({
      status,
      result: 'result' in next ? JSON.stringify(next.result) : null,
      counterResult: dispute?.counterResult ? JSON.stringify(dispute.counterResult) : null,
      disputeReason: dispute?.reason ?? null,
      autoConfirmAt:
        status === 'awaitingConfirmation' ? later(ctx.now, AUTO_CONFIRM_HOURS * HOUR_MS) : null,
      confirmedAt: status === 'confirmed' ? ctx.now : null,
      confirmedBy: status === 'confirmed' ? deed.actorId : null,
      scheduledAt: keepsTime ? match.scheduledAt : null,
      proposal: null,
      updatedAt: ctx.now,
    })
    .where('id', '=', match.id)
    .execute();
  await recordDeed(ctx, match, deed);
  await queueRating(ctx, match, next);

  const isApplied = match.isChallenge && (await closeChallenge(ctx, match, next));
  if (status === 'confirmed' || match.status === 'confirmed') {
    if (!isApplied) await recomputeStandings(ctx, match.competition, [match.box]);
  }
}

export async function recordDeed(
  { db, now }: Context,
  match: LockedMatch,
  { entry, ...deed }: Deed,
): Promise<void> {
  await db
    .insertInto('matchEvents')
    .values({
      ...deed,
      matchId: match.id,
      entryId: entry?.entryId ?? null,
      result: entry ? JSON.stringify(entry) : null,
      at: now,
    })
    .execute();
}

export async function hasSeenEntry(
  { db }: Context,
  match: LockedMatch,
  entryId: string,
): Promise<boolean> {
  if (match.status === 'scheduled') return false;
  const seen = await db
    .selectFrom('matchEvents')
    .select('id')
    .where('matchId', '=', match.id)
    .where('entryId', '=', entryId)
    .executeTakeFirst();
  return seen !== undefined;
}
