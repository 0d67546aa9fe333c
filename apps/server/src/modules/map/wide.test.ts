import { contract, HOUR_MS, SPORTS } from '@fieldday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cancel, create, scatter } from '../../../test/events';
import { block } from '../../../test/social';
import { BERLIN, clientOf, setUpWorld, startServer } from '../../../test/world';
import { areaOf } from './area';
import { searchMap } from './search';

const world = setUpWorld();
const WORLD = { ...BERLIN, west: -180, south: -90, east: 180, north: 90 };
const view = (person, query) => person.call(contract.map.search, { query: { ...WORLD, ...query } });
const titles = async (person, query) => (await view(person, query)).events.map(({ title }) => title);
const total = ({ clusters }) => clusters.reduce((sum, { count }) => sum + count, 0);

test('a wide map follows events as they are made, moved, changed, hidden and cancelled', async () => {
  const host = await world.member('Host');
  await scatter(world, host, Array(200).fill({ lat: 0, lng: 0 }));
  const fromAfar = async (query) => (await view(host, { lat: 0, lng: 0, ...query })).clusters;
  expect(await fromAfar()).toEqual([]);

  const event = await create(world, host);
  const edit = (body) => host.call(contract.events.edit, { params: { id: event.id }, body });
  expect(await fromAfar()).toEqual([
    { lat: expect.closeTo(BERLIN.lat), lng: expect.closeTo(BERLIN.lng), count: 1 },
  ]);
  await edit({ lat: 40, lng: -70 });
  await edit({ lat: -30, lng: 150, sports: ['golf'] });
  expect(await fromAfar()).toEqual([{ lat: -30, lng: 150, count: 1 }]);
  expect((await view(host, { sports: ['golf'] })).events).toMatchObject([{ id: event.id }]);
  await edit({ visibility: 'link' });
  expect(await fromAfar()).toEqual([]);
  await edit({ visibility: 'public' });
  expect(await fromAfar()).toHaveLength(1);
  await cancel(host, event);
  expect(await fromAfar()).toEqual([]);
});

test('a server that starts later, and one that runs beside it, show the same', async () => {
  const host = await world.member('Host');
  await create(world, host, { title: 'Before' });
  const other = await startServer({ clock: () => world.now });
  const there = { call: clientOf(other.url, host.token) };
  expect(await titles(there)).toEqual(['Before']);
  await create(world, host, { title: 'After', lat: 10 });
  expect(await titles(there)).toEqual(['Before', 'After']);
  await world.jobsDone();
  await other.http.close();
});

test("however many of a blocked person's events are nearer, the pins are other people's", async () => {
  const [viewer, blocked, friend] = await world.members('Viewer', 'Blocked', 'Friend');
  await scatter(world, blocked, Array(900).fill(BERLIN));
  await create(world, friend, { lat: -10 });
  await block(viewer, blocked);
  expect(await view(viewer)).toMatchObject({ events: [{ hostId: friend.id }], clusters: [] });
});

test('every sport can be told from the others', async () => {
  const host = await world.member('Host');
  await scatter(
    world,
    host,
    SPORTS.map((sport) => ({ sports: [sport], title: sport })),
  );
  for (const sport of SPORTS) expect(await titles(host, { sports: [sport] })).toEqual([sport]);
});

test('memory gives the pins and clusters that Postgres would, for any area, filter and mix of kinds', async () => {
  const host = await world.member('Host');
  const degrees = (min, max) =>
    fc.integer({ min: min * 1000, max: max * 1000 }).map((n) => n / 1000 + 0.0004);
  const place = fc.record({ lat: degrees(44, 58), lng: degrees(-6, 20) });
  const sports = fc.uniqueArray(fc.constantFrom('football', 'tennis', SPORTS.at(-1)), { minLength: 1 });
  const level = fc.constantFrom('any', 'beginner', 'advanced');
  const wanted = fc.subarray(['teammates', 'opponents']);
  const hours = fc.integer({ min: -6, max: 40 });
  const at = (hour) => new Date(world.now.getTime() + hour * HOUR_MS);
  const events = fc.tuple(place, fc.record({ sports, level, wanted }), hours, fc.option(hours));
  await scatter(
    world,
    host,
    fc.sample(events, { seed: 1, numRuns: 1500 }).map(([spot, traits, start, previous], n) => ({
      ...{ lat: spot.lat + n * 1e-7, lng: spot.lng, ...traits, startsAt: at(start), endsAt: at(start + 1) },
      previousEndsAt: n % 3 === 0 && previous !== null ? at(previous) : null,
    })),
  );

  const time = hours.map((hour) => at(hour).toISOString());
  const filter = fc.record(
    { sports, level, wanted: wanted.filter(({ length }) => length), from: time, to: time },
    { requiredKeys: [] },
  );
  const reach = fc.oneof(
    fc.record({ radius_m: fc.constantFrom(200_000, 700_000, 5_000_000) }),
    fc.record({
      west: degrees(-40, 3),
      east: degrees(8, 50),
      south: degrees(10, 48),
      north: degrees(52, 80),
    }),
  );
  const sorted = ({ clusters }) =>
    clusters.toSorted((a, b) => a.lat + a.lng * Math.PI - b.lat - b.lng * Math.PI);
  const about = ({ lat, lng, count }) => ({
    lat: expect.closeTo(lat, 8),
    lng: expect.closeTo(lng, 8),
    count,
  });
  const kinds = fc.constantFrom(['events'], ['events', 'venues']);
  let clustered = 0;
  const alike = fc.asyncProperty(
    place,
    reach,
    fc.oneof(fc.constant({}), filter),
    kinds,
    async (center, reach, filter, kinds) => {
      const found = await host.call(contract.map.search, {
        query: { ...center, ...reach, ...filter, kinds },
      });
      const expected = await searchMap(
        world.server.context(),
        host.id,
        areaOf({ ...center, ...reach }),
        kinds,
        filter,
      );
      expect({ ...found, clusters: sorted(found) }).toEqual({
        ...expected,
        events: expected.events.map(({ json }) => JSON.parse(json)),
        clusters: sorted(expected).map(about),
      });
      clustered += total(found);
    },
  );
  await fc.assert(alike, { seed: 2, numRuns: 80 });
  expect(clustered).toBeGreaterThan(1000);
});
