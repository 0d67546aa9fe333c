import { posix } from 'node:path';
import { Readable } from 'node:stream';
import { type ArchiveImport, conflict, IMPORT_LIMITS, type Sport, sumOf } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import { type Ctx, transact } from '../../../platform/context';
import { MEGABYTE, tooLarge, upTo } from '../../../platform/http/bytes';
import { type Limit, throttle } from '../../../platform/throttle';
import type { ActivityEffects } from '../effects';
import { titleOf } from '../files/read';
import { archiveKey, importArchive } from './archive';
import { itemsOf, nothingToImport } from './contents';
import { listImports } from './progress';
import { type InnerZip, openZip } from './zip';

const ARCHIVES: Limit = { name: 'archives', max: 20, minutes: 24 * 60 };
const MAX_RUNNING = 5;
const MAX_INNER_ZIPS = 40;

/** A zip in storage. It becomes an import if it has anything to import. */
interface Part {
  id: string;
  name: string;
  total: number;
}

function checkInner(inner: InnerZip[]): void {
  if (inner.length > MAX_INNER_ZIPS || sumOf(inner, ({ size }) => size) > IMPORT_LIMITS.archive * MEGABYTE)
    throw tooLarge('This zip holds too many other zips. Unpack it, and choose those.');
}

/** Adds the archive to `parts`, and then each zip that lies directly in it. */
async function storeParts({ storage }: Ctx, parts: Part[], filename: string, body: Readable): Promise<void> {
  async function store(name: string, bytes: AsyncIterable<Buffer>, sentSize?: number): Promise<InnerZip[]> {
    const part = { id: uuid(), name: titleOf(name) || 'an archive', total: 0 };
    const key = archiveKey(part.id);
    parts.push(part);
    await storage.put(key, Readable.from(bytes));
    const zip = await openZip({ storage, key }, sentSize);
    const items = await itemsOf(zip);
    part.total = items.length;
    return items.some(({ listed }) => listed) ? [] : zip.inner;
  }
  const inner = await store(filename, upTo(body, IMPORT_LIMITS.archive, 'An archive'));
  checkInner(inner);
  for (const { name, bytes, packedSize } of inner) await store(posix.basename(name), bytes(), packedSize);
}

/** Streams the archive to storage, and refuses at once one that cannot be read at all. Gives its largest import. */
export async function receiveArchive(
  ctx: Ctx,
  effects: ActivityEffects,
  userId: string,
  body: Readable,
  { filename, sport }: { filename: string; sport?: Sport | undefined },
): Promise<ArchiveImport> {
  await throttle(ctx, ARCHIVES, userId);
  if ((await listImports(ctx, userId)).filter(({ status }) => status === 'running').length >= MAX_RUNNING)
    throw conflict('imports_running', 'Wait until your other imports have finished.');
  const parts: Part[] = [];
  let started: Part[] = [];
  try {
    await storeParts(ctx, parts, filename, body);
    const wanted = parts.filter(({ total }) => total > 0).sort((a, b) => a.total - b.total);
    if (wanted.length === 0) throw nothingToImport();
    await transact(ctx, async (tx) => {
      await tx.db
        .insertInto('archiveImports')
        .values(wanted.map((part) => ({ ...part, userId, status: 'running' as const, createdAt: tx.now })))
        .execute();
      for (const { id } of wanted) await tx.jobs.enqueue(tx, importArchive(effects), { id, sport });
    });
    started = wanted;
  } finally {
    for (const part of parts) if (!started.includes(part)) await ctx.storage.remove(archiveKey(part.id));
  }
  return (await listImports(ctx, userId)).find(({ id }) => id === started.at(-1)?.id) as ArchiveImport;
}
