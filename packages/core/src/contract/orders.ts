import { z } from 'zod';
import { thread } from './chat';
import { byId, calendarDay, id, line, listOf, paging, paragraphs, sport, time } from './fields';
import { gearHistory } from './gear';
import { listingKind, price } from './listings';
import { mediaRef } from './media';
import { person } from './people';
import { route } from './route';

const kind = z.enum([...listingKind.options, 'dues']);
const status = z.enum(['pending', 'paid', 'failed', 'refunded', 'fulfilled']);
const failure = z.enum(['declined', 'expired', 'cancelled']);
export const paymentMethod = z.enum(['card', 'in_person', 'free']);
const delivery = z.enum(['pickup', 'shipping']);
const stepKind = z.enum([
  'placed',
  'paid',
  'shipped',
  'session_used',
  'fulfilled',
  ...failure.options,
  'refunded',
  'returned',
  'reported',
  'buyer_wrote',
  'seller_wrote',
  'reviewed',
]);
const action = z.enum([
  'pay',
  'confirm_payment',
  'ship',
  'hand_over',
  'confirm',
  'use_session',
  'cancel',
  'refund',
  'rate',
  'report',
  'explain',
  'get_coached',
  'choose_meeting',
  'drop_meeting',
]);

export const postalAddress = z.object({
  name: line(1, 80),
  street: line(1, 200),
  postcode: line(0, 20),
  city: line(1, 80),
  country: line(2, 60),
});

const newOrder = z.object({
  listingId: id,
  delivery: delivery.optional().describe('By default pickup, where the listing has it'),
  address: postalAddress.optional(),
  size: line(0, 20).optional().describe('Of a product that has several'),
  startDate: calendarDay.optional().describe("A programme's first day. By default the coming Monday"),
  eventId: id
    .optional()
    .describe('For a pickup: an event at which to hand it over, from `/listings/:id/meetings`'),
  wantsGear: z.boolean().optional().describe("False keeps an item with a history out of the buyer's gear"),
  expectedCents: z
    .int()
    .optional()
    .describe('The total that was shown. The order is refused if it has changed'),
});

/** An event at which buyer and seller can meet. */
const meetingPlace = z.object({
  id: z.string(),
  title: z.string(),
  sport,
  startsAt: time,
  endsAt: time,
  placeName: z.string(),
  lat: z.number(),
  lng: z.number(),
});

const meeting = meetingPlace.extend({
  /** When it is `off` the viewer can no longer be told about it, and the rest is as it was chosen. */
  state: z.enum(['on', 'moved', 'cancelled', 'you_left', 'other_left', 'over', 'off']),
});

const orderSummary = z.object({
  id: z.string(),
  listingId: z.string().nullable(),
  /** Null once that account is deleted. */
  buyerId: z.string().nullable(),
  sellerId: z.string().nullable(),
  side: z.enum(['buyer', 'seller']),
  other: person.nullable(),
  kind,
  title: z.string(),
  size: z.string(),
  photo: mediaRef.nullable(),
  amountCents: z.int(),
  currency: price.currency,
  status,
  /** Why it failed. After `declined` it can be paid again. */
  failure: failure.nullable(),
  method: paymentMethod,
  delivery: delivery.nullable(),
  shipped: z.boolean(),
  /** The buyer has reported a problem, and no moderator has decided yet. */
  disputed: z.boolean(),
  createdAt: time,
});

export const order = orderSummary.extend({
  postageCents: z.int(),
  /** For the buyer, and for the seller while it is paid and not fulfilled. */
  address: z
    .object({
      name: z.string(),
      street: z.string(),
      postcode: z.string(),
      city: z.string(),
      country: z.string(),
    })
    .nullable(),
  tracking: z.string(),
  reservedUntil: time.nullable(),
  paymentRef: z.string().nullable(),
  /** A payment whose result is not known yet. */
  paying: z.boolean(),
  /** For the buyer: the page on which to finish that payment. */
  checkoutUrl: z.string().nullable(),
  refunding: z.boolean(),
  sessions: z.int(),
  sessionsUsed: z.int(),
  rating: z.int().nullable(),
  /** As the listing showed it. */
  gearHistory: gearHistory.nullable(),
  /** Where the viewer's side of that gear stands. */
  gear: z.enum(['to_pass', 'passed']).nullable(),
  /** While it is still to be handed over. */
  meeting: meeting.nullable(),
  steps: z.array(z.object({ kind: stepKind, at: time, note: z.string() })),
  /** What the viewer can do now. */
  actions: z.array(action),
});

/** What a moderator is shown of a reported order, as it stands now. Never its address or its thread. */
export const dispute = order
  .pick({
    title: true,
    amountCents: true,
    currency: true,
    status: true,
    method: true,
    delivery: true,
    tracking: true,
    steps: true,
  })
  .extend({ buyer: person.nullable(), description: z.string() });

const sums = { currency: price.currency, count: z.int(), amountCents: z.int() };
const salesSummary = z.object({
  months: z.array(z.object({ month: z.string(), ...sums })),
  best: z.array(z.object({ title: z.string(), ...sums })),
});

export type OrderKind = z.output<typeof kind>;
export type OrderStatus = z.output<typeof status>;
export type OrderFailure = z.output<typeof failure>;
export type PaymentMethod = z.output<typeof paymentMethod>;
export type Delivery = z.output<typeof delivery>;
export type StepKind = z.output<typeof stepKind>;
export type OrderAction = z.output<typeof action>;
export type PostalAddress = z.output<typeof postalAddress>;
export type Dispute = z.output<typeof dispute>;
export type NewOrder = z.output<typeof newOrder>;
export type MeetingPlace = z.output<typeof meetingPlace>;
export type Meeting = z.output<typeof meeting>;
export type OrderSummary = z.output<typeof orderSummary>;
export type Order = z.output<typeof order>;
export type SalesSummary = z.output<typeof salesSummary>;

const step = { method: 'POST', access: 'member', params: byId, reply: order } as const;

export const orders = {
  create: route({
    method: 'POST',
    path: '/orders',
    summary: 'Buy: a pending order that reserves the item, at the amount that the server works out',
    access: 'member',
    body: newOrder,
    reply: order,
  }),
  list: route({
    method: 'GET',
    path: '/orders',
    summary: "One's purchases or sales, newest first",
    access: 'account',
    query: z.object({ ...paging, side: orderSummary.shape.side.default('buyer') }),
    reply: listOf(orderSummary),
  }),
  get: route({
    method: 'GET',
    path: '/orders/:id',
    summary: 'One order, for its buyer and seller',
    access: 'account',
    params: byId,
    reply: order,
  }),
  pay: route({
    ...step,
    path: '/orders/:id/pay',
    summary: 'Pay with a test card in a sandbox, or get the `checkoutUrl`. Asking again never charges again',
    body: z.object({
      testCard: z
        .string()
        .max(40)
        .overwrite((card) => card.replace(/[\s-]/g, ''))
        .optional(),
    }),
    secret: true,
  }),
  meetings: route({
    method: 'GET',
    path: '/listings/:id/meetings',
    summary:
      'Events of the next two weeks in which the viewer and the seller both have a place, for a pickup',
    access: 'account',
    params: byId,
    reply: listOf(meetingPlace),
  }),
  meet: route({
    ...step,
    method: 'PUT',
    path: '/orders/:id/meeting',
    summary: 'Choose the event of the handover (buyer), or call it off with null (either side)',
    body: z.object({ eventId: id.nullable() }),
  }),
  confirmPayment: route({
    ...step,
    path: '/orders/:id/paid-in-person',
    summary: 'Confirm that it was paid in person (seller)',
  }),
  ship: route({
    ...step,
    path: '/orders/:id/ship',
    summary: 'Mark it sent, or correct the tracking number (seller)',
    body: z.object({ tracking: line(0, 100).default('') }),
    screened: ['tracking'],
  }),
  code: route({
    method: 'GET',
    path: '/orders/:id/handover-code',
    summary: 'The code to tell the seller on getting a paid order (buyer)',
    access: 'account',
    params: byId,
    reply: z.object({ code: z.string() }),
    secret: true,
  }),
  handOver: route({
    ...step,
    path: '/orders/:id/hand-over',
    summary: "Fulfil it with the buyer's code (seller)",
    body: z.object({
      code: z
        .string()
        .max(20)
        .overwrite((code) => code.replace(/[\s-]/g, ''))
        .regex(/^\d{6}$/, 'Enter the six digits.'),
    }),
    secret: true,
  }),
  confirm: route({
    ...step,
    path: '/orders/:id/confirm',
    summary: 'Confirm that it has arrived, which fulfils it (buyer)',
  }),
  useSession: route({
    ...step,
    path: '/orders/:id/sessions',
    summary: "Count one of a pack's sessions as given (seller)",
  }),
  cancel: route({
    ...step,
    path: '/orders/:id/cancel',
    summary: 'Cancel before paying; or as the buyer, when nothing was sent within a week',
    secret: true,
  }),
  refund: route({ ...step, path: '/orders/:id/refund', summary: 'Give the whole amount back (seller)' }),
  explain: route({
    ...step,
    path: '/orders/:id/statements',
    summary: 'Tell the moderators and the other side more about a reported problem',
    body: z.object({ text: paragraphs(1000, 1) }),
  }),
  rate: route({
    ...step,
    path: '/orders/:id/rating',
    summary: 'Rate the seller of a fulfilled order, once (buyer)',
    body: z.object({
      rating: z.int('Choose from one to five stars.').min(1).max(5),
      text: paragraphs(500).default(''),
    }),
    screened: ['text'],
  }),
  thread: route({
    ...step,
    path: '/orders/:id/thread',
    summary: 'The thread in which buyer and seller talk about its listing',
    reply: thread,
  }),
  coachInvite: route({
    ...step,
    path: '/orders/:id/coach-invite',
    summary: "An invite from a bought programme's coach, for a buyer who has none",
    reply: z.object({ code: z.string() }),
    secret: true,
  }),
  sales: route({
    method: 'GET',
    path: '/me/sales',
    summary: "Twelve months of one's paid sales with their postage, and what sold best, in each currency",
    access: 'account',
    reply: salesSummary,
  }),
};
