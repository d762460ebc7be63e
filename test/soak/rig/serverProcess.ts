import { inspect } from 'node:util';
import { seededRandom } from '@league/dev/actors/seededRandom.ts';
import { createStandIns } from '@league/dev/standIns/index.ts';
import { createServer } from '@league/server/createServer.ts';
import { isOutage } from '@league/server/db/outage.ts';
import { readSettings } from '@league/server/settings.ts';

export interface Delivery {
  /** An email address or a push token. */
  to: string;
  about?: { type: string; id: string };
}

/** What this process tells the one that started it. */
export type News =
  { port: number } | { delivered: Delivery[] } | { injected: string } | { failure: string };

class InjectedFault extends Error {}

const FAILING_SHARE = 0.2;
const random = seededRandom(Number(process.argv[2]));
const failedBefore = new Set<string>();

function tell(news: News): Promise<unknown> {
  return new Promise((resolve) => process.send?.(news, resolve));
}

/** A message fails once at most in each process, so that its retries end within the run. */
async function deliverOrFail(service: string, delivered: Delivery[]): Promise<void> {
  const message = JSON.stringify(delivered);
  if (!failedBefore.has(message) && random() < FAILING_SHARE) {
    failedBefore.add(message);
    await tell({ injected: `${service} failed` });
    throw new InjectedFault();
  }
  await tell({ delivered });
}

const { clock, notifier } = createStandIns();
const { DATABASE_URL, PHOTO_DIR, LOG_LEVEL = 'silent' } = process.env;
const loopback = { HOST: '127.0.0.1', PORT: '0', PUBLIC_URL: 'http://127.0.0.1' };

process.once('disconnect', () => process.exit());
const settings = readSettings({ DATABASE_URL, PHOTO_DIR, LOG_LEVEL, ...loopback });
const { port } = await createServer(settings, {
  clock,
  mailer: { send: ({ to }) => deliverOrFail('email', [{ to }]) },
  notifier: {
    ...notifier,
    async send(tokens, notification) {
      const deliveries = tokens.map((to) => ({ to, about: notification.data }));
      await deliverOrFail('push', deliveries);
      return notifier.send(tokens, notification);
    },
  },
  crashReporter: {
    report(error, { during = 'Something' }) {
      if (error instanceof InjectedFault || isOutage(error)) return;
      void tell({ failure: `${during} failed: ${inspect(error)}` });
    },
    flush: () => Promise.resolve(),
  },
});
await tell({ port });
