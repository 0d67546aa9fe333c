import type { Ctx } from '../context';
import { type Limit, ThrottledError, throttle } from '../throttle';

const MINUTE_MS = 60_000;
/** A process tells the others of a caller's requests each time they make up this part of the limit. */
const BATCHES = 20;

type Count = (ctx: Ctx, caller: string) => Promise<void> | undefined;

/**
 * Limits each caller's requests in a minute of the clock. They are counted in memory and added to the
 * shared count in batches, so an ordinary caller costs no query, and one past the limit costs no more.
 */
export function requestLimit(name: string, max: number): Count {
  const limit: Limit = { name, max, minutes: 1 };
  const batch = Math.ceil(max / BATCHES);
  let minute = 0;
  let counts = new Map<string, number>();

  return (ctx, caller) => {
    const now = ctx.now.getTime();
    if (Math.floor(now / MINUTE_MS) !== minute) {
      minute = Math.floor(now / MINUTE_MS);
      counts = new Map();
    }
    const ofMinute = counts;
    const count = (ofMinute.get(caller) ?? 0) + 1;
    ofMinute.set(caller, count);
    const refusal = (): Error => new ThrottledError(name, Math.ceil((MINUTE_MS - (now % MINUTE_MS)) / 1000));
    if (count > max) throw refusal();
    if (count % batch !== 0) return undefined;
    return throttle(ctx, limit, `${minute} ${caller}`, batch).catch((error: unknown) => {
      if (!(error instanceof ThrottledError)) throw error;
      ofMinute.set(caller, max);
      throw refusal();
    });
  };
}
