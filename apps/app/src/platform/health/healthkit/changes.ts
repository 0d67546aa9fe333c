import { currentAppSource, queryWorkoutSamplesWithAnchor } from '@kingstinct/react-native-healthkit';
import { isOwnKey } from '../own-records';
import type { HealthChanges } from '../types';
import { SYNC_IDENTIFIER } from './identifiers';
import { awaitsRoute, readAgain } from './late-routes';
import { readWorkout } from './workout';

const PAGE_SIZE = 10;

interface Cursor {
  anchor?: string;
  /**
   * The last anchor that came with another app's data. While reading is denied, an anchor may pass workouts
   * that it hides, so the next sync starts from here and finds them once reading is allowed.
   */
  proven?: string;
  /** Recent workouts that came without a route. */
  bare?: string[];
}

export async function changes(cursor: string | undefined): Promise<HealthChanges> {
  const last: Cursor = JSON.parse(cursor ?? '{}');
  const page = await queryWorkoutSamplesWithAnchor({ limit: PAGE_SIZE, anchor: last.anchor });
  try {
    const { bundleIdentifier } = currentAppSource();
    const workouts = await Promise.all(
      page.workouts
        .filter(({ sourceRevision }) => sourceRevision.source.bundleIdentifier !== bundleIdentifier)
        .map(readWorkout),
    );
    const deletedUuids = page.deletedSamples
      .filter(({ metadata }) => !isOwnKey(metadata?.[SYNC_IDENTIFIER]))
      .map(({ uuid }) => uuid);

    const more = page.workouts.length + page.deletedSamples.length >= PAGE_SIZE;
    const proven = workouts.length + deletedUuids.length > 0 ? page.newAnchor : last.proven;
    const again = await readAgain(last.bare ?? []);
    const bare = [...again, ...workouts].filter(awaitsRoute).map(({ healthUuid }) => healthUuid);
    const routed = again.filter(({ route }) => route.length > 0);
    const next: Cursor = { anchor: more ? page.newAnchor : proven, proven, bare };
    return { workouts: [...routed, ...workouts], deletedUuids, cursor: JSON.stringify(next), more };
  } finally {
    for (const workout of page.workouts) workout.dispose();
  }
}
