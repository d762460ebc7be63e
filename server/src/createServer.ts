import { newContext, type Context } from './context.ts';
import { jobs, routes } from './features/index.ts';
import { acceptRequests } from './http/acceptRequests.ts';
import { createHttpApp } from './http/createHttpApp.ts';
import type { Ports } from './ports/index.ts';
import { closeServices, openServices } from './services.ts';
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
  const services = await openServices(settings, ports);
  const context = (): Context => newContext(services);
  await services.jobs.work(jobs, context);

  try {
    const { port, drain } = await acceptRequests(createHttpApp(services, routes), settings);
    return { port, context, close: () => closeServices(services, drain()) };
  } catch (error) {
    // The workers may already have taken jobs.
    await closeServices(services);
    throw error;
  }
}
