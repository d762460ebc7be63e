import type { Services } from './context.ts';
import { connect } from './db/connect.ts';
import { openJobQueue } from './db/jobQueue.ts';
import { migrate } from './db/migrate.ts';
import { createPipeline } from './db/pipeline.ts';
import { createThrottles } from './db/throttles.ts';
import { openStreams } from './features/live/streams.ts';
import { createLog } from './log.ts';
import type { Ports } from './ports/index.ts';
import type { Settings } from './settings.ts';

/** Connects to the database and migrates it. */
export async function openServices(settings: Settings, ports: Ports): Promise<Services> {
  const log = createLog(settings.LOG_LEVEL);
  const { db, pool } = await connect(settings.DATABASE_URL, log);
  await migrate(db);

  return {
    db,
    pipeline: createPipeline(pool),
    jobs: await openJobQueue(settings.DATABASE_URL, log),
    streams: await openStreams(settings.DATABASE_URL, log),
    throttles: createThrottles(pool),
    ports,
    settings,
    log,
  };
}

/** Streams end first, since `lastRequests` can't finish while one is open. */
export async function closeServices(
  services: Services,
  lastRequests?: Promise<unknown>,
): Promise<void> {
  await Promise.all([lastRequests, services.streams.close()]);
  await services.jobs.close();
  await services.db.destroy();
  await services.ports.crashReporter?.flush();
}
