import type { SeatStatus } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { loadEvents } from '../events';

export const isSeated = (seat: SeatStatus | null): boolean => seat === 'host' || seat === 'joined';

interface Link {
  sessionId: string;
  eventId: string;
  /** The person has a seat and the event is on, so it stands in for the session. */
  holds: boolean;
}

/** Nothing is stored of an event's fate: leaving, cancelling or a block is seen here, whoever caused it. */
export async function linksOf(
  ctx: Ctx,
  userId: string,
  { sessions = [], events = [] }: { sessions?: { id: string }[]; events?: { id: string }[] },
): Promise<Link[]> {
  const among = (records: { id: string }[]) => anyOf(records.map(({ id }) => id));
  const rows = await ctx.db
    .selectFrom('sessionLinks')
    .select(['sessionId', 'eventId'])
    .where('userId', '=', userId)
    .where((link) => link('sessionId', '=', among(sessions)).or('eventId', '=', among(events)))
    .execute();
  const linked = await loadEvents(
    ctx,
    userId,
    rows.map(({ eventId }) => eventId),
  );
  return rows.map((row) => {
    const event = linked.get(row.eventId);
    return { ...row, holds: event !== undefined && event.status !== 'cancelled' && isSeated(event.myStatus) };
  });
}
