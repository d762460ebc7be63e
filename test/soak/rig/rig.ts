import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase } from '@league/dev/databases.ts';
import { connect, type Db } from '@league/server/db/connect.ts';
import { createLog } from '@league/server/log.ts';
import { createThrowawayDatabase } from '../../support/world.ts';
import type { Report } from '../report.ts';
import { createChance, type Chance } from './chance.ts';
import { startServer, type SoakServer } from './server.ts';
import type { Delivery, News } from './serverProcess.ts';

export interface Rig {
  /** The run's own way into the database, which no fault touches. */
  db: Db;
  servers: SoakServer[];
  /** The emails and notifications that got through. */
  delivered: Delivery[];
  /** Whether database connections were cut in this round, which alone excuses a 503. */
  isOutageExpected: boolean;
  /** Whether replies go missing. They don't while clubs are being set up or checked. */
  isSignalPoor: boolean;
  chance: Chance;
  report: Report;
}

/** Two server processes on a throwaway database. */
export async function openRig(
  seed: number,
  report: Report,
  cleanUp: AsyncDisposableStack,
): Promise<Rig> {
  const databaseUrl = cleanUp.adopt(await createThrowawayDatabase(), dropDatabase);
  const photoDir = await mkdtemp(join(tmpdir(), 'league-photos-'));
  cleanUp.defer(() => rm(photoDir, { recursive: true }));

  const ownUrl = new URL(databaseUrl);
  ownUrl.searchParams.set('application_name', 'soak');
  const { db, pool } = await connect(ownUrl.href, createLog('silent'));
  cleanUp.defer(() => pool.end());

  const delivered: Delivery[] = [];
  function onNews(news: News): void {
    if ('delivered' in news) delivered.push(...news.delivered);
    if ('injected' in news) report.injected(news.injected);
    if ('failure' in news) report.found('wrong', news.failure);
  }
  const servers = await Promise.all(
    [1, 2].map((nth) => startServer({ databaseUrl, photoDir, seed: seed + nth, onNews }, cleanUp)),
  );
  const chance = createChance(seed);
  return { db, servers, delivered, isOutageExpected: false, isSignalPoor: false, chance, report };
}
