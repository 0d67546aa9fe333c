import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { deliver, onFixes } from './delivery';
import type { Obstacle, Tracker } from './types';

export type { Fix, Obstacle, Tracker } from './types';

const TASK = 'fieldday-recording';

// At the top level, because a phone may load the app for a batch alone.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  if (data?.locations?.length) await deliver(data.locations);
});

/** It stays so after the app is killed, the phone restarts or the permission ends, when no fixes come any more. */
const isRegistered = (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK);

async function obstacle(
  permission: () => Promise<Location.LocationPermissionResponse>,
): Promise<Obstacle | undefined> {
  // Checked first, because iOS reports location that is off as a refusal.
  if (!(await Location.hasServicesEnabledAsync())) return 'off';
  const { granted, ios, android } = await permission();
  if (!granted) return 'refused';
  return ios?.accuracy === 'reduced' || android?.accuracy === 'coarse' ? 'approximate' : undefined;
}

export const tracker: Tracker = {
  worksLocked: true,
  onFixes,

  async start(): ReturnType<Tracker['start']> {
    // Asking can take an Android app off the screen for a moment, so a permission that stands is not asked for.
    const found =
      (await obstacle(Location.getForegroundPermissionsAsync)) &&
      (await obstacle(Location.requestForegroundPermissionsAsync));
    if (found) return found;

    await Location.startLocationUpdatesAsync(TASK, {
      accuracy: Location.Accuracy.Highest,
      activityType: Location.ActivityType.Fitness,
      timeInterval: 1000,
      distanceInterval: 0,
      // The documented default, but the native one is true.
      pausesUpdatesAutomatically: false,
      // With these two, permission while in use is enough to go on behind a locked screen.
      showsBackgroundLocationIndicator: true,
      foregroundService: {
        notificationTitle: 'Recording your activity',
        notificationBody: 'Open Fieldday to pause or finish.',
      },
    });
    return 'started';
  },

  async stop(): Promise<void> {
    if (await isRegistered()) await Location.stopLocationUpdatesAsync(TASK);
  },

  isRunning: async (): Promise<boolean> =>
    (await isRegistered()) && !(await obstacle(Location.getForegroundPermissionsAsync)),
};
