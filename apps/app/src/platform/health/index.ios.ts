import { Linking } from 'react-native';
import { access, requestAccess } from './healthkit/access';
import { changes } from './healthkit/changes';
import { totals } from './healthkit/totals';
import { removeWorkout, saveWorkout } from './healthkit/writing';
import type { HealthStore } from './types';

export const healthStore: HealthStore | undefined = {
  name: 'Apple Health',
  access,
  requestAccess,
  openSettings(): void {
    // Health's permissions are in the Health app, not on Fieldday's page in Settings.
    Linking.openURL('x-apple-health://').catch(() => Linking.openSettings());
  },
  totals,
  changes,
  saveWorkout,
  removeWorkout,
};
