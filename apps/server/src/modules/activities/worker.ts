import { type BestEffort, type RoutePoint, type Sport, segmentsOf } from '@fieldday/core';
import { type Refusable, refusable } from '../../platform/refusals';
import { type ActivityFile, type ReadActivity, readActivities } from './files/read';
import { type ListedActivity, readStravaList } from './files/strava-list';
import { readWorkoutHistory } from './files/workout-history';
import { unpackTrack } from './tracks/codec';
import { prepareTrack, type Recording } from './tracks/prepare';

// Work that grows with the length of a track or a file, and so stays off the event loop.

export { writeGpx } from './tracks/gpx-writer';
export { shareTrack } from './tracks/hiding';

export const readFile = (file: ActivityFile): Promise<Refusable<ReadActivity[]>> =>
  refusable(() => readActivities(file));

export const readList = (bytes: Uint8Array): Promise<Refusable<ListedActivity[]>> =>
  refusable(() => readStravaList(bytes));

export function prepareRoute({
  route,
  resumedAt,
  ...recording
}: Omit<Recording, 'segments'> & { route: RoutePoint[]; resumedAt: number[] }): ReturnType<
  typeof prepareTrack
> {
  return prepareTrack({ ...recording, segments: segmentsOf(route, resumedAt) });
}

export const readWorkouts = (
  file: Parameters<typeof readWorkoutHistory>[0],
): Promise<Refusable<ReturnType<typeof readWorkoutHistory>>> => refusable(() => readWorkoutHistory(file));

export function effortsAs({
  points,
  sport,
  distanceM,
}: {
  points: Uint8Array;
  sport: Sport;
  distanceM: number | null;
}): BestEffort[] {
  return (
    prepareTrack({ sport, segments: unpackTrack(points), totals: { distanceM } }).track?.bestEfforts ?? []
  );
}
