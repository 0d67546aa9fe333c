import { contract } from '@fieldday/core';
import { ok, read, write } from '../../platform/http/endpoint';
import { countUnread, listInbox, markRead } from './inbox';
import { registerDevice } from './push';

export const endpoints = [
  read(contract.notifications.list, async (ctx, { viewer, query }) => ({
    ...(await listInbox(ctx, viewer.id, query)),
    unreadCount: await countUnread(ctx, viewer.id),
  })),
  write(contract.notifications.registerDevice, async (tx, { viewer, body }) => {
    await registerDevice(tx, viewer, body);
    return ok();
  }),
  write(contract.notifications.markRead, async (tx, { viewer, body }) => {
    await markRead(tx, viewer.id, body.upToId);
    return ok();
  }),
];
