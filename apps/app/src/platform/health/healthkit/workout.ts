import {
  queryStatisticsForQuantity,
  WorkoutEventType,
  type WorkoutProxyTyped,
} from '@kingstinct/react-native-healthkit';
import { type Pause, type RoutePoint, routeOf } from '../route';
import type { HealthWorkout } from '../types';
import { HEART_RATE, STEPS } from './identifiers';
import { sportOf } from './sports';
import { sumOf } from './totals';

export async function readWorkout(workout: WorkoutProxyTyped): Promise<HealthWorkout> {
  const { sourceRevision, device, startDate } = workout;
  const [points, steps, heartRate] = await Promise.all([
    pointsOf(workout),
    stepsOf(workout),
    heartRateOf(workout),
  ]);
  return {
    healthUuid: workout.uuid,
    source: sourceRevision.productType?.startsWith('Watch') || device?.model === 'Watch' ? 'watch' : 'health',
    sport: sportOf(workout.workoutActivityType),
    startedAt: startDate.toISOString(),
    durationSec: Math.round(workout.duration.quantity),
    distanceM: workout.totalDistance?.quantity || null,
    calories: workout.totalEnergyBurned?.quantity || null,
    steps: Math.round(steps) || null,
    avgHr: Math.round(heartRate) || null,
    ...routeOf(points, startDate.getTime(), pausesOf(workout)),
  };
}

// Not every app attaches its samples to the workout, so steps and heart rate fall back on its time span.
async function stepsOf(workout: WorkoutProxyTyped): Promise<number> {
  const attached = await workout.getStatistic(STEPS, 'count');
  return attached?.sumQuantity?.quantity ?? sumOf(STEPS, workout.startDate, workout.endDate);
}

async function heartRateOf(workout: WorkoutProxyTyped): Promise<number> {
  const statistics =
    (await workout.getStatistic(HEART_RATE, 'count/min')) ??
    (await queryStatisticsForQuantity(HEART_RATE, ['discreteAverage'], {
      unit: 'count/min',
      filter: { date: { startDate: workout.startDate, endDate: workout.endDate } },
    }));
  return statistics.averageQuantity?.quantity ?? 0;
}

/** A negative accuracy marks the value as invalid. */
async function pointsOf(workout: WorkoutProxyTyped): Promise<RoutePoint[]> {
  return (await workout.getWorkoutRoutes())
    .flatMap(({ locations }) => locations)
    .filter(({ horizontalAccuracy }) => horizontalAccuracy >= 0)
    .map(({ latitude, longitude, date, altitude, verticalAccuracy }) => ({
      lat: latitude,
      lng: longitude,
      time: date.getTime(),
      altitude: verticalAccuracy < 0 ? null : altitude,
    }));
}

function pausesOf({ events = [] }: WorkoutProxyTyped): Pause[] {
  const pauses: Pause[] = [];
  let from: number | undefined;
  for (const { type, startDate } of events) {
    const resumes = type === WorkoutEventType.resume || type === WorkoutEventType.motionResumed;
    if (type === WorkoutEventType.pause || type === WorkoutEventType.motionPaused) {
      from ??= startDate.getTime();
    } else if (resumes && from !== undefined) {
      pauses.push({ from, to: startDate.getTime() });
      from = undefined;
    }
  }
  return pauses;
}
