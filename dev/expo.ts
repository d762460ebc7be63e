import { spawn, type ChildProcess } from 'node:child_process';
import { createRequire } from 'node:module';

const EXPO_CLI = createRequire(import.meta.url).resolve('expo/bin/cli');

/** Runs the Expo CLI on a project: this one, with its stand-ins, unless another is given. */
export function runExpo(
  args: string[],
  env: Record<string, string> = {},
  project = import.meta.dirname,
): ChildProcess {
  return spawn(process.execPath, [EXPO_CLI, ...args], {
    cwd: project,
    env: { ...process.env, EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1', ...env },
    stdio: 'inherit',
  });
}
