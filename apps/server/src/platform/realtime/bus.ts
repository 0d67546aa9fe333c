import type { ServerMessage } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../context';

export const CHANNEL = 'fieldday';

/** What one process tells all of them, itself included. Postgres allows 8,000 bytes each. */
export type Broadcast =
  | { type: 'deliver'; userId: string; message: ServerMessage }
  | { type: 'session-ended'; userId: string; sessionId: string };

/** Inside a transaction, nothing is sent unless it commits. */
export async function broadcast({ db }: Ctx, messages: Broadcast[]): Promise<void> {
  if (messages.length === 0) return;
  const payloads = messages.map((message) => JSON.stringify(message));
  await sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`.execute(db);
}
