import { contract } from '@fieldday/core';
import { read, write } from '../../platform/http/endpoint';
import { searchPlaces } from './search';
import { timeZoneAt, townAt } from './towns';
import { saveVenue } from './venues';

export const endpoints = [
  read(contract.places.search, async (ctx, { query: { q, lat, lon, limit } }) => {
    const near = lat === undefined || lon === undefined ? undefined : { lat, lng: lon };
    return { items: await searchPlaces(ctx, q, near, limit), next: null };
  }),
  read(contract.places.locate, async (_ctx, { query }) => ({
    ...townAt(query),
    timeZone: timeZoneAt(query),
  })),
  write(contract.places.saveVenue, (tx, { viewer, body }) => saveVenue(tx, viewer.id, body)),
];
