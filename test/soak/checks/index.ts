import { challengesAreKept, challengesCountOnce, oneOpenChallengeEach } from './challenges.ts';
import type { Check } from './check.ts';
import { membershipsAreAsAcknowledged, streamsFollowMembership } from './members.ts';
import { everyCodeIsEmailed, nobodyIsAskedTwice } from './messages.ts';
import { ratingsAreAsIfFresh } from './ratings.ts';
import {
  confirmedResultsStand,
  entriesAreKept,
  historiesAddUp,
  repliesWereTrue,
} from './results.ts';
import { everyoneMeetsOnce, laddersMatchModel, tablesMatchModel } from './standings.ts';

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
];

/** Run only at the end, since they wait on jobs that are being tried again. */
export const CLOSING_CHECKS: readonly Check[] = [
  ratingsAreAsIfFresh,
  everyCodeIsEmailed,
  nobodyIsAskedTwice,
];
