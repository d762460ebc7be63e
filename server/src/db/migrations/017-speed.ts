import { sql, type Kysely } from 'kysely';

// Home finds a player's open matches without reading all that they have ever played.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create index on matches using gin (players) with (fastupdate = off) where confirmed_at is null;
  `.execute(db);
}
