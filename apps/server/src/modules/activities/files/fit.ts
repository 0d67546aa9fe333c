import { type Segment, type TrackPoint, traitsOf } from '@fieldday/core';
import type { ParsedFit } from 'fit-file-parser';
import { MEGABYTE, tooLarge } from '../../../platform/http/bytes';
import { unreadable } from '../../../platform/refusals';
import { sportNamed } from '../../../platform/sport-names';
import { DAMAGED, decodeFit } from './fit-decoding';
import { checkPointCount, DEVICE_LOG, notAnActivity, type Outing, plausible, startSegment } from './outing';

/** The decoder holds every message in memory. A day at one point a second is about 4 MB. */
const MAX_FIT_MEGABYTES = 12;

type Session = Partial<NonNullable<ParsedFit['sessions']>[number]>;
type FitRecord = NonNullable<ParsedFit['records']>[number];

const INSTEAD: Record<string, string> = { workout: 'a planned workout', course: 'a course to follow' };

/** What these say is more exact than the sport above them. */
const EXACT =
  /^(trail|mountain|downhill|e_bike_mountain|strength_training|yoga|pilates|indoor_rowing|indoor_cycling|indoor_walking|treadmill|indoor_climbing|bouldering|pickleball|padel|squash|badminton|table_tennis|ultimate)$/;

const secondsOf = (time: Date | string | undefined): number | undefined =>
  time === undefined ? undefined : new Date(time).getTime() / 1000;

const pointOf = (record: FitRecord): TrackPoint =>
  plausible({
    lat: record.position_lat,
    lng: record.position_long,
    sec: secondsOf(record.timestamp),
    altitude: record.enhanced_altitude ?? record.altitude,
    heartRate: record.heart_rate,
    power: record.power,
    cadence: record.cadence,
    odometer: record.distance,
  });

/** From each stop of the timer to the next start. The last stop is the end, and no pause. */
function pausesOf({ events = [] }: ParsedFit): [number, number][] {
  const pauses: [number, number][] = [];
  let stoppedAt: number | undefined;
  for (const { event, event_type: type, timestamp } of events) {
    const sec = secondsOf(timestamp);
    if (event !== 'timer' || sec === undefined) continue;
    if (String(type).startsWith('stop')) stoppedAt ??= sec;
    else if (type === 'start') {
      if (stoppedAt !== undefined && sec > stoppedAt) pauses.push([stoppedAt, sec]);
      stoppedAt = undefined;
    }
  }
  return pauses;
}

function outingOf(session: Session): Outing {
  const exact = EXACT.test(String(session.sub_sport)) ? sportNamed(String(session.sub_sport)) : undefined;
  const sport = exact ?? sportNamed(String(session.sport)) ?? 'other';
  return {
    sport,
    segments: [[]],
    startSec: secondsOf(session.start_time),
    isVirtual: session.sub_sport === 'virtual_activity',
    calories: session.total_calories,
    // A cycle on foot is two steps.
    steps: traitsOf(sport).family === 'foot' ? 2 * (session.total_cycles ?? 0) : undefined,
    totals: {
      durationSec: session.total_timer_time,
      elapsedSec: session.total_elapsed_time,
      distanceM: session.total_distance,
      ascentM: session.total_ascent,
      avgHr: session.avg_heart_rate,
    },
  };
}

/** A file that was saved twice, or repaired, repeats its session. The later one is the more complete. */
function onceEach(sessions: Session[]): Session[] {
  const keyOf = ({ start_time, sport }: Session, index: number): string =>
    `${secondsOf(start_time) ?? index} ${sport}`;
  return [...new Map(sessions.map((session, index) => [keyOf(session, index), session])).values()];
}

function outingsOf(file: ParsedFit): Outing[] {
  const { records = [], sports = [] } = file;
  checkPointCount(records.length);
  // A device that ran out of battery writes no session.
  const sessions: Session[] = file.sessions?.length
    ? onceEach(file.sessions)
    : records.length > 0
      ? [sports[0] ?? {}]
      : [];
  const outings = sessions.map(outingOf);
  const pauses = pausesOf(file);
  let [current, pause] = [0, 0];
  for (const point of records.map(pointOf)) {
    const { sec = Number.NaN } = point;
    while (sec >= (outings[current + 1]?.startSec ?? Number.NaN)) current++;
    const segments = outings[current]?.segments as Segment[];
    for (; sec >= (pauses[pause]?.[1] ?? Number.NaN); pause++) startSegment(segments);
    if (!(sec > (pauses[pause]?.[0] ?? Number.NaN))) segments.at(-1)?.push(point);
  }
  return outings.filter((_, index) => sessions[index]?.sport !== 'transition');
}

/** One outing for each sport. */
export async function readFit(bytes: Buffer): Promise<Outing[]> {
  if (bytes.length > MAX_FIT_MEGABYTES * MEGABYTE)
    throw tooLarge(`A FIT file can be at most ${MAX_FIT_MEGABYTES} MB.`);
  const { files, isCutShort } = await decodeFit(bytes);
  const typeOf = (file: ParsedFit | undefined): string => String(file?.file_ids?.[0]?.type ?? 'activity');
  const outings = files.filter((file) => typeOf(file) === 'activity').flatMap(outingsOf);
  if (outings.length > 0)
    return isCutShort
      ? outings.map((outing) => ({ ...outing, notes: 'Its file was cut short, so the end may be missing.' }))
      : outings;
  if (isCutShort) throw unreadable(DAMAGED);
  const type = typeOf(files[0]);
  throw notAnActivity(INSTEAD[type] ?? (type === 'activity' ? 'empty' : DEVICE_LOG));
}
