import assert from 'node:assert/strict';
import { glob, readFile } from 'node:fs/promises';
import { join } from 'node:path';
import { PASSWORD } from '@league/dev/actors/index.ts';
import devApp from '@league/dev/app.json' with { type: 'json' };
import { DEMO_ADMIN, DEMO_PLAYERS } from '@league/dev/demo/cast.ts';
import { PROJECT_ROOT } from './productionServer.ts';

export const STAND_INS = [
  'stand-in:',
  'Stand-in camera',
  'Recognise me',
  'fakeBilling',
  'push.permission',
];
export const DEMO_DATA = [
  DEMO_ADMIN,
  ...DEMO_PLAYERS,
  'Riverside Rackets',
  PASSWORD,
  devApp.expo.slug,
];

/** Which of those are in the files that match. */
export async function tracesOfDevIn(pattern: string): Promise<string[]> {
  const names = await Array.fromAsync(glob(pattern, { cwd: PROJECT_ROOT }));
  assert(names.length > 0, `No file matches ${pattern}`);
  const files = await Promise.all(names.map((name) => readFile(join(PROJECT_ROOT, name))));
  return [...STAND_INS, ...DEMO_DATA].filter((trace) => files.some((file) => file.includes(trace)));
}
