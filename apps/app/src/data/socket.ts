import {
  type ClientMessage,
  HEARTBEAT_MS,
  type ServerMessage,
  SOCKET_PATH,
  SOCKET_SIGNED_OUT,
} from '@fieldday/core';

export interface SocketEvents {
  /** `ready` comes on each connection. Whatever happened before it has to be fetched. */
  onMessage(message: ServerMessage): void;
  onLost(): void;
  onSignedOut(): void;
}

export interface LiveSocket {
  /** Tries at once instead of waiting out the backoff, for when the network or the app comes back. */
  wake(): void;
  /** For what may be lost, such as typing. Does nothing while there is no connection. */
  send(message: ClientMessage): void;
  close(): void;
}

const MAX_BACKOFF_MS = 30_000;

/** Keeps one socket open: heartbeats find a dead one, and jitter keeps clients from returning all at once. */
export function openSocket(serverUrl: string, token: string, events: SocketEvents): LiveSocket {
  let socket: WebSocket | undefined;
  let timer: ReturnType<typeof setTimeout> | undefined;
  let failures = 0;

  const send = (message: ClientMessage): void => socket?.send(JSON.stringify(message));

  function after(ms: number, action: () => void): void {
    clearTimeout(timer);
    timer = setTimeout(action, ms);
  }

  function close(): void {
    clearTimeout(timer);
    if (socket) Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = undefined;
  }

  function reconnectLater(): void {
    close();
    after(Math.min(MAX_BACKOFF_MS, 1000 * 2 ** failures++) * (0.5 + Math.random() / 2), connect);
    events.onLost();
  }

  function ping(): void {
    send({ type: 'ping' });
    after(HEARTBEAT_MS, reconnectLater);
  }

  function connect(): void {
    socket = new WebSocket(serverUrl.replace(/^http/, 'ws') + SOCKET_PATH);
    let pingDue = Date.now() + HEARTBEAT_MS;
    after(HEARTBEAT_MS, reconnectLater);
    socket.onopen = () => send({ type: 'hello', token });
    socket.onmessage = ({ data }) => {
      const message = JSON.parse(String(data)) as ServerMessage;
      failures = 0;
      // The server counts only what it hears, so other messages must not put the next ping off.
      if (message.type === 'pong') pingDue = Date.now() + HEARTBEAT_MS;
      after(pingDue - Date.now(), ping);
      events.onMessage(message);
    };
    socket.onclose = ({ code }) => {
      if (code !== SOCKET_SIGNED_OUT) return reconnectLater();
      close();
      events.onSignedOut();
    };
  }

  connect();
  return {
    wake() {
      if (!socket) connect();
      else if (socket.readyState === WebSocket.OPEN) ping();
    },
    send(message) {
      if (socket?.readyState === WebSocket.OPEN) send(message);
    },
    close,
  };
}
