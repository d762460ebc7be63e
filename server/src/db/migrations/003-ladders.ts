import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- Deferrable, so that it is checked after a whole statement and rungs can change places.
    alter table entrants
      add rung integer check (rung > 0),
      add movement integer not null default 0,
      add moved_at timestamptz,
      add unique (competition_id, rung) deferrable;

    alter table matches
      add walkover_from date,
      add check (is_challenge = (walkover_from is not null));

    -- Its key holds an entrant to one open challenge, sent or received.
    create table open_challenges (
      entrant_id uuid primary key references entrants on delete cascade,
      match_id uuid not null references matches on delete cascade,
      side text not null check (side in ('A', 'B')),
      unique (match_id, side)
    );

    -- The entrants have no foreign key: a leaver may be deleted, and a replay still needs their steps.
    create table ladder_steps (
      competition_id uuid not null references competitions on delete cascade,
      position bigint generated always as identity,
      kind text not null check (kind in ('join', 'leave', 'move', 'challenge')),
      entrant_id uuid not null,
      rung integer check (rung > 0),
      opponent_id uuid,
      match_id uuid unique references matches on delete cascade,
      at timestamptz not null,
      primary key (competition_id, position),
      check ((kind = 'move') = (rung is not null)),
      check ((kind = 'challenge') = (match_id is not null and opponent_id is not null))
    );
  `.execute(db);
}
