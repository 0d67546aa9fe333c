import type { Sport } from '@fieldday/core';

type VenueRow = [name: string, town: string, lat: number, lng: number, ...sports: Sport[]];

/** Venues by country. */
export type VenueList = Record<string, VenueRow[]>;
