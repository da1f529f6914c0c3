export const CATALOGUE_CHANGES_SQL = `
drop index catalogue_races_by_date, catalogue_races_by_country, catalogue_races_by_text;

create table catalogue_changes (
  sequence_number bigint generated always as identity primary key,
  id uuid not null unique default gen_random_uuid(),
  race_id uuid not null
);

insert into catalogue_changes (race_id) select id from catalogue_races;

-- The lock makes changes commit in the order of their sequence numbers.
create function log_catalogue_change() returns trigger language plpgsql as $$
begin
  lock table catalogue_changes in exclusive mode;
  insert into catalogue_changes (race_id) values (coalesce(new.id, old.id));
  return null;
end $$;

-- Deferred, so that a transaction takes that lock after all of its row locks and cannot deadlock.
create constraint trigger log_change after insert or update or delete on catalogue_races
  initially deferred for each row execute function log_catalogue_change();
`;
