import { DAY_MS, notFound } from '@fieldday/core';
import type { Selectable } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import type { Receipts } from '../../platform/db/tables.generated';
import {
  type ActivityEffects,
  completeWith,
  loadOuting,
  lockActivities,
  type Outing,
  releaseSession,
  sessionDoneBy,
  setCredit,
} from '../activities';
import { markSelf, unmarkSelf } from '../events';
import { eventFor, sessionFor } from './matching';
import { getSwitches } from './switches';

type ReceiptRow = Selectable<Receipts>;

/** Anything older is history, and is stored without a further look. */
const RECENT_DAYS = 28;

export const findReceipt = (
  { db }: Ctx,
  userId: string,
  activityId: string,
): Promise<ReceiptRow | undefined> =>
  db
    .selectFrom('receipts')
    .selectAll()
    .where((row) => row.and({ userId, activityId }))
    .executeTakeFirst();

async function amend({ db }: Tx, activityId: string, changes: Partial<ReceiptRow>): Promise<void> {
  await db.updateTable('receipts').set(changes).where('activityId', '=', activityId).execute();
}

/** False when the person had already taken its session back by hand. */
async function takeBack(tx: Tx, { userId, activityId, sessionId, eventId }: ReceiptRow): Promise<boolean> {
  if (eventId) await unmarkSelf(tx, userId, eventId);
  await amend(tx, activityId, { sessionId: null, eventId: null });
  return !sessionId || releaseSession(tx, sessionId, activityId);
}

/** Works out afresh what an activity counts for, so it is safe to repeat after any change. */
async function count(tx: Tx, outing: Outing, before: ReceiptRow | undefined): Promise<void> {
  const { id: activityId, userId } = outing;
  const wantsSession = !before || (await takeBack(tx, before));
  const event = await eventFor(tx, outing);
  const session =
    wantsSession && !(await sessionDoneBy(tx, activityId)) ? await sessionFor(tx, outing, event) : undefined;
  const byRoute = outing.lines.length > 0;
  if (session) await completeWith(tx, session.id, outing);
  if (event && byRoute) await markSelf(tx, userId, event);
  const found = {
    sessionId: wantsSession ? (session?.id ?? null) : before?.sessionId,
    eventId: event?.id ?? null,
    byRoute,
  };
  await tx.db
    .insertInto('receipts')
    .values({ ...found, activityId, userId })
    .onConflict((known) => known.column('activityId').doUpdateSet(found))
    .execute();
}

export const recordOnce: ActivityEffects = {
  async onChange(tx, userId, { id, startedAt }, isNew) {
    const isRecent = +startedAt > +tx.now - RECENT_DAYS * DAY_MS;
    if (isNew && !isRecent) return;
    const before = await findReceipt(tx, userId, id);
    if (before ? before.isUndone : !isRecent || !(await getSwitches(tx, userId)).recordsOnce) return;
    const outing = await loadOuting(tx, userId, id);
    if (before || !outing.isTyped) await count(tx, outing, before);
  },

  async beforeRemove(tx, userId, id, heirId) {
    const receipt = await findReceipt(tx, userId, id);
    if (!receipt) return;
    if (!heirId) return void (await takeBack(tx, receipt));
    await amend(tx, id, { activityId: heirId });
    if (receipt.isUndone) await setCredit(tx, heirId, { gearId: null, skipsGoals: true });
  },
};

async function lockReceipt(tx: Tx, userId: string, id: string): Promise<[ReceiptRow, Outing]> {
  await lockActivities(tx, userId);
  const receipt = await findReceipt(tx, userId, id);
  if (!receipt) throw notFound('receipt');
  return [receipt, await loadOuting(tx, userId, id)];
}

export async function undo(tx: Tx, userId: string, id: string): Promise<void> {
  const [receipt, { gearId }] = await lockReceipt(tx, userId, id);
  if (receipt.isUndone) return;
  await takeBack(tx, receipt);
  await setCredit(tx, id, { gearId: null, skipsGoals: true });
  await amend(tx, id, { isUndone: true, gearId });
}

export async function redo(tx: Tx, userId: string, id: string): Promise<void> {
  const [receipt, outing] = await lockReceipt(tx, userId, id);
  if (!receipt.isUndone) return;
  await setCredit(tx, id, { gearId: outing.gearId ?? receipt.gearId, skipsGoals: false });
  await amend(tx, id, { isUndone: false, gearId: null });
  await count(tx, outing, receipt);
}
