import { Tinypool } from 'tinypool';

const TIME_LIMIT_MS = 60_000;

export type InWorker<Tasks extends Record<keyof Tasks, (task: never) => unknown>> = <
  Name extends keyof Tasks & string,
>(
  name: Name,
  task: Parameters<Tasks[Name]>[0],
) => Promise<Awaited<ReturnType<Tasks[Name]>>>;

/** Runs a file's exported functions off the event loop, each under a limit of time and memory. */
export function workerPool<Tasks extends Record<keyof Tasks, (task: never) => unknown>>(
  filename: string,
  megabytes: number,
  timeLimitMs = TIME_LIMIT_MS,
): InWorker<Tasks> {
  const pool = new Tinypool({
    filename,
    minThreads: 0,
    maxThreads: 2,
    idleTimeout: 30_000,
    execArgv: [],
    resourceLimits: { maxOldGenerationSizeMb: megabytes, maxYoungGenerationSizeMb: 16 },
  });
  return (name, task) => pool.run(task, { name, signal: AbortSignal.timeout(timeLimitMs) });
}
