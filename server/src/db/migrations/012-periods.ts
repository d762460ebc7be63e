import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Each period of a box league is a competition. They share a series.
    alter table competitions
      add series_id uuid not null default gen_random_uuid(),
      add period integer not null default 1 check (period > 0),
      add places_moved integer not null default 2 check (places_moved between 1 and 3),
      add rolls_over boolean not null default false,
      add unique (series_id, period);
    create unique index on competitions (series_id) where status != 'finished';
    create index on competitions (end_date) where rolls_over and status = 'live';

    alter table entrants
      add proposal jsonb,
      add sits_out_next boolean not null default false;

    create table absentees (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null,
      competition_id uuid not null,
      member_ids uuid[] not null check (cardinality(member_ids) between 1 and 2),
      reason text not null check (reason in ('sittingOut', 'idle')),
      box integer not null check (box > 0),
      sits_out_next boolean not null default false,
      unique (competition_id, member_ids),
      foreign key (club_id, competition_id) references competitions (club_id, id) on delete cascade
    );

    -- A request is for a series, so that it outlasts the period in which it was made.
    create table entry_requests (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null references clubs on delete cascade,
      series_id uuid not null,
      member_ids uuid[] not null check (cardinality(member_ids) between 1 and 2),
      is_approved boolean not null default false,
      asked_at timestamptz not null,
      unique (series_id, member_ids)
    );
    create index on entry_requests (club_id, asked_at, id);

    alter table memberships add away_until date;
  `.execute(db);
}
