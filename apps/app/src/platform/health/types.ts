import type { Sport } from '@fieldday/core';

export interface HealthAccess {
  /** `asked` does not mean granted: iOS hides what a person allowed to be read. */
  state: 'unasked' | 'asked' | 'refused' | 'unavailable';
  canWrite: boolean;
}

export interface HealthTotals {
  steps: number;
  distanceM: number;
  calories: number;
}

interface Workout {
  sport: Sport;
  /** An ISO time. */
  startedAt: string;
  /** Without pauses. */
  durationSec: number;
  distanceM: number | null;
  calories: number | null;
  steps: number | null;
}

export interface HealthWorkout extends Workout {
  healthUuid: string;
  source: 'health' | 'watch';
  avgHr: number | null;
  /** Latitude, longitude, seconds from the start, and altitude in metres. Empty without a route. */
  route: [number, number, number, number | null][];
  /** The indices in `route` at which the workout was resumed. */
  resumedAt: number[];
}

export interface HealthChanges {
  /** New or changed, and never one that Fieldday wrote. */
  workouts: HealthWorkout[];
  deletedUuids: string[];
  /** Where the next call goes on. Store it only after the changes themselves. */
  cursor: string;
  more: boolean;
}

export interface HealthStore {
  name: string;
  /** Never prompts. Read nothing unless the state is `asked`. */
  access(): Promise<HealthAccess>;
  requestAccess(): Promise<HealthAccess['state']>;
  openSettings(): void;
  /** The store's own figures, in which what a phone and a watch both counted is counted once. */
  totals(span: { from: Date; to: Date }): Promise<HealthTotals>;
  /** A few workouts at a time. Without a cursor, it starts with the whole history that may be read. */
  changes(cursor: string | undefined): Promise<HealthChanges>;
  /** Saving an id again replaces what was saved. */
  saveWorkout(workout: Workout & { id: string }): Promise<void>;
  removeWorkout(id: string): Promise<void>;
}
