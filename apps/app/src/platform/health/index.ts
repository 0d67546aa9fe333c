import type { HealthStore } from './types';

/** A browser has none. */
export const healthStore: HealthStore | undefined = undefined;
