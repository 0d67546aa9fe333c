import { existsSync, readFileSync, writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { OSM_CREDIT } from '@fieldday/core';
import { describe, expect, test } from 'vitest';
import { scratchFolder } from '../../../../test/databases';
import { prepareVenues } from './prepare';
import { readEntries } from './read-file';

const MADE_UP = fileURLToPath(new URL('../../../../test/files/venues/made-up.osm', import.meta.url));

const quietly = () => {};
const readFile = async (file, choices = {}) =>
  prepareVenues(await readEntries(file, quietly), { source: 'test', ...choices }, quietly);

function read(content, choices = { credit: 'Example council' }) {
  const file = join(scratchFolder(), 'venues');
  writeFileSync(file, content);
  return readFile(file, choices);
}

const brief = ({ venues }) => venues.map(({ name, lat, lng, sports }) => [name, lat, lng, ...sports]);
const reasons = ({ refusals }) => refusals.map(({ at, refused }) => `${at}: ${refused}`);
const point = (lng, lat, properties) => ({
  type: 'Feature',
  properties,
  geometry: { type: 'Point', coordinates: [lng, lat] },
});
const collection = (features, more = {}) => JSON.stringify({ type: 'FeatureCollection', ...more, features });

describe('a table', () => {
  test.each([
    ['commas', 'name,lat,lon,sports\nKäfig,51.5,-0.125,"football,tennis"'],
    [
      'semicolons and decimal commas',
      '\ufeffName;Breitengrad;Längengrad;Sportart\r\nKäfig;51,5;-0,125;Fußball/Tennis\r\n',
    ],
    [
      'titles and tabs',
      'Venues, 2027\n\nVenue Name\tLongitude (WGS84)\tLATITUDE\tSport(s)\nKäfig\t−0.125\t51.500\tSoccer; Tennis',
    ],
    ['compass points', 'site_name|Y|X|activities\n Käfig |51°30\'00"N|0.125° W|soccer & tennis'],
    ['one cell for the position', 'name;coordinates;sport\nKäfig;51.5, -0.125;soccer,tennis'],
    ['well-known text', 'WKT,name,sport\nPOINT (-0.125 51.5),Käfig,soccer;tennis'],
    ['a row for each sport', 'name,lat,lon,sport\nKäfig,51.5,-0.125,soccer\nKÄFIG,51.5002,-0.125,tennis'],
    ['UTF-16', Buffer.from('\ufeffname\tlat\tlng\tsport\nKäfig\t51.5\t-0.125\tsoccer,tennis', 'utf16le')],
  ])('with %s gives the same venue', async (_, content) => {
    const found = await read(content);
    expect([brief(found), reasons(found)]).toEqual([[['Käfig', 51.5, -0.125, 'football', 'tennis']], []]);
    expect(found.venues[0]).toMatchObject({ city: 'London', country: 'United Kingdom' });
  });

  test("doesn't take a last row of sums for a venue", async () => {
    const found = await read('name,lat,lon\nTotal 90 Arena,30.1,9.5\nPark,17.2,0.1\nTotal,47.3,9.6');
    expect(found.venues).toHaveLength(2);
    expect(reasons(found)).toEqual(['Line 4: This looks like a total, not a venue.']);
  });

  test('says of each bad row what is wrong, and keeps the rest', async () => {
    const rows = [
      '1,Good,47.1,9.5',
      '2,A,,9.5',
      '3,B,north,9.5',
      '4,C,139.7,35.6',
      '5,D,673000,325000',
      '6,E,0,0',
    ];
    rows.push(
      '7,,47.2,9.5',
      '8,???,47.2,9.5',
      '9,F, G,47.2,9.5',
      '1,H,47.3,9.5',
      `10,${'x'.repeat(121)},47.2,9.5`,
      '11,I\0,47.2,9.5',
    );
    const found = await read(['id,name,lat,lon', ...rows].join('\n'));
    expect(brief(found)).toEqual([['Good', 47.1, 9.5]]);
    expect(reasons(found)).toEqual(
      [
        'missing',
        '"north"',
        'swapped',
        'WGS 84',
        '0, 0',
        'neither a name',
        'no letters',
        'more cells',
        'Line 2 has the same id',
        'at most 120',
        'control',
      ].map((words, index) => expect.stringMatching(`^Line ${index + 3}: .*${words}`)),
    );
  });

  test('does not take bare decimal commas for columns', async () => {
    expect(reasons(await read('name,lat,lon,city,country\nCage,47,14,9,52,,'))).toEqual([
      expect.stringContaining('no decimals'),
    ]);
  });

  test('takes sports from the row, else from the operator, else from the name', async () => {
    const table =
      'name,lat,lon,sport\nGolf Hall,47.1,9.5,curling\nTable Tennis Hall,47.2,9.5,\nRugby Park,47.3,9.5,NULL';
    const sports = async (choices) =>
      (await read(table, { credit: 'X', ...choices })).venues.map((venue) => venue.sports);
    expect(await sports({})).toEqual([['other'], ['table_tennis'], []]);
    expect(await sports({ sports: ['yoga'] })).toEqual([['other'], ['yoga'], ['yoga']]);
  });

  test('needs a credit for each source but OpenStreetMap', async () => {
    const table =
      'name,lat,lon,source,credit\nA,47.1,9.5,osm-pools,\nB,47.2,9.5,club,Example FC\nC,47.3,9.5,council,';
    const credits = async (choices) => (await read(table, choices)).venues.map(({ credit }) => credit);
    await expect(credits({})).rejects.toThrow(/Line 4 has no credit for its source "council".*--credit/);
    expect(await credits({ only: 'osm-pools' })).toEqual([OSM_CREDIT]);
    expect(await credits({ credit: 'Council' })).toEqual([`Council; ${OSM_CREDIT}`, 'Example FC', 'Council']);
    await expect(credits({ only: 'other' })).rejects.toThrow('osm-pools, club, council');
  });
});

describe('GeoJSON', () => {
  const cage = point(9.5, 47.1, { Name: 'Cage', sports: ['soccer', 'padel'] });

  test.each([
    collection([cage]),
    JSON.stringify(cage),
    JSON.stringify([cage]),
    `\u001e${JSON.stringify(cage)}\n`.repeat(2),
  ])('is read from %s', async (content) =>
    expect(brief(await read(content))).toEqual([['Cage', 47.1, 9.5, 'football', 'padel']]),
  );

  test('gives a shape its centre, across the 180° meridian too, and takes the credit from the file', async () => {
    const coordinates = [
      [
        [
          [179.999, -16.8],
          [-179.997, -16.8],
          [-179.997, -16.802],
          [179.999, -16.8],
        ],
      ],
    ];
    const shape = { properties: { name: 'Date Line Oval' }, geometry: { type: 'MultiPolygon', coordinates } };
    const bad = [{ ...cage, geometry: null }, point(null, 47, { name: 'A' }), 7];
    const found = await read(collection([shape, ...bad], { attribution: 'Island council' }), {});
    expect(found.venues).toMatchObject([{ lat: -16.801, lng: -179.999, credit: 'Island council' }]);
    expect(reasons(found)).toEqual([
      'Feature 2: It has no geometry.',
      "Feature 3: Its coordinates aren't pairs of numbers.",
      "Feature 4: This isn't a GeoJSON feature.",
    ]);
  });

  test("from Overpass follows OpenStreetMap's tags", async () => {
    const features = [
      point(9.52, 47.14, { '@id': 'way/7', leisure: 'pitch', sport: 'soccer' }),
      point(9.53, 47.14, { '@id': 'way/8', leisure: 'swimming_pool' }),
    ];
    expect((await read(collection(features), {})).venues).toMatchObject([
      { id: 'osm:way-7', name: 'Football pitch, Vaduz', credit: OSM_CREDIT },
    ]);
  });
});

test.each([MADE_UP, `${MADE_UP}.pbf`])(
  'an extract gives public places to play, named and centred: %s',
  async (file) => {
    const found = await readFile(file);
    expect(brief(found)).toEqual([
      ['Müller & Make-Believe Gym', 47.14, 9.52, 'fitness'],
      ['Sports pitch, Vaduz', 47.143, 9.52, 'other'],
      ['Swimming pool, Vaduz', 47.146, 9.52, 'swimming'],
      ['Tennis court, Vaduz', 47.1354, 9.52, 'tennis'],
      ['Example Arena', 47.131, 9.522, 'football', 'beach_volleyball', 'hockey'],
    ]);
    expect(found.merged).toBe(1);
    expect([...found.leftOut.keys()]).toEqual([
      'markers on a track',
      'pools not known to be public',
      'private',
      'disused',
    ]);
    expect(reasons(found)).toEqual(['way/4: None of its points is in the extract.']);
    expect(new Set(found.venues.map(({ credit }) => credit))).toEqual(new Set([OSM_CREDIT]));
  },
);

const pbf = readFileSync(`${MADE_UP}.pbf`);

test.each([
  ['needs the headings', ''],
  ['needs the headings', 'name,easting,northing\nA,325000,673000'],
  ["isn't UTF-8", Buffer.from('name,lat,lon\nKäfig,47.1,9.5', 'latin1')],
  ["isn't valid JSON", '{"features": [{'],
  ["isn't GeoJSON", '{"venues": []}'],
  ['EPSG:27700', collection([], { crs: { properties: { name: 'EPSG:27700' } } })],
  ["isn't OpenStreetMap", '<html>Not found</html>'],
  ['Unpack it', Buffer.from('1f8b0800', 'hex')],
  ['cut short', pbf.subarray(0, -20)],
  ['damaged', Buffer.from(pbf).fill(7, 150, 200)],
  ['cut short', readFileSync(MADE_UP).subarray(0, -20)],
])('a file is refused whole with "%s"', (message, content) => expect(read(content)).rejects.toThrow(message));

const samples = join(process.env.SAMPLES_DIR ?? 'absent', 'open-data');

describe.skipIf(!existsSync(join(samples, 'venues.csv')))('open data (needs SAMPLES_DIR)', () => {
  test('a list from six sources is read whole', async () => {
    const found = await readFile(join(samples, 'venues.csv'), { credit: 'Various' });
    expect([found.venues.length, found.refusals]).toEqual([25_555, []]);
  });

  test.each([
    ['liechtenstein-2013-08-03.osm.pbf', 'Rheinparkstadion', 47.1406, 9.5101],
    ['monaco.osm.pbf', 'Stade Louis-II', 43.7276, 7.4155],
  ])('%s has %s, and no private pool', async (file, name, lat, lng) => {
    const { venues, refusals } = await readFile(join(samples, file));
    expect(venues.find((venue) => venue.name === name)).toMatchObject({
      lat: expect.closeTo(lat, 3),
      lng: expect.closeTo(lng, 3),
      sports: ['football'],
    });
    expect(venues.filter((venue) => /^Swimming pool|Méridien/.test(venue.name))).toEqual([]);
    expect(refusals).toEqual([]);
  });
});
