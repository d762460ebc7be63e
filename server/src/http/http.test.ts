import { randomUUID } from 'node:crypto';
import { api } from '@league/contract';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import supertest from 'supertest';
import { expect, test } from 'vitest';
import { routes } from '../features/index.ts';

const world = await worldForFile();
const request = supertest(world.url);
const club = await world.club(['Asha']);
const post = (path, body) =>
  request.post(path).auth(club.admin.token, { type: 'bearer' }).type('json').send(body);

test('each endpoint of the contract is served exactly once', () => {
  const name = ({ method, path }) => `${method} ${path}`;
  expect(routes.map(({ endpoint }) => name(endpoint)).sort()).toEqual(
    [...new Set(Object.values(api).map(name))].sort(),
  );
});

test('health and the API document are public, and the document says what else is', async () => {
  await request.get('/health').expect(200, { status: 'ok' });
  const { paths } = (await request.get('/openapi.json').expect(200)).body;
  expect(paths['/auth/sign-in'].post.security).toEqual([]);
  expect(paths['/matches/{id}/confirm'].post.security).toEqual([{ session: [] }]);
  expect(paths['/clubs'].post.requestBody.content['application/json'].schema).toMatchObject({
    required: ['name', 'sports'],
    properties: { name: { type: 'string', minLength: 3, maxLength: 60 } },
  });
});

test('a stranger gets the same answer for a club as for an id that does not exist', async () => {
  const { token } = await world.person('Stranger');
  const read = (id) => request.get(`/clubs/${id}/home`).auth(token, { type: 'bearer' }).expect(404);
  const replies = await Promise.all([club.id, randomUUID(), 'nonsense%00'].map(read));
  expect(new Set(replies.map(({ text }) => text)).size).toBe(1);
});

test('a session is needed, and an admin endpoint needs an admin', async () => {
  await request.get(`/clubs/${club.id}/home`).expect(401);
  await expect(club.players[0].call(api.listInvites, { id: club.id })).rejects.toMatchObject({
    code: 'forbidden',
  });
});

test.each([
  ['name', { name: 'ab', sports: ['padel'] }],
  ['name', { name: 12345, sports: ['padel'] }],
  ['name', { name: 'Nul\u0000 club', sports: ['padel'] }],
  ['sports', { name: 'A club', sports: [] }],
  ['sports[0]', { name: 'A club', sports: ['golf'] }],
  ['timeZone', { name: 'A club', sports: ['padel'], timeZone: 'Mars/Olympus' }],
  ['timeZone', { name: 'A club', sports: ['padel'], timeZone: 'BST' }],
  ['timeZone', { name: 'A club', sports: ['padel'], timeZone: '+01:00' }],
  ['subscriptionStatus', { name: 'A club', sports: ['padel'], subscriptionStatus: 'active' }],
  ['body', '{"name":'],
])('bad input names the field %s and changes nothing', async (field, body) => {
  const reply = await post('/clubs', body).expect(400);
  expect(Object.keys(reply.body.error.fields)).toEqual([field]);
  expect((await club.admin.call(api.getAccount, {})).memberships).toHaveLength(1);
});

test('a body past the limit is refused, and the limit is named', async () => {
  const reply = await post('/clubs', { name: 'x'.repeat(300_000) }).expect(413);
  expect(reply.body.error.message).toContain('256 KB');
});
