import { AMBIGUOUS, KG_PER_POUND, METRES_PER_MILE, parseDecimal, searchKey } from '@fieldday/core';
import { storable } from './read';

/** Longer text is no figure, and is not worth matching against patterns. */
const MAX_LENGTH = 40;

/** A figure, undefined for an empty cell, or a sentence on why it can't be read. */
export type Reading = number | undefined | string;

export const quoted = (text: string): string => `“${storable(text, MAX_LENGTH)}”`;

const UNITS = {
  load: [
    [/^(kgs?|kilo(gram)?s?)$/, 1],
    [/^(lbs?|pounds?)$/, KG_PER_POUND],
  ],
  distance: [
    [/^(m|met(er|re)s?)$/, 1],
    [/^(km|kilomet(er|re)s?)$/, 1000],
    [/^(mi|miles?)$/, METRES_PER_MILE],
    [/^(yds?|yards?)$/, 0.9144],
    [/^(ft|feet)$/, 0.3048],
  ],
  time: [
    [/^(s|secs?|seconds?)$/, 1],
    [/^(m|mins?|minutes?)$/, 60],
    [/^(h|hrs?|hours?)$/, 3600],
    [/^(d|days?)$/, 86_400],
  ],
} satisfies Record<string, [RegExp, number][]>;

/** How many kilograms, metres or seconds a unit is. */
export function sizeOf(kind: keyof typeof UNITS, unit: string): number | undefined {
  const key = searchKey(unit.slice(0, MAX_LENGTH));
  return UNITS[kind].find(([pattern]) => pattern.test(key))?.[1];
}

/** Reads the cells of one column, whose clear numbers settle what "1,250" means. */
export function numberReader(column: string[]): (text: string) => Reading {
  const marks = new Set(
    column
      .filter((text) => text.length <= MAX_LENGTH && typeof parseDecimal(text) === 'number')
      .flatMap((text) => /^[^.,]*([.,])\d+$|([.,])\d{1,2}$/.exec(text)?.slice(1) ?? []),
  );
  const mark = marks.has('.') === marks.has(',') ? undefined : marks.has('.') ? '.' : ',';
  return (text) => {
    if (!text) return undefined;
    const value = text.length <= MAX_LENGTH ? parseDecimal(text, mark) : undefined;
    if (value === AMBIGUOUS)
      return `It isn't clear whether ${quoted(text)} has decimals. Remove the separator, or round it to two places.`;
    return value ?? `${quoted(text)} ${/^[-−]\d/.test(text) ? "can't be negative" : "isn't a number"}.`;
  };
}

const PART = /(\d+(?:[.,]\d+)?)\s*([a-z]+)[\s.,]*/gi;

/** Seconds from "1h 5m", "1:05:00", or a number of `unitSec`. */
export function durationReader(column: string[], unitSec: number): (text: string) => Reading {
  const readNumber = numberReader(column);
  return (text) => {
    if (!/[a-z:]/i.test(text) || text.length > MAX_LENGTH) {
      const value = readNumber(text);
      return typeof value === 'number' ? value * unitSec : value;
    }
    if (/^\d+:[0-5]\d:[0-5]\d$/.test(text))
      return text.split(':').reduce((sum, part) => sum * 60 + Number(part), 0);
    const seconds = [...text.matchAll(PART)].reduce(
      (sum, [, amount = '', unit = '']) =>
        sum + Number(amount.replace(',', '.')) * (sizeOf('time', unit) ?? Number.NaN),
      0,
    );
    return text.replace(PART, '') || Number.isNaN(seconds)
      ? `${quoted(text)} isn't a clear duration. Write it like 1h 5m or 1m 30s.`
      : seconds;
  };
}
