import { setTimeout as wait } from 'node:timers/promises';
import { sql } from 'kysely';
import type { Rig } from './rig/rig.ts';

export interface Fault {
  name: string;
  /** Resolves when what it broke is there to be used again. */
  strike: (rig: Rig) => Promise<void>;
}

const LONGEST_CUT_MS = 2000;

/** One strikes in each round. Replies fail in `rig/phone.ts`, and messages in `rig/serverProcess.ts`. */
export const FAULTS: readonly Fault[] = [
  {
    name: 'server killed',
    strike: ({ chance, servers }) => chance.pick(servers).killAndRestart(),
  },
  {
    name: "one server's line to the database cut",
    async strike(rig) {
      const { line } = rig.chance.pick(rig.servers);
      rig.isOutageExpected = true;
      await line.cut();
      await wait(rig.chance.below(LONGEST_CUT_MS));
      await line.mend();
    },
  },
  {
    name: "both servers' connections ended by PostgreSQL",
    async strike(rig) {
      rig.isOutageExpected = true;
      await sql`
        select pg_terminate_backend(pid) from pg_stat_activity
        where datname = current_database() and backend_type = 'client backend'
          and application_name != current_setting('application_name')
      `.execute(rig.db);
    },
  },
];
