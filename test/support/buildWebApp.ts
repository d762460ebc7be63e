import { once } from 'node:events';
import { availableParallelism } from 'node:os';
import { fileURLToPath } from 'node:url';
import { runExpo } from '@league/dev/expo.ts';

export const WEB_DIR = fileURLToPath(new URL('../../dev/dist', import.meta.url));

/** Journeys drive an optimised build of the dev entry, whose device ports are stand-ins. */
export default async function buildWebApp(): Promise<void> {
  if (process.env.REUSE_BUILD) return;
  // Left alone, Metro keeps one of two cores idle.
  const workers = ['--max-workers', String(Math.min(availableParallelism(), 4))];
  const bundler = runExpo(['export', '--platform', 'web', '--output-dir', WEB_DIR, ...workers]);
  await once(bundler, 'exit');
  if (bundler.exitCode !== 0) throw new Error('The app did not bundle');
}
