export type { Gazetteer } from './gazetteer';
export { mergePlaces, rankVenue } from './rank';
export type { Town } from './town-table';
