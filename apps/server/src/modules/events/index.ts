import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { remindPlayers } from './reminders';
import { endpoints } from './routes';

export { loadEvents, playedWith } from './lists';
export { eventLayer } from './map-layer';
export { reportableEvents, withdrawFromEvents } from './removal';
export { partWays } from './seats';

export const eventsModule: Module = { endpoints, jobs: [remindPlayers], personalData };
