import { conflict, invalid, type MediaRef, type Message, type NewMessage, notFound } from '@fieldday/core';
import type { Selectable } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
import type { Messages } from '../../platform/db/tables.generated';
import { deliver, MAX_MESSAGE_BYTES } from '../../platform/realtime/bus';
import { type Limit, throttle } from '../../platform/throttle';
import { loadPeople } from '../accounts';
import { attachMedia, loadMedia } from '../media';
import { notify, retract } from '../notifications';
import { audienceOf, type Listener, lockThread, type Membership } from './access';
import { askFirst } from './direct';
import { presentMessage } from './history';

const MESSAGES: Limit = { name: 'messages', max: 600, minutes: 10 };

/** How many messages a stranger can send before there is an answer. */
const BEFORE_ACCEPTING = 20;

async function tellOthers(
  tx: Tx,
  { kind, title }: Membership,
  audience: Listener[],
  message: Message,
): Promise<void> {
  const { id, threadId, seq, sender } = message;
  const others = audience.filter(({ userId }) => userId !== sender.id);
  const partner = kind === 'direct' ? others[0] : undefined;
  if (partner && seq === 1 && (await askFirst(tx, threadId, sender.id, partner.userId)))
    partner.state = 'asked';
  if (partner && partner.state !== 'active' && seq > BEFORE_ACCEPTING) {
    throw conflict('awaiting_reply', 'You can write more once they accept your request.');
  }

  // An image's address is made for one reader, so each fetches their own.
  const travels = !message.image && Buffer.byteLength(JSON.stringify(message)) < MAX_MESSAGE_BYTES - 200;
  const listening = audience
    .filter(({ userId, state }) => userId === sender.id || state !== 'declined')
    .map(({ userId }) => userId);
  await deliver(tx, listening, { type: 'message', threadId, seq, message: travels ? message : undefined });

  // Each inbox holds only a thread's latest message. A request is announced without its words.
  const told = others.filter(({ state, muted }) => state !== 'declined' && !muted);
  retract(tx, [threadId], { kind: 'message', userIds: told.map(({ userId }) => userId) });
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

type Row = Selectable<Messages>;

const sentBefore = prepared(
  ({ db }, { senderId, threadId, clientId }: Pick<Row, 'senderId' | 'threadId' | 'clientId'>) =>
    db
      .selectFrom('messages')
      .selectAll()
      .where((row) => row.and({ senderId, threadId, clientId })),
);

const store = prepared(({ db }, { id, threadId, senderId, clientId, seq, text, createdAt }: Row) =>
  db
    .with('thread', (db) =>
      db.updateTable('threads').set({ lastSeq: seq, lastMessageAt: createdAt }).where('id', '=', threadId),
    )
    // Answering a request accepts it.
    .with('sender', (db) =>
      db
        .updateTable('threadMembers')
        .set({ state: 'active', readSeq: seq })
        .where('threadId', '=', threadId)
        .where('userId', '=', senderId),
    )
    .insertInto('messages')
    .values({ id, threadId, senderId, clientId, seq, text, createdAt }),
);

export async function sendMessage(
  tx: Tx,
  senderId: string,
  threadId: string,
  { text, imageKey, clientId }: NewMessage,
): Promise<Message> {
  if (!text && !imageKey) throw invalid({ text: 'Write something, or add a photo.' });
  const fields = { threadId, senderId, clientId: clientId ?? null };
  // Everything is asked at once, and read once the lock is held.
  const [membership, [before], audience, people] = await Promise.all([
    lockThread(tx, senderId, threadId),
    clientId ? sentBefore.rows(tx, fields) : [],
    audienceOf(tx, threadId, senderId),
    loadPeople(tx, senderId, [senderId]),
    throttle(tx, MESSAGES, senderId),
  ]);
  const sender = people.get(senderId);
  if (!sender) throw notFound('chat');
  const imageOf = async (id: string): Promise<MediaRef | undefined> =>
    (await loadMedia(tx, senderId, [id]))(id)[0];
  if (before) return presentMessage(before, sender, await imageOf(before.id));

  const row = { ...fields, id: uuid(), seq: membership.lastSeq + 1, text, createdAt: tx.now };
  tx.send(store.compile(tx, row));
  if (imageKey)
    await attachMedia(tx, {
      ownerId: senderId,
      keys: [imageKey],
      field: 'imageKey',
      record: { type: 'message', id: row.id },
    });
  const message = presentMessage(row, sender, imageKey ? await imageOf(row.id) : undefined);
  await tellOthers(tx, membership, audience, message);
  return message;
}
