import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table matches
      add proposal jsonb,
      add times_agreed integer not null default 0,
      add check (proposal is null or result is null);
    create index on matches (club_id) where confirmed_at is null;

    create table shared_numbers (
      member_id uuid primary key references memberships on delete cascade,
      user_id uuid not null references users on delete cascade,
      number text not null check (number ~ '^[+][0-9 ]+$'),
      ways text[] not null check (cardinality(ways) > 0)
    );
    create index on shared_numbers (user_id);

    create table calendar_feeds (
      user_id uuid primary key references users on delete cascade,
      token text not null unique
    );

    -- Its key is what sends each reminder once.
    create table reminders (
      member_id uuid not null references memberships on delete cascade,
      match_id uuid not null references matches on delete cascade,
      kind text not null,
      occasion text not null,
      user_id uuid not null references users on delete cascade,
      sent_at timestamptz not null,
      primary key (match_id, member_id, kind, occasion)
    );
    create index on reminders (member_id, sent_at);
    create index on reminders (user_id);

    create table muted_reminders (
      user_id uuid not null references users on delete cascade,
      kind text not null,
      primary key (user_id, kind)
    );
  `.execute(db);
}
