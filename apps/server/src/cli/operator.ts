import { timingSafeEqual } from 'node:crypto';
import { once } from 'node:events';
import { readFile, writeFile } from 'node:fs/promises';
import { createServer, request as httpRequest, type IncomingMessage } from 'node:http';
import type { AddressInfo } from 'node:net';
import { join } from 'node:path';
import { json, text } from 'node:stream/consumers';
import type { Kysely } from 'kysely';
import { writeBackup } from '../backup/write';
import {
  encryptSecrets,
  removeSecondFactor,
  replaceSigningKey,
  setModerator,
  signOut,
} from '../modules/accounts';
import { grantPlan, revokePlan } from '../modules/billing';
import { venueCommands } from '../modules/places';
import { type Config, readConfig, SetupError } from '../platform/config';
import type { Ctx } from '../platform/context';
import { type Database, openDatabase } from '../platform/db';
import { unlessInUse } from '../platform/db/folder-lock';
import type { DB } from '../platform/db/tables.generated';
import { createLog } from '../platform/log';
import { digest, randomToken } from '../platform/signer';

/** Each gives the line to print or other JSON, or throws a SetupError. */
const COMMANDS = {
  addModerator: (db: Kysely<DB>, email: string) => setModerator(db, email, true),
  removeModerator: (db: Kysely<DB>, email: string) => setModerator(db, email, false),
  signOut,
  removeSecondFactor,
  encryptSecrets,
  replaceSigningKey,
  grantPlan,
  revokePlan,
  ...venueCommands,
};

type Command = keyof typeof COMMANDS;
type Arguments = { [Name in Command]: Parameters<(typeof COMMANDS)[Name]>[1] };
type Results = { [Name in Command]: Awaited<ReturnType<(typeof COMMANDS)[Name]>> };

interface Order<Name extends Command = Command> {
  command: Name;
  argument: Arguments[Name];
}

function carryOut<Name extends Command>(
  db: Kysely<DB>,
  { command, argument }: Order<Name>,
): Promise<Results[Name]> {
  const commands: {
    [Each in Command]: (db: Kysely<DB>, argument: Arguments[Each]) => Promise<Results[Each]>;
  } = COMMANDS;
  return commands[command](db, argument);
}

const doorFile = ({ dataDir }: Config): string => join(dataDir, 'operator.json');

/** A backup holds the embedded database while it sends the rows, so a command that stops reading is dropped. */
const STALLED_MS = 60_000;

/**
 * Only one process can open the embedded database, so a running server takes operators' commands itself:
 * on loopback, from whoever can read the key in its data folder. Gives the function that closes the door.
 */
export async function openOperatorDoor(
  { config, storage, log }: Ctx,
  database: Database,
): Promise<() => void> {
  const key = randomToken();
  const door = createServer(async (request, response) => {
    try {
      if (
        !timingSafeEqual(Buffer.from(digest(request.headers.authorization ?? '')), Buffer.from(digest(key)))
      )
        throw new Error('Wrong key.');
      if (request.url === '/backup') {
        await writeBackup(database, storage, response.setTimeout(STALLED_MS)).catch((err: unknown) => {
          log.error({ err }, 'backup failed');
          response.destroy();
        });
      } else response.end(JSON.stringify(await carryOut(database.db, (await json(request)) as Order)));
    } catch (error) {
      response.writeHead(400).end((error as Error).message);
    }
  });
  await once(door.listen(0, '127.0.0.1').unref(), 'listening');
  await writeFile(doorFile(config), JSON.stringify({ port: (door.address() as AddressInfo).port, key }), {
    mode: 0o600,
  });
  return () => door.close().closeAllConnections();
}

export async function askServer(
  config: Config,
  path: '/' | '/backup',
  order?: Order,
): Promise<IncomingMessage> {
  const starting = (): never => {
    throw new SetupError('The server is still starting. Try again in a moment.');
  };
  const { port, key } = JSON.parse(await readFile(doorFile(config), 'utf8').catch(starting)) as {
    port: number;
    key: string;
  };
  const sent = httpRequest({
    host: '127.0.0.1',
    port,
    path,
    method: 'POST',
    headers: { authorization: key },
    agent: false,
  });
  const [response] = (await once(sent.end(order && JSON.stringify(order)), 'response').catch(starting)) as [
    IncomingMessage,
  ];
  if (response.statusCode !== 200) throw new SetupError(await text(response));
  return response;
}

async function throughServer<Name extends Command>(
  config: Config,
  order: Order<Name>,
): Promise<Results[Name]> {
  return (await json(await askServer(config, '/', order))) as Results[Name];
}

export type Operator = <Name extends Command>(
  command: Name,
  argument: Arguments[Name],
) => Promise<Results[Name]>;

/** For work of several commands, which opens the database only once. */
export async function asOperator<Result>(work: (run: Operator) => Promise<Result>): Promise<Result> {
  const config = readConfig('local', process.env);
  const database = await unlessInUse(openDatabase(config, createLog('warn')));
  if (!database) return work((command, argument) => throughServer(config, { command, argument }));
  return work((command, argument) => carryOut(database.db, { command, argument })).finally(database.close);
}

export async function runOperatorCommand<Name extends Command>(
  command: Name,
  argument: Arguments[Name],
): Promise<void> {
  console.log(await asOperator((run) => run(command, argument)));
}
