export const CATALOGUE_SQL = `
create extension if not exists pg_trgm;

create table catalogue_races (
  id uuid primary key,
  version integer not null,
  revisions jsonb not null,
  is_edited boolean not null,
  deleted_at timestamptz,
  name text not null,
  date date not null,
  is_date_confirmed boolean not null,
  sport text not null,
  distance_km double precision not null,
  disciplines jsonb not null,
  legs_are_totals boolean not null,
  start_time text,
  time_zone text,
  cutoff_min integer,
  ascent_m double precision,
  city text,
  country text not null,
  lat double precision,
  lon double precision,
  website text,
  info text not null,
  courses jsonb not null,
  search_text text not null,
  summary text not null
);

-- The included columns let a search reject rows without reading the table.
create index catalogue_races_by_date on catalogue_races (date, id) include (search_text, sport)
  where deleted_at is null;
create index catalogue_races_by_country on catalogue_races (country, date, id, sport)
  include (search_text) where deleted_at is null;
-- Without fastupdate there is no pending list, which every search would have to scan.
create index catalogue_races_by_text on catalogue_races using gin (search_text gin_trgm_ops)
  with (fastupdate = off) where deleted_at is null;
`;
