import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { cancel, create, edit, eventBody, inbox, join, leave, show } from '../../../test/events';
import { allPages, setUpWorld } from '../../../test/world';

// The embedded database has one connection, so races can show only here.
const world = setUpWorld();
const crowd = (size) => Promise.all(Array.from({ length: size }, (_, n) => world.member(`Player${n}`)));
const participants = (viewer, { id }) => allPages(viewer, contract.events.participants, { params: { id } });

test('50 people joining 10 free seats at once gives 10 joined and 40 waiting, in a stable order', async () => {
  const [host, players] = [await world.member('Host'), await crowd(50)];
  const event = await create(world, host, { capacity: 11 });
  const replies = await Promise.all(
    players.map(async (player) => ({ player, ...(await join(player, event)) })),
  );

  const waiting = replies
    .filter(({ myStatus }) => myStatus === 'waitlist')
    .sort((a, b) => a.waitlistPosition - b.waitlistPosition);
  const seated = replies.filter(({ myStatus }) => myStatus === 'joined');
  expect(seated).toHaveLength(10);
  expect(waiting.map(({ waitlistPosition }) => waitlistPosition)).toEqual(
    Array.from({ length: 40 }, (_, n) => n + 1),
  );
  expect(await show(host, event)).toMatchObject({ joinedCount: 11, waitlistCount: 40 });

  // The places that people were told are the places that they keep, and are promoted in.
  await Promise.all(seated.map(({ player }) => leave(player, event)));
  expect((await participants(host, event)).map(({ id, status }) => [id, status])).toEqual(
    waiting.map(({ player }, n) => [player.id, n < 10 ? 'joined' : 'waitlist']),
  );
  for (const { player } of waiting.slice(0, 10)) expect(await inbox(player)).toHaveLength(1);
});

test('joins, leaves, series edits and a block at once keep the counts true', async () => {
  const [host, players] = [await world.member('Host'), await crowd(16)];
  const first = await create(world, host, { capacity: 3, repeat: { everyWeeks: 1, until: '2027-03-30' } });
  const dates = await allPages(host, contract.events.dates, { params: { id: first.id } });
  const [blocked, ...others] = players;
  await Promise.all([
    ...others.map(async (player, n) => {
      for (const date of dates) await join(player, date);
      if (n % 2) await leave(player, dates[n % dates.length]);
    }),
    ...dates.map((date) => join(blocked, date).catch(({ status }) => expect(status).toBe(404))),
    host.call(contract.people.block, { params: { id: blocked.id } }),
    edit(host, dates[0], { capacity: 6, scope: 'later' }),
    edit(host, dates[2], { title: 'Renamed', scope: 'later' }),
  ]);
  for (const date of dates) {
    const list = await participants(others[0], date);
    expect(list.map(({ id }) => id)).not.toContain(blocked.id);
    expect(list.filter(({ status }) => status === 'joined')).toHaveLength(5);
    expect(await show(host, date)).toMatchObject({ joinedCount: 6, waitlistCount: list.length - 5 });
  }
});

test('whoever gets in during a cancellation is told of it', async () => {
  const [host, players] = [await world.member('Host'), await crowd(12)];
  const event = await create(world, host);
  const attempts = players.map((player) =>
    join(player, event).then(
      () => 1,
      () => 0,
    ),
  );
  await cancel(host, event);
  expect(await Promise.all(players.map(async (player) => (await inbox(player)).length))).toEqual(
    await Promise.all(attempts),
  );
});

test('one write sent ten times at once with its key takes effect once', async () => {
  const host = await world.member('Host');
  const send = () => host.call(contract.events.create, { body: eventBody(world), idempotencyKey: 'one' });
  const replies = await Promise.all(Array.from({ length: 10 }, send));
  expect(new Set(replies.map(({ id }) => id)).size).toBe(1);
  expect((await host.call(contract.events.mine)).items).toHaveLength(1);
});
