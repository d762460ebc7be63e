import type { MatchRatings } from '@league/contract';
import { dayIn, foretell, isProvisional, ratingOf, type Skill } from '@league/rules';
import type { ClubContext } from '../../context.ts';
import { found, prepareInClub } from '../../db/prepare.ts';
import type { Slot } from '../../db/slot.ts';
import { isPlayable } from '../matches/playable.ts';
import { COMPETITION_BRIEF } from '../matches/present.ts';
import { loadSkills } from './skills.ts';

const NONE: MatchRatings = { chanceOfA: null, players: [] };

const selectMatch = prepareInClub(({ db, club }, id: Slot<string>) =>
  db
    .selectFrom('matches as m')
    .innerJoin('competitions as c', 'c.id', 'm.competitionId')
    .innerJoin('clubs', 'clubs.id', 'm.clubId')
    .select(['m.sideA', 'm.sideB', 'm.players', 'm.status', 'm.isChallenge', 'm.box'])
    .select(['clubs.showsRatings', COMPETITION_BRIEF])
    .where('m.clubId', '=', club.id)
    .where('m.id', '=', id),
);

export async function getMatchRatings(ctx: ClubContext, id: string): Promise<MatchRatings> {
  const { club, now } = ctx;
  const { competition, showsRatings, ...match } = found(await selectMatch(ctx, id));
  if (!showsRatings) return NONE;
  if (match.status === 'confirmed') return { ...NONE, players: await listMoves(ctx, id) };
  if (!isPlayable(match)) return NONE;

  const { sport } = competition;
  const skills = await loadSkills(ctx, { clubId: club.id, sport, memberIds: match.players });
  if (skills.size === 0) return NONE;
  const chance = foretell(competition, { ...match, playedOn: dayIn(club.timeZone, now) }, skills);
  return {
    // No match is certain.
    chanceOfA: Math.min(Math.max(Math.round(100 * chance), 1), 99),
    players: [...skills].map(([memberId, skill]) => ({
      memberId,
      ...presentRating(skill),
      change: null,
    })),
  };
}

export function presentRating(skill: Omit<Skill, 'asOf'>): {
  value: number;
  isProvisional: boolean;
} {
  return { value: ratingOf(skill), isProvisional: isProvisional(skill) };
}

const selectSteps = prepareInClub(({ db, club }, id: Slot<string>) =>
  db
    .selectFrom('ratingSteps')
    .select(['memberId', 'levelBefore', 'level', 'doubt'])
    .where('clubId', '=', club.id)
    .where('matchId', '=', id)
    .orderBy('memberId'),
);

async function listMoves(ctx: ClubContext, id: string): Promise<MatchRatings['players']> {
  const steps = await selectSteps(ctx, id);
  return steps.map(({ memberId, levelBefore, ...skill }) => ({
    memberId,
    ...presentRating(skill),
    change: ratingOf(skill) - ratingOf({ level: levelBefore }),
  }));
}
