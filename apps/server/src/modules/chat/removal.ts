import type { Ctx, Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { deliver } from '../../platform/realtime/bus';
import type { Reportable } from '../../platform/reportable';
import { visibleTo } from '../accounts';
import { deleteMediaOf } from '../media';
import { retract } from '../notifications';
import { audienceOf, findMembership } from './access';

export const reportableMessages: Reportable = {
  async inspect(ctx, viewerId, id) {
    const message = await ctx.db
      .selectFrom('messages')
      .select(['threadId', 'senderId', 'text'])
      .where('id', '=', id)
      .where(visibleTo(viewerId, 'senderId'))
      .executeTakeFirst();
    return (
      message &&
      (await findMembership(ctx, viewerId, message.threadId)) && {
        authorId: message.senderId,
        text: message.text,
      }
    );
  },
  async remove(tx, id) {
    const message = await tx.db
      .deleteFrom('messages')
      .where('id', '=', id)
      .returning(['threadId', 'senderId'])
      .executeTakeFirst();
    if (!message) return;
    const { threadId, senderId } = message;
    await deleteMediaOf(tx, [id]);
    retract(tx, [threadId], { sourceId: id });
    await deliver(
      tx,
      (await audienceOf(tx, threadId, senderId)).map(({ userId }) => userId),
      { type: 'thread', threadId },
    );
  },
};

export async function maySeeMessage(ctx: Ctx, viewerId: string, id: string): Promise<boolean> {
  return (await reportableMessages.inspect(ctx, viewerId, id)) !== undefined;
}

export async function deleteThreads(tx: Tx, threadIds: string[]): Promise<void> {
  const messages = await tx.db
    .deleteFrom('messages')
    .where('threadId', '=', anyOf(threadIds))
    .returning('id')
    .execute();
  await deleteMediaOf(
    tx,
    messages.map(({ id }) => id),
  );
  retract(tx, threadIds);
  await tx.db.deleteFrom('threads').where('id', '=', anyOf(threadIds)).execute();
}
