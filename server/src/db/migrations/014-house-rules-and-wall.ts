import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- A null best_of or points_table stands for the sport's usual one.
    alter table competitions
      add best_of integer check (best_of in (1, 3, 5)),
      add points_table jsonb check (jsonb_typeof(points_table) = 'object'),
      add reach integer not null default 3 check (reach between 1 and 10),
      add days_to_play integer not null default 14 check (days_to_play between 1 and 90),
      add rematch_days integer not null default 0 check (rematch_days between 0 and 90);

    create table wall_links (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null,
      competition_id uuid not null unique,
      code text not null unique,
      foreign key (club_id, competition_id) references competitions (club_id, id) on delete cascade
    );
  `.execute(db);
}
