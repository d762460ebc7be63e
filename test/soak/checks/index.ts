import { agreedTimesStand, nobodyIsDoubleBooked } from './arranging.ts';
import { challengesAreKept, challengesCountOnce, oneOpenChallengeEach } from './challenges.ts';
import type { Check } from './check.ts';
import { nobodyIsRemindedTwice, resultsWaitTwoDays } from './clock.ts';
import { membershipsAreAsAcknowledged, streamsFollowMembership } from './members.ts';
import { everyCodeIsEmailed, nobodyIsAskedTwice } from './messages.ts';
import { nightsAreDrawnOnce, nightsMatchModel } from './nights.ts';
import { exportsHoldEverything, importsAreWhole, pointsTablesAreAsSet } from './office.ts';
import { entryRequestsAreKept, nobodyAwayIsChallenged, periodsLoseNobody } from './periods.ts';
import { ratingsAreAsIfFresh } from './ratings.ts';
import {
  confirmedResultsStand,
  entriesAreKept,
  historiesAddUp,
  repliesWereTrue,
} from './results.ts';
import { everyoneMeetsOnce, laddersMatchModel, tablesMatchModel } from './standings.ts';
import { wallsShowTheTable } from './wall.ts';

/** Run at every quiet point. */
export const CHECKS: readonly Check[] = [
  entriesAreKept,
  repliesWereTrue,
  confirmedResultsStand,
  historiesAddUp,
  tablesMatchModel,
  laddersMatchModel,
  everyoneMeetsOnce,
  challengesAreKept,
  challengesCountOnce,
  oneOpenChallengeEach,
  membershipsAreAsAcknowledged,
  streamsFollowMembership,
  resultsWaitTwoDays,
  agreedTimesStand,
  nobodyIsDoubleBooked,
  periodsLoseNobody,
  entryRequestsAreKept,
  nobodyAwayIsChallenged,
  nightsMatchModel,
  nightsAreDrawnOnce,
  importsAreWhole,
  pointsTablesAreAsSet,
  wallsShowTheTable,
];

/** Run only at the end, since they wait on jobs that are being tried again, or are throttled. */
export const CLOSING_CHECKS: readonly Check[] = [
  ratingsAreAsIfFresh,
  everyCodeIsEmailed,
  nobodyIsAskedTwice,
  nobodyIsRemindedTwice,
  exportsHoldEverything,
];
