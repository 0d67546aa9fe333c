import { type BestEffort, METRES_PER_MILE, roundTo, type Sample, type Split } from '@fieldday/core';
import { meanOf } from './series';

export const EFFORT_DISTANCES = [
  100,
  400,
  1000,
  METRES_PER_MILE,
  5000,
  10_000,
  20_000,
  21_097.5,
  40_000,
  42_195,
  100_000,
];

/** Nobody knows how a longer gap between points was covered, so no best effort spans one. */
const UNRECORDED_SEC = 180;
const MAX_SPLITS = 1000;
/** What is left after the last whole split is shown from this length. */
const SHORTEST_SPLIT_M = 20;

/** The active time at a distance between two samples. */
function secAt(metres: number, before: Sample, after: Sample): number {
  const share = (metres - before.metres) / (after.metres - before.metres || 1);
  return before.activeSec + share * (after.activeSec - before.activeSec);
}

export function splitsOf(samples: Sample[], lengthM: number): Split[] {
  const end = samples.at(-1);
  if (!end?.activeSec) return [];
  const splits: Split[] = [];
  let [first, startSec] = [0, 0];
  function close(last: number, distanceM: number, sec: number): void {
    const part = samples.slice(first, last + 1);
    const [from, to] = [part[0]?.altitude, part.at(-1)?.altitude];
    splits.push({
      distanceM: roundTo(distanceM, 1),
      durationSec: roundTo(sec - startSec, 1),
      riseM: from === undefined || to === undefined ? null : Math.round(to - from),
      avgHr: meanOf(part, ({ point }) => point.heartRate, 0),
    });
    [first, startSec] = [last, sec];
  }
  samples.forEach((sample, index) => {
    while (splits.length < MAX_SPLITS && sample.metres >= (splits.length + 1) * lengthM)
      close(index, lengthM, secAt((splits.length + 1) * lengthM, samples[index - 1] ?? sample, sample));
  });
  const rest = end.metres - splits.length * lengthM;
  if (rest >= SHORTEST_SPLIT_M) close(samples.length - 1, rest, end.activeSec);
  return splits;
}

function fastestOver(samples: Sample[], distanceM: number): number {
  let [fastest, start] = [Number.POSITIVE_INFINITY, 0];
  for (const [index, end] of samples.entries()) {
    if (end.activeSec - (samples[index - 1]?.activeSec ?? 0) > UNRECORDED_SEC) start = index;
    const from = end.metres - distanceM;
    if (from < (samples[start] as Sample).metres) continue;
    while ((samples[start + 1] as Sample).metres <= from) start++;
    fastest = Math.min(
      fastest,
      end.activeSec - secAt(from, samples[start] as Sample, samples[start + 1] as Sample),
    );
  }
  return fastest;
}

/** Leaves out what nobody could have done, as on a stretch whose points have no times. */
export function bestEffortsOf(samples: Sample[], topSpeed: number): BestEffort[] {
  return EFFORT_DISTANCES.map((distanceM) => ({
    distanceM,
    durationSec: roundTo(fastestOver(samples, distanceM), 1),
  })).filter(
    ({ distanceM, durationSec }) => Number.isFinite(durationSec) && distanceM <= durationSec * topSpeed,
  );
}
