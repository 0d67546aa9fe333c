import { isPlaced, type Segment } from '@fieldday/core';

const SLOWEST_LENGTH_SEC = 180;

/** In a pool the distance is noted only at the wall. Without the way between, a length would take a second. */
export function spreadLengths(points: Segment): void {
  if (points.some(isPlaced)) return;
  const walls = points.flatMap(({ odometer, sec }, index) =>
    odometer === undefined || sec === undefined ? [] : { odometer, sec, index },
  );
  for (const [n, to] of walls.entries()) {
    const from = walls[n - 1];
    if (!from || to.sec <= from.sec || to.sec - from.sec > SLOWEST_LENGTH_SEC) continue;
    const speed = (to.odometer - from.odometer) / (to.sec - from.sec);
    for (const point of points.slice(from.index + 1, to.index))
      if (point.sec !== undefined) point.odometer = from.odometer + speed * (point.sec - from.sec);
  }
}
