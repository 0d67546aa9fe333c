import { distanceM, type LatLng } from './geo';

/** One reading. Indoors it has no position, and a planned route has no times. */
export interface TrackPoint {
  lat?: number | undefined;
  lng?: number | undefined;
  /** Seconds from the start. */
  sec?: number | undefined;
  altitude?: number | undefined;
  heartRate?: number | undefined;
  power?: number | undefined;
  cadence?: number | undefined;
  /** The device's own running total, in metres. */
  odometer?: number | undefined;
}

/** A stretch without a pause. Nothing is counted between one and the next. */
export type Segment = TrackPoint[];

export type Placed = TrackPoint & LatLng;

export const isPlaced = (point: TrackPoint): point is Placed =>
  point.lat !== undefined && point.lng !== undefined;

export const MAX_ACCURACY_M = 50;

/** iOS marks an invalid fix with a negative accuracy. */
export const isAccurate = (accuracy: number | null): boolean =>
  accuracy !== null && accuracy >= 0 && accuracy <= MAX_ACCURACY_M;

/** Fewer fixes than this between two leaps are an error, not a place where someone was. */
const SHORTEST_RUN = 5;

function speedBetween(a: Placed, b: Placed): number {
  return a.sec === undefined || b.sec === undefined ? 0 : distanceM(a, b) / Math.max(1, b.sec - a.sec);
}

/** A track that is fast throughout is of another sport, and none of its points is wild. */
function speedLimit(fixes: Placed[], topSpeed: number): number {
  if (fixes.length <= SHORTEST_RUN - 2) return topSpeed;
  const speeds = Float64Array.from(fixes.slice(1), (fix, index) =>
    speedBetween(fixes[index] as Placed, fix),
  ).sort();
  return Math.max(topSpeed, 3 * (speeds[(speeds.length - 1) >> 1] ?? 0));
}

/** Too fast out and too fast back, to nearly where it left. At either end, one step that is too fast is enough. */
function isSpike(before: Placed | undefined, fix: Placed, after: Placed | undefined, limit: number): boolean {
  if (!before || !after) return speedBetween(before ?? fix, after ?? fix) > limit;
  return (
    speedBetween(before, fix) > limit &&
    speedBetween(fix, after) > limit &&
    3 * distanceM(before, after) < distanceM(before, fix) + distanceM(fix, after)
  );
}

function splitAtLeaps(fixes: Placed[], isLeap: (a: Placed, b: Placed) => boolean): Placed[][] {
  const runs: Placed[][] = [];
  for (const fix of fixes) {
    const run = runs.at(-1);
    if (run && !isLeap(run.at(-1) as Placed, fix)) run.push(fix);
    else runs.push([fix]);
  }
  return runs;
}

/**
 * Takes the position off stale first fixes and wild points, keeping what else they measured.
 * Where a track leaps and stays there, a new segment begins.
 */
export function cleanSegment(segment: Segment, topSpeed: number): Segment[] {
  const fixes = segment.filter(isPlaced);
  const limit = speedLimit(fixes, topSpeed);
  const isLeap = (a: Placed, b: Placed): boolean => speedBetween(a, b) > 3 * limit;
  const runs = splitAtLeaps(
    fixes.filter((fix, index) => !isSpike(fixes[index - 1], fix, fixes[index + 1], limit)),
    isLeap,
  );
  const enough = Math.min(
    SHORTEST_RUN,
    runs.reduce((longest, run) => Math.max(longest, run.length), 0),
  );
  const kept = runs.filter((run) => run.length >= enough).flat();
  const trusted = new Set<TrackPoint>(kept);
  const restarts = new Set<TrackPoint | undefined>(
    splitAtLeaps(kept, isLeap)
      .slice(1)
      .map((run) => run[0]),
  );

  const cleaned: Segment[] = [[]];
  for (const point of segment) {
    if (restarts.has(point)) cleaned.push([]);
    const isWild = isPlaced(point) && !trusted.has(point);
    cleaned.at(-1)?.push(isWild ? { ...point, lat: undefined, lng: undefined, altitude: undefined } : point);
  }
  return cleaned.filter((points) => points.length > 0);
}
