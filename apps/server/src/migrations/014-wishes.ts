export const wishes = `
alter table events
  add minimum integer,
  add decide_hours integer not null default 3,
  add decided_at timestamptz;
create index events_to_decide on events (starts_at) where minimum is not null and decided_at is null and cancelled_at is null;

create table wishes (
  id uuid primary key,
  user_id uuid not null references users,
  sport text not null,
  level text not null,
  -- One bit for each morning, afternoon and evening of the week.
  slots integer not null,
  -- Coarsened before they are stored.
  lat float8 not null,
  lng float8 not null,
  radius_m float8 not null,
  place_name text not null,
  -- The wider square that others see it in.
  area_lat float8 not null,
  area_lng float8 not null,
  cell integer not null generated always as (map_cell(area_lat, area_lng)) stored,
  -- It has had a proposal, and gets no other before this.
  resting_until timestamptz not null,
  expires_at timestamptz not null
);
create index wishes_by_user on wishes (user_id);
create index wishes_by_sport on wishes (sport, lat);
create index wishes_on_map on wishes (cell, area_lat, area_lng);

create table proposals (
  id uuid primary key,
  sport text not null,
  level text not null,
  starts_at timestamptz not null,
  lat float8 not null,
  lng float8 not null,
  place_name text not null,
  at_venue boolean not null,
  event_id uuid references events on delete cascade
);
create index proposals_by_event on proposals (event_id) where event_id is not null;

create table proposal_members (
  proposal_id uuid not null references proposals on delete cascade,
  user_id uuid not null references users,
  primary key (proposal_id, user_id)
);
create index proposal_members_by_user on proposal_members (user_id);

-- Whoever was told of an event unasked, so that nobody hears twice, or too often. Without a reason it was a wish's alert.
create table event_asks (
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users,
  reason text,
  at timestamptz not null,
  unique nulls not distinct (event_id, user_id, reason)
);
create index event_asks_by_user on event_asks (user_id, at);

create table gap_fills (
  event_id uuid primary key references events on delete cascade,
  next_at timestamptz not null
);
`;
