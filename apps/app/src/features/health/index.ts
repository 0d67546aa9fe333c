export { HealthBanner } from './banner';
export { HealthSettings } from './health-settings';
export { HealthSummary } from './summary';
export { connectHealth, syncQuietly, writeToHealth } from './sync';
