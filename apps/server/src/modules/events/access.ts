import { conflict, eventStatus, forbidden, notFound } from '@fieldday/core';
import { type RawBuilder, type Selectable, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import type { Events } from '../../platform/db/tables.generated';
import { visibleTo } from '../accounts';
import { clubsOf, findClub, requireRole, requireRunning } from '../clubs';

export type EventRow = Selectable<Events>;

/** Who may see a row of `events`: anyone if it is public, else its club's members, or those who hold its link or a place in it. */
export function eventVisibleTo(viewerId: string): RawBuilder<boolean> {
  return sql`((events.club_id is not null and events.club_id in ${clubsOf(viewerId)}) or (${visibleTo(viewerId, 'events.hostId')} and (
    events.visibility = 'public'
    or (events.club_id is null and exists (select from event_participants p where p.event_id = events.id and p.user_id = ${viewerId}))
    or exists (select from event_link_holders h where h.event_id = events.id and h.user_id = ${viewerId})
  )))`;
}

export async function findEvent(ctx: Ctx, viewerId: string, eventId: string): Promise<EventRow> {
  const event = await ctx.db
    .selectFrom('events')
    .selectAll()
    .where('id', '=', eventId)
    .where(eventVisibleTo(viewerId))
    .executeTakeFirst();
  if (!event) throw notFound('event');
  return event;
}

/** Seats change only under this lock, which puts everyone who wants one into a single line. */
export async function lockEvent(tx: Tx, viewerId: string, eventId: string): Promise<EventRow> {
  await tx.db.selectFrom('events').select('id').where('id', '=', eventId).forNoKeyUpdate().execute();
  // Read apart from the lock, so that it sees whatever was committed during the wait, a block included.
  return findEvent(tx, viewerId, eventId);
}

/** A session is in the hands of its club's staff, who can still call it off once the plan has ended. */
export async function requireOrganiser(
  ctx: Ctx,
  event: EventRow,
  viewerId: string,
  to: 'change' | 'stop',
): Promise<void> {
  if (!event.clubId) {
    if (event.hostId !== viewerId) throw forbidden();
    return;
  }
  const club = requireRole(await findClub(ctx, viewerId, event.clubId), 'staff');
  if (to === 'change') requireRunning(club);
}

export function requireScheduled(event: EventRow, now: Date): void {
  const status = eventStatus(event, now);
  if (status === 'cancelled') throw conflict('event_cancelled', 'This event was cancelled.');
  if (status === 'finished') throw conflict('event_finished', 'This event is over.');
}
