import { invalid, notFound, type Page, type Person } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import type { AccountEffects } from './effects';
import { endFollow, lockProfiles } from './follows';
import { people, presentPerson } from './people';

export async function block(
  tx: Tx,
  blockerId: string,
  blockedId: string,
  effects: AccountEffects,
): Promise<void> {
  if (blockerId === blockedId) throw invalid({ id: "You can't block yourself." });
  await lockProfiles(tx, [blockerId, blockedId]);
  const exists = await tx.db
    .selectFrom('profiles')
    .select('userId')
    .where('userId', '=', blockedId)
    .executeTakeFirst();
  if (!exists) throw notFound('profile');
  await tx.db
    .insertInto('blocks')
    .values({ blockerId, blockedId, createdAt: tx.now })
    .onConflict((again) => again.doNothing())
    .execute();
  await endFollow(tx, blockerId, blockedId);
  await endFollow(tx, blockedId, blockerId);
  await effects.onBlock(tx, blockerId, blockedId);
}

export async function unblock(tx: Tx, blockerId: string, blockedId: string): Promise<void> {
  await tx.db
    .deleteFrom('blocks')
    .where('blockerId', '=', blockerId)
    .where('blockedId', '=', blockedId)
    .execute();
}

export async function listBlocked(ctx: Ctx, blockerId: string, paging: Paging): Promise<Page<Person>> {
  const after = readCursor(paging, idCursor);
  let query = ctx.db
    .selectFrom('blocks')
    .innerJoin(people('person'), 'person.id', 'blockedId')
    .selectAll('person')
    .where('blockerId', '=', blockerId);
  if (after) query = query.where('blockedId', '>', after);
  const rows = await query
    .orderBy('blockedId')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(
    rows,
    paging,
    ({ id }) => id,
    (row) => presentPerson(ctx, row),
  );
}
