import { endpoint } from '../../endpoint.ts';
import { away } from './schemas.ts';

export const getAway = endpoint({
  method: 'GET',
  path: '/clubs/:id/away',
  access: 'member',
  summary: 'Your last day away, if you are away',
  reply: away,
  follows: ['members'],
});

export const setAway = endpoint({
  method: 'PUT',
  path: '/clubs/:id/away',
  access: 'member',
  summary: 'Marks you as away, which shields you from challenges, or as back',
  body: away,
  reply: away,
});
