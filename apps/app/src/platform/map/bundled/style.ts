import { BASEMAP } from '@fieldday/gazetteer/basemap';
import { STARTER_VENUES } from '@fieldday/gazetteer/venues';
import type { GeoJSONSourceSpecification, StyleSpecification, VectorSourceSpecification } from 'maplibre-gl';
import { FONTS, type Scheme } from '@/ui/tokens';
import { MAX_ZOOM, toLngLat } from '../camera';
import { groundLayers } from './ground-layers';
import { nameLayers } from './name-layers';
import { PALETTES } from './palette';

/** Absolute addresses. */
export interface BundledFiles {
  /** Holds the unpacked basemap, and ends in a slash. */
  folder: string;
  font: string;
}

/** The map that needs no tile server, for MapLibre on the web and on Android. */
export function bundledStyle(scheme: Scheme, { folder, font }: BundledFiles): StyleSpecification {
  const basemap: VectorSourceSpecification = {
    type: 'vector',
    tiles: [folder + BASEMAP.tiles],
    maxzoom: BASEMAP.maxZoom,
  };
  const venues: GeoJSONSourceSpecification = {
    type: 'geojson',
    data: {
      type: 'FeatureCollection',
      features: STARTER_VENUES.map((venue) => ({
        type: 'Feature',
        properties: { name: venue.name },
        geometry: { type: 'Point', coordinates: toLngLat(venue) },
      })),
    },
  };
  return {
    version: 8,
    'font-faces': { [FONTS.semibold]: [{ url: font, 'unicode-range': ['U+0-FFFF'] }] },
    // Names have sources of their own: Android draws nothing of a source while a font of it is missing.
    sources: {
      ground: basemap,
      names: basemap,
      grid: { type: 'vector', tiles: [folder + BASEMAP.grid], maxzoom: MAX_ZOOM },
      'venue-marks': venues,
      'venue-names': venues,
    },
    layers: [...groundLayers(PALETTES[scheme]), ...nameLayers(PALETTES[scheme])],
  };
}
