import { endpoint } from '../../endpoint.ts';
import { choice, id, line, nothing, pageOf, paging, record } from '../../fields.ts';
import { person } from '../members/schemas.ts';
import { ENTRY_DECISIONS, entryRequest, myEntry } from './schemas.ts';

export const getMyEntry = endpoint({
  method: 'GET',
  path: '/competitions/:id/my-entry',
  access: 'member',
  summary: 'Whether you have asked to enter, or are sitting out',
  reply: myEntry,
  follows: ['competitions', 'members'],
});

export const listPartners = endpoint({
  method: 'GET',
  path: '/competitions/:id/partners',
  access: 'member',
  summary: 'Members who are not in a competition, by name',
  query: record({ ...paging, search: line(40) }),
  reply: pageOf(person),
  follows: ['competitions', 'members'],
});

export const askToEnter = endpoint({
  method: 'PUT',
  path: '/competitions/:id/entry-request',
  access: 'member',
  summary: 'Asks an admin for a place, with a partner if pairs are fixed',
  body: record({ partnerId: id().optional() }),
  reply: nothing,
});

export const cancelEntryRequest = endpoint({
  method: 'DELETE',
  path: '/competitions/:id/entry-request',
  access: 'member',
  summary: 'Cancels the request to enter that you or your partner made',
  reply: nothing,
});

export const listEntryRequests = endpoint({
  method: 'GET',
  path: '/clubs/:id/entry-requests',
  access: 'admin',
  summary: 'Requests to enter a competition, longest wait first',
  query: record(paging),
  reply: pageOf(entryRequest),
  follows: ['competitions', 'members'],
});

export const decideEntryRequest = endpoint({
  method: 'POST',
  path: '/clubs/:id/entry-requests/decide',
  access: 'admin',
  summary: 'Enters those who asked, now or from the next period, or declines them',
  body: record({ requestId: id(), decision: choice(ENTRY_DECISIONS) }),
  reply: nothing,
});
