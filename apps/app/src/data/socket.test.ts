import { HEARTBEAT_MS, SOCKET_SIGNED_OUT } from '@fieldday/core';
import { afterEach, beforeEach, expect, test, vi } from 'vitest';
import { openSocket } from './socket';

let sockets = [];

class FakeSocket {
  sent = [];
  constructor() {
    sockets.push(this);
  }
  send(text) {
    this.sent.push(JSON.parse(text).type);
  }
  close() {}
  hear(type) {
    this.onmessage({ data: JSON.stringify({ type }) });
  }
}

function connect() {
  const events = { onMessage: vi.fn(), onLost: vi.fn(), onSignedOut: vi.fn() };
  openSocket('http://server', 'token', events);
  sockets[0].onopen();
  sockets[0].hear('ready');
  return events;
}

beforeEach(() => {
  sockets = [];
  vi.useFakeTimers();
  vi.stubGlobal('WebSocket', FakeSocket);
});
afterEach(() => {
  vi.useRealTimers();
  vi.unstubAllGlobals();
});

test('it pings on time however much it hears, and gives up on a socket that stops answering', () => {
  const events = connect();
  vi.advanceTimersByTime(HEARTBEAT_MS - 1000);
  sockets[0].hear('notification');
  vi.advanceTimersByTime(1000);
  expect(sockets[0].sent).toEqual(['hello', 'ping']);

  vi.advanceTimersByTime(HEARTBEAT_MS + 1000);
  expect([events.onLost.mock.calls.length, sockets.length]).toEqual([1, 2]);
});

test('it waits longer after each failure, up to half a minute', () => {
  connect();
  for (const longest of [1000, 2000, 4000, 8000, 16_000, 30_000, 30_000]) {
    const before = Date.now();
    sockets.at(-1).onclose({ code: 1006 });
    vi.advanceTimersToNextTimer();
    expect(Date.now() - before).toSatisfy((waited) => waited >= longest / 2 - 1 && waited <= longest);
  }
});

test('a revoked token ends it for good', () => {
  const events = connect();
  sockets[0].onclose({ code: SOCKET_SIGNED_OUT });
  vi.advanceTimersByTime(10 * HEARTBEAT_MS);
  expect([events.onSignedOut.mock.calls.length, sockets.length]).toEqual([1, 1]);
});
