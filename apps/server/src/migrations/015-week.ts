export const week = `
alter table scheduled_sessions add effort integer;

alter table activities add skips_goals boolean not null default false;
create index activities_skipping_goals on activities (user_id) include (id) where skips_goals;

-- Made by the member's own activity. Any mark of the staff replaces it.
alter table session_marks add is_automatic boolean not null default false;

create table week_switches (
  user_id uuid primary key references users,
  records_once boolean not null default true,
  suggests_company boolean not null default true,
  -- The consent is for one link, so it is void once that has ended.
  shared_link_id uuid references coach_links on delete set null
);
create index week_switches_by_link on week_switches (shared_link_id) where shared_link_id is not null;

create table session_links (
  session_id uuid primary key references scheduled_sessions on delete cascade,
  user_id uuid not null references users,
  event_id uuid not null references events on delete cascade,
  unique (user_id, event_id)
);
create index session_links_by_event on session_links (event_id);

-- What an activity was counted for without being asked, so that just that can be taken back.
create table receipts (
  activity_id uuid primary key references activities on delete cascade,
  user_id uuid not null references users,
  session_id uuid references scheduled_sessions on delete set null,
  event_id uuid references events on delete set null,
  by_route boolean not null default false,
  is_undone boolean not null default false,
  -- The gear that Undo took off it.
  gear_id uuid references gear on delete set null,
  is_new boolean not null default true
);
create index receipts_by_user on receipts (user_id, event_id);
create index receipts_new on receipts (user_id) where is_new;
create index receipts_by_session on receipts (session_id) where session_id is not null;
create index receipts_by_event on receipts (event_id) where event_id is not null;
create index receipts_by_gear on receipts (gear_id) where gear_id is not null;
`;
