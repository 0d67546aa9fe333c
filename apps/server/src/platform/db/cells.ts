import { type Box, splitBox } from '@fieldday/core';

// The same grid as the database's `map_cell`.
const COLUMNS = 3601;
const rowOf = (lat: number): number => Math.floor((lat + 90) * 10);
const columnOf = (lng: number): number => Math.floor((lng + 180) * 10);

/** The grid cells that cover the boxes, as a Postgres multirange, which merges runs that touch or overlap. */
export function cellRuns(...boxes: Box[]): string {
  const runs: string[] = [];
  for (const { west, south, east, north } of boxes.flatMap((box) => splitBox(box))) {
    for (let row = rowOf(south); row <= rowOf(north); row++)
      runs.push(`[${row * COLUMNS + columnOf(west)},${row * COLUMNS + columnOf(east)}]`);
  }
  return `{${runs.join()}}`;
}
