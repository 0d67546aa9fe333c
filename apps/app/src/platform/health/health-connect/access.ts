import {
  getGrantedPermissions,
  getSdkStatus,
  initialize,
  type Permission,
  requestPermission,
  SdkAvailabilityStatus,
} from 'react-native-health-connect';
import { deviceStore } from '../../device-store';
import type { HealthAccess } from '../types';

export const WRITTEN_TYPES = ['ExerciseSession', 'Steps', 'Distance', 'ActiveCaloriesBurned'] as const;

/** Health Connect lists only what is granted, which can't tell a refusal from never having asked. */
const ASKED_KEY = 'health-connect-asked';

export type Allowed = ReadonlySet<string>;

async function connect(): Promise<boolean> {
  return (await getSdkStatus()) === SdkAvailabilityStatus.SDK_AVAILABLE && (await initialize());
}

/** Each record type is allowed separately, and touching any other fails. */
export async function allowedTo(use: Permission['accessType']): Promise<Allowed> {
  const granted = (await connect()) ? await getGrantedPermissions() : [];
  return new Set(granted.filter(({ accessType }) => accessType === use).map(({ recordType }) => recordType));
}

export async function access(): Promise<HealthAccess> {
  if (!(await connect())) return { state: 'unavailable', canWrite: false };
  const [readable, writable] = await Promise.all([allowedTo('read'), allowedTo('write')]);
  if (readable.size + writable.size > 0) return { state: 'asked', canWrite: writable.has('ExerciseSession') };
  return { state: (await deviceStore.getItem(ASKED_KEY)) ? 'refused' : 'unasked', canWrite: false };
}

export async function requestAccess(): Promise<HealthAccess['state']> {
  if (!(await connect())) return 'unavailable';
  await requestPermission([
    ...WRITTEN_TYPES.flatMap((recordType): Permission[] => [
      { accessType: 'read', recordType },
      { accessType: 'write', recordType },
    ]),
    { accessType: 'read', recordType: 'HeartRate' },
    { accessType: 'read', recordType: 'ReadHealthDataHistory' },
  ]);
  await deviceStore.setItem(ASKED_KEY, 'yes');
  return (await access()).state;
}
