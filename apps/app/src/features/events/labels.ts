import type { EventFacts, Level, Wanted } from '@fieldday/core';
import { WEEKDAYS } from '@/ui/format';

export const LEVELS: Record<Level, string> = {
  any: 'Any level',
  beginner: 'Beginner',
  intermediate: 'Intermediate',
  advanced: 'Advanced',
};

export const WANTED: Record<Wanted, string> = {
  teammates: 'Teammates',
  opponents: 'Opponents',
  training_partners: 'Training partners',
};

/** "Every Tuesday", "Every other week on Tue, Thu". */
export function repeatLabel({ everyWeeks, weekdays }: NonNullable<EventFacts['repeat']>): string {
  const days = weekdays.map((weekday) => WEEKDAYS[weekday - 1] ?? '');
  const every = everyWeeks === 1 ? 'Every' : 'Every other';
  return days.length === 1
    ? `${every} ${days[0]}`
    : `${every} week on ${days.map((day) => day.slice(0, 3)).join(', ')}`;
}
