-- Keys and details are base64 that only a device can open. docs/vault.md explains the terms.

create table vault_keys (
  id uuid primary key,
  user_id uuid not null references users on delete cascade,
  public_key text not null,
  verifier text not null,
  sheet text,
  is_first boolean not null,
  retired boolean not null default false,
  named_contact boolean not null default false,
  created_at timestamptz not null
);
create index on vault_keys (user_id);
create unique index one_current_key on vault_keys (user_id) where not retired;

create table vault_contacts (
  key_id uuid primary key references vault_keys on delete cascade,
  contact_key_id uuid not null references vault_keys on delete cascade,
  sealed_key text not null
);
create index on vault_contacts (contact_key_id);

create table vault_requests (
  id uuid primary key,
  key_id uuid not null references vault_keys on delete cascade,
  public_key text not null,
  to_contact boolean not null,
  answer text,
  expires_at timestamptz not null
);
create index on vault_requests (key_id);

create table vault_documents (
  id uuid primary key references files on delete cascade,
  owner_id uuid not null references users on delete cascade,
  key_id uuid not null references vault_keys on delete cascade,
  sealed_key text not null,
  details text not null
);
create index on vault_documents (owner_id);
create index on vault_documents (key_id);

create table vault_epochs (
  space_id uuid not null references spaces on delete cascade,
  epoch int not null,
  check_value text not null,
  -- Null at the start of a chain.
  previous_key text,
  closed boolean not null default false,
  primary key (space_id, epoch)
);

-- Grants, confirmations and shares end with the membership. A key keeps only its newest grant.
create table vault_grants (
  space_id uuid not null,
  user_id uuid not null references users on delete cascade,
  key_id uuid not null references vault_keys on delete cascade,
  epoch int not null,
  sealed_key text not null,
  primary key (key_id, space_id),
  foreign key (space_id, user_id) references memberships on delete cascade
);
create index on vault_grants (user_id, space_id);

create table vault_confirmations (
  space_id uuid not null,
  user_id uuid not null references users on delete cascade,
  key_id uuid not null references vault_keys on delete cascade,
  -- The key that confirmed it, if that key was not trusted itself. Null if it counts for the whole family.
  only_for uuid references vault_keys on delete cascade,
  foreign key (space_id, user_id) references memberships on delete cascade
);
create unique index on vault_confirmations (key_id, space_id, coalesce(only_for, key_id));
create index on vault_confirmations (user_id, space_id);
create index on vault_confirmations (only_for);

-- The key of the device that made an invitation. Null if it had none, or a less trusted device has seen the code.
-- Deferred, because deleting an account clears `created_by`, and so checks the row, before it clears this.
alter table invites add vouched_by uuid references vault_keys on delete set null initially deferred;
create index on invites (vouched_by);

-- A member is trusted if a trusted key vouched for their invitation, or the space had no key when they joined.
alter table memberships
  add trusted boolean not null default false,
  add vouched_by uuid references vault_keys on delete set null;
create index on memberships (vouched_by);

create table vault_shares (
  document_id uuid not null references vault_documents on delete cascade,
  space_id uuid not null,
  owner_id uuid not null references users on delete cascade,
  epoch int not null,
  boxed_key text not null,
  lapsed boolean not null default false,
  primary key (document_id, space_id),
  foreign key (space_id, owner_id) references memberships on delete cascade
);
create index on vault_shares (space_id, owner_id);
create index on vault_shares (owner_id);

-- Where each key of each member stands in a space. An invitation speaks for the key that someone joins with.
create view vault_member_keys as
select
  member.space_id,
  member.user_id,
  key.id as key_id,
  key.public_key,
  key.retired,
  joined_with,
  joined_with and member.trusted or exists (
    select from vault_confirmations where key_id = key.id and space_id = member.space_id and only_for is null
  ) as trusted,
  array(
    select only_for from vault_confirmations
    where key_id = key.id and space_id = member.space_id and only_for is not null
    union all select member.vouched_by where joined_with and member.vouched_by is not null
  ) as vouched_by,
  exists (
    select from vault_grants where key_id = key.id and space_id = member.space_id
    and epoch = (select max(epoch) from vault_epochs where space_id = member.space_id)
  ) as granted
from memberships as member
join vault_keys as key using (user_id)
cross join lateral (select key.is_first or key.created_at < member.joined_at as joined_with) as origin;

-- However two people come to share no space, a deleted space included, neither keeps the other's key.
create function drop_estranged_contacts() returns trigger language plpgsql as $$
begin
  delete from vault_contacts using vault_keys as own, vault_keys as theirs
  where own.id = key_id and theirs.id = contact_key_id and old.user_id in (own.user_id, theirs.user_id)
  and not exists (
    select from memberships as one join memberships as other using (space_id)
    where one.user_id = own.user_id and other.user_id = theirs.user_id
  );
  return null;
end $$;

create trigger drop_estranged_contacts after delete on memberships
for each row execute function drop_estranged_contacts();
