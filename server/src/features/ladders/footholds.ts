import { CLUB_INACTIVE, isSubscribed, type Foothold, type Rung } from '@league/contract';
import { CHALLENGE, dayIn } from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { COMPETITION_BRIEF } from '../matches/present.ts';
import { clubRungs } from './rungs.ts';

type Season = Pick<CompetitionRow, 'startDate' | 'endDate'>;

/** The viewer's place on each live ladder that they are on, or on just one. */
export async function loadFootholds(ctx: ClubContext, competitionId?: string): Promise<Foothold[]> {
  const nearby = ctx.db
    .selectFrom('entrantMembers as em')
    .innerJoin('competitions as c', 'c.id', 'em.competitionId')
    .innerJoin('entrants as mine', 'mine.id', 'em.entrantId')
    .crossJoinLateral(
      clubRungs(ctx)
        .where(sql<boolean>`e.competition_id = c.id and e.rung <= mine.rung`)
        .orderBy('e.rung', 'desc')
        .limit(sql.lit(CHALLENGE.reach + 1))
        .as('near'),
    )
    .selectAll('near')
    .select(['c.startDate', COMPETITION_BRIEF])
    .where('em.memberId', '=', ctx.member.id)
    .where('c.clubId', '=', ctx.club.id)
    .where(sql<boolean>`c.type = 'ladder' and c.status = 'live'`)
    .orderBy('c.name')
    .orderBy('near.rung', 'desc');
  const rows = await (competitionId ? nearby.where('c.id', '=', competitionId) : nearby).execute();

  const rungs = rows.map(({ competition, startDate, ...rung }) => ({
    competition,
    startDate,
    rung,
  }));
  const ladders = Map.groupBy(rungs, ({ competition }) => competition.id);
  return [...ladders.values()].flatMap(([own, ...above]) => {
    if (!own) return [];
    const { competition, startDate, rung: mine } = own;
    const whyClosed = whyNoChallenges(ctx, { ...competition, startDate });
    const inReach = above
      .reverse()
      .map(({ rung }) => ({ ...rung, whyNot: whyClosed ?? whyBusy(mine, rung) }));
    return { competition, mine, inReach };
  });
}

/** The ladders on which the viewer could send a challenge now. */
export async function listOpenFootholds(ctx: ClubContext): Promise<Foothold[]> {
  return (await loadFootholds(ctx)).filter(({ inReach }) => inReach.some(({ whyNot }) => !whyNot));
}

function whyNoChallenges(
  { club, now }: ClubContext,
  { startDate, endDate }: Season,
): string | null {
  if (!isSubscribed(club)) return CLUB_INACTIVE;
  const today = dayIn(club.timeZone, now);
  if (today < startDate) return "The ladder hasn't opened yet";
  return endDate && today > endDate ? 'The ladder has ended' : null;
}

function whyBusy(mine: Rung, theirs: Rung): string | null {
  if (!mine.challengeId) return theirs.challengeId && 'Already in a challenge';
  return mine.challengeId === theirs.challengeId
    ? 'In a challenge with you'
    : 'Finish your open challenge first';
}
