import { distanceM } from './geo';
import { traitsOf } from './sport-traits';
import type { Sport } from './sports';
import { cleanSegment, isPlaced, type Placed, type Segment, type TrackPoint } from './track-cleaning';

/** A point with how far the outing had come by then. Pauses add to neither figure. */
export interface Sample {
  point: TrackPoint;
  activeSec: number;
  metres: number;
  /** Smoothed. */
  altitude: number | undefined;
}

export interface MeasuredTrack {
  segments: Segment[];
  samples: Sample[];
  distanceM: number;
  /** Without pauses. */
  durationSec: number;
  /** Without standing still either. */
  movingSec: number;
  ascentM: number | null;
}

const SMOOTHING_SEC = 15;
/** A rise counts once it is this high, and ends at a dip this deep. */
const CLIMB_M = 4;
const MOVING_WINDOW_SEC = 8;
/** A device that paused by itself leaves a gap at least this long, with next to no distance. */
const PAUSE_GAP_SEC = 60;
const PAUSE_DRIFT_SPEED = 0.2;
const PAUSE_WALK_SPEED = 1;
const LONG_PAUSE_SEC = 600;

/** The mean of the altitudes within a few seconds of each point. */
function smoothAltitudes(segment: Segment): Map<TrackPoint, number> {
  const points = segment.filter(({ altitude }) => altitude !== undefined);
  const times = points.map(({ sec }, index) => sec ?? index * SMOOTHING_SEC);
  const smoothed = new Map<TrackPoint, number>();
  let [first, next, sum] = [0, 0, 0];
  points.forEach((point, index) => {
    const time = times[index] ?? 0;
    while (next <= index || (times[next] ?? Number.POSITIVE_INFINITY) <= time + SMOOTHING_SEC)
      sum += points[next++]?.altitude ?? 0;
    while (first < index && (times[first] ?? 0) < time - SMOOTHING_SEC) sum -= points[first++]?.altitude ?? 0;
    smoothed.set(point, sum / (next - first));
  });
  return smoothed;
}

function ascentOf(altitudes: Iterable<number>): number {
  let ascent = 0;
  let isClimbing = false;
  /** The top of the climb under way, or else the lowest point since the last one. */
  let turn = Number.POSITIVE_INFINITY;
  for (const altitude of altitudes) {
    const rise = altitude - turn;
    if (Math.abs(rise) < CLIMB_M && rise > 0 !== isClimbing) continue;
    isClimbing = rise > 0;
    ascent += Math.max(0, rise);
    turn = altitude;
  }
  return ascent;
}

function movingSecOf(samples: Sample[], movingSpeed: number): number {
  let moving = 0;
  let [from] = samples;
  for (const to of samples) {
    const seconds = to.activeSec - (from?.activeSec ?? 0);
    if (!from || (seconds < MOVING_WINDOW_SEC && to !== samples.at(-1))) continue;
    // In a straight line where there is one, since a fix wanders while its owner stands.
    const metres =
      isPlaced(from.point) && isPlaced(to.point) ? distanceM(from.point, to.point) : to.metres - from.metres;
    if (metres >= movingSpeed * seconds) moving += seconds;
    from = to;
  }
  return moving;
}

const hasOdometer = (segments: Segment[]): boolean =>
  segments.some((segment) => segment.some(({ odometer = 0 }) => odometer > 0));

/** The one calculation behind recording, import and sharing. */
export function measureTrack(sport: Sport, recorded: Segment[]): MeasuredTrack {
  const { topSpeed, movingSpeed } = traitsOf(sport);
  const segments = recorded.flatMap((segment) => cleanSegment(segment, topSpeed));
  const byOdometer = hasOdometer(segments);
  const samples: Sample[] = [];
  let [metres, activeSec, movingSec] = [0, 0, 0];
  let ascentM: number | null = null;

  for (const segment of segments) {
    const altitudes = smoothAltitudes(segment);
    const first = samples.length;
    let metresWhenTimed = metres;
    let last: { fix?: Placed; sec?: number | undefined; odometer?: number | undefined } = {};
    for (const point of segment) {
      const { sec = last.sec, odometer = last.odometer } = point;
      const fix = isPlaced(point) ? point : undefined;
      const step = byOdometer
        ? Math.max(0, (odometer ?? 0) - (last.odometer ?? odometer ?? 0))
        : fix && last.fix
          ? distanceM(last.fix, fix)
          : 0;
      const seconds = Math.max(0, (sec ?? 0) - (last.sec ?? sec ?? 0));
      const isPause =
        seconds >= PAUSE_GAP_SEC && metres + step - metresWhenTimed < PAUSE_DRIFT_SPEED * seconds;
      const covered = isPause && seconds >= LONG_PAUSE_SEC ? 0 : step;
      metres += covered;
      // The few metres of a short stop were walked, and took their time.
      activeSec += isPause ? Math.min(seconds, covered / PAUSE_WALK_SPEED) : seconds;
      if (point.sec !== undefined) metresWhenTimed = metres;
      samples.push({ point, activeSec, metres, altitude: altitudes.get(point) });
      last = { fix: fix ?? last.fix, sec, odometer };
    }
    movingSec += movingSecOf(samples.slice(first), movingSpeed);
    if (altitudes.size > 0) ascentM = (ascentM ?? 0) + ascentOf(altitudes.values());
  }
  const durationSec = activeSec;
  return {
    segments,
    samples,
    distanceM: metres,
    durationSec,
    movingSec: metres > 0 ? movingSec : durationSec,
    ascentM,
  };
}

/** Latitude, longitude, seconds from the start, and altitude: how a recorded route travels. */
export type RoutePoint = [number, number, number, (number | null | undefined)?];

export function segmentsOf(route: RoutePoint[], resumedAt: number[]): Segment[] {
  const starts = [...new Set([0, ...resumedAt])].sort((a, b) => a - b);
  return starts.map((start, index) =>
    route
      .slice(start, starts[index + 1])
      .map(([lat, lng, sec, altitude]) => ({ lat, lng, sec, altitude: altitude ?? undefined })),
  );
}
