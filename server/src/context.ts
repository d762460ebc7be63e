import type { Club, Role } from '@league/contract';
import type { Logger } from 'pino';
import type { Db } from './db/connect.ts';
import type { JobQueue } from './db/jobQueue.ts';
import type { Pipeline } from './db/pipeline.ts';
import type { Throttles } from './db/throttles.ts';
import type { Streams } from './features/live/streams.ts';
import type { Ports } from './ports/index.ts';
import type { Settings } from './settings.ts';

/** What one server process is made of. */
export interface Services {
  db: Db;
  pipeline: Pipeline;
  jobs: JobQueue;
  throttles: Throttles;
  streams: Streams;
  ports: Ports;
  settings: Settings;
  log: Logger;
}

/** What a command or query runs with. Inside a transaction, `db` is that transaction. */
export interface Context extends Services {
  /** Read once, so that all of a request or job agrees on the time. */
  now: Date;
}

export interface UserContext extends Context {
  userId: string;
  sessionId: string;
}

export interface Viewer {
  id: string;
  name: string;
  role: Role;
}

export interface ClubContext extends UserContext {
  club: Club;
  member: Viewer;
}

export function newContext(services: Services): Context {
  return { ...services, now: services.ports.clock.now() };
}

/** Runs `work` in a transaction, or in the one that is already open. */
export function inTransaction<C extends Context, Result>(
  ctx: C,
  work: (ctx: C) => Promise<Result>,
): Promise<Result> {
  if (ctx.db.isTransaction) return work(ctx);
  return ctx.db.transaction().execute((db) => work({ ...ctx, db }));
}

/** For a sweep: each item has its own transaction, and one that fails doesn't hold up the rest. */
export async function eachInTransaction<Item>(
  ctx: Context,
  items: readonly Item[],
  work: (ctx: Context, item: Item) => Promise<void>,
): Promise<void> {
  const failures: unknown[] = [];
  for (const item of items)
    await inTransaction(ctx, (atomic) => work(atomic, item)).catch((error: unknown) =>
      failures.push(error),
    );
  if (failures.length > 0)
    throw new AggregateError(failures, `${failures.length} of ${items.length} failed`);
}
