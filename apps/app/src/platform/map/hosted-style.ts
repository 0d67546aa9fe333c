import { type LatLng, wrapLng } from '@fieldday/core';
import type { Scheme } from '@/ui/tokens';
import { mercatorY } from './camera';

/** The fields that a style's source shares with a TileJSON document. */
interface TileSet {
  type?: string;
  url?: string;
  tiles?: string[];
  minzoom?: number;
  scheme?: string;
}

const PATIENCE_MS = 8000;

/** OpenFreeMap's light style has a dark sibling. Any other style serves both schemes. */
export function styleUrlFor(styleUrl: string, scheme: Scheme): string {
  return scheme === 'dark' ? styleUrl.replace(/\/styles\/positron(?=\/?($|\?))/, '/styles/dark') : styleUrl;
}

/**
 * Whether the style and one of its tiles can be fetched. MapLibre cannot be asked: it takes a tile that
 * is not found for an empty one, and waits without end for a server that does not answer.
 */
export async function isStyleServed(styleUrl: string, near: LatLng): Promise<boolean> {
  const controller = new AbortController();
  const timer = setTimeout(() => controller.abort(), PATIENCE_MS);

  async function get(url: string): Promise<Response> {
    const response = await fetch(new URL(url, styleUrl).href, { signal: controller.signal });
    if (!response.ok) throw new Error(`${url} answered ${response.status}`);
    return response;
  }

  try {
    const { sources }: { sources: Record<string, TileSet> } = await (await get(styleUrl)).json();
    const source = ['vector', 'raster'].flatMap((kind) =>
      Object.values(sources).filter(({ type }) => type === kind),
    )[0];
    // Another protocol, such as pmtiles://, is the map library's own to fetch.
    if (!source || /^(?!https?:)\w+:/.test(source.url ?? '')) return true;
    const tileSet: TileSet = source.url ? { ...(await (await get(source.url)).json()), ...source } : source;
    const tile = firstTileUrl(tileSet, near);
    if (!tile.includes('{')) await get(tile);
    return true;
  } catch {
    return false;
  } finally {
    clearTimeout(timer);
    controller.abort();
  }
}

function firstTileUrl({ tiles = [], minzoom = 0, scheme }: TileSet, { lat, lng }: LatLng): string {
  const last = 2 ** minzoom - 1;
  const tileAt = (share: number): number => Math.max(0, Math.min(last, Math.floor(share * (last + 1))));
  const y = tileAt(mercatorY(lat));
  return (tiles[0] ?? '')
    .replace('{z}', `${minzoom}`)
    .replace('{x}', `${tileAt(wrapLng(lng) / 360 + 0.5)}`)
    .replace('{y}', `${scheme === 'tms' ? last - y : y}`);
}
