import { endpoint } from '../../endpoint.ts';
import { nothing, pageOf, paging, record, sentOnce, whole, words } from '../../fields.ts';
import { membership } from '../clubs/schemas.ts';
import { invite, inviteCode } from './schemas.ts';

export const listInvites = endpoint({
  method: 'GET',
  path: '/clubs/:id/invites',
  access: 'admin',
  summary: "The club's invites, newest first",
  query: record(paging),
  reply: pageOf(invite),
  follows: ['invites', 'members'],
});

export const createInvite = endpoint({
  method: 'POST',
  path: '/clubs/:id/invites',
  access: 'admin',
  summary: 'Makes a code that any number of people can use',
  body: record({ ...sentOnce, validForDays: whole().min(1).max(365).nullable().optional() }),
  reply: invite,
});

export const revokeInvite = endpoint({
  method: 'POST',
  path: '/invites/:id/revoke',
  access: 'admin',
  summary: 'Stops a code from working',
  reply: nothing,
});

export const getInvitation = endpoint({
  method: 'GET',
  path: '/invitation',
  access: 'public',
  summary: 'Which club a code is for. Null if it is invalid or expired',
  query: record({ code: inviteCode() }),
  reply: record({ clubName: words().nullable() }),
});

export const joinClub = endpoint({
  method: 'POST',
  path: '/me/applications',
  access: 'user',
  summary: 'Asks to join the club that gave out this code',
  body: record({ code: inviteCode() }),
  reply: membership,
});
