import { finished } from 'node:stream/promises';
import type { LatLng } from '@fieldday/core';
import { Parser } from 'htmlparser2';
import { OSMTransform } from 'osm-pbf-parser-node';
import { SetupError } from '../../../platform/config';
import { TAG_KEYS, type Tags } from './osm-tags';

export interface OsmElement {
  type: 'node' | 'way' | 'relation';
  id: number;
  tags?: Tags;
  /** A node's position, or the centre that Overpass worked out. */
  lat?: number;
  lon?: number;
  refs?: number[];
  members?: { type: string; ref: number; role: string }[];
}

/** Turns a file's bytes into its elements, some thousands at a time. */
export type OsmFormat = (bytes: AsyncIterable<Buffer>, withTags: boolean) => AsyncIterable<OsmElement[]>;

export const positionOf = ({ lat, lon }: OsmElement): LatLng | undefined =>
  lat === undefined || lon === undefined ? undefined : { lat, lng: lon };

const damaged = (detail: string): SetupError =>
  new SetupError(
    `This extract is damaged or cut short (${detail}). Download it again, or rewrite it with "osmium cat".`,
  );

export const pbfElements: OsmFormat = async function* (bytes, withTags) {
  const parser = new OSMTransform({
    withTags: withTags && { node: TAG_KEYS, way: TAG_KEYS, relation: TAG_KEYS },
  });
  try {
    // Not piped: the parser throws from `write`, which in a pipe would end the process.
    for await (const chunk of bytes) {
      parser.write(chunk);
      for (let block = parser.read(); block; block = parser.read()) {
        if (block[0]?.required_features?.includes('HistoricalInformation'))
          throw new SetupError(
            'This extract holds past versions. Take the present ones with "osmium time-filter".',
          );
        yield block;
      }
    }
    await finished(parser.end().resume());
  } catch (error) {
    throw error instanceof SetupError ? error : damaged((error as Error).message);
  }
};

export const xmlElements: OsmFormat = async function* (bytes) {
  const ready: OsmElement[] = [];
  let open: Required<Omit<OsmElement, 'lat' | 'lon'>> | undefined;
  let whole = false;
  const parser = new Parser(
    {
      onopentag(name, { id, lat, lon, k, v, type = '', ref, role = '', action, visible }) {
        const position = lat && lon ? { lat: Number(lat), lon: Number(lon) } : {};
        if (name === 'node' || name === 'way' || name === 'relation') {
          const deleted = action === 'delete' || visible === 'false';
          open = deleted
            ? undefined
            : { type: name, id: Number(id), tags: {}, refs: [], members: [], ...position };
        } else if (!open) return;
        else if (name === 'tag' && k) open.tags[k] = v;
        else if (name === 'nd') open.refs.push(Number(ref));
        else if (name === 'member') open.members.push({ type, ref: Number(ref), role });
        else if (name === 'center') Object.assign(open, position);
      },
      onclosetag(name) {
        if (name === 'osm') whole = true;
        if (name !== open?.type) return;
        ready.push(open);
        open = undefined;
      },
    },
    { xmlMode: true },
  );
  const decoder = new TextDecoder();
  for await (const chunk of bytes) {
    parser.write(decoder.decode(chunk, { stream: true }));
    yield ready.splice(0);
  }
  if (!whole) throw damaged('it has no </osm>');
};
