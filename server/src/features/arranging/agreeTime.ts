import { Refusal } from '@league/contract';
import { later, MINUTE_MS } from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { anyOf } from '../../db/expressions.ts';
import type { LockedMatch } from '../results/transitions.ts';
import { announceAgreement } from './notifications.ts';

// Short enough that two matches can still be played on consecutive court bookings.
const CLASH_MS = 30 * MINUTE_MS;

export async function agreeTime(ctx: ClubContext, match: LockedMatch, at: string): Promise<void> {
  await lockAgreedTimes(ctx);
  await refuseClash(ctx, match, new Date(at));
  await ctx.db
    .updateTable('matches')
    .set({ scheduledAt: at, proposal: null, timesAgreed: match.timesAgreed + 1 })
    .where('id', '=', match.id)
    .execute();
  await announceAgreement(ctx, match, at);
}

/** A clash may be with another competition's match, which the lock on this one doesn't hold back. */
async function lockAgreedTimes({ db, club }: ClubContext): Promise<void> {
  await sql`select pg_advisory_xact_lock(hashtextextended(${`times ${club.id}`}, 0))`.execute(db);
}

/** People offer their free evening to several opponents, and only the first can have it. */
async function refuseClash(
  { db, member }: ClubContext,
  match: LockedMatch,
  at: Date,
): Promise<void> {
  const busy = await db
    .selectFrom('matches as m')
    .innerJoin('competitions as c', 'c.id', 'm.competitionId')
    .innerJoin('memberships as player', (join) => join.on(sql<boolean>`player.id = any(m.players)`))
    .select(['player.id', 'player.name'])
    .where('player.id', '=', anyOf(match.players))
    .where(sql<boolean>`m.players && ${match.players}`)
    .where('m.clubId', '=', match.clubId)
    .where('m.id', '!=', match.id)
    .where('m.result', 'is', null)
    .where('c.status', '=', 'live')
    .where('m.scheduledAt', '>', later(at, -CLASH_MS))
    .where('m.scheduledAt', '<', later(at, CLASH_MS))
    .executeTakeFirst();
  if (!busy) return;
  const who = busy.id === member.id ? 'You already have' : `${busy.name} already has`;
  throw new Refusal('conflict', `${who} a match at that time`);
}
