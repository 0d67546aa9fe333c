import type { MapFilter } from '@fieldday/core';
import type { Expression } from 'kysely';
import type { Ctx } from './context';

export interface PinCandidate {
  id: string;
  lat: number;
  lng: number;
  /** `map_cell(lat, lng)`, stored and indexed. */
  cell: number;
  /** Orders pins at one spot: the sooner first. */
  startsAt: Date | null;
}

/** One kind of pin. The map module does the area, the limit and the clusters for all of them together. */
export interface MapLayer<Item> {
  /** Everything of this kind that the viewer may see and the filter lets through, anywhere. */
  candidates(ctx: Ctx, viewerId: string, filter: MapFilter): Expression<PinCandidate>;
  load(ctx: Ctx, viewerId: string, ids: string[]): Promise<Item[]>;
}
