export const training = `
create table training_settings (
  user_id uuid primary key references users,
  max_hr integer not null
);

create table privacy_zones (
  id uuid primary key,
  user_id uuid not null references users,
  name text not null,
  lat float8 not null,
  lng float8 not null,
  radius_m integer not null
);
create index privacy_zones_by_user on privacy_zones (user_id);

create table gear (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  name text not null,
  default_for text[] not null default '{}',
  since date not null,
  earlier_distance_m float8 not null default 0,
  wear_limit_m float8,
  retired boolean not null default false,
  reminded boolean not null default false
);
create index gear_by_user on gear (user_id);

create table activities (
  id uuid primary key,
  user_id uuid not null references users,
  sport text not null,
  title text not null,
  notes text not null,
  started_at timestamptz not null,
  duration_sec integer not null,
  elapsed_sec integer not null,
  moving_sec integer,
  distance_m float8,
  ascent_m float8,
  calories float8,
  steps integer,
  avg_hr integer,
  effort integer,
  load integer not null,
  source text not null,
  health_uuid text,
  -- Start, duration and distance as imported, which edits leave alone: the same recording has the same.
  fingerprint text,
  gear_id uuid references gear on delete set null,
  duplicate_of uuid references activities,
  shares_route boolean not null default false,
  created_at timestamptz not null
);
create index activities_by_start on activities (user_id, started_at, id)
  include (sport, duration_sec, distance_m, ascent_m, load, duplicate_of);
create index activities_by_sport on activities (user_id, sport, started_at)
  include (id, duration_sec, distance_m, ascent_m) where duplicate_of is null;
create unique index activities_by_health_uuid on activities (user_id, health_uuid) where health_uuid is not null;
create index activities_by_fingerprint on activities (user_id, fingerprint) where fingerprint is not null;
create index activities_by_gear on activities (gear_id) include (distance_m, duplicate_of) where gear_id is not null;
create index activities_by_original on activities (duplicate_of) where duplicate_of is not null;

create table tracks (
  activity_id uuid primary key references activities on delete cascade,
  sketch json not null,
  heart_rate_sec json not null,
  view json not null,
  -- What others may see, each null until it has been worked out for the present privacy zones.
  shared_summary json,
  shared_view json,
  points bytea not null
);
alter table tracks alter points set storage external;

create table best_efforts (
  activity_id uuid not null references activities on delete cascade,
  distance_m float8 not null,
  user_id uuid not null references users,
  sport text not null,
  duration_sec float8 not null,
  primary key (activity_id, distance_m)
);
create index best_efforts_ranked on best_efforts (user_id, sport, distance_m, duration_sec);

-- Deleted here but still in the health store, which must not bring them back.
create table dismissed_workouts (
  user_id uuid not null references users,
  health_uuid text not null,
  primary key (user_id, health_uuid)
);

create table health_days (
  user_id uuid not null references users,
  day date not null,
  steps integer not null,
  distance_m float8 not null,
  calories float8 not null,
  primary key (user_id, day)
);

create table weights (
  user_id uuid not null references users,
  day date not null,
  kg float8 not null,
  primary key (user_id, day)
);

create table goals (
  id uuid primary key,
  user_id uuid not null references users,
  set_by_id uuid references users,
  metric text not null,
  title text not null default '',
  sport text,
  target float8 not null,
  unit text not null default '',
  progress float8 not null default 0,
  start_date date not null,
  due_date date not null
);
create index goals_by_user on goals (user_id);
create index goals_by_setter on goals (set_by_id);

create table scheduled_sessions (
  id uuid primary key,
  user_id uuid not null references users,
  assigned_by_id uuid references users,
  series_id uuid,
  title text not null,
  sport text,
  day date not null,
  time text,
  due_at timestamptz not null,
  duration_sec integer,
  distance_m float8,
  notes text not null default '',
  completed_at timestamptz,
  activity_id uuid references activities on delete set null
);
create index scheduled_sessions_by_day on scheduled_sessions (user_id, day);
create index scheduled_sessions_by_assigner on scheduled_sessions (assigned_by_id, user_id, due_at)
  include (completed_at, day) where assigned_by_id is not null;
create index scheduled_sessions_by_activity on scheduled_sessions (activity_id) where activity_id is not null;

create table archive_imports (
  id uuid primary key,
  user_id uuid not null references users,
  name text not null,
  status text not null,
  error text,
  total integer not null,
  created_at timestamptz not null
);
create index archive_imports_by_user on archive_imports (user_id, id);

create table archive_files (
  import_id uuid not null references archive_imports on delete cascade,
  position integer not null,
  name text not null,
  outcome text not null,
  message text not null,
  activity_id uuid,
  primary key (import_id, position)
);

alter table posts add activity_id uuid references activities on delete set null;
create index posts_by_activity on posts (activity_id) where activity_id is not null;
`;
