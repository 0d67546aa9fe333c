import { randomUUID } from 'node:crypto';
import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { create, inbox, join, leave } from '../../../test/events';
import { uploadPhoto } from '../../../test/photos';
import { direct, eventThread, follow, history, say, showThread } from '../../../test/social';
import { connect } from '../../../test/socket';
import { allPages, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { chat } = contract;
const ofType = (socket, type) => socket.messages.filter((message) => message.type === type);
const markRead = (person, { id }, seq) => person.call(chat.markRead, { params: { id }, body: { seq } });
const change = (person, { id }, body) => person.call(chat.change, { params: { id }, body });

async function friends() {
  const [ada, ben] = await world.members('Ada', 'Ben');
  await follow(ben, ada);
  return { ada, ben, thread: await direct(ada, ben) };
}

test('two people share one thread, which nobody else can open, and which is listed once it has a message', async () => {
  const { ada, ben, thread } = await friends();
  expect((await direct(ben, ada)).id).toBe(thread.id);
  expect((await ben.call(chat.threads)).items).toEqual([]);
  await say(ada, thread, 'Hello');
  expect((await ben.call(chat.threads)).items).toMatchObject([
    { title: 'Ada', isRequest: false, unreadCount: 1, lastMessage: { text: 'Hello' } },
  ]);

  const eve = await world.member('Eve');
  for (const attempt of [
    () => showThread(eve, thread),
    () => history(eve, thread),
    () => say(eve, thread, 'Hi'),
    () => markRead(eve, thread, 1),
  ]) {
    expect((await refusal(attempt())).status).toBe(404);
  }
});

test('messages, typing and read marks arrive live; a long one or an image is announced to be fetched', async () => {
  const { ada, ben, thread } = await friends();
  const [adas, bens] = [await connect(world.url, ada), await connect(world.url, ben)];
  const first = await say(ada, thread, 'Hello');
  await say(ada, thread, '👨‍👩‍👧‍👦'.repeat(4000));
  await say(ada, thread, '', { imageKey: (await uploadPhoto(ada)).key });
  adas.send({ type: 'typing', threadId: thread.id });
  await expect
    .poll(() => ofType(bens, 'typing'))
    .toEqual([{ type: 'typing', threadId: thread.id, name: 'Ada' }]);
  expect(ofType(bens, 'message').map(({ seq, message }) => [seq, message])).toEqual([
    [1, first],
    [2, undefined],
    [3, undefined],
  ]);
  expect((await fetch((await history(ben, thread))[0].image.url)).status).toBe(200);

  expect([await ben.call(chat.unread), (await inbox(ben)).length]).toEqual([{ chats: 1, requests: 0 }, 1]);
  await markRead(ben, thread, 999);
  await markRead(ben, thread, 1);
  await expect.poll(() => ofType(adas, 'thread')).toHaveLength(1);
  expect((await showThread(ada, thread)).seenUpTo).toBe(3);
  expect([(await ben.call(chat.unread)).chats, (await inbox(ben))[0].read]).toEqual([0, true]);
});

test('messages sent at once get every sequence number once; history pages back, and a catch-up forward', async () => {
  const { ada, ben, thread } = await friends();
  await follow(ada, ben);
  await Promise.all(Array.from({ length: 12 }, (_, n) => say(n % 2 ? ada : ben, thread, `m${n}`)));
  const numbers = async (query) =>
    (await allPages(ben, chat.messages, { params: { id: thread.id }, query: { limit: 5, ...query } })).map(
      ({ seq }) => seq,
    );
  expect(await numbers()).toEqual([12, 11, 10, 9, 8, 7, 6, 5, 4, 3, 2, 1]);
  expect(await numbers({ after: 4 })).toEqual([5, 6, 7, 8, 9, 10, 11, 12]);
});

test('a message that is sent again, even months later, is stored and announced once', async () => {
  const { ada, ben, thread } = await friends();
  const body = { clientId: randomUUID(), imageKey: (await uploadPhoto(ada)).key };
  const [first, twin] = await Promise.all([say(ada, thread, 'Hello', body), say(ada, thread, 'Hello', body)]);
  await markRead(ben, thread, 1);
  world.advance(100 * 86_400_000);
  expect([twin.id, (await say(ada, thread, 'Hello', body)).id]).toEqual([first.id, first.id]);
  expect(await history(ben, thread)).toHaveLength(1);
  expect(await inbox(ben)).toMatchObject([{ read: true }]);
});

test("a stranger's messages are one request, read unseen until it is accepted", async () => {
  const [stranger, ben] = await world.members('Stranger', 'Ben');
  const thread = await direct(stranger, ben);
  for (const text of ['Hello', 'Hello?']) await say(stranger, thread, text);
  expect(await inbox(ben)).toMatchObject([{ kind: 'message_request', excerpt: '' }]);
  expect([
    await ben.call(chat.unread),
    (await ben.call(chat.threads, { query: { box: 'chats' } })).items,
  ]).toEqual([{ chats: 0, requests: 1 }, []]);

  await markRead(ben, thread, 2);
  expect((await showThread(stranger, thread)).seenUpTo).toBe(0);
  expect((await change(ben, thread, { accepted: true })).isRequest).toBe(false);
  expect((await showThread(stranger, thread)).seenUpTo).toBe(2);
});

test('a declined request goes quiet, and its sender can add only so much', async () => {
  const [stranger, ben] = await world.members('Stranger', 'Ben');
  const thread = await direct(stranger, ben);
  await say(stranger, thread, 'Hello');
  await change(ben, thread, { accepted: false });
  for (let n = 1; n < 20; n++) await say(stranger, thread, 'Hello?');
  expect((await refusal(say(stranger, thread, 'Hello!'))).code).toBe('awaiting_reply');
  expect([
    (await ben.call(chat.threads)).items,
    (await ben.call(contract.notifications.list)).unreadCount,
  ]).toEqual([[], 0]);
});

test('a muted thread counts its unread messages, but raises no badge and no notification', async () => {
  const { ada, ben, thread } = await friends();
  await change(ben, thread, { muted: true });
  await say(ada, thread, 'Hello');
  expect([
    (await showThread(ben, thread)).unreadCount,
    (await ben.call(chat.unread)).chats,
    await inbox(ben),
  ]).toEqual([1, 0, []]);
});

test("an event's thread follows its seats: leaving ends access, on an open socket and to its images too", async () => {
  const [host, ada, ben] = await world.members('Host', 'Ada', 'Ben');
  const event = await create(world, host, { capacity: 2 });
  await join(ada, event);
  await join(ben, event);
  expect((await refusal(eventThread(ben, event))).code).toBe('not_joined');
  const thread = await eventThread(ada, event);
  await say(host, thread, 'Before', { imageKey: (await uploadPhoto(host)).key });
  const { url } = (await history(ada, thread))[0].image;
  await world.jobsDone();

  const [adas, bens] = [await connect(world.url, ada), await connect(world.url, ben)];
  await leave(ada, event);
  adas.send({ type: 'typing', threadId: thread.id });
  await say(host, thread, 'After');
  await expect.poll(() => ofType(bens, 'message')).toHaveLength(1);

  expect([adas.messages, ofType(bens, 'typing')]).toEqual([[{ type: 'thread', threadId: thread.id }], []]);
  for (const attempt of [() => history(ada, thread), () => say(ada, thread, 'Wait')])
    expect((await refusal(attempt())).status).toBe(404);
  expect([(await fetch(url)).status, await inbox(ada)]).toEqual([404, []]);
  expect((await history(ben, thread)).map(({ text }) => text)).toEqual(['After', 'Before']);
});
