import type { Hub } from '../realtime/hub';
import type { Viewer } from './endpoint';
import type { Gate } from './mount';

/** The longest that a sign-out can go unnoticed, in a process that has lost its line to the others. */
const REMEMBER_MS = 30_000;

/** Spares the database a lookup for each request. A session that ends is forgotten as the news arrives. */
export function rememberViewers(hub: Hub, lookUp: Gate['authenticate']): Gate['authenticate'] {
  const byToken = new Map<string, { viewer: Viewer; since: number }>();
  const tokenOf = new Map<string, string>();
  let endings = 0;

  function forget(sessionId: string): void {
    byToken.delete(tokenOf.get(sessionId) ?? '');
    tokenOf.delete(sessionId);
  }

  hub.on('session-ended', ({ sessionId }) => {
    endings++;
    forget(sessionId);
  });
  hub.on('gap', () => {
    endings++;
    byToken.clear();
    tokenOf.clear();
  });

  return async (ctx, token, afresh) => {
    const now = ctx.now.getTime();
    const isRecent = ({ since }: { since: number }): boolean => Math.abs(now - since) < REMEMBER_MS;
    const known = byToken.get(token);
    if (known && !afresh && isRecent(known)) return known.viewer;

    const endingsBefore = endings;
    const viewer = await lookUp(ctx, token);
    // The oldest come first.
    for (const entry of byToken.values()) {
      if (isRecent(entry)) break;
      forget(entry.viewer.sessionId);
    }
    // Not an account that is about to get its profile, nor an answer that a sign-out may have overtaken.
    if (viewer?.hasProfile && endings === endingsBefore) {
      byToken.set(token, { viewer, since: now });
      tokenOf.set(viewer.sessionId, token);
    }
    return viewer;
  };
}
