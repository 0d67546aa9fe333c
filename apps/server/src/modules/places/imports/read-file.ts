import { createReadStream } from 'node:fs';
import { readFile, stat } from 'node:fs/promises';
import { buffer } from 'node:stream/consumers';
import { ApiError } from '@fieldday/core';
import { SetupError } from '../../../platform/config';
import { textOf } from '../../../platform/tables';
import { readCsv } from './csv';
import type { Entry, Progress } from './entries';
import { readGeoJson } from './geojson';
import { readOsm } from './osm';
import { pbfElements, xmlElements } from './osm-elements';

/** For CSV and GeoJSON, which are read whole. */
const MAX_TEXT_MEGABYTES = 100;

/** How gzip, bzip2 and zip files start, in hexadecimal. */
const PACKED = /^(1f8b|425a68|504b0304)/;

/** The format is told by the content, so a file needs no extension. */
export async function readEntries(file: string, progress: Progress): Promise<Entry[]> {
  const head = await buffer(createReadStream(file, { end: 4095 })).catch(
    ({ code }: NodeJS.ErrnoException) => {
      throw new SetupError(
        code === 'ENOENT' ? `There is no file ${file}.` : `${file} can't be read (${code}).`,
      );
    },
  );
  const { size } = await stat(file);
  if (head.subarray(0, 32).includes('\u0009OSMHeader')) return readOsm(file, size, pbfElements, progress);
  if (/^\s*</.test(head.toString())) {
    if (/<osm[\s>]/.test(head.toString())) return readOsm(file, size, xmlElements, progress);
    throw new SetupError(
      "This XML or HTML file isn't OpenStreetMap data. Use CSV, GeoJSON, .osm or .osm.pbf.",
    );
  }
  if (PACKED.test(head.toString('hex', 0, 4)))
    throw new SetupError('This is a packed file or a workbook. Unpack it, or save it as “CSV UTF-8”.');
  if (size > MAX_TEXT_MEGABYTES * 1e6)
    throw new SetupError(
      `A CSV or GeoJSON file can have at most ${MAX_TEXT_MEGABYTES} MB. Split it by region.`,
    );
  try {
    const text = textOf(await readFile(file));
    const isJson = /json$/i.test(file) || /^\s*\p{Cc}?(\{|\[\s*[{\]])/u.test(text.slice(0, 4096));
    return isJson ? readGeoJson(text) : readCsv(text);
  } catch (error) {
    throw error instanceof ApiError ? new SetupError(error.message) : error;
  }
}
