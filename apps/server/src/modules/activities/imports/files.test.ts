import { gzipSync } from 'node:zlib';
import { contract } from '@fieldday/core';
import fc from 'fast-check';
import { expect, test } from 'vitest';
import { activitiesOf, fitFile, gpx, importFile, northward, tcx } from '../../../../test/tracks';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const START = '2027-02-01T07:00:00.000Z';
const near = (value, share = 0.01) => expect.toSatisfy((got) => Math.abs(got - value) <= value * share);
const detailOf = (person, { id }) => person.call(contract.activities.get, { params: { id } });

test('a GPX file gives its name, distance, splits, zones and best efforts', async () => {
  const ana = await world.member('Ana');
  const [run] = (await importFile(ana, gpx(START, [northward({ metres: 2490, heartRate: 160 })]))).items;
  expect(run).toMatchObject({
    sport: 'running',
    title: 'Round the lake',
    startedAt: START,
    durationSec: 830,
    distanceM: near(2490),
    avgHr: 160,
    source: 'file',
  });
  const { track, zoneSec, bestEfforts } = await detailOf(ana, run);
  expect(track.splits.km.map(({ durationSec }) => Math.round(durationSec))).toEqual([333, 333, 163]);
  expect(track.splits.mile).toHaveLength(2);
  expect(zoneSec).toEqual([0, 0, 0, 830, 0]);
  expect(bestEfforts.find(({ distanceM }) => distanceM === 1000)).toEqual({
    distanceM: 1000,
    durationSec: 333.3,
    isRecord: true,
  });
});

test("the device's own totals win over its points", async () => {
  const { items } = await importFile(await world.member('Ana'), tcx(START, { seconds: 990, metres: 3100 }));
  expect(items).toMatchObject([{ durationSec: 990, distanceM: 3100, calories: 210 }]);
});

test('a total of zero is no total, when there is a track', async () => {
  const { items } = await importFile(await world.member('Ana'), tcx(START, { metres: 0 }));
  expect(items[0].distanceM).toEqual(near(3000));
});

test('points without a time still count for distance', async () => {
  const points = northward().map((point, index) =>
    index > 50 && index < 120 ? { ...point, sec: undefined } : point,
  );
  expect((await importFile(await world.member('Ana'), gpx(START, [points]))).items).toMatchObject([
    { distanceM: near(3000), durationSec: 1000 },
  ]);
});

test('a file without a real date asks for one', async () => {
  const ana = await world.member('Ana');
  for (const file of [gpx(undefined), gpx('1970-01-01T00:00:00Z'), gpx('2046-08-01T00:00:00Z')])
    expect(await refusal(importFile(ana, file))).toMatchObject({ status: 400, code: 'date_needed' });
  expect((await importFile(ana, gpx('1970-01-01T00:00:00Z'), { startedAt: START })).items).toMatchObject([
    { startedAt: START, durationSec: 1000 },
  ]);
});

test('a multisport file gives one activity for each sport, and none for a transition', async () => {
  const legs = [
    { sport: 'swimming', points: northward({ metres: 500, speed: 1 }), metres: 500, seconds: 500 },
    {
      sport: 'transition',
      points: northward({ metres: 60, sec: 505, lat: 47.005 }),
      metres: 60,
      seconds: 20,
    },
    {
      sport: 'cycling',
      points: northward({ metres: 8000, speed: 8, sec: 530, lat: 47.006 }),
      metres: 8000,
      seconds: 1000,
    },
  ];
  const { items, duplicates } = await importFile(await world.member('Ana'), gzipSync(fitFile(START, legs)));
  expect(items.map(({ sport, distanceM }) => [sport, distanceM])).toEqual([
    ['swimming', 500],
    ['cycling', 8000],
  ]);
  expect(duplicates).toEqual([]);
});

test('a FIT file without a session is measured, and what its timer paused is left out', async () => {
  const points = [...northward({ metres: 900 }), ...northward({ metres: 900, lat: 47.02, sec: 700 })];
  const { items } = await importFile(
    await world.member('Ana'),
    fitFile(START, [{ points }], { pauses: [[300, 700]] }),
  );
  expect(items).toMatchObject([{ distanceM: near(1800), durationSec: 600, elapsedSec: 1000 }]);
});

test('the same file twice counts once, even after an edit', async () => {
  const ana = await world.member('Ana');
  const [{ id }] = (await importFile(ana, tcx(START))).items;
  await ana.call(contract.activities.edit, { params: { id }, body: { distanceM: 9000, sport: 'cycling' } });
  expect(await importFile(ana, gzipSync(`          ${tcx(START)}`))).toMatchObject({
    items: [],
    duplicates: [{ id, duplicateOf: id }],
  });
  expect(await activitiesOf(ana)).toHaveLength(1);
});

test('an exported GPX file imports as the same activity', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const segments = [
    northward({ altitude: 400, heartRate: 150 }),
    northward({ lat: 47.1, sec: 2000, altitude: 400, heartRate: 150 }),
  ];
  const [run] = (
    await importFile(ana, gpx(START, segments, { name: 'Up &amp; &lt;down&gt;', type: 'trail_running' }))
  ).items;
  const file = await ana.call(contract.activities.gpx, { params: { id: run.id } });
  const [again] = (await importFile(bo, file)).items;
  expect(again).toEqual({ ...run, id: again.id, userId: bo.id, distanceM: near(run.distanceM, 1e-5) });
  expect(again.title).toBe('Up & <down>');
});

test.each([
  ['an empty file', Buffer.alloc(0), 400, 'empty'],
  ['a text', Buffer.from('Dear diary'), 400, "isn't a FIT, GPX or TCX"],
  ['a file that is cut short', gpx(START).subarray(0, 900), 400, 'cut short'],
  ['a damaged FIT file', fitFile(START, [{ points: northward() }]).fill(7, 400, 404), 400, 'damaged'],
  ['a FIT course', fitFile(START, [{ points: northward() }], { type: 6 }), 400, 'a course to follow'],
  ['a GPX route', Buffer.from('<gpx><rte><rtept lat="1" lon="2"/></rte></gpx>'), 400, 'a planned route'],
  ['deep nesting', Buffer.from(`<gpx>${'<a>'.repeat(100_000)}`), 400, 'nested too deeply'],
  ['a gzip bomb', gzipSync(Buffer.alloc(40e6, ' ')), 413, '200 times its size'],
  ['an oversized file', Buffer.alloc(51 * 1024 * 1024), 413, 'at most 50 MB'],
])('%s is refused with the reason', async (_, body, status, reason) => {
  expect(await refusal(importFile(await world.member('Ana'), body))).toMatchObject({
    status,
    message: expect.stringContaining(reason),
  });
});

test('a file with changed bytes is imported or refused, and never breaks the server', async () => {
  const ana = await world.member('Ana');
  const points = northward({ metres: 150, heartRate: 140, altitude: 10 });
  const files = [
    gpx(START, [points]),
    tcx(START, { points }),
    fitFile(START, [{ sport: 'running', points, metres: 150, seconds: 50 }]),
  ];
  const edits = fc.array(fc.tuple(fc.nat(), fc.constantFrom(0, 255, ...Buffer.from('9e-.<"/'))), {
    minLength: 1,
    maxLength: 4,
  });
  await fc.assert(
    fc.asyncProperty(fc.constantFrom(...files), edits, async (file, changes) => {
      const bytes = Buffer.from(file);
      for (const [at, value] of changes) bytes[at % bytes.length] = value;
      expect(
        await importFile(ana, bytes).then(
          () => 200,
          ({ status }) => status,
        ),
      ).toBeOneOf([200, 400]);
    }),
    { seed: 4, numRuns: 150 },
  );
});

test('a FIT file that was cut short gives what it has, and says so', async () => {
  const ana = await world.member('Ana');
  const file = fitFile(START, [{ sport: 'running', points: northward(), metres: 3000, seconds: 1000 }]);
  const [run] = (await importFile(ana, file.subarray(0, -60))).items;
  expect(await detailOf(ana, run)).toMatchObject({
    distanceM: near(3000, 0.03),
    notes: expect.stringContaining('cut short'),
  });
});

test.each([
  ['a first time from two days before', (points) => points.with(0, { ...points[0], sec: -172_800 })],
  ['a time that is an hour early', (points) => points.with(90, { ...points[90], sec: -3150 })],
  [
    'a stale fix 900 m away, half a minute before',
    (points) => [{ lat: 46.9919, lng: 8, sec: -30 }, ...points],
  ],
])('%s changes neither the date nor the distance', async (_, spoil) => {
  const [run] = (await importFile(await world.member('Ana'), gpx(START, [spoil(northward())]))).items;
  expect(Math.abs(Date.parse(run.startedAt) - Date.parse(START))).toBeLessThanOrEqual(30_000);
  expect(run).toMatchObject({ distanceM: near(3000), durationSec: near(1000, 0.04) });
});

test('no record comes of drifting in a pause, of a train ride, or of renaming a ride', async () => {
  const ana = await world.member('Ana');
  const fastest = async (activity) =>
    Math.max(
      0,
      ...(await detailOf(ana, activity)).bestEfforts.map((best) => best.distanceM / best.durationSec),
    );
  const [drift] = (
    await importFile(ana, gpx(START, [[...northward(), ...northward({ lat: 47.0324, sec: 4600 })]]))
  ).items;
  const [train] = (
    await importFile(
      ana,
      gpx('2027-02-02T07:00:00Z', [[...northward(), ...northward({ lat: 47.2, sec: 2800 })]]),
    )
  ).items;
  const [ride] = (
    await importFile(
      ana,
      gpx('2027-02-03T07:00:00Z', [northward({ metres: 7000, speed: 14 })], { type: 'cycling' }),
    )
  ).items;
  await ana.call(contract.activities.edit, { params: { id: ride.id }, body: { sport: 'running' } });
  expect([drift.distanceM, await fastest(drift), await fastest(train), await fastest(ride)]).toEqual([
    near(6000),
    near(3),
    near(3),
    0,
  ]);
});

test('an odometer that drops to zero for a moment does not count the way twice', async () => {
  const ana = await world.member('Ana');
  let index = 0;
  const file = String(tcx(START, { metres: 3000 })).replaceAll(
    '</Position>',
    () => `</Position><DistanceMeters>${++index === 150 ? 0 : 15 * index}</DistanceMeters>`,
  );
  expect(
    (await detailOf(ana, (await importFile(ana, Buffer.from(file))).items[0])).track.splits.km,
  ).toHaveLength(3);
});

test('a file is read in the encoding that it declares', async () => {
  const text = String(gpx(START, undefined, { name: 'Zürich' }));
  for (const [name, bytes] of [
    ['Ana', Buffer.from(text.replace('UTF-8', 'ISO-8859-1'), 'latin1')],
    ['Bo', Buffer.from(`\ufeff${text}`, 'utf16le')],
  ])
    expect((await importFile(await world.member(name), bytes)).items).toMatchObject([{ title: 'Zürich' }]);
});
