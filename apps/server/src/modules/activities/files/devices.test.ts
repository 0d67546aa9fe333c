import { describe, expect, test } from 'vitest';
import { fitFile, gpx, northward, stravaList, tcx } from '../../../../test/tracks';
import { readActivities } from './read';
import { readStravaList } from './strava-list';

const START = '2027-02-01T07:00:00.000Z';
const RUN = { durationSec: 1000, distanceM: expect.closeTo(3000, -1), startedAt: new Date(START) };

const read = (bytes, given = {}) =>
  readActivities({ bytes: Buffer.from(bytes), latestSec: Date.UTC(2028, 0) / 1000, ...given });
const sportOf = async (...file) => (await read(...file))[0].sport;

describe('the sport', () => {
  test.each([
    ['10 km run', 'running'],
    ['Track 1', 'other'],
    ['Mountain View Running', 'running'],
    ['Morning Run with Bo', 'running'],
    ['Berlin Trail Running', 'trail_running'],
    ['Ride to the tennis club', 'cycling'],
    ['Run and bike', 'other'],
    ['Lauf am Morgen', 'running'],
  ])('of a track without a type that is called "%s" is %s', async (name, sport) => {
    expect(await sportOf(gpx(START, undefined, { name, type: '' }))).toBe(sport);
  });

  test.each([
    ['9', 'running'],
    ['CYCLING_TRANSPORTATION', 'cycling'],
    ['e_bike_fitness', 'cycling'],
    ['casual_walking', 'walking'],
    ['cross_country_skiing_ws', 'cross_country_skiing'],
    ['resort_skiing_snowboarding_ws', 'skiing'],
  ])('of the type %s is %s', async (type, sport) => {
    expect(await sportOf(gpx(START, undefined, { type }))).toBe(sport);
  });

  test("is found in a GPX file's metadata or extension, and in a TCX file's plan", async () => {
    const bare = gpx(START, undefined, { name: '', type: '' }).toString();
    const other = tcx(START).toString().replace('"Running"', '"Other"');
    const files = [
      bare.replace('<trk>', '<metadata><name>Evening Ride</name></metadata><trk>'),
      bare.replace('<trkseg>', '<extensions><locus:activity>walking</locus:activity></extensions><trkseg>'),
      other.replace('</Lap>', '</Lap><Training><Plan><Name>Hiking</Name></Plan></Training>'),
    ];
    expect(await Promise.all(files.map((file) => sportOf(file)))).toEqual(['cycling', 'walking', 'hiking']);
  });
});

test.each([
  ['a segment for every point', northward().map((point) => [point])],
  ['the newest point first', [northward().toReversed()]],
  ['the same track twice', [northward(), northward()]],
])('a converted file with %s is the same run', async (_, segments) => {
  expect(await read(gpx(START, segments))).toMatchObject([RUN]);
});

test('an altitude of 0 is no valley in the hills, and is real by the sea', async () => {
  const ascentOf = async (altitudeAt) =>
    (await read(gpx(START, [northward().map((point, n) => ({ ...point, altitude: altitudeAt(n) }))])))[0]
      .ascentM;
  expect(await ascentOf((n) => (n < 10 || n % 40 === 0 ? 0 : 800))).toBe(0);
  expect(await ascentOf((n) => (n < 100 ? 0 : 12))).toBe(12);
});

test('a pool swim that notes its distance only at the wall is moving all the way', async () => {
  const point = (_, sec) =>
    `<Trackpoint><Time>${new Date(Date.parse(START) + sec * 1000).toISOString()}</Time>${
      sec % 40 === 0 ? `<DistanceMeters>${(25 * sec) / 40}</DistanceMeters>` : ''
    }</Trackpoint>`;
  const file = tcx(START, { seconds: 800, metres: 500, points: [] })
    .toString()
    .replace('<Track>', `<Track>${Array.from({ length: 801 }, point).join('')}`);
  const [{ movingSec, track }] = await read(file, { sport: 'swimming' });
  expect(movingSec).toBe(800);
  expect(track.bestEfforts[0]).toMatchObject({ distanceM: 100, durationSec: expect.closeTo(160, 0) });
});

test('a Strava list whose first columns were moved is refused', () => {
  const moved = stravaList([{ date: 'Feb 1, 2027, 7:00:00 AM' }]).replace(/\n1,/, '\nRun,');
  expect(() => readStravaList(Buffer.from(moved))).toThrow('moved or removed');
});

describe('a Strava list is refused', () => {
  const row = { date: '2027-02-01 07:00:00', name: 'Fog', notes: 'Cold' };
  const changed = (list, change) =>
    Buffer.from(list.replace(/^.+$/gm, (line) => change(line.split(',')).join()));

  test.each([
    ['without its titles', (cells) => cells.toSpliced(2, 1)],
    ['without its descriptions', (cells) => cells.toSpliced(4, 1)],
    ['without its moving times', (cells) => cells.toSpliced(16, 1)],
    ['with a column added before the titles', (cells) => cells.toSpliced(2, 0, 'Mine')],
  ])('%s', (_, change) => {
    for (const file of ['activities/1.gpx', ''])
      expect(() => readStravaList(changed(stravaList([{ ...row, file }]), change))).toThrow(
        'moved or removed',
      );
  });

  test('in an encoding that would garble its names', () => {
    const list = Buffer.from(stravaList([{ ...row, name: 'Köln' }]), 'latin1');
    expect(() => readStravaList(list)).toThrow("isn't UTF-8");
  });

  test('but not for a description that is a number', () => {
    expect(readStravaList(Buffer.from(stravaList([{ ...row, notes: '42' }])))).toMatchObject([
      { notes: '42' },
    ]);
  });
});

describe('a FIT file is the same run, with its route,', () => {
  const leg = { sport: 'running', points: northward(), metres: 3000, seconds: 1000 };
  const withSize = (sizeOf) => {
    const file = fitFile(START, [leg]);
    file.writeUInt32LE(sizeOf(file), 4);
    return file;
  };
  test.each([
    ['with no checksum filled in', Buffer.concat([fitFile(START, [leg]).subarray(0, -2), Buffer.alloc(2)])],
    ['when the watch died before it wrote the size', withSize(() => 0).subarray(0, -2)],
    ['when the size counts the header too', withSize(({ length }) => length)],
    ['with its session twice', fitFile(START, [leg, { ...leg, points: leg.points.slice(0, 1) }])],
  ])('%s', async (_, file) => {
    expect(await read(file)).toMatchObject([{ ...RUN, track: { sketch: [expect.anything()] } }]);
  });
});
