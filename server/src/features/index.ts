import type { AnyJob } from '../db/jobQueue.ts';
import type { Route } from '../http/route.ts';
import { accountJobs } from './accounts/jobs.ts';
import { accountRoutes } from './accounts/routes.ts';
import { announcementRoutes } from './announcements/routes.ts';
import { appLinkRoutes } from './appLinks/routes.ts';
import { arrangingRoutes } from './arranging/routes.ts';
import { awayRoutes } from './away/routes.ts';
import { calendarRoutes } from './calendar/routes.ts';
import { chasingJobs } from './chasing/jobs.ts';
import { chasingRoutes } from './chasing/routes.ts';
import { clubRoutes } from './clubs/routes.ts';
import { competitionRoutes } from './competitions/routes.ts';
import { contactRoutes } from './contacts/routes.ts';
import { entrantRoutes } from './entrants/routes.ts';
import { entryRequestRoutes } from './entryRequests/routes.ts';
import { exportRoutes } from './exports/routes.ts';
import { fixtureRoutes } from './fixtures/routes.ts';
import { homeRoutes } from './home/routes.ts';
import { importRoutes } from './imports/routes.ts';
import { inviteRoutes } from './invites/routes.ts';
import { ladderRoutes } from './ladders/routes.ts';
import { liveRoutes } from './live/routes.ts';
import { lockRoutes } from './lock/routes.ts';
import { matchRoutes } from './matches/routes.ts';
import { memberRoutes } from './members/routes.ts';
import { nightJobs } from './nights/jobs.ts';
import { nightRoutes } from './nights/routes.ts';
import { notificationJobs } from './notifications/jobs.ts';
import { notificationRoutes } from './notifications/routes.ts';
import { periodJobs } from './periods/jobs.ts';
import { periodRoutes } from './periods/routes.ts';
import { photoRoutes } from './photos/routes.ts';
import { pictureJobs } from './pictures/jobs.ts';
import { privacyRoutes } from './privacy/routes.ts';
import { profileRoutes } from './profile/routes.ts';
import { ratingJobs } from './ratings/jobs.ts';
import { ratingRoutes } from './ratings/routes.ts';
import { resultJobs } from './results/jobs.ts';
import { resultRoutes } from './results/routes.ts';
import { sessionRoutes } from './sessions/routes.ts';
import { sponsorRoutes } from './sponsors/routes.ts';
import { standingRoutes } from './standings/routes.ts';
import { subscriptionJobs } from './subscription/jobs.ts';
import { subscriptionRoutes } from './subscription/routes.ts';
import { systemRoutes } from './system/routes.ts';
import { wallRoutes } from './wall/routes.ts';

export const routes: Route[] = [
  ...accountRoutes,
  ...announcementRoutes,
  ...appLinkRoutes,
  ...arrangingRoutes,
  ...awayRoutes,
  ...calendarRoutes,
  ...chasingRoutes,
  ...clubRoutes,
  ...competitionRoutes,
  ...contactRoutes,
  ...entrantRoutes,
  ...entryRequestRoutes,
  ...exportRoutes,
  ...fixtureRoutes,
  ...homeRoutes,
  ...importRoutes,
  ...inviteRoutes,
  ...ladderRoutes,
  ...liveRoutes,
  ...lockRoutes,
  ...matchRoutes,
  ...memberRoutes,
  ...nightRoutes,
  ...notificationRoutes,
  ...periodRoutes,
  ...photoRoutes,
  ...privacyRoutes,
  ...profileRoutes,
  ...ratingRoutes,
  ...resultRoutes,
  ...sessionRoutes,
  ...sponsorRoutes,
  ...standingRoutes,
  ...subscriptionRoutes,
  ...systemRoutes,
  ...wallRoutes,
];

export const jobs: AnyJob[] = [
  ...accountJobs,
  ...chasingJobs,
  ...nightJobs,
  ...notificationJobs,
  ...periodJobs,
  ...pictureJobs,
  ...ratingJobs,
  ...resultJobs,
  ...subscriptionJobs,
];
