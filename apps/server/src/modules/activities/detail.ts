import { type ActivityDetail, notFound, sumOf, type TrackView, ZONE_FLOORS } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { loadMedia } from '../media';
import { maySeeActivity } from './access';
import { presentFor, selectActivities } from './queries';
import { maxHeartRateOf } from './settings';

function zoneSecOf(heartRateSec: [number, number][], maxHr: number): number[] {
  if (heartRateSec.length === 0) return [];
  const zoneOf = (rate: number): number =>
    ZONE_FLOORS.filter((floor) => rate >= Math.round(floor * maxHr)).length;
  return [0, 1, 2, 3, 4].map((zone) =>
    Math.round(sumOf(heartRateSec, ([rate, sec]) => (zoneOf(rate) === zone ? sec : 0))),
  );
}

const withoutPlaces = (view: TrackView): TrackView => ({
  ...view,
  lines: [],
  series: { ...view.series, lat: [], lng: [] },
});

export async function getActivity(ctx: Ctx, viewerId: string, id: string): Promise<ActivityDetail> {
  const row =
    (await maySeeActivity(ctx, viewerId, id)) &&
    (await selectActivities(ctx).select(['notes', 'sharesRoute']).where('id', '=', id).executeTakeFirst());
  if (!row) throw notFound('activity');
  const isRecord = sql<boolean>`not exists (
    select from best_efforts other join activities on activities.id = other.activity_id and duplicate_of is null
    where (other.user_id, other.sport, other.distance_m) = (best_efforts.user_id, best_efforts.sport, best_efforts.distance_m)
      and other.duration_sec < best_efforts.duration_sec
  )`;
  const [track, bestEfforts, copies, photosOf, maxHr] = await Promise.all([
    ctx.db
      .selectFrom('tracks')
      .select(['view', 'heartRateSec'])
      .where('activityId', '=', id)
      .executeTakeFirst(),
    ctx.db
      .selectFrom('bestEfforts')
      .select(['distanceM', 'durationSec', isRecord.as('isRecord')])
      .where('activityId', '=', id)
      .orderBy('distanceM')
      .execute(),
    selectActivities(ctx).where('duplicateOf', '=', id).orderBy('id').limit(20).execute(),
    loadMedia(ctx, viewerId, [id]),
    maxHeartRateOf(ctx, row.userId),
  ]);
  return {
    ...presentFor(viewerId, row),
    notes: row.notes,
    sharesRoute: row.sharesRoute,
    photos: photosOf(id),
    track: track ? (row.userId === viewerId ? track.view : withoutPlaces(track.view)) : null,
    zoneSec: zoneSecOf(track?.heartRateSec ?? [], maxHr),
    bestEfforts: bestEfforts.map((effort) => ({ ...effort, isRecord: effort.isRecord && !row.duplicateOf })),
    copies: copies.map((copy) => presentFor(viewerId, copy)),
  };
}
