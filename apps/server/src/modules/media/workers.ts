import { Tinypool } from 'tinypool';
import { MEDIA_WORKER } from '../../platform/package';
import type * as Tasks from './worker';

const TIME_LIMIT_MS = 60_000;

const pool = new Tinypool({
  filename: MEDIA_WORKER,
  minThreads: 0,
  maxThreads: 2,
  idleTimeout: 30_000,
  execArgv: [],
  resourceLimits: { maxOldGenerationSizeMb: 512 },
});

export function inWorker<Name extends keyof typeof Tasks>(
  name: Name,
  task: Parameters<(typeof Tasks)[Name]>[0],
): ReturnType<(typeof Tasks)[Name]> {
  return pool.run(task, { name, signal: AbortSignal.timeout(TIME_LIMIT_MS) }) as ReturnType<
    (typeof Tasks)[Name]
  >;
}
