import { type Refusable, refusable } from '../../platform/refusals';
import { type RosterFile, readRoster, type Upload } from './files/read';

// Work that grows with the length of a roster, and so stays off the event loop.

export { planImport } from './files/plan';

export const read = (upload: Upload): Promise<Refusable<RosterFile>> => refusable(() => readRoster(upload));
