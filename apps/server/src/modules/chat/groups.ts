import type { ThreadKind } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { deliver } from '../../platform/realtime/bus';
import { retract } from '../notifications';
import { deleteThreads } from './removal';

// A group's thread belongs to something in a higher module, which says who is in it.

export interface Group {
  subjectId: string;
  title: string;
  memberIds: string[];
}

/** Ids of the subjects whose thread has been opened. */
export const groupSubjects = sql<string>`(select subject_id from threads)`;

export async function hasGroup({ db }: Tx, subjectId: string): Promise<boolean> {
  return (
    (await db.selectFrom('threads').select('id').where('subjectId', '=', subjectId).executeTakeFirst()) !==
    undefined
  );
}

/** Gives the thread's id. Updating its row waits for any message under way, so nobody gets one after leaving. */
export async function setGroupMembers(tx: Tx, { subjectId, title, memberIds }: Group): Promise<string> {
  const { id: threadId, lastSeq } = await tx.db
    .updateTable('threads')
    .set({ title })
    .where('subjectId', '=', subjectId)
    .returning(['id', 'lastSeq'])
    .executeTakeFirstOrThrow();
  const gone = await tx.db
    .deleteFrom('threadMembers')
    .where('threadId', '=', threadId)
    .where(({ not, eb }) => not(eb('userId', '=', anyOf(memberIds))))
    .returning('userId')
    .execute();
  // A newcomer can read the history, which does not count as unread.
  await tx.db
    .insertInto('threadMembers')
    .values(memberIds.map((userId) => ({ threadId, userId, state: 'active', readSeq: lastSeq })))
    .onConflict((member) => member.doNothing())
    .execute();

  const userIds = gone.map(({ userId }) => userId);
  if (userIds.length > 0) retract(tx, [threadId], { userIds });
  await deliver(tx, userIds, { type: 'thread', threadId });
  return threadId;
}

export async function openGroup(tx: Tx, kind: ThreadKind, group: Group): Promise<string> {
  await tx.db
    .insertInto('threads')
    .values({ id: uuid(), kind, subjectId: group.subjectId, title: group.title })
    .onConflict((existing) => existing.doNothing())
    .execute();
  return setGroupMembers(tx, group);
}

export async function deleteGroups(tx: Tx, subjectIds: string[]): Promise<void> {
  const threads = await tx.db
    .selectFrom('threads')
    .select('id')
    .where('subjectId', '=', anyOf(subjectIds))
    .execute();
  await deleteThreads(
    tx,
    threads.map(({ id }) => id),
  );
}
