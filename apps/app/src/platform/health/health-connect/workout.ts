import { ExerciseSegmentType, type RecordResult } from 'react-native-health-connect';
import { type Pause, type RoutePoint, routeOf } from '../route';
import type { HealthWorkout } from '../types';
import type { Allowed } from './access';
import { sportOf } from './sports';
import { aggregate, type Scope, totalsIn } from './totals';

export type Session = RecordResult<'ExerciseSession'>;

/** A watch and a fitness band. The library's enum lacks the watch. */
const WRIST_DEVICES: (number | undefined)[] = [1, 6];

export async function readWorkout(session: Session, readable: Allowed): Promise<HealthWorkout> {
  const { id = '', dataOrigin, device } = session.metadata ?? {};
  const from = new Date(session.startTime);
  const to = new Date(session.endTime);
  // A session holds no figures: they are what its app recorded meanwhile.
  const scope: Scope = { from, to, readable, origin: dataOrigin };
  const [figures, heartRate] = await Promise.all([totalsIn(scope), aggregate('HeartRate', scope)]);
  const pauses = pausesOf(session);
  const pausedMs = pauses.reduce((sum, pause) => sum + pause.to - pause.from, 0);
  return {
    healthUuid: id,
    source: WRIST_DEVICES.includes(device?.type) ? 'watch' : 'health',
    sport: sportOf(session.exerciseType),
    startedAt: from.toISOString(),
    durationSec: Math.round((to.getTime() - from.getTime() - pausedMs) / 1000),
    distanceM: figures.distanceM || null,
    calories: figures.calories || null,
    steps: figures.steps || null,
    avgHr: Math.round(heartRate?.BPM_AVG ?? 0) || null,
    ...routeOf(pointsOf(session), from.getTime(), pauses),
  };
}

function pausesOf({ segments = [] }: Session): Pause[] {
  return segments
    .filter(({ segmentType }) => segmentType === ExerciseSegmentType.PAUSE)
    .map(({ startTime, endTime }) => ({ from: Date.parse(startTime), to: Date.parse(endTime) }));
}

/** A route that needs consent comes without points. Asking for it would prompt once for every workout. */
function pointsOf({ exerciseRoute }: Session): RoutePoint[] {
  return (exerciseRoute?.route ?? []).map(({ latitude, longitude, time, altitude }) => ({
    lat: latitude,
    lng: longitude,
    time: Date.parse(time),
    // Unlike its declared type, an altitude that is read has `inMeters`, which is 0 when there is none.
    altitude: (altitude && 'inMeters' in altitude && Number(altitude.inMeters)) || null,
  }));
}
