import { type EditScope, eventStatus } from '@fieldday/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/context';
import { type EventRow, findEvent, requireOrganiser } from './access';

/**
 * Locks the event's whole series for its organiser, and gives the event with the other dates that the
 * scope reaches. Rows are always locked in id order, so two changes cannot wait for each other.
 */
export async function lockDates(
  tx: Tx,
  hostId: string,
  eventId: string,
  scope: EditScope,
  to: 'change' | 'stop' = 'stop',
): Promise<{ event: EventRow; later: EventRow[]; all: EventRow[] }> {
  const found = await findEvent(tx, hostId, eventId);
  await requireOrganiser(tx, found, hostId, to);
  const dates = await tx.db
    .selectFrom('events')
    .selectAll()
    .where(found.seriesId ? 'seriesId' : 'id', '=', found.seriesId ?? eventId)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const event = dates.find(({ id }) => id === eventId) ?? found;
  const later = dates.filter(
    (date) =>
      scope === 'later' && date.startsAt > event.startsAt && eventStatus(date, tx.now) === 'scheduled',
  );
  return { event, later, all: dates };
}

/**
 * Tells each date when the one before it ends, so that the map shows a weekly game once and not
 * fifty times. A date that was moved or changed in a way that a filter can see stands by itself.
 */
export async function linkDates(tx: Tx, seriesId: string): Promise<void> {
  await sql`
    update events set previous_ends_at = linked.previous_ends_at
    from (
      select id, lag(ends_at) over (partition by lat, lng, sports, level, wanted order by starts_at) as previous_ends_at
      from events
      where series_id = ${seriesId} and visibility = 'public' and cancelled_at is null
    ) linked
    where events.id = linked.id and events.previous_ends_at is distinct from linked.previous_ends_at
  `.execute(tx.db);
}
