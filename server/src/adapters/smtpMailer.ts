import { createTransport } from 'nodemailer';
import type { Mailer } from '../ports/mailer.ts';

export function createSmtpMailer(url: string, from: string): Mailer {
  const transport = createTransport(url);
  return {
    async send({ to, subject, text }) {
      // As an object, the address is never parsed as a list of them.
      await transport.sendMail({ from, to: { name: '', address: to }, subject, text });
    },
  };
}
