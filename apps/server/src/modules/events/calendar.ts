import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { type CalendarEntry, type Reach, writeCalendar } from '../../platform/icalendar';
import { clubsOf, roster } from '../clubs';
import { type EventRow, eventVisibleTo, findEvent } from './access';
import { isInvited, replyOfEntry } from './sessions/invited';

const entryOf = (event: EventRow, title = event.title): CalendarEntry => ({
  ...event,
  title,
  path: `events/${event.id}`,
  place: { title: event.placeName, geo: { lat: event.lat, lon: event.lng } },
  isCancelled: event.cancelledAt !== null,
});

export const calendarFile = async (ctx: Ctx, viewerId: string, eventId: string): Promise<string> =>
  writeCalendar({
    entries: [entryOf(await findEvent(ctx, viewerId, eventId))],
    now: ctx.now,
    publicUrl: ctx.config.publicUrl,
  });

/** Where there are too many, those furthest from today are left out. */
const within = ({ db, now }: Ctx, viewerId: string, { since, limit }: Reach) =>
  db
    .selectFrom('events')
    .selectAll('events')
    .where('endsAt', '>', since)
    .where(eventVisibleTo(viewerId))
    .orderBy(sql`abs(extract(epoch from starts_at - ${now}::timestamptz))`)
    .orderBy('events.id')
    .limit(limit);

/** A team's calendar also has what is for the whole club. */
export async function clubEntries(
  ctx: Ctx,
  viewerId: string,
  { clubId, teamId }: { clubId: string; teamId: string | null },
  reach: Reach,
): Promise<CalendarEntry[]> {
  let sessions = within(ctx, viewerId, reach).where('clubId', '=', clubId);
  if (teamId) sessions = sessions.where((session) => session('teamId', '=', teamId).or('teamId', 'is', null));
  return (await sessions.execute()).map((session) => entryOf(session));
}

/** Where the viewer or their juniors have a place, lead a session, or are invited and have not declined. */
export async function ownEntries(ctx: Ctx, viewerId: string, reach: Reach): Promise<CalendarEntry[]> {
  const expected = sql`from ${roster} where entry.user_id = ${viewerId} and entry.club_id = events.club_id and entry.status = 'active'
    and (entry.id = events.coach_id or case ${replyOfEntry} when 'not_going' then false when 'unanswered' then ${isInvited} else true end)`;
  const rows = await within(ctx, viewerId, reach)
    .select([
      sql<string[]>`array(select entry.name ${expected} and entry.is_junior order by entry.search_key)`.as(
        'juniors',
      ),
      sql<boolean>`exists (select from event_participants p where p.event_id = events.id and p.user_id = ${viewerId} and p.status = 'waitlist')`.as(
        'waits',
      ),
    ])
    .where(sql<boolean>`events.id in (
      select event_id from event_participants where user_id = ${viewerId} and status in ('host', 'joined', 'waitlist')
      union select id from events where club_id in ${clubsOf(viewerId)} and ends_at > ${reach.since} and exists (select ${expected})
    )`)
    .execute();
  return rows.map(({ juniors, waits, ...event }) => {
    const notes = [...juniors, ...(waits ? ['waitlist'] : [])].join(', ');
    return entryOf(event, notes ? `${event.title} (${notes})` : event.title);
  });
}

/** A club's coming sessions, cancelled or not, and those with these ids. */
export const comingSessions = ({ db, now }: Ctx, clubId: string, alsoIds: string[]): Promise<EventRow[]> =>
  db
    .selectFrom('events')
    .selectAll()
    .where('clubId', '=', clubId)
    .where((session) => session('endsAt', '>', now).or('id', '=', anyOf(alsoIds)))
    .orderBy('id')
    .execute();
