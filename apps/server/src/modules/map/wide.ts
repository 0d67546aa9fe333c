import { setImmediate as nextTurn } from 'node:timers/promises';
import { boxWidth, distanceM, type LatLng, MAX_PINS, type MapFilter, type PinKind } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { type EventPin, eventLayer, windowOf } from '../events';
import { type Area, circleAround } from './area';
import type { Atlas } from './atlas/in-step';
import { sieveOf } from './atlas/square';
import { remotenessFrom, Survey } from './atlas/survey';
import { Tally } from './clusters';
import { type MapView, searchMap } from './search';

/** About 110 km by 110 km at the equator. Below it, Postgres is as quick, and its counts honour blocks. */
const WIDE_SQUARE_DEGREES = 1;

export const isWide = ({ box }: Area): boolean =>
  boxWidth(box) * (box.north - box.south) > WIDE_SQUARE_DEGREES;

/** Memory proposes the nearest, and Postgres keeps those that the viewer may see. The tally gets all the others. */
async function eventsIn(
  ctx: Ctx,
  viewerId: string,
  survey: Survey,
  tally: Tally,
): Promise<(EventPin & LatLng)[]> {
  for (let wanted = MAX_PINS + 10, isCounted = false; ; wanted *= 4, isCounted = true) {
    const hits = survey.nearest(wanted);
    const mayBeMore = hits.length === wanted;
    const [loaded] = await Promise.all([
      eventLayer.load(
        ctx,
        viewerId,
        hits.map(({ id }) => id),
      ),
      // While Postgres is at work.
      isCounted || nextTurn().then(() => survey.countInto(tally)),
    ]);
    if (loaded.length < MAX_PINS && mayBeMore) continue;
    const jsonOf = new Map(loaded.map(({ id, json }) => [id, json]));
    const pins = hits.flatMap(({ id, lat, lng }) => {
      const json = jsonOf.get(id);
      return json ? { id, lat, lng, json } : [];
    });
    // Few enough to be pins leave no clusters, so then the hidden ones are not counted either.
    for (const { lat, lng } of pins.length < MAX_PINS ? hits : pins) tally.add(lat, lng, -1);
    return pins;
  }
}

/** As `searchMap`, for an area with too many events to count in Postgres. */
export async function searchWideMap(
  ctx: Ctx,
  atlas: Atlas,
  viewerId: string,
  area: Area,
  kinds: PinKind[],
  filter: MapFilter,
): Promise<MapView> {
  const tally = new Tally(area.box);
  const sieve = sieveOf(windowOf(ctx.now, filter));
  const events = await eventsIn(ctx, viewerId, new Survey(await atlas(ctx), area, sieve), tally);
  // Nothing beyond the last event that is sure of a pin can become one.
  const last = events[MAX_PINS - 1];
  const reach = last && circleAround(area.center, distanceM(area.center, last) + 1);
  const otherKinds = kinds.filter((kind) => kind !== 'events');
  const { clusters, ...others } = await searchMap(ctx, viewerId, area, otherKinds, filter, reach);
  const lists = { ...others, events };
  const remoteness = remotenessFrom(area.center);
  const surplus = new Set(
    Object.values(lists)
      .flat()
      .map((pin) => ({ pin, remoteness: remoteness(pin.lat, pin.lng) }))
      .sort((a, b) => a.remoteness - b.remoteness)
      .slice(MAX_PINS)
      .map(({ pin }) => pin),
  );
  for (const { lat, lng } of surplus) tally.add(lat, lng, 1);
  for (const { lat, lng, count } of clusters) tally.add(lat, lng, count);
  const pins = Object.entries(lists).map(([kind, list]) => [kind, list.filter((pin) => !surplus.has(pin))]);
  return { ...(Object.fromEntries(pins) as typeof lists), clusters: tally.clusters() };
}
