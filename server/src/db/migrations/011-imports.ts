import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    -- An email is not unique: a family often shares one.
    alter table memberships
      add listed_email text,
      add listed_name text,
      add check (listed_email is null or (user_id is null and status = 'active')),
      add check (listed_name is null or not account_deleted);
    create index on memberships (club_id, listed_email) where listed_email is not null;

    alter table competitions add boxes_given boolean not null default false;
  `.execute(db);
}
