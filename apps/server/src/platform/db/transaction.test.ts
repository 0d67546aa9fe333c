import { sql } from 'kysely';
import { expect, test } from 'vitest';
import { setUpWorld } from '../../../test/world';
import { transact } from '../context';

const world = setUpWorld();
const inTransaction = (work) => transact(world.server.context(), work);
const store = ({ db }, key) => db.insertInto('throttles').values({ key, count: 1, resetsAt: world.now });
const stored = async (db = world.db) =>
  (await db.selectFrom('throttles').select('key').orderBy('key').execute()).map(({ key }) => key);

test('a statement that nobody waits for is seen by the next, and commits with the rest', async () => {
  await inTransaction(async (tx) => {
    tx.send(store(tx, 'a').compile());
    expect(await stored(tx.db)).toEqual(['a']);
    tx.send(store(tx, 'b').compile());
  });
  expect(await stored()).toEqual(['a', 'b']);
});

test.each([
  ['the commit', async () => {}],
  ['the next statement', (tx) => stored(tx.db)],
])('when it fails, %s reports that failure, and nothing is stored or set off', async (_, rest) => {
  const effects = [];
  const failing = inTransaction(async (tx) => {
    tx.afterCommit(() => effects.push('ran'));
    for (const key of ['a', 'a', 'b']) tx.send(store(tx, key).compile());
    await rest(tx);
  });
  await expect(failing).rejects.toMatchObject({ code: '23505' });
  expect([await stored(), effects]).toEqual([[], []]);
});

test('statements that travel behind a failure report it, and not that they were aborted', async () => {
  let outcomes: unknown;
  const failing = inTransaction(async ({ db }) => {
    outcomes = await Promise.allSettled([sql`select 1 / 0`.execute(db), stored(db)]);
  });
  await expect(failing).rejects.toThrow();
  expect(outcomes).toMatchObject([{ reason: { code: '22012' } }, { reason: { code: '22012' } }]);
});

test('a failure that the work swallows still fails the transaction', async () => {
  const swallowing = inTransaction(async (tx) => {
    await store(tx, 'a').execute();
    await sql`select 1 / 0`.execute(tx.db).catch(() => undefined);
  });
  await expect(swallowing).rejects.toThrow('ignored');
  expect(await stored()).toEqual([]);
});

test('a transaction that has ended takes no more statements, and none opens inside another', async () => {
  const ended = await inTransaction(async (tx) => tx);
  await expect(store(ended, 'late').execute()).rejects.toThrow('ended');
  await expect(inTransaction((tx) => transact(tx, async () => {}))).rejects.toThrow('already open');
  expect(await stored()).toEqual([]);
});
