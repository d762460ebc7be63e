import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table subscription_grants (
      club_id uuid primary key references clubs on delete cascade,
      status text not null check (status in ('trialing', 'active')),
      ends_at timestamptz not null,
      reminded boolean not null default false
    );
    create index on subscription_grants (ends_at);

    create table customers (
      id text primary key,
      club_id uuid unique references clubs on delete set null,
      state text check (state in ('starting', 'renewing', 'overdue', 'cancelled')),
      due_at timestamptz,
      price_pence integer,
      lookups_started integer not null default 0,
      lookup_stored integer not null default 0,
      check (num_nulls(state, due_at, price_pence) in (0, 3))
    );
    create index on customers (due_at);
  `.execute(db);
}
