import { HOUR_MS } from '@fieldday/core';
import { NIL } from 'uuid';
import type { Tx } from '../../platform/context';
import { moderatorIds } from '../accounts';
import { notify, retract } from '../notifications';

/** After a new report, unless another of the last hour is still open. An inbox keeps only the latest call. */
export async function callModerators(tx: Tx, concernedIds: string[]): Promise<void> {
  const recent = await tx.db
    .selectFrom('reports')
    .select('targetId')
    .where('settled', '=', false)
    .where('createdAt', '>', new Date(tx.now.getTime() - HOUR_MS))
    .limit(2)
    .execute();
  if (recent.length > 1) return;
  const userIds = (await moderatorIds(tx)).filter((id) => !concernedIds.includes(id));
  retract(tx, [NIL], { kind: 'reports_waiting', userIds });
  await notify(
    tx,
    userIds.map((userId) => ({ userId, kind: 'reports_waiting', subject: { id: NIL } })),
  );
}
