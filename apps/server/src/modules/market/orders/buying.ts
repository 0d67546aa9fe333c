import { addDays, conflict, dayIn, invalid, type NewOrder, type PlanSlot, weekdayOf } from '@fieldday/core';
import type { Insertable } from 'kysely';
import { v7 as uuid } from 'uuid';
import { type Ctx, type Tx, transact } from '../../../platform/context';
import { asJson } from '../../../platform/db/json';
import { takeTurn } from '../../../platform/db/lock';
import type { Orders } from '../../../platform/db/tables.generated';
import { type Limit, throttle } from '../../../platform/throttle';
import { timeZoneOf } from '../../accounts';
import { ownProgramme, slotsOf } from '../../coaching';
import { charge, checkTestCard, openPayment, takesCards } from '../../payments';
import { type ListingRow, lockListing, requireListing } from '../listings/access';
import { isGoods } from '../listings/edit';
import { priceFor } from '../listings/pricing';
import { isSameSize, stockOf } from '../listings/stock';
import { lockOrder, requireAction, requireOrder } from './access';
import { isWithdrawn, takeGoods } from './goods';
import { checkMayHold, HOLD_MS } from './holds';
import { arrangeMeeting } from './meetings';
import type { OrderRow } from './rules';
import { orderEffects } from './settlement';
import { addStep, markPaid, tell } from './transitions';

const ORDERS: Limit = { name: 'orders', max: 100, minutes: 60 };
const PAYMENTS: Limit = { name: 'payment attempts', max: 100, minutes: 60 };

const gone = (): Error => conflict('unavailable', 'This is no longer available.');

type Terms = Omit<Insertable<Orders>, 'id' | 'method' | 'status' | 'reservedUntil' | 'createdAt'>;

/** For goods that are already set aside. */
export async function placeOrder(tx: Tx, terms: Terms): Promise<OrderRow> {
  const method =
    terms.amountCents === 0 ? 'free' : (await takesCards(tx, terms.sellerId ?? null)) ? 'card' : 'in_person';
  const order = await tx.db
    .insertInto('orders')
    .values({
      ...terms,
      programme: terms.programme && asJson(terms.programme),
      id: uuid(),
      method,
      status: 'pending',
      reservedUntil: new Date(tx.now.getTime() + HOLD_MS[method]),
      createdAt: tx.now,
    })
    .returningAll()
    .executeTakeFirstOrThrow();
  await addStep(tx, order, 'placed');
  return order;
}

function deliveryOf(
  listing: ListingRow,
  asked: NewOrder,
): Pick<Terms, 'delivery' | 'address'> & { postageCents: number } {
  if (!isGoods(listing)) return { postageCents: 0 };
  const delivery = asked.delivery ?? (listing.pickup && !asked.address ? 'pickup' : 'shipping');
  if (delivery === 'pickup' && listing.pickup) return { delivery, postageCents: 0 };
  if (delivery === 'pickup' || listing.postageCents === null)
    throw invalid({ delivery: `This seller doesn't offer ${delivery}.` });
  if (!asked.address) throw invalid({ address: 'Give the address to send it to.' });
  return { delivery, address: asked.address, postageCents: listing.postageCents };
}

async function sizeOf(tx: Tx, listing: ListingRow, asked: string | undefined): Promise<string> {
  if (listing.kind !== 'product') return listing.size;
  const stock = await stockOf(tx, listing.id);
  const line = !asked && stock.length === 1 ? stock[0] : stock.find(({ size }) => isSameSize(size, asked));
  if (!line) throw invalid({ size: 'Choose one of its sizes.' });
  return line.size;
}

/** A copy, so that what the coach later changes or deletes takes nothing from the buyer. */
async function copyProgramme(
  tx: Tx,
  buyerId: string,
  { sellerId, programmeId }: ListingRow,
  asked: string | undefined,
): Promise<PlanSlot[]> {
  const today = dayIn(await timeZoneOf(tx, buyerId), tx.now);
  if (asked && (asked < today || asked > addDays(today, 365)))
    throw invalid({ startDate: 'Choose a day within the coming year.' });
  const slots = await slotsOf(
    tx,
    sellerId,
    await ownProgramme(tx, sellerId, programmeId ?? ''),
    asked ?? addDays(today, (8 - weekdayOf(today)) % 7),
  );
  return slots.map((slot) => ({ ...slot, training: { ...slot.training, id: null } }));
}

export async function buy(tx: Tx, buyerId: string, asked: NewOrder): Promise<string> {
  await takeTurn(tx, `orders of ${buyerId}`);
  await lockListing(tx, asked.listingId);
  const listing = await requireListing(tx, buyerId, asked.listingId);
  const { id: listingId, sellerId, kind, title, currency, sessions } = listing;
  if (sellerId === buyerId) throw conflict('own_listing', "You can't buy your own listing.");
  const priceCents = await priceFor(tx, buyerId, listing);
  if (priceCents === null)
    throw conflict(
      'unavailable',
      listing.status === 'reserved'
        ? 'This is reserved.'
        : listing.status === 'sold'
          ? 'This is sold.'
          : 'This is no longer available.',
    );
  await checkMayHold(tx, buyerId, listing);
  await throttle(tx, ORDERS, buyerId);

  const delivery = deliveryOf(listing, asked);
  const amountCents = priceCents + delivery.postageCents;
  if ((asked.expectedCents ?? amountCents) !== amountCents)
    throw conflict('price_changed', 'The price has changed. Look at it again before you buy.');
  const wanted = {
    kind,
    listingId,
    buyerId,
    size: await sizeOf(tx, listing, asked.size),
    feeId: null,
    memberId: null,
  };
  const programme = kind === 'program' ? await copyProgramme(tx, buyerId, listing, asked.startDate) : null;
  if (!(await takeGoods(tx, wanted))) throw conflict('unavailable', 'This size is sold out.');

  const order = await placeOrder(tx, {
    ...wanted,
    ...delivery,
    sellerId,
    title,
    amountCents,
    currency,
    sessions,
    programme,
    gearHistory: listing.gearHistory,
    sellerGearId: listing.gearId,
    wantsGear: asked.wantsGear,
  });
  if (asked.eventId) await arrangeMeeting(tx, buyerId, order, asked.eventId);
  if (order.method === 'free' && !(await markPaid(tx, order, 'free'))) throw gone();
  if (order.method !== 'card')
    await tell(tx, order, order.method === 'free' ? 'order_sold' : 'order_placed', [sellerId]);
  return order.id;
}

/** Paying what is paid changes nothing, so a request whose answer was lost can be sent again. */
export async function pay(
  ctx: Ctx,
  buyerId: string,
  id: string,
  testCard: string | undefined,
): Promise<void> {
  const seen = await requireOrder(ctx, buyerId, id);
  const isSettled = ({ status }: OrderRow): boolean =>
    seen.buyerId === buyerId && (status === 'paid' || status === 'fulfilled');
  if (isSettled(seen)) return;
  const card = checkTestCard(ctx, testCard);
  await throttle(ctx, PAYMENTS, buyerId);
  const payment = await transact(ctx, async (tx) => {
    const order = await lockOrder(tx, id);
    if (isSettled(order)) return undefined;
    requireAction(tx, buyerId, order, 'pay');
    if ((await isWithdrawn(tx, order)) || (order.status === 'failed' && !(await takeGoods(tx, order))))
      throw gone();
    const opened = await openPayment(tx, orderEffects, order);
    await tx.db
      .updateTable('orders')
      .set({ status: 'pending', failure: null, reservedUntil: opened.expiresAt })
      .where('id', '=', id)
      .execute();
    return opened;
  });
  if (payment) await charge(ctx, orderEffects, payment, card);
}
