import { boxAround, type LatLng, type Level, type Sport } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { cellRuns } from '../../platform/db/cells';
import { remoteness, remotenessAt } from '../../platform/db/distance';
import { listedFor } from './map-layer';

export interface Search {
  center: LatLng;
  radiusM: number;
  sports: Sport[];
  level: Level;
}

interface Start {
  id: string;
  startsAt: Date;
}

/** For each search, the listed events that start between two times, the nearest first. Where searches overlap, the area is read once. */
export async function nearestStarting(
  ctx: Ctx,
  viewerId: string,
  searches: Search[],
  { from, to, limit }: { from: Date; to: Date; limit: number },
): Promise<Start[][]> {
  if (searches.length === 0) return [];
  const candidates = listedFor(ctx, viewerId, {
    sports: searches.flatMap(({ sports }) => sports),
    from: from.toISOString(),
    to: to.toISOString(),
  }).select(['sports', 'level']);
  const runs = cellRuns(...searches.map(({ center, radiusM }) => boxAround(center, radiusM)));
  const parts = searches.map(
    ({ center, radiusM, sports, level }, n) => sql`(
      select ${sql.lit(n)} as search, * from (
        select id, starts_at, ${remoteness(center)} as remoteness from hits
        where sports && ${sports} and (${level} = 'any' or level in (${level}, 'any'))
      ) as hit where remoteness <= ${remotenessAt(radiusM)} order by remoteness, id limit ${limit}
    )`,
  );
  const { rows } = await sql<Start & { search: number }>`
    with hits as materialized (
      select hit.* from unnest(${runs}::int4multirange) as run, lateral (
        select * from ${candidates} as candidate where cell >= lower(run) and cell < upper(run) and starts_at >= ${from} offset 0
      ) as hit
    )
    select * from (${sql.join(parts, sql` union all `)}) as found order by remoteness, id`.execute(ctx.db);
  return searches.map((_, n) => rows.filter(({ search }) => search === n));
}
