import type { Segment } from '@fieldday/core';

const isNewestFirst = (points: Segment): boolean =>
  (points[0]?.sec ?? 0) > (points.at(-1)?.sec ?? 0) &&
  points.every(({ sec = Number.NaN }, index) => sec >= (points[index + 1]?.sec ?? sec));

/** Undoes what converters do to a track: a segment for every point, the newest point first, or all of it twice. */
export function straightened(segments: Segment[]): Segment[] {
  const joined = segments.every(({ length }) => length <= 1) ? [segments.flat()] : segments;
  const seen = new Set<string>();
  return joined
    .map((points) => (isNewestFirst(points) ? points.toReversed() : points))
    .filter((points) => {
      const [first, last] = [points[0], points.at(-1)];
      const key = [points.length, first?.sec, first?.lat, first?.lng, last?.sec].join();
      const isRepeated = first?.sec !== undefined && first.sec !== last?.sec && seen.has(key);
      seen.add(key);
      return !isRepeated;
    });
}
