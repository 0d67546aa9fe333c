import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { endpoints } from './routes';
import { installStarterVenues } from './venues';

export { compare } from './imports/compare';
export type { Progress } from './imports/entries';
export { type Prepared, prepareVenues } from './imports/prepare';
export { readEntries } from './imports/read-file';
export { type ImportedVenue, venueCommands } from './imports/store';
export { venueLayer } from './map-layer';
export { searchPlaces } from './search';
export { timeZoneAt, townAt } from './towns';
export { findVenue, venuesAround } from './venues';

export const placesModule: Module = { endpoints, personalData, prepare: installStarterVenues };
