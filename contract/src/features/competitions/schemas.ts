import { PLAYERS_IN_DOUBLES, SCORINGS, scoringsOf, SPORTS } from '@league/rules';
import type { InferType, TestContext } from 'yup';
import { choice, day, flag, id, line, record, whole, words } from '../../fields.ts';
import { bestOf, challengeRuleFields, houseRuleFields, pointsTable } from './houseRules.ts';

/** Those that run over weeks. A club night is set up in a way of its own. */
export const LEAGUE_TYPES = ['box', 'ladder', 'fixtures'] as const;
export type LeagueType = (typeof LEAGUE_TYPES)[number];

const COMPETITION_TYPES = [...LEAGUE_TYPES, 'night'] as const;
export type CompetitionType = (typeof COMPETITION_TYPES)[number];

export const FORMATS = ['singles', 'doublesFixed', 'doublesRotating'] as const;
export type Format = (typeof FORMATS)[number];

const COMPETITION_STATUSES = ['draft', 'live', 'finished'] as const;
export type CompetitionStatus = (typeof COMPETITION_STATUSES)[number];

export const BOX_SIZE = { min: 4, usual: 5, max: 8 } as const;

export const MOST_CYCLES = 20;

/** The first result fixes these. */
export const LOCKED_SETTINGS = ['sport', 'type', 'format', 'scoring', 'bestOf'] as const;

const siblings = ({ parent }: TestContext): Record<string, unknown> =>
  parent as Record<string, unknown>;

export const competitionSettings = record({
  name: line(60).required('Give the competition a name'),
  type: choice(LEAGUE_TYPES),
  sport: choice(SPORTS),
  format: choice(FORMATS),
  scoring: choice(SCORINGS).test(
    'suitsSport',
    "This sport isn't scored that way",
    (scoring, context) => {
      const sport = SPORTS.find((known) => known === siblings(context).sport);
      return !sport || scoring === 'standard' || scoringsOf(sport).includes(scoring);
    },
  ),
  startDate: day(),
  endDate: day()
    .nullable()
    .optional()
    .test('afterStart', "The end can't be before the start", (endDate, context) => {
      const { startDate } = siblings(context);
      return !endDate || typeof startDate !== 'string' || endDate >= startDate;
    }),
  boxSize: whole().min(BOX_SIZE.min).max(BOX_SIZE.max).nullable().optional(),
  returnLeg: flag().optional(),
  ...houseRuleFields,
});
export type CompetitionSettings = InferType<typeof competitionSettings>;

/** All that a match needs of its competition to be named and scored with no connection. */
const briefFields = {
  id: id(),
  name: words(),
  type: choice(COMPETITION_TYPES),
  sport: choice(SPORTS),
  format: choice(FORMATS),
  scoring: choice(SCORINGS),
  /** What a match shares out, on a club night. */
  pointsTotal: whole().nullable(),
  /** Optional, because a result that waits on a phone may have been stored without it. */
  bestOf: bestOf.nullable().optional(),
  endDate: day().nullable(),
};
export const competitionBrief = record(briefFields);
export type CompetitionBrief = InferType<typeof competitionBrief>;

export const competition = record({
  ...briefFields,
  status: choice(COMPETITION_STATUSES),
  startDate: day(),
  boxSize: whole().nullable(),
  returnLeg: flag(),
  pointsTable: pointsTable.nullable(),
  ...challengeRuleFields,
  /** How many cycles of rotating pairs have been drawn. */
  cycleCount: whole(),
  /** Each period of a box league is a competition of its own. They are counted from 1. */
  period: whole(),
  nextPeriodId: id().nullable(),
  /** How many go up from each box when the period closes, and how many down. */
  placesMoved: whole(),
  rollsOver: flag(),
  entrantCount: whole(),
  boxCount: whole(),
  hasResults: flag(),
  /** Where the viewer stands, if they are entered. */
  myPlace: record({ entrantId: id(), box: whole(), rank: whole(), played: whole() }).nullable(),
  canManage: flag(),
});
export type Competition = InferType<typeof competition>;

/** Whether matches are shown round by round, with byes. */
export function isPlayedInRounds({ type, format }: Pick<Competition, 'type' | 'format'>): boolean {
  return type === 'fixtures' || format === 'doublesRotating';
}

/** The fewest who can make a match, in a competition or in one of its boxes. */
export function fewestEntrants({ format }: Pick<Competition, 'format'>): number {
  return format === 'doublesRotating' ? PLAYERS_IN_DOUBLES : 2;
}

export function entrantNoun({ format }: Pick<Competition, 'format'>): 'pair' | 'player' {
  return format === 'doublesFixed' ? 'pair' : 'player';
}

/** Rotating pairs go round again by drawing a further cycle instead. */
export function mayHaveReturnLeg({ type, format }: Pick<Competition, 'type' | 'format'>): boolean {
  return type === 'fixtures' && format !== 'doublesRotating';
}
