import { ApiError } from '@fieldday/core';
import { type Kysely, sql } from 'kysely';
import type pg from 'pg';
import type { Config } from './config';
import type { DB } from './db/tables.generated';
import { runTransaction, type Transaction } from './db/transaction';
import type { JobQueue } from './jobs';
import type { Log } from './log';
import type { Mailer } from './mail';
import type { Hub } from './realtime/hub';
import type { Signer } from './signer';
import type { Storage } from './storage';

export type Clock = () => Date;

/** What a request or job works with. `now` is read once, when it starts. */
export interface Ctx {
  db: Kysely<DB>;
  /** Where `transact` gets its connection. Absent inside a transaction, since those don't nest. */
  pool: pg.Pool | undefined;
  now: Date;
  config: Config;
  log: Log;
  signer: Signer;
  storage: Storage;
  /** Absent when mail is off. */
  mailer: Mailer | undefined;
  jobs: JobQueue;
  hub: Hub;
}

/** A context inside a transaction. A function that takes one commits or rolls back with its caller. */
export interface Tx extends Ctx, Transaction {
  afterCommit(effect: () => void): void;
}

/** False, with nothing of it stored, when the work is refused. The transaction goes on. */
export async function attempt({ db }: Tx, work: () => Promise<unknown>): Promise<boolean> {
  await sql`savepoint attempt`.execute(db);
  try {
    await work();
    return true;
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    await sql`rollback to savepoint attempt`.execute(db);
    return false;
  }
}

const DEADLOCK = '40P01';

/** Postgres ends one side of a deadlock, which is then run again. Keep outside effects in `afterCommit` or a job. */
export async function transact<Result>(
  ctx: Ctx,
  work: (tx: Tx) => Promise<Result>,
  attempts = 3,
): Promise<Result> {
  if (!ctx.pool) throw new Error('A transaction is already open.');
  const effects: (() => void)[] = [];
  let result: Result;
  try {
    result = await runTransaction(ctx.pool, ({ db, send }) =>
      work({ ...ctx, db, send, pool: undefined, afterCommit: (effect) => effects.push(effect) }),
    );
  } catch (error) {
    if (attempts > 1 && (error as { code?: unknown }).code === DEADLOCK)
      return transact(ctx, work, attempts - 1);
    throw error;
  }
  for (const effect of effects) effect();
  return result;
}
