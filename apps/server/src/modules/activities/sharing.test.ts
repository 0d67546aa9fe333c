import { contract, distanceM } from '@fieldday/core';
import { expect, test } from 'vitest';
import { DEGREE_M, gpx, importFile, northward } from '../../../test/tracks';
import { refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { feed, analysis, activities } = contract;
const HOME = { lat: 47, lng: 8 };
const MIDDLE = { lat: 47 + 3000 / DEGREE_M, lng: 8 };

async function share(person, points, { showRoute = true, start = '2027-02-01T07:00:00Z' } = {}) {
  const [{ id }] = (await importFile(person, gpx(start, [points]))).items;
  return person.call(feed.create, { body: { activityId: id, showRoute } });
}
const seenBy = (person, { id }) => person.call(feed.activity, { params: { id } });
const nearest = ({ track, sketch }, place) =>
  Math.min(
    ...[
      ...track.lines.flat(),
      ...sketch.flat(),
      ...track.series.lat.map((lat, index) => [lat, track.series.lng[index]]),
    ].map(([lat, lng]) => distanceM(place, { lat, lng })),
  );
const sixKm = () => northward({ metres: 6000, altitude: 400, heartRate: 150 });

test('a post shows figures and no route unless asked, and never a heart rate or the time of day', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const post = await share(ana, sixKm(), { showRoute: false });
  expect(await seenBy(bo, post)).toEqual({
    id: post.activity.id,
    sport: 'running',
    title: 'Round the lake',
    day: '2027-02-01',
    hasRoute: false,
    durationSec: 2000,
    distanceM: expect.closeTo(6000, 0),
    ascentM: 0,
    sketch: [],
    track: null,
  });
  expect(await refusal(bo.call(feed.create, { body: { activityId: post.activity.id } }))).toMatchObject({
    status: 400,
  });
});

test('a shared route loses its ends, and its figures are those of what is left', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const points = sixKm();
  const seen = await seenBy(bo, await share(ana, points));
  for (const end of [points[0], points.at(-1)]) expect(nearest(seen, end)).toBeGreaterThan(200);
  const [[[south], [north]]] = seen.track.lines;
  expect(Math.abs(seen.distanceM - (north - south) * DEGREE_M)).toBeLessThan(3);
  expect([seen.track.series.heartRate, seen.track.splits.km[0].avgHr]).toEqual([[], null]);
});

test('a new privacy zone cuts routes that were shared before it', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const post = await share(ana, sixKm());
  expect(nearest(await seenBy(bo, post), MIDDLE)).toBeLessThan(50);
  await ana.call(analysis.addZone, { body: { name: 'Office', ...MIDDLE, radiusM: 500 } });
  await world.jobsDone();
  const seen = await seenBy(bo, post);
  expect(seen.track.lines).toHaveLength(2);
  expect(nearest(seen, MIDDLE)).toBeGreaterThan(500);
});

/** The same track with a slow, hilly detour to the east at one point. */
function withDetour(points, at) {
  const detour = [30, 60, 90, 120, 90, 60, 30].map((metres, step) => ({
    ...points[at],
    lng: 8 + metres / 75_800,
    sec: points[at].sec + 21.3 * (step + 1),
    altitude: 400 + metres,
  }));
  return [
    ...points.slice(0, at + 1),
    ...detour,
    ...points.slice(at + 1).map((point) => ({ ...point, sec: point.sec + 170.7 })),
  ];
}

test.each([
  ['in a privacy zone', (points) => withDetour(points, 200)],
  ['near its end', (points) => withDetour(points, 397)],
  ['in where it starts within a zone', (points) => points.slice(12)],
])('two tracks that differ only %s look the same to others', async (_, changed) => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  for (const place of [HOME, MIDDLE])
    await ana.call(analysis.addZone, { body: { name: 'Zone', ...place, radiusM: 300 } });
  const plain = await seenBy(bo, await share(ana, sixKm()));
  const other = await seenBy(bo, await share(ana, changed(sixKm()), { start: '2027-02-01T15:00:00Z' }));
  expect(plain.track.splits.km.length).toBeGreaterThan(2);
  expect(other).toEqual({ ...plain, id: other.id });
});

test("a post's activity is closed to whoever may not see the post, and goes with the activity", async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const post = await share(ana, sixKm());
  expect(await refusal(bo.call(activities.get, { params: { id: post.activity.id } }))).toMatchObject({
    status: 404,
  });
  await ana.call(contract.people.saveSettings, { body: { isPrivate: true } });
  expect(await refusal(seenBy(bo, post))).toMatchObject({ status: 404 });
  await ana.call(activities.delete, { params: { id: post.activity.id } });
  expect((await ana.call(feed.get, { params: { id: post.id } })).activity).toBeNull();
});

test.each([
  [
    'six stale fixes far away come first',
    [],
    (points) => [...northward({ metres: 15, every: 1, lat: 46.955, sec: -8 }), ...points],
  ],
  ['it lies at the rim of a zone', [100, 200, 250, 330], (points) => points],
])('a start stays hidden by 200 m when %s', async (_, offsets, changed) => {
  for (const [n, offset] of (offsets.length > 0 ? offsets : [undefined]).entries()) {
    const ana = await world.member(`Ana${n}`);
    if (offset)
      await ana.call(analysis.addZone, {
        body: { name: 'Home', lat: 47 - offset / DEGREE_M, lng: 8, radiusM: 200 },
      });
    expect(nearest(await seenBy(ana, await share(ana, changed(sixKm()))), HOME)).toBeGreaterThan(199);
  }
});
