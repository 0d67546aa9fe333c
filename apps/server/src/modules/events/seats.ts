import { conflict, eventStatus, type SeatStatus } from '@fieldday/core';
import { sql } from 'kysely';
import type { Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { notify } from '../notifications';
import { type EventRow, lockEvent, requireScheduled } from './access';
import { syncThread } from './chat';
import { promoteFromWaitlist } from './waitlist';

const JOINS: Limit = { name: 'joins', max: 500, minutes: 60 };

async function statusIn({ db }: Tx, eventId: string, userId: string): Promise<SeatStatus | undefined> {
  const place = await db
    .selectFrom('eventParticipants')
    .select('status')
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .executeTakeFirst();
  return place?.status;
}

function adjustCount(
  { db }: Tx,
  eventId: string,
  status: 'joined' | 'waitlist',
  by: 1 | -1,
): Promise<EventRow> {
  const column = status === 'joined' ? 'joinedCount' : 'waitlistCount';
  return db
    .updateTable('events')
    .set(column, (count) => count(column, '+', by))
    .where('id', '=', eventId)
    .returningAll()
    .executeTakeFirstOrThrow();
}

export async function joinEvent(tx: Tx, userId: string, eventId: string): Promise<void> {
  const event = await lockEvent(tx, userId, eventId);
  if (event.hostId === userId)
    throw conflict('host_cannot_join', "You're the host, so you already have a spot.");
  requireScheduled(event, tx.now);
  const before = await statusIn(tx, eventId, userId);
  if (before === 'joined' || before === 'waitlist') return;

  await throttle(tx, JOINS, userId);
  const status = event.joinedCount < event.capacity ? 'joined' : 'waitlist';
  await tx.db
    .insertInto('eventParticipants')
    .values({ eventId, userId, status, joinedAt: tx.now })
    .onConflict((returning) =>
      returning
        .columns(['eventId', 'userId'])
        .doUpdateSet({ status, joinedAt: tx.now, turn: sql`excluded.turn` }),
    )
    .execute();
  await adjustCount(tx, eventId, status, 1);
  if (status === 'joined') await syncThread(tx, event);
  if (status === 'joined')
    await notify(tx, [{ userId: event.hostId, kind: 'event_joined', actorId: userId, subject: event }]);
}

/** Takes someone out of a locked event and passes their seat on. True when they held a seat. */
export async function giveUpPlace(tx: Tx, eventId: string, userId: string): Promise<boolean> {
  const status = await statusIn(tx, eventId, userId);
  if (status !== 'joined' && status !== 'waitlist') return false;
  await tx.db
    .updateTable('eventParticipants')
    .set({ status: 'left' })
    .where('eventId', '=', eventId)
    .where('userId', '=', userId)
    .execute();
  const event = await adjustCount(tx, eventId, status, -1);
  await promoteFromWaitlist(tx, event);
  await syncThread(tx, event);
  return status === 'joined';
}

export async function leaveEvent(tx: Tx, userId: string, eventId: string): Promise<void> {
  const event = await lockEvent(tx, userId, eventId);
  if (event.hostId === userId)
    throw conflict('host_cannot_leave', "You're the host. Cancel the event instead.");
  if (!event.cancelledAt) requireScheduled(event, tx.now);
  if ((await giveUpPlace(tx, eventId, userId)) && eventStatus(event, tx.now) === 'scheduled') {
    await notify(tx, [{ userId: event.hostId, kind: 'event_left', actorId: userId, subject: event }]);
  }
}

/** After a block, neither person keeps a place in a coming event that the other hosts. */
export async function partWays(tx: Tx, oneId: string, otherId: string): Promise<void> {
  // All their coming events are locked, so that a join under way either ends first or sees the block.
  await tx.db
    .selectFrom('events')
    .select('id')
    .where('hostId', 'in', [oneId, otherId])
    .where('endsAt', '>', tx.now)
    .orderBy('id')
    .forNoKeyUpdate()
    .execute();
  const places = await tx.db
    .selectFrom('eventParticipants')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['eventId', 'userId'])
    .where('userId', 'in', [oneId, otherId])
    .where('hostId', 'in', [oneId, otherId])
    .where('status', 'in', ['joined', 'waitlist'])
    .where('endsAt', '>', tx.now)
    .execute();
  for (const { eventId, userId } of places) await giveUpPlace(tx, eventId, userId);
}
