import type { CompetitionSettings } from '@league/contract';

const walkover = { winner: 4, loser: 0 };
const ONE_GAME = {
  bestOf: 1,
  pointsTable: { played: [{ winner: 2, loser: 1 }], walkover },
} satisfies Partial<CompetitionSettings>;
const THREE_GAMES = {
  bestOf: 3,
  pointsTable: { played: [7, 6].map((winner) => ({ winner, loser: 8 - winner })), walkover },
} satisfies Partial<CompetitionSettings>;

/** What each club runs, and for how many of its members. Singles squash boxes, unless it says. */
export const PROGRAMME: readonly [players: number, Partial<CompetitionSettings>][] = [
  [15, { name: 'Squash boxes' }],
  [8, { name: 'Short boxes', ...THREE_GAMES }],
  [6, { name: 'Tennis fixtures', type: 'fixtures', sport: 'tennis' }],
  [10, { name: 'Padel pairs', sport: 'padel', format: 'doublesFixed' }],
  [8, { name: 'Mix-in', type: 'fixtures', sport: 'badminton', format: 'doublesRotating' }],
  [20, { name: 'Singles ladder', type: 'ladder', sport: 'tableTennis' }],
  [
    16,
    {
      name: 'Pairs ladder',
      type: 'ladder',
      sport: 'racketball',
      format: 'doublesFixed',
      reach: 5,
      ...ONE_GAME,
    },
  ],
];
