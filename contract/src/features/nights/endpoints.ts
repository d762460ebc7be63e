import { number } from 'yup';
import { endpoint } from '../../endpoint.ts';
import { id, line, list, nothing, pageOf, paging, record, whole } from '../../fields.ts';
import { arrivalFields, arrivals, MOST_ROUNDS, night, nightChanges } from './schemas.ts';
import { nightPlayer, nightRound, nightSettings } from './schemas.ts';

const ROUND_LIMIT = `A night has ${MOST_ROUNDS} rounds at most`;
const whichRound = record({ round: whole().min(1).max(MOST_ROUNDS, ROUND_LIMIT) });

export const getLastNight = endpoint({
  method: 'GET',
  path: '/clubs/:id/last-night',
  access: 'admin',
  summary: "The latest club night's settings and players, from which the next one starts",
  reply: record({ settings: nightSettings.nullable(), players: list(nightPlayer) }),
  follows: ['competitions', 'members'],
});

export const listNightPlayers = endpoint({
  method: 'GET',
  path: '/clubs/:id/night-players',
  access: 'admin',
  summary: 'Members and earlier guests, by name',
  query: record({ ...paging, search: line(40) }),
  reply: pageOf(nightPlayer),
  follows: ['members'],
});

export const startNight = endpoint({
  method: 'POST',
  path: '/clubs/:id/nights',
  access: 'admin',
  summary: 'Starts a club night, and draws its first round',
  // `requestId` is made on the phone, so that a request sent twice starts one night.
  body: nightSettings.shape({ ...arrivalFields, requestId: id() }),
  reply: night,
});

export const getNight = endpoint({
  method: 'GET',
  path: '/competitions/:id/night',
  access: 'member',
  summary: 'A club night, with its latest round and its table',
  reply: night,
  follows: ['competitions', 'members'],
});

export const changeNight = endpoint({
  method: 'PUT',
  path: '/competitions/:id/night',
  access: 'admin',
  summary: 'Changes a club night, from its next round. The first score locks the points a match',
  body: nightChanges,
  reply: nothing,
});

export const addArrivals = endpoint({
  method: 'POST',
  path: '/competitions/:id/arrivals',
  access: 'admin',
  summary: 'Adds people to a club night, from its next round. Someone who leaves is withdrawn',
  body: arrivals,
  reply: nothing,
});

export const getRound = endpoint({
  method: 'GET',
  path: '/competitions/:id/rounds',
  access: 'member',
  summary: 'One round of a club night',
  query: record({ round: number().integer().min(1).max(MOST_ROUNDS) }),
  reply: nightRound,
  follows: ['competitions', 'members'],
});

export const drawRound = endpoint({
  method: 'POST',
  path: '/competitions/:id/rounds',
  access: 'admin',
  summary: "Draws a club night's next round. One that is already drawn stays as it is",
  body: whichRound,
  reply: nothing,
});

export const redrawRound = endpoint({
  method: 'PUT',
  path: '/competitions/:id/rounds',
  access: 'admin',
  summary: 'Draws the latest round again for those who are here now, unless it has a score',
  body: whichRound,
  reply: nothing,
});
