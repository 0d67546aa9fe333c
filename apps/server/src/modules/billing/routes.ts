import { contract } from '@fieldday/core';
import { ok, read, write, writeDirect } from '../../platform/http/endpoint';
import { type Limit, throttle } from '../../platform/throttle';
import { claimAppStorePurchase, hearAppStore } from './app-store';
import { listSubscriptions, plansOf } from './plans';
import { claimPlayPurchase, hearPlay } from './play';
import { buyInSandbox } from './sandbox';

const { billing } = contract;

const RECEIPTS: Limit = { name: 'receipts', max: 60, minutes: 60 };
const CLAIM = { app_store: claimAppStorePurchase, play: claimPlayPurchase };

export const endpoints = [
  read(billing.subscriptions, (ctx, { viewer }) => listSubscriptions(ctx, viewer.id)),
  writeDirect(billing.claim, async (ctx, { viewer, body }) => {
    await throttle(ctx, RECEIPTS, viewer.id);
    await CLAIM[body.store](ctx, viewer.id, body.receipt);
    return plansOf(ctx, viewer.id);
  }),
  writeDirect(billing.appStoreNotice, (ctx, { body }) => hearAppStore(ctx, body.signedPayload).then(ok)),
  writeDirect(billing.playNotice, (ctx, { query, body }) =>
    hearPlay(ctx, query.secret, body.message.data).then(ok),
  ),
  write(billing.sandboxPurchase, (tx, { viewer, body }) =>
    buyInSandbox(tx, viewer.id, body.plan).then(() => plansOf(tx, viewer.id)),
  ),
];
