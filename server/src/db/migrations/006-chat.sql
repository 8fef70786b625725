create table ai_usage (
  user_id uuid primary key references users on delete cascade,
  used int not null,
  day_ends_at timestamptz not null
);

-- Model calls that are counted in ai_usage and not yet finished. A row is settled or refunded by deleting it.
create table ai_charges (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  attempt uuid not null,
  day_ends_at timestamptz not null,
  began_at timestamptz not null,
  primary key (user_id, id)
);

create table chat_threads (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  title text not null,
  session_template_id text,
  step_index int not null default 0,
  summary text,
  charged boolean not null default false,
  created_at timestamptz not null,
  updated_at timestamptz not null
);
create index on chat_threads (user_id, updated_at);

-- A user's message has an even position and its reply the next, so a message can never have two replies.
create table chat_messages (
  thread_id uuid not null references chat_threads on delete cascade,
  position int not null,
  id uuid not null,
  role text not null,
  text text not null,
  status text not null,
  risk text not null,
  step_index int not null,
  created_at timestamptz not null,
  primary key (thread_id, position),
  unique (thread_id, id)
);
