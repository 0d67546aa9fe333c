import {
  getSdkStatus,
  initialize,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import type { HealthStore } from './types';

const RECORDS = ['ExerciseSession', 'Steps', 'Distance', 'ActiveCaloriesBurned'] as const;

export const healthStore: HealthStore | undefined = {
  name: 'Health Connect',
  async requestAccess() {
    if ((await getSdkStatus()) !== SdkAvailabilityStatus.SDK_AVAILABLE || !(await initialize()))
      return 'unavailable';
    const granted = await requestPermission(
      RECORDS.flatMap((recordType) =>
        (['read', 'write'] as const).map((accessType) => ({ accessType, recordType })),
      ),
    );
    return granted.length > 0 ? 'asked' : 'refused';
  },
};
