import websocket from '@fastify/websocket';
import {
  clientMessage,
  HEARTBEAT_MS,
  type ServerMessage,
  SOCKET_PATH,
  SOCKET_SIGNED_OUT,
} from '@fieldday/core';
import type { FastifyInstance } from 'fastify';
import type { WebSocket } from 'ws';
import type { Engine } from '../db/engine';
import type { Viewer } from '../http/endpoint';
import type { Gate } from '../http/mount';
import { type Broadcast, CHANNEL } from './bus';

const HELLO_WITHIN_MS = 10_000;
const MAX_MESSAGE_BYTES = 4096;
const MAX_SOCKETS_PER_ACCOUNT = 50;
const CLOSE = { badMessage: 1008, tryAgain: 1013 };

const send = (socket: WebSocket, message: ServerMessage): void => socket.send(JSON.stringify(message));

export async function serveSockets(app: FastifyInstance, gate: Gate, engine: Engine): Promise<void> {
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

  async function greet(socket: WebSocket, token: string): Promise<void> {
    const viewer = await gate.authenticate(gate.context(), token);
    if (viewer && socket.readyState === socket.OPEN) register(socket, viewer);
    // Checked again once registered: a sign-out in between would have found no socket to close.
    if (viewer && (await gate.authenticate(gate.context(), token))) send(socket, { type: 'ready' });
    else socket.close(SOCKET_SIGNED_OUT);
  }

  function accept(socket: WebSocket): void {
    let greeted = false;
    let silence = setTimeout(() => socket.terminate(), HELLO_WITHIN_MS);
    socket.once('close', () => clearTimeout(silence));
    socket.on('message', (data) => {
      const message = parseMessage(data.toString());
      if (!message || (message.type === 'hello') === greeted) return socket.close(CLOSE.badMessage);
      greeted = true;
      clearTimeout(silence);
      silence = setTimeout(() => socket.terminate(), 3 * HEARTBEAT_MS);
      if (message.type === 'ping') send(socket, { type: 'pong' });
      else greet(socket, message.token).catch(() => socket.close(CLOSE.tryAgain));
    });
  }

  function route(payload: string): void {
    const event = JSON.parse(payload) as Broadcast;
    for (const [socket, sessionId] of open.get(event.userId) ?? []) {
      if (event.type === 'deliver') send(socket, event.message);
      else if (event.sessionId === sessionId) socket.close(SOCKET_SIGNED_OUT);
    }
  }

  /** After a gap, clients reconnect, which checks their tokens and makes them catch up. */
  function closeAll(): void {
    for (const sockets of open.values()) for (const socket of sockets.keys()) socket.close(CLOSE.tryAgain);
  }

  await app.register(websocket, { options: { maxPayload: MAX_MESSAGE_BYTES } });
  app.get(SOCKET_PATH, { websocket: true }, accept);
  app.addHook('onClose', await engine.listen(CHANNEL, route, closeAll));
}

function parseMessage(text: string): ReturnType<typeof clientMessage.parse> | undefined {
  try {
    return clientMessage.parse(JSON.parse(text));
  } catch {
    return undefined;
  }
}
