import { EARTH_RADIUS_M } from '@fieldday/core';
import type { FeatureCollection, Position } from 'geojson';
import { COLORS, type Scheme } from '@/ui/tokens';
import type { MapViewProps } from './types';

const CORNERS = 128;
const RADIANS = Math.PI / 180;

export function circleStroke(scheme: Scheme): { color: string; width: number; dashes: [number, number] } {
  return { color: scheme === 'dark' ? COLORS.dark.quiet : COLORS.light.edge, width: 1.5, dashes: [6, 5] };
}

/** For MapLibre, which measures dashes in line widths. */
export function circlePaint(scheme: Scheme): {
  'line-color': string;
  'line-width': number;
  'line-dasharray': number[];
} {
  const { color, width, dashes } = circleStroke(scheme);
  return {
    'line-color': color,
    'line-width': width,
    'line-dasharray': dashes.map((length) => length / width),
  };
}

/** Longitudes run on past ±180, so that the line stays whole across the meridian. */
export function circleOutline(circle: MapViewProps['circle']): FeatureCollection {
  if (!circle) return { type: 'FeatureCollection', features: [] };
  const lat = circle.center.lat * RADIANS;
  const angle = circle.radiusM / EARTH_RADIUS_M;
  const coordinates = Array.from({ length: CORNERS + 1 }, (_, corner): Position => {
    const bearing = (2 * Math.PI * corner) / CORNERS;
    const sinLat = Math.sin(lat) * Math.cos(angle) + Math.cos(lat) * Math.sin(angle) * Math.cos(bearing);
    const east = Math.atan2(
      Math.sin(bearing) * Math.sin(angle) * Math.cos(lat),
      Math.cos(angle) - Math.sin(lat) * sinLat,
    );
    return [circle.center.lng + east / RADIANS, Math.asin(sinLat) / RADIANS];
  });
  return {
    type: 'FeatureCollection',
    features: [{ type: 'Feature', properties: {}, geometry: { type: 'LineString', coordinates } }],
  };
}
