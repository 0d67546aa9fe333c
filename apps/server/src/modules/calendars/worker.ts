import { type Refusable, refusable } from '../../platform/refusals';
import { type FixtureFile, type Reading, readFixtureFile } from './fixtures/read';

export { writeCalendar } from '../../platform/icalendar';

export const readFixtures = (file: FixtureFile): Promise<Refusable<Reading>> =>
  refusable(() => readFixtureFile(file));
