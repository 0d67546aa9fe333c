export const speed = `
-- Someone with thousands of seats finds the latest without visiting the table.
drop index event_participants_by_user;
create index event_participants_by_user on event_participants (user_id, event_id) include (status, turn);

-- Nearly every list shows people.
create index profiles_shown on profiles (user_id) include (display_name, avatar_key);

-- Whichever index is chosen then finds one membership without reading all of someone's.
drop index thread_members_by_user;
create index thread_members_by_user on thread_members (user_id, thread_id);

-- Comments are counted without the hidden people's.
drop index comments_by_post;
create index comments_by_post on comments (post_id, id) include (author_id);

-- Each server counts events for wide maps in memory, and hears through this what to read again.
create function tell_of_event_pin() returns trigger language plpgsql as $$
begin
  perform pg_notify('fieldday', json_build_object(
    'type', 'event-pin-changed',
    'eventId', coalesce(new.id, old.id),
    'was', case when old.id is not null then json_build_object('lat', old.lat, 'lng', old.lng) end
  )::text);
  return null;
end $$;

create trigger pin_comes_or_goes after insert or delete on events
  for each row execute function tell_of_event_pin();
create trigger pin_changes
  after update of lat, lng, starts_at, ends_at, previous_ends_at, sports, level, wanted, visibility, cancelled_at on events
  for each row execute function tell_of_event_pin();
`;
