import { ApiError, DAY_MS, HOUR_MS, notFound, type Page, type Session, type SignedIn } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import type { Viewer } from '../../platform/http/endpoint';
import { logSecurity } from '../../platform/log';
import { broadcast } from '../../platform/realtime/bus';
import { codeRequired, hasSecondFactor } from './codes';
import { mailSignedIn } from './mails';
import { digestOfToken, newToken } from './tokens';

const IDLE_DAYS = 180;
const LIFETIME_DAYS = 365;
const MAX_DEVICES = 50;

const daysBefore = (now: Date, days: number): Date => new Date(now.getTime() - days * DAY_MS);

const isLive = (now: Date): RawBuilder<boolean> =>
  sql`(last_seen_at >= ${daysBefore(now, IDLE_DAYS)} and created_at >= ${daysBefore(now, LIFETIME_DAYS)})`;

interface Entry {
  method: 'sign-up' | 'password' | 'apple' | 'reset link';
  /** Whether the second factor was given. */
  withCode: boolean;
  /** Whether to mail the owner. */
  isNews: boolean;
  deviceName: string | undefined;
}

/** The devices unused for longest make room. */
async function endSurplusSessions(tx: Tx, userId: string): Promise<void> {
  const surplus = tx.db
    .selectFrom('sessions')
    .select('id')
    .where('userId', '=', userId)
    .orderBy('lastSeenAt', 'desc')
    .orderBy('id', 'desc')
    .offset(MAX_DEVICES);
  await announceEnd(
    tx,
    await tx.db.deleteFrom('sessions').where('id', 'in', surplus).returning(['id', 'userId']).execute(),
  );
}

export async function startSession(
  tx: Tx,
  userId: string,
  { method, withCode, isNews, deviceName = 'Unknown device' }: Entry,
): Promise<SignedIn> {
  const { suspendedAt, emailVerifiedAt } = await tx.db
    .selectFrom('users')
    .select(['suspendedAt', 'emailVerifiedAt'])
    .where('id', '=', userId)
    .forShare()
    .executeTakeFirstOrThrow();
  // Asked again under the lock, so that no way in can leave it out, nor overtake its being turned on.
  const { isOn } = await tx.db.selectNoFrom(hasSecondFactor(userId).as('isOn')).executeTakeFirstOrThrow();
  if (isOn && !withCode) throw codeRequired();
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
      codeGivenAt: withCode ? tx.now : null,
    })
    .execute();
  await endSurplusSessions(tx, userId);
  if (isNews && emailVerifiedAt && tx.mailer)
    await tx.jobs.enqueue(tx, mailSignedIn, { userId, deviceName, at: tx.now.toISOString() });
  tx.afterCommit(() => logSecurity(tx.log, 'signed in', userId, { method, withCode }));
  return { token, userId };
}

const sessionOf = prepared(({ db }, { tokenDigest }: { tokenDigest: string }) =>
  db
    .selectFrom('sessions')
    .leftJoin('profiles', 'profiles.userId', 'sessions.userId')
    .innerJoin('users', 'users.id', 'sessions.userId')
    .select(['sessions.id', 'sessions.userId', 'isModerator', 'profiles.userId as profileId'])
    .select(['sessions.createdAt', 'lastSeenAt', 'codeGivenAt'])
    .where('tokenDigest', '=', tokenDigest),
);

export async function authenticate(ctx: Ctx, token: string): Promise<Viewer | undefined> {
  const tokenDigest = digestOfToken(ctx.signer, token);
  if (!tokenDigest) return undefined;
  const [session] = await sessionOf.rows(ctx, { tokenDigest });
  if (
    !session ||
    session.lastSeenAt < daysBefore(ctx.now, IDLE_DAYS) ||
    session.createdAt < daysBefore(ctx.now, LIFETIME_DAYS)
  )
    return undefined;
  if (ctx.now.getTime() - session.lastSeenAt.getTime() > HOUR_MS) {
    await ctx.db.updateTable('sessions').set({ lastSeenAt: ctx.now }).where('id', '=', session.id).execute();
  }
  return {
    id: session.userId,
    sessionId: session.id,
    hasProfile: session.profileId !== null,
    isModerator: session.isModerator,
    codeGivenAt: session.codeGivenAt,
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
    .where(isLive(ctx.now));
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
function announceEnd(tx: Tx, sessions: { id: string; userId: string }[]): Promise<void> {
  const ends = sessions.map(({ id, userId }) => ({ type: 'session-ended' as const, userId, sessionId: id }));
  for (const end of ends) tx.afterCommit(() => tx.hub.tell(end));
  return broadcast(tx, ends);
}

export async function endSession(tx: Tx, userId: string, sessionId: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', '=', sessionId)
    .returning(['id', 'userId'])
    .execute();
  if (ended.length === 0) throw notFound('device');
  await announceEnd(tx, ended);
  tx.afterCommit(() => logSecurity(tx.log, 'signed out', userId));
}

export async function endAllSessions(tx: Tx, userId: string, exceptId?: string): Promise<void> {
  const ended = await tx.db
    .deleteFrom('sessions')
    .where('userId', '=', userId)
    .where('id', 'is distinct from', exceptId ?? null)
    .returning(['id', 'userId'])
    .execute();
  await announceEnd(tx, ended);
}

/** Requests are refused from the moment a session lapses. This closes its socket, and stops its push. */
export async function endLapsedSessions(tx: Tx): Promise<void> {
  const lapsed = await tx.db
    .deleteFrom('sessions')
    .where(({ not }) => not(isLive(tx.now)))
    .returning(['id', 'userId'])
    .execute();
  await announceEnd(tx, lapsed);
}
