import type { Kysely } from 'kysely';
import { SetupError } from '../../platform/config';
import type { DB } from '../../platform/db/tables.generated';
import { broadcastGap } from '../../platform/realtime/bus';
import { provenAccount } from './lookup';

// What an operator can do for an account that is stolen or locked.

/** Everyone, without an account. */
export async function signOut(db: Kysely<DB>, { account }: { account: string | undefined }): Promise<string> {
  let ending = db.deleteFrom('sessions');
  if (account !== undefined) ending = ending.where('userId', '=', await provenAccount(db, account));
  const { numDeletedRows } = await ending.executeTakeFirstOrThrow();
  await broadcastGap(db);
  return `Devices signed out: ${numDeletedRows}.`;
}

export async function removeSecondFactor(db: Kysely<DB>, account: string): Promise<string> {
  const removed = await db
    .deleteFrom('secondFactors')
    .where('userId', '=', await provenAccount(db, account))
    .where('pendingFor', 'is', null)
    .returning('userId')
    .executeTakeFirst();
  if (!removed) throw new SetupError(`${account} has no second factor.`);
  return `${account} no longer has a second factor. ${await signOut(db, { account })}`;
}
