import { extname } from 'node:path';
import { send } from '@koa/send';
import { DAY_MS } from '@league/rules';
import type Koa from 'koa';

// The bundler names these by their content.
const FINGERPRINTED = /^\/(_expo\/static|assets)\//;

/** Serves the browser build. Any page address gets the app, which then finds the screen. */
export function serveWebApp(root: string): Koa.Middleware {
  return async (http, next) => {
    const isFile = extname(http.path) !== '';
    const isPage = http.path === '/' || http.get('Accept').includes('text/html');
    if (!['GET', 'HEAD'].includes(http.method) || !(isFile || isPage)) {
      await next();
      return;
    }
    const immutable = isFile && FINGERPRINTED.test(http.path);
    const options = { root, immutable, maxage: immutable ? 365 * DAY_MS : 0 };
    http.vary('Accept-Encoding');
    await send(http, isFile ? http.path : 'index.html', options).catch(next);
  };
}
