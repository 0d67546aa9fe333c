import { contract, distanceM, HOUR_MS, splitBox } from '@fieldday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { cancel, create, near, scatter } from '../../../test/events';
import { BERLIN, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const titles = ({ items }) => items.map(({ title }) => title);
const total = ({ events, clusters }) => events.length + clusters.reduce((sum, { count }) => sum + count, 0);
const search = (person, query) => person.call(contract.map.search, { query: { ...BERLIN, ...query } });

test('Local is 25 km around the centre, nearest first', async () => {
  const host = await world.member('Host');
  const north = (km) => BERLIN.lat + km / 111.195;
  for (const km of [24.9, 25.1, 3]) await create(world, host, { title: `${km} km`, lat: north(km) });
  expect(titles(await near(host))).toEqual(['3 km', '24.9 km']);
  expect(titles(await near(host, { radius_m: 5000 }))).toEqual(['3 km']);
});

test('a finished event stays for two hours, and a cancelled one goes at once', async () => {
  const host = await world.member('Host');
  await create(world, host, { startsAt: world.inHours(1), endsAt: world.inHours(2) });
  await cancel(host, await create(world, host));
  world.advance(4 * HOUR_MS - 1);
  expect((await near(host)).items).toMatchObject([{ status: 'finished' }]);
  world.advance(1);
  expect((await near(host, { from: '2020-01-01T00:00:00Z' })).items).toEqual([]);
});

test('filters narrow by any of several sports, by dates, level and what is wanted', async () => {
  const host = await world.member('Host');
  await create(world, host, {
    title: 'Rackets',
    sports: ['tennis', 'padel'],
    level: 'advanced',
    wanted: ['opponents'],
  });
  await create(world, host, {
    title: 'Run',
    sports: ['running'],
    startsAt: world.inHours(100),
    endsAt: world.inHours(101),
  });

  expect(titles(await near(host, { sports: ['padel', 'golf'] }))).toEqual(['Rackets']);
  expect(titles(await near(host, { from: world.inHours(48) }))).toEqual(['Run']);
  expect(titles(await near(host, { from: world.inHours(25), to: world.inHours(48) }))).toEqual(['Rackets']);
  expect(titles(await near(host, { level: 'beginner' }))).toEqual(['Run']);
  expect(titles(await near(host, { wanted: ['opponents'] }))).toEqual(['Rackets']);
});

test('empty filters in the address count as none, and a missing centre is refused', async () => {
  const host = await world.member('Host');
  await create(world, host);
  const get = async (query) =>
    (
      await fetch(`${world.url}/events/near?${query}`, { headers: { authorization: `Bearer ${host.token}` } })
    ).json();
  expect((await get('lat=52.52&lng=13.405&radius_m=&sports=&from=&to=')).items).toHaveLength(1);
  expect((await get('lat=&lng=east')).error.fields).toEqual({
    lat: 'This is required.',
    lng: expect.any(String),
  });
  expect((await refusal(search(host, { west: 1 }))).status).toBe(400);
});

test('the nearest 200 are pins, and clusters count exactly the rest', async () => {
  const host = await world.member('Host');
  const points = Array.from({ length: 450 }, (_, n) => ({ lat: BERLIN.lat + n * 0.0004, lng: BERLIN.lng }));
  await scatter(world, host, points);
  const found = await search(host);
  expect(found.events.map(({ lat }) => lat)).toEqual(points.slice(0, 200).map(({ lat }) => lat));
  expect(total(found)).toBe(450);
  expect(found.clusters.length).toBeGreaterThan(1);
});

test('a view of the world takes its pins from around the centre, and still counts what is far away', async () => {
  const host = await world.member('Host');
  const close = Array.from({ length: 230 }, (_, n) => ({ lat: BERLIN.lat + n * 0.001, lng: BERLIN.lng }));
  await scatter(world, host, [...close, ...Array(7).fill({ lat: -33.9, lng: 151.2 })]);
  const found = await search(host, { west: -180, south: -90, east: 180, north: 90 });
  expect(found.events.map(({ lat }) => lat)).toEqual(close.slice(0, 200).map(({ lat }) => lat));
  expect(found.clusters.map(({ lat, count }) => [Math.round(lat), count]).sort()).toEqual([
    [-34, 7],
    [53, 30],
  ]);
});

test("blocked people's events use up none of the 200, and count in no cluster", async () => {
  const [viewer, blocked, friend] = await world.members('Viewer', 'Blocked', 'Friend');
  await scatter(world, blocked, Array(250).fill(BERLIN));
  await create(world, friend, { lat: 52.6 });
  await viewer.call(contract.people.block, { params: { id: blocked.id } });
  expect(await search(viewer)).toMatchObject({ events: [{ hostId: friend.id }], clusters: [] });
});

test('any viewport or circle finds exactly what lies in it, across the 180° meridian and the poles too', async () => {
  const host = await world.member('Host');
  const around = (limit) =>
    fc
      .oneof(
        fc.integer({ min: -limit * 20, max: limit * 20 }),
        fc.constantFrom(...[1, -1].flatMap((sign) => [0, 1, 3].map((n) => sign * (limit * 20 - n)))),
      )
      .map((n) => n / 20);
  const point = fc.record({ lat: around(90), lng: around(180) });
  const points = fc.sample(point, { seed: 1, numRuns: 600 });
  await scatter(world, host, points);

  const viewports = fc.asyncProperty(point, point, async (a, b) => {
    const box = { west: a.lng, east: b.lng, south: Math.min(a.lat, b.lat), north: Math.max(a.lat, b.lat) };
    const inside = ({ lat, lng }) =>
      splitBox(box).some(
        (part) => lng >= part.west && lng <= part.east && lat >= part.south && lat <= part.north,
      );
    expect(total(await search(host, box))).toBe(points.filter(inside).length);
  });
  await fc.assert(viewports, { seed: 2, numRuns: 40 });

  const circles = fc.asyncProperty(
    point,
    fc.constantFrom(25_000, 400_000, 3_000_000, 15_000_000, 20_100_000),
    async (center, radius) => {
      expect(total(await search(host, { ...center, radius_m: radius }))).toBe(
        points.filter((other) => distanceM(center, other) <= radius).length,
      );
    },
  );
  await fc.assert(circles, { seed: 3, numRuns: 40 });
});

test('venues are an optional layer that shares the limit and the sport filter', async () => {
  const host = await world.member('Host');
  const remote = { lat: 60, lng: -40 };
  await host.call(contract.places.saveVenue, { body: { name: 'The Cage', ...remote, sports: ['football'] } });
  await scatter(world, host, Array(200).fill({ lat: 60.01, lng: -40 }));

  expect((await search(host, remote)).venues).toEqual([]);
  const both = await search(host, { ...remote, kinds: ['events', 'venues'] });
  expect([both.venues.length, both.events.length, both.clusters[0].count]).toEqual([1, 199, 1]);
  expect((await search(host, { ...remote, kinds: ['venues'], sports: ['golf'] })).venues).toEqual([]);
});
