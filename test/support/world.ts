import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import type { ClubDetails } from '@league/contract';
import { admit, emailOf, foundClub, toActor } from '@league/dev/actors/index.ts';
import type { Actor, Player, Stage, StagedClub } from '@league/dev/actors/index.ts';
import { dropDatabase } from '@league/dev/databases.ts';
import { createStandIns } from '@league/dev/standIns/index.ts';
import { startStripe, type StripeStandIn } from '@league/dev/standIns/stripe/startStripe.ts';
import { createServer, type Server } from '@league/server/createServer.ts';
import { jobs } from '@league/server/features/index.ts';
import type { Ports } from '@league/server/ports/index.ts';
import { readSettings, type Settings } from '@league/server/settings.ts';
import { sql } from 'kysely';
import { insertAccount } from './accounts.ts';
import { emptyDatabase } from './emptyDatabase.ts';
import { finishJobs } from './finishJobs.ts';
import { createThrowawayDatabase } from './throwawayDatabase.ts';

/** A real server on a throwaway database. */
export interface World extends Stage {
  server: Server;
  stripe: StripeStandIn;
  databaseUrl: string;
  /** Someone signed in, with an email address that nobody else here has. */
  person: (name: string) => Promise<Actor>;
  /** A club on trial, whose admin is Olivia Grant, with these approved members. */
  club: (
    names?: string[],
    details?: Partial<ClubDetails>,
  ) => Promise<StagedClub & { players: Player[] }>;
  /** Resolves when every queued job has run. */
  finishJobs: () => Promise<void>;
  /** Moves the clock on, then runs every scheduled job once. */
  passTime: (ms: number) => Promise<void>;
  close: () => Promise<void>;
}

export interface WorldOptions {
  settings?: Record<string, string>;
  /** Real adapters to use in place of stand-ins. */
  ports?: Partial<Ports>;
  /** A migrated database to start from a copy of, which is quicker than migrating. */
  template?: string;
  /** A database to use and leave empty, which is quicker than making and dropping one. */
  borrowedDatabase?: string;
  /** Runs while the database and the photo folder are still empty. */
  beforeStart?: (settings: Settings) => Promise<void>;
}

export async function startWorld(options: WorldOptions = {}): Promise<World> {
  const databaseUrl = options.borrowedDatabase ?? (await createThrowawayDatabase(options.template));
  const photoDir = await mkdtemp(join(tmpdir(), 'league-photos-'));
  const standIns = createStandIns();
  const settings = readSettings({
    DATABASE_URL: databaseUrl,
    PUBLIC_URL: 'http://127.0.0.1',
    HOST: '127.0.0.1',
    PORT: '0',
    PHOTO_DIR: photoDir,
    LOG_LEVEL: 'error',
    ...options.settings,
  });
  await options.beforeStart?.(settings);
  const stripe = await startStripe(standIns.clock);
  const server = await createServer(settings, {
    ...standIns,
    payments: stripe.payments,
    ...options.ports,
  });
  const url = `http://127.0.0.1:${server.port}`;
  // Links need the port, which the system has only now chosen.
  settings.PUBLIC_URL = options.settings?.PUBLIC_URL ?? url;
  stripe.serverUrl = url;
  const { db, jobs: queue } = server.context();
  // Otherwise the real time of day would start jobs in the middle of a test.
  await sql`delete from pgboss.schedule`.execute(db);

  let people = 0;
  async function person(name: string): Promise<Actor> {
    const email = emailOf(`${name}${(people += 1)}`);
    return toActor({ url }, await insertAccount(server.context(), name, email));
  }

  return {
    ...standIns,
    url,
    server,
    stripe,
    databaseUrl,
    person,
    async club(names = [], details) {
      const club = await foundClub(await person('Olivia Grant'), details);
      return {
        ...club,
        players: await Promise.all(names.map(async (name) => admit(club, await person(name)))),
      };
    },
    finishJobs: () => finishJobs(server.context()),
    async passTime(ms) {
      standIns.clock.advance(ms);
      for (const job of jobs.filter(({ cron }) => cron)) await queue.enqueue(db, job, {} as never);
      await finishJobs(server.context());
    },
    async close() {
      await server.close();
      await stripe.close();
      await (options.borrowedDatabase ? emptyDatabase : dropDatabase)(databaseUrl);
      await rm(photoDir, { recursive: true });
    },
  };
}
