import { GeoJSONVT } from '@maplibre/geojson-vt';
import { fromGeojsonVt, type Feature as TileFeature } from '@maplibre/vt-pbf';
import { zipSync } from 'fflate';
import type { Feature, GeoJSON } from 'geojson';
import { BASEMAP } from '../src/basemap';
import type { SourceTown } from './geonames';
import { readLand, seaAround } from './land';
import { townLights, townNames } from './town-marks';

const EXTENT = 8192;
/** Outlines run this far past a tile's edge, so that no stroke shows along it. */
const BUFFER = 64;
const GRID_LINES = 16;
const MAJOR_EVERY = 4;
/** A fixed date keeps the archive the same from build to build, and so in the phone's cache. */
const ARCHIVE_DATE = '2000-01-01T00:00:00';

type Cutter = (z: number, x: number, y: number) => TileFeature[];

/** Every tile is there, also the empty ones, so that the map never asks for a missing file. */
export function buildBasemap(towns: SourceTown[]): Uint8Array {
  const outlines = readLand();
  const land = cutter(outlines.land, 2 * BUFFER);
  const borders = cutter(outlines.borders, BUFFER);
  const files: Record<string, Uint8Array> = { [BASEMAP.grid]: encode({ grid: gridLines() }) };

  for (let z = 0; z <= BASEMAP.maxZoom; z++) {
    const lights = cutter(collection(townLights(towns, z)), 0);
    const names = cutter(collection(townNames(towns, z)), 0);
    for (let x = 0; x < 2 ** z; x++) {
      for (let y = 0; y < 2 ** z; y++) {
        const name = BASEMAP.tiles.replace('{z}', `${z}`).replace('{x}', `${x}`).replace('{y}', `${y}`);
        files[name] = encode({
          sea: seaAround(land(z, x, y), EXTENT, BUFFER),
          borders: borders(z, x, y),
          lights: lights(z, x, y),
          names: names(z, x, y),
        });
      }
    }
  }
  // Stored as they are: an app package is compressed anyway, and inflating is slow on a phone.
  return zipSync(files, { level: 0, mtime: ARCHIVE_DATE });
}

function collection(features: Feature[]): GeoJSON {
  return { type: 'FeatureCollection', features };
}

function cutter(data: GeoJSON, buffer: number): Cutter {
  const index = new GeoJSONVT(data, { maxZoom: BASEMAP.maxZoom, extent: EXTENT, tolerance: 6, buffer });
  return (z, x, y) => index.getTile(z, x, y)?.features ?? [];
}

function encode(layers: Record<string, TileFeature[]>): Uint8Array {
  const filled = Object.entries(layers).filter(([, features]) => features.length > 0);
  const tile = Object.fromEntries(filled.map(([name, features]) => [name, { features }]));
  return fromGeojsonVt(tile, { version: 2, extent: EXTENT });
}

function gridLines(): TileFeature[] {
  return Array.from({ length: GRID_LINES }, (_, line) => {
    // Half a cell in, as a line on the tile's edge would be cut down its length.
    const at = ((line + 0.5) * EXTENT) / GRID_LINES;
    return {
      type: 2,
      tags: { isMajor: line % MAJOR_EVERY === 0 },
      geometry: [
        [
          [at, 0],
          [at, EXTENT],
        ],
        [
          [0, at],
          [EXTENT, at],
        ],
      ],
    };
  });
}
