import { DAY_MS, invalid } from '@fieldday/core';
import { sql } from 'kysely';
import { type Tx, transact } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { Job } from '../../platform/jobs';
import { removeStored } from '../../platform/storage';
import { fileKey } from './addresses';
import type { RecordType } from './download';

const KEEP_UNUSED_DAYS = 7;

interface Claim {
  ownerId: string;
  keys: string[];
  /** The request's field, for the error. */
  field: string;
  /** Whose guard decides who may read them. Without one, they are pictures that anyone may see. */
  record?: { type: RecordType; id: string };
  orOneVideo?: boolean;
}

/** Claims finished uploads of one's own, in the order given. A file belongs to one record only. */
export async function attachMedia(
  tx: Tx,
  { ownerId, keys, field, record, orOneVideo }: Claim,
): Promise<void> {
  if (keys.length === 0) return;
  const claimed = await tx.db
    .updateTable('media')
    .set({
      attached: true,
      recordType: record?.type,
      recordId: record?.id,
      position: sql`array_position(${keys}::text[], key)`,
    })
    .where('key', '=', anyOf(keys))
    .where('ownerId', '=', ownerId)
    .where('width', 'is not', null)
    .where('attached', '=', false)
    .returning('type')
    .execute();
  if (claimed.length !== keys.length)
    throw invalid({ [field]: 'Use a finished upload of your own that is not in use yet.' });
  if (claimed.some(({ type }) => type === 'video') && !(orOneVideo && keys.length === 1)) {
    throw invalid({ [field]: orOneVideo ? 'Add photos, or one video by itself.' : 'Use a photo here.' });
  }
}

/** For a file that is to outlast the account that uploaded it. */
export async function giveMedia({ db }: Tx, key: string, ownerId: string): Promise<void> {
  await db.updateTable('media').set({ ownerId }).where('key', '=', key).execute();
}

const removeFiles = (tx: Tx, keys: string[]): Promise<void> =>
  tx.jobs.enqueue(tx, removeStored, {
    keys: keys.flatMap((key) => [fileKey(key, 'full'), fileKey(key, 'thumb')]),
  });

export async function deleteMedia(tx: Tx, keys: string[]): Promise<void> {
  if (keys.length === 0) return;
  await tx.db.deleteFrom('media').where('key', '=', anyOf(keys)).execute();
  await removeFiles(tx, keys);
}

export async function deleteMediaOf(tx: Tx, recordIds: string[]): Promise<void> {
  const files = await tx.db
    .selectFrom('media')
    .select('key')
    .where('recordId', '=', anyOf(recordIds))
    .execute();
  await deleteMedia(
    tx,
    files.map(({ key }) => key),
  );
}

/** Makes these the record's files, in this order, and deletes those that it had besides. */
export async function replaceMedia(tx: Tx, claim: Claim & Required<Pick<Claim, 'record'>>): Promise<void> {
  const before = await tx.db
    .updateTable('media')
    .set({ attached: false })
    .where('recordId', '=', claim.record.id)
    .returning('key')
    .execute();
  await attachMedia(tx, claim);
  await deleteMedia(
    tx,
    before.map(({ key }) => key).filter((key) => !claim.keys.includes(key)),
  );
}

export const sweepUploads: Job<object> = {
  name: 'sweep-unused-uploads',
  schedule: '17 * * * *',
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const unused = await tx.db
        .selectFrom('media')
        .select('key')
        .where('attached', '=', false)
        .where('createdAt', '<', new Date(tx.now.getTime() - KEEP_UNUSED_DAYS * DAY_MS))
        .limit(10_000)
        .forUpdate()
        .skipLocked()
        .execute();
      await deleteMedia(
        tx,
        unused.map(({ key }) => key),
      );
    }),
};
