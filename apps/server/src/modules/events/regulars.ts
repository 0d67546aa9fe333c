import { type AskReason, DAY_MS } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { clubsOf, clubsPlaying, roster } from '../clubs';
import type { EventRow } from './access';

const REMEMBERED_DAYS = 180;

/** People who might fill an event, as `user_id`, `reason` and how often they came (`times`). One may appear for several reasons. */
export function regularsOf(
  { now }: Ctx,
  { id, hostId, clubId, sports, visibility }: EventRow,
): RawBuilder<{ userId: string; reason: AskReason }> {
  const organiser = clubId ? sql`club_id = ${clubId}` : sql`host_id = ${hostId} and club_id is null`;
  const clubs = clubId
    ? sql`club_id = ${clubId}`
    : sql`club_id in ${clubsOf(hostId)} and club_id in ${clubsPlaying(sports)}`;
  const members = sql`select user_id from ${roster} where ${clubs} and status = 'active' and not is_junior and user_id is not null`;
  return sql`(select * from (
    select p.user_id, case p.status when 'waitlist' then 'waitlist' else 'played' end as reason, count(*) as times
    from events join event_participants p on p.event_id = events.id
    where ${organiser} and events.id <> ${id} and sports && ${sports} and cancelled_at is null and starts_at > ${new Date(now.getTime() - REMEMBERED_DAYS * DAY_MS)}
      and p.user_id is not null and (p.status = 'waitlist' or (p.status = 'joined' and starts_at < ${now}))
    group by 1, 2
    union all select user_id, 'club', 0 from (${members}) as members
  ) as regulars ${visibility === 'club' ? sql`where user_id in (${members})` : sql``})`;
}

/** The person in `column` has a place in the event, or has said no. */
export const hasAnswered = (eventId: string, column: string): RawBuilder<boolean> =>
  sql`exists (select from event_participants where event_id = ${eventId} and user_id = ${sql.ref(column)})`;

/** The person in `userColumn` has a seat in a coming event of the sport in `sportColumn`. */
export const hasGameComing = ({ now }: Ctx, userColumn: string, sportColumn: string): RawBuilder<boolean> =>
  sql`exists (select from event_participants p join events on events.id = p.event_id
    where p.user_id = ${sql.ref(userColumn)} and p.status in ('host', 'joined') and event_ends_at > ${now} and starts_at > ${now} and cancelled_at is null and ${sql.ref(sportColumn)} = any(sports))`;

/** As if they held its link, until that link is stopped. */
export async function letIn({ db }: Tx, { id, visibility }: EventRow, userIds: string[]): Promise<void> {
  if (visibility !== 'link' || userIds.length === 0) return;
  await db
    .insertInto('eventLinkHolders')
    .values(userIds.map((userId) => ({ userId, eventId: id, linkEventId: id })))
    .onConflict((held) => held.doNothing())
    .execute();
}

/** The event, and for a series its next dates, while they are public and to come. */
export function publicDates({ db, now }: Ctx, id: string): Promise<EventRow[]> {
  return db
    .selectFrom('events')
    .selectAll()
    .where(
      sql<boolean>`id = any(array(select ${id}::uuid union select id from events where series_id = (select series_id from events where id = ${id})))`,
    )
    .where('visibility', '=', 'public')
    .where('cancelledAt', 'is', null)
    .where('startsAt', '>', now)
    .orderBy('startsAt')
    .limit(7)
    .execute();
}

/** For work that nobody is signed in for. */
export const lockAnyEvent = ({ db }: Tx, id: string): Promise<EventRow | undefined> =>
  db.selectFrom('events').selectAll().where('id', '=', id).forNoKeyUpdate().executeTakeFirst();
