export const platform = `
create table installation (
  singleton boolean primary key default true check (singleton),
  secret text not null,
  demo boolean not null
);

create table throttles (
  key text primary key,
  count integer not null,
  resets_at timestamptz not null
);

-- Tenths of a degree, numbered row by row from the south-west, so that a box is one range for each row.
create function map_cell(lat float8, lng float8) returns integer
  language sql immutable parallel safe
  return floor((lat + 90) * 10)::integer * 3601 + floor((lng + 180) * 10)::integer;
`;
