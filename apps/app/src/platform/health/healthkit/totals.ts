import { queryStatisticsForQuantity } from '@kingstinct/react-native-healthkit';
import type { HealthTotals } from '../types';
import { CYCLED, ENERGY, type Figure, ON_FOOT, STEPS, SWUM, UNITS } from './identifiers';

/** A statistics query merges a phone's samples with a watch's. Adding up samples would count both. */
export async function sumOf(figure: Figure, from: Date, to: Date): Promise<number> {
  const { sumQuantity } = await queryStatisticsForQuantity(figure, ['cumulativeSum'], {
    unit: UNITS[figure],
    // A sample across midnight belongs to one day only.
    filter: { date: { startDate: from, endDate: to, strictStartDate: true } },
  });
  return sumQuantity?.quantity ?? 0;
}

export async function totals({ from, to }: { from: Date; to: Date }): Promise<HealthTotals> {
  const sum = (figure: Figure): Promise<number> => sumOf(figure, from, to);
  const [steps, calories, onFoot, cycled, swum] = await Promise.all([
    sum(STEPS),
    sum(ENERGY),
    sum(ON_FOOT),
    sum(CYCLED),
    sum(SWUM),
  ]);
  return { steps: Math.round(steps), distanceM: onFoot + cycled + swum, calories };
}
