import type { Records, Sport } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { EFFORT_DISTANCES } from './tracks/splits';

export async function personalRecords(
  { db }: Ctx,
  userId: string,
  wanted: Sport | undefined,
): Promise<Records> {
  const counted = db.selectFrom('activities').where('userId', '=', userId).where('duplicateOf', 'is', null);
  const sports = (
    await counted.select('sport').groupBy('sport').orderBy(sql`count(*)`, 'desc').orderBy('sport').execute()
  ).map(({ sport }) => sport);
  const sport = wanted ?? sports[0];
  if (!sport)
    return { sports, sport: null, distanceM: null, durationSec: null, ascentM: null, bestEfforts: [] };

  const most = async (column: 'distanceM' | 'durationSec' | 'ascentM'): Promise<Records['distanceM']> => {
    const best = await counted
      .select(['id', 'startedAt', sql<number>`${sql.ref(column)}`.as('value')])
      .where('sport', '=', sport)
      .where(column, '>', 0)
      .orderBy(column, 'desc')
      .orderBy('startedAt')
      .limit(1)
      .executeTakeFirst();
    return best ? { activityId: best.id, startedAt: best.startedAt.toISOString(), value: best.value } : null;
  };
  const efforts = sql<{ distanceM: number; durationSec: number; activityId: string; startedAt: Date }>`
    select best.* from unnest(${EFFORT_DISTANCES}::float8[]) as wanted (distance_m), lateral (
      select e.distance_m, e.duration_sec, e.activity_id, a.started_at
      from best_efforts e join activities a on a.id = e.activity_id and a.duplicate_of is null
      where e.user_id = ${userId} and e.sport = ${sport} and e.distance_m = wanted.distance_m
      order by e.duration_sec limit 1
    ) as best order by best.distance_m`;
  const [distanceM, durationSec, ascentM, { rows }] = await Promise.all([
    most('distanceM'),
    most('durationSec'),
    most('ascentM'),
    efforts.execute(db),
  ]);
  return {
    sports,
    sport,
    distanceM,
    durationSec,
    ascentM,
    bestEfforts: rows.map((row) => ({ ...row, startedAt: row.startedAt.toISOString() })),
  };
}
