import { type EventFacts, type EventSummary, eventStatus, type SeatStatus } from '@fieldday/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import type { DB } from '../../platform/db/tables.generated';
import { people, presentPerson } from '../accounts';
import { holdsPlan } from '../billing';
import { type BadgeRow, badgeOf, presentBadge } from '../clubs';
import type { EventRow } from './access';

const FACTS = [
  'id',
  'title',
  'sports',
  'startsAt',
  'endsAt',
  'timeZone',
  'lat',
  'lng',
  'placeName',
  'capacity',
  'joinedCount',
  'waitlistCount',
  'level',
  'wanted',
  'priceNote',
  'visibility',
  'repeatWeeks',
  'repeatWeekdays',
  'cancelledAt',
] as const;

type FactsRow = Pick<EventRow, (typeof FACTS)[number]>;

interface SummaryRow extends FactsRow {
  hostId: string;
  isPro: boolean;
  displayName: string;
  avatarKey: string | null;
  myStatus: SeatStatus | null;
  club: BadgeRow | null;
}

type Tables = DB & { mine: DB['eventParticipants'] };

/** Events with their host, and the viewer's place in each as `mine`. The caller adds who may see them. */
export function selectSummaries(
  ctx: Ctx,
  viewerId: string,
): SelectQueryBuilder<Tables, 'events' | 'mine', SummaryRow> {
  return ctx.db
    .selectFrom('events')
    .innerJoin(people('host'), 'host.id', 'hostId')
    .leftJoin('eventParticipants as mine', (join) =>
      join.onRef('mine.eventId', '=', 'events.id').on('mine.userId', '=', viewerId),
    )
    .select(FACTS.map((column) => `events.${column}` as const))
    .select(
      sql<boolean>`case when is_pro then ${holdsPlan(ctx, 'pro', 'events.hostId')} else false end`.as(
        'isPro',
      ),
    )
    .select([
      'hostId',
      'displayName',
      'avatarKey',
      'mine.status as myStatus',
      badgeOf('events.clubId').as('club'),
    ]) as unknown as ReturnType<typeof selectSummaries>;
}

export function presentFacts(row: FactsRow, now: Date): EventFacts {
  return {
    id: row.id,
    title: row.title,
    sports: row.sports,
    startsAt: row.startsAt.toISOString(),
    endsAt: row.endsAt.toISOString(),
    timeZone: row.timeZone,
    lat: row.lat,
    lng: row.lng,
    placeName: row.placeName,
    capacity: row.capacity,
    joinedCount: row.joinedCount,
    waitlistCount: row.waitlistCount,
    level: row.level,
    wanted: row.wanted,
    priceNote: row.priceNote,
    visibility: row.visibility,
    status: eventStatus(row, now),
    repeat:
      row.repeatWeeks && row.repeatWeekdays
        ? { everyWeeks: row.repeatWeeks, weekdays: row.repeatWeekdays }
        : null,
  };
}

export function presentSummary(ctx: Ctx, row: SummaryRow): EventSummary {
  const { hostId, displayName, avatarKey, myStatus, isPro } = row;
  const host = presentPerson(ctx, { id: hostId, displayName, avatarKey });
  return Object.assign(presentFacts(row, ctx.now), {
    hostId,
    host,
    myStatus,
    isPro,
    club: row.club && presentBadge(ctx, row.club),
  });
}
