import { contract, HOUR_MS } from '@fieldday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cancel, create, edit, inbox, join, leave, show } from '../../../test/events';
import { allPages, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();

test('a full event waitlists, and a leaver’s seat goes to whoever waited longest, who is told', async () => {
  const [host, ada, ben, cy] = await world.members('Host', 'Ada', 'Ben', 'Cy');
  const event = await create(world, host, { capacity: 2 });
  expect(await join(ada, event)).toMatchObject({
    myStatus: 'joined',
    joinedCount: 2,
    waitlistPosition: null,
  });
  expect(await join(ben, event)).toMatchObject({ myStatus: 'waitlist', joinedCount: 2, waitlistPosition: 1 });
  expect(await join(cy, event)).toMatchObject({ myStatus: 'waitlist', waitlistPosition: 2 });

  expect(await leave(ada, event)).toMatchObject({ myStatus: 'left', joinedCount: 2, waitlistCount: 1 });
  expect((await show(ben, event)).myStatus).toBe('joined');
  expect((await show(cy, event)).waitlistPosition).toBe(1);
  expect(await inbox(ben)).toMatchObject([{ kind: 'waitlist_promoted', subjectId: event.id }]);
  expect(await inbox(cy)).toEqual([]);
  expect((await inbox(host)).map(({ kind }) => kind)).toEqual(['event_left', 'event_joined']);
});

test('a host can neither join nor leave their own event', async () => {
  const host = await world.member('Host');
  const event = await create(world, host);
  expect(await refusal(join(host, event))).toMatchObject({ status: 409, code: 'host_cannot_join' });
  expect(await refusal(leave(host, event))).toMatchObject({ status: 409, code: 'host_cannot_leave' });
});

test('cancelling tells everyone joined or waiting once, blocks joins and promotes nobody', async () => {
  const [host, ada, ben, gone, late] = await world.members('Host', 'Ada', 'Ben', 'Gone', 'Late');
  const event = await create(world, host, { capacity: 2 });
  for (const person of [ada, ben, gone]) await join(person, event);
  await leave(gone, event);

  expect(await refusal(cancel(ada, event))).toMatchObject({ status: 403, message: "You can't edit this." });
  await cancel(host, event);
  expect((await cancel(host, event)).status).toBe('cancelled');
  await leave(ada, event);

  for (const person of [ada, ben])
    expect(await inbox(person)).toMatchObject([{ kind: 'event_cancelled', subjectId: event.id }]);
  expect(await inbox(gone)).toEqual([]);
  expect((await refusal(join(late, event))).code).toBe('event_cancelled');
});

test('an event can be joined while it runs, and not changed once it is over', async () => {
  const [host, ada, ben] = await world.members('Host', 'Ada', 'Ben');
  const event = await create(world, host);
  world.advance(25 * HOUR_MS);
  expect((await join(ada, event)).myStatus).toBe('joined');
  world.advance(HOUR_MS);
  for (const attempt of [
    () => join(ben, event),
    () => leave(ada, event),
    () => cancel(host, event),
    () => edit(host, event, { capacity: 3 }),
  ]) {
    expect((await refusal(attempt())).code).toBe('event_finished');
  }
});

test('any run of joins, leaves and capacity changes matches a plain queue', async () => {
  const [host, ...players] = await world.members('Host', 'P0', 'P1', 'P2', 'P3', 'P4');
  const step = fc.tuple(fc.constantFrom('join', 'join', 'leave', 'resize'), fc.nat(4));
  const property = fc.asyncProperty(fc.array(step, { minLength: 12, maxLength: 20 }), async (steps) => {
    let [capacity, queue] = [2, []];
    const event = await create(world, host, { capacity });
    for (const [action, n] of steps) {
      const player = players[n];
      if (action === 'join') queue = (await join(player, event)) && [...new Set([...queue, player.id])];
      else if (action === 'leave')
        queue = (await leave(player, event)) && queue.filter((id) => id !== player.id);
      else if (n + 2 >= Math.min(capacity, queue.length + 1))
        capacity = (await edit(host, event, { capacity: n + 2 })).capacity;
      else expect((await refusal(edit(host, event, { capacity: n + 2 }))).code).toBe('capacity_too_low');
    }
    const list = await allPages(host, contract.events.participants, {
      params: { id: event.id },
      query: { limit: 2 },
    });
    expect(list.map(({ id, status }) => [id, status])).toEqual(
      queue.map((id, n) => [id, n < capacity - 1 ? 'joined' : 'waitlist']),
    );
    const joinedCount = Math.min(capacity, queue.length + 1);
    expect(await show(host, event)).toMatchObject({
      joinedCount,
      waitlistCount: queue.length + 1 - joinedCount,
    });
  });
  await fc.assert(property, { seed: 7, numRuns: 12 });
});
