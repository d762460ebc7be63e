import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { pino } from 'pino';
import { newContext, type Context, type Services } from './context.ts';
import { connect } from './db/connect.ts';
import { openJobQueue } from './db/jobQueue.ts';
import { migrate } from './db/migrate.ts';
import { createThrottles } from './db/throttles.ts';
import { jobs, routes } from './features/index.ts';
import { openStreams } from './features/live/streams.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import type { Ports } from './ports/index.ts';
import type { Settings } from './settings.ts';

export interface Server {
  port: number;
  /** For running a command or a job outside a request. */
  context: () => Context;
  /** Lets requests and jobs that are under way finish first. */
  close: () => Promise<void>;
}

/** Migrates the database, starts the job workers and listens. */
export async function createServer(settings: Settings, ports: Ports): Promise<Server> {
  const log = pino({ level: settings.LOG_LEVEL });
  const { db, pool } = await connect(settings.DATABASE_URL, log);
  await migrate(db);

  const services: Services = {
    db,
    jobs: await openJobQueue(settings.DATABASE_URL, log),
    streams: await openStreams(settings.DATABASE_URL, log),
    throttles: createThrottles(pool),
    ports,
    settings,
    log,
  };
  const context = (): Context => newContext(services);
  await services.jobs.work(jobs, context);

  const handleRequest = createHttpApp(services, routes).callback();
  const http = createHttpServer((request, response) => void handleRequest(request, response));
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  return {
    port: (http.address() as AddressInfo).port,
    context,
    async close() {
      await Promise.all([once(http.close(), 'close'), services.streams.close()]);
      await services.jobs.close();
      await db.destroy();
    },
  };
}
