import { sql } from 'kysely';
import { expect, onTestFinished, test } from 'vitest';
import { workerDatabase } from '../../../test/databases';
import { create, join } from '../../../test/events';
import { connect } from '../../../test/socket';
import { setUpWorld, startServer } from '../../../test/world';
import { openDatabase } from '../../platform/db';
import { createLog } from '../../platform/log';

const world = setUpWorld();

test('a socket on another server hears of it, and again after the listening connection was lost', async () => {
  const database = await openDatabase({ databaseUrl: (await workerDatabase()).url }, createLog('silent'));
  const other = await startServer({ database });
  onTestFinished(() => other.http.close().then(database.close));
  const [host, ada, ben] = await world.members('Host', 'Ada', 'Ben');
  const event = await create(world, host);

  const before = await connect(other.url, host);
  await join(ada, event);
  await expect.poll(() => before.messages).toMatchObject([{ notification: { actor: { id: ada.id } } }]);

  await sql`select pg_terminate_backend(pid) from pg_stat_activity where query like 'listen %' and datname = current_database()`.execute(
    world.db,
  );
  expect(await before.closed).toBe(1013);
  const after = await connect(other.url, host);
  await join(ben, event);
  await expect.poll(() => after.messages).toMatchObject([{ notification: { actor: { id: ben.id } } }]);
});
