import { notificationHeadline, notificationPath } from '@fieldday/core';
import { Expo, type ExpoPushReceipt, type ExpoPushTicket } from 'expo-server-sdk';
import { type Ctx, type Tx, transact } from '../../platform/context';
import { anyOf } from '../../platform/db/any';
import type { Viewer } from '../../platform/http/endpoint';
import type { Job } from '../../platform/jobs';
import { type Delivery, loadDeliveries, mergeIds } from './deliver';

/** A token names one installation, so it follows whoever signed in there last. */
export async function registerDevice(
  tx: Tx,
  viewer: Viewer,
  device: { pushToken: string; platform: string },
): Promise<void> {
  await tx.db
    .deleteFrom('devices')
    .where((row) => row('sessionId', '=', viewer.sessionId).or('pushToken', '=', device.pushToken))
    .execute();
  await tx.db
    .insertInto('devices')
    .values({ ...device, sessionId: viewer.sessionId, userId: viewer.id })
    .onConflict((twice) => twice.doNothing())
    .execute();
}

const expo = ({ config }: Ctx): Expo => new Expo({ accessToken: config.expoAccessToken });

async function dropDeadTokens(
  ctx: Ctx,
  outcomes: [token: string | undefined, outcome: ExpoPushTicket | ExpoPushReceipt][],
): Promise<void> {
  for (const [token, outcome] of outcomes) {
    if (outcome.status === 'ok' || !token) continue;
    if (outcome.details?.error === 'DeviceNotRegistered')
      await ctx.db.deleteFrom('devices').where('pushToken', '=', token).execute();
    else ctx.log.warn({ reason: outcome.details?.error }, 'push refused');
  }
}

/** A ticket only says that Expo took a push. Its receipt says whether Apple or Google did. */
export const checkReceipts: Job<{ tokensByTicket: Record<string, string> }> = {
  name: 'check-push-receipts',
  delaySec: 15 * 60,
  async run(ctx, { tokensByTicket }) {
    for (const tickets of expo(ctx).chunkPushNotificationReceiptIds(Object.keys(tokensByTicket))) {
      const receipts = await expo(ctx).getPushNotificationReceiptsAsync(tickets);
      await dropDeadTokens(
        ctx,
        Object.entries(receipts).map(([ticket, receipt]) => [tokensByTicket[ticket], receipt]),
      );
    }
  },
};

async function pushBatch(ctx: Ctx, deliveries: Delivery[]): Promise<void> {
  const devices = await ctx.db
    .selectFrom('devices')
    .select(['userId', 'pushToken'])
    .where('userId', '=', anyOf(deliveries.map(({ userId }) => userId)))
    .execute();
  const messages = deliveries.flatMap(({ userId, notification, detail }) =>
    devices
      .filter((device) => device.userId === userId)
      .map(({ pushToken }) => ({
        to: pushToken,
        title: notificationHeadline(notification),
        body: detail,
        data: { id: notification.id, path: notificationPath(notification) },
        channelId: 'updates',
        sound: 'default',
      })),
  );
  for (const chunk of expo(ctx).chunkPushNotifications(messages)) {
    const tickets = await expo(ctx).sendPushNotificationsAsync(chunk);
    const tokens = chunk.map(({ to }) => String(to));
    const tokensByTicket = Object.fromEntries(
      tickets.flatMap((ticket, n) => (ticket.status === 'ok' ? [[ticket.id, tokens[n] ?? '']] : [])),
    );
    await transact(ctx, async (tx) => {
      // Marked as each chunk goes, so that a retry of this job repeats none.
      await tx.db
        .updateTable('notifications')
        .set({ pushedAt: tx.now })
        .where('id', '=', anyOf(chunk.map(({ data }) => String(data?.id))))
        .execute();
      await tx.jobs.enqueue(tx, checkReceipts, { tokensByTicket });
      await dropDeadTokens(
        tx,
        tickets.map((ticket, n) => [tokens[n], ticket]),
      );
    });
  }
}

/** An open app says within the delay that it showed a notification. Whatever it didn't is pushed. */
export const pushUnseen: Job<{ ids: string[] }> = {
  name: 'push-unseen-notifications',
  delaySec: 3,
  merge: mergeIds,
  async run(ctx, { ids }) {
    await pushBatch(
      ctx,
      (await loadDeliveries(ctx, ids)).filter(({ unseen, pushed }) => unseen && !pushed),
    );
  },
};
