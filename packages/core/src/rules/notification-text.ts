import type { Notification } from '../contract/notifications';

/** The headline of a notification, the same in the inbox and in a system banner. */
export function notificationHeadline({ kind, actor, subjectTitle, count }: Notification): string {
  const name = actor?.displayName ?? 'Someone';
  switch (kind) {
    case 'event_joined':
      return `${name} joined ${subjectTitle}`;
    case 'event_left':
      return `${name} left ${subjectTitle}`;
    case 'waitlist_promoted':
      return `You're in: a spot opened in ${subjectTitle}`;
    case 'event_time_changed':
      return `${subjectTitle} has a new time${dates(count)}`;
    case 'event_place_changed':
      return `${subjectTitle} has a new place${dates(count)}`;
    case 'event_time_and_place_changed':
      return `${subjectTitle} has a new time and place${dates(count)}`;
    case 'event_cancelled':
      return `${subjectTitle} is cancelled${dates(count)}`;
  }
}

const dates = (count: number): string => (count > 1 ? ` (${count} of your dates)` : '');
