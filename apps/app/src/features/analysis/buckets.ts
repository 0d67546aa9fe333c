import {
  addDays,
  type Day,
  type DaySpan,
  type DayTotals,
  daysBetween,
  daysOf,
  type Period,
  periodOf,
  type Sport,
  sumOf,
} from '@fieldday/core';

export type Metric = 'distanceM' | 'durationSec' | 'ascentM' | 'count';

export const within = (totals: DayTotals[], { from, to }: DaySpan): DayTotals[] =>
  totals.filter(({ day }) => day >= from && day <= to);

export const total = (totals: DayTotals[], metric: Metric | 'load'): number =>
  sumOf(totals, (day) => day[metric]);

/** A year is shown by month, and anything shorter by day. */
export function bucketsOf(period: Period, span: DaySpan): DaySpan[] {
  if (period !== 'year') return daysOf(span).map((day) => ({ from: day, to: day }));
  return Array.from({ length: 12 }, (_, month) => periodOf('month', span.from, 1, month));
}

/** While a period is still running, only as many days of the one before are a fair comparison. */
export function comparable(before: DaySpan, current: DaySpan, today: Day): DaySpan {
  if (today < current.from || today >= current.to) return before;
  const days = Math.min(daysBetween(current.from, today), daysBetween(before.from, before.to));
  return { from: before.from, to: addDays(before.from, days) };
}

/** The most time first. */
export function sportsIn(totals: DayTotals[]): Sport[] {
  const seconds = new Map<Sport, number>();
  for (const { sport, durationSec } of totals) seconds.set(sport, (seconds.get(sport) ?? 0) + durationSec);
  return [...seconds].sort(([, a], [, b]) => b - a).map(([sport]) => sport);
}

export function byDay(totals: DayTotals[], metric: Metric | 'load'): Map<Day, number> {
  const sums = new Map<Day, number>();
  for (const day of totals) sums.set(day.day, (sums.get(day.day) ?? 0) + day[metric]);
  return sums;
}
