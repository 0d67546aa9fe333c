import { type LatLng, searchKey } from '@fieldday/core';
import fc from 'fast-check';
import { describe, expect, test } from 'vitest';
import { mergePlaces, rankVenue } from '.';
import { loadBundledGazetteer } from './bundled';
import { loadGazetteer } from './server';

const BERLIN = { lat: 52.52, lng: 13.405 };
const server = loadGazetteer();
const bundled = await loadBundledGazetteer();

describe.each([
  ['the server', server],
  ['the app', bundled],
])('searching in %s', (_, gazetteer) => {
  const names = (q: string, near?: LatLng): string[] => gazetteer.search(q, near, 10).map(({ name }) => name);

  test.each([
    ['Munich', ['München', 'Munich', 'munchen', 'MUENCHEN', ' muni']],
    ['Köln', ['Köln', 'koln', 'koeln', 'Cologne']],
    ['Moscow', ['Москва', 'моск', 'Moskva']],
    ['Tokyo', ['東京', 'Tōkyō']],
    ['Seoul', ['서울']],
    ['Vienna', ['Wien']],
    ['Rome', ['Roma']],
    ['Łódź', ['lodz']],
    ['São Paulo', ['sao paulo', 'sao-pau']],
    ['St. Louis', ['st louis', 'Saint Louis, Missouri']],
    ['New York City', ['new york', 'nyc']],
  ])('%s comes first however it is spelt', (name, queries) => {
    expect(queries.map((q) => names(q)[0])).toEqual(queries.map(() => name));
  });

  test('a later word finds a town, after the towns that bear it as their name', () => {
    expect(names('york')[0]).toBe('York');
    expect(names('york')).toContain('New York City');
  });

  test('the larger town comes first, unless the smaller is near', () => {
    expect(gazetteer.search('london', undefined, 1)[0]?.country).toBe('United Kingdom');
    expect(gazetteer.search('london', { lat: 43, lng: -81.2 }, 1)[0]?.region).toBe('Ontario');
  });

  test.each([
    ['Paris, Texas', 'Paris', 'Texas'],
    ['paris tx usa', 'Paris', 'Texas'],
    ['paris fra', 'Paris', 'Île-de-France'],
    ['springfield il', 'Springfield', 'Illinois'],
    ['newcastle nsw', 'Newcastle', 'New South Wales'],
    ['frankfurt hesse', 'Frankfurt am Main', 'Hesse'],
  ])('"%s" is narrowed by the place that follows the name', (q, name, region) => {
    expect(gazetteer.search(q, BERLIN, 10)[0]).toMatchObject({ name, region });
  });

  test('venues are found beside towns, by any word, and narrowed by their town', () => {
    expect(names('wembley')).toEqual(expect.arrayContaining(['Wembley', 'Wembley Stadium']));
    expect(names('gleisdr')).toEqual(['Park am Gleisdreieck']);
    expect(names('velodrom berlin')).toEqual(['Velodrom']);
  });

  test('a query without letters, or that starts no word, finds nothing', () => {
    expect(['', ' , ', '%', 'erlinxq'].flatMap((q) => names(q))).toEqual([]);
  });

  test('a short list is the start of the long one, for any query', () => {
    const query = fc.oneof(fc.stringMatching(/^[a-z]{1,3}( [a-z])?$/), fc.string({ unit: 'binary' }));
    fc.assert(
      fc.property(query, (q) => {
        const long = gazetteer.search(q, BERLIN, 50);
        expect(gazetteer.search(q, BERLIN, 5)).toEqual(long.slice(0, 5));
        expect(new Set(long.map(({ id }) => id)).size).toBe(long.length);
      }),
    );
  });

  test('any town is found by its own name from its own centre', () => {
    const sample = [...gazetteer.towns()].filter((town, row) => row % 199 === 0 && searchKey(town.name));
    const lost = sample.filter(
      (town) => !gazetteer.search(town.name, town, 20).some(({ id }) => id === town.id),
    );
    expect(lost).toEqual([]);
  });
});

test('only the server knows villages', () => {
  expect(server.search('Zermatt', undefined, 1)[0]?.country).toBe('Switzerland');
  expect(bundled.search('Zermatt', undefined, 1)).toEqual([]);
});

test('results of the app and the server merge by rank, each place once', () => {
  const fromServer = server.search('potsdam', BERLIN, 5);
  expect(mergePlaces([bundled.search('potsdam', BERLIN, 5), fromServer], 5)).toEqual(fromServer);
});

test('a saved venue ranks as a starter venue of the same name and position does', () => {
  const venue = { name: 'Mauerpark', lat: 52.5437, lng: 13.4022 };
  expect(rankVenue('Mauerp', venue, BERLIN)).toBe(server.search('Mauerp', BERLIN, 1)[0]?.rank);
  expect(rankVenue('Mauerp', venue, BERLIN)).toBeGreaterThan(rankVenue('Mauerp', venue, { lat: 0, lng: 0 }));
});

describe('the town of a point', () => {
  test('is the city, not its district or the village beyond its edge', () => {
    expect(server.nearestTown({ lat: 52.4997, lng: 13.4034 })?.name).toBe('Berlin');
    expect(server.nearestTown({ lat: 52.4405, lng: 13.25 })?.name).toBe('Berlin');
  });

  test('is a smaller town beside a city when the point lies in it', () => {
    expect(server.nearestTown({ lat: 52.399, lng: 13.066 })?.name).toBe('Potsdam');
  });

  test('is found across the 180° meridian', () => {
    const town = server.nearestTown({ lat: -16.45, lng: -179.95 });
    expect(town?.country).toBe('Fiji');
    expect(town?.lng).toBeGreaterThan(179);
  });

  test('is undefined on the open sea and at the poles', () => {
    expect([30, 90, -90].map((lat) => server.nearestTown({ lat, lng: -40 }))).toEqual(
      Array(3).fill(undefined),
    );
  });
});
