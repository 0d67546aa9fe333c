import { ApiError } from '@fieldday/core';
import { tooLarge } from './http/bytes';

/** For a file that someone brought. The message says why, and what to do. */
export const unreadable = (message: string): ApiError => new ApiError(400, 'unreadable_file', message);

/** An error loses its fields on the way out of a worker. */
export type Refusable<Result> = { result: Result } | { refusal: ConstructorParameters<typeof ApiError> };

export async function refusable<Result>(work: () => Result | Promise<Result>): Promise<Refusable<Result>> {
  try {
    return { result: await work() };
  } catch (error) {
    if (!(error instanceof ApiError)) throw error;
    return { refusal: [error.status, error.code, error.message, error.fields] };
  }
}

/** A file that uses up a worker's memory or time is refused like any other. */
export async function orRefusal<Result>(task: Promise<Refusable<Result>>): Promise<Result> {
  const outcome = await task.catch((error: NodeJS.ErrnoException) => {
    const isSpent = error.code === 'ERR_WORKER_OUT_OF_MEMORY' || error.name === 'AbortError';
    throw isSpent ? tooLarge('This file holds too much to be read.') : error;
  });
  if ('refusal' in outcome) throw new ApiError(...outcome.refusal);
  return outcome.result;
}
