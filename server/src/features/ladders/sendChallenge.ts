import { isChallengeLadder, nameSide, Refusal } from '@league/contract';
import type { api, Body, Match, Rung } from '@league/contract';
import { dayIn, describeReach, walkoverDay } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { idForDraft } from '../../db/idForDraft.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { getMatch } from '../matches/queries.ts';
import { lastDayToPlay } from './deadlines.ts';
import { announceChallenge } from './notifications.ts';
import { findChallenger } from './queries.ts';

export async function sendChallenge(
  ctx: ClubContext,
  competitionId: string,
  { opponentId, challengerId, draftId }: Body<typeof api.sendChallenge>,
): Promise<Match> {
  const ladder = await lockCompetition(ctx, ctx.club.id, competitionId);
  const id = idForDraft(draftId, ctx.member.id, ladder.id);
  if (await wasOpened(ctx, id)) return getMatch(ctx, id);
  refuseIfFinished(ladder);
  if (!isChallengeLadder(ladder))
    throw new Refusal('conflict', 'This competition has fixtures instead of challenges');
  const foothold = await findChallenger(ctx, competitionId, challengerId);
  if (!foothold) throw new Refusal('forbidden', "You don't have a rung on this ladder");

  const { mine, inReach } = foothold;
  const opponent = inReach.find(({ id }) => id === opponentId);
  if (!opponent)
    throw Refusal.ofField('opponentId', `Choose someone ${describeReach(ladder.reach)}`);
  if (mine.challengeId && mine.challengeId === opponent.challengeId)
    return getMatch(ctx, mine.challengeId);
  if (opponent.whyNot) {
    const name = nameSide(opponent.members);
    throw new Refusal('conflict', `You can't challenge ${name}. ${opponent.whyNot}`);
  }

  await openChallenge(ctx, ladder, mine, opponent, id);
  const match = await getMatch(ctx, id);
  await announceChallenge(ctx, match);
  return match;
}

async function wasOpened({ db, club }: ClubContext, id: string): Promise<boolean> {
  const match = db.selectFrom('matches').select('id').where('clubId', '=', club.id);
  return (await match.where('id', '=', id).executeTakeFirst()) !== undefined;
}

async function openChallenge(
  { db, club, now }: ClubContext,
  ladder: CompetitionRow,
  challenger: Rung,
  opponent: Rung,
  matchId: string,
): Promise<void> {
  const walkoverFrom = walkoverDay(ladder, dayIn(club.timeZone, now));
  await db
    .insertInto('matches')
    .values({
      id: matchId,
      clubId: club.id,
      competitionId: ladder.id,
      isChallenge: true,
      sideA: challenger.members.map(({ id }) => id),
      sideB: opponent.members.map(({ id }) => id),
      walkoverFrom,
      dueOn: lastDayToPlay(ladder, walkoverFrom),
      updatedAt: now,
    })
    .execute();
  await db
    .insertInto('openChallenges')
    .values([
      { matchId, entrantId: challenger.id, side: 'A' },
      { matchId, entrantId: opponent.id, side: 'B' },
    ])
    .execute();
}
