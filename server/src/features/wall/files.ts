import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { api, type Endpoint } from '@league/contract';
import { route, type Route } from '../../http/route.ts';
import { keepLive } from './browser/keepLive.ts';
import { turnScreens } from './browser/turnScreens.ts';

const script = `(${turnScreens.toString()})((${keepLive.toString()})());`;
const styles = ['page', 'tv', 'paper']
  .map((name) => readFileSync(new URL(`browser/${name}.css`, import.meta.url), 'utf8'))
  .join('\n');
const typeface = readFileSync(
  new URL(import.meta.resolve('@fontsource-variable/inter/files/inter-latin-wght-normal.woff2')),
);

/** A TV that has been on since before an upgrade sees this change, and loads the new files. */
export const FILES_VERSION = hash('sha256', script + styles).slice(0, 12);

function fileRoute(endpoint: Endpoint & { produces: string }, content: string | Buffer): Route {
  return route(endpoint, (_ctx, { http }) => {
    http.type = endpoint.produces;
    return content;
  });
}

export const wallFileRoutes = [
  fileRoute(api.getWallScript, script),
  fileRoute(api.getWallStyles, styles),
  fileRoute(api.getWallTypeface, typeface),
];
