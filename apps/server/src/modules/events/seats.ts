import { conflict, eventStatus, type SeatStatus } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { type Entry, findClub } from '../clubs';
import { notify } from '../notifications';
import { type EventRow, lockEvent, requireScheduled } from './access';
import { syncThread } from './chat';
import { replyDeadline } from './sessions/details';
import { promoteFromWaitlist } from './waitlist';

const JOINS: Limit = { name: 'joins', max: 500, minutes: 60 };

/** A place is held by an account, or by the roster entry of a junior or of someone without an account. */
type Holder = { userId: string } | { memberId: string };

export const holderOf = ({ id, userId, isJunior }: Entry): Holder =>
  userId && !isJunior ? { userId } : { memberId: id };

export const heldBy = (holder: Holder): RawBuilder<boolean> =>
  'userId' in holder ? sql`user_id = ${holder.userId}` : sql`member_id = ${holder.memberId}`;

async function statusIn({ db }: Tx, eventId: string, holder: Holder): Promise<SeatStatus | undefined> {
  const place = await db
    .selectFrom('eventParticipants')
    .select('status')
    .where('eventId', '=', eventId)
    .where(heldBy(holder))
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

/** Puts the holder at the end of the line. */
async function setStatus(
  { db, now }: Tx,
  eventId: string,
  holder: Holder,
  status: SeatStatus,
): Promise<void> {
  await db.deleteFrom('eventParticipants').where('eventId', '=', eventId).where(heldBy(holder)).execute();
  await db
    .insertInto('eventParticipants')
    .values({ eventId, ...holder, status, joinedAt: now })
    .execute();
}

export function requireRepliesOpen(event: EventRow, now: Date): void {
  if ((replyDeadline(event) ?? event.endsAt) <= now)
    throw conflict('replies_closed', "Replies have closed. Ask the club's staff to add you.");
}

/** Seats or queues the holder in a locked event, if `admit` lets a newcomer in. True when that took a seat. */
export async function takePlace(
  tx: Tx,
  event: EventRow,
  holder: Holder,
  admit: () => unknown,
): Promise<boolean> {
  const before = await statusIn(tx, event.id, holder);
  if (before === 'joined' || before === 'waitlist') return false;
  await admit();
  const status = event.joinedCount < event.capacity ? 'joined' : 'waitlist';
  await setStatus(tx, event.id, holder, status);
  await adjustCount(tx, event.id, status, 1);
  if (status === 'joined') await syncThread(tx, event);
  return status === 'joined';
}

/** A club's owner hears of tasters, and not of every member's reply. */
async function tellHost(
  tx: Tx,
  event: EventRow,
  kind: 'event_joined' | 'event_left',
  actorId: string,
): Promise<void> {
  if (event.clubId && (await findClub(tx, actorId, event.clubId)).role) return;
  await notify(tx, [{ userId: event.hostId, kind, actorId, subject: event }]);
}

export async function joinEvent(tx: Tx, userId: string, eventId: string): Promise<void> {
  const event = await lockEvent(tx, userId, eventId);
  if (event.hostId === userId && !event.clubId)
    throw conflict('host_cannot_join', "You're the host, so you already have a spot.");
  requireScheduled(event, tx.now);
  const seated = await takePlace(tx, event, { userId }, () => {
    requireRepliesOpen(event, tx.now);
    return throttle(tx, JOINS, userId);
  });
  if (seated) await tellHost(tx, event, 'event_joined', userId);
}

/** Takes someone out of a locked event and passes their seat on. True when they held a seat. */
export async function giveUpPlace(tx: Tx, eventId: string, holder: Holder): Promise<boolean> {
  const status = await statusIn(tx, eventId, holder);
  if (status !== 'joined' && status !== 'waitlist') return false;
  await tx.db
    .updateTable('eventParticipants')
    .set({ status: 'left' })
    .where('eventId', '=', eventId)
    .where(heldBy(holder))
    .execute();
  const event = await adjustCount(tx, eventId, status, -1);
  await promoteFromWaitlist(tx, event);
  await syncThread(tx, event);
  return status === 'joined';
}

/** Says no, also without having said yes. */
export async function decline(tx: Tx, eventId: string, holder: Holder): Promise<void> {
  await giveUpPlace(tx, eventId, holder);
  await setStatus(tx, eventId, holder, 'left');
}

export async function leaveEvent(tx: Tx, userId: string, eventId: string): Promise<void> {
  const event = await lockEvent(tx, userId, eventId);
  if (event.hostId === userId && !event.clubId)
    throw conflict('host_cannot_leave', "You're the host. Cancel the event instead.");
  if (!event.cancelledAt) requireScheduled(event, tx.now);
  if ((await giveUpPlace(tx, eventId, { userId })) && eventStatus(event, tx.now) === 'scheduled')
    await tellHost(tx, event, 'event_left', userId);
}

/** After a block, neither person keeps a place in a coming event that the other hosts. Members keep theirs in their club's sessions. */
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
    .select(['eventId', 'userId', 'clubId'])
    .$narrowType<{ userId: string }>()
    .where('userId', 'in', [oneId, otherId])
    .where('hostId', 'in', [oneId, otherId])
    .where('status', 'in', ['joined', 'waitlist'])
    .where('endsAt', '>', tx.now)
    .execute();
  for (const { eventId, userId, clubId } of places)
    if (!clubId || !(await findClub(tx, userId, clubId)).role) await giveUpPlace(tx, eventId, { userId });
}
