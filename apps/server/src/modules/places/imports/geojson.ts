import type { LatLng } from '@fieldday/core';
import { z } from 'zod';
import { SetupError } from '../../../platform/config';
import { type Entry, requireRoom } from './entries';
import { type Columns, columnsOf, entryOf, rowOf } from './fields';
import { venueTagged } from './osm-tags';
import { centreOf } from './positions';

const optionalText = z.string().optional().catch(undefined);

const collection = z.object({
  features: z.array(z.unknown()),
  crs: z
    .object({ properties: z.object({ name: z.string() }) })
    .optional()
    .catch(undefined),
  attribution: optionalText,
  copyright: optionalText,
});

const shape = z.object({ coordinates: z.array(z.unknown()).optional() });

const feature = z.object({
  id: z.unknown().optional(),
  properties: z.record(z.string(), z.unknown()).nullish(),
  geometry: shape.extend({ geometries: z.array(shape).optional() }).nullish(),
});

/** A collection, a list of features, one feature, or one on each line. */
function collectionIn(text: string): z.output<typeof collection> {
  let json: unknown;
  try {
    json = JSON.parse(text);
  } catch (error) {
    try {
      const lines = text.replaceAll('\u001e', '').split('\n');
      json = lines.filter((line) => line.trim()).map((line) => JSON.parse(line));
    } catch {
      throw new SetupError(`This file isn't valid JSON, and may be cut short: ${(error as Error).message}`);
    }
  }
  const isFeature = feature.safeParse(json).data?.geometry !== undefined;
  const { data } = collection.safeParse(
    isFeature || Array.isArray(json) ? { features: [json].flat() } : json,
  );
  if (!data) throw new SetupError("This JSON file isn't GeoJSON: it has no list of “features”.");
  const system = data.crs?.properties.name;
  if (system && !/CRS:?84|4326|4258|4269/i.test(system))
    throw new SetupError(`This file's positions are in ${system}. Convert them to WGS 84 (EPSG:4326).`);
  return data;
}

const cellOf = (value: unknown): string =>
  [value]
    .flat()
    .filter((item) => typeof item === 'string' || typeof item === 'number')
    .join(';');

/** A MultiPolygon's depth. */
const MAX_NESTING = 4;

function pointsIn(coordinates: unknown, depth = 1): LatLng[] {
  if (Array.isArray(coordinates) && Array.isArray(coordinates[0]) && depth < MAX_NESTING)
    return coordinates.flatMap((part) => pointsIn(part, depth + 1));
  const [lng = Number.NaN, lat = Number.NaN] = [coordinates]
    .flat()
    .map((value) => Number(cellOf(value).trim() || Number.NaN));
  return [{ lat, lng }];
}

function positionOf(geometry: z.output<typeof feature>['geometry']): LatLng | string {
  const parts = geometry?.geometries ?? [geometry];
  const points = parts.flatMap((part) => (part?.coordinates?.length ? pointsIn(part.coordinates) : []));
  if (points.some(({ lat, lng }) => Number.isNaN(lat + lng)))
    return "Its coordinates aren't pairs of numbers.";
  return centreOf(points) ?? 'It has no geometry.';
}

/** As Overpass Turbo and `osmium export -a type,id` write it. */
function osmIdOf(id: unknown, tags: Record<string, string>): string | undefined {
  return [cellOf(id), tags['@id'], `${tags['@type']}/${tags['@id']}`].find((text) =>
    /^(node|way|relation)\/\d+$/.test(text ?? ''),
  );
}

export function readGeoJson(text: string): Entry[] {
  const { features, attribution, copyright } = collectionIn(text);
  requireRoom(features.length);
  const known = new Map<string, Columns>();
  function columnsFor(headings: string[]): Columns {
    const columns = known.get(headings.join()) ?? columnsOf(headings);
    known.set(headings.join(), columns);
    return columns;
  }

  return features.map((item, index): Entry => {
    const at = `Feature ${index + 1}`;
    const { data } = feature.safeParse(item);
    if (!data) return { at, refused: "This isn't a GeoJSON feature." };
    const tags = Object.fromEntries(
      Object.entries(data.properties ?? {}).map(([key, value]) => [key, cellOf(value)]),
    );
    const position = positionOf(data.geometry);

    const osmId = osmIdOf(data.id, tags);
    const tagged = osmId && venueTagged(osmId, tags);
    if (tagged && 'leftOut' in tagged) return tagged;
    if (tagged)
      return typeof position === 'string' ? { at, refused: position } : { ...tagged, ...position, at };
    if (osmId && Object.keys(tags).some((key) => /^(leisure|amenity|building|highway|shop)$/.test(key)))
      return { leftOut: 'not places to play' };

    const values = { attribution: attribution ?? copyright ?? '', id: cellOf(data.id), ...tags };
    const entry = entryOf(at, rowOf(columnsFor(Object.keys(values)), Object.values(values)), position);
    return osmId && 'name' in entry ? { ...entry, osmId } : entry;
  });
}
