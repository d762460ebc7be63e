import { readdir, rm } from 'node:fs/promises';
import { join } from 'node:path';
import type { Context } from '@league/server/context.ts';
import { sql, type RawBuilder } from 'kysely';
import { finishJobs } from '../support/finishJobs.ts';

/** All that the server holds: each table's rows as JSON, its held jobs, and its files' names. */
export type Snapshot = Record<string, string[]>;

export interface StoredData {
  /** Also empties the throttles, which count refused tries too. */
  read: () => Promise<Snapshot>;
  /** Gives what was there before it was put back. */
  restore: (snapshot: Snapshot) => Promise<Snapshot>;
}

const A_YEAR = { delaySeconds: 365 * 24 * 60 * 60 };
const HELD_JOBS = sql`pgboss.job where start_after > now() + interval '300 days'`;
// JSON escapes control characters, so no row holds this one.
const ROW_END = '\x1e';

/** From here on jobs are queued and never run, so nothing changes but by a request. */
export async function watchStoredData(ctx: Context): Promise<StoredData> {
  const { db, jobs, settings } = ctx;
  await finishJobs(ctx);
  const { enqueue } = jobs;
  jobs.enqueue = (within, job, payload) => enqueue(within, job, payload, A_YEAR);

  const { rows: tables } = await sql<{ name: string; columns: string }>`
    select table_name as name, string_agg(quote_ident(column_name), ', ') as columns
    from information_schema.columns join information_schema.tables using (table_schema, table_name)
    where table_schema = 'public' and table_type = 'BASE TABLE' and is_generated = 'NEVER'
      and table_name !~ '^(kysely_|throttles$)'
    group by table_name
  `.execute(db);
  const everyRow = sql<{ name: string; lines: string | null }>`
    with forgotten as (delete from throttles)
    select 'jobs' as name, string_agg(id::text, ${ROW_END}) as lines from ${HELD_JOBS}
    ${sql.join(tables.map(andRowsOf), sql` `)}
  `;

  async function read(): Promise<Snapshot> {
    const [{ rows }, files] = await Promise.all([
      everyRow.execute(db),
      readdir(settings.PHOTO_DIR, { recursive: true }),
    ]);
    const stored = rows.map(
      ({ name, lines }) => [name, lines?.split(ROW_END).sort() ?? []] as const,
    );
    return { ...Object.fromEntries(stored), files: files.sort() };
  }

  // Foreign keys are checked when a statement ends, so within one the tables need no order.
  async function refill(snapshot: Snapshot): Promise<void> {
    const deletes = tables.map(({ name }) => sql`delete from ${sql.table(name)}`);
    const inserts = tables.map(
      ({ name, columns }) => sql`
        insert into ${sql.table(name)} (${sql.raw(columns)}) overriding system value
        select ${sql.raw(columns)}
        from json_populate_recordset(null::${sql.table(name)}, ${`[${String(snapshot[name])}]`})`,
    );
    const newJobs = sql`delete from ${HELD_JOBS} and id <> all(${snapshot.jobs})`;
    for (const writes of [[...deletes, newJobs], inserts]) {
      const steps = writes.map((write, at) => sql`${sql.raw(`step${at}`)} as (${write})`);
      await sql`with ${sql.join(steps)} select`.execute(db);
    }
  }

  return {
    read,
    async restore(snapshot) {
      const found = await read();
      if (differences(snapshot, found).length > 0) await refill(snapshot);
      for (const file of new Set(found.files).difference(new Set(snapshot.files)))
        await rm(join(settings.PHOTO_DIR, file), { recursive: true, force: true });
      return found;
    },
  };
}

function andRowsOf({ name }: { name: string }): RawBuilder<unknown> {
  return sql`
    union all select ${sql.lit(name)}, string_agg(to_json(t)::text, ${ROW_END}) from ${sql.table(name)} t`;
}

/** The names of the tables that differ, and `jobs` or `files` if those do. */
export function differences(before: Snapshot, after: Snapshot): string[] {
  return Object.keys(before).filter((name) => String(before[name]) !== String(after[name]));
}
