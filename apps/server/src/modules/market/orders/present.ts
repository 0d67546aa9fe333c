import type { Order, OrderSummary, Page, SalesSummary } from '@fieldday/core';
import { sql } from 'kysely';
import { MAX as LAST_UUID } from 'uuid';
import type { Ctx } from '../../../platform/context';
import { anyOf } from '../../../platform/db/any';
import { idCursor, type Paging, pageOf, readCursor } from '../../../platform/db/paging';
import { people, presentPerson, timeZoneOf } from '../../accounts';
import { loadMedia } from '../../media';
import { paymentsOf } from '../../payments';
import { requireOrder } from './access';
import { mayGetCoached } from './fulfilment';
import { gearStateOf } from './gear';
import { meetingOf } from './meetings';
import { actionsOf, type OrderRow, type Side, sideOf } from './rules';
import { loadSteps } from './steps';

async function presenter(
  ctx: Ctx,
  viewerId: string,
  rows: OrderRow[],
): Promise<(row: OrderRow) => OrderSummary> {
  const otherIn = (row: OrderRow): string | null => (row.buyerId === viewerId ? row.sellerId : row.buyerId);
  const others = await ctx.db
    .selectFrom(people('person'))
    .selectAll()
    .where('id', '=', anyOf(rows.flatMap((row) => otherIn(row) ?? [])))
    .execute();
  const photosOf = await loadMedia(
    ctx,
    viewerId,
    rows.flatMap(({ listingId }) => listingId ?? []),
    'first',
  );
  return (row) => {
    const other = others.find(({ id }) => id === otherIn(row));
    return {
      ...row,
      side: sideOf(row, viewerId),
      other: other ? presentPerson(ctx, other) : null,
      photo: photosOf(row.listingId ?? '')[0] ?? null,
      shipped: row.shippedAt !== null,
      createdAt: row.createdAt.toISOString(),
    };
  };
}

export async function getOrder(ctx: Ctx, viewerId: string, id: string): Promise<Order> {
  const row = await requireOrder(ctx, viewerId, id);
  const summary = (await presenter(ctx, viewerId, [row]))(row);
  const [isBuyer, payments] = [summary.side === 'buyer', await paymentsOf(ctx, id)];
  const open = row.status === 'pending' ? payments.find(({ status }) => status === 'open') : undefined;
  const stepsOf = await loadSteps(ctx, [id], isBuyer ? 'buyer' : 'other');
  const coachable = row.kind === 'program' && (await mayGetCoached(ctx, row));
  return {
    ...row,
    ...summary,
    address: isBuyer || row.status === 'paid' ? row.address : null,
    reservedUntil: row.status === 'pending' ? row.reservedUntil.toISOString() : null,
    gear: gearStateOf(row, summary.side),
    meeting: await meetingOf(ctx, viewerId, row),
    paymentRef: payments[0]?.ref ?? null,
    paying: open !== undefined,
    checkoutUrl: (isBuyer && open?.url) || null,
    refunding: payments.some(({ status }) => status === 'refunding'),
    steps: stepsOf(id),
    actions: actionsOf(row, summary.side, ctx.now).filter((action) => action !== 'get_coached' || coachable),
  };
}

/** Sales leave out card orders that were never paid, and a club's fees, which its own screen has. */
export async function listOrders(
  ctx: Ctx,
  viewerId: string,
  { side, ...paging }: Paging & { side: Side },
): Promise<Page<OrderSummary>> {
  const mine =
    side === 'buyer'
      ? sql<boolean>`buyer_id = ${viewerId}`
      : sql<boolean>`seller_id = ${viewerId} and kind <> 'dues' and (status <> 'failed' or method <> 'card')`;
  const rows = await ctx.db
    .selectFrom('orders')
    .selectAll()
    .where(mine)
    .where('id', '<', readCursor(paging, idCursor) ?? LAST_UUID)
    .orderBy('id', 'desc')
    .limit(paging.limit + 1)
    .execute();
  return pageOf(rows, paging, ({ id }) => id, await presenter(ctx, viewerId, rows));
}

export async function summariseSales(ctx: Ctx, sellerId: string): Promise<SalesSummary> {
  const zone = await timeZoneOf(ctx, sellerId);
  const sold = sql`count(*) as count, sum(amount_cents) as amount_cents, currency from orders
    where seller_id = ${sellerId} and kind <> 'dues' and status in ('paid', 'fulfilled')
      and paid_at at time zone ${zone} >= date_trunc('month', ${ctx.now}::timestamptz at time zone ${zone}) - interval '11 months'`;
  const months = await sql<
    SalesSummary['months'][number]
  >`select to_char(paid_at at time zone ${zone}, 'YYYY-MM') as month, ${sold} group by 1, currency order by 1, currency`.execute(
    ctx.db,
  );
  const best = await sql<
    SalesSummary['best'][number]
  >`select title, ${sold} group by 1, currency order by count desc, amount_cents desc, title limit 5`.execute(
    ctx.db,
  );
  return { months: months.rows, best: best.rows };
}
