import { isChallengeLadder, isNight, LIMITS, type MatchResult } from '@league/contract';
import { withAverages, type Average } from '@league/rules';
import { sql, type InferResult } from 'kysely';
import type { Context } from '../../context.ts';
import { IS_PLAYABLE } from '../matches/playable.ts';
import { peopleIn } from '../members/people.ts';
import { confirmedMatches, type ConfirmedMatch } from '../standings/confirmed.ts';
import type { Wall } from './findWall.ts';
import { loadLatestRound, type WallRound } from './nightRound.ts';

const BOXES_A_PAGE = LIMITS.pageSize;
const RUNGS_A_PAGE = 120;
const MATCHES_LISTED = 6;

export type WallRow = InferResult<ReturnType<typeof rowsOf>>[number] & Partial<Average>;
export type Pairing = InferResult<ReturnType<typeof pairingsOf>>[number];

export interface WallContent {
  page: number;
  pageCount: number;
  rows: WallRow[];
  /** The confirmed matches of the boxes on this page. */
  played: ConfirmedMatch[];
  latest: (Pairing & { result: MatchResult })[];
  toPlay: Pairing[];
  /** While a club night is on, this is shown in place of those two. */
  round: WallRound | null;
}

/** A page past the end is the first, so that a TV carries on when a competition shrinks. */
export async function loadWallContent(
  ctx: Context,
  wall: Wall,
  wantedPage: number,
): Promise<WallContent> {
  const { competition } = wall;
  const [column, size, total] = isChallengeLadder(competition)
    ? (['rung', RUNGS_A_PAGE, wall.entrantCount] as const)
    : (['box', BOXES_A_PAGE, wall.boxCount] as const);
  const pageCount = Math.max(1, Math.ceil(total / size));
  const page = wantedPage >= 1 && wantedPage <= pageCount ? wantedPage : 1;
  const isOnPage = sql<boolean>`${sql.ref(column)} between ${(page - 1) * size + 1} and ${page * size}`;
  const hasBoxes = competition.type === 'box';
  const rows = await rowsOf(ctx, wall).where(isOnPage).execute();

  return {
    page,
    pageCount,
    rows: competition.pointsTotal ? withAverages(competition.pointsTotal, rows) : rows,
    played: hasBoxes ? await confirmedMatches(ctx, competition.id).where(isOnPage).execute() : [],
    latest: await listLatest(ctx, wall),
    toPlay: hasBoxes || wall.status === 'finished' ? [] : await listToPlay(ctx, wall),
    round: isNight(competition) && wall.status === 'live' ? await loadLatestRound(ctx, wall) : null,
  };
}

function rowsOf({ db }: Context, { club, competition }: Wall) {
  return db
    .selectFrom('entrants as e')
    .select(['box', 'rank', 'points', 'played', 'won', 'withdrawn'])
    .select(peopleIn('e.memberIds').as('members'))
    .where('clubId', '=', club.id)
    .where('competitionId', '=', competition.id)
    .orderBy('box')
    .orderBy('rank')
    .orderBy('seed');
}

function listLatest(ctx: Context, wall: Wall): Promise<WallContent['latest']> {
  return pairingsOf(ctx, wall)
    .select('result')
    .where('result', 'is not', null)
    .where('confirmedAt', 'is not', null)
    .orderBy('playedOn', 'desc')
    .orderBy('confirmedAt', 'desc')
    .$narrowType<{ result: MatchResult }>()
    .execute();
}

function listToPlay(ctx: Context, wall: Wall): Promise<Pairing[]> {
  return pairingsOf(ctx, wall)
    .where(IS_PLAYABLE)
    .orderBy('box')
    .orderBy('round')
    .orderBy('id')
    .execute();
}

function pairingsOf({ db }: Context, { club, competition }: Wall) {
  return db
    .selectFrom('matches as m')
    .select([peopleIn('m.sideA').as('sideA'), peopleIn('m.sideB').as('sideB')])
    .where('clubId', '=', club.id)
    .where('competitionId', '=', competition.id)
    .limit(sql.lit(MATCHES_LISTED));
}
