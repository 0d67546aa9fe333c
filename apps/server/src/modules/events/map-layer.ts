import { type Level, LINGER_MS, type MapFilter, type Sport, type Wanted } from '@fieldday/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { prepared } from '../../platform/db/prepared';
import type { DB } from '../../platform/db/tables.generated';
import type { MapLayer, PinCandidate } from '../../platform/map-layer';
import { visibleTo } from '../accounts';
import { selectSummaries, summaryJson } from './queries';

export const LISTED = sql<boolean>`visibility = 'public' and cancelled_at is null`;

/** Which listed events a filter lets through. Each list means any of its entries. */
export interface EventWindow {
  endsAfter: Date;
  /** A series shows only its next date. */
  previousEndsBy: Date;
  startsBefore: Date | undefined;
  sports: Sport[] | undefined;
  levels: Level[] | undefined;
  wanted: Wanted[] | undefined;
}

export function windowOf(now: Date, { sports, from, to, level, wanted }: MapFilter): EventWindow {
  const orFrom = (time: number): Date => new Date(Math.max(time, from ? Date.parse(from) : 0));
  return {
    endsAfter: orFrom(now.getTime() - LINGER_MS),
    previousEndsBy: orFrom(now.getTime()),
    startsBefore: to ? new Date(to) : undefined,
    sports,
    levels: level && level !== 'any' ? [level, 'any'] : undefined,
    wanted,
  };
}

/** Every column here is in the index `events_on_map`, so a search never visits the table. */
export function listedFor(
  { db, now }: Ctx,
  viewerId: string,
  filter: MapFilter,
): SelectQueryBuilder<DB, 'events', PinCandidate> {
  const { endsAfter, previousEndsBy, startsBefore, sports, levels, wanted } = windowOf(now, filter);
  let query = db
    .selectFrom('events')
    .select(['id', 'lat', 'lng', 'cell', 'startsAt'])
    .where(LISTED)
    .where('endsAt', '>', endsAfter)
    .where((date) => date('previousEndsAt', 'is', null).or('previousEndsAt', '<=', previousEndsBy))
    .where(visibleTo(viewerId, 'hostId'));
  if (startsBefore) query = query.where('startsAt', '<', startsBefore);
  if (sports) query = query.where(sql<boolean>`sports && ${sports}`);
  if (wanted) query = query.where(sql<boolean>`wanted && ${wanted}`);
  if (levels) query = query.where('level', 'in', levels);
  return query;
}

const listedAmong = prepared((ctx, { viewerId, ids }: { viewerId: string; ids: string[] }) =>
  selectSummaries(ctx, viewerId)
    .clearSelect()
    .select(['events.id', sql<string>`${summaryJson(ctx)}::text`.as('json')])
    .where('events.id', '=', anyOf(ids))
    .where(LISTED)
    .where(visibleTo(viewerId, 'hostId')),
);

/** A map holds hundreds, which Node passes on as Postgres wrote them. */
export interface EventPin {
  id: string;
  /** An `EventSummary`. */
  json: string;
}

export const eventLayer: MapLayer<EventPin> = {
  candidates: listedFor,
  load: (ctx, viewerId, ids) => listedAmong.rows(ctx, { viewerId, ids }),
};
