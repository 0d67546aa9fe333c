import { contract } from '@fieldday/core';
import { expect, test } from 'vitest';
import { BERLIN, refusal, setUpWorld } from '../../../test/world';

const world = setUpWorld();
const { places } = contract;
const search = async (person, q, query = {}) =>
  (await person.call(places.search, { query: { q, ...query } })).items;

test.each(['München', 'Munich', 'munchen', ' MÜNCH '])(
  '"%s" finds Munich first, before onboarding too',
  async (q) => {
    const [first] = await search(await world.account('Ada'), q);
    expect(first).toMatchObject({
      kind: 'town',
      country: 'Germany',
      lat: expect.closeTo(48.14, 1),
      lon: expect.closeTo(11.58, 1),
    });
  },
);

test('the server knows villages and the starter venues', async () => {
  const ada = await world.account('Ada');
  expect((await search(ada, 'Hallstatt'))[0].country).toBe('Austria');
  expect(await search(ada, 'wembley')).toContainEqual(
    expect.objectContaining({ kind: 'venue', city: 'London' }),
  );
});

test('a saved pin is found by others by any word, with its town', async () => {
  const [ada, ben] = await world.members('Ada', 'Ben');
  const venue = await ada.call(places.saveVenue, { body: { name: 'Käfig am Kanal', ...BERLIN } });
  for (const q of ['kafig', 'KÄFIG AM K', 'am kanal']) {
    expect((await search(ben, q, { lat: BERLIN.lat, lon: BERLIN.lng }))[0]).toMatchObject({
      id: venue.id,
      country: 'Germany',
      lon: BERLIN.lng,
    });
  }
});

test('the same name close by is one venue, and far away another', async () => {
  const ada = await world.member('Ada');
  const save = (name, lat) => ada.call(places.saveVenue, { body: { name, lat, lng: 13.4 } });
  const first = await save('The Cage', 52.5);
  expect((await save('the cage', 52.501)).id).toBe(first.id);
  expect((await save('The Cage', 52.6)).id).not.toBe(first.id);
  expect((await refusal(save('!!!', 52.5))).fields).toHaveProperty('name');
});

test.each(['%', "' & !", ':*', '\\', '_'])('"%s" is text, not syntax', async (q) => {
  const ada = await world.member('Ada');
  await ada.call(places.saveVenue, { body: { name: 'The Cage', ...BERLIN } });
  expect(await search(ada, q)).toEqual([]);
});

test('a point gives its time zone, at sea too', async () => {
  const ada = await world.account('Ada');
  expect(await ada.call(places.locate, { query: BERLIN })).toMatchObject({
    country: 'Germany',
    timeZone: 'Europe/Berlin',
  });
  expect(await ada.call(places.locate, { query: { lat: -40, lng: -130 } })).toEqual({
    city: '',
    country: '',
    timeZone: 'Etc/GMT+9',
  });
});
