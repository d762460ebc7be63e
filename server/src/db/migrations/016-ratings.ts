import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table clubs add shows_ratings boolean not null default true;

    -- match_id has no foreign key: checking one locks the match, and rating must never hold up or
    -- deadlock with a write to a competition. Rating removes the steps of a match that has gone.
    create table rating_steps (
      match_id uuid not null,
      member_id uuid not null,
      club_id uuid not null,
      sport text not null,
      entry_id uuid not null,
      played_on date not null,
      entry_order bigint not null,
      level_before double precision not null,
      level double precision not null,
      doubt double precision not null check (doubt > 0),
      primary key (match_id, member_id),
      foreign key (club_id, member_id) references memberships (club_id, id) on delete cascade
    );
    create index on rating_steps (member_id, sport, played_on, entry_order, match_id);
    create index on rating_steps (club_id, sport, played_on);
    create index on matches (club_id, played_on) where confirmed_at is not null;
  `.execute(db);
}
