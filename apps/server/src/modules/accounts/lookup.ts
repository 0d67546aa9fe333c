import type { Kysely } from 'kysely';
import { validate as isUuid } from 'uuid';
import { SetupError } from '../../platform/config';
import type { Tx } from '../../platform/context';
import type { DB } from '../../platform/db/tables.generated';

/** The id, if it is an account's. That account can't be deleted until the transaction ends. */
export async function keepAccount({ db }: Tx, id: string): Promise<string | undefined> {
  if (!isUuid(id)) return undefined;
  const user = await db
    .selectFrom('users')
    .select('id')
    .where('id', '=', id)
    .forKeyShare()
    .executeTakeFirst();
  return user?.id;
}

/** The account that an operator names: by its id, or by an address that its owner has proven. */
export async function provenAccount(db: Kysely<DB>, name: string): Promise<string> {
  const wanted = name.trim().toLowerCase();
  const byId = isUuid(wanted);
  const user = await db
    .selectFrom('users')
    .select(['id', 'emailVerifiedAt'])
    .where(byId ? 'id' : 'email', '=', wanted)
    .executeTakeFirst();
  if (!user) throw new SetupError(`No account has the ${byId ? 'id' : 'address'} ${wanted}.`);
  if (!byId && !user.emailVerifiedAt)
    throw new SetupError(
      `${wanted} is not verified yet. Its owner has to open the mailed link first, or give you the account id from About Fieldday.`,
    );
  return user.id;
}
