create table users (
  id uuid primary key default gen_random_uuid(),
  email text unique,
  display_name text not null default '',
  region text,
  time_zone text not null default 'UTC',
  reminder_time text,
  focus text[] not null default '{}',
  adult boolean not null default false,
  ai_enabled boolean not null default true,
  consented_at timestamptz,
  premium_until timestamptz,
  created_at timestamptz not null
);

create table email_challenges (
  id uuid primary key,
  email text not null,
  code_hash text not null,
  tries int not null default 0,
  expires_at timestamptz not null
);

create table sign_ins (
  id uuid primary key default gen_random_uuid(),
  user_id uuid not null references users on delete cascade,
  family_hash text not null unique,
  token_hash text not null,
  user_agent text not null,
  created_at timestamptz not null,
  refreshed_at timestamptz not null,
  proved_at timestamptz
);
create index on sign_ins (user_id);

-- The hashes of random tokens whose accounts were deleted, with nothing to say whose they were, or when.
create table erased_sign_ins (
  hash text primary key
);

-- The shape that rate-limiter-flexible expects.
create table rate_limits (
  key varchar(255) primary key,
  points int not null default 0,
  expire bigint
);
