import { once } from 'node:events';
import { createServer as createHttpServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { newContext, type Context } from './context.ts';
import { jobs, routes } from './features/index.ts';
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

  const handleRequest = createHttpApp(services, routes).callback();
  const http = createHttpServer((request, response) => void handleRequest(request, response));
  await once(http.listen(settings.PORT, settings.HOST), 'listening');

  return {
    port: (http.address() as AddressInfo).port,
    context,
    close: () => closeServices(services, once(http.close(), 'close')),
  };
}
