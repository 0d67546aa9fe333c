import { EARTH_RADIUS_M, type LatLng, type Lines, wrapBox, wrapLng } from '@fieldday/core';
import type { Viewport } from './types';

export interface Camera {
  center: LatLng;
  zoom: number;
}

export interface Size {
  width: number;
  height: number;
}

export const MAX_ZOOM = 17;
export const MOVE_MS = 450;

const WORLD_POINTS = 512;
const RADIANS = Math.PI / 180;

function worldWidth(zoom: number): number {
  return WORLD_POINTS * 2 ** zoom;
}

/** 0 at the top of the Mercator world and 1 at its bottom. */
export function mercatorY(lat: number): number {
  return 0.5 - Math.asinh(Math.tan(lat * RADIANS)) / (2 * Math.PI);
}

function latitudeAt(y: number): number {
  return Math.atan(Math.sinh((0.5 - y) * 2 * Math.PI)) / RADIANS;
}

export function degreesAcross(width: number, zoom: number): number {
  return (360 * width) / worldWidth(zoom);
}

export function zoomToSpan(width: number, degrees: number): number {
  return Math.log2(degreesAcross(width, 0) / degrees);
}

export function metresPerPoint({ center, zoom }: Camera): number {
  return (2 * Math.PI * EARTH_RADIUS_M * Math.cos(center.lat * RADIANS)) / worldWidth(zoom);
}

/** Worked out here because the three map libraries each report their edges in another way. */
export function viewportOf({ center, zoom }: Camera, { width, height }: Size): Viewport {
  const lng = wrapLng(center.lng);
  const halfWidth = degreesAcross(width, zoom) / 2;
  const halfHeight = height / worldWidth(zoom) / 2;
  const y = mercatorY(center.lat);
  return {
    center: { lat: center.lat, lng },
    zoom,
    box: wrapBox({
      west: lng - halfWidth,
      east: lng + halfWidth,
      north: latitudeAt(y - halfHeight),
      south: latitudeAt(y + halfHeight),
    }),
  };
}

/** How far right of and below `from` a point is drawn. */
export function pointsBetween(from: LatLng, to: LatLng, zoom: number): { x: number; y: number } {
  return {
    x: (wrapLng(to.lng - from.lng) / 360) * worldWidth(zoom),
    y: (mercatorY(to.lat) - mercatorY(from.lat)) * worldWidth(zoom),
  };
}

/** True within half a point: the libraries hand back a camera with rounding errors. */
export function looksTheSame(a: Camera, b: Camera): boolean {
  const { x, y } = pointsBetween(a.center, b.center, a.zoom);
  return Math.abs(a.zoom - b.zoom) < 0.001 && Math.hypot(x, y) < 0.5;
}

export function toLngLat({ lat, lng }: LatLng): [number, number] {
  return [lng, lat];
}

/** Shows all of a route, with a margin. */
export function cameraAround(lines: Lines, { width, height }: Size): Camera {
  const [ys, lngs] = [
    lines.flat().map(([lat = 0]) => mercatorY(lat)),
    lines.flat().map(([, lng = 0]) => lng),
  ];
  const [top, bottom, west, east] = [Math.min(...ys), Math.max(...ys), Math.min(...lngs), Math.max(...lngs)];
  const scale = 0.75 * Math.min(width / ((east - west) / 360), height / (bottom - top));
  return {
    center: { lat: latitudeAt((top + bottom) / 2), lng: wrapLng((west + east) / 2) },
    zoom: Math.max(0, Math.min(MAX_ZOOM - 1, Math.log2(scale / WORLD_POINTS))),
  };
}
