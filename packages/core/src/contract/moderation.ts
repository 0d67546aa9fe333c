import { z } from 'zod';
import { byId, done, id, line, listOf, paging, paragraphs, time } from './fields';
import { mediaRef } from './media';
import { dispute } from './orders';
import { person } from './people';
import { route } from './route';

const targetType = z.enum([
  'post',
  'comment',
  'message',
  'event',
  'club',
  'listing',
  'order',
  'review',
  'user',
]);
const verdict = z.enum(['restore', 'remove', 'suspend']);
const target = { targetType, targetId: id };

const reported = z.object({
  /** The id of what was reported. */
  id: z.string(),
  targetType,
  author: person.nullable(),
  /** As it was when last reported, whatever was edited since. */
  excerpt: z.string(),
  media: z.array(mediaRef),
  order: dispute.nullable(),
  reasons: z.array(z.string()),
  reportCount: z.int(),
  firstReportedAt: time,
});

const decision = z.object({
  id: z.string(),
  targetType,
  action: z.enum([...verdict.options, 'reinstate']),
  author: person.nullable(),
  authorSuspended: z.boolean(),
  moderatorName: z.string().nullable(),
  excerpt: z.string(),
  note: z.string(),
  createdAt: time,
});

export type TargetType = z.output<typeof targetType>;
export type Verdict = z.output<typeof verdict>;
export type Reported = z.output<typeof reported>;
export type Decision = z.output<typeof decision>;
export type DecisionAction = Decision['action'];

const query = z.object(paging);

export const moderation = {
  report: route({
    method: 'POST',
    path: '/reports',
    summary: 'Report something to the moderators',
    access: 'account',
    body: z.object({ ...target, reason: paragraphs(500, 1) }),
    reply: done,
  }),
  queue: route({
    method: 'GET',
    path: '/moderation/queue',
    summary: 'What has open reports, oldest first',
    access: 'moderator',
    query,
    reply: listOf(reported),
  }),
  decide: route({
    method: 'POST',
    path: '/moderation/decisions',
    summary: 'Settle the open reports on something: keep it, remove it, or remove it and suspend its author',
    access: 'moderator',
    body: z.object({ ...target, action: verdict, note: line(0, 300).default('') }),
    reply: done,
  }),
  record: route({
    method: 'GET',
    path: '/moderation/decisions',
    summary: 'Past decisions, newest first',
    access: 'moderator',
    query,
    reply: listOf(decision),
  }),
  reinstate: route({
    method: 'DELETE',
    path: '/moderation/suspensions/:id',
    summary: "Lift someone's suspension",
    access: 'moderator',
    params: byId,
    reply: done,
  }),
  page: route({
    method: 'GET',
    path: '/legal/:page',
    summary: "This server's terms, privacy notice or contact details",
    access: 'public',
    params: z.object({ page: z.enum(['terms', 'privacy', 'contact']) }),
    reply: z.object({ text: z.string() }),
  }),
};
