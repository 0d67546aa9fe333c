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
const CLUB = { topic: 'clubs', opens: 'clubs/:id' } as const;
const SESSION = { ...EVENT, topic: 'clubs' } as const;
const FEE = { ...CLUB, urgent: true, opens: 'clubs/:id?tab=fees' } as const;
const ORDER = { topic: 'market', urgent: true, opens: 'orders/:id' } as const;
const TODAY = { topic: 'coaching', opens: 'activity?view=today' } as const;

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
  fixtures_changed: { ...CHANGE, headline: ({ title, dates }) => `Fixtures have changed: ${title}${dates}` },
  event_reminder: { ...EVENT, topic: 'reminders', headline: ({ title }) => `${title} starts soon` },
  event_on: { ...CHANGE, headline: ({ title }) => `${title} is on` },
  event_called_off: { ...CHANGE, headline: ({ title }) => `${title} is off: too few joined` },
  seat_offered: { ...EVENT, topic: 'invitations', headline: ({ title }) => `${title} needs players` },
  wish_fits: { ...EVENT, topic: 'wishes', headline: ({ title }) => `${title} fits your wish` },
  game_proposed: {
    topic: 'wishes',
    opens: 'wishes',
    headline: ({ title }) => `Enough people want ${title}. Will you host?`,
  },
  game_hosted: {
    ...EVENT,
    topic: 'wishes',
    headline: ({ name, title }) => `${name} hosts the game you wished for: ${title}`,
  },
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
  client_joined: {
    ...TODAY,
    opens: 'coach/clients/:id',
    headline: ({ name }) => `${name} is now your client`,
  },
  coaching_ended: {
    ...TODAY,
    opens: 'people/:id',
    headline: ({ name }) => `${name} ended your coaching together`,
  },
  session_assigned: {
    ...TODAY,
    opens: 'plan/:id',
    headline: ({ name, title }) => `${name} added ${title} to your plan`,
  },
  programme_assigned: {
    ...TODAY,
    opens: 'activity?view=plan',
    headline: ({ name, title }) => `${name} put you on ${title}`,
  },
  goal_set: { ...TODAY, opens: 'activity?view=analysis', headline: ({ name }) => `${name} set you a goal` },
  diet_set: { ...TODAY, headline: ({ name }) => `${name} updated your diet` },
  task_assigned: { ...TODAY, headline: ({ name, title }) => `${name} asks: ${title}` },
  workout_note: {
    ...TODAY,
    opens: 'activities/:id',
    headline: ({ name }) => `${name} left you a note on a workout`,
  },
  check_in_due: { ...TODAY, opens: 'check-ins/new', headline: ({ name }) => `Time to check in with ${name}` },
  checked_in: {
    ...TODAY,
    opens: 'coach/clients/:id?tab=goals',
    headline: ({ name }) => `${name} checked in`,
  },
  check_in_answered: {
    ...TODAY,
    opens: 'check-ins',
    headline: ({ name }) => `${name} answered your check-in`,
  },
  club_invited: { ...CLUB, urgent: true, headline: ({ title }) => `${title} invites you` },
  club_join_requested: {
    ...CLUB,
    opens: 'clubs/:id?tab=members',
    headline: ({ name, title }) => `${name} asks to join ${title}`,
  },
  club_approved: { ...CLUB, headline: ({ title }) => `Welcome to ${title}` },
  club_made_staff: { ...CLUB, headline: ({ title }) => `You're now on the staff of ${title}` },
  club_handed_over: { ...CLUB, urgent: true, headline: ({ title }) => `${title} is now yours to run` },
  club_posted: { ...CLUB, opens: 'posts/:id', headline: ({ title }) => `News from ${title}` },
  session_added: { ...SESSION, headline: ({ title, dates }) => `New session: ${title}${dates}` },
  session_published: { ...SESSION, headline: ({ title, dates }) => `${title} is now on the map${dates}` },
  reply_due: { ...SESSION, headline: ({ title }) => `Are you coming to ${title}?` },
  fee_requested: { ...FEE, headline: ({ title }) => `${title} asks for a fee` },
  fee_reminder: { ...FEE, headline: ({ title }) => `Your fee to ${title} is still open` },
  listing_found: {
    topic: 'market',
    opens: 'listings/:id',
    headline: ({ title }) => `New for your search: ${title}`,
  },
  order_placed: { ...ORDER, headline: ({ title }) => `${title} is ordered, to be paid in person` },
  order_sold: { ...ORDER, headline: ({ title }) => `You sold ${title}` },
  order_paid: { ...ORDER, headline: ({ title }) => `${title} is paid` },
  order_shipped: { ...ORDER, headline: ({ title }) => `${title} is on its way` },
  order_fulfilled: {
    topic: 'market',
    opens: ORDER.opens,
    headline: ({ title }) => `${title} is handed over`,
  },
  order_failed: { ...ORDER, headline: ({ title }) => `The order of ${title} did not go through` },
  order_refunded: { ...ORDER, headline: ({ title }) => `${title} is refunded` },
  order_meeting: { ...ORDER, headline: ({ title }) => `The handover of ${title} has changed` },
  order_reported: { ...ORDER, headline: ({ title }) => `The buyer of ${title} reports a problem` },
  order_explained: { ...ORDER, headline: ({ title }) => `More was said about the problem with ${title}` },
  order_reviewed: { ...ORDER, headline: ({ title }) => `A moderator looked at the order of ${title}` },
  reports_waiting: {
    urgent: true,
    opens: 'moderation',
    headline: () => 'Reports are waiting for a moderator',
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
