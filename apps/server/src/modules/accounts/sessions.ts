import { ApiError, DAY_MS, HOUR_MS, notFound, type Page, type Session, type SignedIn } from '@fieldday/core';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import type { Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import { broadcast } from '../../platform/realtime/bus';
import { digest, randomToken } from '../../platform/signer';

const IDLE_DAYS = 180;

export const idleSince = (now: Date): Date => new Date(now.getTime() - IDLE_DAYS * DAY_MS);

/** The signature turns away made-up tokens without a query; the row is what makes a token revocable. */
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
  const secret = randomToken();
  await tx.db
    .insertInto('sessions')
    .values({
      id: uuid(),
      userId,
      tokenDigest: digest(secret),
      deviceName,
      createdAt: tx.now,
      lastSeenAt: tx.now,
    })
    .execute();
  tx.afterCommit(() => logSecurity(tx.log, 'signed in', userId));
  return { token: `${secret}.${tx.signer.sign('session', secret)}`, userId };
}

export async function authenticate(ctx: Ctx, token: string): Promise<Viewer | undefined> {
  const [secret = '', signature = '', extra] = token.split('.');
  if (extra !== undefined || !ctx.signer.verify('session', secret, signature)) return undefined;
  const session = await ctx.db
    .selectFrom('sessions')
    .leftJoin('profiles', 'profiles.userId', 'sessions.userId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.userId', 'isModerator', 'lastSeenAt', 'profiles.userId as profileId'])
    .where('tokenDigest', '=', digest(secret))
    .executeTakeFirst();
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

function closeSockets(tx: Tx, userId: string, sessions: { id: string }[]): Promise<void> {
  return broadcast(
    tx,
    sessions.map(({ id }) => ({ type: 'session-ended', userId, sessionId: id })),
  );
}

export async function endSession(tx: Tx, userId: string, sessionId: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .returning('id')
    .execute();
  if (ended.length === 0) throw notFound('device');
  await closeSockets(tx, userId, ended);
}

export async function endAllSessions(tx: Tx, userId: string, exceptId?: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptId ?? null)
    .returning('id')
    .execute();
  await closeSockets(tx, userId, ended);
}
