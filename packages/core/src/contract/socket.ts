import { z } from 'zod';
import { token } from './fields';
import type { Notification } from './notifications';

export const SOCKET_PATH = '/socket';

/** The client pings this often; either side gives up after two beats of silence. */
export const HEARTBEAT_MS = 25_000;

/** The close code for a token that is wrong or was revoked. Reconnecting will not help. */
export const SOCKET_SIGNED_OUT = 4401;

/** The token travels in the first message, since browsers cannot set headers and addresses get logged. */
export const clientMessage = z.discriminatedUnion('type', [
  z.object({ type: z.literal('hello'), token }),
  z.object({ type: z.literal('ping') }),
]);

export type ClientMessage = z.output<typeof clientMessage>;

export type ServerMessage =
  { type: 'ready' } | { type: 'pong' } | { type: 'notification'; notification: Notification };
