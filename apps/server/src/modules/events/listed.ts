import { type Level, LINGER_MS, type Sport, type Wanted } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { LISTED } from './map-layer';

/** What a map's filters ask of an event. Times are in whole seconds, rounded so that it lasts no shorter. */
export interface ListedEvent {
  id: string;
  lat: number;
  lng: number;
  startsAt: number;
  endsAt: number;
  previousEndsAt: number;
  sports: Sport[];
  level: Level;
  wanted: Wanted[];
}

const BATCH = 2000;
const NO_CELL = 2 ** 31 - 1;

const TIMES = sql`floor(date_part('epoch', starts_at)) as "startsAt", ceil(date_part('epoch', ends_at)) as "endsAt",
  coalesce(ceil(date_part('epoch', previous_ends_at)), 0) as "previousEndsAt"`;

async function listedEvents({ db, now }: Ctx, chosen: RawBuilder<unknown>): Promise<ListedEvent[]> {
  // As one JSON value, which Node reads several times faster than rows.
  const { rows } = await sql<{ events: ListedEvent[] | null }>`
    select json_agg(listed) as events from (
      select id, lat, lng, sports, level, wanted, ${TIMES}
      from events where ${LISTED} and ends_at > ${new Date(now.getTime() - LINGER_MS)} and ${chosen}
    ) as listed`.execute(db);
  return rows[0]?.events ?? [];
}

export const listedEventsAmong = (ctx: Ctx, ids: string[]): Promise<ListedEvent[]> =>
  listedEvents(ctx, sql`id = ${anyOf(ids)}`);

export async function* allListedEvents(ctx: Ctx): AsyncGenerator<ListedEvent[]> {
  for (let after = -1; after < NO_CELL; ) {
    const { rows } = await sql<{ cell: number }>`
      select cell from events where ${LISTED} and cell > ${after} order by cell offset ${sql.lit(BATCH)} limit 1`.execute(
      ctx.db,
    );
    const last = rows[0]?.cell ?? NO_CELL;
    yield await listedEvents(ctx, sql`cell > ${after} and cell <= ${last}`);
    after = last;
  }
}
