import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../test/world';
import { transact } from './context';

const world = setUpWorld();

test('two transactions that deadlock both succeed, and each takes effect once', async () => {
  const [holding, effects] = [new Set(), []];
  const lockBoth = (first, second) =>
    transact(world.server.context(), async (tx) => {
      tx.afterCommit(() => effects.push(first));
      await sql`select pg_advisory_xact_lock(${first})`.execute(tx.db);
      holding.add(first);
      await expect.poll(() => holding.size).toBe(2);
      await sql`select pg_advisory_xact_lock(${second})`.execute(tx.db);
    });
  await Promise.all([lockBoth(1, 2), lockBoth(2, 1)]);
  expect(effects.sort()).toEqual([1, 2]);
});
