import { existsSync } from 'node:fs';

const FILE = '.env';

/** The process's variables, and those of a `.env` file that it doesn't already have. */
export function readEnvironment(): NodeJS.ProcessEnv {
  if (existsSync(FILE)) process.loadEnvFile(FILE);
  return process.env;
}
