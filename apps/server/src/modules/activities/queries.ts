import {
  type Activity,
  type ActivityFilter,
  addDays,
  instantOf,
  type Lines,
  type Page,
} from '@fieldday/core';
import { type SelectQueryBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { pageOf, readCursor, timeCursor } from '../../platform/db/paging';
import type { DB } from '../../platform/db/tables.generated';
import { timeZoneOf } from '../accounts';
import { athleteFor } from '../coach-links';

type Row = Omit<Activity, 'startedAt' | 'sketch'> & { startedAt: Date; sketch: Lines | null };

export function selectActivities({ db }: Ctx): SelectQueryBuilder<DB, 'activities', Row> {
  return db
    .selectFrom('activities')
    .select([
      'id',
      'userId',
      'sport',
      'title',
      'startedAt',
      'durationSec',
      'elapsedSec',
      'movingSec',
      'distanceM',
      'ascentM',
    ])
    .select(['calories', 'steps', 'avgHr', 'effort', 'load', 'source', 'healthUuid', 'gearId', 'duplicateOf'])
    .select(sql<Lines | null>`(select sketch from tracks where activity_id = activities.id)`.as('sketch'));
}

const presentActivity = (row: Row): Activity => ({
  ...row,
  startedAt: row.startedAt.toISOString(),
  sketch: row.sketch ?? [],
});

/** A coach sees what a client did, and never where. */
export const presentFor = (viewerId: string, row: Row): Activity =>
  presentActivity(row.userId === viewerId ? row : { ...row, sketch: null });

export async function loadActivities(ctx: Ctx, ids: string[]): Promise<Activity[]> {
  const rows = await selectActivities(ctx).where('id', '=', anyOf(ids)).orderBy('startedAt').execute();
  return rows.map(presentActivity);
}

export async function loadActivity(ctx: Ctx, id: string): Promise<Activity> {
  return presentActivity(await selectActivities(ctx).where('id', '=', id).executeTakeFirstOrThrow());
}

export async function listActivities(
  ctx: Ctx,
  viewerId: string,
  filter: ActivityFilter,
): Promise<Page<Activity>> {
  const userId = await athleteFor(ctx, viewerId, filter.userId);
  const { sport, q, from, to, gearId, only } = filter;
  const before = readCursor(filter, timeCursor);
  const zone = from || to ? await timeZoneOf(ctx, userId) : 'utc';
  let query = selectActivities(ctx)
    .where('userId', '=', userId)
    .where('duplicateOf', only === 'counted' ? 'is' : 'is not', null);
  if (sport) query = query.where('sport', '=', sport);
  if (gearId) query = query.where('gearId', '=', gearId);
  if (q) query = query.where(sql<boolean>`strpos(lower(title), lower(${q.trim().replaceAll('\0', '')})) > 0`);
  if (from) query = query.where('startedAt', '>=', instantOf(zone, from));
  if (to) query = query.where('startedAt', '<', instantOf(zone, addDays(to, 1)));
  if (before) query = query.where(sql<boolean>`(started_at, id) < (${before[0]}, ${before[1]})`);
  const rows = await query
    .orderBy('startedAt', 'desc')
    .orderBy('id', 'desc')
    .limit(filter.limit + 1)
    .execute();
  return pageOf(
    rows,
    filter,
    ({ startedAt, id }) => [startedAt, id],
    (row) => presentFor(viewerId, row),
  );
}
