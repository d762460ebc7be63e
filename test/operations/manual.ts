import { execFile } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { promisify } from 'node:util';
import type { Settings } from '@league/server/settings.ts';

const PAGE = readFileSync(new URL('../../docs/operators.md', import.meta.url), 'utf8');

export function sectionOfManual(heading: string): string {
  const section = PAGE.split(/^## /m).find((text) => text.startsWith(`${heading}\n`));
  if (!section) throw new Error(`The operator's page has no section "${heading}"`);
  return section;
}

/** Runs the commands that the operator's page gives, in the folder that holds the backup. */
export async function followManual(
  heading: 'Back up' | 'Restore',
  folder: string,
  { DATABASE_URL, PHOTO_DIR }: Settings,
): Promise<void> {
  const commands = /```sh\n([^`]+)```/.exec(sectionOfManual(heading))?.[1];
  if (!commands) throw new Error(`"${heading}" gives no commands`);
  const env = { ...process.env, DATABASE_URL, PHOTO_DIR };
  await promisify(execFile)('sh', ['-euc', commands], { cwd: folder, env });
}
