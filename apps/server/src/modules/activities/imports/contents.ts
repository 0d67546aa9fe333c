import { posix } from 'node:path';
import { ApiError, MAX_ACTIVITY_PHOTOS, type Sport } from '@fieldday/core';
import { orRefusal, unreadable } from '../../../platform/refusals';
import type { ListedActivity } from '../files/strava-list';
import { inWorker } from '../workers';
import type { Zip } from './zip';

/** One thing to import from an archive: a file, a row of a Strava export's list, or both. */
export interface Item {
  name: string;
  file: string | undefined;
  listed?: ListedActivity;
  unnamedSport?: Sport | undefined;
  /** Why it can't be imported, where that is known beforehand. */
  refusal?: string;
}

const ACTIVITY_FILE = /\.(fit|gpx|tcx)(\.gz)?$/i;
const MAX_ITEMS = 50_000;

const fileItem = (file: string): Item => ({ name: file, file });

async function stravaItems(zip: Zip, list: string, files: string[]): Promise<Item[]> {
  const inArchive = (path: string): string => posix.join(posix.dirname(list), path);
  // The export's other folders hold routes that were only planned.
  const recorded = files.filter((file) => file.startsWith(inArchive('activities/')));
  let rows: ListedActivity[];
  try {
    rows = await orRefusal(inWorker('readList', await zip.read(list)));
  } catch (error) {
    if (!(error instanceof ApiError) || files.length === 0) throw error;
    // A list that can't be read is no reason to leave the files out, and it may not be Strava's at all.
    if (recorded.length === 0) return files.map(fileItem);
    const refusal = `${error.message} The files were imported without its names, gear and typed entries.`;
    return [...recorded.map(fileItem), { name: list, file: undefined, refusal }];
  }
  const listed = rows.map((row) => ({
    name: row.title || row.file || 'Untitled',
    file: row.file ? inArchive(row.file) : undefined,
    listed: { ...row, photos: row.photos.slice(0, MAX_ACTIVITY_PHOTOS).map(inArchive) },
  }));
  const known = new Set(listed.map(({ file }) => file));
  return [...listed, ...recorded.filter((file) => !known.has(file)).map(fileItem)];
}

export const nothingToImport = (): ApiError =>
  unreadable('This zip has no FIT, GPX or TCX files, and no Strava list of activities.');

export async function itemsOf(zip: Zip, unnamedSport?: Sport): Promise<Item[]> {
  const files = zip.names.filter((name) => ACTIVITY_FILE.test(name));
  // Unpacking an export and packing it again can put it two folders deep.
  const list = zip.names.find((name) => /^([^/]+\/){0,2}activities\.csv$/i.test(name));
  const items = list ? await stravaItems(zip, list, files) : files.map(fileItem);
  if (items.length > MAX_ITEMS)
    throw new ApiError(
      413,
      'too_large',
      `A zip can hold at most ${MAX_ITEMS.toLocaleString('en')} activities.`,
    );
  return items.map((item) => ({ ...item, unnamedSport }));
}
