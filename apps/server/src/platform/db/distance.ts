import { EARTH_RADIUS_M, type LatLng } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';

/** The haversine of the angle from a row's `lat` and `lng` to the centre: it orders like distance, and needs no inverse sine. */
export function remoteness(center: LatLng): RawBuilder<number> {
  const cosine = Math.cos((center.lat * Math.PI) / 180);
  return sql`(1 - cos(radians(lat - ${center.lat})) + ${cosine} * cos(radians(lat)) * (1 - cos(radians(lng - ${center.lng})))) / 2`;
}

export const remotenessAt = (metres: number): number =>
  Math.sin(Math.min(metres / EARTH_RADIUS_M, Math.PI) / 2) ** 2;
