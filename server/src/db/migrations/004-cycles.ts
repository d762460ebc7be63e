import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table competitions
      add column cycle_count integer not null default 1 check (cycle_count > 0),
      add check (cycle_count = 1 or format = 'doublesRotating');
  `.execute(db);
}
