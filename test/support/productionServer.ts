import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { join } from 'node:path';
import { createInterface } from 'node:readline';
import { SETTING_NAMES } from '@league/server/settings.ts';

export const PROJECT_ROOT = join(import.meta.dirname, '../..');

const MAIN = `"${process.execPath}" "${join(PROJECT_ROOT, 'server/src/main.ts')}"`;

type LogLine = Record<string, unknown>;

/** The production entry, in a process of its own. */
export interface ProductionServer {
  url: string;
  /** All that it has printed. */
  output: () => string;
  /** The first line of its log that has these values, when there is one. */
  logged: (values: LogLine) => Promise<LogLine>;
  /** Sends SIGTERM, and resolves to the exit code. */
  stop: () => Promise<number | null>;
}

/** Every other setting is blank, so that no real service in a developer's `.env` is used. */
export function loopbackSettings(given: Record<string, string>): Record<string, string> {
  return {
    ...Object.fromEntries(SETTING_NAMES.map((name) => [name, ''])),
    PUBLIC_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    MAIL_FROM: 'league@example.com',
    ...given,
  };
}

/** Rejects with what the process printed, if it ends without listening. */
export async function startProductionServer(
  settings: NodeJS.ProcessEnv,
  { command = MAIN, cwd = PROJECT_ROOT } = {},
): Promise<ProductionServer> {
  const child = spawn(command, { shell: true, cwd, env: { ...process.env, ...settings } });
  const log: LogLine[] = [];
  let output = '';
  child.stderr.on('data', (chunk) => (output += String(chunk)));
  const lines = createInterface(child.stdout).on('line', (line) => {
    output += `${line}\n`;
    if (line.startsWith('{')) log.push(JSON.parse(line) as LogLine);
  });
  const ended = once(child, 'close').then(() => 'ended' as const);

  async function logged(values: LogLine): Promise<LogLine> {
    const wanted = Object.entries(values);
    for (;;) {
      const found = log.find((line) => wanted.every(([name, value]) => line[name] === value));
      if (found) return found;
      if ((await Promise.race([once(lines, 'line'), ended])) === 'ended') throw new Error(output);
    }
  }

  const { pid, port } = (await logged({ msg: 'listening' })) as { pid: number; port: number };
  return {
    url: `http://127.0.0.1:${port}`,
    output: () => output,
    logged,
    async stop() {
      if (child.exitCode === null) process.kill(pid, 'SIGTERM');
      await ended;
      return child.exitCode;
    },
  };
}
