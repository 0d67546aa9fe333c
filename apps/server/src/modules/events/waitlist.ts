import { eventStatus } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { notify } from '../notifications';
import type { EventRow } from './access';
import { tellClub } from './sessions/news';

/** Gives every free seat to whoever has waited longest, and tells them. The event must be locked. */
export async function promoteFromWaitlist(tx: Tx, event: EventRow): Promise<void> {
  const seats = Math.min(event.capacity - event.joinedCount, event.waitlistCount);
  if (seats === 0 || eventStatus(event, tx.now) !== 'scheduled') return;

  const longestWaiting = tx.db
    .selectFrom('eventParticipants')
    .select('turn')
    .where('eventId', '=', event.id)
    .where('status', '=', 'waitlist')
    .orderBy('turn')
    .limit(seats);
  const promoted = await tx.db
    .updateTable('eventParticipants')
    .set({ status: 'joined' })
    .where('eventId', '=', event.id)
    .where('turn', 'in', longestWaiting)
    .returning(['userId', 'memberId'])
    .execute();
  await tx.db
    .updateTable('events')
    .set({ joinedCount: event.joinedCount + seats, waitlistCount: event.waitlistCount - seats })
    .where('id', '=', event.id)
    .execute();
  const kind = 'waitlist_promoted' as const;
  await notify(
    tx,
    promoted.flatMap(({ userId }) => (userId ? { userId, kind, subject: event } : [])),
  );
  const memberIds = promoted.flatMap(({ memberId }) => memberId ?? []);
  if (event.clubId && memberIds.length > 0)
    await tellClub(tx, event.clubId, { kind, eventIds: [event.id], to: { memberIds } });
}
