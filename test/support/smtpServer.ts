import { once } from 'node:events';
import type { AddressInfo } from 'node:net';
import { createMailbox, type Mailbox } from '@league/dev/standIns/mailbox.ts';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';

export interface LoopbackSmtp {
  url: string;
  mailer: Mailbox;
  /** While true, every message is turned away with a temporary failure. */
  isFailing: boolean;
  close: () => Promise<void>;
}

export async function startSmtpServer(): Promise<LoopbackSmtp> {
  const mailer = createMailbox();
  const server = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onRcptTo({ address }, _session, done) {
      const refusal = Object.assign(new Error(`<${address}>: Try later`), { responseCode: 451 });
      done(smtp.isFailing ? refusal : null);
    },
    onData(stream, { envelope }, done) {
      simpleParser(stream)
        .then(({ subject = '', text = '' }) =>
          Promise.all(
            envelope.rcptTo.map(({ address }) => mailer.send({ to: address, subject, text })),
          ),
        )
        .then(() => done(), done);
    },
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');

  const smtp: LoopbackSmtp = {
    url: `smtp://127.0.0.1:${(server.server.address() as AddressInfo).port}`,
    mailer,
    isFailing: false,
    close: () => new Promise((resolve) => server.close(resolve)),
  };
  return smtp;
}
