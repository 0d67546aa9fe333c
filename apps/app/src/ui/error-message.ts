import { ApiError, UnreachableError } from '@fieldday/core';

/** What to tell a person about an error. */
export function messageOf(error: unknown): string {
  if (error instanceof ApiError) return Object.values(error.fields ?? {})[0] ?? error.message;
  return error instanceof UnreachableError ? error.message : 'Something went wrong. Try again.';
}
