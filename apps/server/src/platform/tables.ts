import { searchKey } from '@fieldday/core';
import { CsvError, type Options, parse } from 'csv-parse/sync';
import { decodeBuffer } from 'encoding-sniffer';
import { tooLarge } from './http/bytes';
import { unreadable } from './refusals';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 20;

const OPTIONS: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

const TOTAL = /^(grand total|total|totals|sum|summe|gesamt|totale|totaal|totalt|razem|yhteensa)( \d+.*)?$/;

/** A name that marks a spreadsheet's row of sums. */
export const isTotal = (name: string): boolean => TOTAL.test(searchKey(name));

/** Blank cells at the end are a spreadsheet's padding. */
const widthOf = (row: string[]): number => row.findLastIndex((cell) => cell.trim() !== '') + 1;

/** The separator that gives the headings the most cells. */
function separatorOf(bytes: Buffer, isHeading: (cells: string[]) => boolean): string {
  const cells = SEPARATORS.map((delimiter) => {
    const rows = parse(bytes.subarray(0, 1 << 16), {
      ...OPTIONS,
      delimiter,
      to: SAMPLE_ROWS,
      skip_records_with_error: true,
    });
    // Headings hold neither decimal commas nor prose, so they are the better witness.
    const headings = rows
      .map((row) => row.map((cell) => cell.trim()))
      .filter((row) => isHeading(row) && !row.some((cell) => /^\d+$/.test(cell)));
    return Math.max(0, ...headings.map(widthOf));
  });
  return SEPARATORS[cells.indexOf(Math.max(...cells))] as string;
}

/** A file's text. Other encodings are refused, since they would garble names without a sign. */
export function textOf(bytes: Uint8Array, advice = 'Save it as “CSV UTF-8”.'): string {
  const text = decodeBuffer(Buffer.from(bytes), { defaultEncoding: 'utf8' });
  if (text.includes('\ufffd')) throw unreadable(`This file isn't UTF-8 text. ${advice}`);
  return text;
}

export interface Table {
  headings: string[];
  rows: { line: number; cells: string[] }[];
}

const tooLong = (maxRows: number): Error =>
  tooLarge(`A file can have at most ${maxRows.toLocaleString('en')} rows.`);

/** A CSV file as people save it: any usual separator, empty rows, and titles above the headings. */
export function readTable(
  text: string,
  isHeading: (cells: string[]) => boolean,
  maxRows = Number.POSITIVE_INFINITY,
): Table | undefined {
  const buffer = Buffer.from(text);
  const rows: Table['rows'] = [];
  try {
    parse(buffer, {
      ...OPTIONS,
      delimiter: separatorOf(buffer, isHeading),
      on_record: (cells: string[], { lines }) => {
        if (rows.length > maxRows + SAMPLE_ROWS) throw tooLong(maxRows);
        rows.push({ line: lines, cells: cells.map((cell) => cell.trim()) });
        return undefined;
      },
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw unreadable(`This table has a quotation mark that is never closed, by line ${error.lines}.`);
  }
  return tableOf(rows, isHeading, maxRows);
}

/** The rows beneath the headings, which may follow a title and be repeated on each page. */
export function tableOf(
  rows: Table['rows'],
  isHeading: (cells: string[]) => boolean,
  maxRows: number,
): Table | undefined {
  const first = rows.slice(0, SAMPLE_ROWS).findIndex(({ cells }) => isHeading(cells));
  const headings = rows[first]?.cells;
  if (!headings) return undefined;
  const repeated = headings.join();
  const body = rows.slice(first + 1).filter(({ cells }) => cells.join() !== repeated);
  if (body.length > maxRows) throw tooLong(maxRows);
  return { headings, rows: body };
}
