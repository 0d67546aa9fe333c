import { parseArgs } from 'node:util';
import { findPostgres } from '../scripts/postgres.mjs';
import type { DatabaseKind } from './stage';

/** More would run the writers into the server's hourly limits. */
const MAX_FAULTS = 150;

export interface Options {
  databases: DatabaseKind[];
  /** Undefined for a short run, with one of each kind. */
  count: number | undefined;
  seed: string;
}

export function readOptions(): Options {
  const { values } = parseArgs({
    options: {
      database: { type: 'string' },
      faults: { type: 'string', default: '105' },
      seed: { type: 'string', default: '1' },
      short: { type: 'boolean', default: false },
    },
  });
  const { database, seed, short } = values;
  if (database !== undefined && database !== 'postgres' && database !== 'embedded')
    throw new Error('--database takes postgres or embedded.');
  const count = Number(values.faults);
  if (!Number.isInteger(count) || count < 1 || count > MAX_FAULTS)
    throw new Error(`--faults takes a whole number from 1 to ${MAX_FAULTS}.`);
  const usual: DatabaseKind[] = short ? [findPostgres() ? 'postgres' : 'embedded'] : ['postgres', 'embedded'];
  return { databases: database ? [database] : usual, count: short ? undefined : count, seed };
}
