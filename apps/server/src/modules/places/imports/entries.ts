import type { LatLng, Sport } from '@fieldday/core';
import { SetupError } from '../../../platform/config';

const MAX_VENUES = 500_000;

/** A venue as its file gives it, not yet checked. */
export interface Listing extends LatLng {
  /** Where in the file, for messages: "Line 7", "Feature 3" or "way/42". */
  at: string;
  /** Empty where the file has none. */
  name: string;
  /** What to call it then: "Tennis court". */
  kind?: string | undefined;
  sports: Sport[];
  osmId?: string;
  /** The publisher's own id. */
  ownId?: string;
  city?: string;
  country?: string;
  /** In a file that was put together from several sources. */
  origin?: string;
  credit?: string;
  unknownSports?: string[];
}

/** A mistake, which the operator can put right. */
export interface Refusal {
  at: string;
  refused: string;
  origin?: string;
}

/** Sound data, but no place for the public to play. */
export interface Omission {
  leftOut: string;
  origin?: string;
}

export type Entry = Listing | Refusal | Omission;

export type Progress = (step: string, done: number, total: number) => void;

export function requireRoom(count: number): void {
  if (count > MAX_VENUES)
    throw new SetupError(
      `A file can have at most ${MAX_VENUES.toLocaleString('en')} venues. Split it by region.`,
    );
}
