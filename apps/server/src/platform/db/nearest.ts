import { boxAround, type LatLng } from '@fieldday/core';
import { type Expression, sql } from 'kysely';
import type { Ctx } from '../context';
import { remoteness, remotenessAt } from './distance';

interface Search {
  center: LatLng;
  radiusM: number;
  from: Date;
  limit: number;
}

/** Of a map layer's candidates, those that start within reach of a place, the nearest first. */
export async function nearestStarting(
  { db }: Ctx,
  candidates: Expression<unknown>,
  { center, radiusM, from, limit }: Search,
): Promise<{ id: string; startsAt: Date }[]> {
  const { south, north } = boxAround(center, radiusM);
  const { rows } = await sql<{ id: string; startsAt: Date }>`
    select id, starts_at from (${candidates}) as candidate
    where cell between map_cell(${south}, -180) and map_cell(${north}, 180)
      and ${remoteness(center)} <= ${remotenessAt(radiusM)} and starts_at >= ${from}
    order by ${remoteness(center)}, id limit ${limit}`.execute(db);
  return rows;
}
