import { roundTo } from './numbers';
export interface LatLng {
  lat: number;
  lng: number;
}

/** `west` exceeds `east` when the box crosses the 180° meridian. */
export interface Box {
  west: number;
  south: number;
  east: number;
  north: number;
}

export const EARTH_RADIUS_M = 6_371_008.8;
export const LOCAL_RADIUS_M = 25_000;
export const MAX_PINS = 200;

const RADIANS = Math.PI / 180;

export function distanceM(a: LatLng, b: LatLng): number {
  const haversine =
    Math.sin(((b.lat - a.lat) * RADIANS) / 2) ** 2 +
    Math.cos(a.lat * RADIANS) * Math.cos(b.lat * RADIANS) * Math.sin(((b.lng - a.lng) * RADIANS) / 2) ** 2;
  return 2 * EARTH_RADIUS_M * Math.asin(Math.min(1, Math.sqrt(haversine)));
}

export function wrapLng(lng: number): number {
  return lng >= -180 && lng <= 180 ? lng : ((((lng + 180) % 360) + 360) % 360) - 180;
}

/** Brings a viewport into range: map libraries report longitudes past ±180 as the world repeats. */
export function wrapBox({ west, south, east, north }: Box): Box {
  const latitudes = { south: Math.max(-90, south), north: Math.min(90, north) };
  return east - west >= 360
    ? { west: -180, east: 180, ...latitudes }
    : { west: wrapLng(west), east: wrapLng(east), ...latitudes };
}

/** The smallest box that holds the circle. */
export function boxAround({ lat, lng }: LatLng, radiusM: number): Box {
  const angle = radiusM / EARTH_RADIUS_M;
  const south = lat - angle / RADIANS;
  const north = lat + angle / RADIANS;
  const holdsPole = south <= -90 || north >= 90;
  const halfWidth = holdsPole ? 180 : Math.asin(Math.sin(angle) / Math.cos(lat * RADIANS)) / RADIANS;
  return wrapBox(
    holdsPole
      ? { west: -180, east: 180, south, north }
      : { west: lng - halfWidth, east: lng + halfWidth, south, north },
  );
}

/** One box, or two when it crosses the 180° meridian. */
export function splitBox(box: Box): Box[] {
  return box.west <= box.east
    ? [box]
    : [
        { ...box, east: 180 },
        { ...box, west: -180 },
      ];
}

export function boxWidth({ west, east }: Box): number {
  return west <= east ? east - west : east - west + 360;
}

/** The middle of the square that holds a point, about a kilometre wide by default. What is stored so cannot give a home away. */
export function coarsen({ lat, lng }: LatLng, kilometres = 1): LatLng {
  const side = kilometres / 100;
  const middle = (degrees: number, step: number): number => (Math.floor(degrees / step) + 0.5) * step;
  const row = middle(Math.min(lat, 90 - side / 2), side);
  const columns = Math.ceil((360 * Math.cos(row * RADIANS)) / side);
  return { lat: roundTo(row, 5), lng: roundTo(wrapLng(middle(lng + 180, 360 / columns) - 180), 5) };
}
