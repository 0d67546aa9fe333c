import { notificationHeadline, notificationPath } from '@fieldday/core';
import type { Job } from '../../platform/jobs';
import { loadDeliveries } from './deliver';

export const mailUnseen: Job<{ ids: string[] }> = {
  name: 'mail-unseen-notifications',
  delaySec: 15 * 60,
  async run(ctx, { ids }) {
    const failures: unknown[] = [];
    for (const { notification, unseen, mailTo, detail } of await loadDeliveries(ctx, ids)) {
      if (!unseen || !mailTo) continue;
      const subject = notificationHeadline(notification);
      const { publicUrl } = ctx.config;
      const text = [
        subject,
        detail,
        publicUrl + notificationPath(notification),
        `Choose what you hear about: ${publicUrl}/app/settings/notifications`,
      ];
      // One address that fails must not keep the mail from the others.
      await ctx.mailer?.send({ to: mailTo, subject, text: text.filter(Boolean).join('\n\n') }).then(
        () =>
          ctx.db
            .updateTable('notifications')
            .set({ mailedAt: ctx.now })
            .where('id', '=', notification.id)
            .execute(),
        (error: unknown) => failures.push(error),
      );
    }
    if (failures.length > 0) throw failures[0];
  },
};
