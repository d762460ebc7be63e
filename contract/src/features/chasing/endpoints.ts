import { endpoint } from '../../endpoint.ts';
import { choice, flag, list, nothing, pageOf, paging, record, whole } from '../../fields.ts';
import { playerBehind, REMINDER_KINDS } from './schemas.ts';

export const getReminders = endpoint({
  method: 'GET',
  path: '/me/reminders',
  access: 'user',
  summary: 'The kinds of reminder that you have turned off, and how the rest reach you',
  reply: record({ muted: list(choice(REMINDER_KINDS)), sentBy: choice(['push', 'email']) }),
});

export const setReminder = endpoint({
  method: 'PATCH',
  path: '/me/reminders',
  access: 'user',
  summary: 'Turns one kind of reminder on or off, in all your clubs',
  body: record({ kind: choice(REMINDER_KINDS), isOn: flag() }),
  reply: nothing,
});

export const listPlayersBehind = endpoint({
  method: 'GET',
  path: '/clubs/:id/players-behind',
  access: 'admin',
  summary: 'The players who are behind with their matches, furthest first',
  query: record(paging),
  reply: pageOf(playerBehind).shape({ total: whole() }),
  follows: ['competitions', 'members'],
});
