import { sql, type Kysely } from 'kysely';

// Foreign keys include club_id, so that no row can point into another club.
export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table competitions (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null references clubs on delete cascade,
      name text not null,
      sport text not null,
      type text not null check (type in ('box', 'ladder', 'fixtures')),
      format text not null check (format in ('singles', 'doublesFixed', 'doublesRotating')),
      scoring text not null,
      start_date date not null,
      end_date date check (end_date >= start_date),
      box_size integer check (box_size between 4 and 8),
      return_leg boolean not null default false,
      status text not null default 'draft' check (status in ('draft', 'live', 'finished')),
      entrant_count integer not null default 0,
      box_count integer not null default 0,
      created_at timestamptz not null,
      finished_at timestamptz,
      unique (club_id, id),
      check ((type = 'box') = (box_size is not null)),
      check ((status = 'finished') = (finished_at is not null))
    );

    create table entrants (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null,
      competition_id uuid not null,
      member_ids uuid[] not null check (cardinality(member_ids) between 1 and 2),
      seed integer not null,
      box integer not null default 1 check (box > 0),
      withdrawn boolean not null default false,
      rank integer not null default 1,
      tie_break text,
      points integer not null default 0,
      played integer not null default 0,
      won integer not null default 0,
      lost integer not null default 0,
      games_for integer not null default 0,
      games_against integer not null default 0,
      foreign key (club_id, competition_id) references competitions (club_id, id) on delete cascade
    );
    create index on entrants (competition_id, box, seed);

    -- Its key holds a player to one entrant in a competition.
    create table entrant_members (
      member_id uuid not null,
      competition_id uuid not null,
      club_id uuid not null,
      entrant_id uuid not null references entrants on delete cascade,
      primary key (member_id, competition_id),
      foreign key (club_id, member_id) references memberships (club_id, id) on delete cascade
    );
    create index on entrant_members (entrant_id);

    create table matches (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null,
      competition_id uuid not null,
      box integer not null default 1,
      cycle integer not null default 1,
      round integer,
      due_on date,
      scheduled_at timestamptz,
      is_challenge boolean not null default false,
      side_a uuid[] not null,
      side_b uuid[] not null,
      players uuid[] not null generated always as (side_a || side_b) stored,
      status text not null default 'scheduled'
        check (status in ('scheduled', 'awaitingConfirmation', 'confirmed', 'disputed', 'void')),
      result jsonb,
      played_on text generated always as (result ->> 'playedOn') stored,
      counter_result jsonb,
      dispute_reason text,
      auto_confirm_at timestamptz,
      confirmed_at timestamptz,
      confirmed_by uuid,
      updated_at timestamptz not null,
      foreign key (club_id, competition_id) references competitions (club_id, id) on delete cascade,
      check (cardinality(side_a) between 1 and 2 and cardinality(side_a) = cardinality(side_b)),
      check (not side_a && side_b),
      check ((status in ('scheduled', 'void')) = (result is null)),
      check ((status = 'awaitingConfirmation') = (auto_confirm_at is not null)),
      check ((status = 'disputed') = (dispute_reason is not null)),
      check ((status = 'confirmed') = (confirmed_at is not null))
    );
    create index on matches (competition_id, box, round, id);
    create index on matches (competition_id, played_on desc, confirmed_at desc, id)
      where result is not null;
    create index on matches using gin (players) with (fastupdate = off);
    create index on matches (auto_confirm_at) where auto_confirm_at is not null;
    create index on matches (club_id, updated_at, id) where dispute_reason is not null;

    create table match_events (
      id uuid primary key default gen_random_uuid(),
      position bigint generated always as identity,
      match_id uuid not null references matches on delete cascade,
      entry_id uuid,
      kind text not null,
      actor_id uuid,
      result jsonb,
      at timestamptz not null,
      unique (match_id, entry_id)
    );
  `.execute(db);
}
