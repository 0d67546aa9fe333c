import { distanceM } from '@fieldday/core';
import { expect, test } from 'vitest';
import { loadGazetteer } from '../server';
import { STARTER_VENUES } from '.';

const NEAR_M = 25_000;

test('every starter venue lies near its town, in the country that it names', () => {
  const strays = STARTER_VENUES.filter(
    (venue) =>
      !loadGazetteer()
        .search(venue.city, venue, 10)
        .some(
          ({ kind, name, country, lat, lon }) =>
            kind === 'town' &&
            name === venue.city &&
            country === venue.country &&
            distanceM(venue, { lat, lng: lon }) < NEAR_M,
        ),
  );
  expect(strays.map(({ id }) => id)).toEqual([]);
});

test('every starter venue has an id of its own that is safe in an address, and a sport', () => {
  expect(new Set(STARTER_VENUES.map(({ id }) => id)).size).toBe(STARTER_VENUES.length);
  for (const { id, sports } of STARTER_VENUES) {
    expect(id).toMatch(/^venue:[a-z0-9-]+$/);
    expect(sports).not.toEqual([]);
  }
});
