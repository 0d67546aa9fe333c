import { randomUUID } from 'node:crypto';
import { setTimeout as sleep } from 'node:timers/promises';
import {
  ApiError,
  contract,
  createClient,
  HEARTBEAT_MS,
  type Notification,
  type Page,
  type Route,
  type RouteInput,
  type RouteReply,
  type ServerMessage,
  SOCKET_PATH,
  UnreachableError,
} from '@fieldday/core';
import { WebSocket } from 'undici';
import { PATIENCE_MS } from './waiting';

const RETRY_MS = 250;
/** A write can commit this long after the time that it carries. */
const SLOWEST_WRITE_MS = 30_000;

export type Send = <R extends Route>(route: R, input: RouteInput<R>) => Promise<RouteReply<R>>;

/** How often a request was sent again, by what came back. */
export type Retries = Map<string, number>;

/** Sends as the app's outbox does: again with the same key, until the server accepts or refuses it. */
export function outbox(url: string, token: string | undefined, retries: Retries): Send {
  const call = createClient(url, () => token);
  return async (route, input) => {
    const idempotencyKey = randomUUID();
    const deadline = Date.now() + PATIENCE_MS;
    for (let wait = RETRY_MS; ; wait = Math.min(2 * wait, 1000)) {
      try {
        return await call(route, Object.assign({ idempotencyKey }, input));
      } catch (error) {
        const isPassing = error instanceof ApiError ? error.status >= 500 : error instanceof UnreachableError;
        if (!isPassing || Date.now() > deadline) throw error;
        const reason = error instanceof ApiError ? error.code : 'no answer';
        retries.set(reason, (retries.get(reason) ?? 0) + 1);
        await sleep(wait);
      }
    }
  };
}

export async function everyPage<Item>(
  read: (query: { cursor: string | undefined; limit: number }) => Promise<Page<Item>>,
  isFarEnough: (last: Item) => boolean = () => false,
): Promise<Item[]> {
  const items: Item[] = [];
  let cursor: string | undefined;
  do {
    const page = await read({ cursor, limit: 100 });
    items.push(...page.items);
    const last = page.items.at(-1);
    cursor = last && !isFarEnough(last) ? (page.next ?? undefined) : undefined;
  } while (cursor);
  return items;
}

export const readInbox = (send: Send, since = 0): Promise<Notification[]> =>
  everyPage(
    (query) => send(contract.notifications.list, { query }),
    ({ createdAt }) => Date.parse(createdAt) < since,
  );

export interface Listener {
  /** Notifications that came over the socket, or by catching up after connecting. */
  notified: Set<string>;
  /** Chat messages that came over the socket. */
  heard: Set<string>;
  isReady: boolean;
  hangUp(): void;
}

/** Keeps a socket open as the app does. It asks the inbox only after connecting, so a silent gap shows. */
export function listen(url: string, token: string, send: Send): Listener {
  let caughtUpAt = 0;
  let socket: WebSocket;
  let isOver = false;
  const listener: Listener = {
    notified: new Set(),
    heard: new Set(),
    isReady: false,
    hangUp() {
      isOver = true;
      socket.close();
    },
  };

  async function catchUp(): Promise<void> {
    const startedAt = Date.now();
    for (const { id } of await readInbox(send, caughtUpAt - SLOWEST_WRITE_MS)) listener.notified.add(id);
    caughtUpAt = startedAt;
  }

  function receive(message: ServerMessage): void {
    if (message.type === 'notification') listener.notified.add(message.notification.id);
    if (message.type === 'message' && message.message) listener.heard.add(message.message.id);
    if (message.type !== 'ready') return;
    listener.isReady = true;
    void catchUp();
  }

  function open(): void {
    let heartbeat: NodeJS.Timeout | undefined;
    socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
    socket.onopen = () => {
      socket.send(JSON.stringify({ type: 'hello', token }));
      heartbeat = setInterval(() => socket.send('{"type":"ping"}'), HEARTBEAT_MS);
    };
    socket.onmessage = ({ data }) => receive(JSON.parse(String(data)) as ServerMessage);
    socket.onclose = () => {
      listener.isReady = false;
      clearInterval(heartbeat);
      if (!isOver) setTimeout(open, RETRY_MS);
    };
  }

  open();
  return listener;
}
