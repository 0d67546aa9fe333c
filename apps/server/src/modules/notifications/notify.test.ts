import { contract, SOCKET_SIGNED_OUT } from '@fieldday/core';
import { expect, test } from 'vitest';
import { cancel, create, inbox, join } from '../../../test/events';
import { connect, openSocket } from '../../../test/socket';
import { allPages, setUpWorld } from '../../../test/world';
import { transact } from '../../platform/context';
import { notify } from './notify';

const world = setUpWorld();
const { notifications } = contract;

test('a notification reaches every open socket of its owner, as the inbox has it, and nobody else', async () => {
  const [host, ada, ben] = await world.members('Host', 'Ada', 'Ben');
  const event = await create(world, host);
  await join(ada, event);
  const [phone, laptop, bens] = [
    await connect(world.url, ada),
    await connect(world.url, ada),
    await connect(world.url, ben),
  ];

  await cancel(host, event);
  const [notification] = await inbox(ada);
  for (const socket of [phone, laptop])
    await expect.poll(() => socket.messages).toEqual([{ type: 'notification', notification, quiet: false }]);
  expect(bens.messages).toEqual([]);
});

test('a change that rolls back leaves no notification and no job', async () => {
  const ada = await world.member('Ada');
  const attempt = transact(world.server.context(), async (tx) => {
    await notify(tx, [{ userId: ada.id, kind: 'event_cancelled', subject: { id: ada.id, title: 'Never' } }]);
    throw new Error('rolled back');
  });
  await expect(attempt).rejects.toThrow('rolled back');
  expect(await inbox(ada)).toEqual([]);
  expect(
    await world.db
      .selectFrom('pgboss.job')
      .select('id')
      .where('name', '=', 'deliver-notifications')
      .execute(),
  ).toEqual([]);
});

test('the inbox pages newest first, and reading up to one leaves newer ones unread', async () => {
  const [host, ...players] = await world.members('Host', 'P1', 'P2', 'P3', 'P4', 'P5');
  const event = await create(world, host);
  for (const player of players) await join(player, event);

  const all = await allPages(host, notifications.list, { query: { limit: 2 } });
  expect(all.map(({ actor }) => actor.displayName)).toEqual(['P5', 'P4', 'P3', 'P2', 'P1']);
  await players[0].call(notifications.markRead, { body: { upToId: all[0].id } });
  await host.call(notifications.markRead, { body: { upToId: all[2].id } });
  const { items, unreadCount } = await host.call(notifications.list);
  expect([unreadCount, items.map(({ read }) => read)]).toEqual([2, [false, false, true, true, true]]);
});

test.each([
  ['a wrong token', { type: 'hello', token: 'wrong' }, SOCKET_SIGNED_OUT],
  ['a ping before its hello', { type: 'ping' }, 1008],
  ['something that is not JSON', '{', 1008],
  ['an oversized message', 'x'.repeat(5000), 1009],
])('a socket that sends %s is closed', async (_name, message, code) => {
  const socket = await openSocket(world.url);
  socket.send(message);
  expect(await socket.closed).toBe(code);
});
