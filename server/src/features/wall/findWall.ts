import { isSubscribed, type Club, type CompetitionBrief } from '@league/contract';
import type { Context } from '../../context.ts';
import { CLUB_COLUMNS, presentClub } from '../clubs/present.ts';
import type { CompetitionRow } from '../competitions/tables.ts';
import { COMPETITION_BRIEF } from '../matches/present.ts';

export interface Wall extends Pick<
  CompetitionRow,
  'status' | 'boxCount' | 'entrantCount' | 'placesMoved'
> {
  linkId: string;
  code: string;
  club: Club;
  competition: CompetitionBrief;
}

/** An inactive club's links show nothing, since its admins can't reach the screen that revokes them. */
export async function findWall({ db, now }: Context, code: string): Promise<Wall | null> {
  const row = await db
    .selectFrom('wallLinks as link')
    .innerJoin('competitions as first', 'first.id', 'link.competitionId')
    .innerJoin('competitions as c', 'c.seriesId', 'first.seriesId')
    .innerJoin('clubs', 'clubs.id', 'link.clubId')
    .select(['link.id as linkId', 'c.status', 'c.boxCount', 'c.entrantCount', 'c.placesMoved'])
    .select(COMPETITION_BRIEF)
    .select(CLUB_COLUMNS)
    .where('link.code', '=', code.toLowerCase())
    // The latest period that has started, if any has.
    .orderBy((row) => row('c.status', '=', 'draft'))
    .orderBy('c.period', 'desc')
    .limit(1)
    .executeTakeFirst();
  if (!row) return null;
  const { linkId, competition, status, boxCount, entrantCount, placesMoved, ...stored } = row;
  const club = presentClub(stored, now);
  return isSubscribed(club)
    ? { linkId, code, club, competition, status, boxCount, entrantCount, placesMoved }
    : null;
}
