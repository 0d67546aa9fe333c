export const clubs = `
create table clubs (
  id uuid primary key,
  owner_id uuid not null references users,
  name text not null,
  search_key text not null,
  description text not null,
  sports text[] not null,
  lat float8 not null,
  lng float8 not null,
  cell integer not null generated always as (map_cell(lat, lng)) stored,
  address text not null,
  time_zone text not null,
  logo_key text references media on delete set null,
  visibility text not null,
  invite_token text,
  created_at timestamptz not null
);
create index clubs_on_map on clubs (cell);
create index clubs_by_owner on clubs (owner_id);
create index clubs_by_logo on clubs (logo_key);
create index clubs_by_words on clubs using gin (to_tsvector('simple', search_key));
create index clubs_by_distance on clubs using gist ((st_makepoint(lng, lat)::geography));

create table club_followers (
  user_id uuid not null references users,
  club_id uuid not null references clubs on delete cascade,
  primary key (user_id, club_id)
);
create index club_followers_by_club on club_followers (club_id);

-- One roster entry. Its account and address are those of whoever answers for it: for a junior, the guardian.
create table club_members (
  id uuid primary key,
  club_id uuid not null references clubs on delete cascade,
  user_id uuid references users,
  name text not null,
  search_key text not null,
  is_junior boolean not null default false,
  is_staff boolean not null default false,
  status text not null,
  -- Removed by staff, so coming back needs their approval.
  barred boolean not null default false,
  email text not null default '',
  phone text not null default '',
  birth_date text not null default '',
  member_number text not null default '',
  guardian_name text not null default '',
  emergency_name text not null default '',
  emergency_phone text not null default '',
  -- The address that the invitation went to.
  invited_email text not null default '',
  wants_mail boolean not null default true,
  created_at timestamptz not null,
  check (not (is_staff and (is_junior or user_id is null or status <> 'active')))
);
create index club_members_by_name on club_members (club_id, status, search_key, id);
create index club_members_by_user on club_members (user_id, club_id) where user_id is not null;
create unique index club_members_own on club_members (club_id, user_id) where not is_junior;
create index club_members_by_email on club_members (email) where user_id is null;

create table teams (
  id uuid primary key,
  club_id uuid not null references clubs on delete cascade,
  name text not null
);
create unique index teams_by_name on teams (club_id, lower(name));

create table team_members (
  team_id uuid not null references teams on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  primary key (team_id, member_id)
);
create index team_members_by_member on team_members (member_id);

alter table events
  add club_id uuid references clubs,
  add team_id uuid references teams on delete set null,
  add coach_id uuid references club_members on delete set null,
  -- Replies close this long before the start.
  add reply_hours integer,
  -- When the unanswered were reminded.
  add chased_at timestamptz;
create index events_by_club on events (club_id, starts_at) where club_id is not null;
create index events_by_team on events (team_id) where team_id is not null;
create index events_by_coach on events (coach_id) where coach_id is not null;
create index events_to_chase on events (starts_at) where club_id is not null and chased_at is null and cancelled_at is null;

-- A junior, or a member without an account, holds a place by their roster entry.
alter table event_participants drop constraint event_participants_pkey;
alter table event_participants
  alter user_id drop not null,
  add member_id uuid references club_members on delete cascade,
  add unique (event_id, user_id),
  add check (num_nonnulls(user_id, member_id) = 1);
create unique index event_participants_by_member on event_participants (member_id, event_id) where member_id is not null;

create table session_marks (
  event_id uuid not null references events on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  -- Null for a mark that was taken back.
  present boolean,
  taken_at timestamptz not null,
  primary key (event_id, member_id)
);
create index session_marks_by_member on session_marks (member_id);

-- News for a large club that a job has yet to spread.
create table session_news (id uuid primary key);

create table session_mails (
  id bigint generated always as identity primary key,
  event_id uuid not null references events on delete cascade,
  member_id uuid not null references club_members on delete cascade,
  subject text not null,
  -- Both are set once it is sent. Its link works while the entry keeps that address.
  token_digest text unique,
  sent_to text
);
create index session_mails_by_event on session_mails (event_id);
create index session_mails_by_member on session_mails (member_id);
`;
