import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    alter table competitions
      drop constraint competitions_type_check,
      add constraint competitions_type_check check (type in ('box', 'ladder', 'fixtures', 'night')),
      add pairing text check (pairing in ('americano', 'mexicano')),
      add courts integer check (courts > 0),
      add points_total integer check (points_total > 0),
      add constraint night_settings
        check (num_nonnulls(pairing, courts, points_total) = case type when 'night' then 3 else 0 end),
      add constraint night_format check (type != 'night' or format != 'doublesFixed');
    create index on competitions (club_id, created_at desc) where pairing is not null;
    create index on competitions (club_id, finished_at) where pairing is not null;

    alter table matches add court_number integer check (court_number > 0);
    create unique index on matches (competition_id, round, court_number) where court_number is not null;

    create table night_rests (
      club_id uuid not null,
      competition_id uuid not null,
      round integer not null check (round > 0),
      member_id uuid not null,
      primary key (competition_id, round, member_id),
      foreign key (club_id, competition_id) references competitions (club_id, id) on delete cascade,
      foreign key (club_id, member_id) references memberships (club_id, id) on delete cascade
    );
    create index on night_rests (member_id);

    alter table memberships
      drop constraint memberships_status_check,
      add constraint memberships_status_check
        check (status in ('pending', 'active', 'declined', 'removed', 'guest')),
      add constraint guest_has_no_account check (status != 'guest' or user_id is null);
    create unique index on memberships (club_id, lower(name)) where status = 'guest';
    create index on memberships (club_id, search_name, id) where status in ('active', 'guest');
  `.execute(db);
}
