import { endpoint } from '../../endpoint.ts';
import { line, nothing, pageOf, paging, record } from '../../fields.ts';
import { DEVICE_NAME_LENGTH, signedInDevice } from './schemas.ts';

export const listDevices = endpoint({
  method: 'GET',
  path: '/me/sessions',
  access: 'user',
  summary: 'The devices that you are signed in on: this one, then the latest used',
  query: record(paging),
  reply: pageOf(signedInDevice),
});

export const nameDevice = endpoint({
  method: 'PUT',
  path: '/me/device-name',
  access: 'user',
  summary: 'Names this device in your list of devices',
  body: record({ name: line(DEVICE_NAME_LENGTH).required() }),
  reply: nothing,
});

export const signOutDevice = endpoint({
  method: 'DELETE',
  path: '/me/sessions/:id',
  access: 'user',
  summary: 'Signs one of your devices out',
  reply: nothing,
});

export const signOutEverywhere = endpoint({
  method: 'POST',
  path: '/auth/sign-out-everywhere',
  access: 'user',
  summary: 'Signs all of your devices out, this one included',
  reply: nothing,
});
