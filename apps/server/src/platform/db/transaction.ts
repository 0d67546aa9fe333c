import type { CompiledQuery, Kysely } from 'kysely';
import type pg from 'pg';
import { kyselyOn } from './kysely';
import { type Answer, runStatement } from './statements';
import type { DB } from './tables.generated';

export interface Transaction {
  /** Statements that are started together go to Postgres together, and run in that order. */
  db: Kysely<DB>;
  /** Runs in its turn, with nobody waiting for it. If it fails, so does the next statement or the commit. */
  send(statement: CompiledQuery): void;
}

const ALREADY_ABORTED = '25P02';

const ignore = (): void => {};

/** Every wait for Postgres costs more than a small statement does, so `begin` and `commit` travel with others. */
export async function runTransaction<Result>(
  pool: pg.Pool,
  work: (transaction: Transaction) => Promise<Result>,
): Promise<Result> {
  const client = await pool.connect();
  const { stream } = client.connection;
  let isOpen = true;
  let sent: Promise<unknown> = Promise.resolve();
  let cause: unknown;

  /** A failure aborts all that follows it, and is reported in their place. */
  function blameTheFirst(error: { code?: string }): never {
    if (error.code !== ALREADY_ABORTED) cause = error;
    throw cause ?? error;
  }

  function query(text: string, values: unknown[], goesOn = false): Promise<Answer> {
    if (!isOpen) throw new Error('This transaction has ended.');
    if (stream.writableCorked === 0) {
      stream.cork();
      process.nextTick(() => stream.uncork());
    }
    const answer = runStatement(client, text, values).catch(blameTheFirst);
    answer.catch(ignore);
    const inTurn = sent.then(() => answer);
    if (goesOn) sent = inTurn;
    inTurn.catch(ignore);
    return inTurn;
  }

  const connection = { query, release: ignore };
  let isBroken = false;
  try {
    void query('begin', [], true);
    const result = await work({
      db: kyselyOn(async () => connection),
      send: ({ sql, parameters }) => void query(sql, [...parameters], true),
    });
    const commit = query('commit', []);
    isOpen = false;
    if ((await commit).command !== 'COMMIT') throw new Error('A failed statement was ignored.');
    return result;
  } catch (error) {
    isOpen = false;
    await client.query('rollback').catch(() => {
      isBroken = true;
    });
    throw error;
  } finally {
    client.release(isBroken);
  }
}
