/** A state or province of a country, with the short forms that people type for each. */
export interface Area {
  region: string;
  regionCodes: string[];
  country: string;
  countryCodes: string[];
}

/** How an index key relates to its town. */
export const KEY_KIND = { name: 0, laterWord: 1, otherSpelling: 2 } as const;
export type KeyKind = (typeof KEY_KIND)[keyof typeof KEY_KIND];

export const KIND_BITS = 2;
export const STEPS_PER_DEGREE = 1000;

/**
 * What the build writes: one column per field, in order of id. `…Steps` columns hold the difference
 * from the town before, which is small and compresses well, as neighbours have neighbouring ids.
 */
export interface PackedTowns {
  countries: [name: string, ...codes: string[]][];
  regions: [country: number, name: string, ...codes: string[]][];
  idSteps: number[];
  latSteps: number[];
  lngSteps: number[];
  regionSteps: number[];
  populations: number[];
  /** The rows that are parts of a city. */
  districts: number[];
  /** One per line. */
  names: string;
  /** Sorted search keys, one per line. An empty line stands for the key of the town's own name. */
  keys: string;
  /** For each key, `row << KIND_BITS | kind`. */
  entries: number[];
}

export function toSteps(values: number[]): number[] {
  return values.map((value, row) => value - (values[row - 1] ?? 0));
}

export function fromSteps(steps: number[]): Int32Array {
  const values = new Int32Array(steps);
  for (let row = 1; row < values.length; row++) values[row] = (values[row] ?? 0) + (values[row - 1] ?? 0);
  return values;
}

/** Reads lines in place: a million separate strings would take several times the memory. */
export function lineReader(text: string, count: number): (line: number) => string {
  const starts = new Uint32Array(count + 1);
  for (let line = 1; line < count; line++) starts[line] = text.indexOf('\n', starts[line - 1]) + 1;
  starts[count] = text.length + 1;
  return (line) => text.slice(starts[line], (starts[line + 1] ?? 0) - 1);
}
