import { endpoint } from '../../endpoint.ts';
import { flag, list, record, whole } from '../../fields.ts';
import { latestAnnouncements } from '../announcements/schemas.ts';
import { foothold } from '../ladders/schemas.ts';
import { match } from '../matches/schemas.ts';
import { night } from '../nights/schemas.ts';
import { periodTask } from '../periods/schemas.ts';

export const getHome = endpoint({
  method: 'GET',
  path: '/clubs/:id/home',
  access: 'member',
  summary: 'All that Home shows',
  reply: record({
    /** The newest two that are for you. */
    announcements: latestAnnouncements,
    /** Your next matches to play, soonest first. */
    fixtures: list(match),
    /** Your results that are awaiting confirmation or disputed. */
    unsettled: list(match),
    /** Club nights that are on or just over: yours, or all of them for an admin. */
    nights: list(night),
    /** The ladders on which you are free to challenge someone. */
    ladders: list(foothold),
    /** What needs an admin. Null for other members. */
    admin: record({
      applicants: whole(),
      entryRequests: whole(),
      periods: list(periodTask),
      disputes: whole(),
      photos: whole(),
      hasPlayers: flag(),
      hasCompetition: flag(),
    }).nullable(),
  }),
  follows: ['announcements', 'competitions', 'members', 'photos'],
});
