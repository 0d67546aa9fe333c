import { mkdirSync } from 'node:fs';
import { setTimeout as sleep } from 'node:timers/promises';
import { fileURLToPath } from 'node:url';
import { type Random, seeded } from '../bench/random';
import * as checks from './checks';
import { FAULTS, type FaultName, recovery, type Scene } from './faults';
import { Ledger } from './ledger';
import type { Options } from './options';
import { signUp } from './people';
import { plantInDatabase, plantInDeliveries } from './plants';
import type { Outcome } from './report';
import { buildStage, type DatabaseKind } from './stage';
import { buy, layOutField, WRITES, whileWriting } from './writes';

const PLAYERS = 12;
/** A retry waits up to two minutes here. Without leases, a killed one would wait 15 minutes. */
const DELIVERY_MS = 360_000;
const LOGS = new URL('../.cache/', import.meta.url);

/** The faults of one step come at once. */
type Step = FaultName[];

/** Rounds in which each kind comes once. A short run stops processes first, and waits out their leases under the rest. */
function planFaults(database: DatabaseKind, count: number | undefined, random: Random): Step[] {
  const stops: FaultName[] = database === 'postgres' ? ['kill -9', 'Postgres restarts'] : ['kill -9'];
  const rest: FaultName[] = ['push fails', 'mail fails', 'disk is full', 'replies are lost', 'sockets drop'];
  if (count === undefined) return [...stops.map((fault) => [fault]), rest];
  const plan: Step[] = [];
  while (plan.length < count) {
    const round = [...stops, ...rest];
    while (round.length > 0) plan.push(round.splice(random.below(round.length), 1));
  }
  return plan.slice(0, count);
}

async function inflict(scene: Scene, plan: Step[]): Promise<Outcome['recoveries']> {
  const recoveries: Outcome['recoveries'] = [];
  for (const [n, step] of plan.entries()) {
    console.error(`${n + 1}/${plan.length} ${step.join(', ')}`);
    await Promise.all(step.map((fault) => FAULTS[fault](scene)));
    const endedAt = Date.now();
    await recovery(scene);
    recoveries.push(...step.map((fault) => ({ fault, ms: Date.now() - endedAt })));
  }
  return recoveries;
}

export async function runOn(database: DatabaseKind, { count, seed }: Options): Promise<Outcome> {
  mkdirSync(LOGS, { recursive: true });
  const logFile = fileURLToPath(new URL(`faults-${database}.log`, LOGS));
  console.error(`Starting on ${database}, with seed ${seed}. The server logs to ${logFile}`);
  const begunAt = Date.now();
  const stage = await buildStage(database, count === undefined, logFile);
  const ledger = new Ledger();
  const host = await signUp(stage, 'host', ledger.retries);
  const players = await Promise.all(
    Array.from({ length: PLAYERS }, (_, n) => signUp(stage, `player${n}`, ledger.retries)),
  );
  const people = [host, ...players];
  const field = await layOutField(ledger, host, players);
  const random = seeded(`${seed} faults`);
  const writers = players.map((person) => ({
    person,
    random: seeded(`${seed} ${person.email}`),
    ordered: 0,
  }));

  // One of every write comes first, so that even the shortest run has something of each to check.
  const first = random.pick(writers);
  for (const kind of field.onSale.keys()) await buy(field, first, kind, []);
  for (const write of new Set(WRITES)) await write(field, first);

  const plan = planFaults(database, count, random);
  const recoveries = await whileWriting(field, writers, () =>
    inflict({ stage, field, players, random }, plan),
  );

  const calmAt = Date.now();
  const owed = await checks.deliveriesOwed(people);
  const made = (): checks.Deliveries =>
    checks.deliveriesMade(people, stage.push.received, stage.mail.received);
  const inApi = await checks.writesInApi(field, people);
  while (checks.undelivered(owed, made()).length > 0 && Date.now() - calmAt < DELIVERY_MS) await sleep(200);
  const drainMs = Date.now() - calmAt;

  for (const { listener } of people) listener.hangUp();
  await stage.service.stop('SIGTERM');
  const { crashes } = stage.service;
  const problems = await stage.withDatabase(async (query) => ({
    'No acknowledged write is lost or doubled': [...inApi, ...(await checks.writesInDatabase(query, ledger))],
    'No event is overfull': await checks.seats(query, ledger),
    'No item is sold twice': await checks.sales(query, ledger),
    'Every notification arrives': checks.undelivered(owed, made()),
    'The service recovers by itself': [
      ...(crashes > 0 ? [`The server ended unasked (${crashes} times)`] : []),
      ...(await checks.jobs(query)),
    ],
    'The checks notice planted damage': [
      ...(await plantInDatabase(query, ledger)),
      ...plantInDeliveries(owed, made()),
    ],
  }));
  return {
    database,
    ledger,
    recoveries,
    owed,
    made: made(),
    drainMs,
    problems,
    totalMs: Date.now() - begunAt,
  };
}
