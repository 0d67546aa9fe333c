import { ApiError, DAY_MS, type Sport } from '@fieldday/core';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import type { Job } from '../../../platform/jobs';
import { removeStored } from '../../../platform/storage';
import { notify } from '../../notifications';
import type { ActivityEffects } from '../effects';
import { titleOf } from '../files/read';
import { itemsOf } from './contents';
import { importItem } from './item';
import { openZip } from './zip';

/** Items read at the same time, so that the workers need not wait for the database. */
const LANES = 3;
/** After this many items other people's archives get their turn. */
const SLICE = 500;
const KEEP_DAYS = 30;

export const archiveKey = (id: string): string => `imports/${id}.zip`;

/** SQL for the key of every archive that is still needed. */
export const STORED_ARCHIVES = `select 'imports/' || id || '.zip' as key from archive_imports where status = 'running'`;

async function finish(tx: Tx, id: string, error: string | null): Promise<void> {
  const ended = await tx.db
    .updateTable('archiveImports')
    .set({ status: error ? 'failed' : 'finished', error })
    .where('id', '=', id)
    .where('status', '=', 'running')
    .returning(['userId', 'name'])
    .executeTakeFirst();
  if (!ended) return;
  await notify(tx, [{ userId: ended.userId, kind: 'import_finished', subject: { id, title: ended.name } }]);
  await tx.jobs.enqueue(tx, removeStored, { keys: [archiveKey(id)] });
}

/** True when items are left for another run. */
async function importSlice(
  ctx: Ctx,
  effects: ActivityEffects,
  importId: string,
  userId: string,
  sport: Sport | undefined,
): Promise<boolean> {
  const zip = await openZip({ storage: ctx.storage, key: archiveKey(importId) });
  const noted = await ctx.db
    .selectFrom('archiveFiles')
    .select('position')
    .where('importId', '=', importId)
    .execute();
  const done = new Set(noted.map(({ position }) => position));
  const left = [...(await itemsOf(zip, sport)).entries()].filter(([position]) => !done.has(position));
  const slice = left.slice(0, SLICE).values();
  async function lane(): Promise<void> {
    for (const [position, item] of slice) {
      await importItem(ctx, effects, userId, zip, item, (tx, { outcome, message, stored }) =>
        tx.db
          .insertInto('archiveFiles')
          .values({
            importId,
            position,
            name: titleOf(item.name),
            outcome,
            message,
            activityId: stored[0]?.id,
          })
          .onConflict((known) => known.columns(['importId', 'position']).doUpdateSet({ message }))
          .execute(),
      );
    }
  }
  const lanes = await Promise.allSettled(Array.from({ length: LANES }, lane));
  for (const ended of lanes) if (ended.status === 'rejected') throw ended.reason;
  return left.length > SLICE;
}

export const importArchive = (effects: ActivityEffects): Job<{ id: string; sport?: Sport | undefined }> => ({
  name: 'import-archive',
  async run(ctx, { id, sport }) {
    const running = await ctx.db
      .selectFrom('archiveImports')
      .select('userId')
      .where('id', '=', id)
      .where('status', '=', 'running')
      .executeTakeFirst();
    if (!running) return;
    try {
      const hasMore = await importSlice(ctx, effects, id, running.userId, sport);
      await transact(ctx, (tx) =>
        hasMore ? tx.jobs.enqueue(tx, importArchive(effects), { id, sport }) : finish(tx, id, null),
      );
    } catch (error) {
      if (!(error instanceof ApiError)) throw error;
      await transact(ctx, (tx) => finish(tx, id, error.message));
    }
  },
});

export const sweepImports: Job<object> = {
  name: 'sweep-archive-imports',
  schedule: '41 3 * * *',
  run: (ctx) =>
    transact(ctx, async (tx) => {
      const daysAgo = (days: number): Date => new Date(tx.now.getTime() - days * DAY_MS);
      const stuck = await tx.db
        .selectFrom('archiveImports')
        .select('id')
        .where('status', '=', 'running')
        .where('createdAt', '<', daysAgo(2))
        .execute();
      for (const { id } of stuck)
        await finish(
          tx,
          id,
          'The import stopped. Import the archive again: what is here already is not doubled.',
        );
      await tx.db.deleteFrom('archiveImports').where('createdAt', '<', daysAgo(KEEP_DAYS)).execute();
    }),
};
