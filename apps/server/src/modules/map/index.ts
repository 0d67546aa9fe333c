import { contract, type EventSummary, type MapFilter, type PinKind } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { read } from '../../platform/http/endpoint';
import { JsonText } from '../../platform/http/json-text';
import type { Module } from '../../platform/module';
import { type Area, areaOf } from './area';
import { type Atlas, keepAtlas } from './atlas/in-step';
import { type MapView, searchMap } from './search';
import { showVenue } from './venue';
import { isWide, searchWideMap } from './wide';

export function mapModule(): Module {
  let atlas: Atlas;
  const search = (
    ctx: Ctx,
    viewerId: string,
    area: Area,
    kinds: PinKind[],
    filter: MapFilter,
  ): Promise<MapView> =>
    isWide(area) && kinds.includes('events')
      ? searchWideMap(ctx, atlas, viewerId, area, kinds, filter)
      : searchMap(ctx, viewerId, area, kinds, filter);

  return {
    async prepare(ctx) {
      atlas = keepAtlas(ctx);
      // Only wide maps wait for it.
      atlas(ctx).catch((err: unknown) => ctx.log.warn({ err }, 'events were not read ahead'));
    },
    endpoints: [
      read(contract.map.search, async (ctx, { viewer, query }) => {
        const view = await search(ctx, viewer.id, areaOf(query), query.kinds, query);
        return { ...view, events: JsonText.list<EventSummary>(view.events) };
      }),
      read(contract.map.eventsNear, async (ctx, { viewer, query }) => {
        const { events, clusters } = await search(ctx, viewer.id, areaOf(query), ['events'], query);
        return { items: JsonText.list<EventSummary>(events), clusters };
      }),
      read(contract.map.venue, (ctx, { viewer, params }) => showVenue(ctx, viewer.id, params.id)),
    ],
  };
}
