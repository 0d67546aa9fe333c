import { ApiError } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { KNOWN_MIGRATIONS } from '../../platform/db/schema';
import { within } from '../../platform/within';

const PATIENCE_MS = 2000;

const notReady = (reason: string): ApiError => new ApiError(503, 'not_ready', reason);

export async function checkReadiness({ db }: Ctx): Promise<void> {
  const unknown = sql`select from kysely_migration where name <> all(${KNOWN_MIGRATIONS}::text[])`;
  const { rows } = await within(PATIENCE_MS, unknown.execute(db)).catch(() => {
    throw notReady("The database doesn't answer.");
  });
  if (rows.length > 0) throw notReady('A newer Fieldday has migrated the database.');
}
