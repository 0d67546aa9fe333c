import type { LatLng } from '@fieldday/core';
import { create } from 'zustand';
import { currentLocation } from '@/platform/location';

/** Held in memory only. */
export const useMyLocation = create<{ location?: LatLng | undefined }>(() => ({}));

export async function locateMe(options: { ask: boolean }): Promise<LatLng | undefined> {
  const location = await currentLocation(options);
  useMyLocation.setState({ location });
  return location;
}
