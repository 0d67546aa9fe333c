import {
  boxAround,
  CATEGORY_NAMES,
  type LatLng,
  type ListingKind,
  type MarketFilter,
  SPORT_NAMES,
  searchKey,
  splitBox,
} from '@fieldday/core';
import type { Selectable } from 'kysely';
import type { Listings } from '../../../platform/db/tables.generated';

// A listing's terms are its words, `#` with each value that it can be filtered by, and `@` with each square that it lies in.

const SQUARE_DEGREES = [0.1, 0.5, 3];
const MAX_SQUARES = 48;
const MAX_WORDS = 100;
const MAX_WORD_LENGTH = 40;

export const wordsOf = (text: string): string[] =>
  [
    ...new Set(
      searchKey(text)
        .split(' ')
        .filter(Boolean)
        .map((word) => [...word].slice(0, MAX_WORD_LENGTH).join('')),
    ),
  ].slice(0, MAX_WORDS);

export const isWord = (term: string): boolean => !/^[#@]/.test(term);

const sellerTypeOf = (kind: ListingKind): 'private' | 'shop' => (kind === 'used_item' ? 'private' : 'shop');

const TAGGED = ['category', 'condition', 'sport', 'sellerType', 'currency'] as const;

export const tagsOf = (
  values: Partial<Record<(typeof TAGGED)[number], string | null | undefined>>,
): string[] => TAGGED.flatMap((field) => (values[field] ? `#${field}:${values[field]}` : []));

const squareName = (level: number, row: number, column: number): string => `@${level}:${row}:${column}`;

/** The squares that cover a circle, at the finest size that needs few. Undefined for a circle too large for any. */
export function squaresAround(center: LatLng, radiusM: number): string[] | undefined {
  const boxes = splitBox(boxAround(center, radiusM));
  for (const [level, degrees] of SQUARE_DEGREES.entries()) {
    const range = (from: number, to: number): number[] =>
      Array.from(
        { length: Math.floor(to / degrees) - Math.floor(from / degrees) + 1 },
        (_, step) => Math.floor(from / degrees) + step,
      );
    const grids = boxes.map(
      ({ west, south, east, north }) => [range(south, north), range(west, east)] as const,
    );
    if (grids.every(([rows, columns]) => rows.length * columns.length <= MAX_SQUARES))
      return grids.flatMap(([rows, columns]) =>
        rows.flatMap((row) => columns.map((column) => squareName(level, row, column))),
      );
  }
  return undefined;
}

export function circleOf({
  lat,
  lng,
  radius_m: radiusM,
}: MarketFilter): (LatLng & { radiusM: number }) | undefined {
  return lat === undefined || lng === undefined || radiusM === undefined ? undefined : { lat, lng, radiusM };
}

type Described = Pick<
  Selectable<Listings>,
  | 'kind'
  | 'title'
  | 'description'
  | 'brand'
  | 'size'
  | 'category'
  | 'condition'
  | 'sport'
  | 'currency'
  | 'lat'
  | 'lng'
>;

export function termsOf(listing: Described): string[] {
  const { title, brand, size, category, sport, description, lat, lng } = listing;
  // "Rackets, bats and clubs" would make every racket a bat.
  const categoryName = category !== 'other' && CATEGORY_NAMES[category].split(/[ ,]/)[0];
  return [
    ...wordsOf(
      [title, brand, size, sport && SPORT_NAMES[sport], categoryName, description].filter(Boolean).join(' '),
    ),
    ...tagsOf({ ...listing, sellerType: sellerTypeOf(listing.kind) }),
    ...SQUARE_DEGREES.map((degrees, level) =>
      squareName(level, Math.floor(lat / degrees), Math.floor(lng / degrees)),
    ),
  ];
}
