import { posix } from 'node:path';
import { ApiError, type ImportOutcome, latestStart, MAX_ACTIVITY_PHOTOS, type Sport } from '@fieldday/core';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import { orRefusal } from '../../../platform/refusals';
import type { ActivityEffects } from '../effects';
import { isDeviceLog, unreadable } from '../files/outing';
import type { ActivityFile, ReadActivity } from '../files/read';
import type { ListedActivity } from '../files/strava-list';
import { gearNamed } from '../gear';
import { type Stored, storeActivity } from '../store';
import { inWorker } from '../workers';
import { addPhotos, NO_ROOM } from './photos';
import type { Zip } from './zip';

/** One thing to import from an archive: a file, a row of a Strava export's list, or both. */
export interface Item {
  name: string;
  file: string | undefined;
  listed?: ListedActivity;
  unnamedSport?: Sport | undefined;
}

export interface ItemResult {
  outcome: ImportOutcome;
  message: string;
  stored: Stored[];
  /** It is stored, but some of its photos did not fit. */
  lacksRoom?: boolean;
}

const ACTIVITY_FILE = /\.(fit|gpx|tcx)(\.gz)?$/i;
const MAX_ITEMS = 50_000;
const UNDATED = 'This file has no real date. Unpack it and import it by itself, to say when it started.';

export function readFile(ctx: Ctx, file: Omit<ActivityFile, 'latestSec'>): Promise<ReadActivity[]> {
  return orRefusal(inWorker('readFile', { ...file, latestSec: latestStart(ctx.now).getTime() / 1000 }));
}

async function stravaItems(zip: Zip, list: string, files: string[]): Promise<Item[]> {
  const inArchive = (path: string): string => posix.join(posix.dirname(list), path);
  const rows = await orRefusal(inWorker('readList', await zip.read(list)));
  const listed = rows.map((row) => ({
    name: row.title || row.file || 'Untitled',
    file: row.file ? inArchive(row.file) : undefined,
    listed: { ...row, photos: row.photos.slice(0, MAX_ACTIVITY_PHOTOS).map(inArchive) },
  }));
  const known = new Set(listed.map(({ file }) => file));
  // The export's other folders hold routes that were only planned.
  const unlisted = files.filter((file) => file.startsWith(inArchive('activities/')) && !known.has(file));
  return [...listed, ...unlisted.map((file) => ({ name: file, file }))];
}

export const nothingToImport = (): ApiError =>
  unreadable('This zip has no FIT, GPX or TCX files, and no Strava list of activities.');

export async function itemsOf(zip: Zip, unnamedSport?: Sport): Promise<Item[]> {
  const files = zip.names.filter((name) => ACTIVITY_FILE.test(name));
  const list = zip.names.find((name) => /^([^/]+\/)?activities\.csv$/i.test(name));
  const unlisted = (): Item[] => files.map((file) => ({ name: file, file }));
  const items = list
    ? await stravaItems(zip, list, files).catch((error: unknown) => {
        // A list that is not Strava's is no reason to leave the files out.
        if (!(error instanceof ApiError) || files.length === 0) throw error;
        return unlisted();
      })
    : unlisted();
  if (items.length > MAX_ITEMS)
    throw new ApiError(
      413,
      'too_large',
      `A zip can hold at most ${MAX_ITEMS.toLocaleString('en')} activities.`,
    );
  return items.map((item) => ({ ...item, unnamedSport }));
}

function fromList({
  startSec,
  problem,
  sport = 'other',
  durationSec,
  elapsedSec,
  distanceM,
  ascentM,
}: ListedActivity): ReadActivity {
  if (problem || startSec === undefined) throw unreadable(problem ?? 'It has no date.');
  const unmeasured = { title: '', notes: '', movingSec: null, avgHr: null, calories: null, steps: null };
  return {
    ...unmeasured,
    sport,
    startedAt: new Date(Math.floor(startSec) * 1000),
    durationSec,
    elapsedSec,
    distanceM,
    ascentM,
  };
}

function withoutFutureDate({ now }: Ctx, listed: ListedActivity): ListedActivity {
  if ((listed.startSec ?? 0) * 1000 <= latestStart(now).getTime()) return listed;
  return { ...listed, startSec: undefined, problem: "Its date in activities.csv hasn't come yet." };
}

async function readItem(
  ctx: Ctx,
  zip: Zip,
  { file, listed: row, unnamedSport }: Item,
): Promise<{ activities: ReadActivity[]; message: string; isSkipped?: boolean }> {
  const listed = row && withoutFutureDate(ctx, row);
  if (!file) return { activities: listed ? [fromList(listed)] : [], message: '' };
  try {
    const { startSec, durationSec, sport } = listed ?? {};
    const activities = await readFile(ctx, {
      bytes: await zip.read(file),
      startSec,
      durationSec,
      sport,
      unnamedSport,
    });
    const [only, second] = activities;
    if (!only || second || !listed) return { activities, message: '' };
    // Indoors, the distance was often typed into Strava afterwards.
    return {
      activities: [
        { ...only, distanceM: only.distanceM || listed.distanceM, ascentM: only.ascentM || listed.ascentM },
      ],
      message: '',
    };
  } catch (error) {
    if (!(error instanceof ApiError) || !listed || listed.problem) throw error;
    return {
      activities: [fromList(listed)],
      message: `${error.message} Its totals come from the list, without a route.`,
    };
  }
}

export async function storeRead(
  tx: Tx,
  effects: ActivityEffects,
  userId: string,
  activities: ReadActivity[],
  listed?: ListedActivity,
): Promise<Stored[]> {
  const stored: Stored[] = [];
  for (const activity of activities) {
    const about = listed && {
      title: listed.title || activity.title,
      notes: listed.notes || activity.notes,
      gearId: listed.gear ? await gearNamed(tx, userId, listed.gear, activity) : undefined,
    };
    stored.push(
      await storeActivity(tx, effects, userId, {
        ...activity,
        ...about,
        source: 'file',
        typedAs: listed && !listed.file ? listed.id : undefined,
      }),
    );
  }
  return stored;
}

/**
 * `note` runs in the transaction that stores the item, so an interrupted import can go on where it was.
 * It runs again if there is more to say once the photos have been tried.
 */
export async function importItem(
  ctx: Ctx,
  effects: ActivityEffects,
  userId: string,
  zip: Zip,
  item: Item,
  note: (tx: Tx, result: ItemResult) => Promise<unknown> = async () => {},
): Promise<ItemResult> {
  const { activities, message, isSkipped } = await readItem(ctx, zip, item).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    const message = error.code === 'date_needed' ? UNDATED : error.message;
    // A watch's export has several logs for every day, which would bury the files that really failed.
    return { activities: [], message, isSkipped: isDeviceLog(error) };
  });
  const result = await transact(ctx, async (tx) => {
    const stored = await storeRead(tx, effects, userId, activities, item.listed);
    const outcome = (['imported', 'duplicate', 'known'] as const).find((best) =>
      stored.some(({ outcome }) => outcome === best),
    );
    const result: ItemResult = { outcome: outcome ?? (isSkipped ? 'known' : 'refused'), message, stored };
    await note(tx, result);
    return result;
  });
  const [first] = result.stored;
  if (!first || first.outcome === 'known' || !item.listed?.photos.length) return result;
  const { lacksRoom } = await addPhotos(ctx, userId, zip, first.id, item.listed.photos);
  if (!lacksRoom) return result;
  const amended = { ...result, lacksRoom, message: `${message} ${NO_ROOM}`.trim() };
  await transact(ctx, (tx) => note(tx, amended));
  return amended;
}
