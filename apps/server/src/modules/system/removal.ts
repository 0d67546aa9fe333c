import { sql } from 'kysely';
import { transact } from '../../platform/context';
import { BACKUP_UNDER_WAY } from '../../platform/db/session';
import { removeStored } from '../../platform/storage';

const later = { ...removeStored, delaySec: 60 };

/** A running backup still needs the files of the rows that it saw. */
export const removeStoredBetweenBackups: typeof removeStored = {
  ...removeStored,
  async run(ctx, payload) {
    const { rows } = await sql.raw(BACKUP_UNDER_WAY).execute(ctx.db);
    if (rows.length === 0) await removeStored.run(ctx, payload);
    else await transact(ctx, (tx) => tx.jobs.enqueue(tx, later, payload));
  },
};
