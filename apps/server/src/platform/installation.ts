import type { Kysely } from 'kysely';
import { type Config, SetupError } from './config';
import type { DB } from './db/tables.generated';
import type { Log } from './log';
import { canUnseal, isUnderFirstKey, seal, unseal } from './sealing';
import { randomToken } from './signer';

export const SIGNING_KEY = 'signing key';

export const keyMissing = (): SetupError =>
  new SetupError(
    'ENCRYPTION_KEY: lacks a key that this database was encrypted with. Add it, or if it is lost for good, see "fieldday keys replace --help".',
  );

/** The signing secret, made at the first start and shared by every process on this database. */
export async function installationSecret(
  db: Kysely<DB>,
  { mode, encryptionKeys: keys }: Config,
  log: Log,
): Promise<string> {
  await db
    .insertInto('installation')
    .values({ secret: await seal(keys, SIGNING_KEY, randomToken()), demo: mode === 'demo' })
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
  if (!canUnseal(keys, secret)) throw keyMissing();
  if (!isUnderFirstKey(keys, secret))
    log.warn('The stored secrets are not under the first ENCRYPTION_KEY yet. Run "fieldday keys encrypt".');
  if (keys.length === 0 && mode === 'serve')
    log.warn('Without ENCRYPTION_KEY, a copy of the database holds the signing key and second factors.');
  return unseal(keys, SIGNING_KEY, secret);
}
