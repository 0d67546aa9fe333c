import type { EditScope } from '@fieldday/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { requireScheduled } from './access';
import { announce } from './announce';
import { linkDates, lockDates } from './series';

export async function cancelEvent(
  tx: Tx,
  hostId: string,
  eventId: string,
  { scope }: { scope: EditScope },
  { quietly = false } = {},
): Promise<void> {
  const { event, later } = await lockDates(tx, hostId, eventId, scope);
  // Cancelling twice is harmless, and tells nobody twice.
  if (!event.cancelledAt) requireScheduled(event, tx.now);
  const dates = event.cancelledAt ? later : [event, ...later];
  await tx.db
    .updateTable('events')
    .set({ cancelledAt: tx.now, revision: sql`revision + 1` })
    .where('id', '=', anyOf(dates.map(({ id }) => id)))
    .execute();
  if (!quietly) await announce(tx, 'event_cancelled', dates, hostId);
  if (event.seriesId) await linkDates(tx, event.seriesId);
}
