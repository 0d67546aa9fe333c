import { z } from 'zod';
import { byId, cents } from './fields';
import { listingCard } from './listings';
import { route } from './route';

const enquiry = z.object({
  id: z.string(),
  threadId: z.string(),
  buyerId: z.string(),
  listing: listingCard,
  /** Whether the buyer can still buy it. */
  available: z.boolean(),
  offer: z
    .object({
      amountCents: z.int(),
      mine: z.boolean(),
      status: z.enum(['open', 'accepted', 'declined', 'expired']),
    })
    .nullable(),
});

export type Enquiry = z.output<typeof enquiry>;

const toChange = { access: 'member', params: byId } as const;

export const enquiries = {
  enquire: route({
    method: 'POST',
    path: '/listings/:id/enquiry',
    summary: "One's thread with the seller about a listing, made if there is none",
    ...toChange,
    reply: enquiry,
  }),
  enquiry: route({
    method: 'GET',
    path: '/enquiries/:id',
    access: 'account',
    params: byId,
    summary: "The listing and latest offer of a thread, by the thread's `subjectId`",
    reply: enquiry,
  }),
  offer: route({
    method: 'POST',
    path: '/enquiries/:id/offer',
    summary: "Offer or counter with an amount, or accept or decline the other's offer of that amount",
    ...toChange,
    body: z.object({ amountCents: cents, answer: z.enum(['accept', 'decline']).optional() }),
    reply: enquiry,
  }),
};
