import type { LatLng } from '@fieldday/core';
import { SetupError } from '../../../platform/config';
import { isTotal, readTable } from '../../../platform/tables';
import { type Entry, requireRoom } from './entries';
import { columnsOf, entryOf, type Row, rowOf } from './fields';
import { positionIn, positionInPair } from './positions';

function isHeading(cells: string[]): boolean {
  const { name, lat, lng, position } = columnsOf(cells);
  return name.length > 0 && (position.length > 0 || (lat.length > 0 && lng.length > 0));
}

function positionOf(row: Row): LatLng | string {
  const [lat, lng, pair] = [row('lat'), row('lng'), row('position')];
  // What "47,14,9,52" becomes between commas. No venue is known only to the nearest 100 km.
  if (/^-?[1-9]\d?$/.test(lat) && /^\d+$/.test(lng))
    return `The position ${lat}, ${lng} has no decimals. Put quotation marks around numbers with decimal commas.`;
  return pair && !lat && !lng ? positionInPair(pair) : positionIn(lat, lng);
}

export function readCsv(text: string): Entry[] {
  const table = readTable(text, isHeading);
  if (!table)
    throw new SetupError('This table needs the headings “name”, “lat” and “lon” within its first 20 rows.');
  requireRoom(table.rows.length);
  const columns = columnsOf(table.headings);
  return table.rows.map(({ line, cells }, index) => {
    const row = rowOf(columns, cells);
    if (index === table.rows.length - 1 && isTotal(row('name')))
      return entryOf(`Line ${line}`, row, 'This looks like a total, not a venue.');
    const position = cells.slice(table.headings.length).some(Boolean)
      ? 'This row has more cells than there are headings. Put quotation marks around cells with commas.'
      : positionOf(row);
    return entryOf(`Line ${line}`, row, position);
  });
}
