create table spaces (
  id uuid primary key,
  title text not null default '',
  person_id uuid,
  name text not null default '',
  birth_date date,
  death_date date,
  photo_id uuid,
  created_at timestamptz not null
);

create table memberships (
  space_id uuid not null references spaces on delete cascade,
  user_id uuid not null references users on delete cascade,
  role text not null check (role in ('owner', 'editor', 'viewer')),
  joined_at timestamptz not null,
  primary key (space_id, user_id)
);
create index on memberships (user_id);
create unique index one_owner on memberships (space_id) where role = 'owner';

create table invites (
  space_id uuid not null references spaces on delete cascade,
  id uuid not null,
  code text not null unique,
  role text not null check (role in ('editor', 'viewer')),
  for_name text not null default '',
  -- An open one whose time has passed is read as expired.
  status text not null default 'open' check (status in ('open', 'used', 'revoked')),
  expires_at timestamptz not null,
  created_by uuid references users on delete set null,
  used_by uuid references users on delete set null,
  primary key (space_id, id)
);
create index on invites (created_by);
create index on invites (used_by);

-- Amounts are whole hundredths of the plan's currency.
create table funeral_plans (
  space_id uuid primary key references spaces on delete cascade,
  date date,
  time text,
  time_zone text not null,
  venue text not null default '',
  officiant text not null default '',
  budget bigint,
  currency text,
  notes text not null default '',
  notes_version int not null default 0
);

create table funeral_tasks (
  space_id uuid not null references spaces on delete cascade,
  id uuid not null,
  title text not null,
  assignee_id uuid references users on delete set null,
  due date,
  status text not null default 'todo' check (status in ('todo', 'doing', 'done')),
  "order" int not null,
  primary key (space_id, id)
);
create index on funeral_tasks (assignee_id);

create table funeral_costs (
  space_id uuid not null references spaces on delete cascade,
  id uuid not null,
  title text not null,
  quote bigint,
  actual bigint,
  paid_by text not null default '',
  repaid boolean not null default false,
  "order" int not null,
  primary key (space_id, id)
);
