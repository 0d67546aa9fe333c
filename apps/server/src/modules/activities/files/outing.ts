import { ApiError, type Segment, type TrackPoint } from '@fieldday/core';
import { tooLarge } from '../../../platform/http/bytes';
import type { Recording } from '../tracks/prepare';

/** More than three days at one point a second. */
const MAX_POINTS = 300_000;

/** One activity as a file tells it. Its points' times are still seconds since 1970. */
export interface Outing extends Recording {
  startSec: number | undefined;
  title?: string | undefined;
  notes?: string | undefined;
  calories?: number | undefined;
  steps?: number | undefined;
}

export const notAnActivity = (what: string): ApiError =>
  new ApiError(400, 'not_an_activity', `This file is ${what}, not a recorded activity.`);

export const DEVICE_LOG = "a device's settings or daily log";

export const isDeviceLog = ({ message }: Error): boolean => message === notAnActivity(DEVICE_LOG).message;

export function checkPointCount(count: number): void {
  if (count > MAX_POINTS)
    throw tooLarge(`A file can have at most ${MAX_POINTS.toLocaleString('en')} points.`);
}

export const within = (value: number | null | undefined, min: number, max: number): number | undefined =>
  typeof value === 'number' && value >= min && value <= max ? value : undefined;

/** Devices write zeros and their largest number for what they did not measure. */
export function plausible(point: TrackPoint): TrackPoint {
  const [lat, lng] = [within(point.lat, -90, 90), within(point.lng, -180, 180)];
  const isPlaced = lat !== undefined && lng !== undefined && (lat !== 0 || lng !== 0);
  return {
    lat: isPlaced ? lat : undefined,
    lng: isPlaced ? lng : undefined,
    sec: within(point.sec, -1e11, 1e11),
    altitude: within(point.altitude, -499, 10_000),
    heartRate: within(point.heartRate, 20, 250),
    power: within(point.power, 0, 4000),
    cadence: within(point.cadence, 0, 254),
    odometer: within(point.odometer, 0, 10_000_000),
  };
}

export function startSegment(segments: Segment[]): void {
  if (segments.at(-1)?.length !== 0) segments.push([]);
}
