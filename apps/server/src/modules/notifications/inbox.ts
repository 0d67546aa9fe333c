import type { Notification, Page } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { visibleTo } from '../accounts';
import { presentNotification, selectNotifications } from './queries';

const COUNT_UP_TO = 100;

export async function listInbox(ctx: Ctx, userId: string, paging: Paging): Promise<Page<Notification>> {
  const before = readCursor(paging, idCursor);
  let query = selectNotifications(ctx).where('userId', '=', userId).where(visibleTo(userId, 'actorId'));
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(
    rows,
    paging,
    ({ id }) => id,
    (row) => presentNotification(ctx, row),
  );
}

export async function countUnread({ db }: Ctx, userId: string): Promise<number> {
  const unread = await db
    .selectFrom('notifications')
    .select('id')
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .where(visibleTo(userId, 'actorId'))
    .limit(COUNT_UP_TO)
    .execute();
  return unread.length;
}

export async function markRead(tx: Tx, userId: string, upToId: string): Promise<void> {
  await tx.db
    .updateTable('notifications')
    .set({ readAt: tx.now })
    .where('userId', '=', userId)
    .where('id', '<=', upToId)
    .where('readAt', 'is', null)
    .execute();
}

/** Reading a thread reads what was said about it. */
export async function markSubjectRead(tx: Tx, userId: string, subjectId: string): Promise<void> {
  await tx.db
    .updateTable('notifications')
    .set({ readAt: tx.now })
    .where('subjectId', '=', subjectId)
    .where('userId', '=', userId)
    .where('readAt', 'is', null)
    .execute();
}

export async function markShown(ctx: Ctx, userId: string, id: string): Promise<void> {
  await ctx.db
    .updateTable('notifications')
    .set({ shownAt: ctx.now })
    .where('id', '=', id)
    .where('userId', '=', userId)
    .where('shownAt', 'is', null)
    .execute();
}
