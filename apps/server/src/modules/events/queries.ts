import type { EventFacts, EventSummary } from '@fieldday/core';
import { type RawBuilder, type SelectQueryBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { isoTime, type JsonFields, jsonRow } from '../../platform/db/json';
import type { DB } from '../../platform/db/tables.generated';
import { people, personJson } from '../accounts';
import { holdsPlan } from '../billing';
import { badgeOf } from '../clubs';

const factFields = ({ now }: Ctx): JsonFields<EventFacts> => ({
  id: 'events.id',
  title: 'events.title',
  sports: 'events.sports',
  startsAt: isoTime('events.startsAt'),
  endsAt: isoTime('events.endsAt'),
  timeZone: 'events.timeZone',
  lat: 'events.lat',
  lng: 'events.lng',
  placeName: 'events.placeName',
  capacity: 'events.capacity',
  joinedCount: 'events.joinedCount',
  waitlistCount: 'events.waitlistCount',
  level: 'events.level',
  wanted: 'events.wanted',
  priceNote: 'events.priceNote',
  visibility: 'events.visibility',
  status: sql`case when events.cancelled_at is not null then 'cancelled' when events.ends_at <= ${now} then 'finished' else 'scheduled' end`,
  repeat: sql`case when events.repeat_weeks is not null then json_build_object('everyWeeks', events.repeat_weeks, 'weekdays', events.repeat_weekdays) end`,
});

/** What a row of `events` shows to someone who is signed out. */
export const factsJson = (ctx: Ctx): RawBuilder<EventFacts> => jsonRow<EventFacts>(factFields(ctx));

/** A row of `selectSummaries`. */
export const summaryJson = (ctx: Ctx): RawBuilder<EventSummary> =>
  jsonRow<EventSummary>(
    {
      ...factFields(ctx),
      hostId: 'events.hostId',
      host: personJson(ctx, 'host'),
      isPro: sql`case when events.is_pro then ${holdsPlan(ctx, 'pro', 'events.hostId')} else false end`,
      myStatus: 'mine.status',
      club: badgeOf(ctx, 'events.clubId'),
    },
    sql`from ${people('host')} where host.id = events.host_id`,
  );

type Tables = DB & { mine: DB['eventParticipants'] };

/** Events with their host, and the viewer's place in each as `mine`. The caller adds who may see them. */
export function selectSummaries(
  ctx: Ctx,
  viewerId: string,
): SelectQueryBuilder<Tables, 'events' | 'mine', { summary: EventSummary }> {
  return ctx.db
    .selectFrom('events')
    .leftJoin('eventParticipants as mine', (join) =>
      join.onRef('mine.eventId', '=', 'events.id').on('mine.userId', '=', viewerId),
    )
    .select(summaryJson(ctx).as('summary')) as unknown as ReturnType<typeof selectSummaries>;
}
