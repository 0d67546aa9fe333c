import type { ExpressionSpecification, LayerSpecification, SymbolLayerSpecification } from 'maplibre-gl';
import { FONTS } from '@/ui/tokens';
import type { Palette } from './palette';

const CITY = 300_000;
const isDue: ExpressionSpecification = ['>=', ['zoom'], ['get', 'zoom']];
const isCity: ExpressionSpecification = ['>=', ['get', 'people'], CITY];

const TOWN_NAME = {
  'text-field': ['get', 'name'],
  'text-font': [FONTS.semibold],
  'text-max-width': 8,
  'symbol-sort-key': ['-', 0, ['get', 'people']],
} satisfies SymbolLayerSpecification['layout'];

/** Where names collide, the later layer's stays. */
export function nameLayers(palette: Palette): LayerSpecification[] {
  const halo = { 'text-halo-color': palette.halo, 'text-halo-width': 1, 'text-halo-blur': 1 };
  return [
    {
      id: 'venue-marks',
      type: 'circle',
      source: 'venue-marks',
      minzoom: 9,
      paint: {
        'circle-color': palette.venue,
        'circle-radius': ['interpolate', ['linear'], ['zoom'], 9, 1.5, 13, 3.5],
        'circle-opacity': 0.85,
        'circle-stroke-color': palette.venue,
        'circle-stroke-width': ['interpolate', ['exponential', 2], ['zoom'], 9, 1.5, 17, 300],
        'circle-stroke-opacity': 0.11,
      },
    },
    {
      id: 'districts',
      type: 'symbol',
      source: 'names',
      'source-layer': 'names',
      filter: ['all', isDue, ['get', 'isDistrict']],
      layout: {
        ...TOWN_NAME,
        'text-transform': 'uppercase',
        'text-letter-spacing': 0.12,
        'text-size': ['interpolate', ['linear'], ['zoom'], 9, 9.5, 13, 13],
        'text-padding': 12,
      },
      paint: { 'text-color': palette.town, ...halo },
    },
    {
      id: 'venues',
      type: 'symbol',
      source: 'venue-names',
      minzoom: 11.25,
      layout: {
        'text-field': ['get', 'name'],
        'text-font': [FONTS.semibold],
        'text-size': ['interpolate', ['linear'], ['zoom'], 11.5, 11, 15, 14],
        'text-max-width': 9,
        'text-line-height': 1.1,
        'text-anchor': 'top',
        'text-offset': [0, 0.9],
      },
      paint: { 'text-color': palette.venue, ...halo },
    },
    {
      id: 'towns',
      type: 'symbol',
      source: 'names',
      'source-layer': 'names',
      filter: ['all', isDue, ['!', ['get', 'isDistrict']]],
      layout: {
        ...TOWN_NAME,
        'text-size': [
          'interpolate',
          ['linear'],
          ['zoom'],
          2,
          11,
          6,
          sizeByPeople(11, 12, 16),
          11,
          sizeByPeople(12, 16, 24),
        ],
        'text-padding': 12,
      },
      paint: { 'text-color': ['case', isCity, palette.city, palette.town], ...halo },
    },
  ];
}

function sizeByPeople(village: number, town: number, metropolis: number): ExpressionSpecification {
  return ['interpolate', ['linear'], ['get', 'people'], 5000, village, 200_000, town, 3_000_000, metropolis];
}
