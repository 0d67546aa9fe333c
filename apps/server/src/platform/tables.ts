import { ApiError } from '@fieldday/core';
import { CsvError, type Options, parse } from 'csv-parse/sync';

const SEPARATORS = [',', ';', '\t', '|'];
const SAMPLE_ROWS = 20;

const OPTIONS: Options = {
  bom: true,
  relax_column_count: true,
  relax_quotes: true,
  skip_records_with_empty_values: true,
  record_delimiter: ['\r\n', '\n', '\r'],
};

/** Blank cells at the end are a spreadsheet's padding. */
const widthOf = (row: string[]): number => row.findLastIndex((cell) => cell.trim() !== '') + 1;

/** The separator that gives the first rows the most cells. */
function separatorOf(bytes: Buffer): string {
  const cells = SEPARATORS.map((delimiter) => {
    const rows = parse(bytes.subarray(0, 1 << 16), {
      ...OPTIONS,
      delimiter,
      to: SAMPLE_ROWS,
      skip_records_with_error: true,
    });
    // Headings hold no decimal commas, so they are the better witness.
    return Math.max(0, ...rows.filter((row) => !row.some((cell) => /^\s*\d+\s*$/.test(cell))).map(widthOf));
  });
  return SEPARATORS[cells.indexOf(Math.max(...cells))] as string;
}

export interface Table {
  headings: string[];
  rows: { line: number; cells: string[] }[];
}

/** A CSV file as people save it: any usual separator, empty rows, and titles above the headings. */
export function readTable(bytes: Uint8Array, isHeading: (cells: string[]) => boolean): Table | undefined {
  const buffer = Buffer.from(bytes.buffer, bytes.byteOffset, bytes.length);
  const rows: Table['rows'] = [];
  try {
    parse(buffer, {
      ...OPTIONS,
      delimiter: separatorOf(buffer),
      on_record: (cells: string[], { lines }) =>
        void rows.push({ line: lines, cells: cells.map((cell) => cell.trim()) }),
    });
  } catch (error) {
    if (!(error instanceof CsvError)) throw error;
    throw new ApiError(
      400,
      'unreadable_file',
      `This table has a quotation mark that is never closed, by line ${error.lines}.`,
    );
  }
  const first = rows.slice(0, SAMPLE_ROWS).findIndex(({ cells }) => isHeading(cells));
  const headings = rows[first]?.cells;
  return (
    headings && {
      headings,
      rows: rows.slice(first + 1).filter(({ cells }) => cells.join() !== headings.join()),
    }
  );
}
