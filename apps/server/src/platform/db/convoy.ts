import type pg from 'pg';
import { type Answer, runStatement } from './statements';

/** Statements in one convoy run one after another, so a rush is spread over this many. */
const CONVOYS = 4;

interface Waiting {
  text: string;
  values: unknown[];
  settle(answer: Promise<Answer>): void;
}

const waiting = new WeakMap<pg.Pool, Waiting[]>();

async function send(pool: pg.Pool, convoy: Waiting[]): Promise<void> {
  const connecting = pool.connect();
  const client = await connecting.catch(() => undefined);
  if (!client) {
    for (const { settle } of convoy) settle(connecting as Promise<never>);
    return;
  }
  client.connection.stream.cork();
  const answers = convoy.map(({ text, values, settle }) => {
    const answer = runStatement(client, text, values);
    settle(answer);
    return answer;
  });
  client.connection.stream.uncork();
  await Promise.allSettled(answers);
  client.release();
}

function sendAll(pool: pg.Pool, statements: Waiting[]): void {
  waiting.delete(pool);
  const length = Math.ceil(statements.length / CONVOYS);
  while (statements.length > 0) void send(pool, statements.splice(0, length));
}

/**
 * Waking Postgres costs Node more than a quick statement does, so those that are asked in one turn of the
 * event loop share a few writes. Each still succeeds or fails by itself.
 */
export function inConvoy(pool: pg.Pool, text: string, values: unknown[]): Promise<Answer> {
  let statements = waiting.get(pool);
  if (!statements) {
    statements = [];
    waiting.set(pool, statements);
    setImmediate(sendAll, pool, statements);
  }
  return new Promise((settle) => statements.push({ text, values, settle }));
}
