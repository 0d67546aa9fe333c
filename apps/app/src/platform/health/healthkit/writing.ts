import type { Sport } from '@fieldday/core';
import { deleteObjects, saveQuantitySample, saveWorkoutSample } from '@kingstinct/react-native-healthkit';
import { nextVersion, type OwnWorkout, recordKey, spanOf } from '../own-records';
import { mayWrite } from './access';
import {
  CYCLED,
  ENERGY,
  FIGURES,
  type Figure,
  ON_FOOT,
  STEPS,
  SWUM,
  SYNC_IDENTIFIER,
  SYNC_VERSION,
  UNITS,
  WORKOUT,
} from './identifiers';
import { ACTIVITY_TYPES } from './sports';

const DISTANCES: Partial<Record<Sport, Figure>> = {
  running: ON_FOOT,
  trail_running: ON_FOOT,
  athletics: ON_FOOT,
  walking: ON_FOOT,
  hiking: ON_FOOT,
  cycling: CYCLED,
  mountain_biking: CYCLED,
  swimming: SWUM,
};

const NO_DATA = /Code=11\b|No data available/;

export async function saveWorkout(workout: OwnWorkout): Promise<void> {
  const { id, sport, distanceM, calories, steps } = workout;
  const { start, end } = spanOf(workout);
  const version = nextVersion();
  const metadata = (type: string): Record<string, string | number> => ({
    [SYNC_IDENTIFIER]: recordKey(id, type),
    [SYNC_VERSION]: version,
  });

  // Samples that are passed with the workout would all be given its sync identifier.
  const totals = { distance: distanceM ?? undefined, energyBurned: calories ?? undefined };
  const saved = await saveWorkoutSample(ACTIVITY_TYPES[sport], [], start, end, totals, metadata(WORKOUT));
  saved.dispose();

  const values: Partial<Record<Figure, number | null>> = { [STEPS]: steps, [ENERGY]: calories };
  const distance = DISTANCES[sport];
  if (distance) values[distance] = distanceM;
  for (const figure of FIGURES.filter(mayWrite)) {
    const value = values[figure];
    if (value) await saveQuantitySample(figure, UNITS[figure], value, start, end, metadata(figure));
    else await remove(id, figure);
  }
}

export async function removeWorkout(id: string): Promise<void> {
  await remove(id, WORKOUT);
  for (const figure of FIGURES.filter(mayWrite)) await remove(id, figure);
}

async function remove(id: string, type: Figure | typeof WORKOUT): Promise<void> {
  try {
    await deleteObjects(type, { metadata: { withMetadataKey: SYNC_IDENTIFIER, value: recordKey(id, type) } });
  } catch (error) {
    // HealthKit may report a predicate without matches as an error, which arrives here only as text.
    if (!NO_DATA.test(String(error))) throw error;
  }
}
