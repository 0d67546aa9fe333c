import { eventStatus } from '@fieldday/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { Reportable } from '../../platform/reportable';
import { deleteGroups } from '../chat';
import { retract } from '../notifications';
import { type EventRow, eventVisibleTo } from './access';
import { announce } from './announce';
import { giveUpPlace } from './seats';

/** Calls off those of these locked dates that are still to come, telling each player once for each series. */
async function callOff(tx: Tx, events: EventRow[]): Promise<void> {
  const coming = events.filter((event) => eventStatus(event, tx.now) === 'scheduled');
  await tx.db
    .updateTable('events')
    .set({ cancelledAt: tx.now, revision: sql`revision + 1` })
    .where('id', '=', anyOf(coming.map(({ id }) => id)))
    .execute();
  for (const seriesId of new Set(coming.map((event) => event.seriesId ?? event.id))) {
    await announce(
      tx,
      'event_cancelled',
      coming.filter((event) => (event.seriesId ?? event.id) === seriesId),
    );
  }
}

export async function deleteEvents(tx: Tx, events: EventRow[]): Promise<void> {
  const ids = events.map(({ id }) => id);
  retract(tx, ids);
  await callOff(tx, events);
  await deleteGroups(tx, ids);
  await tx.db.deleteFrom('events').where('id', '=', anyOf(ids)).execute();
}

/** For someone who is leaving or suspended: passes their seats on, and gives the events that they host, locked. */
export async function vacateSeats(tx: Tx, userId: string, which: 'all' | 'coming'): Promise<EventRow[]> {
  const events = await tx.db
    .selectFrom('events')
    .selectAll()
    .where('id', 'in', (mine) =>
      mine.selectFrom('eventParticipants').select('eventId').where('userId', '=', userId),
    )
    .where('endsAt', '>', which === 'all' ? new Date('1800') : tx.now)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  for (const event of events) await giveUpPlace(tx, event.id, { userId });
  return events.filter((event) => event.hostId === userId && !event.clubId);
}

/** Nobody should travel to a game whose host was suspended. */
export async function withdrawFromEvents(tx: Tx, userId: string): Promise<void> {
  await callOff(tx, await vacateSeats(tx, userId, 'coming'));
}

/** The dates of a series say the same, so they are removed together. */
export const reportableEvents: Reportable = {
  async inspect({ db }, reporterId, id) {
    const event = await db
      .selectFrom('events')
      .selectAll()
      .where('id', '=', id)
      .where(eventVisibleTo(reporterId))
      .executeTakeFirst();
    return (
      event && {
        authorId: event.hostId,
        text: [event.title, event.placeName, event.description, event.priceNote].filter(Boolean).join('\n'),
      }
    );
  },
  async remove(tx, id) {
    const dates = await tx.db
      .selectFrom('events')
      .selectAll()
      .where((date) =>
        date('id', '=', id).or(
          'seriesId',
          '=',
          date.selectFrom('events').select('seriesId').where('id', '=', id),
        ),
      )
      .orderBy('id')
      .forNoKeyUpdate()
      .execute();
    await deleteEvents(tx, dates);
  },
};
