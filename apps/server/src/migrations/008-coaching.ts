export const coaching = `
create table coach_links (
  id uuid primary key,
  coach_id uuid not null references users,
  client_id uuid not null references users,
  check_in_weekday integer,
  started_at timestamptz not null,
  ended_at timestamptz,
  check (coach_id <> client_id)
);
create unique index coach_links_one_coach on coach_links (client_id) where ended_at is null;
create index coach_links_by_coach on coach_links (coach_id);
create index coach_links_by_client on coach_links (client_id);

create table coach_invites (
  id uuid primary key,
  coach_id uuid not null references users,
  code text not null unique,
  label text not null,
  expires_at timestamptz not null,
  used_by_id uuid references users
);
create index coach_invites_by_coach on coach_invites (coach_id);

create table coach_profiles (
  user_id uuid primary key references users,
  headline text not null,
  about text not null,
  specialities text[] not null,
  sports text[] not null,
  lat float8 not null,
  lng float8 not null,
  cell integer not null generated always as (map_cell(lat, lng)) stored,
  place_name text not null
);
create index coach_profiles_on_map on coach_profiles (cell);

alter table events add is_pro boolean not null default false;

create table exercises (
  id uuid primary key,
  -- Null for a starter exercise, and for an archived one whose owner has left.
  owner_id uuid references users,
  name text not null,
  -- The words of its name in order of the alphabet, by which imports know it.
  name_key text not null,
  sport text not null,
  description text not null,
  muscles text[] not null,
  equipment text not null,
  measure text not null,
  archived boolean not null default false
);
create index exercises_by_owner on exercises (owner_id);

create table trainings (
  id uuid primary key,
  coach_id uuid not null references users,
  title text not null,
  sport text not null,
  notes text not null,
  items json not null
);
create index trainings_by_coach on trainings (coach_id);

alter table scheduled_sessions
  add training_id uuid references trainings on delete set null,
  add load_percent integer not null default 100,
  -- A copy of the training's items at that load, which outlives the training.
  add items json not null default '[]';
create index scheduled_sessions_by_training on scheduled_sessions (training_id) where training_id is not null;

create table logged_exercises (
  activity_id uuid not null references activities on delete cascade,
  position integer not null,
  user_id uuid not null references users,
  exercise_id uuid not null references exercises,
  name text not null,
  note text not null,
  sets json not null,
  top_kg float8 not null,
  one_rep_max_kg float8 not null,
  top_reps integer not null,
  volume_kg float8 not null,
  primary key (activity_id, position)
);
create index logged_exercises_by_user on logged_exercises (user_id, exercise_id);
create index logged_exercises_by_exercise on logged_exercises (exercise_id);

create table programmes (
  id uuid primary key,
  coach_id uuid not null references users,
  title text not null,
  description text not null,
  weeks json not null
);
create index programmes_by_coach on programmes (coach_id);

create table diets (
  id uuid primary key,
  coach_id uuid not null references users,
  -- Null for a template.
  link_id uuid unique references coach_links on delete cascade,
  title text not null,
  notes text not null,
  targets json not null,
  meals json not null
);
create index diets_by_coach on diets (coach_id);

create table tasks (
  id uuid primary key,
  link_id uuid not null references coach_links on delete cascade,
  title text not null,
  due_date date,
  weekdays integer[] not null,
  start_date date not null
);
create index tasks_by_link on tasks (link_id);

create table ticks (
  link_id uuid not null references coach_links on delete cascade,
  day date not null,
  -- A task, a habit or a meal.
  item_id uuid not null,
  primary key (link_id, day, item_id)
);

create table coach_notes (
  id uuid primary key,
  coach_id uuid not null references users,
  client_id uuid not null references users,
  text text not null,
  created_at timestamptz not null
);
create index coach_notes_by_pair on coach_notes (coach_id, client_id);
create index coach_notes_by_client on coach_notes (client_id);

create table check_ins (
  id uuid primary key,
  user_id uuid not null references users,
  coach_id uuid references users,
  day date not null,
  weight_kg float8,
  measurements json not null,
  feeling integer not null,
  note text not null,
  reply text,
  replied_at timestamptz
);
create index check_ins_by_user on check_ins (user_id, id);
create index check_ins_by_coach on check_ins (coach_id, replied_at, user_id);
`;
