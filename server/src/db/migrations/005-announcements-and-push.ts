import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table announcements (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null references clubs on delete cascade,
      author_id uuid not null,
      draft_id uuid not null,
      title text not null check (length(title) between 1 and 80),
      body text not null check (length(body) between 1 and 2000),
      target_sports text[] not null,
      created_at timestamptz not null,
      edited_at timestamptz,
      unique (draft_id, club_id),
      foreign key (club_id, author_id) references memberships (club_id, id) on delete cascade
    );
    create index on announcements (club_id, created_at desc, id);

    alter table push_devices add column registered_at timestamptz not null default now();

    create table push_deliveries (
      notification_id uuid not null,
      session_id uuid not null,
      sent_at timestamptz not null,
      ticket_id text,
      primary key (notification_id, session_id)
    );
    create index on push_deliveries (sent_at);
    create index on push_deliveries (ticket_id) where ticket_id is not null;
  `.execute(db);
}
