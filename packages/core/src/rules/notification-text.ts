import type { Notification, NotificationKind } from '../contract/notifications';
import type { Topic } from '../contract/people';

interface Words {
  name: string;
  title: string;
  /** " (3 of your dates)", or nothing for one. */
  dates: string;
}

interface Kind {
  /** What a person can turn off. A moderator's decision has none. */
  topic?: Topic;
  /** Mailed when it has not been seen in time. */
  urgent?: true;
  /** The screen that it opens. */
  opens: string;
  headline(words: Words): string;
}

const EVENT = { topic: 'events', opens: 'events/:id' } as const;
const CHANGE = { ...EVENT, urgent: true } as const;
const THREAD = { topic: 'messages', opens: 'chats/:id' } as const;
const COMMENT = { topic: 'comments', opens: 'posts/:id' } as const;

export const NOTIFICATION_KINDS: Record<NotificationKind, Kind> = {
  event_joined: { ...EVENT, headline: ({ name, title }) => `${name} joined ${title}` },
  event_left: { ...EVENT, headline: ({ name, title }) => `${name} left ${title}` },
  waitlist_promoted: { ...CHANGE, headline: ({ title }) => `You're in: a spot opened in ${title}` },
  event_time_changed: { ...CHANGE, headline: ({ title, dates }) => `${title} has a new time${dates}` },
  event_place_changed: { ...CHANGE, headline: ({ title, dates }) => `${title} has a new place${dates}` },
  event_time_and_place_changed: {
    ...CHANGE,
    headline: ({ title, dates }) => `${title} has a new time and place${dates}`,
  },
  event_cancelled: { ...CHANGE, headline: ({ title, dates }) => `${title} is cancelled${dates}` },
  event_reminder: { ...EVENT, topic: 'reminders', headline: ({ title }) => `${title} starts soon` },
  message: {
    ...THREAD,
    headline: ({ name, title }) => (title ? `${name} wrote in ${title}` : `${name} sent you a message`),
  },
  message_request: { ...THREAD, headline: ({ name }) => `${name} wants to send you a message` },
  followed: { topic: 'follows', opens: 'people/:id', headline: ({ name }) => `${name} follows you` },
  follow_requested: {
    topic: 'follows',
    opens: 'follow-requests',
    headline: ({ name }) => `${name} asks to follow you`,
  },
  follow_approved: {
    topic: 'follows',
    opens: 'people/:id',
    headline: ({ name }) => `${name} accepted your request to follow`,
  },
  post_liked: { topic: 'likes', opens: 'posts/:id', headline: ({ name }) => `${name} likes your post` },
  post_commented: { ...COMMENT, headline: ({ name }) => `${name} commented on your post` },
  mentioned: { ...COMMENT, headline: ({ name }) => `${name} mentioned you` },
  post_hidden: {
    opens: 'posts/:id',
    headline: () => 'Your post was reported, and is hidden until a moderator decides',
  },
  post_restored: { opens: 'posts/:id', headline: () => 'A moderator restored your post' },
  gear_worn: { topic: 'training', opens: 'gear', headline: ({ title }) => `Time to check ${title} for wear` },
  import_finished: {
    topic: 'training',
    opens: 'activities/import',
    headline: ({ title }) => `Your import of ${title} has finished`,
  },
  content_removed: {
    urgent: true,
    opens: 'legal/terms',
    headline: ({ title }) => `A moderator removed your ${title}`,
  },
};

/** The same in the inbox, a banner, a push and a mail. */
export function notificationHeadline({ kind, actor, subjectTitle, count }: Notification): string {
  const dates = count > 1 ? ` (${count} of your dates)` : '';
  return NOTIFICATION_KINDS[kind].headline({
    name: actor?.displayName ?? 'Someone',
    title: subjectTitle,
    dates,
  });
}

export function notificationPath({ kind, subjectId }: Notification): string {
  return `/app/${NOTIFICATION_KINDS[kind].opens.replace(':id', subjectId)}`;
}
