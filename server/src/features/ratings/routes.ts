import { api } from '@league/contract';
import { atomicRoute, route } from '../../http/route.ts';
import { getMatchRatings } from './matchRatings.ts';
import { getPlayerForm } from './playerForm.ts';
import { seedByRating } from './seedByRating.ts';
import { getRatingSettings, setRatingSettings } from './settings.ts';

export const ratingRoutes = [
  route(api.getPlayerForm, async (ctx, { id }) => ({ sports: await getPlayerForm(ctx, id) })),
  route(api.getMatchRatings, (ctx, { id }) => getMatchRatings(ctx, id)),
  atomicRoute(api.seedByRating, (ctx, { id }) => seedByRating(ctx, id)),
  route(api.getRatingSettings, getRatingSettings),
  atomicRoute(api.setRatingSettings, (ctx, { body }) => setRatingSettings(ctx, body)),
];
