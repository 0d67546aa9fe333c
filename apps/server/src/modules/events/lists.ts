import type { EventSummary, Page } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { type Paging, pageOf, readCursor, timeCursor } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import { clubsOf } from '../clubs';
import { eventVisibleTo, findEvent } from './access';
import { selectSummaries } from './queries';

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
    ({ summary }) => [summary.startsAt, summary.id],
    ({ summary }) => summary,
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
    .where(sql<boolean>`${when === 'upcoming' ? sql`event_ends_at >` : sql`event_starts_at <`} ${ctx.now}`)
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

const visibleAmong = prepared((ctx, { viewerId, ids }: { viewerId: string; ids: string[] }) =>
  selectSummaries(ctx, viewerId).where('events.id', '=', anyOf(ids)).where(eventVisibleTo(viewerId)),
);

/** For showing events inside other records: those of these that the viewer may see. */
export async function loadEvents(
  ctx: Ctx,
  viewerId: string,
  ids: string[],
): Promise<Map<string, EventSummary>> {
  if (ids.length === 0) return new Map();
  const rows = await visibleAmong.rows(ctx, { viewerId, ids });
  return new Map(rows.map(({ summary }) => [summary.id, summary]));
}

/** People who have a seat in one of the viewer's latest events, as `id`, with one such event's `title`. */
export function playedWith(viewerId: string): RawBuilder<{ id: string; title: string }> {
  return sql`(
    select distinct on (other.user_id) other.user_id as id, title
    from (select event_id from event_participants where user_id = ${viewerId} and status in ('host', 'joined') order by turn desc limit 30) as mine
    join events on events.id = mine.event_id and ${eventVisibleTo(viewerId)} and (club_id is null or club_id in ${clubsOf(viewerId)})
    join event_participants other on other.event_id = mine.event_id and other.status in ('host', 'joined')
    order by other.user_id, starts_at
  )`;
}
