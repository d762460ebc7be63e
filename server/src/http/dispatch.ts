import { Router, type RouterMiddleware } from '@koa/router';
import type { RequestState } from './logRequests.ts';
import type { Route } from './route.ts';

type Middleware = RouterMiddleware<RequestState>;

/** A router tries every pattern that it has, so each gets only those of one method and resource. */
export function dispatch(
  routes: readonly Route[],
  serve: (route: Route) => Middleware,
): Middleware {
  const routers = new Map<string, Middleware>();
  for (const [name, group] of Map.groupBy(routes, ({ endpoint }) => groupOf(endpoint))) {
    const router = new Router<RequestState>();
    for (const route of group)
      router.register(route.endpoint.path, [route.endpoint.method], serve(route));
    routers.set(name, router.routes());
  }
  return (http, next) => {
    const router = routers.get(groupOf(http));
    return router ? router(http, next) : next();
  };
}

function groupOf({ method, path }: { method: string; path: string }): string {
  const [, resource = ''] = path.split('/', 2);
  return `${method === 'HEAD' ? 'GET' : method} ${resource.toLowerCase()}`;
}
