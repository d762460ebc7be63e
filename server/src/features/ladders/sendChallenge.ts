import { isChallengeLadder, nameSide, Refusal, type Match, type Rung } from '@league/contract';
import { CHALLENGE, dayIn, walkoverDay } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { lockCompetition, refuseIfFinished } from '../competitions/lock.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { getMatch } from '../matches/queries.ts';
import { lastDayToPlay } from './deadlines.ts';
import { loadFootholds } from './footholds.ts';
import { announceChallenge } from './notifications.ts';

export async function sendChallenge(
  ctx: ClubContext,
  competitionId: string,
  opponentId: string,
): Promise<Match> {
  const ladder = await lockCompetition(ctx, ctx.club.id, competitionId);
  refuseIfFinished(ladder);
  if (!isChallengeLadder(ladder))
    throw new Refusal('conflict', 'This competition has fixtures instead of challenges');
  const [foothold] = await loadFootholds(ctx, competitionId);
  if (!foothold) throw new Refusal('forbidden', "You don't have a rung on this ladder");

  const { mine, inReach } = foothold;
  const opponent = inReach.find(({ id }) => id === opponentId);
  if (!opponent)
    throw Refusal.ofField('opponentId', `Choose someone up to ${CHALLENGE.reach} rungs above you`);
  if (mine.challengeId && mine.challengeId === opponent.challengeId)
    return getMatch(ctx, mine.challengeId);
  if (opponent.whyNot) {
    const name = nameSide(opponent.members);
    throw new Refusal('conflict', `You can't challenge ${name}. ${opponent.whyNot}`);
  }

  const match = await getMatch(ctx, await openChallenge(ctx, ladder, mine, opponent));
  await announceChallenge(ctx, match);
  return match;
}

async function openChallenge(
  { db, club, now }: ClubContext,
  ladder: CompetitionRow,
  challenger: Rung,
  opponent: Rung,
): Promise<string> {
  const walkoverFrom = walkoverDay(dayIn(club.timeZone, now));
  const { id: matchId } = await db
    .insertInto('matches')
    .values({
      clubId: club.id,
      competitionId: ladder.id,
      isChallenge: true,
      sideA: challenger.members.map(({ id }) => id),
      sideB: opponent.members.map(({ id }) => id),
      walkoverFrom,
      dueOn: lastDayToPlay(ladder, walkoverFrom),
      updatedAt: now,
    })
    .returning('id')
    .executeTakeFirstOrThrow();
  await db
    .insertInto('openChallenges')
    .values([
      { matchId, entrantId: challenger.id, side: 'A' },
      { matchId, entrantId: opponent.id, side: 'B' },
    ])
    .execute();
  return matchId;
}
