export const WORKOUT = 'HKWorkoutTypeIdentifier';
export const ROUTE = 'HKWorkoutRouteTypeIdentifier';
export const HEART_RATE = 'HKQuantityTypeIdentifierHeartRate';
export const STEPS = 'HKQuantityTypeIdentifierStepCount';
export const ENERGY = 'HKQuantityTypeIdentifierActiveEnergyBurned';
export const ON_FOOT = 'HKQuantityTypeIdentifierDistanceWalkingRunning';
export const CYCLED = 'HKQuantityTypeIdentifierDistanceCycling';
export const SWUM = 'HKQuantityTypeIdentifierDistanceSwimming';

export const UNITS = {
  [STEPS]: 'count',
  [ENERGY]: 'kcal',
  [ON_FOOT]: 'm',
  [CYCLED]: 'm',
  [SWUM]: 'm',
} as const;

export type Figure = keyof typeof UNITS;

export const FIGURES = Object.keys(UNITS) as Figure[];

// The library's types say `HKSyncIdentifier`, but it passes keys on as they are, and HealthKit's are these.
export const SYNC_IDENTIFIER = 'HKMetadataKeySyncIdentifier';
export const SYNC_VERSION = 'HKMetadataKeySyncVersion';
