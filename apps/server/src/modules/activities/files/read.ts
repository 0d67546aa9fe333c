import { gunzipSync } from 'node:zlib';
import { ApiError, excerptOf, IMPORT_LIMITS, MAX_ACTIVITY_SEC, type Sport } from '@fieldday/core';
import { MEGABYTE, tooLarge } from '../../../platform/http/bytes';
import { unreadable } from '../../../platform/refusals';
import { type Figures, type PreparedTrack, prepareTrack } from '../tracks/prepare';
import { dropBlips } from './blips';
import { readFit } from './fit';
import { isFit } from './fit-decoding';
import { gpxReader } from './gpx';
import { spreadLengths } from './lengths';
import { type Outing, within } from './outing';
import { straightened } from './segments';
import { tcxReader } from './tcx';
import { readXml } from './xml';

/** Real files shrink to a twentieth or so. */
export const MAX_COMPRESSION = 200;
const MAX_OUTINGS = 500;

/** A clock that was never set counts from 1970, or from 1989 for up to eight years. */
const EARLIEST_SEC = Date.UTC(1999, 0) / 1000;

export interface ActivityFile {
  bytes: Uint8Array;
  /** A later date than this is not real. */
  latestSec: number;
  /** What the person, or an export's list, says of it. The date and duration serve only where the file has none. */
  startSec?: number | undefined;
  durationSec?: number | undefined;
  sport?: Sport | undefined;
  /** For an outing whose sport neither the file nor a list names. */
  unnamedSport?: Sport | undefined;
}

export interface ReadActivity extends Figures {
  sport: Sport;
  startedAt: Date;
  title: string;
  notes: string;
  calories: number | null;
  steps: number | null;
  track?: PreparedTrack;
}

const UNKNOWN = "This isn't a FIT, GPX or TCX file.";

function unpacked(bytes: Buffer): Buffer {
  if (bytes[0] !== 0x1f || bytes[1] !== 0x8b) return bytes;
  const maxOutputLength = Math.min(IMPORT_LIMITS.file * MEGABYTE, MEGABYTE + bytes.length * MAX_COMPRESSION);
  try {
    return gunzipSync(bytes, { maxOutputLength });
  } catch (error) {
    if (!(error instanceof RangeError)) throw unreadable('This gzip file is damaged or cut short.');
    throw tooLarge(
      `A file can unpack to at most ${IMPORT_LIMITS.file} MB, and to ${MAX_COMPRESSION} times its size.`,
    );
  }
}

async function outingsIn(bytes: Buffer): Promise<Outing[]> {
  if (bytes.length === 0) throw unreadable('This file is empty.');
  if (isFit(bytes)) return readFit(bytes);
  const reader = readXml(bytes, (root) => {
    if (root !== 'gpx' && root !== 'trainingcenterdatabase') throw unreadable(UNKNOWN);
    return root === 'gpx' ? gpxReader() : tcxReader();
  });
  if (!reader) throw unreadable(UNKNOWN);
  return reader.outings();
}

/** Text from a file, as it could have been typed. */
export const storable = (text: string | undefined, length: number): string =>
  (text ?? '')
    .slice(0, length)
    .replace(/\r\n?/g, '\n')
    .replace(/[^\P{Cc}\t\n]|\p{Cs}/gu, '')
    .trim();

export const titleOf = (text: string | undefined): string => excerptOf(storable(text, 1000), 119);

/** Counts the points' times from the start, and gives that start if it is a real date. */
function anchor({ segments, startSec }: Outing, latestSec: number): number | undefined {
  const isReal = (sec: number | undefined): sec is number =>
    within(sec, EARLIEST_SEC, latestSec) !== undefined;
  const points = segments.flat();
  const times = points.flatMap(({ sec }) => sec ?? []);
  const candidates = times.some(isReal) ? times.filter(isReal) : times;
  const earliest = candidates.reduce((a, b) => Math.min(a, b), Number.POSITIVE_INFINITY);
  const isStatedUsable = isReal(startSec) && (times.length === 0 || Math.abs(earliest - startSec) < 86_400);
  const start = isStatedUsable ? startSec : earliest;
  for (const point of points)
    point.sec = point.sec === undefined ? undefined : within(point.sec - start, -86_400, MAX_ACTIVITY_SEC);
  return isReal(start) ? start : undefined;
}

function activityOf(told: Outing, file: ActivityFile): ReadActivity {
  const sport = told.sport === 'other' ? (file.unnamedSport ?? told.sport) : told.sport;
  const outing = { ...told, sport, segments: straightened(told.segments) };
  dropBlips(outing.segments);
  for (const points of outing.segments) spreadLengths(points);
  const startSec = anchor(outing, file.latestSec) ?? file.startSec;
  if (startSec === undefined) {
    throw new ApiError(400, 'date_needed', 'This file has no real date. Say when it started.', {
      startedAt: 'This file has no real date. Say when it started.',
    });
  }
  const { totals } = outing;
  const prepared = prepareTrack({
    ...outing,
    totals: {
      durationSec: within(totals.durationSec, 0, MAX_ACTIVITY_SEC),
      elapsedSec: within(totals.elapsedSec, 0, MAX_ACTIVITY_SEC),
      distanceM: within(totals.distanceM, 0, 10_000_000),
      ascentM: within(totals.ascentM, 0, 60_000),
      avgHr: within(totals.avgHr, 20, 250),
    },
  });
  if (!prepared.durationSec && !prepared.distanceM)
    throw unreadable('This file has neither a duration nor a distance.');
  const durationSec = Math.min(MAX_ACTIVITY_SEC, prepared.durationSec || (file.durationSec ?? 0));
  return {
    ...prepared,
    sport,
    durationSec,
    elapsedSec: Math.max(durationSec, prepared.elapsedSec),
    startedAt: new Date(Math.floor(startSec) * 1000),
    title: titleOf(outing.title),
    notes: storable(outing.notes, 10_000),
    calories: within(outing.calories, 1, 60_000) ?? null,
    steps: within(outing.steps, 1, 5_000_000) ?? null,
  };
}

/** Tells the format by its content, since names are often wrong. */
export async function readActivities(file: ActivityFile): Promise<ReadActivity[]> {
  const outings = await outingsIn(
    unpacked(Buffer.from(file.bytes.buffer, file.bytes.byteOffset, file.bytes.length)),
  );
  if (outings.length > MAX_OUTINGS) throw tooLarge(`A file can hold at most ${MAX_OUTINGS} activities.`);
  const hasContent = ({ segments, totals }: Outing): boolean =>
    Boolean(totals.durationSec || totals.distanceM || segments.flat().length > 1);
  if (outings.length > 1 && outings.some(hasContent))
    return outings.filter(hasContent).map((outing) => activityOf(outing, file));
  return outings.map((outing) => activityOf({ ...outing, sport: file.sport ?? outing.sport }, file));
}
