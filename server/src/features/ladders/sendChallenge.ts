import { hash } from 'node:crypto';
import { isChallengeLadder, nameSide, Refusal } from '@league/contract';
import type { api, Body, Match, Rung } from '@league/contract';
import { dayIn, describeReach, walkoverDay } from '@league/rules';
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
  { opponentId, draftId }: Body<typeof api.sendChallenge>,
): Promise<Match> {
  const ladder = await lockCompetition(ctx, ctx.club.id, competitionId);
  const id = draftId && matchIdFor(ctx, ladder, draftId);
  if (id && (await wasOpened(ctx, id))) return getMatch(ctx, id);
  refuseIfFinished(ladder);
  if (!isChallengeLadder(ladder))
    throw new Refusal('conflict', 'This competition has fixtures instead of challenges');
  const [foothold] = await loadFootholds(ctx, competitionId);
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

  const match = await getMatch(ctx, await openChallenge(ctx, ladder, mine, opponent, id));
  await announceChallenge(ctx, match);
  return match;
}

/** The same for each copy of a request, and never one that its sender could choose. */
function matchIdFor({ member }: ClubContext, ladder: CompetitionRow, draftId: string): string {
  return hash('sha256', member.id + ladder.id + draftId).replace(
    /^(.{8})(.{4})(.{3})(.{3})(.{12}).*/,
    '$1-$2-4$3-8$4-$5',
  );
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
  id: string | undefined,
): Promise<string> {
  const walkoverFrom = walkoverDay(ladder, dayIn(club.timeZone, now));
  const { id: matchId } = await db
    .insertInto('matches')
    .values({
      id,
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
