import { createReadStream } from 'node:fs';
import type { LatLng } from '@fieldday/core';
import { type Entry, type Progress, requireRoom } from './entries';
import { type OsmElement, type OsmFormat, positionOf } from './osm-elements';
import { type Tagged, venueTagged } from './osm-tags';
import { centreOf } from './positions';

type Pass = (step: string, withTags: boolean, visit: (element: OsmElement) => void) => Promise<void>;

interface Outline {
  venue: Tagged;
  nodes: number[];
  ways: number[];
}

function outlineOf(venue: Tagged, { refs = [], members = [] }: OsmElement): Outline {
  const outer = (type: string): number[] =>
    members.filter((member) => member.type === type && member.role !== 'inner').map(({ ref }) => ref);
  return { venue, nodes: refs.concat(outer('node')), ways: outer('way') };
}

async function addNodesOfWays(outlines: Outline[], pass: Pass): Promise<void> {
  const nodesOf = new Map<number, number[]>(outlines.flatMap(({ ways }) => ways).map((id) => [id, []]));
  if (nodesOf.size === 0) return;
  await pass('Tracing outlines', false, ({ type, id, refs = [] }) => {
    if (type === 'way' && nodesOf.has(id)) nodesOf.set(id, refs);
  });
  for (const outline of outlines)
    outline.nodes = outline.nodes.concat(outline.ways.flatMap((id) => nodesOf.get(id) ?? []));
}

/** Sorted arrays, since a Map would take several times the memory, and holds only 16 million. */
async function locateNodes(outlines: Outline[], pass: Pass): Promise<(id: number) => LatLng | undefined> {
  const ids = Float64Array.from(outlines.flatMap(({ nodes }) => nodes)).sort();
  const degrees = new Float64Array(ids.length * 2).fill(Number.NaN);
  function slotOf(id: number): number {
    let [low, high] = [0, ids.length];
    while (low < high) {
      const middle = (low + high) >>> 1;
      if ((ids[middle] as number) < id) low = middle + 1;
      else high = middle;
    }
    return ids[low] === id ? low * 2 : -1;
  }
  if (ids.length > 0) {
    await pass('Placing venues', false, ({ type, id, lat, lon }) => {
      const slot = type === 'node' ? slotOf(id) : -1;
      if (slot >= 0) degrees.set([lat ?? Number.NaN, lon ?? Number.NaN], slot);
    });
  }
  return (id) => {
    const slot = slotOf(id);
    const point = { lat: degrees[slot] as number, lng: degrees[slot + 1] as number };
    return Number.isNaN(point.lat) ? undefined : point;
  };
}

/** Reads the file up to three times, so that memory grows with its venues and not with its size. */
export async function readOsm(
  file: string,
  size: number,
  format: OsmFormat,
  progress: Progress,
): Promise<Entry[]> {
  const pass: Pass = async (step, withTags, visit) => {
    const bytes = createReadStream(file);
    for await (const elements of format(bytes, withTags)) {
      elements.forEach(visit);
      progress(step, bytes.bytesRead, size);
    }
  };

  const entries: Entry[] = [];
  const outlines: Outline[] = [];
  let count = 0;
  await pass('Finding venues', true, (element) => {
    const venue = element.tags && venueTagged(`${element.type}/${element.id}`, element.tags);
    if (!venue) return;
    if ('leftOut' in venue) return void entries.push(venue);
    requireRoom(++count);
    const position = positionOf(element);
    if (position) entries.push({ ...venue, ...position });
    else outlines.push(outlineOf(venue, element));
  });

  await addNodesOfWays(outlines, pass);
  const locate = await locateNodes(outlines, pass);
  for (const { venue, nodes } of outlines) {
    const centre = centreOf(nodes.flatMap((id) => locate(id) ?? []));
    entries.push(
      centre ? { ...venue, ...centre } : { at: venue.at, refused: 'None of its points is in the extract.' },
    );
  }
  return entries;
}
