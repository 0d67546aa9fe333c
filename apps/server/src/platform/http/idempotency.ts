import { DAY_MS } from '@fieldday/core';
import type { Ctx, Tx } from '../context';
import { digest } from '../signer';

/** Long enough for a phone that was offline for weeks. */
const KEEP_DAYS = 28;

/** Runs `work` once for a request, and answers its repeats with the first reply. */
export async function runOnce(
  tx: Tx,
  userId: string,
  request: unknown,
  work: () => Promise<unknown>,
): Promise<unknown> {
  const key = { userId, fingerprint: digest(JSON.stringify(request)) };
  // A repeat that arrives while the first is still running waits here for its commit.
  const { reply: stored } = await tx.db
    .insertInto('storedReplies')
    .values({ ...key, createdAt: tx.now })
    .onConflict((conflict) => conflict.columns(['userId', 'fingerprint']).doUpdateSet({ userId }))
    .returning('reply')
    .executeTakeFirstOrThrow();
  if (stored !== null) return JSON.parse(stored);

  const reply = await work();
  await tx.db
    .updateTable('storedReplies')
    .set({ reply: JSON.stringify(reply) })
    .where((where) => where.and(key))
    .execute();
  return reply;
}

export async function sweepStoredReplies(ctx: Ctx): Promise<void> {
  await ctx.db
    .deleteFrom('storedReplies')
    .where('createdAt', '<', new Date(ctx.now.getTime() - KEEP_DAYS * DAY_MS))
    .execute();
}
