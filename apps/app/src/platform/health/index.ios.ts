import { isHealthDataAvailable, requestAuthorization } from '@kingstinct/react-native-healthkit';
import type { HealthStore } from './types';

const TYPES = [
  'HKWorkoutTypeIdentifier',
  'HKQuantityTypeIdentifierStepCount',
  'HKQuantityTypeIdentifierDistanceWalkingRunning',
  'HKQuantityTypeIdentifierDistanceCycling',
  'HKQuantityTypeIdentifierActiveEnergyBurned',
] as const;

export const healthStore: HealthStore | undefined = {
  name: 'Apple Health',
  async requestAccess() {
    if (!isHealthDataAvailable()) return 'unavailable';
    await requestAuthorization({ toRead: TYPES, toShare: TYPES });
    return 'asked';
  },
};
