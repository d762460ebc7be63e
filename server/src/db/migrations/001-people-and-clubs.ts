import { sql, type Kysely } from 'kysely';

export async function up(db: Kysely<unknown>): Promise<void> {
  await sql`
    create table users (
      id uuid primary key default gen_random_uuid(),
      email text not null unique,
      password_hash text not null,
      display_name text not null,
      biometric_enabled boolean not null default false,
      created_at timestamptz not null
    );

    create table sessions (
      id uuid primary key default gen_random_uuid(),
      user_id uuid not null references users on delete cascade,
      token_hash text not null unique,
      created_at timestamptz not null,
      expires_at timestamptz not null
    );
    create index on sessions (user_id);

    create table emailed_codes (
      id uuid primary key default gen_random_uuid(),
      email text not null,
      purpose text not null check (purpose in ('signUp', 'signIn', 'resetPassword')),
      code_hash text,
      tries integer not null default 0,
      display_name text,
      password_hash text,
      expires_at timestamptz not null,
      check ((purpose = 'signUp') = (display_name is not null and password_hash is not null))
    );
    create index on emailed_codes (email);

    create table throttles (
      key varchar(255) primary key,
      points integer not null default 0,
      expire bigint
    );

    create table push_devices (
      token text primary key,
      session_id uuid not null unique references sessions on delete cascade
    );

    create table clubs (
      id uuid primary key default gen_random_uuid(),
      name text not null,
      sports text[] not null check (cardinality(sports) > 0),
      time_zone text not null,
      subscription_status text not null default 'none'
        check (subscription_status in ('none', 'trialing', 'active', 'expired')),
      subscription_until timestamptz,
      owner_id uuid references users on delete set null,
      created_at timestamptz not null,
      check ((subscription_status = 'none') = (subscription_until is null))
    );

    create table memberships (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null references clubs on delete cascade,
      user_id uuid references users on delete set null,
      name text not null,
      photo_url text,
      role text not null default 'member' check (role in ('admin', 'member')),
      status text not null check (status in ('pending', 'active', 'declined', 'removed')),
      joined_at timestamptz not null,
      unique (user_id, club_id),
      unique (club_id, id)
    );
    create index on memberships (club_id, status, lower(name), id);

    create table invites (
      id uuid primary key default gen_random_uuid(),
      club_id uuid not null references clubs on delete cascade,
      code text not null unique check (length(code) = 8),
      created_by uuid not null,
      created_at timestamptz not null,
      expires_at timestamptz,
      revoked boolean not null default false,
      uses integer not null default 0,
      foreign key (club_id, created_by) references memberships (club_id, id) on delete cascade
    );
    create index on invites (club_id, created_at desc, id);
  `.execute(db);
}
