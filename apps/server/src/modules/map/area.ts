import { type Box, boxAround, boxWidth, invalid, type LatLng, splitBox } from '@fieldday/core';

export interface Area {
  center: LatLng;
  box: Box;
  /** Absent when the area is the whole box. */
  radiusM?: number;
}

export const circleAround = (center: LatLng, radiusM: number): Area => ({
  center,
  radiusM,
  box: boxAround(center, radiusM),
});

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
  if ([west, south, east, north].every((edge) => edge === undefined)) return circleAround(center, radiusM);
  if (west === undefined || south === undefined || east === undefined || north === undefined) {
    throw invalid({ west: 'Give all of west, south, east and north, or none of them.' });
  }
  if (south > north) throw invalid({ south: 'South must not be above north.' });
  return { center, box: { west, south, east, north } };
}

const INNER_RADII_M = [50_000, 200_000, 800_000, 3_200_000];
const squareDegrees = (box: Box): number => boxWidth(box) * (box.north - box.south);

/** Ever wider circles around the centre, while they take at most a sixteenth of the area's reading. */
export function innerCircles({ center, box }: Area): Area[] {
  return INNER_RADII_M.map((radiusM) => circleAround(center, radiusM)).filter(
    (circle) => squareDegrees(circle.box) <= squareDegrees(box) / 16,
  );
}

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
