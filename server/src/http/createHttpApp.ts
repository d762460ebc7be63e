import cors from '@koa/cors';
import type { RouterMiddleware } from '@koa/router';
import { Refusal, SERVER_MARK } from '@league/contract';
import Koa from 'koa';
import { newContext, type Services } from '../context.ts';
import { answerFailures } from './answerFailures.ts';
import { authorise } from './authorise.ts';
import { dispatch } from './dispatch.ts';
import { logRequests, type RequestState } from './logRequests.ts';
import { readBody, readParams, readQuery } from './readInput.ts';
import type { Route } from './route.ts';
import { securityHeaders } from './securityHeaders.ts';
import { serveServiceWorker } from './serveServiceWorker.ts';
import { serveWebApp } from './serveWebApp.ts';

export function createHttpApp(services: Services, routes: readonly Route[]): Koa {
  const { PUBLIC_URL, TRUSTED_PROXIES, WEB_DIR } = services.settings;
  const app = new Koa({ proxy: TRUSTED_PROXIES > 0, maxIpsCount: TRUSTED_PROXIES });
  app.on('error', (error: unknown) =>
    services.log.debug({ reason: String(error) }, 'reply cut short'),
  );
  app
    .use(logRequests(services.log))
    .use(securityHeaders(services.settings))
    .use(cors({ origin: new URL(PUBLIC_URL).origin, exposeHeaders: [SERVER_MARK], maxAge: 7200 }))
    .use(answerFailures(services))
    .use(dispatch(routes, (route) => serve(services, route)))
    .use(serveServiceWorker(WEB_DIR, routes))
    .use(serveWebApp(WEB_DIR))
    .use(() => {
      throw new Refusal('notFound', 'There is no such endpoint');
    });
  return app;
}

/** Every request takes this way: authorise, validate, handle, reply. */
function serve(services: Services, { endpoint, handle }: Route): RouterMiddleware<RequestState> {
  const during = `${endpoint.method} ${endpoint.path}`;
  return async (http) => {
    http.state.during = during;
    const params = readParams(http.params);
    const ctx = await authorise(
      newContext({ ...services, log: http.state.log }),
      endpoint,
      http.get('Authorization'),
      params.id,
    );
    if ('userId' in ctx) http.state.userId = ctx.userId;
    const request = {
      ...params,
      query: readQuery(endpoint, http),
      body: await readBody(endpoint, http),
      http,
    };
    http.set({ 'Cache-Control': 'no-store', [SERVER_MARK]: '1' });
    // `route` has tied the handler's types to its endpoint, which the lines above enforce.
    http.body = (await handle(ctx as never, request as never)) ?? {};
  };
}
