import { writeFileSync } from 'node:fs';
import { join } from 'node:path';
import { fileURLToPath } from 'node:url';
import { contract, OSM_CREDIT } from '@fieldday/core';
import { expect, test } from 'vitest';
import { fieldday, operatorCommand } from '../../test/command';
import { newPostgresDatabase, onPostgres, scratchFolder } from '../../test/databases';
import { PASSWORD } from '../../test/world';

const EXTRACT = fileURLToPath(new URL('../../test/files/venues/made-up.osm.pbf', import.meta.url));
const VADUZ = { lat: 47.14, lng: 9.52 };

async function setUp() {
  const env = { DATA_DIR: scratchFolder(), ...(onPostgres && { DATABASE_URL: await newPostgresDatabase() }) };
  const server = await fieldday('local', env);
  const { token } = await server.call(contract.auth.signUp, {
    body: { email: 'ada@example.org', password: PASSWORD },
  });
  const call = (route, input) => server.call(route, input, token);
  const venues = (...words) => operatorCommand(env, 'venues', ...words);
  return {
    server,
    call,
    venues,
    onMap: async () => (await call(contract.map.search, { query: { ...VADUZ, kinds: ['venues'] } })).venues,
    importRows(name, rows, ...options) {
      const file = join(scratchFolder(), name);
      writeFileSync(file, ['name,lat,lon,sport', ...rows].join('\n'));
      return venues('import', file, '--credit', 'Example council', ...options);
    },
  };
}

test('an extract is imported once, with its credit on the map, in search and on each venue', async () => {
  const { server, call, venues, onMap, importRows } = await setUp();
  expect(await venues('import', EXTRACT)).toMatch(/^0 way\/4: None.*\nmade-up: 5 added, .* 1 refused\./);
  expect((await onMap()).map(({ credit }) => credit)).toEqual(Array(5).fill(OSM_CREDIT));
  const [found] = (await call(contract.places.search, { query: { q: 'example arena' } })).items;
  expect(found).toMatchObject({ id: 'osm:relation-1', credit: OSM_CREDIT });
  expect(await call(contract.map.venue, { params: { id: found.id } })).toMatchObject({
    sports: ['football', 'beach_volleyball', 'hockey'],
    credit: OSM_CREDIT,
  });

  const known = ['EXAMPLE ARENA,47.133,9.524,', 'Wembley Stadium,51.556,-0.2796,', 'Example Arena,47.2,9.5,'];
  expect(await importRows('council.csv', known)).toMatch(
    /council: 1 added.*\nAlready known from another source: 2/,
  );

  server.child.kill('SIGTERM');
  await server.exited;
  expect(await venues('import', EXTRACT)).toContain('0 added, 0 updated, 5 unchanged');
  expect(await venues('remove', 'council')).toBe('0 council: 1 removed.\n');
  expect(await venues('remove', 'starter')).toMatch(/^1 There is no source/);
  expect(await venues('list')).toBe(`0 made-up\t5\t${OSM_CREDIT}\n`);
}, 240_000);

test('a later edition updates what moved or was renamed, and removes only when asked', async () => {
  const { venues, onMap, importRows } = await setUp();
  await importRows('pitches-2027-01-01.csv', [
    'Cage,47.141,9.52,',
    'Old name,47.15,9.52,',
    'Hall,47.16,9.52,',
    'Closed,47.17,9.52,',
  ]);
  const ids = (await onMap()).map(({ id }) => id);

  const edition = ['New,47.18,9.52,', 'Hall,47.16,9.52,yoga', 'New name,47.15,9.52,', 'Cage,47.142,9.52,'];
  expect(await importRows('pitches-2027-02-01.csv', edition)).toMatch(
    /pitches: 1 added, 3 updated.*\n.*kept: 1/,
  );
  expect(await onMap()).toMatchObject([
    { id: ids[0], lat: 47.142 },
    { id: ids[1], name: 'New name' },
    { id: ids[2], sports: ['yoga'] },
    { name: 'Closed' },
    { name: 'New' },
  ]);

  expect(await importRows('pitches.csv', [], '--prune')).toMatch(/^1 .*Nothing was changed/s);
  expect(await importRows('pitches.csv', [...edition, 'Closed,?,9.52,'], '--prune')).toMatch(
    /^1 Line 6.*Nothing was changed/s,
  );
  expect(await importRows('pitches (1).csv', edition, '--prune')).toContain(
    '0 added, 0 updated, 4 unchanged, 1 removed',
  );
  expect(await importRows('renamed.csv', edition)).toContain('renamed: 0 added');
  expect(await onMap()).toHaveLength(4);
  expect(await venues('import', 'absent.csv')).toBe('1 There is no file absent.csv.\n');
}, 240_000);
