import { AT_VENUE_M, type EventSummary, type VenueDetail } from '@fieldday/core';
import type { Ctx } from '../../platform/context';
import { findVenue } from '../places';
import { areaOf } from './area';
import { searchMap } from './search';

const MAX_EVENTS = 20;

/** Its events are those that the map would show the viewer there, less the ones that are over. */
export async function showVenue(ctx: Ctx, viewerId: string, id: string): Promise<VenueDetail> {
  const venue = await findVenue(ctx, id);
  const area = areaOf({ lat: venue.lat, lng: venue.lng, radius_m: AT_VENUE_M });
  const pins = await searchMap(ctx, viewerId, area, ['events'], { from: ctx.now.toISOString() });
  const events = pins.events.map(({ json }) => JSON.parse(json) as EventSummary);
  events.sort((a, b) => a.startsAt.localeCompare(b.startsAt));
  return { ...venue, events: events.slice(0, MAX_EVENTS) };
}
