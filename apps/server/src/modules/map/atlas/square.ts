import { eventFields, type LatLng, SPORTS } from '@fieldday/core';
import type { EventWindow, ListedEvent } from '../../events';

export const SQUARE_DEGREES = 2;

const { level, wanted } = eventFields.shape;
const TRAITS: string[] = [...level.options, ...wanted.element.options];
const SPORTS_A_WORD = 31;

/** Two words hold 62 sports. */
const FIRST_SPORTS = SPORTS.slice(0, SPORTS_A_WORD);
const OTHER_SPORTS = SPORTS.slice(SPORTS_A_WORD);

const bitsOf = (all: string[], some: string[]): number =>
  some.reduce((bits, one) => (all.includes(one) ? bits | (1 << all.indexOf(one)) : bits), 0);

export const seconds = (time: Date): number => time.getTime() / 1000;

/** A window in bits and seconds. No bits let everything through. */
export interface Sieve {
  firstSports: number;
  otherSports: number;
  levels: number;
  wanted: number;
  endsAfter: number;
  previousEndsBy: number;
  startsBefore: number;
}

export function sieveOf({ sports = [], levels = [], wanted = [], ...times }: EventWindow): Sieve {
  return {
    firstSports: bitsOf(FIRST_SPORTS, sports),
    otherSports: bitsOf(OTHER_SPORTS, sports),
    levels: bitsOf(TRAITS, levels),
    wanted: bitsOf(TRAITS, wanted),
    endsAfter: seconds(times.endsAfter),
    previousEndsBy: seconds(times.previousEndsBy),
    startsBefore: times.startsBefore ? seconds(times.startsBefore) : Number.POSITIVE_INFINITY,
  };
}

const newColumns = (length: number): Columns => ({
  lat: new Float64Array(length),
  lng: new Float64Array(length),
  startsAt: new Uint32Array(length),
  endsAt: new Uint32Array(length),
  previousEndsAt: new Uint32Array(length),
  firstSports: new Int32Array(length),
  otherSports: new Int32Array(length),
  traits: new Int32Array(length),
  ids: Buffer.alloc(length * ID_BYTES),
});

type Columns = Record<'lat' | 'lng', Float64Array> &
  Record<'startsAt' | 'endsAt' | 'previousEndsAt', Uint32Array> &
  Record<'firstSports' | 'otherSports' | 'traits', Int32Array> & { ids: Buffer };

const ID_BYTES = 16;
const idBytes = (id: string): Buffer => Buffer.from(id.replaceAll('-', ''), 'hex');

let passed = new Int32Array(0);

/** The listed events of one square of the Earth, column by column, so that a search reads only what it needs. */
export class Square {
  size = 0;
  columns = newColumns(8);

  constructor(readonly southWest: LatLng) {}

  /** The rows that pass, valid until any square is asked again. */
  sift(sieve: Sieve): Int32Array {
    const { size } = this;
    const { startsAt, endsAt, previousEndsAt, firstSports, otherSports, traits } = this.columns;
    const { endsAfter, previousEndsBy, startsBefore, levels, wanted } = sieve;
    const [first, other] = [sieve.firstSports, sieve.otherSports];
    const [bySport, byStart] = [(first | other) !== 0, Number.isFinite(startsBefore)];
    if (passed.length <= size) passed = new Int32Array(2 * size + 1);
    const rows = passed;
    // Adding up truths is several times quicker than branching on them, since they follow no pattern.
    let ofSport = bySport ? 0 : size;
    for (let row = 0; bySport && row < size; row++) {
      rows[ofSport] = row;
      ofSport += +((((firstSports[row] as number) & first) | ((otherSports[row] as number) & other)) !== 0);
    }
    let count = 0;
    for (let n = 0; n < ofSport; n++) {
      const row = bySport ? (rows[n] as number) : n;
      let passes =
        +((endsAt[row] as number) > endsAfter) & +((previousEndsAt[row] as number) <= previousEndsBy);
      if (byStart) passes &= +((startsAt[row] as number) < startsBefore);
      if (levels) passes &= +(((traits[row] as number) & levels) !== 0);
      if (wanted) passes &= +(((traits[row] as number) & wanted) !== 0);
      rows[count] = row;
      count += passes;
    }
    return rows.subarray(0, count);
  }

  idAt(row: number): string {
    const hex = this.columns.ids.toString('hex', row * ID_BYTES, (row + 1) * ID_BYTES);
    return hex.replace(/(.{8})(.{4})(.{4})(.{4})/, '$1-$2-$3-$4-');
  }

  /** What ended by `forgetBy` gives way before the square grows. */
  add(event: ListedEvent, forgetBy: number): void {
    if (this.size === this.columns.lat.length) this.makeRoom(forgetBy);
    const { columns } = this;
    const row = this.size++;
    for (const name of ['lat', 'lng', 'startsAt', 'endsAt', 'previousEndsAt'] as const)
      columns[name][row] = event[name];
    columns.firstSports[row] = bitsOf(FIRST_SPORTS, event.sports);
    columns.otherSports[row] = bitsOf(OTHER_SPORTS, event.sports);
    columns.traits[row] = bitsOf(TRAITS, [event.level, ...event.wanted]);
    columns.ids.set(idBytes(event.id), row * ID_BYTES);
  }

  remove(id: string): void {
    const row = this.columns.ids.subarray(0, this.size * ID_BYTES).indexOf(idBytes(id)) / ID_BYTES;
    if (row >= 0) this.drop(row);
  }

  private drop(row: number): void {
    const last = --this.size;
    const { ids, ...numbers } = this.columns;
    for (const column of Object.values(numbers)) column.copyWithin(row, last, last + 1);
    ids.copyWithin(row * ID_BYTES, last * ID_BYTES, (last + 1) * ID_BYTES);
  }

  private makeRoom(forgetBy: number): void {
    for (let row = this.size - 1; row >= 0; row--)
      if ((this.columns.endsAt[row] as number) <= forgetBy) this.drop(row);
    const before = this.columns;
    const length = Math.ceil(this.size * 1.25) + 8;
    if (length <= before.lat.length) return;
    this.columns = newColumns(length);
    for (const name of Object.keys(before) as (keyof Columns)[]) this.columns[name].set(before[name]);
  }
}
