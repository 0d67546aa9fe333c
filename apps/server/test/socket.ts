import { once } from 'node:events';
import { SOCKET_PATH } from '@fieldday/core';
import { expect, onTestFinished } from 'vitest';
import WebSocket from 'ws';

export async function openSocket(url) {
  const socket = new WebSocket(url.replace('http', 'ws') + SOCKET_PATH);
  const messages = [];
  socket.on('message', (data) => messages.push(JSON.parse(data.toString())));
  const closed = once(socket, 'close').then(([code]) => code);
  onTestFinished(() => socket.terminate());
  await once(socket, 'open');
  return {
    messages,
    closed,
    send: (message) => socket.send(typeof message === 'string' ? message : JSON.stringify(message)),
  };
}

export async function connect(url, { token }) {
  const socket = await openSocket(url);
  socket.send({ type: 'hello', token });
  await expect.poll(() => socket.messages).toEqual([{ type: 'ready' }]);
  socket.messages.length = 0;
  return socket;
}
