import { DAY_MS } from '@fieldday/core';
import { queryWorkoutSamples } from '@kingstinct/react-native-healthkit';
import type { HealthWorkout } from '../types';
import { readWorkout } from './workout';

const WAIT_MS = 3 * DAY_MS;

/** A watch saves a route after its workout, and an anchored query for workouts doesn't report that. */
export const awaitsRoute = ({ route, distanceM, startedAt }: HealthWorkout): boolean =>
  route.length === 0 && distanceM !== null && Date.parse(startedAt) > Date.now() - WAIT_MS;

export async function readAgain(uuids: string[]): Promise<HealthWorkout[]> {
  if (uuids.length === 0) return [];
  const workouts = await queryWorkoutSamples({ limit: uuids.length, filter: { uuids } });
  try {
    return await Promise.all(workouts.map(readWorkout));
  } finally {
    for (const workout of workouts) workout.dispose();
  }
}
