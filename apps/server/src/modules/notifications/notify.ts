import { excerptOf, NOTIFICATION_KINDS, type NotificationKind } from '@fieldday/core';
import { sql } from 'kysely';
import { v7 as uuid } from 'uuid';
import type { Tx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import { prepared } from '../../platform/db/prepared';
import { deliverNotifications } from './deliver';
import { mailUnseen } from './mail';
import { pushUnseen } from './push';

export interface Notice {
  userId: string;
  kind: NotificationKind;
  /** Who caused it. Nobody is told of their own doing. */
  actorId?: string | undefined;
  subject: { id: string; title?: string; startsAt?: Date };
  count?: number;
  /** The comment, message or note that caused it. */
  source?: { id?: string; text: string };
}

const EXCERPT_LENGTH = 300;

/** For these, doing it again after undoing it is no news. */
const TOLD_ONCE: NotificationKind[] = ['followed', 'follow_requested', 'post_liked', 'message_request'];

/** One parameter for any number of rows: Postgres takes at most 65,535 in a statement. */
const store = prepared(
  (_, { json }: { json: string }) => sql`
    insert into notifications
    select * from json_populate_recordset(null::notifications, ${json}) as fresh
    where not (kind = any(${TOLD_ONCE}) and exists (
      select from notifications told
      where (told.subject_id, told.user_id, told.kind, told.actor_id) = (fresh.subject_id, fresh.user_id, fresh.kind, fresh.actor_id)
    ))`,
);

/** Stores the inbox rows and their delivery jobs with the change that they tell of, or not at all. */
export async function notify(tx: Tx, notices: Notice[]): Promise<void> {
  const rows = notices
    .filter(({ userId, actorId }) => userId !== actorId)
    .map(({ userId, kind, actorId, subject, source, count = 1 }) => ({
      id: uuid(),
      user_id: userId,
      kind,
      actor_id: actorId,
      subject_id: subject.id,
      subject_title: subject.title ?? '',
      subject_time: subject.startsAt,
      source_id: source?.id,
      excerpt: excerptOf(source?.text ?? '', EXCERPT_LENGTH),
      count,
      created_at: tx.now,
    }));
  if (rows.length === 0) return;
  tx.send(store.compile(tx, { json: JSON.stringify(rows) }));

  // The jobs pass over the ids that were not stored.
  const ids = rows.map(({ id }) => id);
  const urgent = rows.filter(({ kind }) => NOTIFICATION_KINDS[kind].urgent).map(({ id }) => id);
  await tx.jobs.enqueue(tx, deliverNotifications, { ids });
  if (tx.config.expoAccessToken) await tx.jobs.enqueue(tx, pushUnseen, { ids });
  if (tx.mailer && urgent.length > 0) await tx.jobs.enqueue(tx, mailUnseen, { ids: urgent });
}

export function notifyOfFollow(
  tx: Tx,
  kind: NotificationKind,
  actorId: string,
  userId: string,
): Promise<void> {
  return notify(tx, [{ userId, kind, actorId, subject: { id: actorId } }]);
}

/** Takes back notifications about these subjects, so that no inbox quotes what was deleted or is out of date. */
export function retract(
  tx: Tx,
  subjectIds: string[],
  only: { sourceId?: string; kind?: NotificationKind; userIds?: string[] } = {},
): void {
  let query = tx.db.deleteFrom('notifications').where('subjectId', '=', anyOf(subjectIds));
  if (only.sourceId) query = query.where('sourceId', '=', only.sourceId);
  if (only.kind) query = query.where('kind', '=', only.kind);
  if (only.userIds) query = query.where('userId', '=', anyOf(only.userIds));
  tx.send(query.compile());
}

/** After an edit, so that no inbox goes on quoting what was taken out. */
export async function requote(
  tx: Tx,
  subjectId: string,
  source: { id: string; text: string },
): Promise<void> {
  await tx.db
    .updateTable('notifications')
    .set({ excerpt: excerptOf(source.text, EXCERPT_LENGTH) })
    .where('subjectId', '=', subjectId)
    .where('sourceId', '=', source.id)
    .execute();
}
