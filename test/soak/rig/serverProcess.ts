import { flushCompileCache } from 'node:module';
import { inspect } from 'node:util';
import { seededRandom } from '@league/dev/actors/seededRandom.ts';
import { createStandIns } from '@league/dev/standIns/index.ts';
import { createServer } from '@league/server/createServer.ts';
import { isOutage } from '@league/server/db/outage.ts';
import { jobs } from '@league/server/features/index.ts';
import { readSettings } from '@league/server/settings.ts';

export interface Delivery {
  /** An email address or a push token. */
  to: string;
  about?: { type: string; id: string };
  body?: string;
}

/** What this process is told to do by the one that started it. */
export interface Order {
  /** How far its clock is to be ahead of the real one, in milliseconds. */
  clockLead: number;
  jobs: string[];
}

/** What this process tells the one that started it. */
export type News =
  | { port: number }
  | { ran: boolean }
  | { delivered: Delivery[] }
  | { injected: string }
  | { failure: string };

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

function report(error: unknown, { during = 'Something' }: { during?: string }): void {
  const causes: unknown[] = error instanceof AggregateError ? error.errors : [error];
  if (causes.every((cause) => cause instanceof InjectedFault || isOutage(cause))) return;
  void tell({ failure: `${during} failed: ${inspect(error)}` });
}

async function obey(order: Order): Promise<void> {
  clock.set(new Date(Date.now() + order.clockLead));
  if (order.jobs.length === 0) return;
  let ran = true;
  for (const job of jobs.filter(({ name }) => order.jobs.includes(name))) {
    await job.run(context(), {} as never).catch((error: unknown) => {
      ran = false;
      report(error, { during: job.name });
    });
  }
  await tell({ ran });
}

const { clock, notifier } = createStandIns();
const { DATABASE_URL, PHOTO_DIR, LOG_LEVEL = 'silent' } = process.env;
const loopback = { HOST: '127.0.0.1', PORT: '0', PUBLIC_URL: 'http://127.0.0.1' };

process.once('disconnect', () => process.exit());
process.on('message', (order: Order) => void obey(order));
const settings = readSettings({
  DATABASE_URL,
  PHOTO_DIR,
  LOG_LEVEL,
  TRIAL_DAYS: '90',
  ...loopback,
});
const { port, context } = await createServer(settings, {
  clock,
  mailer: { send: ({ to }) => deliverOrFail('email', [{ to }]) },
  notifier: {
    ...notifier,
    async send(tokens, notification) {
      const deliveries = tokens.map((to) => ({
        to,
        about: notification.data,
        body: notification.body,
      }));
      await deliverOrFail('push', deliveries);
      return notifier.send(tokens, notification);
    },
  },
  crashReporter: { report, flush: () => Promise.resolve() },
});
// Node would write it on exit, which a killed process never reaches.
flushCompileCache();
await tell({ port });
