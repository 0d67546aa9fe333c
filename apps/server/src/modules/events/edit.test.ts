import { expect, test } from 'vitest';
import { create, edit, eventBody, inbox, join, show } from '../../../test/events';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();

async function fullEvent() {
  const [host, ...players] = await world.members('Host', 'Ada', 'Ben', 'Cy');
  const event = await create(world, host, { capacity: 2, description: 'Bring boots', priceNote: '€5' });
  for (const player of players) await join(player, event);
  return { host, players, event };
}

test('only the host can edit', async () => {
  const { players, event } = await fullEvent();
  expect(await refusal(edit(players[0], event, { title: 'Mine now' }))).toMatchObject({
    status: 403,
    message: "You can't edit this.",
  });
});

test('raising the capacity promotes the waitlist in order', async () => {
  const { host, players, event } = await fullEvent();
  expect(await edit(host, event, { capacity: 3 })).toMatchObject({ joinedCount: 3, waitlistCount: 1 });
  expect(await inbox(players[1])).toMatchObject([{ kind: 'waitlist_promoted' }]);
  expect((await show(players[2], event)).waitlistPosition).toBe(1);
});

test('the capacity cannot drop below those who have a seat', async () => {
  const { host, event } = await fullEvent();
  await edit(host, event, { capacity: 4 });
  expect(await refusal(edit(host, event, { capacity: 3 }))).toMatchObject({
    status: 409,
    fields: { capacity: expect.stringContaining('4 people') },
  });
});

test.each([
  ['event_time_changed', { startsAt: '2027-03-02T13:00:00Z' }],
  ['event_place_changed', { lat: 52.4 }],
  ['event_place_changed', { placeName: 'Pitch 2' }],
  ['event_time_and_place_changed', { endsAt: '2027-03-02T15:00:00Z', lng: 13.3 }],
])('%s reaches everyone joined or waiting: %j', async (kind, changes) => {
  const { host, players, event } = await fullEvent();
  await edit(host, event, changes);
  for (const player of players)
    expect(await inbox(player)).toMatchObject([{ kind, subjectId: event.id, actor: { id: host.id } }]);
});

test('saving the same time and place with a new title tells nobody and keeps the rest', async () => {
  const { host, players, event } = await fullEvent();
  const edited = await edit(host, event, eventBody(world, { capacity: 2, title: 'Seven-a-side' }));
  expect(edited).toMatchObject({ title: 'Seven-a-side', description: 'Bring boots', priceNote: '€5' });
  expect(await inbox(players[0])).toEqual([]);
  expect((await edit(host, event, { priceNote: '' })).priceNote).toBeNull();
});

test('one changed time is checked against the other, and a move takes the new zone', async () => {
  const { host, event } = await fullEvent();
  expect((await refusal(edit(host, event, { startsAt: event.endsAt }))).fields).toHaveProperty('endsAt');
  expect((await edit(host, event, { lat: 51.5, lng: -0.12 })).timeZone).toBe('Europe/London');
});

test('an event cannot be moved into the past, where it could never be put right', async () => {
  const { host, players, event } = await fullEvent();
  expect(
    (await refusal(edit(host, event, { startsAt: world.inHours(-48), endsAt: world.inHours(-47) }))).fields,
  ).toHaveProperty('startsAt');
  expect([(await show(host, event)).status, await inbox(players[0])]).toEqual(['scheduled', []]);
  expect(
    (await refusal(create(world, host, { startsAt: '1900-01-01T10:00:00Z', endsAt: '1900-01-01T11:00:00Z' })))
      .fields,
  ).toHaveProperty('startsAt');
});
