import { randomBytes } from 'node:crypto';
import { readdirSync } from 'node:fs';
import { contract } from '@fieldday/core';
import { zipSync } from 'fflate';
import sharp from 'sharp';
import { expect, test } from 'vitest';
import { importArchive } from '../../../../test/archives';
import { activitiesOf, fitFile, gpx, importFile, stravaList, tcx, zipOf } from '../../../../test/tracks';
import { refusal, setUpWorld } from '../../../../test/world';

const world = setUpWorld();
const { imports } = contract;

test('a Strava export brings names, notes, sports, gear, photos and typed entries, with a result for each', async () => {
  const ana = await world.member('Ana');
  const photo = await sharp({ create: { width: 40, height: 30, channels: 3, background: 'teal' } })
    .jpeg()
    .toBuffer();
  const { counts, total, results } = await importArchive(ana, {
    'activities.csv': stravaList([
      {
        date: 'Feb 1, 2027, 7:00:00 AM',
        name: 'Fog',
        type: 'Hike',
        notes: 'Cold,\nbut fine',
        gear: 'Old boots',
        file: 'activities/1.gpx.gz',
        media: 'media/a.jpg',
      },
      { date: 'Feb 2, 2027, 7:00:00 PM', name: 'Typed', gear: 'Old boots' },
      { date: 'Feb 3, 2027, 7:00:00 AM', name: 'Broken', file: 'activities/3.fit.gz' },
      { date: 'someday', name: 'Lost' },
    ]),
    'activities/1.gpx.gz': gpx('2027-02-01T07:00:00Z'),
    'activities/3.fit.gz': 'nonsense',
    'routes/planned.gpx': gpx(undefined),
    'media/a.jpg': photo,
  });

  expect([total, counts]).toEqual([4, { imported: 3, duplicate: 0, known: 0, refused: 1 }]);
  expect(results.map(({ name, outcome, message }) => [name, outcome, message])).toEqual([
    ['Fog', 'imported', ''],
    ['Typed', 'imported', ''],
    ['Broken', 'imported', expect.stringContaining('totals come from the list')],
    ['Lost', 'refused', "Line 6 of activities.csv: “someday” isn't a date."],
  ]);
  expect(await ana.call(contract.activities.get, { params: { id: results[0].activityId } })).toMatchObject({
    sport: 'hiking',
    notes: 'Cold,\nbut fine',
    photos: [{ width: 40 }],
  });
  expect((await activitiesOf(ana))[1]).toMatchObject({
    startedAt: '2027-02-02T19:00:00.000Z',
    durationSec: 2400,
    distanceM: 7250,
  });
  expect((await ana.call(contract.gear.list)).items).toMatchObject([
    { name: 'Old boots', kind: 'shoes', activityCount: 2 },
  ]);
  expect((await ana.call(contract.notifications.list)).items).toMatchObject([
    { kind: 'import_finished', subjectTitle: 'export.zip' },
  ]);
  await world.jobsDone();
  expect(readdirSync(`${world.server.config.dataDir}/imports`)).toEqual([]);
});

test('spaces before the XML declaration change nothing, gzipped inside an export', async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const file = tcx('2027-02-01T07:00:00Z');
  const [plain] = (await importFile(ana, zipOf({ 'activities/1.tcx.gz': file }))).items;
  const [spaced] = (await importFile(bo, zipOf({ 'activities/1.tcx.gz': `          ${file}` }))).items;
  expect(spaced).toEqual({ ...plain, id: spaced.id, userId: bo.id });
});

test('an export in German is read by the places of its columns', async () => {
  const ana = await world.member('Ana');
  await importArchive(ana, {
    'activities.csv': stravaList([{ date: '04.03.2026, 06:10:00', type: 'Lauf', km: '7,25' }], 'de'),
  });
  expect(await activitiesOf(ana)).toMatchObject([
    { sport: 'running', distanceM: 7250, startedAt: '2026-03-04T06:10:00.000Z' },
  ]);
});

test('importing a zip again with one more activity gives four, each counted once', async () => {
  const ana = await world.member('Ana');
  const files = (count) =>
    Object.fromEntries(
      Array.from({ length: count }, (_, n) => [`${n}.tcx`, tcx(`2027-02-0${n + 1}T07:00:00Z`)]),
    );
  await importArchive(ana, files(3));
  expect((await importArchive(ana, files(4))).counts).toMatchObject({ imported: 1, known: 3 });
  const { items } = await ana.call(contract.analysis.totals, {
    query: { from: '2027-02-01', to: '2027-02-28' },
  });
  expect(items.map(({ distanceM }) => distanceM)).toEqual([3100, 3100, 3100, 3100]);
});

test('a long archive is imported to its end, over several runs', async () => {
  const ana = await world.member('Ana');
  const rows = Array.from({ length: 520 }, (_, day) => ({
    date: new Date(Date.UTC(2024, 0, 1 + day)).toISOString(),
  }));
  expect((await importArchive(ana, { 'activities.csv': stravaList(rows) })).counts.imported).toBe(520);
}, 60_000);

test.each([
  ['no zip', Buffer.from('PK nothing'), 400, 'damaged'],
  ['a zip of other things', zipOf({ 'notes.txt': 'hello' }), 400, 'no FIT, GPX or TCX'],
  [
    'a list that lost a column',
    zipOf({ 'activities.csv': stravaList([{ date: '2027-01-01' }]).replace(',,,2500.0', '70.5,,2500.0') }),
    400,
    'moved or removed',
  ],
  ['a zip bomb', zipOf({ 'a.gpx': Buffer.alloc(30e6) }), 413, '200 times its size'],
])('%s is refused at once, and nothing of it is kept', async (_, body, status, reason) => {
  const ana = await world.member('Ana');
  expect(await refusal(ana.call(imports.archive, { body }))).toMatchObject({
    status,
    message: expect.stringContaining(reason),
  });
  expect(readdirSync(`${world.server.config.dataDir}/imports`)).toEqual([]);
});

test("nobody else sees an import's results", async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const { id } = await importArchive(ana, { 'a.tcx': tcx('2027-02-01T07:00:00Z') });
  expect(await refusal(bo.call(imports.results, { params: { id } }))).toMatchObject({ status: 404 });
  expect((await bo.call(imports.list)).items).toEqual([]);
});

test('typed entries with one start are all kept, and an indoor file gets the distance of its row', async () => {
  const ana = await world.member('Ana');
  const date = '2027-02-01 07:00:00';
  const rows = [
    { date, type: 'Yoga' },
    { date, type: 'Yoga' },
    { date: '2027-02-02 07:00:00', file: 'activities/3.tcx' },
  ];
  const files = {
    'activities.csv': stravaList(rows),
    'activities/3.tcx': tcx('2027-02-02T07:00:00Z', { metres: 0, points: [] }),
  };
  expect((await importArchive(ana, files)).counts.imported).toBe(3);
  expect((await importArchive(ana, files)).counts.known).toBe(3);
  expect((await activitiesOf(ana))[0].distanceM).toBe(7250);
});

test("an older export's fewer columns are read, and a list that is not Strava's is passed over", async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  const file = { 'activities/1.tcx': tcx('2027-02-01T07:00:00Z') };
  const older =
    'ID,Date,Name,Type,Description,Elapsed Time,Distance,Relative Effort,Commute,Gear,Filename\n1,2027-02-01 07:00:00,Fog,Run,,1000,3.1,,false,Boots,activities/1.tcx';
  expect((await importFile(ana, zipOf({ ...file, 'activities.csv': older }))).items).toMatchObject([
    { title: 'Fog', gearId: expect.any(String) },
  ]);
  expect((await importFile(bo, zipOf({ ...file, 'Activities.csv': 'to do\nshopping' }))).items).toHaveLength(
    1,
  );
});

test("a repacked export whose list can't be read brings its files, not its planned routes, and says what is missing", async () => {
  const list = stravaList([{ date: '2027-02-01 07:00:00', name: 'Fog', file: 'activities/1.tcx' }]);
  const zip = zipOf({
    'export/export/activities.csv': list.replace('Activity Name,', '').replace('"Fog",', ''),
    'export/export/activities/1.tcx': tcx('2027-02-01T07:00:00Z'),
    'export/export/routes/1.gpx': gpx('2027-02-02T07:00:00Z'),
  });
  expect(await importFile(await world.member('Ana'), zip)).toMatchObject({
    items: [{ startedAt: '2027-02-01T07:00:00.000Z' }],
    refused: [{ message: expect.stringMatching(/moved or removed.*without its names/) }],
  });
});

test.each([
  ['a password', { at: 8, value: 1 }],
  ['Deflate64', { at: 10, value: 9 }],
])('a file that is packed with %s is refused for that reason', async (reason, { at, value }) => {
  const zip = zipOf({ 'a.tcx': tcx('2027-02-01T07:00:00Z') });
  zip.writeUInt16LE(value, zip.lastIndexOf('PK\x01\x02') + at);
  expect((await importFile(await world.member('Ana'), zip)).refused).toMatchObject([
    { message: expect.stringContaining(reason) },
  ]);
});

test('a photo that is too large, and larger than the zip says, is left out of its activity', async () => {
  const megabyte = 1024 * 1024;
  const zip = zipOf({
    'activities.csv': stravaList([{ date: '2027-02-01 07:00:00', name: 'Fog', media: 'a.jpg' }]),
    noise: randomBytes(megabyte / 4),
    'a.jpg': Buffer.alloc(33 * megabyte),
  });
  const sizeOfLastEntry = zip.lastIndexOf('PK\x01\x02') + 24;
  zip.writeUInt32LE(32 * megabyte, sizeOfLastEntry);
  const ana = await world.member('Ana');
  const [{ id }] = (await importFile(ana, zip)).items;
  expect(await ana.call(contract.activities.get, { params: { id } })).toMatchObject({
    title: 'Fog',
    photos: [],
  });
});

test("a row whose date hasn't come is refused, unless its file has a real one", async () => {
  const date = '2067-02-01 07:00:00';
  const zip = zipOf({
    'activities.csv': stravaList([
      { date, name: 'Typed' },
      { date, name: 'Recorded', file: 'activities/2.tcx' },
    ]),
    'activities/2.tcx': tcx('2027-02-01T07:00:00Z'),
  });
  expect(await importFile(await world.member('Ana'), zip)).toMatchObject({
    items: [{ title: 'Recorded', startedAt: '2027-02-01T07:00:00.000Z' }],
    refused: [{ name: 'Typed', message: expect.stringContaining("hasn't come yet") }],
  });
});

const allFinished = (person) =>
  expect
    .poll(async () => (await person.call(imports.list)).items.every(({ status }) => status === 'finished'), {
      timeout: 20_000,
    })
    .toBe(true);

test("a Garmin account's export is imported from the zips inside it, and its daily logs are skipped", async () => {
  const ana = await world.member('Ana');
  const MONITORING = 32;
  const folder = 'DI_CONNECT/DI-Connect-Uploaded-Files';
  const body = zipOf({
    'customer_data/customer.json': '{}',
    'DI_CONNECT/DI-Connect-Wellness/Backup.zip': zipOf({ 'sleep.json': '[]' }),
    [`${folder}/UploadedFiles_0-_Part1.zip`]: zipOf({
      'ana_1.tcx': tcx('2027-02-01T07:00:00Z'),
      'ana_2.fit': fitFile('2027-02-01T00:00:00Z', [], { type: MONITORING }),
    }),
    [`${folder}/UploadedFiles_0-_Part2.zip`]: zipOf({ 'ana_3.gpx': gpx('2027-02-02T07:00:00Z') }),
  });
  await ana.call(imports.archive, { query: { filename: 'export.zip' }, body });
  await allFinished(ana);
  expect((await ana.call(imports.list)).items).toMatchObject([
    { name: 'UploadedFiles_0-_Part2.zip', counts: { imported: 1 } },
    { name: 'UploadedFiles_0-_Part1.zip', counts: { imported: 1, known: 1, refused: 0 } },
  ]);
  expect(await activitiesOf(ana)).toHaveLength(2);
});

test('a zip inside a zip is held to the limit of compression by what was sent', async () => {
  const ana = await world.member('Ana');
  const loose = zipSync({ 'a.gpx': Buffer.alloc(30e6) }, { level: 0 });
  const packed = zipOf({ 'a.gpx': Buffer.alloc(30e6) });
  for (const inner of [loose, packed]) {
    const refused = await refusal(ana.call(imports.archive, { body: zipOf({ 'inner.zip': inner }) }));
    expect(refused).toMatchObject({ status: 413, message: expect.stringContaining('200 times') });
  }
  expect((await ana.call(imports.list)).items).toEqual([]);
});

test('the sport that the person gives goes only to files that name none', async () => {
  const ana = await world.member('Ana');
  const unnamed = (day) => gpx(`2027-02-0${day}T07:00:00Z`, undefined, { type: '' });
  const body = zipOf({ 'a.gpx': unnamed(1), 'b.gpx': gpx('2027-02-02T07:00:00Z') });
  await ana.call(imports.archive, { query: { sport: 'hiking' }, body });
  await importFile(ana, unnamed(3), { sport: 'walking' });
  await allFinished(ana);
  expect((await activitiesOf(ana)).map(({ sport }) => sport)).toEqual(['walking', 'running', 'hiking']);
});

test("all of one's own doubles are deleted at once, and what counts stays", async () => {
  const [ana, bo] = await world.members('Ana', 'Bo');
  for (const person of [ana, bo])
    for (const start of ['2027-02-01T07:00:00Z', '2027-02-02T07:00:00Z'])
      for (const file of [gpx(start), tcx(start)]) await importFile(person, file);
  const counted = await activitiesOf(ana);
  expect(await ana.call(contract.activities.deleteCopies)).toEqual({ more: false });
  expect(await activitiesOf(ana)).toEqual(counted);
  expect(await activitiesOf(ana, { only: 'duplicates' })).toEqual([]);
  expect(await activitiesOf(bo, { only: 'duplicates' })).toHaveLength(2);
});
