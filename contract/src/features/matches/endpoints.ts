import { endpoint } from '../../endpoint.ts';
import { list, pageOf, paging, record } from '../../fields.ts';
import { match, matchEvent } from './schemas.ts';

export const getMatch = endpoint({
  method: 'GET',
  path: '/matches/:id',
  access: 'member',
  summary: 'A match, with the latest page of its events, oldest first',
  reply: record({ match, events: list(matchEvent) }),
  follows: ['competitions', 'members'],
});

export const listMatchEvents = endpoint({
  method: 'GET',
  path: '/matches/:id/events',
  access: 'member',
  summary: 'Who changed what in a match and when, latest first',
  query: record(paging),
  reply: pageOf(matchEvent),
  follows: ['competitions', 'members'],
});

export const listHistory = endpoint({
  method: 'GET',
  path: '/competitions/:id/history',
  access: 'member',
  summary: 'Confirmed matches, latest played first',
  query: record(paging),
  reply: pageOf(match),
  follows: ['competitions', 'members'],
});

export const listDisputes = endpoint({
  method: 'GET',
  path: '/clubs/:id/disputes',
  access: 'admin',
  summary: 'Disputed results, oldest first',
  query: record(paging),
  reply: pageOf(match),
  follows: ['competitions', 'members'],
});
