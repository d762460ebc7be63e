import { api, LIMITS } from '@league/contract';
import { clientFor, draftCompetition } from '@league/dev/actors/index.ts';
import { expect, test } from 'vitest';
import { worldForFile } from '../support/worldForFile.ts';
import { fieldsOf, nameOf, ruleOf } from './fields.ts';
import { send, toRequest } from './send.ts';

const world = await worldForFile();
const club = await world.club();
const faultsOf = (call) => call.then(expect.unreachable, ({ fields }) => fields);

test('every list that a request can hold has a limit', () => {
  const unlimited = Object.entries(api).flatMap(([name, endpoint]) =>
    fieldsOf(endpoint)
      .filter((field) => field.schema.type === 'array' && !ruleOf(field, 'max'))
      .map(({ place }) => `${name} ${nameOf(place)}`),
  );
  expect(unlimited).toEqual([]);
});

test('a list over its limit is refused before any of its items is checked', async () => {
  const { id } = await draftCompetition(club, []);
  const enter = (entrants) =>
    faultsOf(club.admin.call(api.addEntrants, { id, body: { entrants } }));
  const notIds = Array(100_000).fill(0);
  expect(await enter(notIds)).toEqual({ entrants: 'The limit is 5000' });
  expect(await enter([notIds])).toEqual({ 'entrants[0]': 'The limit is 2' });
});

test('text far over its limit is refused before any field is tidied or checked', async () => {
  const accents = `a${'\u0301'.repeat(60_000)}${'\u0316'.repeat(60_000)}`;
  const visitor = clientFor(world);
  expect(await faultsOf(visitor(api.signUp, { body: { displayName: accents } }))).toEqual({
    displayName: 'Use at most 40 characters',
  });
  expect(await faultsOf(visitor(api.enterCode, { body: { code: accents } }))).toEqual({
    code: 'Use at most 2000 characters',
  });
});

test.each([
  ['256 KB', api.editClub, LIMITS.jsonBytes],
  ['5 MB', api.uploadProfilePhoto, LIMITS.photoBytes],
])('a body said to be over %s is refused before it is sent', async (limit, endpoint, bytes) => {
  const headers = { 'Content-Length': String(bytes + 1), Connection: 'close' };
  const call = { id: club.id, query: { uploadId: club.id }, headers };
  const head = { ...toRequest(endpoint, call, club.admin.token), body: Buffer.alloc(0) };
  expect(await send(world.server.port, head)).toEqual({
    status: 413,
    text: expect.stringContaining(`The limit is ${limit}`),
  });
});
