import { type Kysely, type RawBuilder, sql } from 'kysely';
import { SetupError } from '../../platform/config';
import type { Ctx, Tx } from '../../platform/context';
import type { DB } from '../../platform/db/tables.generated';
import type { Reportable } from '../../platform/reportable';
import { deleteMedia } from '../media';
import { endAllSessions } from './sessions';
import { visibleTo } from './visibility';

/** A role given by address goes only to someone who has proven that address. */
export async function setModerator(db: Kysely<DB>, address: string, isModerator: boolean): Promise<string> {
  const email = address.trim().toLowerCase();
  const user = await db
    .selectFrom('users')
    .select(['id', 'emailVerifiedAt'])
    .where('email', '=', email)
    .executeTakeFirst();
  if (!user) throw new SetupError(`No account has the address ${email}.`);
  if (isModerator && !user.emailVerifiedAt)
    throw new SetupError(
      `${email} is not verified yet. Its owner has to open the mailed link first, which needs SMTP_URL under serve.`,
    );
  await db.updateTable('users').set({ isModerator }).where('id', '=', user.id).execute();
  return `${email} is ${isModerator ? 'now' : 'no longer'} a moderator.`;
}

export async function moderatorIds({ db }: Ctx): Promise<string[]> {
  const rows = await db.selectFrom('users').select('id').where(sql<boolean>`is_moderator`).execute();
  return rows.map(({ id }) => id);
}

/** A suspended person is signed out and hidden from everyone. True when that changed anything. */
export async function setSuspended(tx: Tx, userId: string, suspended: boolean): Promise<boolean> {
  const changed = await tx.db
    .updateTable('users')
    .set({ suspendedAt: suspended ? tx.now : null })
    .where('id', '=', userId)
    .where('suspendedAt', suspended ? 'is' : 'is not', null)
    .returning('id')
    .executeTakeFirst();
  if (suspended) await endAllSessions(tx, userId);
  return changed !== undefined;
}

export const isSuspended = (column: string): RawBuilder<boolean> =>
  sql`exists (select from users s where s.id = ${sql.ref(column)} and s.suspended_at is not null)`;

/** Removing a profile takes away its words and picture, and leaves the account. */
export const reportableProfiles: Reportable = {
  async inspect({ db }, reporterId, id) {
    const row = await db
      .selectFrom('profiles')
      .select(['displayName', 'bio'])
      .where('userId', '=', id)
      .where(visibleTo(reporterId, 'userId'))
      .executeTakeFirst();
    return row && { authorId: id, text: `${row.displayName}\n${row.bio}`.trim() };
  },
  async remove(tx, id) {
    const before = await tx.db
      .selectFrom('profiles')
      .select('avatarKey')
      .where('userId', '=', id)
      .forNoKeyUpdate()
      .executeTakeFirst();
    await tx.db
      .updateTable('profiles')
      .set({ displayName: 'Member', searchKey: 'member', bio: '', avatarKey: null })
      .where('userId', '=', id)
      .execute();
    if (before?.avatarKey) await deleteMedia(tx, [before.avatarKey]);
  },
};
