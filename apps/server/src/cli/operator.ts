import { timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json } from 'node:stream/consumers';
import type { Kysely } from 'kysely';
import { setModerator } from '../modules/accounts';
import { type Config, readConfig, SetupError } from '../platform/config';
import { openDatabase } from '../platform/db';
import { FolderInUseError } from '../platform/db/folder-lock';
import type { DB } from '../platform/db/tables.generated';
import { createLog } from '../platform/log';
import { digest, randomToken } from '../platform/signer';

/** Each gives the line to print, or throws a SetupError. */
const COMMANDS = {
  addModerator: (db: Kysely<DB>, email: string) => setModerator(db, email, true),
  removeModerator: (db: Kysely<DB>, email: string) => setModerator(db, email, false),
};

interface Order {
  command: keyof typeof COMMANDS;
  argument: string;
}

const doorFile = ({ dataDir }: Config): string => join(dataDir, 'operator.json');

/**
 * Only one process can open the embedded database, so a running server takes operators' commands itself:
 * on loopback, from whoever can read the key in its data folder.
 */
export async function openOperatorDoor(config: Config, db: Kysely<DB>): Promise<void> {
  const key = randomToken();
  const door = createServer(async (request, response) => {
    try {
      if (
        !timingSafeEqual(Buffer.from(digest(request.headers.authorization ?? '')), Buffer.from(digest(key)))
      )
        throw new Error('Wrong key.');
      const { command, argument } = (await json(request)) as Order;
      response.end(await COMMANDS[command](db, argument));
    } catch (error) {
      response.writeHead(400).end((error as Error).message);
    }
  });
  await once(door.listen(0, '127.0.0.1').unref(), 'listening');
  await writeFile(doorFile(config), JSON.stringify({ port: (door.address() as AddressInfo).port, key }), {
    mode: 0o600,
  });
}

async function throughServer(config: Config, order: Order): Promise<string> {
  const starting = (): never => {
    throw new SetupError('The server is still starting. Try again in a moment.');
  };
  const { port, key } = JSON.parse(await readFile(doorFile(config), 'utf8').catch(starting)) as {
    port: number;
    key: string;
  };
  const response = await fetch(`http://127.0.0.1:${port}`, {
    method: 'POST',
    headers: { authorization: key },
    body: JSON.stringify(order),
  }).catch(starting);
  if (!response.ok) throw new SetupError(await response.text());
  return response.text();
}

export async function runOperatorCommand(command: Order['command'], argument: string): Promise<void> {
  const config = readConfig('local', process.env);
  const database = await openDatabase(config, createLog('warn')).catch((error: unknown) => {
    if (!(error instanceof FolderInUseError)) throw error;
  });
  if (!database) return console.log(await throughServer(config, { command, argument }));
  console.log(await COMMANDS[command](database.db, argument).finally(database.close));
}
