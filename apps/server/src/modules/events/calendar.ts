import ical, { ICalEventStatus } from 'ical-generator';
import type { Ctx } from '../../platform/context';
import { findEvent } from './access';

/** The id stays and the sequence rises, so importing it again updates the calendar's copy. */
export async function calendarFile(ctx: Ctx, viewerId: string, eventId: string): Promise<string> {
  const event = await findEvent(ctx, viewerId, eventId);
  const calendar = ical({ prodId: { company: 'Fieldday', product: 'Fieldday' } });
  calendar.createEvent({
    id: event.id,
    sequence: event.revision,
    stamp: ctx.now,
    start: event.startsAt,
    end: event.endsAt,
    summary: event.title,
    description: event.description || null,
    location: { title: event.placeName, geo: { lat: event.lat, lon: event.lng } },
    url: `${ctx.config.publicUrl}/app/events/${event.id}`,
    status: event.cancelledAt ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
  });
  return `${calendar.toString()}\r\n`;
}
