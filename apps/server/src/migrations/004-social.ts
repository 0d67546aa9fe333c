export const social = `
alter table users add suspended_at timestamptz, add is_moderator boolean not null default false;
create index users_suspended on users (id) where suspended_at is not null;

alter table profiles
  add search_key text not null default '',
  add is_private boolean not null default false,
  add units text not null default 'auto',
  add week_start text not null default 'auto',
  add theme text not null default 'auto',
  add muted_topics text[] not null default '{}';
create index profiles_by_words on profiles using gin (to_tsvector('simple', search_key));
create index profiles_unindexed on profiles (user_id) where search_key = '';

create table follows (
  follower_id uuid not null references users,
  followee_id uuid not null references users,
  -- False while it is a request to a private profile.
  approved boolean not null,
  created_at timestamptz not null,
  primary key (follower_id, followee_id) include (approved),
  check (follower_id <> followee_id)
);
create index follows_by_followee on follows (followee_id, approved, follower_id);

alter table media
  add duration_sec integer,
  add placeholder text,
  -- The post or message that it belongs to, and its place there.
  add record_type text,
  add record_id uuid,
  add position integer;
create index media_by_record on media (record_id) where record_id is not null;

alter table notifications
  add excerpt text not null default '',
  -- The comment or message that caused it, and takes it along when deleted.
  add source_id uuid,
  add shown_at timestamptz,
  add pushed_at timestamptz,
  add mailed_at timestamptz;
create index notifications_by_subject on notifications (subject_id, user_id);

create table devices (
  session_id uuid primary key references sessions on delete cascade,
  user_id uuid not null references users,
  push_token text not null unique,
  platform text not null
);
create index devices_by_user on devices (user_id);

alter table events add reminded_at timestamptz;
create index events_to_remind on events (starts_at) where reminded_at is null and cancelled_at is null;

create table posts (
  id uuid primary key,
  author_id uuid not null references users,
  text text not null,
  mood text,
  mention_ids uuid[] not null,
  event_id uuid,
  like_count integer not null default 0,
  comment_count integer not null default 0,
  created_at timestamptz not null,
  edited_at timestamptz,
  hidden_at timestamptz
);
create index posts_by_author on posts (author_id, id) include (hidden_at);

create table post_likes (
  post_id uuid not null references posts on delete cascade,
  user_id uuid not null references users,
  primary key (post_id, user_id)
);
create index post_likes_by_user on post_likes (user_id);

create table comments (
  id uuid primary key,
  post_id uuid not null references posts on delete cascade,
  author_id uuid not null references users,
  text text not null,
  mention_ids uuid[] not null,
  created_at timestamptz not null,
  edited_at timestamptz
);
create index comments_by_post on comments (post_id, id);
create index comments_by_author on comments (author_id, post_id);

create table threads (
  id uuid primary key,
  kind text not null,
  -- A group's subject, or a direct thread's two people.
  subject_id uuid unique,
  pair text unique,
  title text not null,
  last_seq integer not null default 0,
  last_message_at timestamptz
);

create table thread_members (
  thread_id uuid not null references threads on delete cascade,
  user_id uuid not null references users,
  -- 'active'; or 'asked' and 'declined' for someone whom a stranger wrote to.
  state text not null,
  read_seq integer not null default 0,
  muted boolean not null default false,
  primary key (thread_id, user_id)
);
create index thread_members_by_user on thread_members (user_id);

create table messages (
  id uuid primary key,
  thread_id uuid not null references threads on delete cascade,
  seq integer not null,
  sender_id uuid not null references users,
  client_id uuid,
  text text not null,
  created_at timestamptz not null,
  unique (thread_id, seq),
  unique (sender_id, thread_id, client_id)
);

create table decisions (
  id uuid primary key,
  target_type text not null,
  target_id uuid not null,
  action text not null,
  author_id uuid references users,
  moderator_id uuid references users,
  excerpt text not null,
  note text not null,
  created_at timestamptz not null
);
create index decisions_by_author on decisions (author_id);
create index decisions_by_moderator on decisions (moderator_id);

-- Settled reports stay, so that the same people cannot hide a restored post again.
create table reports (
  target_id uuid not null,
  reporter_id uuid not null references users,
  target_type text not null,
  author_id uuid not null references users,
  excerpt text not null,
  reason text not null,
  created_at timestamptz not null,
  settled boolean not null default false,
  primary key (target_id, reporter_id)
);
create index reports_open on reports (target_id) where not settled;
create index reports_by_reporter on reports (reporter_id);
create index reports_by_author on reports (author_id);
`;
