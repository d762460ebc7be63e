import { api } from '@league/contract';
import { clientFor, PASSWORD, takeCode } from '@league/dev/actors/index.ts';
import { startSmtpServer } from '@league/test/support/smtpServer.ts';
import { worldForFile } from '@league/test/support/worldForFile.ts';
import { sql } from 'kysely';
import { afterAll, expect, test } from 'vitest';
import { createSmtpMailer } from '../../adapters/smtpMailer.ts';

const smtp = await startSmtpServer();
afterAll(smtp.close);
const world = await worldForFile({
  settings: { LOG_LEVEL: 'silent' },
  ports: { mailer: createSmtpMailer(smtp.url, 'league@example.com') },
});

test('a code email that fails at first is sent again, and the code that arrives works', async () => {
  const visitor = clientFor(world);
  const email = 'zoe@example.com';
  smtp.isFailing = true;
  const { codeId } = await visitor(api.signUp, {
    body: { displayName: 'Zoë', email, password: PASSWORD },
  });
  await world.finishJobs();
  expect(smtp.mailer.sent).toEqual([]);

  smtp.isFailing = false;
  // The queue waits by the database's clock, so the retry is brought forward.
  await sql`update pgboss.job set start_after = now() where state = 'retry'`.execute(
    world.server.context().db,
  );
  await world.finishJobs();

  const code = await takeCode(smtp, email);
  const { account } = await visitor(api.enterCode, { body: { codeId, code } });
  expect(account.user.email).toBe(email);
  expect(smtp.mailer.sent).toHaveLength(1);
});
