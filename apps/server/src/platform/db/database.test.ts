import { readFileSync } from 'node:fs';
import { join } from 'node:path';
import { sql } from 'kysely';
import { describe, expect, test } from 'vitest';
import { tableTypes } from '../../../scripts/table-types';
import { newPostgresDatabase, onPostgres, scratchFolder, workerDatabase } from '../../../test/databases';
import { createLog } from '../log';
import { maintainEmbedded, openDatabase } from '.';
import { openDurablePglite } from './durable-pglite';

test('the generated table types match the migrations', async () => {
  const committed = readFileSync(new URL('tables.generated.ts', import.meta.url), 'utf8');
  expect(await tableTypes((await workerDatabase()).pool), 'run npm run generate').toBe(committed);
});

test('both databases give the same types, and carry on after thousands of errors', async () => {
  const { db } = await workerDatabase();
  for (let n = 0; n < 3500; n++)
    await expect(sql`select 1 / ${0}::integer`.execute(db)).rejects.toMatchObject({ code: '22012' });
  const { rows } =
    await sql`select count(*), '2027-03-15'::date as day, ${['a', 'b"']}::text[] as list, ${new Date(5)}::timestamptz as time`.execute(
      db,
    );
  expect(rows).toEqual([{ count: 1, day: '2027-03-15', list: ['a', 'b"'], time: new Date(5) }]);
});

if (onPostgres) {
  test('several processes can migrate a new database at once', async () => {
    const databaseUrl = await newPostgresDatabase();
    const opened = await Promise.all([1, 2, 3].map(() => openDatabase({ databaseUrl }, createLog('silent'))));
    for (const { db, close } of opened) {
      expect(await db.selectFrom('users').select('id').execute()).toEqual([]);
      await close();
    }
  });
} else {
  describe('the embedded database', () => {
    test('syncs each commit to disk', async () => {
      let syncs = 0;
      const pglite = await openDurablePglite(join(scratchFolder(), 'database'), () => syncs++);
      await pglite.exec('create table scores (points integer)');
      syncs = 0;
      for (let n = 0; n < 10; n++) await pglite.exec('insert into scores values (1)');
      expect(syncs).toBeGreaterThanOrEqual(10);
      await pglite.close();
    });

    test('gets its dead rows back from the scheduled maintenance', async () => {
      const { db } = await workerDatabase();
      const size = async () =>
        (await sql`select pg_relation_size('throttles') as bytes`.execute(db)).rows[0].bytes;
      await sql`insert into throttles select n::text, 1, now() from generate_series(1, 20000) as n; delete from throttles`.execute(
        db,
      );
      const before = await size();
      await maintainEmbedded.run({ db, config: {} });
      expect(await size()).toBeLessThan(before / 10);
    });

    test('leaves the main thread free during a query', async () => {
      const { db } = await workerDatabase();
      let turns = 0;
      const ticker = setInterval(() => turns++);
      await sql`select count(*) from generate_series(1, 1000000)`.execute(db);
      clearInterval(ticker);
      expect(turns).toBeGreaterThan(2);
    });
  });
}
