import { randomUUID } from 'node:crypto';
import { copyDatabase, createDatabaseIfMissing, siblingDatabase } from '@league/dev/databases.ts';

/** Gives its address. It is empty, unless there is a template to copy. */
export async function createThrowawayDatabase(template?: string): Promise<string> {
  const url = siblingDatabase(`league_test_${randomUUID().replaceAll('-', '')}`);
  await (template ? copyDatabase(template, url) : createDatabaseIfMissing(url));
  return url;
}
