import { randomUUID } from 'node:crypto';
import type { ResultEntry } from '@league/contract';
import { playMatch } from '@league/dev/actors/index.ts';
import type { KnownMatch } from '../club/board.ts';
import type { Club, Member } from '../club/club.ts';
import { byId } from '../club/stored.ts';
import type { Chance } from '../rig/chance.ts';

/** A legal score. In a league, one in ten is a walkover, and one a retirement, that `author` concedes. */
export function newEntry(
  club: Club,
  match: KnownMatch,
  author: Member,
  chance: Chance,
): ResultEntry {
  const competition = byId(club.competitions, match.competitionId);
  const { type, startDate, pointsTotal } = competition;
  // A period or a night may be over by now. An earlier day also has later matches rated again.
  const playedOn = type === 'box' || type === 'night' ? startDate : undefined;
  const entry = { entryId: randomUUID(), playedOn };
  if (pointsTotal) {
    const a = chance.below(pointsTotal + 1);
    return { ...entry, games: [{ a, b: pointsTotal - a }] };
  }

  const games = playMatch(competition, chance.random);
  const concededBy = match.sideA.includes(author.id) ? 'A' : 'B';
  const roll = chance.below(10);
  if (roll === 0) return { ...entry, outcome: 'walkover', concededBy, games: [] };
  if (roll === 1 && games.length > 1)
    return { ...entry, outcome: 'retired', concededBy, games: games.slice(0, 1) };
  return { ...entry, games };
}
