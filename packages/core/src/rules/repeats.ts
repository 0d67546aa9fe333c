import { DateTime } from 'luxon';
import type { FieldErrors } from '../errors';
import type { DaySpan } from './days';
import { latestStart, type Span } from './event-times';

export interface Repeat {
  everyWeeks: 1 | 2;
  /** ISO weekdays at the place: Monday is 1. */
  weekdays: number[];
  /** The last calendar day at the place, as YYYY-MM-DD. */
  until: string;
  /** Holidays, on which no date falls. */
  skip?: DaySpan[] | undefined;
}

export interface ZonedSpan extends Span {
  timeZone: string;
}

const localStart = ({ startsAt, timeZone }: ZonedSpan): DateTime =>
  DateTime.fromJSDate(startsAt, { zone: timeZone });

/** Calendar days are held at UTC midnight, where adding days never meets a clock change. */
const dayOf = (time: DateTime): DateTime => DateTime.utc(time.year, time.month, time.day);

export const startWeekday = (span: ZonedSpan): number => localStart(span).weekday;

/** The model's clock time and length on another day. A time that the clocks skip moves forward. */
function onDay(day: DateTime, model: ZonedSpan): Span {
  const { hour, minute, second, millisecond } = localStart(model);
  const [startsAt] = DateTime.fromObject(
    { year: day.year, month: day.month, day: day.day, hour, minute, second, millisecond },
    { zone: model.timeZone },
  )
    .getPossibleOffsets()
    .map((time) => time.toMillis())
    .sort((a, b) => a - b) as [number];
  const length = model.endsAt.getTime() - model.startsAt.getTime();
  return { startsAt: new Date(startsAt), endsAt: new Date(startsAt + length) };
}

function isSkipped(day: DateTime, { skip = [] }: Repeat): boolean {
  const date = day.toISODate() ?? '';
  return skip.some(({ from, to }) => from <= date && date <= to);
}

export function repeatErrors(first: ZonedSpan, repeat: Repeat, now: Date): FieldErrors | undefined {
  const firstDay = dayOf(localStart(first));
  const until = DateTime.fromISO(repeat.until, { zone: 'utc' });
  if (!repeat.weekdays.includes(firstDay.weekday)) {
    return { 'repeat.weekdays': 'Include the weekday of the first date.' };
  }
  if (repeat.skip?.some(({ from, to }) => to < from))
    return { 'repeat.skip': 'A holiday cannot end before it starts.' };
  if (isSkipped(firstDay, repeat)) return { 'repeat.skip': 'The first date falls in a holiday.' };
  if (until <= firstDay) return { 'repeat.until': 'The last day must be after the first date.' };
  if (until > dayOf(DateTime.fromJSDate(latestStart(now), { zone: first.timeZone }))) {
    return { 'repeat.until': 'The last day can be at most one year ahead.' };
  }
  if (until > firstDay.plus({ years: 1, days: 1 })) {
    return { 'repeat.until': 'A series can run for at most one year.' };
  }
  return undefined;
}

/** Every date of a series, the first included. Fortnights count from the Monday of the first date's week. */
export function repeatDates(first: ZonedSpan, repeat: Repeat, now: Date): Span[] {
  const firstDay = dayOf(localStart(first));
  const until = DateTime.fromISO(repeat.until, { zone: 'utc' });
  const limit = latestStart(now);
  const dates: Span[] = [{ startsAt: first.startsAt, endsAt: first.endsAt }];
  for (let offset = 1; firstDay.plus({ days: offset }) <= until; offset++) {
    const day = firstDay.plus({ days: offset });
    const week = Math.floor((firstDay.weekday - 1 + offset) / 7);
    if (week % repeat.everyWeeks === 0 && repeat.weekdays.includes(day.weekday) && !isSkipped(day, repeat))
      dates.push(onDay(day, first));
  }
  return dates.filter(({ startsAt }) => startsAt <= limit);
}

/** By how many calendar days an edit moved a date. */
export function daysMoved(before: ZonedSpan, after: ZonedSpan): number {
  return dayOf(localStart(after)).diff(dayOf(localStart(before)), 'days').days;
}

/** A date that many calendar days on, at the model's clock time and for its length. */
export function moveByDays(date: ZonedSpan, days: number, model: ZonedSpan): Span {
  return onDay(dayOf(localStart(date)).plus({ days }), model);
}

export function shiftWeekdays(weekdays: number[], days: number): number[] {
  return weekdays.map((weekday) => ((((weekday - 1 + days) % 7) + 7) % 7) + 1).sort();
}
