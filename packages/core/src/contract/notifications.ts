import { z } from 'zod';
import { done, id, listOf, paging, time } from './fields';
import { person } from './people';
import { route } from './route';

const notification = z.object({
  id: z.string(),
  kind: z.enum([
    'event_joined',
    'event_left',
    'waitlist_promoted',
    'event_time_changed',
    'event_place_changed',
    'event_time_and_place_changed',
    'event_cancelled',
    'fixtures_changed',
    'event_reminder',
    'event_on',
    'event_called_off',
    'seat_offered',
    'wish_fits',
    'game_proposed',
    'game_hosted',
    'message',
    'message_request',
    'followed',
    'follow_requested',
    'follow_approved',
    'post_liked',
    'post_commented',
    'mentioned',
    'post_hidden',
    'post_restored',
    'content_removed',
    'reports_waiting',
    'gear_worn',
    'import_finished',
    'client_joined',
    'coaching_ended',
    'session_assigned',
    'programme_assigned',
    'goal_set',
    'diet_set',
    'task_assigned',
    'workout_note',
    'check_in_due',
    'checked_in',
    'check_in_answered',
    'club_invited',
    'club_join_requested',
    'club_approved',
    'club_made_staff',
    'club_handed_over',
    'club_posted',
    'session_added',
    'session_published',
    'reply_due',
    'fee_requested',
    'fee_reminder',
    'listing_found',
    'order_placed',
    'order_sold',
    'order_paid',
    'order_shipped',
    'order_fulfilled',
    'order_failed',
    'order_refunded',
    'order_reported',
    'order_explained',
    'order_reviewed',
    'order_meeting',
  ]),
  subjectId: z.string(),
  subjectTitle: z.string(),
  subjectTime: time.nullable(),
  /** The start of the comment, message or note that it is about. */
  excerpt: z.string(),
  /** How many subjects it stands for, when one change touched several dates. */
  count: z.int(),
  actor: person.nullable(),
  createdAt: time,
  read: z.boolean(),
});

export type Notification = z.output<typeof notification>;
export type NotificationKind = Notification['kind'];

export const notifications = {
  list: route({
    method: 'GET',
    path: '/notifications',
    summary: 'The inbox, newest first, with the number unread (counted up to 100)',
    access: 'account',
    query: z.object(paging),
    reply: listOf(notification).extend({ unreadCount: z.int() }),
  }),
  registerDevice: route({
    method: 'PUT',
    path: '/me/device',
    summary: 'Send pushes for this sign-in to an Expo push token, until it signs out',
    access: 'account',
    body: z.object({
      pushToken: z
        .string()
        .max(200)
        .regex(/^Expo(nent)?PushToken\[[\w-]+\]$/, 'This is not an Expo push token.'),
      platform: z.enum(['ios', 'android']),
    }),
    reply: done,
  }),
  markRead: route({
    method: 'POST',
    path: '/notifications/read',
    summary: 'Mark a notification and all older ones as read',
    access: 'account',
    body: z.object({ upToId: id }),
    reply: done,
  }),
};
