import { conflict, invalid, type Message, type NewMessage, notFound } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { deliver, MAX_MESSAGE_BYTES } from '../../platform/realtime/bus';
import { type Limit, throttle } from '../../platform/throttle';
import { attachMedia } from '../media';
import { notify, retract } from '../notifications';
import { audienceOf, type Membership, requireMembership } from './access';
import { askFirst } from './direct';
import { presentMessages } from './history';

const MESSAGES: Limit = { name: 'messages', max: 600, minutes: 10 };

/** How many messages a stranger can send before there is an answer. */
const BEFORE_ACCEPTING = 20;

async function tellOthers(tx: Tx, { kind, title }: Membership, message: Message): Promise<void> {
  const { id, threadId, seq, sender } = message;
  const audience = await audienceOf(tx, threadId, sender.id);
  const others = audience.filter(({ userId }) => userId !== sender.id);
  const partner = kind === 'direct' ? others[0] : undefined;
  if (partner && seq === 1 && (await askFirst(tx, threadId, sender.id, partner.userId)))
    partner.state = 'asked';
  if (partner && partner.state !== 'active' && seq > BEFORE_ACCEPTING) {
    throw conflict('awaiting_reply', 'You can write more once they accept your request.');
  }

  // An image's address is made for one reader, so each fetches their own.
  const travels = !message.image && Buffer.byteLength(JSON.stringify(message)) < MAX_MESSAGE_BYTES - 200;
  const listening = audience.filter(({ state }) => state !== 'declined').map(({ userId }) => userId);
  await deliver(tx, listening, { type: 'message', threadId, seq, message: travels ? message : undefined });

  // Each inbox holds only a thread's latest message. A request is announced without its words.
  const told = others.filter(({ state, muted }) => state !== 'declined' && !muted);
  await retract(tx, [threadId], { kind: 'message', userIds: told.map(({ userId }) => userId) });
  const about = { actorId: sender.id, subject: { id: threadId, title } };
  await notify(
    tx,
    told.map(({ userId, state }) =>
      state === 'asked'
        ? { ...about, userId, kind: 'message_request' }
        : { ...about, userId, kind: 'message', source: { id, text: message.text || 'Photo' } },
    ),
  );
}

export async function sendMessage(
  tx: Tx,
  senderId: string,
  threadId: string,
  { text, imageKey, clientId }: NewMessage,
): Promise<Message> {
  if (!text && !imageKey) throw invalid({ text: 'Write something, or add a photo.' });
  // The lock lasts until the commit, so sequence numbers become visible in order and a catch-up misses none.
  await tx.db.selectFrom('threads').select('id').where('id', '=', threadId).forNoKeyUpdate().execute();
  const membership = await requireMembership(tx, senderId, threadId);
  const fields = { threadId, senderId, clientId: clientId ?? null };

  const before =
    clientId &&
    (await tx.db
      .selectFrom('messages')
      .selectAll()
      .where((row) => row.and(fields))
      .executeTakeFirst());
  const row = before || { ...fields, id: uuid(), seq: membership.lastSeq + 1, text, createdAt: tx.now };
  if (!before) {
    await throttle(tx, MESSAGES, senderId);
    await tx.db.insertInto('messages').values(row).execute();
    if (imageKey)
      await attachMedia(tx, {
        ownerId: senderId,
        keys: [imageKey],
        field: 'imageKey',
        record: { type: 'message', id: row.id },
      });
    await tx.db
      .updateTable('threads')
      .set({ lastSeq: row.seq, lastMessageAt: tx.now })
      .where('id', '=', threadId)
      .execute();
    // Answering a request accepts it.
    await tx.db
      .updateTable('threadMembers')
      .set({ state: 'active', readSeq: row.seq })
      .where('threadId', '=', threadId)
      .where('userId', '=', senderId)
      .execute();
  }

  const [message] = await presentMessages(tx, senderId, [row]);
  if (!message) throw notFound('chat');
  if (!before) await tellOthers(tx, membership, message);
  return message;
}
