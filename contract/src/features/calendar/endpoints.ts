import { endpoint } from '../../endpoint.ts';
import { nothing, record, words } from '../../fields.ts';

export const getCalendarLink = endpoint({
  method: 'GET',
  path: '/me/calendar',
  access: 'user',
  summary: "Your calendar feed's address, if it is on",
  reply: record({ url: words().nullable() }),
});

export const createCalendarLink = endpoint({
  method: 'PUT',
  path: '/me/calendar',
  access: 'user',
  summary: 'Turns your calendar feed on. If it is already on, its address stays the same',
  reply: record({ url: words() }),
});

export const revokeCalendarLink = endpoint({
  method: 'DELETE',
  path: '/me/calendar',
  access: 'user',
  summary: 'Turns your calendar feed off. Its address never works again',
  reply: nothing,
});

export const getCalendarFeed = endpoint({
  method: 'GET',
  path: '/calendars/:token/matches.ics',
  access: 'public',
  summary: "One person's arranged matches, in each club that they still belong to",
  produces: 'text/calendar',
});
