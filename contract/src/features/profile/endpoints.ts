import { endpoint } from '../../endpoint.ts';
import { nothing, pageOf, paging, record } from '../../fields.ts';
import { match } from '../matches/schemas.ts';
import { displayName } from '../members/schemas.ts';
import { playerProfile } from './schemas.ts';

export const getPlayer = endpoint({
  method: 'GET',
  path: '/memberships/:id',
  access: 'member',
  summary: 'A member, or someone who has played in the club, with their totals in each sport',
  reply: playerProfile,
  follows: ['competitions', 'members'],
});

export const listPlayerMatches = endpoint({
  method: 'GET',
  path: '/memberships/:id/matches',
  access: 'member',
  summary: "A player's confirmed matches, latest played first",
  query: record(paging),
  reply: pageOf(match),
  follows: ['competitions', 'members'],
});

export const changeName = endpoint({
  method: 'PUT',
  path: '/me/name',
  access: 'user',
  summary: 'Changes your name, in all of your clubs',
  body: record({ displayName: displayName() }),
  reply: nothing,
});

export const deleteAccount = endpoint({
  method: 'DELETE',
  path: '/me',
  access: 'user',
  summary: 'Deletes your account, and closes any club that you are alone in',
  reply: nothing,
});
