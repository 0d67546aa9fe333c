import { contract, HOUR_MS } from '@fieldday/core';
import ICAL from 'ical.js';
import { expect, test } from 'vitest';
import { cancel, create, edit, join, leave, show } from '../../../test/events';
import { allPages, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { events } = contract;

test("a new event counts its host, and takes the place's time zone", async () => {
  const host = await world.member('Host');
  const fields = {
    lat: -36.85,
    lng: 174.76,
    description: 'Bring\nboots',
    wanted: ['opponents'],
    priceNote: '€5',
  };
  const event = await create(world, host, {
    ...fields,
    capacity: 2,
    startsAt: '2027-03-02T19:00:00+13:00',
    sports: ['tennis', 'padel', 'tennis'],
  });
  expect(event).toMatchObject({
    ...fields,
    joinedCount: 1,
    capacity: 2,
    myStatus: 'host',
    status: 'scheduled',
    sports: ['tennis', 'padel'],
    startsAt: '2027-03-02T06:00:00.000Z',
    timeZone: 'Pacific/Auckland',
    host: { id: host.id, displayName: 'Host' },
  });
});

test.each([
  ['title', { title: 'ab' }],
  ['title', { title: 'x'.repeat(81) }],
  ['sports', { sports: [] }],
  ['sports', { sports: ['football', 'tennis', 'padel', 'golf', 'yoga', 'rugby'] }],
  ['sports.0', { sports: ['quidditch'] }],
  ['capacity', { capacity: 1 }],
  ['capacity', { capacity: 501 }],
  ['lat', { lat: 91 }],
  ['placeName', { placeName: undefined }],
  ['startsAt', { startsAt: '2027-03-02T19:00:00' }],
  ['endsAt', { startsAt: '2027-03-02T19:00:00Z', endsAt: '2027-03-02T19:00:00Z' }],
  ['endsAt', { endsAt: '2027-06-01T00:00:00Z' }],
  ['startsAt', { startsAt: '2028-03-01T12:00:01Z', endsAt: '2028-03-01T14:00:00Z' }],
])('a bad %s is refused beside its field: %j', async (field, fields) => {
  const refused = await refusal(create(world, await world.member('Host'), fields));
  expect([refused.status, Object.keys(refused.fields)]).toEqual([400, [field]]);
});

test('an event may start exactly a year ahead, and is finished once it ends', async () => {
  const host = await world.member('Host');
  expect(
    (await create(world, host, { startsAt: '2028-03-01T12:00:00Z', endsAt: '2028-03-01T14:00:00Z' })).status,
  ).toBe('scheduled');
  const event = await create(world, host);
  world.advance(26 * HOUR_MS);
  expect((await show(host, event)).status).toBe('finished');
});

test('my events lists what I host, joined or wait for, once each, even at equal times', async () => {
  const [me, host] = await world.members('Me', 'Host');
  const mine = [];
  for (let n = 0; n < 4; n++) mine.push(await create(world, me));
  const [joined, left] = [
    await create(world, host, { startsAt: world.inHours(1), endsAt: world.inHours(2) }),
    await create(world, host),
  ];
  await join(me, joined);
  await join(me, left);
  await leave(me, left);
  const list = async (when) =>
    (await allPages(me, events.mine, { query: { when, limit: 2 } })).map(({ id }) => id);

  expect(await list('upcoming')).toEqual([joined, ...mine].map(({ id }) => id));
  world.advance(3 * HOUR_MS);
  expect(await list('past')).toEqual([joined.id]);
  expect(await list('upcoming')).toHaveLength(4);
});

test('a calendar reads the file back, with text as text, and follows changes', async () => {
  const host = await world.member('Host');
  const text = {
    title: 'Fußball; 5,5 \\ END:VEVENT',
    description: `${'ü'.repeat(90)}\nATTENDEE:mailto:x@example.org`,
    placeName: 'A "b"; c',
  };
  const event = await create(world, host, text);
  const read = async () => {
    const file = await (await host.call(events.calendar, { params: { id: event.id } })).text();
    return new ICAL.Component(ICAL.parse(file))
      .getAllSubcomponents('vevent')
      .map((entry) => new ICAL.Event(entry));
  };

  const [entry, ...others] = await read();
  expect([entry.summary, entry.description, entry.location, entry.attendees, others]).toEqual([
    ...Object.values(text),
    [],
    [],
  ]);
  expect(entry.startDate.toJSDate().toISOString()).toBe(event.startsAt);

  await edit(host, event, { title: 'Renamed' });
  await cancel(host, event);
  const [later] = await read();
  expect([later.uid, later.sequence, later.component.getFirstPropertyValue('status')]).toEqual([
    entry.uid,
    2,
    'CANCELLED',
  ]);
});
