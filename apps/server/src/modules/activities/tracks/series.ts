import { roundTo, type Sample, type TrackView } from '@fieldday/core';

const STEPS = 300;
/** Speed is taken over at least this long, or the chart would show the GPS and not the athlete. */
const SPEED_WINDOW_SEC = 20;
/** A reading stands for at most this long. */
const LONGEST_READING_SEC = 60;

type Reading = (sample: Sample) => number | undefined;

export function meanOf(samples: Sample[], read: Reading, decimals: number): number | null {
  let [sum, count] = [0, 0];
  for (const sample of samples) {
    const value = read(sample);
    if (value === undefined) continue;
    sum += value;
    count++;
  }
  return count > 0 ? roundTo(sum / count, decimals) : null;
}

function speedsOf(ends: Sample[]): (number | null)[] {
  const seconds = (ends.at(-1)?.activeSec ?? 0) / ends.length;
  const reach = Math.ceil(SPEED_WINDOW_SEC / 2 / (seconds || 1));
  return ends.map((_, index) => {
    const from = ends[Math.max(0, index - reach)] as Sample;
    const to = ends[Math.min(ends.length - 1, index + reach)] as Sample;
    return to.activeSec > from.activeSec
      ? roundTo((to.metres - from.metres) / (to.activeSec - from.activeSec), 2)
      : null;
  });
}

const unlessBlank = (values: (number | null)[]): (number | null)[] => (values.some(Boolean) ? values : []);

export function seriesOf(samples: Sample[]): TrackView['series'] {
  const end = samples.at(-1);
  const groups = new Map<number, Sample[]>();
  for (const sample of samples) {
    const share = end?.activeSec ? sample.activeSec / end.activeSec : sample.metres / (end?.metres || 1);
    const step = Math.ceil(share * STEPS);
    const group = groups.get(step);
    if (group) group.push(sample);
    else groups.set(step, [sample]);
  }
  const steps = [...groups.values()];
  const ends = steps.map((step) => step.at(-1) as Sample);
  const means = (read: Reading, decimals: number): (number | null)[] =>
    unlessBlank(steps.map((step) => meanOf(step, read, decimals)));
  const lastOf = (read: Reading): (number | null)[] =>
    unlessBlank(ends.map((sample) => meanOf([sample], read, 5)));
  return {
    sec: ends.map(({ activeSec }) => Math.round(activeSec)),
    metres: ends.map(({ metres }) => Math.round(metres)),
    speed: unlessBlank(speedsOf(ends)),
    altitude: means(({ altitude }) => altitude, 1),
    heartRate: means(({ point }) => point.heartRate, 0),
    power: means(({ point }) => point.power, 0),
    cadence: means(({ point }) => point.cadence, 0),
    lat: lastOf(({ point }) => point.lat),
    lng: lastOf(({ point }) => point.lng),
  };
}

/** Pairs of a heart rate and the seconds spent at it, from which zones follow for any maximum. */
export function heartRateSeconds(samples: Sample[]): [number, number][] {
  const seconds = new Map<number, number>();
  let lastSec = 0;
  for (const { point, activeSec } of samples) {
    if (!point.heartRate) continue;
    const rate = Math.round(point.heartRate);
    seconds.set(rate, (seconds.get(rate) ?? 0) + Math.min(LONGEST_READING_SEC, activeSec - lastSec));
    lastSec = activeSec;
  }
  return [...seconds].map(([rate, sec]) => [rate, roundTo(sec, 1)]);
}
