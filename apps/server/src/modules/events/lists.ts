import type { EventSummary, Page } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { type Paging, pageOf, readCursor, timeCursor } from '../../platform/db/paging';
import { eventVisibleTo, findEvent } from './access';
import { presentSummary, selectSummaries } from './queries';

type When = 'upcoming' | 'past';

/** Coming events run from the soonest, past ones from the latest. */
async function inTimeOrder(
  ctx: Ctx,
  events: ReturnType<typeof selectSummaries>,
  when: When,
  paging: Paging,
): Promise<Page<EventSummary>> {
  const [direction, beyond] = when === 'upcoming' ? (['asc', '>'] as const) : (['desc', '<'] as const);
  const last = readCursor(paging, timeCursor);
  let query = events.where('endsAt', when === 'upcoming' ? '>' : '<=', ctx.now);
  if (last) query = query.where(sql`(events.starts_at, events.id)`, beyond, sql`(${last[0]}, ${last[1]})`);
  const rows = await query
    .orderBy('startsAt', direction)
    .orderBy('events.id', direction)
    .limit(paging.limit + 1)
    .execute();
  return pageOf(
    rows,
    paging,
    ({ startsAt, id }) => [startsAt, id],
    (row) => presentSummary(ctx, row),
  );
}

export function listMyEvents(
  ctx: Ctx,
  viewerId: string,
  when: When,
  paging: Paging,
): Promise<Page<EventSummary>> {
  const mine = selectSummaries(ctx, viewerId)
    .where('mine.status', '<>', 'left')
    .where(eventVisibleTo(viewerId));
  return inTimeOrder(ctx, mine, when, paging);
}

export async function listDates(
  ctx: Ctx,
  viewerId: string,
  eventId: string,
  paging: Paging,
): Promise<Page<EventSummary>> {
  const { seriesId } = await findEvent(ctx, viewerId, eventId);
  const dates = selectSummaries(ctx, viewerId)
    .where(seriesId ? 'seriesId' : 'events.id', '=', seriesId ?? eventId)
    .where(eventVisibleTo(viewerId));
  return inTimeOrder(ctx, dates, 'upcoming', paging);
}
