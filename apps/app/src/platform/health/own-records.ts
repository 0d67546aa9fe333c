import type { HealthStore } from './types';

export type OwnWorkout = Parameters<HealthStore['saveWorkout']>[0];

const PREFIX = 'fieldday:';

let lastVersion = 0;

/** A workout and each of its figures are separate records, and each needs a key of its own. */
export function recordKey(workoutId: string, recordType: string): string {
  return `${PREFIX}${workoutId}:${recordType}`;
}

export function isOwnKey(key: unknown): boolean {
  return typeof key === 'string' && key.startsWith(PREFIX);
}

/** A store replaces a record with one of a higher version. */
export function nextVersion(): number {
  lastVersion = Math.max(lastVersion + 1, Date.now());
  return lastVersion;
}

export function spanOf({ startedAt, durationSec }: OwnWorkout): { start: Date; end: Date } {
  const start = new Date(startedAt);
  return { start, end: new Date(start.getTime() + durationSec * 1000) };
}
