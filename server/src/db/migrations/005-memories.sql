create table memories (
  space_id uuid not null references spaces on delete cascade,
  id uuid not null,
  position bigint generated always as identity,
  author_id uuid not null references users on delete cascade,
  text text not null,
  photo_id uuid unique references files on delete set null,
  version int not null default 0,
  created_at timestamptz not null,
  primary key (space_id, id)
);
create index on memories (space_id, position);
create index on memories (author_id);

-- A photo goes with its memory, and so off the memorial page too, even when a cascade removes the memory.
create function delete_photo_of_memory() returns trigger language plpgsql as $$
begin
  delete from files where id = old.photo_id and id is distinct from new.photo_id;
  return null;
end $$;

create trigger delete_photo after delete or update of photo_id on memories
for each row execute function delete_photo_of_memory();

create table memorials (
  space_id uuid primary key references spaces on delete cascade,
  slug text not null unique,
  version int not null default 0,
  edited_by uuid references users on delete set null,
  accepts_memories boolean not null default false,
  suspended boolean not null default false
);
create index on memorials (edited_by);

-- A page is public for as long as it has a published edition.
create table memorial_editions (
  space_id uuid not null references memorials on delete cascade,
  edition text not null check (edition in ('draft', 'published')),
  portrait_id uuid references files on delete set null,
  words jsonb not null,
  bio_html text not null,
  primary key (space_id, edition)
);
create index on memorial_editions (portrait_id);

create table memorial_photos (
  space_id uuid not null,
  edition text not null,
  id uuid not null references files on delete cascade,
  position int not null,
  caption text not null,
  primary key (space_id, edition, id),
  foreign key (space_id, edition) references memorial_editions on delete cascade
);
create index on memorial_photos (id);

create table memorial_stories (
  space_id uuid not null,
  edition text not null,
  id uuid not null,
  position int not null,
  text text not null,
  author text not null,
  memory_id uuid,
  primary key (space_id, edition, id),
  foreign key (space_id, edition) references memorial_editions on delete cascade,
  foreign key (space_id, memory_id) references memories on delete cascade
);

create table visitor_memories (
  space_id uuid not null references memorials on delete cascade,
  id uuid not null,
  name text not null,
  text text not null,
  approved boolean not null default false,
  created_at timestamptz not null,
  primary key (space_id, id)
);
