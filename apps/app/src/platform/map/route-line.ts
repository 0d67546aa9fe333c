import type { FeatureCollection } from 'geojson';
import type { MapViewProps } from './types';

type Route = MapViewProps['route'];

export const ROUTE_WIDTH = 4;

export const ROUTE_LAYOUT = { 'line-join': 'round', 'line-cap': 'round' } as const;

export const ROUTE_PAINT = { 'line-color': ['get', 'color'] as ['get', string], 'line-width': ROUTE_WIDTH };

export function routeShape(route: Route): FeatureCollection {
  const coordinates = route?.lines.map((line) => line.map(([lat = 0, lng = 0]) => [lng, lat])) ?? [];
  const geometry = { type: 'MultiLineString' as const, coordinates };
  return {
    type: 'FeatureCollection',
    features: route ? [{ type: 'Feature', properties: { color: route.color }, geometry }] : [],
  };
}
