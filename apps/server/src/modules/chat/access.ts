import { notFound, type ThreadKind } from '@fieldday/core';
import { type RawBuilder, sql } from 'kysely';
import type { Ctx, Tx } from '../../platform/context';
import { prepared } from '../../platform/db/prepared';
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

type Asked = { viewerId: string; threadId: string };

const membership = ({ viewerId, threadId }: Asked): RawBuilder<Membership> =>
  sql`select kind, title, state, last_seq from ${myThreads(viewerId)} where threads.id = ${threadId}`;

const readMembership = prepared((_, asked: Asked) => membership(asked));
const lockedMembership = prepared(
  (_, asked: Asked) => sql<Membership>`${membership(asked)} for no key update of threads`,
);

export async function findMembership(
  ctx: Ctx,
  viewerId: string,
  threadId: string,
): Promise<Membership | undefined> {
  return (await readMembership.rows(ctx, { viewerId, threadId }))[0];
}

/** The lock lasts until the commit, so sequence numbers become visible in order and a catch-up misses none. */
export async function lockThread(tx: Tx, viewerId: string, threadId: string): Promise<Membership> {
  const [locked] = await lockedMembership.rows(tx, { viewerId, threadId });
  if (!locked) throw notFound('chat');
  return locked;
}

export async function requireMembership(ctx: Ctx, viewerId: string, threadId: string): Promise<Membership> {
  const found = await findMembership(ctx, viewerId, threadId);
  if (!found) throw notFound('chat');
  return found;
}

export interface Listener {
  userId: string;
  state: string;
  muted: boolean;
}

const audience = prepared(({ db }, { viewerId, threadId }: Asked) =>
  db
    .selectFrom('threadMembers')
    .select(['userId', 'state', 'muted'])
    .where('threadId', '=', threadId)
    .where(visibleTo(viewerId, 'userId')),
);

/** Who hears of what this person does in a thread, themselves included. It is worked out anew each time. */
export const audienceOf = (ctx: Ctx, threadId: string, actorId: string): Promise<Listener[]> =>
  audience.rows(ctx, { viewerId: actorId, threadId });
