import { ApiError, type RoutePoint, segmentsOf } from '@fieldday/core';
import { type ActivityFile, type ReadActivity, readActivities } from './files/read';
import { type ListedActivity, readStravaList } from './files/strava-list';
import { prepareTrack, type Recording } from './tracks/prepare';

// Work that grows with the length of a track or a file, and so stays off the event loop.

export { writeGpx } from './tracks/gpx-writer';
export { shareTrack } from './tracks/hiding';

/** An error loses its fields on the way out of a worker. */
export type Refusable<Result> = { result: Result } | { refusal: ConstructorParameters<typeof ApiError> };

async function refusable<Result>(work: () => Result | Promise<Result>): Promise<Refusable<Result>> {
  try {
    return { result: await work() };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: [error.status, error.code, error.message, error.fields] };
  }
}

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
