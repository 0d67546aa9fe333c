import { type Box, boxAround, invalid, type LatLng, splitBox } from '@fieldday/core';

export interface Area {
  center: LatLng;
  box: Box;
  /** Absent when the area is the whole box. */
  radiusM?: number;
}

export function areaOf({
  lat,
  lng,
  radius_m: radiusM,
  west,
  south,
  east,
  north,
}: LatLng & Partial<Box> & { radius_m: number }): Area {
  const center = { lat, lng };
  if ([west, south, east, north].every((edge) => edge === undefined))
    return { center, radiusM, box: boxAround(center, radiusM) };
  if (west === undefined || south === undefined || east === undefined || north === undefined) {
    throw invalid({ west: 'Give all of west, south, east and north, or none of them.' });
  }
  if (south > north) throw invalid({ south: 'South must not be above north.' });
  return { center, box: { west, south, east, north } };
}

// The same grid as the database's `map_cell`.
const COLUMNS = 3601;
const rowOf = (lat: number): number => Math.floor((lat + 90) * 10);
const columnOf = (lng: number): number => Math.floor((lng + 180) * 10);

/** The runs of grid cells that cover a box, as two lists of first and last cell. No cell is in two runs. */
export function cellRuns(box: Box): { firsts: number[]; lasts: number[] } {
  const parts = splitBox(box).toReversed();
  const firsts: number[] = [];
  const lasts: number[] = [];
  for (let row = rowOf(box.south); row <= rowOf(box.north); row++) {
    for (const { west, east } of parts) {
      const first = row * COLUMNS + columnOf(west);
      const continues = first <= (lasts.at(-1) ?? -2) + 1;
      if (continues) lasts.pop();
      else firsts.push(first);
      lasts.push(row * COLUMNS + columnOf(east));
    }
  }
  return { firsts, lasts };
}
