import type { NotificationKind } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { deliverNotifications } from './deliver';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  /** Who caused it. Nobody is told of their own doing. */
  actorId?: string | undefined;
  subject: { id: string; title: string; startsAt?: Date };
  count?: number;
}

/** Stores the inbox rows and their delivery job with the change that they tell of, or not at all. */
export async function notify(tx: Tx, notices: Notice[]): Promise<void> {
  const rows = notices
    .filter(({ userId, actorId }) => userId !== actorId)
    .map(({ userId, kind, actorId, subject, count = 1 }) => ({
      id: uuid(),
      user_id: userId,
      kind,
      actor_id: actorId,
      subject_id: subject.id,
      subject_title: subject.title,
      subject_time: subject.startsAt,
      count,
      created_at: tx.now,
    }));
  if (rows.length === 0) return;
  // One parameter for any number of rows: Postgres takes at most 65,535 in a statement.
  await sql`insert into notifications select * from json_populate_recordset(null::notifications, ${JSON.stringify(rows)})`.execute(
    tx.db,
  );
  await tx.jobs.enqueue(tx, deliverNotifications, { ids: rows.map(({ id }) => id) });
}
