import { hasCode } from './errors';

/** A minute short of the limit, so that it still holds when the read arrives. */
const ALWAYS_READABLE_MS = 30 * 86_400_000 - 60_000;

/**
 * Without the history permission, a read that starts over 30 days before the first grant fails. The library
 * never reports that permission, so the only way to know is to try.
 */
export async function withinHistory<Result>(
  from: Date,
  read: (from: Date) => Promise<Result>,
): Promise<Result> {
  try {
    return await read(from);
  } catch (error) {
    const limit = new Date(Date.now() - ALWAYS_READABLE_MS);
    if (from >= limit || hasCode(error, 'IO_EXCEPTION', 'SERVICE_UNAVAILABLE')) throw error;
    return read(limit);
  }
}
