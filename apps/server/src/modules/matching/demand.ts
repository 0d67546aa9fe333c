import {
  boxAround,
  coarsen,
  type Demand,
  hasSlot,
  type LatLng,
  type Level,
  MAX_WISH_RADIUS_M,
  nextTimeOf,
  SLOTS,
  type Sport,
  type WishArea,
} from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { cellRuns } from '../../platform/db/cells';
import type { MapLayer } from '../../platform/map-layer';
import { visibleTo } from '../accounts';
import { hasGameComing } from '../events';
import { timeZoneAt } from '../places';
import { AREA_KM, reaches } from './fit';

const ofOthers = ({ now }: Ctx, viewerId: string): RawBuilder<boolean> =>
  sql`(expires_at > ${now} and user_id <> ${viewerId} and ${visibleTo(viewerId, 'userId')})`;

const AREA_ID = sql<string>`cell || ' ' || area_lat || ' ' || area_lng`;

export const wishLayer: MapLayer<WishArea> = {
  candidates: (ctx, viewerId, { sports, level }) =>
    ctx.db
      .selectFrom('wishes')
      .select([
        AREA_ID.as('id'),
        'areaLat as lat',
        'areaLng as lng',
        'cell',
        sql<Date | null>`null::timestamptz`.as('startsAt'),
      ])
      .where(ofOthers(ctx, viewerId))
      .$if(sports !== undefined, (query) => query.where('sport', '=', anyOf(sports ?? [])))
      .$if(level !== undefined && level !== 'any', (query) =>
        query.where('level', 'in', ['any', level ?? 'any']),
      )
      .groupBy(['cell', 'areaLat', 'areaLng']),

  load: (ctx, viewerId, ids) =>
    ctx.db
      .selectFrom('wishes')
      .select([
        AREA_ID.as('id'),
        'areaLat as lat',
        'areaLng as lng',
        sql<Sport[]>`array_agg(distinct sport)`.as('sports'),
        sql<number>`count(distinct user_id)`.as('count'),
      ])
      .where('cell', '=', anyOf(ids.map((id) => Number.parseInt(id, 10))))
      .where(AREA_ID, '=', anyOf(ids))
      .where(ofOthers(ctx, viewerId))
      .groupBy(['cell', 'areaLat', 'areaLng'])
      .execute(),
};

/** Both the place and the wishes are taken at the middle of their areas, so that asking from many places shows no more than the map does. */
export async function demandAround(ctx: Ctx, viewerId: string, place: LatLng): Promise<Demand[]> {
  const area = coarsen(place, AREA_KM);
  const { rows } = await sql<{ sport: Sport; level: Level; slots: number[] }>`
    select sport, mode() within group (order by level) as level, array_agg(slots) as slots from (
      select sport, min(level) as level, bit_or(slots) as slots
      from unnest(${cellRuns(boxAround(area, MAX_WISH_RADIUS_M))}::int4multirange) as run,
      lateral (select user_id, sport, level, slots, radius_m, expires_at, area_lat as lat, area_lng as lng from wishes
        where cell >= lower(run) and cell < upper(run) offset 0) as wishes
      where ${reaches(ctx, area)} and ${ofOthers(ctx, viewerId)} and not ${hasGameComing(ctx, 'wishes.userId', 'wishes.sport')}
      group by sport, user_id
    ) as people group by sport order by count(*) desc, sport`.execute(ctx.db);
  const timeZone = timeZoneAt(area);
  return rows.map(({ sport, level, slots }) => {
    const free = SLOTS.map((slot) => slots.filter((bits) => hasSlot(bits, slot)).length);
    const freeCount = Math.max(...free);
    return {
      id: sport,
      sport,
      level,
      count: slots.length,
      freeCount,
      timeZone,
      startsAt: nextTimeOf(free.lastIndexOf(freeCount), timeZone, ctx.now).toISOString(),
    };
  });
}
