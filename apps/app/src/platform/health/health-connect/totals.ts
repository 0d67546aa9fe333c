import {
  type AggregateResult,
  type AggregateResultRecordType,
  aggregateRecord,
} from 'react-native-health-connect';
import type { HealthTotals } from '../types';
import { type Allowed, allowedTo } from './access';
import { withinHistory } from './history';

export interface Scope {
  from: Date;
  to: Date;
  readable: Allowed;
  /** One app's records. Without it, Health Connect merges those of all apps. */
  origin?: string;
}

export async function aggregate<Type extends AggregateResultRecordType>(
  recordType: Type,
  { from, to, readable, origin }: Scope,
): Promise<AggregateResult<Type> | undefined> {
  if (!readable.has(recordType)) return undefined;
  return withinHistory(from, async (start) => {
    if (start >= to) return undefined;
    return aggregateRecord({
      recordType,
      timeRangeFilter: { operator: 'between', startTime: start.toISOString(), endTime: to.toISOString() },
      dataOriginFilter: origin ? [origin] : [],
    });
  });
}

export async function totalsIn(scope: Scope): Promise<HealthTotals> {
  const [steps, distance, energy] = await Promise.all([
    aggregate('Steps', scope),
    aggregate('Distance', scope),
    aggregate('ActiveCaloriesBurned', scope),
  ]);
  return {
    steps: steps?.COUNT_TOTAL ?? 0,
    distanceM: distance?.DISTANCE.inMeters ?? 0,
    calories: energy?.ACTIVE_CALORIES_TOTAL.inKilocalories ?? 0,
  };
}

export async function totals(span: { from: Date; to: Date }): Promise<HealthTotals> {
  return totalsIn({ ...span, readable: await allowedTo('read') });
}
