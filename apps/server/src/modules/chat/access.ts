import { notFound, type ThreadKind } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx } from '../../platform/context';
import { hiddenFrom, visibleTo } from '../accounts';

/** The viewer's threads as `threads`, with their membership as `me`. One between two people goes when its partner is hidden. */
export function myThreads(viewerId: string): RawBuilder<unknown> {
  return sql`threads join thread_members me on me.thread_id = threads.id and me.user_id = ${viewerId} and not (
    threads.kind not in ('event', 'team') and exists (select from thread_members o where o.thread_id = threads.id and o.user_id in ${hiddenFrom(viewerId)})
  )`;
}

export interface Membership {
  kind: ThreadKind;
  title: string;
  state: string;
  lastSeq: number;
}

export async function findMembership(
  ctx: Ctx,
  viewerId: string,
  threadId: string,
): Promise<Membership | undefined> {
  const { rows } =
    await sql<Membership>`select kind, title, state, last_seq from ${myThreads(viewerId)} where threads.id = ${threadId}`.execute(
      ctx.db,
    );
  return rows[0];
}

export async function requireMembership(ctx: Ctx, viewerId: string, threadId: string): Promise<Membership> {
  const membership = await findMembership(ctx, viewerId, threadId);
  if (!membership) throw notFound('chat');
  return membership;
}

export interface Listener {
  userId: string;
  state: string;
  muted: boolean;
}

/** Who hears of what this person does in a thread, themselves included. It is worked out anew each time. */
export function audienceOf({ db }: Ctx, threadId: string, actorId: string): Promise<Listener[]> {
  return db
    .selectFrom('threadMembers')
    .select(['userId', 'state', 'muted'])
    .where('threadId', '=', threadId)
    .where(visibleTo(actorId, 'userId'))
    .execute();
}
