import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { dropDatabase } from '@league/dev/databases.ts';
import { createMovableClock, type MovableClock } from '@league/dev/standIns/movableClock.ts';
import { connect, type Db } from '@league/server/db/connect.ts';
import { createLog } from '@league/server/log.ts';
import { createThrowawayDatabase } from '../../support/throwawayDatabase.ts';
import type { Report } from '../report.ts';
import { createChance, type Chance } from './chance.ts';
import { startServer, type SoakServer } from './server.ts';
import type { Delivery, News } from './serverProcess.ts';

export interface Rig {
  /** The run's own way into the database, which no fault touches. */
  db: Db;
  servers: SoakServer[];
  /** The servers' clocks are set by it. */
  clock: MovableClock;
  dayBegan: Date;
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
  const folder = await mkdtemp(join(tmpdir(), 'league-soak-'));
  cleanUp.defer(() => rm(folder, { recursive: true }));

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
  const clock = createMovableClock();
  // Tomorrow at noon, because no reminder goes at night.
  clock.set(new Date(new Date().setUTCHours(24 + 12, 0)));
  const setup = { databaseUrl, folder, clock, onNews };
  const servers = await Promise.all(
    [1, 2].map((nth) => startServer({ ...setup, seed: seed + nth }, cleanUp)),
  );
  const calm = { isOutageExpected: false, isSignalPoor: false };
  const chance = createChance(seed);
  return { ...calm, db, servers, clock, dayBegan: clock.now(), delivered, chance, report };
}
