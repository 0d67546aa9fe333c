import { contract } from '@fieldday/core';
import { ok, read, write } from '../../platform/http/endpoint';
import { changeThread, openDirect } from './direct';
import { listMessages } from './history';
import { markRead } from './presence';
import { sendMessage } from './send';
import { countUnread, getThread, listThreads } from './threads';

const { chat } = contract;

export const endpoints = [
  read(chat.threads, (ctx, { viewer, query }) => listThreads(ctx, viewer.id, query.box, query)),
  read(chat.unread, (ctx, { viewer }) => countUnread(ctx, viewer.id)),
  read(chat.get, (ctx, { viewer, params }) => getThread(ctx, viewer.id, params.id)),
  read(chat.messages, (ctx, { viewer, params, query }) => listMessages(ctx, viewer.id, params.id, query)),
  write(chat.openDirect, async (tx, { viewer, body }) =>
    getThread(tx, viewer.id, await openDirect(tx, viewer.id, body.userId)),
  ),
  write(chat.change, async (tx, { viewer, params, body }) => {
    await changeThread(tx, viewer.id, params.id, body);
    return getThread(tx, viewer.id, params.id);
  }),
  write(chat.send, (tx, { viewer, params, body }) => sendMessage(tx, viewer.id, params.id, body)),
  write(chat.markRead, async (tx, { viewer, params, body }) => {
    await markRead(tx, viewer.id, params.id, body.seq);
    return ok();
  }),
];
