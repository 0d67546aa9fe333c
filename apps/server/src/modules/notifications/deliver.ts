import { NOTIFICATION_KINDS, type Notification } from '@fieldday/core';
import { sql } from 'kysely';
import { DateTime } from 'luxon';
import type { Ctx } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { Job } from '../../platform/jobs';
import { broadcast } from '../../platform/realtime/bus';
import { recipients, visibleTo } from '../accounts';
import { presentNotification, selectNotifications } from './queries';

export interface Delivery {
  userId: string;
  notification: Notification;
  muted: boolean;
  /** Neither muted, nor read, nor shown on any device. */
  unseen: boolean;
  pushed: boolean;
  mailTo: string | null;
  /** The line under the headline, with any time in the person's zone. */
  detail: string;
}

export async function loadDeliveries(ctx: Ctx, ids: string[]): Promise<Delivery[]> {
  const rows = await selectNotifications(ctx)
    .innerJoin(recipients, 'recipient.id', 'userId')
    .clearSelect()
    .selectAll('notifications')
    .select([
      'mailTo',
      'timeZone',
      'mutedTopics',
      sql<string | null>`display_name`.as('displayName'),
      sql<string | null>`avatar_key`.as('avatarKey'),
    ])
    .where('notifications.id', '=', anyOf(ids))
    .where(visibleTo(sql.ref('userId'), 'actorId'))
    .orderBy('notifications.id')
    .execute();
  return rows.map((row) => {
    const muted = row.mutedTopics?.some((topic) => topic === NOTIFICATION_KINDS[row.kind].topic) ?? false;
    return {
      userId: row.userId,
      notification: presentNotification(ctx, row),
      muted,
      unseen: !muted && !row.readAt && !row.shownAt,
      pushed: row.pushedAt !== null,
      mailTo: row.mailedAt ? null : row.mailTo,
      // Slow, and only pushes and mails need it.
      get detail(): string {
        const when = row.subjectTime && DateTime.fromJSDate(row.subjectTime, { zone: row.timeZone ?? 'utc' });
        return when?.toFormat('ccc d LLL, HH:mm', { locale: 'en-US' }) ?? row.excerpt;
      },
    };
  });
}

export const mergeIds = (payloads: { ids: string[] }[]): { ids: string[] } => ({
  ids: payloads.flatMap(({ ids }) => ids),
});

export const deliverNotifications: Job<{ ids: string[] }> = {
  name: 'deliver-notifications',
  merge: mergeIds,
  async run(ctx, { ids }) {
    const deliveries = await loadDeliveries(ctx, ids);
    await broadcast(
      ctx,
      deliveries.map(({ userId, notification, muted }) => ({
        type: 'deliver',
        userIds: [userId],
        message: { type: 'notification', notification, quiet: muted },
      })),
    );
  },
};
