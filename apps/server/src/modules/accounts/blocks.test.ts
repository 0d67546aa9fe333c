import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { create, inbox, join, near, shareToken, show } from '../../../test/events';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { people, events } = contract;
const block = (blocker, { id }) => blocker.call(people.block, { params: { id } });

test.each(['the blocker', 'the blocked'])('%s sees nothing of the other, on any surface', async (side) => {
  const [viewer, other, host] = await world.members('Viewer', 'Other', 'Host');
  const [theirs, mine, neutral] = [
    await create(world, other),
    await create(world, viewer),
    await create(world, host),
  ];
  const token = await shareToken(other, theirs);
  for (const [person, event] of [
    [viewer, theirs],
    [other, mine],
    [viewer, neutral],
    [other, neutral],
  ])
    await join(person, event);

  await (side === 'the blocker' ? block(viewer, other) : block(other, viewer));

  const hidden = [
    () => viewer.call(people.get, { params: { id: other.id } }),
    () => show(viewer, theirs),
    () => join(viewer, theirs),
    () => viewer.call(events.participants, { params: { id: theirs.id } }),
    () => viewer.call(events.calendar, { params: { id: theirs.id } }),
    () => viewer.call(events.openShared, { params: { token } }),
  ];
  for (const attempt of hidden) expect((await refusal(attempt())).status).toBe(404);
  const seen = JSON.stringify([
    await near(viewer),
    await show(viewer, neutral),
    await show(viewer, mine),
    await inbox(viewer),
    await viewer.call(events.mine),
    await viewer.call(events.participants, { params: { id: neutral.id } }),
  ]);
  expect(seen).toContain(neutral.id);
  expect(seen).not.toContain(other.id);
});

test("a block frees the seat that one held at the other's event, for the waitlist", async () => {
  const [host, blocked, waiting] = await world.members('Host', 'Blocked', 'Waiting');
  const event = await create(world, host, { capacity: 2 });
  await join(blocked, event);
  await join(waiting, event);
  await block(host, blocked);
  expect(await show(waiting, event)).toMatchObject({ myStatus: 'joined', joinedCount: 2, waitlistCount: 0 });
});

test('only the blocker sees the block listed, and only they can lift it', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  await block(ada, ben);
  expect((await ada.call(people.blocked)).items).toMatchObject([{ id: ben.id }]);
  expect((await ben.call(people.blocked)).items).toEqual([]);

  await ben.call(people.unblock, { params: { id: ada.id } });
  expect((await refusal(ben.call(people.get, { params: { id: ada.id } }))).status).toBe(404);
  await ada.call(people.unblock, { params: { id: ben.id } });
  expect((await ben.call(people.get, { params: { id: ada.id } })).displayName).toBe('Ada');
});
