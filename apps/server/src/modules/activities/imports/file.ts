import type { Readable } from 'node:stream';
import { buffer } from 'node:stream/consumers';
import { IMPORT_LIMITS, type Imported, type Sport } from '@fieldday/core';
import { type Ctx, transact } from '../../../platform/context';
import { tooLarge, upTo } from '../../../platform/http/bytes';
import { unreadable } from '../../../platform/refusals';
import { type Limit, throttle } from '../../../platform/throttle';
import { checkStart } from '../create';
import type { ActivityEffects } from '../effects';
import { loadActivities } from '../queries';
import type { Stored } from '../store';
import { itemsOf, nothingToImport } from './contents';
import { importItem, readFile, storeRead } from './item';
import { isZip, openZip } from './zip';

const FILES: Limit = { name: 'imported files', max: 10_000, minutes: 60 };
const MAX_AT_ONCE = 2000;

interface Given {
  startedAt?: string | undefined;
  durationSec?: number | undefined;
  sport?: Sport | undefined;
}

/** Imports one file, or a small zip, while the caller waits. */
export async function importFile(
  ctx: Ctx,
  effects: ActivityEffects,
  userId: string,
  body: Readable,
  { startedAt, durationSec, sport }: Given,
): Promise<Imported> {
  await throttle(ctx, FILES, userId);
  if (startedAt) checkStart(ctx, new Date(startedAt));
  const bytes = await buffer(upTo(body, IMPORT_LIMITS.file, 'A file'));
  const stored: Stored[] = [];
  const refused: Imported['refused'] = [];
  if (isZip(bytes)) {
    const zip = await openZip(bytes);
    const items = await itemsOf(zip, sport);
    if (items.length === 0)
      throw zip.inner.length > 0 ? unreadable('Send a zip of zips to /activity-imports.') : nothingToImport();
    if (items.length > MAX_AT_ONCE)
      throw tooLarge(`Send a zip of more than ${MAX_AT_ONCE} activities to /activity-imports.`);
    await throttle(ctx, FILES, userId, items.length);
    for (const item of items) {
      const result = await importItem(ctx, effects, userId, zip, item);
      stored.push(...result.stored);
      if (result.outcome === 'refused' || result.lacksRoom)
        refused.push({ name: item.name, message: result.message });
    }
  } else {
    const read = await readFile(ctx, {
      bytes,
      durationSec,
      unnamedSport: sport,
      startSec: startedAt ? Date.parse(startedAt) / 1000 : undefined,
    });
    stored.push(...(await transact(ctx, (tx) => storeRead(tx, effects, userId, read))));
  }
  const idsOf = (isNew: boolean): string[] =>
    stored.filter(({ outcome }) => (outcome === 'imported') === isNew).map(({ id }) => id);
  const duplicates = await loadActivities(ctx, idsOf(false));
  return {
    items: await loadActivities(ctx, idsOf(true)),
    duplicates: duplicates.map((activity) => ({
      ...activity,
      duplicateOf: activity.duplicateOf ?? activity.id,
    })),
    refused,
  };
}
