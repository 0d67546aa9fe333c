import { EventEmitter, once } from 'node:events';
import { connect, createServer, type Socket } from 'node:net';
import { listenOnLoopback, type Outage, strikes } from './loopback';
import { PATIENCE_MS } from './waiting';

export interface Network {
  url: string;
  /** The server gets each write and answers it, and the connection is reset in place of that answer. */
  lostReplies: Outage;
  /** Resets every connection, WebSockets included. */
  dropSockets(): void;
  /** Resolves as a write is on its way to the server. */
  nextWrite(): Promise<unknown>;
}

/** A TCP proxy between the phones and the server. */
export async function startProxy(serverPort: number): Promise<Network> {
  const lostReplies = { on: false, struck: 0 };
  const phones = new Set<Socket>();
  const traffic = new EventEmitter();

  const port = await listenOnLoopback(
    createServer({ noDelay: true }, (phone) => {
      const server = connect({ port: serverPort, host: '127.0.0.1', noDelay: true });
      let isWrite = false;
      phones.add(phone);
      phone.on('data', (bytes) => {
        const method = bytes.toString('latin1', 0, 6).match(/^(GET|POST|PUT) \//)?.[1];
        if (method) isWrite = method !== 'GET';
        server.write(bytes);
        if (method && isWrite) traffic.emit('write');
      });
      server.on('data', (bytes) => {
        if (phone.destroyed) return;
        if (isWrite && strikes(lostReplies)) phone.resetAndDestroy();
        else phone.write(bytes);
      });
      server.on('error', () => {}).on('close', () => phone.end());
      phone.on('error', () => {});
      phone.on('close', () => {
        phones.delete(phone);
        server.destroy();
      });
    }),
  );

  return {
    url: `http://127.0.0.1:${port}`,
    lostReplies,
    dropSockets() {
      for (const phone of phones) if (phone.writable) phone.resetAndDestroy();
    },
    nextWrite: () => once(traffic, 'write', { signal: AbortSignal.timeout(PATIENCE_MS) }),
  };
}
