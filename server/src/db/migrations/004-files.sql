-- A file belongs to one user (a portrait or a vault file) or to one space (a photo).
create table files (
  id uuid primary key,
  purpose text not null check (purpose in ('portrait', 'photo', 'vault')),
  user_id uuid references users on delete cascade,
  space_id uuid references spaces on delete cascade,
  uploaded_by uuid references users on delete set null,
  stored_as uuid not null unique,
  size int not null,
  width int,
  height int,
  created_at timestamptz not null,
  check (num_nonnulls(user_id, space_id) = 1)
);
create index on files (user_id);
create index on files (space_id);
create index on files (uploaded_by);

alter table spaces add foreign key (photo_id) references files on delete set null;
create index on spaces (photo_id);

-- However a row goes, by a cascade too, its bytes follow once that has committed.
create function queue_removal_of_files() returns trigger language plpgsql as $$
begin
  perform graphile_worker.add_job('remove-files', json_build_object('names', json_agg(stored_as)))
  from removed having count(*) > 0;
  return null;
end $$;

create trigger remove_bytes after delete on files
referencing old table as removed for each statement execute function queue_removal_of_files();
