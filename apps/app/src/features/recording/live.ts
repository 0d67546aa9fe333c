import { isPlaced, type Lines, type MeasuredTrack, measureTrack, segmentsOf } from '@fieldday/core';
import { useMemo } from 'react';
import type { Fix } from '@/platform/tracker';
import { type Recording, routeOf } from './recording';

const RECENT_SEC = 30;
const DRAWN_POINTS = 1500;

export interface Live {
  track: MeasuredTrack;
  lines: Lines;
  /** Over the last half minute, in metres a second. */
  speed: number;
}

function measure(recording: Recording, fixes: Fix[]): Live {
  const { route, resumedAt } = routeOf(recording, fixes);
  const track = measureTrack(recording.sport, segmentsOf(route, resumedAt));
  const { samples, durationSec, distanceM } = track;
  const recent = samples.findLast(({ activeSec }) => activeSec <= durationSec - RECENT_SEC) ?? samples[0];
  const nth = Math.ceil(samples.length / DRAWN_POINTS);
  return {
    track,
    speed: recent ? (distanceM - recent.metres) / (durationSec - recent.activeSec || 1) : 0,
    lines: track.segments
      .map((segment) =>
        segment
          .filter(isPlaced)
          .filter((_, index, all) => index % nth === 0 || index === all.length - 1)
          .map(({ lat, lng }) => [lat, lng]),
      )
      .filter((line) => line.length > 1),
  };
}

/** The whole track is measured each time, so a long one is measured less often while it is still growing. */
export function useLive(recording: Recording, fixes: Fix[]): Live {
  const step = 1 + Math.floor(fixes.length / 2000);
  const progress = Math.floor(fixes.length / step) * step;
  // biome-ignore lint/correctness/useExhaustiveDependencies: `progress` stands for the fixes
  return useMemo(() => measure(recording, fixes), [recording, progress]);
}
