import type { Goal } from '../contract/goals';
import { type Day, daysBetween } from './days';

type Figures = Pick<Goal, 'metric' | 'target' | 'progress' | 'startValue' | 'startDate' | 'dueDate'>;

/** From 0 to 1. A weight goal runs from the starting reading to the target, up or down. */
export function goalShare({ metric, target, progress, startValue }: Figures): number {
  if (metric !== 'weight') return Math.min(1, progress / target);
  if (startValue === null) return 0;
  if (startValue === target) return progress === target ? 1 : 0;
  return Math.min(1, Math.max(0, (progress - startValue) / (target - startValue)));
}

/** The share that an even pace would have reached by the start of today. */
export function expectedShare({ startDate, dueDate }: Figures, today: Day): number {
  return Math.min(1, Math.max(0, daysBetween(startDate, today) / (daysBetween(startDate, dueDate) + 1)));
}

export function goalStatus(goal: Figures, today: Day): Goal['status'] {
  const share = goalShare(goal);
  if (share >= 1) return 'reached';
  if (today > goal.dueDate) return 'ended';
  return share >= expectedShare(goal, today) ? 'on_pace' : 'behind';
}
