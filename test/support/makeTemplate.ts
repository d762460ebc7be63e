import { dropDatabase } from '@league/dev/databases.ts';
import { connect } from '@league/server/db/connect.ts';
import { openJobQueue } from '@league/server/db/jobQueue.ts';
import { migrate } from '@league/server/db/migrate.ts';
import { createLog } from '@league/server/log.ts';
import type { TestProject } from 'vitest/node';
import { createThrowawayDatabase } from './throwawayDatabase.ts';

declare module 'vitest' {
  interface ProvidedContext {
    template: string;
  }
}

/** Migrates one database for the whole run, which each test file then copies. */
export default async function makeTemplate(project: TestProject): Promise<() => Promise<void>> {
  const template = await createThrowawayDatabase();
  const log = createLog('error');
  const { db } = await connect(template, log);
  await migrate(db);
  await db.destroy();
  await (await openJobQueue(template, log)).close();
  project.provide('template', template);
  return () => dropDatabase(template);
}
