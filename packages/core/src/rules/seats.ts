import type { EventFacts } from '../contract/events';
import type { FieldErrors } from '../errors';
import { HOUR_MS } from './event-times';

/** Whether there is room, in the words that lists, previews and the event's own screen share. */
export function spotsLabel({ status, capacity, joinedCount, waitlistCount }: EventFacts): string {
  if (status === 'cancelled') return 'Cancelled';
  if (status === 'finished') return 'Finished';
  const left = capacity - joinedCount;
  if (left > 0) return left === 1 ? '1 spot left' : `${left} spots left`;
  return waitlistCount > 0 ? `Full, ${waitlistCount} waiting` : 'Full';
}

interface Quorum {
  minimum: number | null;
  decideHours: number;
  capacity: number;
  startsAt: Date | string;
}

export const DECIDE_HOURS = 3;

export const decisionTime = ({ startsAt, decideHours }: Omit<Quorum, 'minimum' | 'capacity'>): Date =>
  new Date(new Date(startsAt).getTime() - decideHours * HOUR_MS);

/** A decision time that has passed would call the event off at once. */
export function minimumErrors(event: Quorum, now: Date): FieldErrors | undefined {
  if (event.minimum === null) return undefined;
  if (event.minimum > event.capacity) return { minimum: "It can't need more people than it has spots." };
  return decisionTime(event) <= now
    ? { decideHours: 'That decision time has passed. Choose a later one, or no minimum.' }
    : undefined;
}

/** How many more it needs: to its minimum, or without one until it is full. */
export const shortBy = ({
  minimum,
  capacity,
  joinedCount,
}: Pick<Quorum, 'minimum' | 'capacity'> & { joinedCount: number }): number =>
  Math.max(0, (minimum ?? capacity) - joinedCount);
