export const ACCOUNTS_SQL = `
create table users (
  id uuid primary key default gen_random_uuid(),
  email text not null,
  created_at timestamptz not null default now(),
  deleted_at timestamptz,
  is_editor boolean not null default false,
  granted_pro_expires_at timestamptz,
  purchased_pro_expires_at timestamptz,
  pro_expires_at timestamptz
    generated always as (greatest(granted_pro_expires_at, purchased_pro_expires_at)) stored,
  sync_version bigint not null default 0,
  sync_commit_id uuid not null default gen_random_uuid()
);
create unique index on users (email) where deleted_at is null;

create table sessions (
  token_hash text primary key,
  user_id uuid not null references users on delete cascade,
  created_at timestamptz not null default now(),
  last_used_at timestamptz not null default now()
);
create index on sessions (user_id);

-- Holds no user data. It lets a phone that was offline learn that its account was deleted.
create table deleted_account_tokens (
  token_hash text primary key,
  deleted_at timestamptz not null default now()
);

create table sign_in_attempts (
  id text primary key,
  email text not null,
  code_hash text not null,
  try_count integer not null default 0,
  grant_hash text unique,
  redirect_uri text not null,
  state text not null,
  code_challenge text not null,
  expires_at timestamptz not null
);

create table rate_limits (
  key_hash text primary key,
  request_count integer not null,
  expires_at timestamptz not null
);
`;
