import ical, { ICalEventStatus } from 'ical-generator';

/** Its id stays and its revision rises, so a calendar updates its copy. */
export interface CalendarEntry {
  id: string;
  revision: number;
  title: string;
  description: string;
  startsAt: Date;
  endsAt: Date;
  /** Then the start and the end are midnights in UTC. */
  isAllDay?: boolean;
  isCancelled?: boolean;
  place?: { title: string; geo: { lat: number; lon: number } };
  /** Its screen, under /app. */
  path: string;
}

/** How far back a calendar goes, and how many entries it holds. */
export interface Reach {
  since: Date;
  limit: number;
}

const REFRESH_SEC = 3600;

interface Calendar {
  /** Makes it a calendar to subscribe to. */
  name?: string;
  entries: CalendarEntry[];
  now: Date;
  publicUrl: string;
}

export function writeCalendar({ name, entries, now, publicUrl }: Calendar): string {
  const calendar = ical({
    prodId: { company: 'Fieldday', product: 'Fieldday' },
    ...(name && { name, ttl: REFRESH_SEC }),
  });
  for (const entry of entries) {
    calendar.createEvent({
      id: entry.id,
      sequence: entry.revision,
      stamp: now,
      start: entry.startsAt,
      end: entry.endsAt,
      allDay: entry.isAllDay ?? false,
      summary: entry.title,
      description: entry.description || null,
      location: entry.place ?? null,
      url: `${publicUrl}/app/${entry.path}`,
      status: entry.isCancelled ? ICalEventStatus.CANCELLED : ICalEventStatus.CONFIRMED,
    });
  }
  return `${calendar.toString()}\r\n`;
}
