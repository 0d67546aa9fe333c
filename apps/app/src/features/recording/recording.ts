import { isAccurate, MAX_ROUTE_POINTS, type RoutePoint, roundTo, type Sport, sumOf } from '@fieldday/core';
import type { Fix } from '@/platform/tracker/types';

/** From a start or a resume to the next pause, in milliseconds since 1970. */
interface Span {
  from: number;
  to?: number | undefined;
}

/** Stored on the device: a later version must go on reading this shape. */
export interface Recording {
  id: string;
  userId: string;
  sport: Sport;
  usesGps: boolean;
  sessionId?: string | undefined;
  spans: Span[];
}

export const isPaused = ({ spans }: Recording): boolean => spans.at(-1)?.to !== undefined;

export const activeSec = ({ spans }: Recording, now: number): number =>
  sumOf(spans, ({ from, to = now }) => Math.max(0, to - from)) / 1000;

export const elapsedSec = ({ spans }: Recording, now: number): number =>
  ((spans.at(-1)?.to ?? now) - (spans[0]?.from ?? now)) / 1000;

export const paused = (recording: Recording, at: number): Recording => ({
  ...recording,
  spans: recording.spans.map(({ from, to = Math.max(from, at) }) => ({ from, to })),
});

export const resumed = (recording: Recording, at: number): Recording =>
  isPaused(recording) ? { ...recording, spans: [...recording.spans, { from: at }] } : recording;

const spanOf = ({ spans }: Recording, time: number): number =>
  spans.findIndex(({ from, to = time }) => from <= time && time <= to);

/** Accurate, taken while the timer ran, and later than the one before. */
export function usable(recording: Recording, fixes: Fix[], after = 0): Fix[] {
  let latest = after;
  return fixes.filter(({ accuracy, time }) => {
    const isUsable = isAccurate(accuracy) && time > latest && spanOf(recording, time) >= 0;
    if (isUsable) latest = time;
    return isUsable;
  });
}

export function routeOf(recording: Recording, fixes: Fix[]): { route: RoutePoint[]; resumedAt: number[] } {
  const start = recording.spans[0]?.from ?? 0;
  const nth = Math.ceil(fixes.length / MAX_ROUTE_POINTS);
  const kept = fixes.filter((_, index) => index % nth === 0);
  const spans = kept.map(({ time }) => spanOf(recording, time));
  return {
    route: kept.map(({ lat, lng, time, altitude }) => [
      roundTo(lat, 7),
      roundTo(lng, 7),
      (time - start) / 1000,
      altitude !== null && altitude > -1000 && altitude < 10_000 ? roundTo(altitude, 1) : null,
    ]),
    resumedAt: spans.flatMap((span, index) => (index > 0 && span !== spans[index - 1] ? index : [])),
  };
}
