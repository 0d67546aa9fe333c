import type { Segment, TrackPoint } from '@fieldday/core';

/** A first or last time this far from its neighbour comes from a clock that was not yet set. */
const STRAY_SEC = 12 * 3600;
const ALTITUDE_LEAP_M = 30;

function dropOutOfOrder(points: TrackPoint[], name: 'sec' | 'odometer'): void {
  const read = points.filter((point) => point[name] !== undefined);
  const values = read.map((point) => point[name] as number);
  read.forEach((point, index) => {
    const [before, value = 0, after] = [values[index - 1], values[index], values[index + 1]];
    if (before !== undefined && after !== undefined && before <= after && (value < before || value > after))
      point[name] = undefined;
  });
}

/** Some devices write 0 while they have no altitude. By the sea, its neighbours are low too. */
function dropUnmeasuredAltitudes(points: TrackPoint[]): void {
  let measured = points.find(({ altitude }) => altitude)?.altitude ?? 0;
  for (const point of points) {
    if (point.altitude) measured = point.altitude;
    else if (Math.abs(measured) > ALTITUDE_LEAP_M) point.altitude = undefined;
  }
}

/** Takes out single times, odometer readings and altitudes that don't fit between their neighbours. */
export function dropBlips(segments: Segment[]): void {
  const points = segments.flat();
  const firstMove = points.findIndex(({ odometer }) => odometer);
  for (const point of firstMove < 0 ? [] : points.slice(firstMove)) point.odometer ||= undefined;
  dropOutOfOrder(points, 'odometer');
  dropOutOfOrder(points, 'sec');
  dropUnmeasuredAltitudes(points);

  const timed = points.filter(({ sec }) => sec !== undefined);
  if (timed.length < 3) return;
  for (const [end, neighbour] of [timed.slice(0, 2), timed.slice(-2).reverse()] as [TrackPoint, TrackPoint][])
    if (Math.abs((end.sec ?? 0) - (neighbour.sec ?? 0)) > STRAY_SEC) end.sec = undefined;
}
