import { once } from 'node:events';
import type { AddressInfo, Server } from 'node:net';

/** Gives the port. */
export async function listenOnLoopback(server: Server): Promise<number> {
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return (server.address() as AddressInfo).port;
}

/** A fault that can be switched on, and counts what it struck. */
export interface Outage {
  on: boolean;
  struck: number;
}

/** True, and counted, while the outage is on. */
export function strikes(outage: Outage): boolean {
  if (outage.on) outage.struck++;
  return outage.on;
}
