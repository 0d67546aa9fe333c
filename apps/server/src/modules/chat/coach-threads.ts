import { type RawBuilder, sql } from 'kysely';
import type { Tx } from '../../platform/context';
import { deliver } from '../../platform/realtime/bus';
import { pairOf, threadOfPair } from './direct';

/** While two people are coach and client, the thread that they share is of that kind. An enquiry stays in it. */
export async function openCoachThread(tx: Tx, coachId: string, clientId: string): Promise<void> {
  const { id: threadId } = await threadOfPair(tx, coachId, clientId);
  await tx.db
    .updateTable('threads')
    .set({ kind: 'coach', lastMessageAt: tx.now })
    .where('id', '=', threadId)
    .execute();
  await tx.db
    .updateTable('threadMembers')
    .set({ state: 'active' })
    .where('threadId', '=', threadId)
    .execute();
  await deliver(tx, [coachId, clientId], { type: 'thread', threadId });
}

export async function closeCoachThread({ db }: Tx, coachId: string, clientId: string): Promise<void> {
  await db
    .updateTable('threads')
    .set({ kind: 'direct' })
    .where('pair', '=', pairOf(coachId, clientId))
    .execute();
}

/** The viewer's thread with the person in `column`: `thread_id` and `unread_count`. */
export function threadWith(viewerId: string, column: string): RawBuilder<unknown> {
  const [me, other] = [sql`${viewerId}::uuid`, sql.ref(column)];
  // Joined instead, it is found by walking all of the viewer's threads, once for each of them.
  const mine = sql`select read_seq from thread_members where thread_id = threads.id and user_id = ${me} offset 0`;
  return sql`(
    select threads.id as thread_id, case when last_seq = read_seq then 0 else (
      select count(*) from messages m where m.thread_id = threads.id and m.seq > read_seq
    ) end as unread_count
    from threads, lateral (${mine}) as me
    where pair = least(${me}, ${other})::text || ' ' || greatest(${me}, ${other})::text
  )`;
}
