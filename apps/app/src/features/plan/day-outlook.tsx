import { type Aim, addDays, type Day, matchAfter, periodOf, sumOf } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Notice } from '@/ui/notice';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { useWeek } from './queries';
import { warningText } from './week-parts';

interface Props {
  draft: Aim & { id: string | undefined; day: Day; time: string | null };
  userId: string | undefined;
}

/** What else the week holds, while a session is being planned or assigned. */
export function DayOutlook({ draft, userId }: Props): ReactNode {
  const format = useFormat();
  const { from, to } = periodOf('week', draft.day, format.region.firstWeekday);
  const week = useWeek({ from, to: addDays(to, 1) }, userId).data;
  if (!week) return null;
  const load = sumOf(week.days.slice(0, 7), ({ planned }) => planned);
  const others = week.events.filter(({ day }) => day === draft.day).map(({ title }) => title);
  const match = matchAfter(draft, week.events);
  return (
    <>
      {load > 0 && (
        <Text variant="small" color="quiet">
          That week has a planned load of {load} so far.
          {others.length > 0 && ` Also that day: ${others.join(', ')}.`}
        </Text>
      )}
      {match && <Notice icon="alert-circle" text={warningText(format, 'This session', match)} />}
    </>
  );
}
