import { boxAround, type LatLng } from '@fieldday/core';
import { type Expression, sql } from 'kysely';
import type { Ctx } from '../context';
import { cellRuns } from './cells';
import { remoteness, remotenessAt } from './distance';

export interface Search {
  /** A map layer's. */
  candidates: Expression<unknown>;
  center: LatLng;
  radiusM: number;
  from: Date;
  limit: number;
}

interface Start {
  id: string;
  startsAt: Date;
}

/** For each search, the candidates that start within reach of its place, the nearest first. All are one statement. */
export async function nearestStarting({ db }: Ctx, searches: Search[]): Promise<Start[][]> {
  if (searches.length === 0) return [];
  const parts = searches.map(
    ({ candidates, center, radiusM, from, limit }, n) => sql`(
      select ${sql.lit(n)} as search, hit.* from unnest(${cellRuns(boxAround(center, radiusM))}::int4multirange) as run, lateral (
        select id, starts_at, ${remoteness(center)} as remoteness from ${candidates} as candidate
        where cell >= lower(run) and cell < upper(run) and starts_at >= ${from} offset 0
      ) as hit
      where remoteness <= ${remotenessAt(radiusM)} order by remoteness, id limit ${limit}
    )`,
  );
  const { rows } = await sql<Start & { search: number }>`
    select * from (${sql.join(parts, sql` union all `)}) as found order by remoteness, id`.execute(db);
  return searches.map((_, n) => rows.filter(({ search }) => search === n));
}
