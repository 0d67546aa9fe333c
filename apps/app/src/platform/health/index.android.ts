import { openHealthConnectSettings } from 'react-native-health-connect';
import { access, requestAccess } from './health-connect/access';
import { changes } from './health-connect/changes';
import { totals } from './health-connect/totals';
import { removeWorkout, saveWorkout } from './health-connect/writing';
import type { HealthStore } from './types';

export const healthStore: HealthStore | undefined = {
  name: 'Health Connect',
  access,
  requestAccess,
  openSettings: openHealthConnectSettings,
  totals,
  changes,
  saveWorkout,
  removeWorkout,
};
