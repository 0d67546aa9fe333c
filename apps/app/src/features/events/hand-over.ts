import type { LatLng, Level, Sport } from '@fieldday/core';
import { create } from 'zustand';
import type { ChosenPlace } from '@/features/places';

interface HandOver {
  /** From the map to the form: where the person was looking, and a venue if they chose one. */
  near?: LatLng | undefined;
  venue?: ChosenPlace | undefined;
  /** From a demand to the form: the game that people wish for. Its start is a time at the place. */
  wished?: { sport: Sport; level: Level; start: string } | undefined;
  /** From the form to the map: an event to bring into view. */
  saved?: LatLng | undefined;
}

/** Kept out of the address, which would put coordinates into the browser's history. */
export const useHandOver = create<HandOver>(() => ({}));
