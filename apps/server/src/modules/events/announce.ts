import type { NotificationKind } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { type Notice, notify } from '../notifications';
import type { EventRow } from './access';
import { tellClub } from './sessions/news';

/** Tells everyone who joined or waits for any of these dates, once, naming the first that is theirs. Of a session, all who are invited hear too. */
export async function announce(
  tx: Tx,
  kind: NotificationKind,
  dates: EventRow[],
  actorId?: string,
): Promise<void> {
  const clubId = dates[0]?.clubId;
  if (clubId) return tellClub(tx, clubId, { kind, eventIds: dates.map(({ id }) => id), actorId });
  const places = await tx.db
    .selectFrom('eventParticipants')
    .innerJoin('events', 'events.id', 'eventId')
    .select(['userId', 'id', 'title', 'startsAt'])
    .$narrowType<{ userId: string }>()
    .where('eventId', '=', anyOf(dates.map(({ id }) => id)))
    .where('status', 'in', ['joined', 'waitlist'])
    .orderBy('startsAt')
    .execute();
  const notices = new Map<string, Notice & { count: number }>();
  for (const { userId, ...subject } of places) {
    const notice = notices.get(userId) ?? { userId, kind, actorId, subject, count: 0 };
    notice.count += 1;
    notices.set(userId, notice);
  }
  await notify(tx, [...notices.values()]);
}
