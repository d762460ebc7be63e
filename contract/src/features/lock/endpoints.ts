import { endpoint } from '../../endpoint.ts';
import { flag, nothing, record } from '../../fields.ts';

export const setLock = endpoint({
  method: 'PUT',
  path: '/me/lock',
  access: 'user',
  summary: "Turns the biometric lock on or off, on each of the person's phones that has biometrics",
  body: record({ biometricEnabled: flag() }),
  reply: nothing,
});
