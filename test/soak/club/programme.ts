import type { CompetitionSettings } from '@league/contract';

/** What each club runs, and for how many of its members. Singles squash boxes, unless it says. */
export const PROGRAMME: readonly [players: number, Partial<CompetitionSettings>][] = [
  [15, { name: 'Squash boxes' }],
  [6, { name: 'Tennis fixtures', type: 'fixtures', sport: 'tennis' }],
  [10, { name: 'Padel pairs', sport: 'padel', format: 'doublesFixed' }],
  [8, { name: 'Mix-in', type: 'fixtures', sport: 'badminton', format: 'doublesRotating' }],
  [20, { name: 'Singles ladder', type: 'ladder', sport: 'tableTennis' }],
  [16, { name: 'Pairs ladder', type: 'ladder', sport: 'racketball', format: 'doublesFixed' }],
];
