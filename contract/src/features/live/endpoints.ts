import { endpoint } from '../../endpoint.ts';

export const followClub = endpoint({
  method: 'GET',
  path: '/clubs/:id/events',
  access: 'member',
  summary: 'Server-sent events that say what changed in the club, with no content',
  produces: 'text/event-stream',
});
