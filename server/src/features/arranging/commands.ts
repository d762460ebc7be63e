import { isDeepStrictEqual } from 'node:util';
import { Refusal, type api, type Body } from '@league/contract';
import type { ClubContext } from '../../context.ts';
import { refuseIfFinished } from '../competitions/lock.ts';
import { isPlayable } from '../matches/playable.ts';
import type { StoredProposal } from '../matches/tables.ts';
import { refuseIfNight } from '../nights/lock.ts';
import { countAudience } from '../notifications/audience.ts';
import { sideOf } from '../results/abilities.ts';
import { opponentsOf } from '../results/notifications.ts';
import { lockMatch, type LockedMatch } from '../results/transitions.ts';
import { agreeTime } from './agreeTime.ts';
import { announceCancellation, announceDropped, announceProposal } from './notifications.ts';
import { readSlots } from './readSlots.ts';

export async function proposeTimes(
  ctx: ClubContext,
  matchId: string,
  { slots }: Body<typeof api.proposeTimes>,
): Promise<void> {
  const match = await lockOwnFixture(ctx, matchId);
  const times = readSlots(ctx, match.competition, slots);
  if (match.proposal?.by === ctx.member.id && isDeepStrictEqual(match.proposal.times, times))
    return;
  if (times.some((time) => time === match.scheduledAt)) {
    if (times.length === 1) return;
    throw Refusal.ofField('slots', 'One of those times is already agreed');
  }

  const { members } = await countAudience(ctx, ctx.club.id, { memberIds: opponentsOf(ctx, match) });
  if (members === 0) return recordUnanswerable(ctx, match, times);
  await storeProposal(ctx, match, { by: ctx.member.id, at: ctx.now.toISOString(), times });
  await announceProposal(ctx, match, times);
}

export async function acceptTime(
  ctx: ClubContext,
  matchId: string,
  { at }: Body<typeof api.acceptTime>,
): Promise<void> {
  const match = await lockOwnFixture(ctx, matchId);
  const isAsked = (time: string): boolean => Date.parse(time) === Date.parse(at);
  if (match.scheduledAt && isAsked(match.scheduledAt)) return;

  const time = match.proposal?.times.find(isAsked);
  if (!match.proposal || !time || time <= ctx.now.toISOString())
    throw new Refusal('conflict', 'That time is no longer on offer');
  if (!opponentsOf(ctx, match).includes(match.proposal.by))
    throw new Refusal('forbidden', 'Only the other side can accept a time that yours proposed');
  await agreeTime(ctx, match, time);
}

export async function dropProposedTimes(ctx: ClubContext, matchId: string): Promise<void> {
  const match = await lockOwnFixture(ctx, matchId);
  if (!match.proposal) return;
  await storeProposal(ctx, match, null);
  const isTheirs = opponentsOf(ctx, match).includes(match.proposal.by);
  await announceDropped(ctx, match, isTheirs ? 'declined' : 'withdrawn');
}

export async function cancelTime(ctx: ClubContext, matchId: string): Promise<void> {
  const match = await lockOwnFixture(ctx, matchId);
  if (!match.scheduledAt) return;
  await ctx.db
    .updateTable('matches')
    .set({ scheduledAt: null })
    .where('id', '=', matchId)
    .execute();
  await announceCancellation(ctx, match, match.scheduledAt);
}

async function lockOwnFixture(ctx: ClubContext, matchId: string): Promise<LockedMatch> {
  const match = await lockMatch(ctx, ctx.club.id, matchId);
  if (!sideOf(match, ctx.member.id))
    throw new Refusal('forbidden', 'Only its players can arrange a match');
  refuseIfFinished(match.competition);
  refuseIfNight(match.competition);
  if (!isPlayable(match)) throw new Refusal('conflict', 'This match is no longer to be played');
  return match;
}

/** An opponent with no account can't accept, so the player's word for the time is taken. */
function recordUnanswerable(
  ctx: ClubContext,
  match: LockedMatch,
  [time, ...others]: string[],
): Promise<void> {
  if (time && others.length === 0) return agreeTime(ctx, match, time);
  throw Refusal.ofField(
    'slots',
    "Your opponent isn't on the app. Agree a time with them, then choose only that one",
  );
}

async function storeProposal(
  { db }: ClubContext,
  { id }: LockedMatch,
  proposal: StoredProposal | null,
): Promise<void> {
  await db
    .updateTable('matches')
    .set({ proposal: proposal && JSON.stringify(proposal) })
    .where('id', '=', id)
    .execute();
}
