import { DateTime, Info } from 'luxon';
import { DAY_MS } from './event-times';

/** A calendar day as YYYY-MM-DD. It has no zone, and sorts as text. */
export type Day = string;

export type Period = 'week' | 'month' | 'year';

/** Both days are included. */
export interface DaySpan {
  from: Day;
  to: Day;
}

export const dayIn = (zone: string, time: Date | string): Day =>
  DateTime.fromMillis(new Date(time).getTime(), { zone }).toISODate() as Day;

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const daysBetween = (from: Day, to: Day): number =>
  Math.round((Date.parse(to) - Date.parse(from)) / DAY_MS);

export const daysOf = ({ from, to }: DaySpan): Day[] =>
  Array.from({ length: daysBetween(from, to) + 1 }, (_, index) => addDays(from, index));

/** ISO: Monday is 1. */
export const weekdayOf = (day: Day): number => new Date(day).getUTCDay() || 7;

export const instantOf = (zone: string, day: Day, clock = '00:00'): Date =>
  DateTime.fromISO(`${day}T${clock}`, { zone }).toJSDate();

/** The week, month or year that holds the day, or one that is `shift` of them away. */
export function periodOf(period: Period, day: Day, firstWeekday: number, shift = 0): DaySpan {
  if (period === 'week') {
    const from = addDays(day, 7 * shift - ((weekdayOf(day) - firstWeekday + 7) % 7));
    return { from, to: addDays(from, 6) };
  }
  const start = DateTime.fromISO(day, { zone: 'utc' })
    .startOf(period)
    .plus({ [period]: shift });
  return { from: start.toISODate() as Day, to: start.endOf(period).toISODate() as Day };
}

const STRIDE = 14;

/** When each day begins, and when the last one ends. Looking up a zone is slow, so most days are not. */
export function dayStarts(zone: string, { from, to }: DaySpan): number[] {
  const rules = Info.normalizeZone(zone);
  const count = daysBetween(from, to) + 2;
  const starts = [instantOf(zone, from).getTime()];
  for (let first = 0; first < count - 1; first += STRIDE) {
    const start = starts[first] as number;
    const isSteady = rules.offset(start - DAY_MS) === rules.offset(start + (STRIDE + 1) * DAY_MS);
    for (let step = 1; step <= STRIDE; step++)
      starts.push(isSteady ? start + step * DAY_MS : instantOf(zone, addDays(from, first + step)).getTime());
  }
  return starts.slice(0, count);
}
