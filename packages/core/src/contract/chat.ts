import { z } from 'zod';
import { byId, done, id, listOf, paging, paragraphs, time } from './fields';
import { mediaKey, mediaRef } from './media';
import { person } from './people';
import { route } from './route';

const sequence = z.int().min(0).max(2_000_000_000);

const message = z.object({
  id: z.string(),
  threadId: z.string(),
  /** Rises by one for each message of the thread, in the order of their commits. */
  seq: z.int(),
  clientId: z.string().nullable(),
  senderId: z.string(),
  sender: person,
  text: z.string(),
  image: mediaRef.nullable(),
  createdAt: time,
});

export const thread = z.object({
  id: z.string(),
  kind: z.enum(['direct', 'coach', 'event', 'team', 'listing']),
  /** What a group's thread is about, such as its event. */
  subjectId: z.string().nullable(),
  title: z.string(),
  /** The other person of a direct thread. */
  partner: person.nullable(),
  /** A stranger wrote first, and the viewer has not accepted. */
  isRequest: z.boolean(),
  muted: z.boolean(),
  unreadCount: z.int(),
  /** The last message that someone else has read. */
  seenUpTo: z.int(),
  lastMessage: z.object({ senderId: z.string(), senderName: z.string(), text: z.string() }).nullable(),
  lastMessageAt: time.nullable(),
});

const newMessage = z.object({
  text: paragraphs(4000).default(''),
  imageKey: mediaKey.optional(),
  clientId: id.optional().describe("The sender's own id for it. Sent again, it gives the same message"),
});

export type Message = z.output<typeof message>;
export type NewMessage = z.output<typeof newMessage>;
export type Thread = z.output<typeof thread>;
export type ThreadKind = Thread['kind'];

export const chat = {
  threads: route({
    method: 'GET',
    path: '/threads',
    summary: "One's threads and requests, by their last message",
    access: 'account',
    query: z.object({ ...paging, box: z.enum(['all', 'chats', 'requests']).default('all') }),
    reply: listOf(thread),
  }),
  unread: route({
    method: 'GET',
    path: '/threads/unread',
    summary: 'How many chats that are not muted have unread messages, and how many requests wait',
    access: 'account',
    reply: z.object({ chats: z.int(), requests: z.int() }),
  }),
  openDirect: route({
    method: 'POST',
    path: '/threads',
    summary: 'The direct thread with someone, made if there is none',
    access: 'member',
    body: z.object({ userId: id }),
    reply: thread,
  }),
  openForEvent: route({
    method: 'POST',
    path: '/events/:id/thread',
    summary: "An event's thread, for its host and those who have a seat",
    access: 'member',
    params: byId,
    reply: thread,
  }),
  get: route({
    method: 'GET',
    path: '/threads/:id',
    summary: 'One thread',
    access: 'account',
    params: byId,
    reply: thread,
  }),
  change: route({
    method: 'PATCH',
    path: '/threads/:id',
    summary: 'Mute a thread, or answer a request',
    access: 'member',
    params: byId,
    body: z.object({ muted: z.boolean().optional(), accepted: z.boolean().optional() }),
    reply: thread,
  }),
  messages: route({
    method: 'GET',
    path: '/threads/:id/messages',
    summary: 'History, newest first; with `after`, the messages since that sequence number, oldest first',
    access: 'account',
    params: byId,
    query: z.object({ ...paging, after: sequence.optional() }),
    reply: listOf(message),
  }),
  send: route({
    method: 'POST',
    path: '/threads/:id/messages',
    summary: 'Send text or an image',
    access: 'member',
    params: byId,
    body: newMessage,
    screened: ['text'],
    reply: message,
  }),
  markRead: route({
    method: 'POST',
    path: '/threads/:id/read',
    summary: 'Mark messages up to a sequence number as read',
    access: 'member',
    params: byId,
    body: z.object({ seq: sequence }),
    reply: done,
  }),
};

export const isPair = (kind: ThreadKind): boolean => kind !== 'event' && kind !== 'team';
