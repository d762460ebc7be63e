import { EventEmitter, once } from 'node:events';
import type { Email, Mailer } from '@league/server/ports/mailer.ts';

export interface Mailbox extends Mailer {
  sent: Email[];
  /** The oldest email to this address that hasn't been taken yet, when there is one. */
  take: (to: string) => Promise<Email>;
}

export function createMailbox(onEmail?: (email: Email) => void): Mailbox {
  const sent: Email[] = [];
  const taken = new Set<Email>();
  const arrivals = new EventEmitter().setMaxListeners(0);

  return {
    sent,
    send(email) {
      sent.push(email);
      onEmail?.(email);
      arrivals.emit('email');
      return Promise.resolve();
    },
    async take(to) {
      for (;;) {
        const email = sent.find((candidate) => candidate.to === to && !taken.has(candidate));
        if (email) {
          taken.add(email);
          return email;
        }
        await once(arrivals, 'email');
      }
    },
  };
}
