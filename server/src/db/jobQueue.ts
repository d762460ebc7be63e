import { fromKysely, PgBoss } from 'pg-boss';
import type { Logger } from 'pino';
import type { Context } from '../context.ts';
import type { Db } from './connect.ts';

/** A job that throws is tried again, so `run` must be safe to repeat. */
export interface Job<Payload extends object = object> {
  name: string;
  /** Also runs on this schedule, in one process only. */
  cron?: string;
  /** It waits up to a second, and one run serves all that came with the same payload. */
  mergesRepeats?: true;
  run: (ctx: Context, payload: Payload) => Promise<void>;
}

export type AnyJob = Job<never>;

export interface JobQueue {
  /** Given a transaction, the job exists only if that commits. */
  enqueue: <Payload extends object>(
    db: Db,
    job: Job<Payload>,
    payload: Payload,
    options?: { delaySeconds?: number },
  ) => Promise<void>;
  work: (jobs: readonly AnyJob[], context: () => Context) => Promise<void>;
  /** Resolves when none of this name that is due is left. */
  drain: (name: string) => Promise<void>;
  close: () => Promise<void>;
}

const QUEUE = {
  retryLimit: 6,
  retryDelay: 5,
  retryBackoff: true,
  deleteAfterSeconds: 60 * 60,
  heartbeatSeconds: 20,
};
// How often missed heartbeats are looked for. By default the job of a process that has died waits
// 15 minutes, which is longer than an emailed code lasts.
const SUPERVISION = { superviseIntervalSeconds: 15, monitorIntervalSeconds: 15 };
// A new job wakes a worker at once. Polling picks up retries, delayed jobs and those that merge.
const WORKER = {
  burstWhenBatchFull: true,
  notifyPollingIntervalSeconds: 5,
  pollingIntervalSeconds: 1,
};

export async function openJobQueue(connectionString: string, log: Logger): Promise<JobQueue> {
  const boss = new PgBoss({ connectionString, max: 3, useListenNotify: true, ...SUPERVISION });
  boss.on('error', ({ message }) => log.warn({ reason: message }, 'job queue fault'));
  await boss.start();

  return {
    async enqueue(db, job, payload, options) {
      await boss.send(job.name, payload, {
        db: fromKysely(db),
        startAfter: options?.delaySeconds,
      });
    },
    async work(jobs, context) {
      for (const job of jobs)
        await boss.createQueue(job.name, { ...QUEUE, notify: !job.mergesRepeats });
      for (const job of jobs) {
        if (job.cron) await boss.schedule(job.name, job.cron, {});
        const batchSize = job.mergesRepeats ? 100 : 1;
        await boss.work<never>(job.name, { ...WORKER, batchSize }, async (batch) => {
          const payloads = new Map(batch.map(({ data }) => [JSON.stringify(data), data]));
          for (const payload of payloads.values()) await runJob(context(), job, payload);
        });
      }
    },
    async drain(name) {
      await boss.drain(name);
    },
    close: () => boss.stop(),
  };
}

async function runJob(ctx: Context, job: AnyJob, payload: never): Promise<void> {
  try {
    await job.run(ctx, payload);
  } catch (error) {
    ctx.log.error({ err: error, job: job.name }, 'job failed');
    ctx.ports.crashReporter?.report(error, { during: job.name });
    throw error;
  }
}
