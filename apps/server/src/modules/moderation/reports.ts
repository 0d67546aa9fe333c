import { invalid, notFound } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { type Limit, throttle } from '../../platform/throttle';
import { notify } from '../notifications';
import { callModerators } from './call';
import { lockTarget, TARGETS, type Target } from './targets';

const REPORTS: Limit = { name: 'reports', max: 100, minutes: 60 };
const HIDE_AT = 3;

/** Each account reports a thing once, for good: settled reports neither count again nor can be made again. */
export async function report(
  tx: Tx,
  reporterId: string,
  { targetType, targetId, reason }: Target & { reason: string },
): Promise<void> {
  await lockTarget(tx, targetId);
  const target = TARGETS[targetType];
  const found = await target.inspect(tx, reporterId, targetId);
  if (!found) throw notFound(targetType);
  if (found.authorId === reporterId) throw invalid({ targetId: "You can't report what is your own." });
  await throttle(tx, REPORTS, reporterId);
  const isNew = await tx.db
    .insertInto('reports')
    .values({
      targetType,
      targetId,
      reporterId,
      reason,
      authorId: found.authorId,
      excerpt: found.text,
      createdAt: tx.now,
    })
    .onConflict((again) => again.doNothing())
    .returning('targetId')
    .executeTakeFirst();
  if (isNew) {
    await target.record?.(tx, targetId, 'reported', reason);
    await callModerators(tx, [reporterId, found.authorId]);
  }

  const open = await tx.db
    .selectFrom('reports')
    .select('reporterId')
    .where('targetId', '=', targetId)
    .where('settled', '=', false)
    .limit(HIDE_AT)
    .execute();
  if (open.length === HIDE_AT && (await target.setHidden?.(tx, targetId, true))) {
    await notify(tx, [{ userId: found.authorId, kind: 'post_hidden', subject: { id: targetId } }]);
  }
}
