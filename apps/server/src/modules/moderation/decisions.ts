import { ApiError, conflict, type Verdict } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import type { Job } from '../../platform/jobs';
import { recipients, setSuspended } from '../accounts';
import { stopAllCoaching } from '../coaching';
import { withdrawFromEvents } from '../events';
import { notify } from '../notifications';
import { legalText } from './legal';
import { lockTarget, TARGETS, type Target } from './targets';

/** A suspended person cannot open their inbox. */
export const mailSuspension: Job<{ userId: string; note: string }> = {
  name: 'mail-suspension',
  async run(ctx, { userId, note }) {
    const to = (
      await ctx.db.selectFrom(recipients).select('mailTo').where('id', '=', userId).executeTakeFirst()
    )?.mailTo;
    const text = [
      'A moderator suspended your account after a report.',
      note,
      legalText(ctx.config, 'contact'),
    ]
      .filter(Boolean)
      .join('\n\n');
    if (to) await ctx.mailer?.send({ to, subject: 'Your Fieldday account is suspended', text });
  },
};

export async function decide(
  tx: Tx,
  moderatorId: string,
  { action, note, ...target }: Target & { action: Verdict; note: string },
): Promise<void> {
  const { targetType, targetId } = target;
  await lockTarget(tx, targetId);
  const reports = await tx.db
    .updateTable('reports')
    .set({ settled: true })
    .where((report) => report.and({ ...target, settled: false }))
    .returning(['authorId', 'reporterId', 'excerpt', 'createdAt'])
    .execute();
  const latest = reports.toSorted((a, b) => b.createdAt.getTime() - a.createdAt.getTime())[0];
  if (!latest)
    throw conflict('already_decided', 'This has no open reports. Another moderator may have decided.');
  const { authorId, excerpt } = latest;
  const isOwnOrder = targetType === 'order' && reports.some(({ reporterId }) => reporterId === moderatorId);
  if (authorId === moderatorId || isOwnOrder)
    throw new ApiError(403, 'forbidden', 'Another moderator has to decide about what is yours.');
  await tx.db
    .insertInto('decisions')
    .values({ ...target, id: uuid(), action, note, authorId, moderatorId, excerpt, createdAt: tx.now })
    .execute();

  await TARGETS[targetType].record?.(tx, targetId, 'reviewed', note);
  const told = { userId: authorId, source: { text: note } };
  if (action === 'restore') {
    if (await TARGETS[targetType].setHidden?.(tx, targetId, false))
      await notify(tx, [{ ...told, kind: 'post_restored', subject: { id: targetId } }]);
    return;
  }
  await TARGETS[targetType].remove(tx, targetId);
  if (!TARGETS[targetType].record)
    await notify(tx, [
      {
        ...told,
        kind: 'content_removed',
        subject: { id: targetId, title: targetType === 'user' ? 'name, photo and bio' : targetType },
      },
    ]);
  if (action === 'suspend' && (await setSuspended(tx, authorId, true))) {
    await withdrawFromEvents(tx, authorId);
    await stopAllCoaching(tx, authorId);
    await tx.jobs.enqueue(tx, mailSuspension, { userId: authorId, note });
  }
}

export async function reinstate(tx: Tx, moderatorId: string, userId: string): Promise<void> {
  if (!(await setSuspended(tx, userId, false))) return;
  await tx.db
    .insertInto('decisions')
    .values({
      id: uuid(),
      targetType: 'user',
      targetId: userId,
      action: 'reinstate',
      authorId: userId,
      moderatorId,
      excerpt: '',
      note: '',
      createdAt: tx.now,
    })
    .execute();
}
