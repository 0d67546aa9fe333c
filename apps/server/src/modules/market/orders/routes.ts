import { contract, type Order } from '@fieldday/core';
import type { Ctx } from '../../../platform/context';
import { wholeList } from '../../../platform/db/paging';
import { read, type Viewer, write, writeDirect } from '../../../platform/http/endpoint';
import { buy, pay } from './buying';
import { explain } from './disputes';
import { cancelOrder, refundOrder } from './ending';
import {
  confirmPayment,
  countSession,
  fulfil,
  handOver,
  handoverCode,
  inviteFromCoach,
  rate,
  ship,
  threadOfOrder,
} from './fulfilment';
import { changeMeeting, listMeetings } from './meetings';
import { getOrder, listOrders, summariseSales } from './present';

const { orders } = contract;

/** Does something to an order, and answers with it. */
const step =
  <Context extends Ctx, Body>(
    work: (context: Context, viewerId: string, id: string, body: Body) => Promise<void>,
  ) =>
  async (
    context: Context,
    { viewer, params, body }: { viewer: Viewer; params: { id: string }; body: Body },
  ): Promise<Order> => {
    await work(context, viewer.id, params.id, body);
    return getOrder(context, viewer.id, params.id);
  };

export const orderEndpoints = [
  write(orders.create, async (tx, { viewer, body }) =>
    getOrder(tx, viewer.id, await buy(tx, viewer.id, body)),
  ),
  read(orders.list, (ctx, { viewer, query }) => listOrders(ctx, viewer.id, query)),
  read(orders.get, (ctx, { viewer, params }) => getOrder(ctx, viewer.id, params.id)),
  writeDirect(
    orders.pay,
    step((ctx, viewerId, id, { testCard }) => pay(ctx, viewerId, id, testCard)),
  ),
  read(orders.meetings, (ctx, { viewer, params }) => listMeetings(ctx, viewer.id, params.id).then(wholeList)),
  write(orders.meet, step(changeMeeting)),
  write(orders.confirmPayment, step(confirmPayment)),
  write(
    orders.ship,
    step((tx, viewerId, id, { tracking }) => ship(tx, viewerId, id, tracking)),
  ),
  read(orders.code, (ctx, { viewer, params }) => handoverCode(ctx, viewer.id, params.id)),
  writeDirect(
    orders.handOver,
    step((ctx, viewerId, id, { code }) => handOver(ctx, viewerId, id, code)),
  ),
  write(
    orders.confirm,
    step((tx, viewerId, id) => fulfil(tx, viewerId, id, 'confirm')),
  ),
  write(orders.useSession, step(countSession)),
  writeDirect(orders.cancel, step(cancelOrder)),
  write(orders.refund, step(refundOrder)),
  write(orders.explain, step(explain)),
  write(orders.rate, step(rate)),
  write(orders.thread, (tx, { viewer, params }) => threadOfOrder(tx, viewer.id, params.id)),
  write(orders.coachInvite, (tx, { viewer, params }) => inviteFromCoach(tx, viewer.id, params.id)),
  read(orders.sales, (ctx, { viewer }) => summariseSales(ctx, viewer.id)),
];
