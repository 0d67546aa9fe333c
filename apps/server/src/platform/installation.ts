import type { Kysely } from 'kysely';
import { type Mode, SetupError } from './config';
import type { DB } from './db/tables.generated';
import { randomToken } from './signer';

/** The signing secret, made at the first start and shared by every process on this database. */
export async function installationSecret(db: Kysely<DB>, mode: Mode): Promise<string> {
  await db
    .insertInto('installation')
    .values({ secret: randomToken(), demo: mode === 'demo' })
    .onConflict((conflict) => conflict.doNothing())
    .execute();
  const { secret, demo } = await db.selectFrom('installation').selectAll().executeTakeFirstOrThrow();
  if (demo && mode === 'serve') {
    throw new SetupError(
      'This is a demo database, whose passwords are public. Serve from another DATA_DIR or DATABASE_URL.',
    );
  }
  if (!demo && mode === 'demo')
    throw new SetupError('This database holds real data. Run the demo with another DATA_DIR.');
  return secret;
}
