import { setTimeout as sleep } from 'node:timers/promises';

/** Only a run that fails waits this long, so it can be generous to a busy machine. */
export const PATIENCE_MS = 180_000;

export async function until(what: string, holds: () => unknown, everyMs = 20): Promise<void> {
  const deadline = Date.now() + PATIENCE_MS;
  while (!(await holds())) {
    if (Date.now() > deadline) throw new Error(`Gave up waiting until ${what}.`);
    await sleep(everyMs);
  }
}
