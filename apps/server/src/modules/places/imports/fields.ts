import { type LatLng, searchKey } from '@fieldday/core';
import type { Entry } from './entries';
import { groundFor, sportsIn, sportsInName } from './sport-words';

/** Without spaces or a plural's s. Where a file has several for one field, the earlier comes first. */
const HEADINGS = {
  name: 'name venuename sitename facilityname placename venue facility site title nom nombre nome naam bezeichnung',
  lat: 'lat latitude latitud latitudine breitengrad breite y ycoord ycoordinate',
  lng: 'lon lng long longitude longitud longitudine langengrad laengengrad lange x xcoord xcoordinate',
  position: 'coordinate coord latlon latlng latlong geopoint geopoint2d position gp wkt geometry koordinaten',
  sports: 'sport sporttype activitie activity sportart sportarten deporte',
  kind: 'facilitytype venuetype type category kind',
  city: 'city town locality municipality ort stadt ville commune ciudad',
  country: 'country countryname land pay pai',
  id: 'id venueid facilityid siteid uuid',
  origin: 'source datasource quelle',
  credit: 'credit attribution',
  access: 'acce',
};

export type Field = keyof typeof HEADINGS;

const keyOf = (heading: string): string =>
  searchKey(heading.slice(0, 60).replace(/[([].*[)\]]/, ''))
    .replaceAll(' ', '')
    .replace(/(wgs84|dd|deg|degrees)$/, '')
    .replace(/s+$/, '');

export type Columns = Record<Field, number[]>;

export function columnsOf(headings: string[]): Columns {
  const keys = headings.map(keyOf);
  const columns = Object.entries(HEADINGS).map(([field, spellings]) => [
    field,
    spellings
      .split(' ')
      .flatMap((spelling) => keys.flatMap((key, column) => (key === spelling ? column : []))),
  ]);
  return Object.fromEntries(columns) as Columns;
}

const BLANK = /^(null|none|nan|n\/a|na|#n\/a|\\n|[-–—?])?$/i;

export type Row = (field: Field) => string;

export const rowOf =
  (columns: Columns, cells: string[]): Row =>
  (field) =>
    columns[field].map((column) => cells[column]?.trim() ?? '').find((cell) => !BLANK.test(cell)) ?? '';

/** `position` is a sentence where the row has none. */
export function entryOf(at: string, row: Row, position: LatLng | string): Entry {
  const origin = row('origin');
  if (/^private$/i.test(row('access'))) return { leftOut: 'private', origin };
  if (typeof position === 'string') return { at, refused: position, origin };
  const listed = sportsIn(row('sports'));
  const sports = listed.sports.length > 0 ? listed.sports : sportsInName(row('kind'));
  return {
    ...position,
    at,
    origin,
    sports,
    unknownSports: listed.unknownSports,
    name: row('name'),
    kind: groundFor(sports) ?? (sports.length > 0 ? 'Sports ground' : undefined),
    ownId: row('id'),
    city: row('city'),
    country: row('country'),
    credit: row('credit'),
  };
}
