import pg from 'pg';

/** Deletes every row and queued job, and leaves the schema. */
export async function emptyDatabase(connectionString: string): Promise<void> {
  const client = new pg.Client({ connectionString });
  await client.connect();
  try {
    const { rows } = await client.query<{ name: string }>(
      "select tablename as name from pg_tables where schemaname = 'public' and tablename !~ '^kysely'",
    );
    // In one statement, so that the order of the foreign keys doesn't matter.
    const deletions = rows.map(({ name }) => `emptied_${name} as (delete from ${name})`);
    await client.query(`with ${deletions.join(', ')} delete from pgboss.job`);
  } finally {
    await client.end();
  }
}
