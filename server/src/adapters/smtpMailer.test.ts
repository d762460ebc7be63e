import { startSmtpServer } from '@league/test/support/smtpServer.ts';
import { afterAll, expect, test } from 'vitest';
import { createSmtpMailer } from './smtpMailer.ts';

const smtp = await startSmtpServer();
afterAll(smtp.close);
const mailer = createSmtpMailer(smtp.url, 'League <league@example.com>');

test('an email arrives as written, and a subject cannot add a recipient', async () => {
  await mailer.send({
    to: 'zoe@example.com',
    subject: 'Zoë\r\nBcc: x@example.com',
    text: '<b>11–9</b>',
  });
  expect(smtp.mailer.sent).toEqual([
    { to: 'zoe@example.com', subject: 'Zoë Bcc: x@example.com', text: '<b>11–9</b>\n' },
  ]);
});

test('a refusal by the mail server is an error, so that the job is tried again', async () => {
  smtp.isFailing = true;
  await expect(mailer.send({ to: 'zoe@example.com', subject: 'Hi', text: 'Hi' })).rejects.toThrow(
    'Try later',
  );
});
