import { z } from 'zod';
import { sharedActivity, sharedActivityDetail } from './activities';
import { clubBadge } from './club-badge';
import { eventSummary } from './events';
import { byId, done, id, line, listOf, paging, paragraphs, setOf, time } from './fields';
import { listingCard } from './listings';
import { mediaKey, mediaRef } from './media';
import { person, personToFollow } from './people';
import { route } from './route';

export const MAX_POST_PHOTOS = 10;
export const MAX_POLL_OPTIONS = 10;

const mentionIds = setOf(id).max(20).default([]).describe('People whose "@name" is in the text');
const mentions = z.array(person.pick({ id: true, displayName: true }));

const postFields = z.object({ text: paragraphs(2000).default(''), mood: line(0, 24).nullish(), mentionIds });
const newPoll = z.object({
  options: setOf(line(1, 80))
    .min(2, 'Give at least two different answers.')
    .max(MAX_POLL_OPTIONS, `Give at most ${MAX_POLL_OPTIONS} answers.`),
  multiple: z.boolean().default(false),
});
const newPost = postFields.extend({
  clubId: id.optional().describe('Posts as this club (staff)'),
  membersOnly: z.boolean().optional().describe("For a club's post, and true by default"),
  pinned: z.boolean().optional().describe("Keeps a club's post at the top of its page"),
  poll: newPoll.optional().describe("For a club's post, whose text is the question"),
  mediaKeys: setOf(mediaKey).max(MAX_POST_PHOTOS, `Add at most ${MAX_POST_PHOTOS} photos.`).default([]),
  eventId: id.optional(),
  listingId: id.optional(),
  activityId: id.optional(),
  showRoute: z
    .boolean()
    .default(false)
    .describe("The activity's route, without its ends and privacy zones, in all of its posts"),
});
const postChanges = postFields.extend({ text: paragraphs(2000) });
const commentFields = z.object({ text: paragraphs(500, 1), mentionIds });

const written = {
  id: z.string(),
  authorId: z.string(),
  author: person,
  text: z.string(),
  mentions,
  createdAt: time,
  edited: z.boolean(),
};

const poll = z.object({
  options: z.array(z.object({ text: z.string(), count: z.int(), mine: z.boolean() })),
  voterCount: z.int(),
  multiple: z.boolean(),
  closed: z.boolean(),
});

export const post = z.object({
  ...written,
  /** The club that it speaks for, with the viewer's role there. */
  club: clubBadge.extend({ isMember: z.boolean(), isStaff: z.boolean() }).nullable(),
  membersOnly: z.boolean(),
  pinned: z.boolean(),
  poll: poll.nullable(),
  mood: z.string().nullable(),
  media: z.array(mediaRef),
  /** Null also when the viewer may not see it. */
  event: eventSummary.nullable(),
  listing: listingCard.nullable(),
  activity: sharedActivity.nullable(),
  likeCount: z.int(),
  commentCount: z.int(),
  liked: z.boolean(),
  /** Waiting for a moderator. Only its author still sees it. */
  hidden: z.boolean(),
});

const comment = z.object({ ...written, postId: z.string() });

export type NewPost = z.output<typeof newPost>;
export type PostChanges = z.output<typeof postChanges>;
export type CommentFields = z.output<typeof commentFields>;
export type Mention = z.output<typeof mentions>[number];
export type Post = z.output<typeof post>;
export type Poll = z.output<typeof poll>;
export type Comment = z.output<typeof comment>;

const query = z.object(paging);
const screened = ['text', 'mood', 'poll'];

export const feed = {
  home: route({
    method: 'GET',
    path: '/feed',
    summary: "One's own posts and those of one's clubs and of whomever one follows, newest first",
    access: 'account',
    query,
    reply: listOf(post),
  }),
  byAuthor: route({
    method: 'GET',
    path: '/users/:id/posts',
    summary: "Someone's posts, newest first",
    access: 'account',
    params: byId,
    query,
    reply: listOf(post),
  }),
  create: route({
    method: 'POST',
    path: '/posts',
    summary: 'Post text, up to ten photos or one video, a mood, an event, an activity and a listing',
    access: 'member',
    body: newPost,
    screened,
    reply: post,
  }),
  get: route({
    method: 'GET',
    path: '/posts/:id',
    summary: 'One post',
    access: 'account',
    params: byId,
    reply: post,
  }),
  activity: route({
    method: 'GET',
    path: '/posts/:id/activity',
    summary: "A post's activity, as far as it is shared",
    access: 'account',
    params: byId,
    reply: sharedActivityDetail,
  }),
  edit: route({
    method: 'PATCH',
    path: '/posts/:id',
    summary: "Change a post's text or mood",
    access: 'member',
    params: byId,
    body: postChanges,
    screened,
    reply: post,
  }),
  delete: route({
    method: 'DELETE',
    path: '/posts/:id',
    summary: 'Delete a post with its media and comments',
    access: 'member',
    params: byId,
    reply: done,
  }),
  like: route({
    method: 'PUT',
    path: '/posts/:id/like',
    summary: 'Like a post',
    access: 'member',
    params: byId,
    reply: post,
  }),
  unlike: route({
    method: 'DELETE',
    path: '/posts/:id/like',
    summary: 'Take a like back',
    access: 'member',
    params: byId,
    reply: post,
  }),
  likers: route({
    method: 'GET',
    path: '/posts/:id/likes',
    summary: 'Who likes a post',
    access: 'account',
    params: byId,
    query,
    reply: listOf(personToFollow),
  }),
  comments: route({
    method: 'GET',
    path: '/posts/:id/comments',
    summary: "A post's comments, oldest first",
    access: 'account',
    params: byId,
    query,
    reply: listOf(comment),
  }),
  comment: route({
    method: 'POST',
    path: '/posts/:id/comments',
    summary: 'Comment on a post',
    access: 'member',
    params: byId,
    body: commentFields,
    screened,
    reply: comment,
  }),
  editComment: route({
    method: 'PATCH',
    path: '/comments/:id',
    summary: "Change one's comment",
    access: 'member',
    params: byId,
    body: commentFields,
    screened,
    reply: comment,
  }),
  deleteComment: route({
    method: 'DELETE',
    path: '/comments/:id',
    summary: "Delete one's comment, or one under one's post",
    access: 'member',
    params: byId,
    reply: done,
  }),
};
