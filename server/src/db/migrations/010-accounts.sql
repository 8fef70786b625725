-- Passkey challenges and Apple nonces.
create table challenges (
  value text primary key,
  purpose text not null,
  user_id uuid references users on delete cascade,
  expires_at timestamptz not null
);

create table passkeys (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  credential_id text not null unique,
  public_key bytea not null,
  counter bigint not null,
  name text not null,
  created_at timestamptz not null,
  proves_from timestamptz not null,
  used_at timestamptz
);
create index on passkeys (user_id);

create table apple_identities (
  subject text primary key,
  user_id uuid not null references users on delete cascade,
  refresh_token text not null
);
create index on apple_identities (user_id);

-- However an account ends, Apple is told. A cascade runs no code of ours, so this is a trigger.
create function revoke_apple_token() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('revoke-apple-token', json_build_object('refreshToken', old.refresh_token));
  return null;
end $$;
create trigger revoke_apple_token after delete on apple_identities
  for each row execute function revoke_apple_token();

create table purchases (
  store text not null,
  id text not null,
  user_id uuid not null references users on delete cascade,
  until timestamptz,
  renews boolean not null,
  replaced boolean not null default false,
  checked_at timestamptz not null,
  primary key (store, id)
);
create index on purchases (user_id);
