import { type Box, splitBox } from '@fieldday/core';

// The same grid as the database's `map_cell`.
const COLUMNS = 3601;
const rowOf = (lat: number): number => Math.floor((lat + 90) * 10);
const columnOf = (lng: number): number => Math.floor((lng + 180) * 10);

/** The grid cells that cover a box, as a Postgres multirange, which merges runs that touch or overlap. */
export function cellRuns(box: Box): string {
  const parts = splitBox(box);
  const runs: string[] = [];
  for (let row = rowOf(box.south); row <= rowOf(box.north); row++) {
    for (const { west, east } of parts)
      runs.push(`[${row * COLUMNS + columnOf(west)},${row * COLUMNS + columnOf(east)}]`);
  }
  return `{${runs.join()}}`;
}
