import {
  deleteRecordsByUuids,
  type HealthConnectRecord,
  insertRecords,
  type Metadata,
  RecordingMethod,
} from 'react-native-health-connect';
import { nextVersion, type OwnWorkout, recordKey, spanOf } from '../own-records';
import { allowedTo, WRITTEN_TYPES } from './access';
import { hasCode } from './errors';
import { EXERCISE_TYPES } from './sports';

type WrittenType = (typeof WRITTEN_TYPES)[number];

export async function saveWorkout(workout: OwnWorkout): Promise<void> {
  const records = recordsOf(workout);
  const version = nextVersion();
  for (const type of await typesToWrite()) {
    const record = records.find(({ recordType }) => recordType === type);
    const metadata: Metadata = {
      clientRecordId: recordKey(workout.id, type),
      clientRecordVersion: version,
      recordingMethod: RecordingMethod.RECORDING_METHOD_MANUAL_ENTRY,
    };
    if (record) await insertRecords([{ ...record, metadata }]);
    else await remove(workout.id, type);
  }
}

export async function removeWorkout(id: string): Promise<void> {
  for (const type of await typesToWrite()) await remove(id, type);
}

/** The session is always among them, so that a workout that may not be written fails. */
async function typesToWrite(): Promise<WrittenType[]> {
  const writable = await allowedTo('write');
  return WRITTEN_TYPES.filter((type) => type === 'ExerciseSession' || writable.has(type));
}

function recordsOf(workout: OwnWorkout): HealthConnectRecord[] {
  const { sport, steps, distanceM, calories } = workout;
  const { start, end } = spanOf(workout);
  const span = { startTime: start.toISOString(), endTime: end.toISOString() };
  const records: HealthConnectRecord[] = [
    { ...span, recordType: 'ExerciseSession', exerciseType: EXERCISE_TYPES[sport] },
  ];
  if (steps) records.push({ ...span, recordType: 'Steps', count: steps });
  if (distanceM)
    records.push({ ...span, recordType: 'Distance', distance: { value: distanceM, unit: 'meters' } });
  if (calories)
    records.push({
      ...span,
      recordType: 'ActiveCaloriesBurned',
      energy: { value: calories, unit: 'kilocalories' },
    });
  return records;
}

async function remove(id: string, type: WrittenType): Promise<void> {
  try {
    await deleteRecordsByUuids(type, [], [recordKey(id, type)]);
  } catch (error) {
    // This is how Health Connect reports a record that doesn't exist.
    if (!hasCode(error, 'UNDERLYING_ERROR')) throw error;
  }
}
