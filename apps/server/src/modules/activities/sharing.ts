import { dayIn, invalid, notFound, type SharedActivity, type SharedActivityDetail } from '@fieldday/core';
import { sql } from 'kysely';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { asJson } from '../../platform/db/json';
import type { Job } from '../../platform/jobs';
import { timeZones } from '../accounts';
import { lockActivities } from './access';
import type { Salt } from './tracks/hiding';
import { inWorker } from './workers';

/** Kept from its first use, to outlast the signing key: cuts on two grids would tell more than either. */
async function saltOf({ db, signer }: Tx, userId: string): Promise<Salt> {
  const { seed } = await db
    .insertInto('routeGrids')
    .values({ userId, seed: signer.sign('route grid', userId) })
    .onConflict((known) => known.column('userId').doUpdateSet({ userId }))
    .returning('seed')
    .executeTakeFirstOrThrow();
  const secret = Buffer.from(seed, 'base64url');
  return [secret.readUInt32BE(0) / 2 ** 32, secret.readUInt32BE(4) / 2 ** 32];
}

/** Works out what others may see of one route that still lacks it. False when none does. */
async function hideNext(tx: Tx, userId: string, only?: string): Promise<boolean> {
  await lockActivities(tx, userId);
  let query = tx.db
    .selectFrom('activities')
    .innerJoin('tracks', 'activityId', 'id')
    .select(['id', 'sport', 'points', sql<boolean>`(view ->> 'isVirtual')::boolean`.as('isVirtual')])
    .where('userId', '=', userId)
    .where('sharesRoute', '=', true)
    .where('sharedSummary', 'is', null);
  if (only) query = query.where('id', '=', only);
  const track = await query.limit(1).executeTakeFirst();
  if (!track) return false;
  const zones = await tx.db
    .selectFrom('privacyZones')
    .select(['lat', 'lng', 'radiusM'])
    .where('userId', '=', userId)
    .execute();
  const { summary, view } = await inWorker('shareTrack', { ...track, zones, salt: await saltOf(tx, userId) });
  await tx.db
    .updateTable('tracks')
    .set({ sharedSummary: asJson(summary), sharedView: asJson(view) })
    .where('activityId', '=', track.id)
    .execute();
  return true;
}

export const hideSharedRoutes: Job<{ userId: string }> = {
  name: 'hide-shared-routes',
  async run(ctx, { userId }) {
    while (await transact(ctx, (tx) => hideNext(tx, userId)));
  },
};

/** After a change of privacy zones. Each route disappears at once, and comes back cut anew. */
export async function withdrawSharedRoutes(tx: Tx, userId: string): Promise<void> {
  await tx.db
    .updateTable('tracks')
    .set({ sharedSummary: null, sharedView: null })
    .where('sharedSummary', 'is not', null)
    .where('activityId', 'in', tx.db.selectFrom('activities').select('id').where('userId', '=', userId))
    .execute();
  await tx.jobs.enqueue(tx, hideSharedRoutes, { userId });
}

/**
 * The choice holds for all of an activity's posts: whole figures beside those of the visible part
 * would tell how long the hidden part is.
 */
export async function shareActivity(tx: Tx, userId: string, id: string, showRoute: boolean): Promise<void> {
  await lockActivities(tx, userId);
  const hasRoute = sql<boolean>`exists (select from tracks where activity_id = id and json_array_length(sketch) > 0)`;
  const shared = await tx.db
    .updateTable('activities')
    .set({ sharesRoute: showRoute ? hasRoute : false })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .returning('id')
    .executeTakeFirst();
  if (!shared) throw invalid({ activityId: 'Choose an activity of your own.' });
  await hideNext(tx, userId, id);
}

const NOT_YET = { durationSec: null, distanceM: null, ascentM: null, sketch: [] };

/** For ids that stand in posts which the viewer may see. Nothing tells the time of day. */
export async function loadSharedActivities(ctx: Ctx, ids: string[]): Promise<Map<string, SharedActivity>> {
  if (ids.length === 0) return new Map();
  const rows = await ctx.db
    .selectFrom('activities')
    .innerJoin(timeZones, 'zone.userId', 'activities.userId')
    .leftJoin('tracks', 'activityId', 'id')
    .select([
      'id',
      'sport',
      'title',
      'startedAt',
      'timeZone',
      'sharesRoute',
      'sharedSummary',
      'durationSec',
      'distanceM',
      'ascentM',
    ])
    .where('id', '=', anyOf(ids))
    .execute();
  return new Map(
    rows.map(({ id, sport, title, startedAt, timeZone, sharesRoute, sharedSummary, ...whole }) => [
      id,
      {
        id,
        sport,
        title,
        day: dayIn(timeZone, startedAt),
        hasRoute: sharesRoute,
        ...(sharesRoute ? (sharedSummary ?? NOT_YET) : { ...whole, sketch: [] }),
      },
    ]),
  );
}

export async function getSharedActivity(ctx: Ctx, id: string | null): Promise<SharedActivityDetail> {
  const activity = id && (await loadSharedActivities(ctx, [id])).get(id);
  if (!activity) throw notFound('activity');
  const track = await ctx.db
    .selectFrom('tracks')
    .select('sharedView')
    .where('activityId', '=', activity.id)
    .executeTakeFirst();
  return { ...activity, track: (activity.hasRoute && track?.sharedView) || null };
}
