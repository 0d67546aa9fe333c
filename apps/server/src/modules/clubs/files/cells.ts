import { type RosterChoices, searchKey } from '@fieldday/core';
import { readDates } from '../../../platform/written-dates';

const NOTHING = /^([-–—?]+|n\/a|#n\/a|null|k\. ?a\.)$/i;
const YES = new Set(
  'yes y true 1 x ja j wahr oui vrai si sim tak kylla junior youth child minor jugend kind'.split(' '),
);
const NO = new Set(
  'no n false 0 nein falsch non faux nao nee nei nej nie ei adult senior erwachsen'.split(' '),
);

/** Takes off what keeps a spreadsheet from calculating: our export's apostrophe, and others' ="0123". */
const unguarded = (cell: string): string => cell.replace(/^'(?=[-=+@＝＋－＠]|\d+$)|^="(.*)"$/, '$1');

export const tidy = (cell: string): string =>
  unguarded(
    cell
      .normalize('NFC')
      .replace(/[\u200b\u202a-\u202e\ufeff]/g, '')
      .trim(),
  );

export const saysNothing = (cell: string): boolean => cell === '' || NOTHING.test(cell);

export function yesOrNo(cell: string): boolean | undefined {
  const word = searchKey(cell);
  if (YES.has(word) || /^[✓✔]/.test(cell)) return true;
  return NO.has(word) ? false : undefined;
}

/** The first of several, and without the name or link around it. */
export function addressIn(cell: string): string {
  const addresses = cell
    .slice(0, 1000)
    .replace(/^[^<@]*<|>|mailto:/gi, '')
    .split(/[;,\s]+/)
    .filter(Boolean);
  return addresses.every((address) => address.includes('@')) ? (addresses[0] ?? cell) : cell;
}

/** A whole number that a program wrote with decimals. */
export const withoutDecimals = (cell: string): string => cell.replace(/^(\d+)[.,]00?$/, '$1');

export const isRounded = (cell: string): boolean => /^\d([.,]\d+)?e\+\d+$/i.test(cell);

export type Birthday = { day: string } | { problem: string };

/** A column's dates, and whether someone has to say which number is the day. */
export function readBirthdays(
  cells: string[],
  today: string,
  order: RosterChoices['dateOrder'],
): { birthdays: Birthday[]; needsDateOrder: boolean } {
  const column = cells.map((cell) => cell.replace(/^((?:19|20)\d\d)(\d\d)(\d\d)$/, '$1-$2-$3'));
  const unaided = readDates(column, 'utc');
  const unread = column.filter((cell, row) => cell !== '' && typeof unaided[row] === 'string');
  const needsDateOrder = (['dayFirst', 'monthFirst'] as const).some((either) =>
    readDates(unread, 'utc', either).some((date) => typeof date !== 'string'),
  );
  const dates = order && needsDateOrder ? readDates(column, 'utc', order) : unaided;
  const birthdays = dates.map((date, row): Birthday => {
    const cell = column[row] ?? '';
    if (cell === '') return { day: '' };
    if (typeof date === 'string') return { problem: date };
    const day = date.toFormat('yyyy-MM-dd');
    if (day <= today) return { day };
    // Nobody was born in 2065, so "65" is 1965.
    if (/\d{4}/.test(cell)) return { problem: `“${cell.slice(0, 40)}” is in the future.` };
    return { day: date.minus({ years: 100 }).toFormat('yyyy-MM-dd') };
  });
  return { birthdays, needsDateOrder };
}
