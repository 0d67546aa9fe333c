import { MAX_ROUTE_POINTS } from '@fieldday/core';
import type { HealthWorkout } from './types';

/** Times are milliseconds since 1970. */
export interface RoutePoint {
  lat: number;
  lng: number;
  time: number;
  altitude: number | null;
}

export interface Pause {
  from: number;
  to: number;
}

export function routeOf(
  points: RoutePoint[],
  start: number,
  pauses: Pause[],
): Pick<HealthWorkout, 'route' | 'resumedAt'> {
  const moving = points
    .filter(({ time }) => time >= start && !pauses.some(({ from, to }) => from < time && time < to))
    .sort((a, b) => a.time - b.time);
  const kept = thinEvenly(moving);
  const resumptions = new Set(pauses.map(({ to }) => kept.findIndex(({ time }) => time >= to)));
  return {
    route: kept.map(({ lat, lng, time, altitude }) => [lat, lng, (time - start) / 1000, altitude]),
    resumedAt: [...resumptions].filter((index) => index > 0).sort((a, b) => a - b),
  };
}

function thinEvenly(points: RoutePoint[]): RoutePoint[] {
  if (points.length <= MAX_ROUTE_POINTS) return points;
  const slot = (index: number): number => Math.floor((index * (MAX_ROUTE_POINTS - 1)) / (points.length - 1));
  return points.filter((_, index) => slot(index) !== slot(index - 1));
}
