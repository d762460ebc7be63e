import { api, pathTo } from '@league/contract';
import { clientFor, foundClub, PASSWORD, signUp } from '@league/dev/actors/index.ts';
import pg from 'pg';
import supertest from 'supertest';
import { afterAll, expect, test } from 'vitest';
import { createInstallation } from '../support/installation.ts';

const installation = await createInstallation();
afterAll(installation.remove);

test('the log traces a request by its id, and holds no token, code or email', async () => {
  const server = await installation.start({ LOG_LEVEL: 'debug' });
  const request = supertest(server.url);
  const lineFor = (reply, msg) => server.logged({ requestId: reply.get('X-Request-Id'), msg });
  const { id, admin, inviteCode } = await foundClub(await signUp(server, 'Olivia Grant'));

  await request.get(`/join/${inviteCode}?from=${admin.email}`).accept('html');
  const home = await request.get(`/clubs/${id}/home`).auth(admin.token, { type: 'bearer' });
  expect(await lineFor(home, 'request')).toMatchObject({
    route: 'GET /clubs/:id/home',
    status: 200,
    userId: admin.userId,
  });

  // The mail server's refusal repeats the address.
  const body = { email: admin.email, purpose: 'signIn' };
  installation.smtp.isFailing = true;
  await clientFor(server)(api.requestCode, { body });
  expect((await server.logged({ msg: 'job failed' })).err.message).toContain('451');

  // PostgreSQL's repeats the whole row.
  const database = new pg.Pool({ connectionString: installation.databaseUrl });
  await database.query('alter table emailed_codes add constraint broken check (false) not valid');
  await database.end();
  const failed = await request.post(pathTo(api.requestCode, {})).send(body).expect(500);
  expect((await lineFor(failed, 'request failed')).err).toMatchObject({
    code: '23514',
    message: expect.stringContaining('constraint broken'),
    stack: expect.arrayContaining([expect.stringMatching(/:\d+:\d+/)]),
  });

  await server.stop();
  const [emailedCode] = server.mailer.sent[0].subject.match(/^\d+/);
  const log = server.output().replaceAll(/"(time|pid)":\d+/g, '');
  for (const secret of [admin.token, admin.email, PASSWORD, inviteCode, emailedCode, id])
    expect(log).not.toContain(secret);
});
