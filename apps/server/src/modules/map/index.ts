import { contract } from '@fieldday/core';
import { read } from '../../platform/http/endpoint';
import type { Module } from '../../platform/module';
import { areaOf } from './area';
import { searchMap } from './search';
import { showVenue } from './venue';

export const mapModule: Module = {
  endpoints: [
    read(contract.map.search, (ctx, { viewer, query }) =>
      searchMap(ctx, viewer.id, areaOf(query), query.kinds, query),
    ),
    read(contract.map.eventsNear, async (ctx, { viewer, query }) => {
      const { events, clusters } = await searchMap(ctx, viewer.id, areaOf(query), ['events'], query);
      return { items: events, clusters };
    }),
    read(contract.map.venue, (ctx, { viewer, params }) => showVenue(ctx, viewer.id, params.id)),
  ],
};
