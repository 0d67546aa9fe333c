import { searchKey } from '@fieldday/core';
import { KIND_BITS, lineReader, type PackedTowns } from './packed';
import type { TownTable } from './town-table';

export interface NameIndex {
  /** The position of the first key that is not less than this one. */
  seek(key: string): number;
  row(position: number): number;
  kind(position: number): number;
}

export function unpackNameIndex(packed: PackedTowns, towns: TownTable): NameIndex {
  const entries = new Uint32Array(packed.entries);
  const storedKey = lineReader(packed.keys, entries.length);
  const row = (position: number): number => (entries[position] ?? 0) >> KIND_BITS;

  return {
    row,
    kind: (position) => (entries[position] ?? 0) & ((1 << KIND_BITS) - 1),
    seek(key) {
      let low = 0;
      let high = entries.length;
      while (low < high) {
        const middle = (low + high) >> 1;
        if ((storedKey(middle) || searchKey(towns.name(row(middle)))) < key) low = middle + 1;
        else high = middle;
      }
      return low;
    },
  };
}
