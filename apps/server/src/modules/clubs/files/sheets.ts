import { finished } from 'node:stream/promises';
import { ApiError, invalid, MAX_CLUB_MEMBERS, ROSTER_LIMITS } from '@fieldday/core';
import readWorkbook from 'read-excel-file/universal';
import yauzl from 'yauzl';
import { MEGABYTE, tooLarge } from '../../../platform/http/bytes';
import { unreadable } from '../../../platform/refusals';
import { readTable, type Table, tableOf, textOf } from '../../../platform/tables';
import { HEADING_TESTS } from './headings';

const MAX_UNPACKED_MB = 60;
const MAX_COMPRESSION = 100;
const MAX_PARTS = 2000;
const SAVE_AS = 'Save it as .xlsx or “CSV UTF-8”.';

export interface Sheet {
  name: string;
  /** The columns in which a workbook stores some cell as a number. */
  numeric: number[];
}

type Found = Sheet & Table & { sheets: string[] };
type Source = Sheet & { table(isHeading: (cells: string[]) => boolean): Table | undefined };

/** The workbook's reader believes the sizes that a zip declares, so they are limited and checked first. */
async function checkZip(bytes: Buffer): Promise<void> {
  const zip = await yauzl.fromBufferPromise(bytes, { autoClose: false });
  let room = Math.min(MAX_UNPACKED_MB * MEGABYTE, MEGABYTE + bytes.length * MAX_COMPRESSION);
  let isWorkbook = false;
  for await (const entry of zip.eachEntry()) {
    room -= entry.uncompressedSize;
    if (room < 0 || zip.entryCount > MAX_PARTS)
      throw tooLarge(
        `A workbook can unpack to at most ${MAX_UNPACKED_MB} MB, and ${MAX_COMPRESSION} times its size. Save the roster's sheet as “CSV UTF-8”.`,
      );
    isWorkbook ||= entry.fileName === 'xl/workbook.xml';
    await finished((await zip.openReadStreamPromise(entry)).resume());
  }
  if (!isWorkbook) throw unreadable(`This is a zip, Numbers or OpenDocument file. ${SAVE_AS}`);
}

const cellText = (cell: unknown): string =>
  cell instanceof Date ? (cell.toJSON()?.slice(0, 10) ?? '#DATE') : String(cell ?? '');

async function sheetsOf(bytes: Buffer): Promise<Source[]> {
  const sheets = await checkZip(bytes)
    .then(() => readWorkbook(new Blob([new Uint8Array(bytes)])))
    .catch((error: unknown) => {
      throw error instanceof ApiError
        ? error
        : unreadable(`This workbook is damaged or cut short. ${SAVE_AS}`);
    });
  return sheets.flatMap(({ sheet: name, data }): Source[] => {
    const rows = data.flatMap((row, index) =>
      row.some((cell) => cell !== null) ? { line: index + 1, cells: row.map(cellText) } : [],
    );
    const columns = [...(data[0] ?? []).keys()];
    const numeric = columns.filter((column) => data.some((row) => typeof row[column] === 'number'));
    return rows.length > 0 ? [{ name, numeric, table: (test) => tableOf(rows, test, MAX_CLUB_MEMBERS) }] : [];
  });
}

async function sourcesOf(bytes: Buffer): Promise<Source[]> {
  const start = bytes.toString('latin1', 0, 4);
  if (start === 'PK\x03\x04') return sheetsOf(bytes);
  if (start === '\xd0\xcf\x11\xe0')
    throw unreadable(`This is an old .xls workbook, or one locked with a password. ${SAVE_AS}`);
  if (start === '%PDF') throw unreadable('This is a PDF. Export the roster as .xlsx or CSV instead.');
  const text = textOf(bytes);
  if (text.includes('\0') || /^\s*[<{]/.test(text))
    throw unreadable(`This file isn't a table in UTF-8 text. ${SAVE_AS}`);
  return [{ name: '', numeric: [], table: (test) => readTable(text, test, MAX_CLUB_MEMBERS) }];
}

/** The table in a CSV file, or on the chosen sheet of a workbook, or else on the sheet most like a roster. */
export async function findTable(bytes: Uint8Array, chosen: string | undefined): Promise<Found> {
  const all = await sourcesOf(Buffer.from(bytes));
  const sources = all.filter(({ name }) => chosen === undefined || name === chosen);
  if (chosen !== undefined && sources.length === 0) throw invalid({ sheet: 'The file has no such sheet.' });
  for (const test of HEADING_TESTS) {
    for (const { table: read, ...sheet } of sources) {
      const table = read(test);
      if (!table) continue;
      if (table.headings.some((heading) => /\S@\S+\.\w/.test(heading)))
        throw unreadable(
          'This file has no headings. Add a first row that names the columns, such as Name and Email.',
        );
      if (table.headings.findLastIndex(Boolean) >= ROSTER_LIMITS.columns)
        throw tooLarge(`A file can have at most ${ROSTER_LIMITS.columns} columns.`);
      return { ...sheet, ...table, sheets: all.map(({ name }) => name).filter(Boolean) };
    }
  }
  throw unreadable('This file is empty.');
}
