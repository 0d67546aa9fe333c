import { sql } from 'kysely';
import { anyOf } from '../../platform/db/any';
import type { Job } from '../../platform/jobs';
import { broadcast } from '../../platform/realtime/bus';
import { visibleTo } from '../accounts';
import { presentNotification, selectNotifications } from './queries';

export const deliverNotifications: Job<{ ids: string[] }> = {
  name: 'deliver-notifications',
  async run(ctx, { ids }) {
    const rows = await selectNotifications(ctx)
      .where('id', '=', anyOf(ids))
      .where(visibleTo(sql.ref('userId'), 'actorId'))
      .orderBy('id')
      .execute();
    await broadcast(
      ctx,
      rows.map((row) => ({
        type: 'deliver',
        userId: row.userId,
        message: { type: 'notification', notification: presentNotification(ctx, row) },
      })),
    );
  },
};
