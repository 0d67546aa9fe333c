import { ApiError, DAY_MS, HOUR_MS, notFound, type Page, type Session, type SignedIn } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import type { Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import { broadcast } from '../../platform/realtime/bus';
import { digestOfToken, newToken } from './tokens';

const IDLE_DAYS = 180;

export const idleSince = (now: Date): Date => new Date(now.getTime() - IDLE_DAYS * DAY_MS);

export async function startSession(tx: Tx, userId: string, deviceName = 'Unknown device'): Promise<SignedIn> {
  const { suspendedAt } = await tx.db
    .selectFrom('users')
    .select('suspendedAt')
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
  if (suspendedAt)
    throw new ApiError(
      403,
      'suspended',
      'A moderator suspended this account. The contact page says how to appeal.',
    );
  const { token, tokenDigest } = newToken(tx.signer);
  await tx.db
    .insertInto('sessions')
    .values({
      id: uuid(),
      userId,
      tokenDigest,
      deviceName,
      createdAt: tx.now,
      lastSeenAt: tx.now,
    })
    .execute();
  tx.afterCommit(() => logSecurity(tx.log, 'signed in', userId));
  return { token, userId };
}

const sessionOf = prepared(({ db }, { tokenDigest }: { tokenDigest: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('profiles', 'profiles.userId', 'sessions.userId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.userId', 'isModerator', 'lastSeenAt', 'profiles.userId as profileId'])
    .where('tokenDigest', '=', tokenDigest),
);

export async function authenticate(ctx: Ctx, token: string): Promise<Viewer | undefined> {
  const tokenDigest = digestOfToken(ctx.signer, token);
  if (!tokenDigest) return undefined;
  const [session] = await sessionOf.rows(ctx, { tokenDigest });
  if (!session || session.lastSeenAt < idleSince(ctx.now)) return undefined;
  if (ctx.now.getTime() - session.lastSeenAt.getTime() > HOUR_MS) {
    await ctx.db.updateTable('sessions').set({ lastSeenAt: ctx.now }).where('id', '=', session.id).execute();
  }
  return {
    id: session.userId,
    sessionId: session.id,
    hasProfile: session.profileId !== null,
    isModerator: session.isModerator,
  };
}

export async function holderOfSession({ db }: Ctx, sessionId: string): Promise<string | undefined> {
  return (await db.selectFrom('sessions').select('userId').where('id', '=', sessionId).executeTakeFirst())
    ?.userId;
}

export async function listSessions(ctx: Ctx, viewer: Viewer, paging: Paging): Promise<Page<Session>> {
  const before = readCursor(paging, idCursor);
  let query = ctx.db
    .selectFrom('sessions')
    .select(['id', 'deviceName', 'createdAt', 'lastSeenAt'])
    .where('userId', '=', viewer.id)
    .where('lastSeenAt', '>=', idleSince(ctx.now));
  if (before) query = query.where('id', '<', before);
  const rows = await query
    .orderBy('id', 'desc')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(
    rows,
    paging,
    ({ id }) => id,
    (row) => ({
      ...row,
      createdAt: row.createdAt.toISOString(),
      lastSeenAt: row.lastSeenAt.toISOString(),
      current: row.id === viewer.sessionId,
    }),
  );
}

/** This process learns of it at once, so that the very next request is refused. */
function announceEnd(tx: Tx, userId: string, sessions: { id: string }[]): Promise<void> {
  const ends = sessions.map(({ id }) => ({ type: 'session-ended' as const, userId, sessionId: id }));
  for (const end of ends) tx.afterCommit(() => tx.hub.tell(end));
  return broadcast(tx, ends);
}

export async function endSession(tx: Tx, userId: string, sessionId: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .returning('id')
    .execute();
  if (ended.length === 0) throw notFound('device');
  await announceEnd(tx, userId, ended);
}

export async function endAllSessions(tx: Tx, userId: string, exceptId?: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptId ?? null)
    .returning('id')
    .execute();
  await announceEnd(tx, userId, ended);
}
