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
  // What an earlier step set off may arrive just before or after the greeting.
  const greeting = () => socket.messages.findIndex(({ type }) => type === 'ready');
  await expect.poll(greeting).toBeGreaterThan(-1);
  socket.messages.splice(greeting(), 1);
  return socket;
}
