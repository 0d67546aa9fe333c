export interface Axis {
  min: number;
  max: number;
  ticks: number[];
}

const TIME_STEPS = [5, 10, 15, 30, 60, 120, 300, 600, 900, 1800, 3600, 7200, 18_000, 36_000];

/** Round ends and steps around the values. `isTime` makes them round as seconds. */
export function axisOver(values: number[], { isTime = false, steps = 3 } = {}): Axis {
  const [low, high] = [Math.min(...values), Math.max(...values)];
  const rough = (high - low) / steps || Math.abs(high) / 10 || 1;
  const power = 10 ** Math.floor(Math.log10(rough));
  const step =
    (isTime ? TIME_STEPS.find((seconds) => seconds >= rough) : undefined) ??
    power * ([1, 2, 5].find((factor) => factor * power >= rough) ?? 10);
  const [first, last] = [
    Math.floor(low / step),
    Math.max(Math.ceil(high / step), Math.floor(low / step) + 1),
  ];
  return {
    min: first * step,
    max: last * step,
    ticks: Array.from({ length: last - first + 1 }, (_, index) => (first + index) * step || 0),
  };
}

export const shareOf = (value: number, { min, max }: Pick<Axis, 'min' | 'max'>): number =>
  (value - min) / (max - min || 1);
