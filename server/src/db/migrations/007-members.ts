import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create extension if not exists unaccent;
    create extension if not exists pg_trgm;

    -- A name as people type it: "Zoë O'Neill" is "zoe oneill".
    create function searchable(name text) returns text immutable parallel safe
      return regexp_replace(lower(unaccent('unaccent', name)), '[[:punct:]]', '', 'g');

    alter table memberships
      add search_name text not null generated always as (searchable(name)) stored,
      add account_deleted boolean not null default false,
      add check (not account_deleted or (status = 'removed' and user_id is null and photo_url is null)),
      add check (role = 'member' or (status = 'active' and user_id is not null));
    drop index memberships_club_id_status_lower_id_idx;
    create index on memberships (club_id, status, search_name, id);
    create index on memberships using gin (search_name gin_trgm_ops) with (fastupdate = off);
    create index on memberships (club_id) where role = 'admin';

    alter table sessions add device_name text;
  `.execute(db);
}
