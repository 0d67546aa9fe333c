import type { Meeting, Order, OrderSummary } from '@fieldday/core';
import type { Format } from '@/ui/format';
import type { Tone } from '@/ui/notice';

/** A reported problem matters until it is decided, or the order is undone. */
export const isContested = ({ disputed, status }: OrderSummary): boolean =>
  disputed && status !== 'refunded' && status !== 'failed';

export function tagOf(order: OrderSummary): { label: string; tone: Tone } {
  const { status, failure, shipped } = order;
  if (isContested(order)) return { label: 'Problem', tone: 'danger' };
  if (status === 'failed')
    return {
      label: { declined: 'Declined', expired: 'Lapsed', cancelled: 'Cancelled' }[failure ?? 'cancelled'],
      tone: 'danger',
    };
  if (status === 'paid') return { label: shipped ? 'Sent' : 'Paid', tone: 'good' };
  return (
    {
      pending: { label: 'Unpaid', tone: 'info' },
      refunded: { label: 'Refunded', tone: 'info' },
      fulfilled: { label: 'Completed', tone: 'good' },
    } as const
  )[status];
}

export const stands = ({ state }: Meeting): boolean => state === 'on' || state === 'moved';

function whileUnpaid({ side, method, paying, checkoutUrl, reservedUntil }: Order, format: Format): string {
  const held = `It is held until ${format.moment(reservedUntil ?? '').replace(/^To/, 'to')}.`;
  if (method === 'in_person')
    return side === 'buyer'
      ? `Pay in person, and the seller confirms it. ${held}`
      : `Confirm once you have the money. ${held}`;
  if (side === 'seller') return `The buyer is paying. ${held}`;
  return paying && !checkoutUrl ? "We're waiting to hear from the bank. You won't be charged twice." : held;
}

function whilePaid({ side, delivery, shipped, meeting }: Order): string {
  if (delivery !== 'shipping')
    return side === 'buyer'
      ? `${meeting ? '' : 'Agree on a time and place. '}Give the seller your code once you have what you paid for.`
      : "Enter the buyer's code when you meet, before you part.";
  if (shipped)
    return side === 'buyer'
      ? 'It is on its way. Confirm when it arrives.'
      : 'The buyer confirms when it arrives.';
  return side === 'buyer'
    ? "The seller is packing it. If it isn't sent within a week, you can take your money back."
    : 'Send it within a week, to the address below.';
}

function whileContested({ side, status, steps }: Order): string {
  if (side === 'buyer') return 'A moderator will decide, and the seller can answer or refund you meanwhile.';
  if (steps.some(({ kind }) => kind === 'seller_wrote'))
    return 'A moderator will read both sides and decide.';
  return `The buyer reports a problem, in the timeline below. Give your side before a moderator decides, or ${status === 'pending' ? 'cancel' : 'refund'} the order.`;
}

function afterRefund({ method, refunding, side, delivery, steps }: Order): string | undefined {
  const money = {
    card: refunding
      ? 'The refund is on its way.'
      : 'The money has gone back to the card. A bank can take some days to show it.',
    in_person: 'It was paid in person, so the seller gives the money back in person.',
    free: undefined,
  }[method];
  const hasLeft = delivery !== null && steps.some(({ kind }) => kind === 'shipped' || kind === 'fulfilled');
  const goods =
    side === 'buyer'
      ? 'If you have the item, agree with the seller on its return.'
      : "Agree with the buyer on the item's return, then put it back on sale from the listing.";
  return [money, hasLeft && goods].filter(Boolean).join(' ') || undefined;
}

/** Where the order stands, and what happens next. */
export function adviceOf(order: Order, format: Format): string | undefined {
  const { status, failure, side, kind, steps } = order;
  if (isContested(order)) return whileContested(order);
  if (status === 'pending') return whileUnpaid(order, format);
  if (status === 'paid') return whilePaid(order);
  if (status === 'fulfilled')
    return kind === 'program' && side === 'buyer' ? 'Its sessions are in your Plan.' : undefined;
  if (status === 'failed') return (failure === 'declined' && steps.at(-1)?.note) || 'Nothing was charged.';
  return afterRefund(order);
}
