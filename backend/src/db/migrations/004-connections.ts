export const CONNECTIONS_SQL = `
-- A grant has no user, so that its revocation can be retried after the account is removed.
create table provider_grants (
  id uuid primary key default gen_random_uuid(),
  provider text not null,
  external_user_id text not null,
  encrypted_tokens bytea not null,
  released_at timestamptz
);
create index on provider_grants (provider, external_user_id);

create table connections (
  user_id uuid not null references users on delete cascade,
  provider text not null,
  grant_id uuid unique references provider_grants,
  error_code text,
  import_from timestamptz not null,
  activity_failures jsonb not null default '{}',
  last_sync_at timestamptz,
  next_sync_at timestamptz,
  sync_requested_at timestamptz,
  backoff_until timestamptz,
  primary key (user_id, provider)
);
create index on connections (next_sync_at);

create table connection_attempts (
  state_hash text primary key,
  user_id uuid not null references users on delete cascade,
  provider text not null,
  redirect_uri text not null,
  ticket_hash text unique,
  encrypted_code bytea,
  expires_at timestamptz not null
);
`;
