import { type EventFacts, type EventSummary, eventStatus, type SeatStatus } from '@fieldday/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { isoTime, jsonRow } from '../../platform/db/json';
import type { DB } from '../../platform/db/tables.generated';
import { people, presentPerson } from '../accounts';
import { holdsPlan } from '../billing';
import { type BadgeRow, badgeOf, presentBadge } from '../clubs';
import type { EventRow } from './access';

const PLAIN = [
  'id',
  'title',
  'sports',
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
] as const;

type Plain = Pick<EventRow, (typeof PLAIN)[number]>;

interface Facts extends Plain {
  startsAt: string;
  endsAt: string;
  cancelledAt: Date | string | null;
}

interface Summary extends Facts {
  hostId: string;
  isPro: boolean;
  displayName: string;
  avatarKey: string | null;
  myStatus: SeatStatus | null;
  club: BadgeRow | null;
}

interface SummaryRow {
  summary: Summary;
}

const PLAIN_COLUMNS = Object.fromEntries(PLAIN.map((name) => [name, `events.${name}`])) as Record<
  keyof Plain,
  string
>;

type Tables = DB & { mine: DB['eventParticipants'] };

/** Events with their host, and the viewer's place in each as `mine`. The caller adds who may see them. */
export function selectSummaries(
  ctx: Ctx,
  viewerId: string,
): SelectQueryBuilder<Tables, 'events' | 'mine', SummaryRow> {
  const summary = jsonRow<Summary>(
    {
      ...PLAIN_COLUMNS,
      startsAt: isoTime('events.startsAt'),
      endsAt: isoTime('events.endsAt'),
      cancelledAt: 'events.cancelledAt',
      hostId: 'events.hostId',
      isPro: sql`case when events.is_pro then ${holdsPlan(ctx, 'pro', 'events.hostId')} else false end`,
      displayName: 'host.displayName',
      avatarKey: 'host.avatarKey',
      myStatus: 'mine.status',
      club: badgeOf('events.clubId'),
    },
    sql`from ${people('host')} where host.id = events.host_id`,
  );
  return ctx.db
    .selectFrom('events')
    .leftJoin('eventParticipants as mine', (join) =>
      join.onRef('mine.eventId', '=', 'events.id').on('mine.userId', '=', viewerId),
    )
    .select(summary.as('summary')) as unknown as ReturnType<typeof selectSummaries>;
}

function factsOf(row: Facts, now: Date): EventFacts {
  return {
    id: row.id,
    title: row.title,
    sports: row.sports,
    startsAt: row.startsAt,
    endsAt: row.endsAt,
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
    status: eventStatus(
      {
        cancelledAt: row.cancelledAt === null ? null : new Date(row.cancelledAt),
        endsAt: new Date(row.endsAt),
      },
      now,
    ),
    repeat:
      row.repeatWeeks && row.repeatWeekdays
        ? { everyWeeks: row.repeatWeeks, weekdays: row.repeatWeekdays }
        : null,
  };
}

export const presentFacts = (
  row: Plain & Pick<EventRow, 'startsAt' | 'endsAt' | 'cancelledAt'>,
  now: Date,
): EventFacts =>
  factsOf({ ...row, startsAt: row.startsAt.toISOString(), endsAt: row.endsAt.toISOString() }, now);

export function presentSummary(ctx: Ctx, { summary: row }: SummaryRow): EventSummary {
  const { hostId, displayName, avatarKey, myStatus, isPro } = row;
  const host = presentPerson(ctx, { id: hostId, displayName, avatarKey });
  return Object.assign(factsOf(row, ctx.now), {
    hostId,
    host,
    myStatus,
    isPro,
    club: row.club && presentBadge(ctx, row.club),
  });
}
