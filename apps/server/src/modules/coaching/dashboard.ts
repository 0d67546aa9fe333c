import {
  type AssignedSession,
  type Attention,
  addDays,
  adherencePercent,
  type CoachedClient,
  DAY_MS,
  notFound,
} from '@fieldday/core';
import { sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import type { JsonText } from '../../platform/http/json-text';
import { people, presentPerson, visibleTo } from '../accounts';
import { assignedBy, standingOf } from '../activities';
import { requirePlan } from '../billing';
import { threadWith } from '../chat';
import { links } from '../coach-links';

interface Row extends Pick<CoachedClient, 'threadId' | 'unreadCount' | 'recent' | 'checkInWeekday'> {
  id: string;
  displayName: string;
  avatarKey: string | null;
  startedAt: Date;
  lastActivityAt: Date | null;
  hasPlan: boolean;
  awaitsReply: boolean;
}

const LOW_ADHERENCE = 60;
const QUIET_DAYS = 10;

/** The most pressing first. Nothing is said of adherence until something has been missed. */
function attentionOf(row: Row, percent: number, now: Date): Attention[] {
  const lastSign = Math.max(row.startedAt.getTime(), row.lastActivityAt?.getTime() ?? 0);
  const latest = row.recent.slice(-2);
  const reasons: [Attention, boolean][] = [
    ['message', row.unreadCount > 0],
    ['check_in', row.awaitsReply],
    ['missing_sessions', latest.includes(false) && (percent < LOW_ADHERENCE || !latest.includes(true))],
    ['quiet', !latest.includes(true) && now.getTime() - lastSign > QUIET_DAYS * DAY_MS],
    ['nothing_planned', !row.hasPlan && row.recent.length > 0],
  ];
  return reasons.filter(([, applies]) => applies).map(([reason]) => reason);
}

function present(ctx: Ctx, row: Row): CoachedClient {
  const { id, threadId, unreadCount, recent, checkInWeekday } = row;
  const done = recent.filter(Boolean).length;
  const percent = adherencePercent(done, recent.length - done);
  return {
    userId: id,
    person: presentPerson(ctx, row),
    status: 'active',
    since: row.startedAt.toISOString(),
    threadId,
    adherencePercent: percent,
    done,
    missed: recent.length - done,
    recent,
    lastActivityAt: row.lastActivityAt?.toISOString() ?? null,
    unreadCount,
    checkInWeekday,
    attention: attentionOf(row, percent, ctx.now),
  };
}

/** One statement, however many clients. */
export async function listClients(ctx: Ctx, coachId: string, clientId?: string): Promise<CoachedClient[]> {
  await requirePlan(ctx, coachId, 'pro', 'read');
  const { rows } = await sql<Row>`
    select person.*, started_at, check_in_weekday, thread.*, standing.*,
      client_id in (select user_id from check_ins where coach_id = ${coachId} and replied_at is null) as awaits_reply
    from ${links} join ${people('person')} on person.id = client_id,
      lateral (select * from ${threadWith(coachId, 'link.clientId')} as found offset 0) as thread,
      lateral ${standingOf(ctx, coachId, 'link.clientId')} as standing
    where coach_id = ${coachId} and ${visibleTo(coachId, 'link.clientId')} ${clientId ? sql`and client_id = ${clientId}` : sql``}
    order by lower(display_name), person.id`.execute(ctx.db);
  return rows.map((row) => present(ctx, row)).sort((a, b) => b.attention.length - a.attention.length);
}

export async function getClient(ctx: Ctx, coachId: string, clientId: string): Promise<CoachedClient> {
  const [client] = await listClients(ctx, coachId, clientId);
  if (!client) throw notFound('client');
  return client;
}

export async function reviewWeek(
  ctx: Ctx,
  coachId: string,
  from: string,
): Promise<JsonText<AssignedSession[]>> {
  await requirePlan(ctx, coachId, 'pro', 'read');
  return assignedBy(ctx, coachId, { from, to: addDays(from, 6) });
}
