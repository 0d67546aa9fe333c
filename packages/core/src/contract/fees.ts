import { z } from 'zod';
import { byId, calendarDay, cents, done, id, line, listOf } from './fields';
import { price } from './listings';
import { order, paymentMethod } from './orders';
import { route } from './route';

export const feeFields = z.object({
  title: line(3, 80),
  amountCents: cents.min(1, 'Enter an amount above zero.'),
  currency: price.currency,
  dueDate: calendarDay,
  teamId: id.nullable().default(null).describe('Without one, every member is asked'),
});

const payer = z.object({
  /** The roster entry's id. */
  id: z.string(),
  name: z.string(),
  paid: paymentMethod.nullable(),
});

const fee = z.object({
  id: z.string(),
  title: z.string(),
  amountCents: z.int(),
  currency: price.currency,
  dueDate: z.string(),
  /** For staff; 0 for others. */
  askedCount: z.int(),
  paidCount: z.int(),
  /** The entries that the viewer answers for. */
  mine: z.array(payer),
});

export type FeeFields = z.output<typeof feeFields>;
export type Fee = z.output<typeof fee>;
export type Payer = z.output<typeof payer>;

const ofFee = { access: 'member', params: byId } as const;
const ofPayer = { access: 'member', params: byId.extend({ memberId: id }) } as const;

export const fees = {
  list: route({
    method: 'GET',
    path: '/clubs/:id/fees',
    summary: "A club's fees: one's own, and for staff all (members)",
    ...ofFee,
    reply: listOf(fee),
  }),
  create: route({
    method: 'POST',
    path: '/clubs/:id/fees',
    summary: "Ask today's members, or a team, for a fee (staff)",
    ...ofFee,
    body: feeFields,
    screened: ['title'],
    reply: fee,
  }),
  delete: route({
    method: 'DELETE',
    path: '/fees/:id',
    summary: 'Withdraw a fee that nobody has paid (staff)',
    ...ofFee,
    reply: done,
  }),
  payers: route({
    method: 'GET',
    path: '/fees/:id/payers',
    summary: 'Who was asked, and how each has paid (staff)',
    ...ofFee,
    reply: listOf(payer),
  }),
  order: route({
    method: 'POST',
    path: '/fees/:id/payers/:memberId/order',
    summary: "The order by which to pay one's own or one's junior's fee",
    ...ofPayer,
    reply: order,
  }),
  record: route({
    method: 'PUT',
    path: '/fees/:id/payers/:memberId',
    summary: 'Record cash, take a payment back, or stop asking someone (staff). A card is refunded',
    ...ofPayer,
    body: z.object({ state: z.enum(['cash', 'unpaid', 'waived']) }),
    reply: done,
  }),
  remind: route({
    method: 'POST',
    path: '/fees/:id/remind',
    summary: 'Remind those who have not paid (staff)',
    ...ofFee,
    reply: z.object({ count: z.int() }),
  }),
};
