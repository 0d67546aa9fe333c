import { type Box, boxAround, boxWidth, invalid, type LatLng } from '@fieldday/core';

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
