import { type Migration, sql } from 'kysely';
import { platform } from './001-platform';
import { accounts } from './002-accounts';
import { events } from './003-events';
import { social } from './004-social';
import { seriesMoves } from './005-series-moves';
import { training } from './006-training';

const script = (text: string): Migration => ({ up: async (db) => void (await sql.raw(text).execute(db)) });

/** Applied in the order of their names. One that has been released never changes: add another. */
export const migrations: Record<string, Migration> = {
  '001-platform': script(platform),
  '002-accounts': script(accounts),
  '003-events': script(events),
  '004-social': script(social),
  '005-series-moves': script(seriesMoves),
  '006-training': script(training),
};
