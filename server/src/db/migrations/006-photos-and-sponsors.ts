import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table photos (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null,
      uploader_id uuid not null,
      upload_id uuid not null,
      match_id uuid references matches on delete cascade,
      context text not null
        generated always as (case when match_id is null then 'profile' else 'match' end) stored,
      subject_id uuid not null generated always as (coalesce(match_id, uploader_id)) stored,
      url text not null generated always as ('/photos/' || id::text || '/file') stored,
      storage_key text not null unique,
      status text not null default 'pending'
        check (status in ('pending', 'approved', 'rejected', 'removed')),
      queued_at timestamptz,
      created_at timestamptz not null,
      foreign key (club_id, uploader_id) references memberships (club_id, id) on delete cascade,
      unique (club_id, id),
      unique (uploader_id, upload_id),
      check (status = 'approved' or (status = 'pending') = (queued_at is not null))
    );
    create unique index on photos (subject_id, uploader_id, status)
      where status in ('pending', 'approved');
    create index on photos (match_id);
    create index on photos (club_id, queued_at, id) where queued_at is not null;
    create index on photos (club_id, status, created_at desc, id);

    create table photo_reports (
      club_id uuid not null,
      photo_id uuid not null,
      reporter_id uuid not null,
      reason text not null check (reason in ('offensive', 'noConsent', 'other')),
      settled boolean not null default false,
      primary key (photo_id, reporter_id),
      foreign key (club_id, photo_id) references photos (club_id, id) on delete cascade,
      foreign key (club_id, reporter_id) references memberships (club_id, id) on delete cascade
    );
    create index on photo_reports (reporter_id);

    create table hidden_members (
      club_id uuid not null,
      viewer_id uuid not null,
      member_id uuid not null check (member_id != viewer_id),
      primary key (viewer_id, member_id),
      foreign key (club_id, viewer_id) references memberships (club_id, id) on delete cascade,
      foreign key (club_id, member_id) references memberships (club_id, id) on delete cascade
    );
    create index on hidden_members (member_id);

    create table sponsors (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null references clubs on delete cascade,
      upload_id uuid not null,
      name text not null,
      link text check (link ~ '^https?://'),
      logo_id uuid not null,
      position integer not null check (position > 0),
      active boolean not null default true,
      unique (club_id, upload_id),
      unique (club_id, position) deferrable
    );
  `.execute(db);
}
