import type { LatLng } from '@fieldday/core';
import type { Gazetteer } from '@fieldday/gazetteer';
import { loadGazetteer } from '@fieldday/gazetteer/server';
import tzLookup from '@photostructure/tz-lookup';

let loaded: Gazetteer | undefined;

export function gazetteer(): Gazetteer {
  loaded ??= loadGazetteer();
  return loaded;
}

/** Both are empty far from any town. */
export function townAt(point: LatLng): { city: string; country: string } {
  const town = gazetteer().nearestTown(point);
  return { city: town?.name ?? '', country: town?.country ?? '' };
}

export const timeZoneAt = ({ lat, lng }: LatLng): string => tzLookup(lat, lng);
