import { searchKey } from '@fieldday/core';
import { DateTime } from 'luxon';

const LANGUAGES = 'en en-GB de fr es es-MX it pt nl ru pl cs sv da nb fi id tr uk ca'.split(' ');

let months: Map<string, number> | undefined;

function monthNamed(word: string): number | undefined {
  months ??= new Map(
    LANGUAGES.toReversed().flatMap((language) =>
      (['short', 'long'] as const).flatMap((month) => {
        const format = new Intl.DateTimeFormat(language, { day: 'numeric', month, timeZone: 'UTC' });
        return Array.from({ length: 12 }, (_, index): [string, number] => {
          const name = format.formatToParts(Date.UTC(2020, index, 15)).find(({ type }) => type === 'month');
          return [searchKey(name?.value ?? ''), index + 1];
        });
      }),
    ),
  );
  return months.get(word);
}

const CLOCK = /(\d{1,2}):(\d\d)(?::(\d\d)(?:[.,]\d+)?)?|\s(\d{1,2})[.h](\d\d)(?:\.(\d\d))?\s*$/;
const AFTERNOON = /(?<!\p{L})p\.? ?m(?!\p{L})|午後|下午|晚上|오후/iu;
const MORNING = /(?<!\p{L})a\.? ?m(?!\p{L})|午前|上午|凌晨|오전/iu;
const OFFSET = /:\d\d(?:\.\d+)? ?(Z|[+-]\d\d:?\d\d)$/;
/** Spreadsheets count days from here. */
const SERIAL_EPOCH = Date.UTC(1899, 11, 30);

interface Written {
  /** As they stand, when it is not clear which is the day. */
  either?: [number, number];
  fields: { year: number; month?: number; day?: number; hour: number; minute: number; second: number };
  zone?: string | undefined;
}

function split(written: string): Written | undefined {
  const text = written.slice(0, 100).normalize('NFKC').trim();
  if (/^\d{5}([.,]\d+)?$/.test(text)) {
    const seconds = Math.round(Number(text.replace(',', '.')) * 86_400);
    const { year, month, day, hour, minute, second } = DateTime.fromMillis(SERIAL_EPOCH + seconds * 1000, {
      zone: 'utc',
    });
    return { fields: { year, month, day, hour, minute, second } };
  }
  const offset = OFFSET.exec(text)?.[1];
  const local = offset ? text.slice(0, -offset.length) : text;
  const clock = CLOCK.exec(local);
  const [hours = 0, minute = 0, second = 0] = clock?.slice(1).filter(Boolean).map(Number) ?? [];
  const hour = AFTERNOON.test(text) ? (hours % 12) + 12 : MORNING.test(text) ? hours % 12 : hours;
  const date = local.replace(CLOCK, ' ');
  const numbers = date.match(/\d+/g) ?? [];
  const [a = 0, b = 0, c = 0] = numbers.map(Number);
  const fullYear = (year: number): number => (year >= 100 ? year : year + (year < 70 ? 2000 : 1900));
  const at = (year: number, month?: number, day?: number): Written => ({
    fields: { year: fullYear(year), month, day, hour, minute, second },
    zone: offset && (offset === 'Z' ? 'utc' : `UTC${offset.slice(0, 3)}:${offset.slice(-2)}`),
  });

  // The last name, since a weekday before it may read like a month.
  const named = searchKey(date.replace(/[\d.]+/g, ' '))
    .split(' ')
    .map(monthNamed)
    .findLast(Boolean);
  if (numbers.length === 2 && named) return a > 31 ? at(a, named, b) : at(b, named, a);
  if (numbers.length !== 3) return undefined;
  if (numbers[0]?.length === 4) return at(a, b, c);
  return /\d\. ?\d/.test(date) ? at(c, b, a) : { ...at(c), either: [a, b] };
}

/**
 * Reads a column of dates as programs and people of many languages write them. Whether 03/04 is in March
 * is settled by the rest of the column, or by `order`. Each result is a time, or a sentence on why there is none.
 */
export function readDates(
  column: string[],
  zone: string,
  order?: 'dayFirst' | 'monthFirst',
): (DateTime | string)[] {
  const dates = column.map(split);
  const isDayFirst = order ? order === 'dayFirst' : dates.some((date) => (date?.either?.[0] ?? 0) > 12);
  const isMonthFirst = order ? !isDayFirst : dates.some((date) => (date?.either?.[1] ?? 0) > 12);
  return dates.map((date, row) => {
    const quoted = `“${column[row]?.slice(0, 40)}”`;
    if (!date) return `${quoted} isn't a date.`;
    const { either, fields } = date;
    if (either && either[0] !== either[1] && isDayFirst === isMonthFirst)
      return `It isn't clear which is the day in ${quoted}. Write dates like 2027-03-04.`;
    const [day, month] = either ? (isDayFirst ? either : either.toReversed()) : [fields.day, fields.month];
    const time = DateTime.fromObject({ ...fields, day, month }, { zone: date.zone ?? zone });
    return time.isValid && time.year >= 1900 && time.year < 3000 ? time : `${quoted} isn't a date.`;
  });
}
