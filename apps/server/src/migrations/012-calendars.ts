export const calendars = `
create table calendar_feeds (
  id uuid primary key,
  user_id uuid not null references users,
  club_id uuid references clubs on delete cascade,
  team_id uuid references teams on delete cascade,
  -- Random. An address is this with its signature.
  key text not null unique,
  created_at timestamptz not null,
  last_read_at timestamptz
);
create unique index calendar_feeds_by_scope on calendar_feeds (user_id, coalesce(team_id, club_id, user_id));
create index calendar_feeds_by_club on calendar_feeds (club_id);
create index calendar_feeds_by_team on calendar_feeds (team_id);

create table imported_fixtures (
  event_id uuid primary key references events on delete cascade,
  club_id uuid not null references clubs on delete cascade,
  -- A digest, since a UID can be any text.
  uid text not null,
  -- The day that it has in its entry's repeat rule, or empty.
  recurrence text not null,
  -- What the file said last time, which tells its changes from those of staff.
  said jsonb not null
);
create index imported_fixtures_by_uid on imported_fixtures (club_id, uid);

-- Raised by each change that a calendar shows, whoever makes it. due_at moves with the athlete's zone.
alter table scheduled_sessions add revision integer not null default 0;
create function raise_revision() returns trigger language plpgsql as $$
begin
  new.revision := old.revision + 1;
  return new;
end $$;
create trigger scheduled_sessions_revised before update on scheduled_sessions for each row
  when ((old.title, old.day, old.time, old.due_at, old.duration_sec, old.notes)
    is distinct from (new.title, new.day, new.time, new.due_at, new.duration_sec, new.notes))
  execute function raise_revision();
`;
