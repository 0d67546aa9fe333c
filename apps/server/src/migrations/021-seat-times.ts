export const seatTimes = `
-- Someone's week is then found without visiting every event that they ever joined. The defaults rule nothing out.
alter table event_participants
  add event_starts_at timestamptz not null default '-infinity',
  add event_ends_at timestamptz not null default 'infinity';
update event_participants set event_starts_at = starts_at, event_ends_at = ends_at from events where id = event_id;

drop index event_participants_by_user;
create index event_participants_by_user on event_participants (user_id, event_id)
  include (status, turn, event_starts_at, event_ends_at);

create function time_new_seat() returns trigger language plpgsql as $$
declare
  event record;
begin
  for event in select starts_at, ends_at from events where id = new.event_id for no key update loop
    new.event_starts_at = event.starts_at;
    new.event_ends_at = event.ends_at;
  end loop;
  return new;
end $$;

create function move_seats() returns trigger language plpgsql as $$
begin
  update event_participants set event_starts_at = new.starts_at, event_ends_at = new.ends_at where event_id = new.id;
  return null;
end $$;

create trigger seat_is_timed before insert or update of event_id on event_participants
  for each row execute function time_new_seat();
create trigger seats_follow after update of starts_at, ends_at on events
  for each row when ((old.starts_at, old.ends_at) <> (new.starts_at, new.ends_at)) execute function move_seats();
`;
