create table directory_sources (
  name text primary key,
  credit text not null,
  checksum text not null,
  bundled boolean not null
);

create table listings (
  source text not null references directory_sources on delete cascade,
  name text not null,
  kinds text[] not null,
  address text not null,
  phone text,
  lat float8 not null,
  lon float8 not null
);
create index on listings using spgist (point(lon, lat));

create table postcodes (
  country text not null,
  code text not null,
  town text not null,
  region text not null,
  lat float8 not null,
  lon float8 not null,
  primary key (code, country)
);
