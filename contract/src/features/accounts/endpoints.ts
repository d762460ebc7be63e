import { endpoint } from '../../endpoint.ts';
import { choice, email, id, nothing, record } from '../../fields.ts';
import { displayName } from '../members/schemas.ts';
import { account, codeRequest, emailedCode, newPassword, newSession, password } from './schemas.ts';

export const signUp = endpoint({
  method: 'POST',
  path: '/auth/sign-up',
  access: 'public',
  summary: 'Emails a code, which makes the account when it is entered',
  body: record({ displayName: displayName(), email: email(), password: newPassword() }),
  reply: codeRequest,
});

export const requestCode = endpoint({
  method: 'POST',
  path: '/auth/codes',
  access: 'public',
  summary: 'Emails a code for signing in or for resetting a password',
  body: record({ email: email(), purpose: choice(['signIn', 'resetPassword']) }),
  reply: codeRequest,
});

export const enterCode = endpoint({
  method: 'POST',
  path: '/auth/verify',
  access: 'public',
  summary: 'Finishes signing up, or signs in, with an emailed code',
  body: record({ codeId: id(), code: emailedCode() }),
  reply: newSession,
});

export const signIn = endpoint({
  method: 'POST',
  path: '/auth/sign-in',
  access: 'public',
  summary: 'Signs in with a password',
  body: record({ email: email(), password: password() }),
  reply: newSession,
});

export const resetPassword = endpoint({
  method: 'POST',
  path: '/auth/reset-password',
  access: 'public',
  summary: 'Sets a new password with an emailed code, and signs out every other device',
  body: record({ codeId: id(), code: emailedCode(), password: newPassword() }),
  reply: newSession,
});

export const signOut = endpoint({
  method: 'POST',
  path: '/auth/sign-out',
  access: 'user',
  summary: 'Ends this session',
  reply: nothing,
});

export const getAccount = endpoint({
  method: 'GET',
  path: '/me',
  access: 'user',
  summary: 'The signed-in person and their clubs',
  reply: account,
  follows: ['club', 'members'],
});
