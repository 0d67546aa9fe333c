import { contract } from '@fieldday/core';
import { read } from '../../platform/http/endpoint';
import type { Module } from '../../platform/module';
import { searchPeople, suggestPeople } from './people';
import { searchPlacesAndClubs } from './places';

export const searchModule: Module = {
  endpoints: [
    read(contract.places.search, async (ctx, { viewer, query: { q, lat, lon, limit } }) => {
      const near = lat === undefined || lon === undefined ? undefined : { lat, lng: lon };
      return { items: await searchPlacesAndClubs(ctx, viewer.id, q, near, limit), next: null };
    }),
    read(contract.search.people, async (ctx, { viewer, query }) => ({
      items: await searchPeople(ctx, viewer.id, query.q),
      next: null,
    })),
    read(contract.search.suggestions, async (ctx, { viewer }) => ({
      items: await suggestPeople(ctx, viewer.id),
      next: null,
    })),
  ],
};
