export const events = `
create table venues (
  id text primary key,
  name text not null,
  search_key text not null,
  city text not null,
  country text not null,
  lat float8 not null,
  lng float8 not null,
  cell integer not null generated always as (map_cell(lat, lng)) stored,
  sports text[] not null,
  -- 'starter' for the bundled list, 'member' for a saved pin.
  source text not null,
  created_by uuid references users
);
create index venues_on_map on venues (cell);
create index venues_by_name on venues using hash (search_key);
create index venues_by_words on venues using gin (to_tsvector('simple', search_key));
create index venues_by_creator on venues (created_by) where created_by is not null;

create table events (
  id uuid primary key,
  host_id uuid not null references users,
  title text not null,
  description text not null,
  sports text[] not null,
  starts_at timestamptz not null,
  ends_at timestamptz not null,
  time_zone text not null,
  lat float8 not null,
  lng float8 not null,
  cell integer not null generated always as (map_cell(lat, lng)) stored,
  place_name text not null,
  capacity integer not null,
  joined_count integer not null,
  waitlist_count integer not null default 0,
  level text not null,
  wanted text[] not null,
  price_note text,
  visibility text not null,
  series_id uuid,
  repeat_weeks integer,
  repeat_weekdays integer[],
  -- When the like date before it in its series ends. Until then that one stands for both on the map.
  previous_ends_at timestamptz,
  share_token text unique,
  -- Raised by each change, so that calendars replace their copy.
  revision integer not null default 0,
  created_at timestamptz not null,
  cancelled_at timestamptz,
  check (ends_at > starts_at),
  check (joined_count between 0 and capacity)
);
create index events_on_map on events (cell, ends_at)
  include (id, lat, lng, starts_at, previous_ends_at, host_id, sports, level, wanted)
  where visibility = 'public' and cancelled_at is null;
create index events_by_host on events (host_id);
create index events_by_series on events (series_id, starts_at) where series_id is not null;

create sequence event_turns;

create table event_participants (
  event_id uuid not null references events on delete cascade,
  user_id uuid not null references users,
  status text not null,
  -- The order of arrival, drawn while the event is locked. Clocks tie and drift; this does not.
  turn bigint not null default nextval('event_turns'),
  joined_at timestamptz not null,
  primary key (event_id, user_id)
);
create index event_participants_in_turn on event_participants (event_id, status, turn);
-- One viewer's places lie together, so a list of 200 events finds them in a page or two.
create index event_participants_by_user on event_participants (user_id, event_id) include (status);

-- Who may see a link-only event because they opened a link, and which date's link that was.
create table event_link_holders (
  user_id uuid not null references users,
  event_id uuid not null references events on delete cascade,
  link_event_id uuid not null references events on delete cascade,
  primary key (user_id, event_id, link_event_id)
);
create index event_link_holders_by_event on event_link_holders (event_id);
create index event_link_holders_by_link on event_link_holders (link_event_id);
`;
