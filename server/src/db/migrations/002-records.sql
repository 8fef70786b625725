create table records (
  user_id uuid not null references users on delete cascade,
  id uuid not null,
  kind text not null,
  revs uuid[] not null,
  seq bigint not null,
  twin boolean not null,
  data jsonb,
  size integer generated always as (coalesce(octet_length(data::text), 0)) stored,
  primary key (user_id, id)
);
create index on records (user_id, seq);
create index on records (user_id, kind);

create table sync_heads (
  user_id uuid primary key references users on delete cascade,
  seq bigint not null,
  used_bytes integer not null default 0
);

-- In both of these, `seen` is the tag that the request came with.
create table sync_log (
  user_id uuid not null references users on delete cascade,
  tag uuid not null,
  seq bigint not null,
  seen uuid,
  primary key (user_id, tag)
);
create index on sync_log (user_id, seen);

create table sync_receipts (
  user_id uuid not null references users on delete cascade,
  mid uuid not null,
  record_id uuid not null,
  seq bigint not null,
  seen uuid,
  primary key (user_id, mid)
);
create index on sync_receipts (user_id, seen);
