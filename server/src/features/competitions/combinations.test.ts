import { api, FORMATS, isChallengeLadder, LEAGUE_TYPES, nameSide } from '@league/contract';
import {
  challenge,
  confirm,
  enter,
  fixturesOf,
  startCompetition,
} from '@league/dev/actors/index.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { describe, expect, test } from 'vitest';

const world = await worldForFile();
const club = await world.club(['Al', 'Bo', 'Cy', 'Di', 'Ed', 'Fi', 'Gus', 'Hal']);
const { admin, players } = club;
const [al, bo, cy, di] = players;

// Worked out without the rules package: each pair of figures is the winner's, then the loser's.
const SPORTS = [
  { sport: 'tennis', score: '6-4 3-6 7-5', points: [5, 2], games: [16, 15] },
  { sport: 'padel', score: '6-3 4-6 10-8', points: [5, 2], games: [11, 9] },
  { sport: 'squash', score: '11-5 9-11 11-7 12-10', points: [5, 2], games: [3, 1] },
  {
    sport: 'racketball',
    scoring: 'par15',
    score: '15-9 13-15 15-11 7-15 16-14',
    points: [5, 3],
    games: [3, 2],
  },
  { sport: 'tableTennis', score: '11-3 11-4 13-11', points: [5, 1], games: [3, 0] },
  { sport: 'badminton', score: '21-15 29-30 21-19', points: [5, 2], games: [2, 1] },
];

// Rank, name and wins out of three, when the side with the lowest seed always wins.
const TABLES = {
  singles: [
    [1, 'Di', 3],
    [2, 'Cy', 2],
    [3, 'Bo', 1],
    [4, 'Al', 0],
  ],
  doublesFixed: [
    [1, 'Di & Hal', 3],
    [2, 'Cy & Gus', 2],
    [3, 'Bo & Fi', 1],
    [4, 'Al & Ed', 0],
  ],
  doublesRotating: [
    [1, 'Di', 3],
    [2, 'Al', 1],
    [2, 'Bo', 1],
    [2, 'Cy', 1],
  ],
};

// Each passes Al in turn, and then fails to pass those who went before.
const CHALLENGES = [
  [di, al],
  [cy, al],
  [bo, al],
  [cy, di],
  [bo, di],
  [bo, cy],
];

async function playOut(match, score) {
  const strongestOf = (side) =>
    [di, cy, bo, al].find((one) => side.some(({ id }) => id === one.id));
  const [a, b] = [strongestOf(match.sideA), strongestOf(match.sideB)];
  const [winner, loser] = strongestOf([a, b]) === a ? [a, b] : [b, a];
  await confirm(loser, await enter(winner, match, score));
}

describe.each(LEAGUE_TYPES.flatMap((type) => FORMATS.map((format) => [type, format])))(
  '%s, %s',
  (type, format) => {
    const entries = [al, bo, cy, di].map((player, seed) =>
      format === 'doublesFixed' ? [player, players[seed + 4]] : player,
    );

    test.each(SPORTS)('$sport is played to the end, and gives the right table', async (row) => {
      const { sport, scoring = 'standard', score, points, games } = row;
      const league = await startCompetition(club, entries, { type, format, sport, scoring });
      for (const match of await fixturesOf(al, league)) await playOut(match, score);
      for (const [player, opponent] of isChallengeLadder(league) ? CHALLENGES : []) {
        await playOut(await challenge(league, player, opponent), score);
      }
      await admin.call(api.setCompetitionStatus, { id: league.id, body: { status: 'finished' } });

      const { rows } = await al.call(api.getTable, { id: league.id });
      expect(await fixturesOf(al, league)).toEqual([]);
      expect(rows.map((each) => ({ ...each, name: nameSide(each.members) }))).toMatchObject(
        TABLES[format].map(([rank, name, won]) => {
          const total = ([forWin, forLoss]) => won * forWin + (3 - won) * forLoss;
          return {
            rank,
            name,
            played: 3,
            won,
            lost: 3 - won,
            points: total(points),
            gamesFor: total(games),
            gamesAgainst: total(games.toReversed()),
          };
        }),
      );
    });
  },
);
