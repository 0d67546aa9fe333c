import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { endpoints } from './routes';
import { installStarterVenues } from './venues';

export { venueLayer } from './map-layer';
export { timeZoneAt } from './towns';

export const placesModule: Module = { endpoints, personalData, prepare: installStarterVenues };
