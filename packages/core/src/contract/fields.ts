import { IANAZone } from 'luxon';
import { z } from 'zod';
import { CURRENCIES, MAX_PRICE_CENTS } from '../rules/money';
import { SPORTS } from '../rules/sports';
import { visibleLength } from '../rules/text';

/** Room for the longest emoji, but not for a character under thousands of accents. */
const CODE_UNITS_PER_CHARACTER = 16;

/** Control characters other than tab and line breaks, and halves of surrogate pairs. */
const UNSTORABLE = /[^\P{Cc}\t\n\r]|\p{Cs}/u;

function visibleText(min: number, max: number, tidy: (text: string) => string): z.ZodString {
  const tooLong = `Use at most ${max} characters.`;
  return z
    .string()
    .max(max * CODE_UNITS_PER_CHARACTER, { error: tooLong, abort: true })
    .overwrite(tidy)
    .superRefine((text, context) => {
      const length = visibleLength(text);
      if (UNSTORABLE.test(text)) context.addIssue('Remove the control characters.');
      else if (length > max) context.addIssue(tooLong);
      else if (length < min) context.addIssue(min > 1 ? `Use at least ${min} characters.` : 'Fill this in.');
    })
    .describe(`${min} to ${max} visible characters`);
}

/** Text on one line; runs of white space become one space. */
export const line = (min: number, max: number): z.ZodString =>
  visibleText(min, max, (text) => text.replace(/\s+/g, ' ').trim());

export const paragraphs = (max: number, min = 0): z.ZodString =>
  visibleText(min, max, (text) => text.replace(/\r\n?/g, '\n').trim());

export const id = z.uuid().max(36).toLowerCase();
export const byId = z.object({ id });

export const token = z
  .string()
  .max(200)
  .regex(/^[\w.-]+$/, 'This is not a valid token.');

export const email = z
  .string()
  .max(254)
  .trim()
  .toLowerCase()
  .regex(z.regexes.html5Email, 'Enter an email address such as name@example.org.');

export const instant = z.iso
  .datetime({ offset: true, error: 'Use an ISO time with a zone, such as 2027-05-04T18:30:00Z.' })
  .max(40)
  .regex(/^(19|2\d)/, 'Use a year from 1900 to 2999.');

export const calendarDay = z.iso
  .date('Use a date such as 2027-05-04.')
  .max(10)
  .regex(/^(19|2\d)/, 'Use a year from 1900 to 2999.');

/** Postgres refuses to calculate with numbers that are all but zero. */
const flushed = (degrees: number): number => (Math.abs(degrees) < 1e-12 ? 0 : degrees);

export const lat = z.number().min(-90).max(90).overwrite(flushed);
export const lng = z.number().min(-180).max(180).overwrite(flushed);

export const timeZone = z
  .string()
  .max(64, { abort: true })
  .refine((zone) => IANAZone.isValidZone(zone), 'Use a time zone such as Europe/Berlin.');

export const sport = z.enum(SPORTS, 'Use a sport id such as football or table_tennis.');

export const currency = z
  .string()
  .max(3)
  .toUpperCase()
  .pipe(z.enum(CURRENCIES, 'Use a currency code such as EUR or USD.'));

/** An amount in its currency's minor unit. */
export const cents = z
  .number('Enter an amount.')
  .int('This has more decimals than its currency.')
  .min(0, "It can't be below zero.")
  .max(MAX_PRICE_CENTS, 'This is above the highest amount that can be charged.');

/** A list in which a repeated entry counts once. */
export const setOf = <Item extends z.ZodType>(item: Item): z.ZodArray<Item> =>
  z.array(item).overwrite((items) => [...new Set(items)]);

/** Replies are written by the server, so their times need no checks. */
export const time = z.string().meta({ format: 'date-time' });

export const done = z.object({ ok: z.boolean() });

export const paging = {
  cursor: z.string().max(200).optional(),
  limit: z.int().min(1).max(100).default(30),
};

export const listOf = <Item extends z.ZodType>(
  item: Item,
): z.ZodObject<{ items: z.ZodArray<Item>; next: z.ZodNullable<z.ZodString> }> =>
  z.object({ items: z.array(item), next: z.string().nullable() });

export interface Page<Item> {
  items: Item[];
  next: string | null;
}
