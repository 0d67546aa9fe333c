export const DEFAULT_MAX_HEART_RATE = 190;

/** Where zones 2 to 5 begin, as shares of the maximum heart rate. */
export const ZONE_FLOORS = [0.6, 0.7, 0.8, 0.9];

/** The days over which fitness and fatigue fade. */
export const FITNESS_DAYS = 42;
export const FATIGUE_DAYS = 7;

const THRESHOLD_SHARE = 0.9;
const UNKNOWN_INTENSITY = 0.7;

interface Exertion {
  durationSec: number;
  /** From 1 to 10. */
  effort: number | null;
  avgHr: number | null;
}

/** An hour at threshold is 100. How hard it felt stands over what the heart said. */
export function loadOf({ durationSec, effort, avgHr }: Exertion, maxHr: number): number {
  const measured = avgHr ? Math.min(1.1, avgHr / (THRESHOLD_SHARE * maxHr)) : UNKNOWN_INTENSITY;
  const intensity = effort ? 0.4 + 0.07 * effort : measured;
  return Math.round((durationSec / 3600) * intensity ** 2 * 100);
}

export interface Condition {
  fitness: number;
  fatigue: number;
  form: number;
}

/** One entry for each day's load, in order. */
export function conditionOver(dailyLoads: number[]): Condition[] {
  let [fitness, fatigue] = [0, 0];
  return dailyLoads.map((load) => {
    fitness += (load - fitness) / FITNESS_DAYS;
    fatigue += (load - fatigue) / FATIGUE_DAYS;
    return { fitness, fatigue, form: fitness - fatigue };
  });
}
