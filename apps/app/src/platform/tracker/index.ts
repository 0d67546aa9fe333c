import * as Location from 'expo-location';
import { defineTask } from 'expo-task-manager';
import { deliver, onFixes } from './delivery';
import type { Tracker } from './types';

export type { Fix, Tracker } from './types';

const TASK = 'fieldday-recording';

// At the top level, because a phone may load the app for a batch alone.
defineTask<{ locations?: Location.LocationObject[] } | null>(TASK, async ({ data }) => {
  if (data?.locations?.length) await deliver(data.locations);
});

export const tracker: Tracker = {
  worksLocked: true,
  onFixes,

  async start(): ReturnType<Tracker['start']> {
    // Checked first, because iOS reports location that is off as a refusal.
    if (!(await Location.hasServicesEnabledAsync())) return 'off';
    const { granted, ios, android } = await Location.requestForegroundPermissionsAsync();
    if (!granted) return 'refused';
    if (ios?.accuracy === 'reduced' || android?.accuracy === 'coarse') return 'approximate';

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
    if (await tracker.isRunning()) await Location.stopLocationUpdatesAsync(TASK);
  },

  isRunning: (): Promise<boolean> => Location.hasStartedLocationUpdatesAsync(TASK),
};
