import { EARTH_RADIUS_M } from '@fieldday/core';
import type { ExpressionSpecification, LayerSpecification } from 'maplibre-gl';
import { MAX_ZOOM } from '../camera';
import type { Palette } from './palette';

const METRES_PER_POINT_AT_ZOOM_0 = (2 * Math.PI * EARTH_RADIUS_M) / 512;
/** The glow has all but faded at half its radius, so it is drawn well past the town's edge. */
const GLOW_SPREAD = 2.1;

function reachInPoints(zoom: number, spread: number): ExpressionSpecification {
  return ['*', ['get', 'reach'], (spread * 2 ** zoom) / METRES_PER_POINT_AT_ZOOM_0];
}

/** The glow rises in steps, like the contours of a hill: close up, a smooth one would have no shape. */
function terraces({ land, glow: colors }: Palette): ExpressionSpecification {
  const stops = colors.flatMap((color, step) => {
    const density = 0.05 + 0.9 * (step / (colors.length - 1)) ** 1.2;
    return [density - 0.012, colors[step - 1] ?? land, density, color];
  });
  return ['interpolate', ['linear'], ['heatmap-density'], ...stops];
}

/** Land, the light of towns, the grid, and then the sea, which cuts both off at the coast. */
export function groundLayers(palette: Palette): LayerSpecification[] {
  return [
    { id: 'land', type: 'background', paint: { 'background-color': palette.land } },
    {
      id: 'glow',
      type: 'heatmap',
      source: 'ground',
      'source-layer': 'lights',
      minzoom: 5,
      paint: {
        'heatmap-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          5,
          reachInPoints(5, GLOW_SPREAD),
          MAX_ZOOM,
          reachInPoints(MAX_ZOOM, GLOW_SPREAD),
        ],
        'heatmap-weight': 0.6,
        'heatmap-color': terraces(palette),
        'heatmap-opacity': ['interpolate', ['linear'], ['zoom'], 5, 0, 7, 1, 13, 1, 16, 0.6],
      },
    },
    {
      id: 'sparks',
      type: 'circle',
      source: 'ground',
      'source-layer': 'lights',
      maxzoom: 8.5,
      paint: {
        'circle-color': palette.spark,
        'circle-blur': 1,
        'circle-radius': [
          'interpolate',
          ['exponential', 2],
          ['zoom'],
          0,
          ['+', 0.9, reachInPoints(0, 4)],
          4,
          ['+', 0.9, reachInPoints(4, 1.6)],
          9,
          ['+', 0.9, reachInPoints(9, 1.2)],
        ],
        'circle-opacity': ['interpolate', ['linear'], ['zoom'], 0, 0.35, 5, 0.35, 7, 0.22, 8.5, 0],
      },
    },
    {
      id: 'grid',
      type: 'line',
      source: 'grid',
      'source-layer': 'grid',
      minzoom: 6,
      paint: {
        'line-color': palette.grid,
        'line-opacity': [
          'interpolate',
          ['linear'],
          ['zoom'],
          6,
          0,
          9,
          ['case', ['get', 'isMajor'], 0.11, 0.045],
        ],
      },
    },
    {
      id: 'sea',
      type: 'fill',
      source: 'ground',
      'source-layer': 'sea',
      paint: {
        'fill-color': palette.sea,
        // The coast is right to a kilometre or so, and should claim no more from close up.
        // Never quite opaque: MapLibre draws opaque fills first, and the glow would cover it.
        'fill-opacity': ['interpolate', ['linear'], ['zoom'], 11.5, 0.99, 15, 0.4],
        'fill-antialias': false,
      },
    },
    {
      id: 'coast',
      type: 'line',
      source: 'ground',
      'source-layer': 'sea',
      maxzoom: 14,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.coast,
        'line-width': ['interpolate', ['linear'], ['zoom'], 0, 0.5, 8, 1.2],
        'line-opacity': ['interpolate', ['linear'], ['zoom'], 12, 1, 14, 0],
      },
    },
    {
      id: 'borders',
      type: 'line',
      source: 'ground',
      'source-layer': 'borders',
      maxzoom: 13,
      layout: { 'line-join': 'round' },
      paint: {
        'line-color': palette.border,
        'line-width': ['interpolate', ['linear'], ['zoom'], 0, 0.4, 8, 1.4],
      },
    },
  ];
}
