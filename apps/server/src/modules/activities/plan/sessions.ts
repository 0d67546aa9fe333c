import {
  addDays,
  type DaySpan,
  dayIn,
  instantOf,
  notFound,
  type ScheduledSession,
  sessionStatus,
} from '@fieldday/core';
import type { Selectable } from 'kysely';
import type { Ctx, Tx } from '../../../platform/context';
import type { ScheduledSessions } from '../../../platform/db/tables.generated';
import { timeZoneOf } from '../../accounts';
import { mayFollow } from '../../coach-links';
import { checkSpan } from '../access';

export type SessionRow = Selectable<ScheduledSessions>;

export const MAX_SESSIONS_A_DAY = 20;

function presentSession(ctx: Ctx, zone: string, row: SessionRow): ScheduledSession {
  return {
    ...row,
    date: instantOf(zone, row.day, row.time ?? '12:00').toISOString(),
    dueAt: row.dueAt.toISOString(),
    completedAt: row.completedAt?.toISOString() ?? null,
    status: sessionStatus(row, ctx.now),
  };
}

export async function listSessions(
  ctx: Ctx,
  userId: string,
  wanted: Partial<DaySpan>,
): Promise<ScheduledSession[]> {
  const zone = await timeZoneOf(ctx, userId);
  const { from = addDays(dayIn(zone, ctx.now), -28), to = addDays(from, 394) } = wanted;
  checkSpan({ from, to });
  const rows = await ctx.db
    .selectFrom('scheduledSessions')
    .selectAll()
    .where('userId', '=', userId)
    .where('day', '>=', from)
    .where('day', '<=', to)
    .orderBy('day')
    .orderBy('time')
    .orderBy('id')
    .execute();
  return rows.map((row) => presentSession(ctx, zone, row));
}

export async function getSession(ctx: Ctx, viewerId: string, id: string): Promise<ScheduledSession> {
  const row = await ctx.db
    .selectFrom('scheduledSessions')
    .selectAll()
    .where('id', '=', id)
    .executeTakeFirst();
  if (!row || !(await mayFollow(ctx, viewerId, row.userId))) throw notFound('session');
  return presentSession(ctx, await timeZoneOf(ctx, row.userId), row);
}

export async function lockSession(tx: Tx, viewerId: string, id: string): Promise<SessionRow> {
  const row = await tx.db
    .selectFrom('scheduledSessions')
    .selectAll()
    .where('id', '=', id)
    .forUpdate()
    .executeTakeFirst();
  if (!row || !(await mayFollow(tx, viewerId, row.userId))) throw notFound('session');
  return row;
}
