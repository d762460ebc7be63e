import { endpoint } from '../../endpoint.ts';
import { choice, distinctList, flag, line, list, nothing, record } from '../../fields.ts';
import { contact, CONTACT_WAYS, sharedNumber } from './schemas.ts';

export const getMyNumber = endpoint({
  method: 'GET',
  path: '/clubs/:id/my-number',
  access: 'member',
  summary: 'The phone number that you share in this club, if any',
  reply: record({ shared: sharedNumber.nullable() }),
});

export const shareNumber = endpoint({
  method: 'PUT',
  path: '/clubs/:id/my-number',
  access: 'member',
  summary: "Shares a number with the players in your open matches. It may omit the club's country",
  body: record({
    number: line(40).required('Enter your phone number'),
    ways: distinctList(choice(CONTACT_WAYS)).min(1, 'Choose at least one'),
  }),
  reply: sharedNumber,
});

export const stopSharingNumber = endpoint({
  method: 'DELETE',
  path: '/clubs/:id/my-number',
  access: 'member',
  summary: 'Deletes the number that you share in this club',
  reply: nothing,
  whileInactive: true,
});

export const listContacts = endpoint({
  method: 'GET',
  path: '/matches/:id/contacts',
  access: 'member',
  summary: 'The numbers that the other players share. Empty unless you are in it and it is open',
  reply: record({ contacts: list(contact), isMineShared: flag() }),
  follows: ['members'],
});
