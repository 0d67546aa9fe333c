import { type Day, instantOf } from './days';

export type SessionStatus = 'planned' | 'done' | 'missed';

/** When a session that is still open becomes missed. */
export const cutOff = (zone: string, day: Day): Date => instantOf(zone, day, '23:59');

/** What counts is when it was completed, not when the server heard of it. */
export function sessionStatus(
  { dueAt, completedAt }: { dueAt: Date; completedAt: Date | null },
  now: Date,
): SessionStatus {
  if (completedAt && completedAt < dueAt) return 'done';
  return now >= dueAt ? 'missed' : 'planned';
}
