import type { Level, MapFilter, PinKind, Sport, Wanted } from '@fieldday/core';
import type { DateTime } from 'luxon';

export const PERIODS = {
  any: 'Any time',
  today: 'Today',
  tomorrow: 'Tomorrow',
  weekend: 'This weekend',
  week: 'Next 7 days',
  dates: 'Choose dates',
};

export interface Filters {
  kinds: PinKind[];
  sports: Sport[];
  level: Level;
  wanted: Wanted[];
  period: keyof typeof PERIODS;
  /** Calendar days, both included, for the period `dates`. */
  firstDay: string;
  lastDay: string;
}

export const NO_FILTERS: Filters = {
  kinds: ['events', 'clubs', 'coaches', 'wishes'],
  sports: [],
  level: 'any',
  wanted: [],
  period: 'any',
  firstDay: '',
  lastDay: '',
};

export const narrows = ({ sports, level, wanted, period }: Filters): boolean =>
  sports.length + wanted.length > 0 || level !== 'any' || period !== 'any';

/** The first and last day of a period, in the zone of `today`. */
function daysOf({ period, firstDay, lastDay }: Filters, today: DateTime): [DateTime?, DateTime?] {
  const inDays = (days: number): DateTime => today.plus({ days });
  const chosen = (day: string): DateTime | undefined => {
    const [year = 0, month, date] = day.split('-').map(Number);
    return year >= 2000 && year < 3000 ? today.set({ year, month, day: date }) : undefined;
  };
  switch (period) {
    case 'any':
      return [];
    case 'today':
      return [today, today];
    case 'tomorrow':
      return [inDays(1), inDays(1)];
    case 'weekend':
      return [inDays(Math.max(0, 6 - today.weekday)), inDays(7 - today.weekday)];
    case 'week':
      return [today, inDays(6)];
    case 'dates':
      return [chosen(firstDay), chosen(lastDay)];
  }
}

/** Days are the person's own, so `now` must be in their zone. */
export function queryOf(filters: Filters, now: DateTime): MapFilter & { kinds: PinKind[] } {
  const [first, last] = daysOf(filters, now.startOf('day'));
  const { kinds, sports, level, wanted } = filters;
  return {
    ...{ kinds, sports, level, wanted },
    from: first?.startOf('day').toJSDate().toISOString(),
    to: last?.plus({ days: 1 }).startOf('day').toJSDate().toISOString(),
  };
}
