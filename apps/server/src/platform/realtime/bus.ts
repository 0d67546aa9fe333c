import type { LatLng, ServerMessage } from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx, Tx } from '../context';
import { prepared } from '../db/prepared';

export const CHANNEL = 'fieldday';

/** What one process tells all of them, itself included. Postgres allows 8,000 bytes each. */
export type Broadcast =
  | { type: 'deliver'; userIds: string[]; message: ServerMessage }
  | { type: 'session-ended'; userId: string; sessionId: string }
  // Sent by a trigger, with the place that the event had before.
  | { type: 'event-pin-changed'; eventId: string; was: LatLng | null };

const notifyAll = prepared(
  (_, { payloads }: { payloads: string[] }) =>
    sql`select pg_notify(${CHANNEL}, payload) from unnest(${payloads}::text[]) as payload`,
);

/** Inside a transaction, nothing is sent unless it commits. */
export async function broadcast(ctx: Ctx | Tx, messages: Broadcast[]): Promise<void> {
  if (messages.length === 0) return;
  const payloads = messages.map((message) => JSON.stringify(message));
  if ('send' in ctx) ctx.send(notifyAll.compile(ctx, { payloads }));
  else await notifyAll.rows(ctx, { payloads });
}

const PEOPLE_PER_PAYLOAD = 50;

/** For an operator's command, which has only the database. Every process forgets what it holds in memory. */
export async function broadcastGap(db: Ctx['db']): Promise<void> {
  await sql`select pg_notify(${CHANNEL}, ${JSON.stringify({ type: 'gap' })})`.execute(db);
}

/** What is left of a payload for its message. */
export const MAX_MESSAGE_BYTES = 5800;

/** Sends one message to every open socket of these people. */
export function deliver(ctx: Ctx, userIds: string[], message: ServerMessage): Promise<void> {
  const payloads = Array.from(
    { length: Math.ceil(userIds.length / PEOPLE_PER_PAYLOAD) },
    (_, n): Broadcast => {
      return {
        type: 'deliver',
        userIds: userIds.slice(n * PEOPLE_PER_PAYLOAD, (n + 1) * PEOPLE_PER_PAYLOAD),
        message,
      };
    },
  );
  return broadcast(ctx, payloads);
}
