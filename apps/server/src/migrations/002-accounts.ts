export const accounts = `
create table users (
  id uuid primary key,
  email text unique check (email = lower(email)),
  email_verified_at timestamptz,
  password_hash text,
  apple_subject text unique,
  apple_refresh_token text,
  created_at timestamptz not null
);

create table stored_replies (
  user_id uuid not null references users,
  fingerprint text not null,
  reply text,
  created_at timestamptz not null,
  primary key (user_id, fingerprint)
);

create table media (
  key text primary key,
  owner_id uuid not null references users,
  type text not null,
  -- Null until the bytes have arrived.
  width integer,
  height integer,
  attached boolean not null default false,
  created_at timestamptz not null
);
create index media_by_owner on media (owner_id);
create index media_unattached on media (created_at) where not attached;

create table profiles (
  user_id uuid primary key references users,
  display_name text not null,
  avatar_key text references media,
  bio text not null default '',
  sports text[] not null,
  home_name text not null default '',
  home_lat float8 not null,
  home_lng float8 not null,
  time_zone text not null,
  age_confirmed_at timestamptz,
  created_at timestamptz not null
);
create index profiles_by_avatar on profiles (avatar_key) where avatar_key is not null;

create table sessions (
  id uuid primary key,
  user_id uuid not null references users,
  token_digest text not null unique,
  device_name text not null,
  created_at timestamptz not null,
  last_seen_at timestamptz not null
);
create index sessions_by_user on sessions (user_id, id);

create table one_time_tokens (
  token_digest text primary key,
  purpose text not null,
  user_id uuid references users,
  expires_at timestamptz not null
);
create index one_time_tokens_by_user on one_time_tokens (user_id);

create table blocks (
  blocker_id uuid not null references users,
  blocked_id uuid not null references users,
  created_at timestamptz not null,
  primary key (blocker_id, blocked_id),
  check (blocker_id <> blocked_id)
);
create index blocks_by_blocked on blocks (blocked_id, blocker_id);

create table notifications (
  id uuid primary key,
  user_id uuid not null references users,
  kind text not null,
  actor_id uuid references users,
  subject_id uuid not null,
  subject_title text not null,
  subject_time timestamptz,
  count integer not null,
  created_at timestamptz not null,
  read_at timestamptz
);
create index notifications_by_user on notifications (user_id, id);
create index notifications_unread on notifications (user_id, id) where read_at is null;
create index notifications_by_actor on notifications (actor_id) where actor_id is not null;
`;
