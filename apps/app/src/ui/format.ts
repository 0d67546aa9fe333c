import { type Day, type DaySpan, METRES_PER_MILE, type Period } from '@fieldday/core';
import { DateTime } from 'luxon';
import { createMeasures, type Measures } from './measures';

export interface Region {
  locale: string;
  zone: string;
  clock24: boolean;
  miles: boolean;
  /** ISO: Monday is 1. */
  firstWeekday: number;
}

interface Times {
  startsAt: string;
  endsAt: string;
}

export interface Format extends Measures {
  region: Region;
  today(): Day;
  /** An ISO time, or a calendar day, in the person's zone. */
  local(iso: string): DateTime;
  /** "19:00" or "7:00 PM". */
  clock(time: DateTime): string;
  /** "Tue 4 May", with the year when it is another. */
  date(time: DateTime): string;
  /** "Today", "Tomorrow", or the date. */
  day(time: DateTime): string;
  /** "Tomorrow 19:00". */
  moment(iso: string): string;
  /** "until 20:30", naming the last day when it is another. */
  until(times: Times): string;
  /** The start at the place, when its clocks differ from the person's. */
  atPlace(startsAt: string, timeZone: string): string | undefined;
  /** "4 May". */
  shortDate(day: Day): string;
  /** "3 – 9 May", "May 2027" or "2027". */
  period(period: Period, span: DaySpan): string;
  ago(iso: string): string;
  /** Roughly how far away. */
  distance(metres: number): string;
}

const MONTH_FIRST = /-(US|CA|PH)$/;

export const WEEKDAYS = ['Monday', 'Tuesday', 'Wednesday', 'Thursday', 'Friday', 'Saturday', 'Sunday'];

/** Names come from luxon's own English, which needs nothing of `Intl` that Hermes lacks. */
export const spell = (time: DateTime, pattern: string): string => time.toFormat(pattern, { locale: 'en-US' });

export function createFormat(region: Region, now: () => Date = () => new Date()): Format {
  const local = (iso: string): DateTime => DateTime.fromISO(iso, { zone: region.zone });
  const today = (): DateTime => DateTime.fromJSDate(now(), { zone: region.zone }).startOf('day');
  const clock = (time: DateTime): string => spell(time, region.clock24 ? 'HH:mm' : 'h:mm\u00a0a');
  const date = (time: DateTime): string =>
    spell(
      time,
      (MONTH_FIRST.test(region.locale) ? 'ccc LLL d' : 'ccc d LLL') +
        (time.year === today().year ? '' : ' yyyy'),
    );
  const day = (time: DateTime): string =>
    ['Yesterday', 'Today', 'Tomorrow'][Math.round(time.startOf('day').diff(today()).as('days')) + 1] ??
    date(time);
  const decimal = new Intl.NumberFormat(region.locale, { maximumFractionDigits: 1 });

  const shortDate = (day: Day): string =>
    spell(local(day), MONTH_FIRST.test(region.locale) ? 'LLL d' : 'd LLL');

  return {
    ...createMeasures(region),
    region,
    today: () => today().toISODate() as Day,
    shortDate,
    period(period, { from, to }) {
      if (period !== 'week') return spell(local(from), period === 'month' ? 'LLLL yyyy' : 'yyyy');
      return `${shortDate(from)} – ${shortDate(to)}${local(to).year === today().year ? '' : ` ${local(to).year}`}`;
    },
    local,
    clock,
    date,
    day,
    moment: (iso) => `${day(local(iso))} ${clock(local(iso))}`,

    until({ startsAt, endsAt }) {
      const [start, end] = [local(startsAt), local(endsAt)];
      return `until ${start.hasSame(end, 'day') ? '' : `${date(end)} `}${clock(end)}`;
    },

    atPlace(startsAt, timeZone) {
      const [here, there] = [local(startsAt), DateTime.fromISO(startsAt, { zone: timeZone })];
      if (!there.isValid || here.offset === there.offset) return undefined;
      return `${here.day === there.day ? '' : `${spell(there, 'ccc')} `}${clock(there)} local time`;
    },

    ago(iso) {
      const minutes = Math.floor((now().getTime() - Date.parse(iso)) / 60_000);
      if (minutes < 1) return 'Just now';
      if (minutes < 60) return `${minutes} min ago`;
      return minutes < 24 * 60 ? `${Math.floor(minutes / 60)} h ago` : day(local(iso));
    },

    distance(metres) {
      const amount = metres / (region.miles ? METRES_PER_MILE : 1000);
      return `${decimal.format(amount < 10 ? amount : Math.round(amount))} ${region.miles ? 'mi' : 'km'}`;
    },
  };
}
