import type { Notification } from '@fieldday/core';
import type { Selectable, SelectQueryBuilder } from 'kysely';
import type { Ctx } from '../../platform/context';
import type { DB, Notifications } from '../../platform/db/tables.generated';
import { people, presentPerson } from '../accounts';

type NotificationRow = Selectable<Notifications> & { displayName: string | null; avatarKey: string | null };

export function selectNotifications({ db }: Ctx): SelectQueryBuilder<DB, 'notifications', NotificationRow> {
  const withActors = db
    .selectFrom('notifications')
    .leftJoin(people('actor'), 'actor.id', 'actorId')
    .selectAll('notifications')
    .select(['displayName', 'avatarKey']);
  return db.selectFrom(withActors.as('notifications')).selectAll() as SelectQueryBuilder<
    DB,
    'notifications',
    NotificationRow
  >;
}

export function presentNotification(ctx: Ctx, row: NotificationRow): Notification {
  const { id, kind, subjectId, subjectTitle, count, actorId, displayName, avatarKey } = row;
  return {
    id,
    kind,
    subjectId,
    subjectTitle,
    subjectTime: row.subjectTime?.toISOString() ?? null,
    excerpt: row.excerpt,
    count,
    actor: actorId && displayName ? presentPerson(ctx, { id: actorId, displayName, avatarKey }) : null,
    createdAt: row.createdAt.toISOString(),
    read: row.readAt !== null,
  };
}
