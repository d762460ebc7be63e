import { endpoint } from '../../endpoint.ts';
import { list, nothing, record } from '../../fields.ts';
import { matchRatings, ratingSettings, sportForm } from './schemas.ts';

export const getPlayerForm = endpoint({
  method: 'GET',
  path: '/memberships/:id/form',
  access: 'member',
  summary: "A player's rating, form, record against you and best partners, in each sport",
  reply: record({ sports: list(sportForm) }),
  follows: ['ratings', 'members'],
});

export const getMatchRatings = endpoint({
  method: 'GET',
  path: '/matches/:id/ratings',
  access: 'member',
  summary: "Each side's chance in a fixture, or how a result moved each rating",
  reply: matchRatings,
  follows: ['ratings', 'competitions'],
});

export const seedByRating = endpoint({
  method: 'POST',
  path: '/competitions/:id/seed-by-rating',
  access: 'admin',
  summary: "Puts a draft's entrants in order of rating, with the unrated last",
  reply: nothing,
});

export const getRatingSettings = endpoint({
  method: 'GET',
  path: '/clubs/:id/rating-settings',
  access: 'admin',
  summary: 'Whether the club shows ratings',
  reply: ratingSettings,
  follows: ['ratings'],
});

export const setRatingSettings = endpoint({
  method: 'PUT',
  path: '/clubs/:id/rating-settings',
  access: 'admin',
  summary: 'Shows ratings, or hides them from everyone',
  body: ratingSettings,
  reply: nothing,
});
