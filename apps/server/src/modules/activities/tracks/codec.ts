import { gunzipSync, gzipSync } from 'node:zlib';
import type { Segment, TrackPoint } from '@fieldday/core';

/**
 * A stored track is gzipped JSON: for each segment, one column for each of these, in this order.
 * A value is scaled to a whole number, and written as the step from the one before it.
 */
const COLUMNS: [keyof TrackPoint, number][] = [
  ['sec', 1000],
  ['lat', 1e7],
  ['lng', 1e7],
  ['altitude', 10],
  ['odometer', 100],
  ['heartRate', 1],
  ['power', 1],
  ['cadence', 1],
];

interface Stored {
  version: 1;
  segments: { length: number; columns: (number | null)[][] }[];
}

function stepsOf(segment: Segment, name: keyof TrackPoint, scale: number): (number | null)[] {
  if (segment.every((point) => point[name] === undefined)) return [];
  let last = 0;
  return segment.map(({ [name]: value }) => {
    if (value === undefined) return null;
    const step = Math.round(value * scale) - last;
    last += step;
    return step;
  });
}

export function packTrack(segments: Segment[]): Uint8Array {
  const stored: Stored = {
    version: 1,
    segments: segments.map((segment) => ({
      length: segment.length,
      columns: COLUMNS.map(([name, scale]) => stepsOf(segment, name, scale)),
    })),
  };
  return gzipSync(JSON.stringify(stored), { level: 3 });
}

export function unpackTrack(packed: Uint8Array): Segment[] {
  const { segments } = JSON.parse(gunzipSync(packed).toString()) as Stored;
  return segments.map(({ length, columns }) => {
    const points = Array.from({ length }, (): TrackPoint => ({}));
    COLUMNS.forEach(([name, scale], column) => {
      let value = 0;
      columns[column]?.forEach((step, index) => {
        if (step === null) return;
        value += step;
        (points[index] as TrackPoint)[name] = value / scale;
      });
    });
    return points;
  });
}
