import type { Tx } from '../../platform/context';

/** The lock keeps other requests from adding rows for this person while `eraseTheRest` clears them. */
export async function deleteUser(tx: Tx, userId: string, eraseTheRest: () => Promise<void>): Promise<void> {
  const user = await tx.db
    .selectFrom('users')
    .select('id')
    .where('id', '=', userId)
    .forUpdate()
    .executeTakeFirst();
  if (!user) return;
  await eraseTheRest();
  await tx.db.deleteFrom('users').where('id', '=', userId).execute();
}
