import { posix } from 'node:path';
import { ApiError, type ImportOutcome, latestStart, MAX_ACTIVITY_PHOTOS } from '@fieldday/core';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import { attachMedia, importPhoto } from '../../media';
import { unreadable } from '../files/outing';
import type { ActivityFile, ReadActivity } from '../files/read';
import type { ListedActivity } from '../files/strava-list';
import { gearNamed } from '../gear';
import { type Stored, storeActivity } from '../store';
import { inWorker, orRefusal } from '../workers';
import type { Zip } from './zip';

/** One thing to import from an archive: a file, a row of a Strava export's list, or both. */
export interface Item {
  name: string;
  file: string | undefined;
  listed?: ListedActivity;
}

export interface ItemResult {
  outcome: ImportOutcome;
  message: string;
  stored: Stored[];
}

const ACTIVITY_FILE = /\.(fit|gpx|tcx)(\.gz)?$/i;
const MAX_ITEMS = 50_000;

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

export async function itemsOf(zip: Zip): Promise<Item[]> {
  const files = zip.names.filter((name) => ACTIVITY_FILE.test(name));
  const list = zip.names.find((name) => /^([^/]+\/)?activities\.csv$/i.test(name));
  const items = list ? await stravaItems(zip, list, files) : files.map((file) => ({ name: file, file }));
  if (items.length === 0)
    throw unreadable('This zip has no FIT, GPX or TCX files, and no Strava list of activities.');
  if (items.length > MAX_ITEMS)
    throw new ApiError(
      413,
      'too_large',
      `A zip can hold at most ${MAX_ITEMS.toLocaleString('en')} activities.`,
    );
  return items;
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

async function readItem(
  ctx: Ctx,
  zip: Zip,
  { file, listed }: Item,
): Promise<{ activities: ReadActivity[]; message: string }> {
  if (!file) return { activities: listed ? [fromList(listed)] : [], message: '' };
  try {
    const { startSec, durationSec, sport } = listed ?? {};
    return {
      activities: await readFile(ctx, { bytes: await zip.read(file), startSec, durationSec, sport }),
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

async function addPhotos(ctx: Ctx, userId: string, zip: Zip, id: string, paths: string[]): Promise<void> {
  const keys: string[] = [];
  for (const path of paths) {
    await zip
      .stream(path)
      .then((bytes) => importPhoto(ctx, userId, bytes))
      .then(
        (key) => keys.push(key),
        (error: unknown) =>
          ctx.log.warn({ code: (error as ApiError).code }, 'a photo in an archive was left out'),
      );
  }
  await transact(ctx, (tx) =>
    attachMedia(tx, { ownerId: userId, keys, field: 'photoKeys', record: { type: 'activity', id } }),
  );
}

export async function storeRead(
  tx: Tx,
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
    stored.push(await storeActivity(tx, userId, { ...activity, ...about, source: 'file' }));
  }
  return stored;
}

/** `note` runs in the transaction that stores the item, so an interrupted import can go on where it was. */
export async function importItem(
  ctx: Ctx,
  userId: string,
  zip: Zip,
  item: Item,
  note: (tx: Tx, result: ItemResult) => Promise<unknown> = async () => {},
): Promise<ItemResult> {
  const { activities, message } = await readItem(ctx, zip, item).catch((error: unknown) => {
    if (!(error instanceof ApiError)) throw error;
    return { activities: [], message: error.message };
  });
  const result = await transact(ctx, async (tx) => {
    const stored = await storeRead(tx, userId, activities, item.listed);
    const outcome = (['imported', 'duplicate', 'known'] as const).find((best) =>
      stored.some(({ outcome }) => outcome === best),
    );
    const result: ItemResult = { outcome: outcome ?? 'refused', message, stored };
    await note(tx, result);
    return result;
  });
  const [first] = result.stored;
  if (first && first.outcome !== 'known' && item.listed?.photos.length)
    await addPhotos(ctx, userId, zip, first.id, item.listed.photos);
  return result;
}
