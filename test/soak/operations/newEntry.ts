import { randomUUID } from 'node:crypto';
import type { ResultEntry } from '@league/contract';
import { playMatch } from '@league/dev/actors/index.ts';
import type { KnownMatch } from '../club/board.ts';
import type { Club, Member } from '../club/club.ts';
import { byId } from '../club/stored.ts';
import type { Chance } from '../rig/chance.ts';

/** A legal score. One in ten is a walkover, and one a retirement, that `author` concedes. */
export function newEntry(
  club: Club,
  match: KnownMatch,
  author: Member,
  chance: Chance,
): ResultEntry {
  const entryId = randomUUID();
  const games = playMatch(byId(club.competitions, match.competitionId), chance.random);
  const concededBy = match.sideA.includes(author.id) ? 'A' : 'B';
  const roll = chance.below(10);
  if (roll === 0) return { entryId, outcome: 'walkover', concededBy, games: [] };
  if (roll === 1) return { entryId, outcome: 'retired', concededBy, games: games.slice(0, 1) };
  return { entryId, games };
}
