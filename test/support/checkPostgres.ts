import { createDatabaseIfMissing, siblingDatabase } from '@league/dev/databases.ts';
import { runEntryPoint } from '@league/server/startupFault.ts';

/** Stops a test run with one sentence, where each test would otherwise fail on its own. */
export default function checkPostgres(): Promise<void> {
  return runEntryPoint(() => createDatabaseIfMissing(siblingDatabase('postgres')));
}
