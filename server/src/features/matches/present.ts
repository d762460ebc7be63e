import {
  isNight,
  type CompetitionBrief,
  type CompetitionStatus,
  type Match,
  type Page,
} from '@league/contract';
import { sql } from 'kysely';
import type { ClubContext } from '../../context.ts';
import { isInClub } from '../../db/expressions.ts';
import type { ClubScope } from '../../db/prepare.ts';
import { presentArrangement } from '../arranging/present.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { presentChallenge } from '../ladders/abilities.ts';
import { peopleIn } from '../members/people.ts';
import { abilities, sideOf } from '../results/abilities.ts';
import type { MatchRow } from './tables.ts';

/** Of the competition aliased `c`. */
export const COMPETITION_BRIEF = sql<CompetitionBrief>`json_build_object(
  'id', c.id, 'name', c.name, 'type', c.type, 'sport', c.sport,
  'format', c.format, 'scoring', c.scoring, 'pointsTotal', c.points_total, 'bestOf', c.best_of, 'endDate', c.end_date
)`.as('competition');

/**
 * For a lateral join: the competition of the match aliased `m`. Given a plain join, PostgreSQL
 * starts at the competitions, and reads all the matches of each.
 */
export const ITS_COMPETITION = sql<CompetitionRow>`(
  select * from competitions where id = m.competition_id limit 1
)`.as('c');

/** The club's matches, as `m` with their competition as `c`, for a caller to narrow and order. */
export function clubMatches({ db, club }: ClubScope) {
  const itsCompetition = db
    .selectFrom(ITS_COMPETITION)
    .select(['c.type', 'c.status', COMPETITION_BRIEF])
    // Has the brief built once for each competition, and not for each match.
    .limit(sql.lit(1));
  return db
    .selectFrom('matches as m')
    .crossJoinLateral(itsCompetition.as('c'))
    .select(['m.id', 'm.box', 'm.round', 'm.dueOn', 'm.scheduledAt', 'm.isChallenge', 'm.status'])
    .select(['m.result', 'm.counterResult', 'm.disputeReason', 'm.autoConfirmAt', 'm.walkoverFrom'])
    .select(['m.proposal', 'c.competition', 'c.status as competitionStatus'])
    .select([peopleIn('m.sideA').as('sideA'), peopleIn('m.sideB').as('sideB')])
    .where(isInClub('m', club.id));
}

type StoredMatch = Omit<Match, 'mySide' | 'can' | 'challenge' | 'arrangement'> &
  Pick<MatchRow, 'walkoverFrom' | 'proposal'> & { competitionStatus: CompetitionStatus };

/** Adds what depends on who is looking, so that the app repeats none of that logic. */
export function presentMatch(
  ctx: ClubContext,
  { walkoverFrom, proposal, competitionStatus, ...row }: StoredMatch,
): Match {
  const { member } = ctx;
  const state = {
    ...row,
    sideA: row.sideA.map(({ id }) => id),
    sideB: row.sideB.map(({ id }) => id),
  };
  const mySide = sideOf(state, member.id);
  const isInvolved = mySide !== null || member.role === 'admin';
  return {
    ...row,
    disputeReason: isInvolved ? row.disputeReason : null,
    mySide,
    can: abilities(state, member),
    arrangement: isNight(row.competition)
      ? null
      : presentArrangement(ctx, { ...state, proposal, competitionStatus }, [
          ...row.sideA,
          ...row.sideB,
        ]),
    challenge: presentChallenge(ctx, { ...state, walkoverFrom }),
  };
}

export function presentMatches(ctx: ClubContext, { items, next }: Page<StoredMatch>): Page<Match> {
  return { items: items.map((row) => presentMatch(ctx, row)), next };
}
