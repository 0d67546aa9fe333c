import { setTimeout as sleep } from 'node:timers/promises';
import type { Random } from '../bench/random';
import type { Outage } from './loopback';
import type { Person } from './people';
import type { Stage } from './stage';
import { until } from './waiting';
import { type Field, say } from './writes';

export interface Scene {
  stage: Stage;
  field: Field;
  players: Person[];
  random: Random;
}

/** Resolves when the cause is gone. None ends before it has struck something. */
type Fault = (scene: Scene) => Promise<void>;

async function midWrite({ stage, random }: Scene): Promise<void> {
  await stage.network.nextWrite();
  await sleep(random.below(25));
}

async function suffer(what: string, outage: Outage, { random }: Scene): Promise<void> {
  const before = outage.struck;
  outage.on = true;
  await until(what, () => outage.struck > before);
  await sleep(200 + random.below(800));
  outage.on = false;
}

/** The call is left unanswered, so that its job is running whenever `strike` comes. */
async function midJob(scene: Scene, strike: () => Promise<unknown>): Promise<void> {
  const { stall } = scene.stage.push;
  const before = stall.struck;
  stall.on = true;
  await until('a job is sending a push', () => stall.struck > before);
  await midWrite(scene);
  await strike();
  stall.on = false;
}

export const FAULTS = {
  async 'kill -9'(scene) {
    const { service } = scene.stage;
    await midJob(scene, () => service.stop('SIGKILL'));
    service.start();
  },
  async 'Postgres restarts'(scene) {
    const { stage, random } = scene;
    await midJob(scene, async () =>
      stage.controlPostgres?.('stop', '-m', random.pick(['fast', 'immediate'])),
    );
    await sleep(200 + random.below(1500));
    await stage.controlPostgres?.('restart');
  },
  'push fails': (scene) => suffer('a push is refused', scene.stage.push.outage, scene),
  'mail fails': (scene) => suffer('a mail is refused', scene.stage.mail.outage, scene),
  async 'disk is full'({ stage, field, random }) {
    const refusals = (): number => field.ledger.retries.get('storage_full') ?? 0;
    const before = refusals();
    stage.setDiskFull(true);
    await until('an upload is told that the disk is full', () => refusals() > before);
    await sleep(random.below(800));
    stage.setDiskFull(false);
  },
  'replies are lost': (scene) => suffer('a reply is lost', scene.stage.network.lostReplies, scene),
  async 'sockets drop'(scene) {
    await midWrite(scene);
    scene.stage.network.dropSockets();
  },
} satisfies Record<string, Fault>;

export type FaultName = keyof typeof FAULTS;

/** Recovered means that everyone is connected, a message is accepted, and every socket hears it. */
export function recovery({ field, players }: Scene): Promise<void> {
  const listeners = [field.host, ...players].map(({ listener }) => listener);
  const areReady = (): boolean => listeners.every(({ isReady }) => isReady);
  return until('every socket hears a new message', async () => {
    if (!areReady()) return false;
    const id = await say(field, field.host);
    const isHeard = (): boolean => listeners.every(({ heard }) => heard.has(id));
    for (let wait = 0; wait < 50 && areReady() && !isHeard(); wait++) await sleep(20);
    return isHeard();
  });
}
