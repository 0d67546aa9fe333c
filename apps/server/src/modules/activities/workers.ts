import { ApiError } from '@fieldday/core';
import { tooLarge } from '../../platform/http/bytes';
import { ACTIVITY_WORKER } from '../../platform/package';
import { workerPool } from '../../platform/workers';
import type * as Tasks from './worker';

export const inWorker = workerPool<typeof Tasks>(ACTIVITY_WORKER, 256);

/** A file that uses up a worker's memory or time is refused like any other. */
export async function orRefusal<Result>(task: Promise<Tasks.Refusable<Result>>): Promise<Result> {
  const outcome = await task.catch((error: NodeJS.ErrnoException) => {
    const isSpent = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError';
    throw isSpent ? tooLarge('This file holds too much to be read.') : error;
  });
  if ('refusal' in outcome) throw new ApiError(...outcome.refusal);
  return outcome.result;
}
