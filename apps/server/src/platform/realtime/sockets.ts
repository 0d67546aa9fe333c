import websocket from '@fastify/websocket';
import {
  type ClientMessage,
  clientMessage,
  HEARTBEAT_MS,
  type ServerMessage,
  SOCKET_PATH,
  SOCKET_SIGNED_OUT,
} from '@fieldday/core';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import { refuseForeignSockets } from '../http/callers';
import type { Viewer } from '../http/endpoint';
import type { Gate } from '../http/mount';
import type { Module } from '../module';

const HELLO_WITHIN_MS = 10_000;
const MAX_MESSAGE_BYTES = 4096;
const MAX_SOCKETS_PER_ACCOUNT = 50;
const MAX_UNDER_WAY = 100;
const CLOSE = { badMessage: 1008, tryAgain: 1013 };

const send = (socket: WebSocket, message: ServerMessage): void => socket.send(JSON.stringify(message));

export async function serveSockets(app: FastifyInstance, gate: Gate, modules: Module[]): Promise<void> {
  /** By account, then by socket, the session that opened it. */
  const open = new Map<string, Map<WebSocket, string>>();

  function register(socket: WebSocket, viewer: Viewer): void {
    const sockets = open.get(viewer.id) ?? new Map<WebSocket, string>();
    if (sockets.size >= MAX_SOCKETS_PER_ACCOUNT) sockets.keys().next().value?.terminate();
    open.set(viewer.id, sockets.set(socket, viewer.sessionId));
    socket.once('close', () => {
      sockets.delete(socket);
      if (sockets.size === 0) open.delete(viewer.id);
    });
  }

  async function greet(socket: WebSocket, token: string): Promise<Viewer | undefined> {
    const viewer = await gate.authenticate(gate.context(), token);
    if (viewer && socket.readyState === socket.OPEN) register(socket, viewer);
    // Checked again once registered: a sign-out in between would have found no socket to close.
    if (viewer && (await gate.authenticate(gate.context(), token))) send(socket, { type: 'ready' });
    else socket.close(SOCKET_SIGNED_OUT);
    return viewer;
  }

  async function hear(viewer: Viewer | undefined, message: ClientMessage): Promise<void> {
    for (const module of modules)
      if (viewer) await module.onSocketMessage?.(gate.context(), viewer.id, message);
  }

  function accept(socket: WebSocket): void {
    let greeted: Promise<Viewer | undefined> | undefined;
    let underWay = 0;
    let silence = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
    const giveUp = (): undefined => void socket.close(CLOSE.tryAgain);
    socket.once('close', () => clearTimeout(silence));
    socket.on('message', (data) => {
      if (socket.readyState !== socket.OPEN) return;
      const message = parseMessage(data.toString());
      if (!message || (message.type === 'hello') === Boolean(greeted) || underWay >= MAX_UNDER_WAY)
        return socket.close(CLOSE.badMessage);
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), 3 * HEARTBEAT_MS);
      if (message.type === 'hello') greeted = greet(socket, message.token).catch(giveUp);
      else if (message.type === 'ping') send(socket, { type: 'pong' });
      else {
        underWay++;
        // One at a time, so that a socket can hold only one database connection.
        greeted = greeted?.then((viewer) =>
          hear(viewer, message)
            .then(() => viewer, giveUp)
            .finally(() => underWay--),
        );
      }
    });
  }

  const { hub, config } = gate.context();
  hub.on('deliver', ({ userIds, message }) => {
    for (const userId of userIds) for (const socket of open.get(userId)?.keys() ?? []) send(socket, message);
  });
  hub.on('session-ended', ({ userId, sessionId }) => {
    for (const [socket, opener] of open.get(userId) ?? [])
      if (opener === sessionId) socket.close(SOCKET_SIGNED_OUT);
  });
  // Clients then reconnect, which checks their tokens and makes them catch up.
  hub.on('gap', () => {
    for (const sockets of open.values()) for (const socket of sockets.keys()) socket.close(CLOSE.tryAgain);
  });

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get(SOCKET_PATH, { websocket: true, onRequest: refuseForeignSockets(config) }, accept);
}

function parseMessage(text: string): ClientMessage | undefined {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
