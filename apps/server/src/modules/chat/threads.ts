import { excerptOf, notFound, type Page, type Thread } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { type Paging, pageOf, readCursor, timeCursor } from '../../platform/db/paging';
import { loadPeople, visibleTo } from '../accounts';
import { myThreads } from './access';

const COUNT_UP_TO = 100;

interface ThreadRow
  extends Pick<Thread, 'id' | 'kind' | 'subjectId' | 'title' | 'muted' | 'unreadCount' | 'seenUpTo'> {
  state: string;
  partnerId: string | null;
  senderId: string | null;
  text: string | null;
  lastMessageAt: Date | null;
}

const unread = (viewerId: string): RawBuilder<unknown> =>
  sql`select from messages m where m.thread_id = threads.id and m.seq > me.read_seq and ${visibleTo(viewerId, 'm.senderId')}`;

async function loadThreads(
  ctx: Ctx,
  viewerId: string,
  where: RawBuilder<unknown>,
  limit: number,
): Promise<Thread[]> {
  const others = sql`thread_members o where o.thread_id = threads.id and o.user_id <> ${viewerId}`;
  const { rows } = await sql<ThreadRow>`
    select threads.id, kind, subject_id, title, me.state, me.muted, last_message_at,
      (select count(*) from (${unread(viewerId)} limit ${sql.lit(COUNT_UP_TO)}) as unread) as unread_count,
      (select coalesce(max(o.read_seq), 0) from ${others} and o.state = 'active' and ${visibleTo(viewerId, 'o.userId')}) as seen_up_to,
      case when kind not in ('event', 'team') then (select o.user_id from ${others}) end as partner_id,
      last.sender_id, last.text
    from ${myThreads(viewerId)}
    left join lateral (
      select sender_id, text from messages m where m.thread_id = threads.id and ${visibleTo(viewerId, 'm.senderId')} order by seq desc limit 1
    ) as last on true
    where ${where} order by last_message_at desc, threads.id desc limit ${limit}`.execute(ctx.db);

  const people = await loadPeople(
    ctx,
    viewerId,
    rows.flatMap(({ partnerId, senderId }) => [partnerId ?? [], senderId ?? []].flat()),
  );
  return rows.map(({ state, partnerId, senderId, text, lastMessageAt, ...thread }) => {
    const [partner = null, sender] = [people.get(partnerId ?? ''), people.get(senderId ?? '')];
    return {
      ...thread,
      title: [partner?.displayName, (!partner || thread.kind === 'listing') && thread.title]
        .filter(Boolean)
        .join(' · '),
      partner,
      isRequest: state !== 'active',
      lastMessage: sender
        ? { senderId: sender.id, senderName: sender.displayName, text: excerptOf(text ?? '') }
        : null,
      lastMessageAt: lastMessageAt?.toISOString() ?? null,
    };
  });
}

export async function getThread(ctx: Ctx, viewerId: string, threadId: string): Promise<Thread> {
  const [thread] = await loadThreads(ctx, viewerId, sql`threads.id = ${threadId}`, 1);
  if (!thread) throw notFound('chat');
  return thread;
}

const STATES = { all: ['active', 'asked'], chats: ['active'], requests: ['asked'] };

export async function listThreads(
  ctx: Ctx,
  viewerId: string,
  box: keyof typeof STATES,
  paging: Paging,
): Promise<Page<Thread>> {
  const last = readCursor(paging, timeCursor);
  const older = last
    ? sql`(last_message_at, threads.id) < (${last[0]}, ${last[1]})`
    : sql`last_message_at is not null`;
  const threads = await loadThreads(
    ctx,
    viewerId,
    sql`me.state = any(${STATES[box]}) and ${older}`,
    paging.limit + 1,
  );
  return pageOf(
    threads,
    paging,
    ({ lastMessageAt, id }) => [lastMessageAt, id],
    (thread) => thread,
  );
}

export async function countUnread(ctx: Ctx, viewerId: string): Promise<{ chats: number; requests: number }> {
  const { rows } = await sql<{ chats: number; requests: number }>`
    select count(*) filter (where state = 'active' and not muted and last_seq > read_seq and exists (${unread(viewerId)})) as chats,
      count(*) filter (where state = 'asked' and last_seq > 0) as requests
    from ${myThreads(viewerId)}`.execute(ctx.db);
  return rows[0] ?? { chats: 0, requests: 0 };
}
