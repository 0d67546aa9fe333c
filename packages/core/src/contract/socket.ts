import { z } from 'zod';
import type { Message } from './chat';
import { id, token } from './fields';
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
  z.object({ type: z.literal('typing'), threadId: id }),
  /** The person saw this notification, so it needs no push or mail. */
  z.object({ type: z.literal('shown'), id }),
]);

export type ClientMessage = z.output<typeof clientMessage>;

export type ServerMessage =
  | { type: 'ready' }
  | { type: 'pong' }
  /** `quiet` when the person muted its topic. */
  | { type: 'notification'; notification: Notification; quiet: boolean }
  /** Without `message` when it is long or has an image: fetch it by its sequence number. */
  | { type: 'message'; threadId: string; seq: number; message?: Message | undefined }
  | { type: 'typing'; threadId: string; name: string }
  /** Its read marks, members or history changed. */
  | { type: 'thread'; threadId: string };
