import type { EventFacts } from '../contract/events';

/** Whether there is room, in the words that lists, previews and the event's own screen share. */
export function spotsLabel({ status, capacity, joinedCount, waitlistCount }: EventFacts): string {
  if (status === 'cancelled') return 'Cancelled';
  if (status === 'finished') return 'Finished';
  const left = capacity - joinedCount;
  if (left > 0) return left === 1 ? '1 spot left' : `${left} spots left`;
  return waitlistCount > 0 ? `Full, ${waitlistCount} waiting` : 'Full';
}
