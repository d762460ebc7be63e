import { hash } from 'node:crypto';
import { readdir, readFile } from 'node:fs/promises';
import { join, relative, sep } from 'node:path';
import { PATH_PARAM, SERVICE_WORKER_PATH } from '@league/contract';
import type Koa from 'koa';
import type { Route } from './route.ts';
import { serviceWorker, type Build } from './serviceWorker.ts';

// The folder also holds the phones' bundles, and their assets, which have no extension.
const FOR_BROWSERS = /^\/(_expo\/static\/(js\/web|css)\/.+\.(js|css)|assets\/.+\.\w+)$/;
const COMPRESSED_COPY = /\.(br|gz)$/;
// It is large, needed only after a crash, and of no use without a connection.
const CRASH_REPORTER = /\/sentry-\w+\.js$/;

/**
 * Writes the worker for the build in `root`. A browser asks for it again whenever the app starts,
 * and takes a changed one as the sign of a new build.
 */
export function serveServiceWorker(root: string, routes: readonly Route[]): Koa.Middleware {
  const endpoints = routes
    .filter(({ endpoint }) => endpoint.method === 'GET')
    .map(({ endpoint }) => `^${endpoint.path.replace(PATH_PARAM, '[^/]+')}/?$`);

  return async (http, next) => {
    const build = http.path === SERVICE_WORKER_PATH && (await readBuild(root).catch(() => null));
    if (!build) {
      await next();
      return;
    }
    http.type = 'js';
    http.set('Cache-Control', 'no-cache');
    http.body = `(${serviceWorker.toString()})(self, ${JSON.stringify({ ...build, endpoints })});`;
  };
}

async function readBuild(root: string): Promise<Omit<Build, 'endpoints'>> {
  const page = await readFile(join(root, 'index.html'));
  const entries = await readdir(root, { recursive: true, withFileTypes: true });
  const files = entries
    .filter((entry) => entry.isFile())
    .map(({ parentPath, name }) => relative(root, join(parentPath, name)))
    .map((path) => encodeURI(`/${path.replaceAll(sep, '/')}`))
    .filter((path) => !COMPRESSED_COPY.test(path))
    .filter((path) => FOR_BROWSERS.test(path) && !CRASH_REPORTER.test(path));
  return { integrity: `sha256-${hash('sha256', page, 'base64')}`, files: files.sort() };
}
