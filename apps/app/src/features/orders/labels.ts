import type { Meeting, Order, OrderSummary, StepKind } from '@fieldday/core';
import type { Format } from '@/ui/format';
import type { Tone } from '@/ui/notice';

export const STEP_NAMES: Record<StepKind, string> = {
  placed: 'Ordered',
  paid: 'Paid',
  shipped: 'Sent',
  session_used: 'Session given',
  fulfilled: 'Completed',
  declined: 'Payment failed',
  expired: 'Reservation lapsed',
  cancelled: 'Cancelled',
  refunded: 'Refund started',
  returned: 'Money returned to the card',
  reported: 'Problem reported',
  reviewed: 'A moderator decided',
};

export function tagOf({ status, failure, shipped }: OrderSummary): { label: string; tone: Tone } {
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

/** Where the order stands, and what happens next. */
export function adviceOf(order: Order, format: Format): string | undefined {
  const { status, failure, method, side, kind, refunding, steps } = order;
  if (status === 'pending') return whileUnpaid(order, format);
  if (status === 'paid') return whilePaid(order);
  if (status === 'fulfilled')
    return kind === 'program' && side === 'buyer' ? 'Its sessions are in your Plan.' : undefined;
  if (status === 'failed') return (failure === 'declined' && steps.at(-1)?.note) || 'Nothing was charged.';
  if (method === 'card')
    return refunding
      ? 'The refund is on its way.'
      : 'The money has gone back to the card. A bank can take some days to show it.';
  return method === 'in_person'
    ? 'It was paid in person, so the seller gives the money back in person.'
    : undefined;
}
