import { DateTime } from 'luxon';
import type { FieldErrors } from '../errors';

export interface Span {
  startsAt: Date;
  endsAt: Date;
}

export const HOUR_MS = 3_600_000;
export const DAY_MS = 24 * HOUR_MS;

/** How long a finished event stays on the map. */
export const LINGER_MS = 2 * HOUR_MS;

const MAX_EVENT_DAYS = 31;

export function latestStart(now: Date): Date {
  return DateTime.fromJSDate(now, { zone: 'utc' }).plus({ years: 1 }).toJSDate();
}

export function eventTimeErrors({ startsAt, endsAt }: Span, now: Date): FieldErrors | undefined {
  if (startsAt > latestStart(now)) return { startsAt: 'The start can be at most one year ahead.' };
  if (latestStart(startsAt) < now) return { startsAt: 'The start can be at most one year ago.' };
  if (endsAt <= startsAt) return { endsAt: 'The end must be after the start.' };
  if (endsAt.getTime() - startsAt.getTime() > MAX_EVENT_DAYS * DAY_MS) {
    return { endsAt: `An event can last at most ${MAX_EVENT_DAYS} days.` };
  }
  return undefined;
}

export type EventStatus = 'scheduled' | 'cancelled' | 'finished';

export function eventStatus(event: { cancelledAt: Date | null; endsAt: Date }, now: Date): EventStatus {
  if (event.cancelledAt) return 'cancelled';
  return event.endsAt <= now ? 'finished' : 'scheduled';
}
