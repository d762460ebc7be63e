import {
  CLUB_INACTIVE,
  describeAway,
  isSubscribed,
  type Foothold,
  type Rung,
} from '@league/contract';
import {
  dayIn,
  daysUntilRematch,
  MOST_CHALLENGE,
  type ChallengeRules,
  type Day,
} from '@league/rules';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { COMPETITION_BRIEF } from '../matches/present.ts';
import { inDays } from './deadlines.ts';
import { clubRungs } from './rungs.ts';

type Season = Pick<CompetitionRow, 'startDate' | 'endDate'>;

const RULES = sql<ChallengeRules>`json_build_object(
  'reach', c.reach, 'daysToPlay', c.days_to_play, 'rematchDays', c.rematch_days
)`.as('rules');

// Looked up only on a ladder that makes a rematch wait.
const LAST_MET_ON = sql<Day | null>`case when c.rematch_days > 0 then (
  select max(m.played_on) from matches m
  where m.competition_id = c.id and m.confirmed_at is not null
    and m.players @> (select mine.member_ids || member_ids from entrants where id = near.id)
) end`.as('metOn');

const selectNearbyRungs = prepareInClub((scope, competitionId: Slot<string | undefined>) =>
  scope.db
    .selectFrom('entrantMembers as em')
    .innerJoin('competitions as c', 'c.id', 'em.competitionId')
    .innerJoin('entrants as mine', 'mine.id', 'em.entrantId')
    .crossJoinLateral(
      clubRungs(scope)
        .where(sql<boolean>`e.competition_id = c.id`)
        .where(sql<boolean>`e.rung between mine.rung - c.reach and mine.rung`)
        // Never reached. It keeps PostgreSQL from reading the whole ladder as a join.
        .limit(sql.lit(MOST_CHALLENGE.reach + 1))
        .as('near'),
    )
    .selectAll('near')
    .select(['c.startDate', COMPETITION_BRIEF, RULES, LAST_MET_ON])
    .where('em.memberId', '=', scope.member.id)
    .where('c.clubId', '=', scope.club.id)
    .where(sql<boolean>`c.type = 'ladder' and c.status = 'live'`)
    .where(sql<boolean>`c.id = coalesce(${competitionId}, c.id)`)
    .orderBy('c.name')
    .orderBy('near.rung', 'desc'),
);

/** The viewer's place on each live ladder that they are on, or on just one. */
export async function loadFootholds(ctx: ClubContext, competitionId?: string): Promise<Foothold[]> {
  const rows = await selectNearbyRungs(ctx, competitionId);
  const rungs = rows.map(({ competition, startDate, rules, metOn, ...rung }) => ({
    competition,
    startDate,
    rules,
    wait: metOn ? daysUntilRematch(rules, metOn, dayIn(ctx.club.timeZone, ctx.now)) : 0,
    rung,
  }));
  const ladders = Map.groupBy(rungs, ({ competition }) => competition.id);
  return [...ladders.values()].flatMap(([own, ...above]) => {
    if (!own) return [];
    const { competition, startDate, rules, rung: mine } = own;
    const whyClosed = whyNoChallenges(ctx, { ...competition, startDate });
    const inReach = above.reverse().map(({ rung, wait }) => ({
      ...rung,
      whyNot: whyClosed ?? whyAway(mine, rung) ?? whyBusy(mine, rung) ?? whyTooSoon(wait),
    }));
    return { competition, rules, mine, inReach };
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

function whyTooSoon(daysToWait: number): string | null {
  return daysToWait > 0 ? `Rematch ${inDays(daysToWait)}` : null;
}

function whyAway(mine: Rung, theirs: Rung): string | null {
  if (theirs.awayUntil) return describeAway(theirs.awayUntil);
  return mine.awayUntil && 'Not while you are marked as away';
}

function whyBusy(mine: Rung, theirs: Rung): string | null {
  if (!mine.challengeId) return theirs.challengeId && 'Already in a challenge';
  return mine.challengeId === theirs.challengeId
    ? 'In a challenge with you'
    : 'Finish your open challenge first';
}
