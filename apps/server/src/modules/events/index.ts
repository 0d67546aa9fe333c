import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { eventLayer } from './map-layer';
export { partWays } from './seats';

export const eventsModule: Module = { endpoints, personalData };
