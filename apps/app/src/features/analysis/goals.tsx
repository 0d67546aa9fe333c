import { contract, daysBetween, expectedShare, type Goal, SPORT_NAMES } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import type { Format } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { ListRow, RowText } from '@/ui/list';
import { counted, spoken, timeSpent } from '@/ui/measures';
import { Tag, type Tone } from '@/ui/notice';
import { Panel } from '@/ui/panels';
import { ProgressBar } from '@/ui/progress';
import { SPORT_LOOKS } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { GoalForm } from './goal-form';

const STATUSES: Record<Goal['status'], { label: string; tone: Tone }> = {
  on_pace: { label: 'On pace', tone: 'good' },
  behind: { label: 'Behind', tone: 'info' },
  reached: { label: 'Reached', tone: 'good' },
  ended: { label: 'Not reached', tone: 'danger' },
};

const FIRST_GOALS = 4;

function amountOf(format: Format, { metric, sport, unit }: Goal, value: number): string {
  if (metric === 'distance') return spoken(format.length(value, sport));
  if (metric === 'weight') return spoken(format.weight(value));
  if (metric === 'sessions') return counted(value, 'session');
  return metric === 'duration' ? timeSpent(value) : spoken({ value: format.number(value, 2), unit });
}

function GoalRow({ goal, onPress }: { goal: Goal; onPress(): void }): ReactNode {
  const format = useFormat();
  const { metric, sport, status, percent, startValue } = goal;
  const [today, target] = [format.today(), amountOf(format, goal, goal.target)];
  const title =
    goal.title ||
    (metric === 'weight' ? `Reach ${target}` : `${sport ? SPORT_NAMES[sport] : 'All sports'}: ${target}`);
  const isRunning = status === 'on_pace' || status === 'behind';
  const due = `By ${format.date(format.local(goal.dueDate))}${isRunning ? ` · ${counted(daysBetween(today, goal.dueDate) + 1, 'day')} left` : ''}`;
  const soFar = amountOf(format, goal, goal.progress);
  const progress =
    metric !== 'weight'
      ? `${metric === 'sessions' || metric === 'custom' ? format.number(goal.progress, 2) : soFar} of ${target}`
      : startValue === null
        ? 'It starts with the next reading'
        : `${soFar}, from ${amountOf(format, goal, startValue)}`;
  return (
    <ListRow onPress={onPress}>
      <Column fill gap="s">
        <Row>
          <RowText title={title} text={due} />
          <Tag {...STATUSES[status]} />
        </Row>
        <ProgressBar
          label={title}
          share={percent / 100}
          color={sport ? SPORT_LOOKS[sport][1] : undefined}
          mark={isRunning ? expectedShare(goal, today) : undefined}
        />
        <Row style={{ justifyContent: 'space-between' }}>
          <Text variant="small">{progress}</Text>
          <Text variant="smallStrong">{percent} %</Text>
        </Row>
      </Column>
    </ListRow>
  );
}

export function Goals({ userId }: { userId?: string | undefined }): ReactNode {
  const [editing, setEditing] = useState<{ goal?: Goal }>();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Panel
      flush
      title="Goals"
      action={<Button kind="plain" label="Set a goal" onPress={() => setEditing({})} />}
    >
      <Loaded query={useRead(contract.goals.list, { query: { userId } })}>
        {({ items }) => (
          <>
            {items.slice(0, showsAll ? undefined : FIRST_GOALS).map((goal) => (
              <GoalRow key={goal.id} goal={goal} onPress={() => setEditing({ goal })} />
            ))}
            {!showsAll && items.length > FIRST_GOALS && (
              <Button kind="plain" label={`Show all ${items.length}`} onPress={() => setShowsAll(true)} />
            )}
            {items.length === 0 && (
              <ListRow>
                <Text color="quiet">
                  Aim for a distance, a number of sessions, a time, a weight, or something of your own.
                </Text>
              </ListRow>
            )}
          </>
        )}
      </Loaded>
      {editing && <GoalForm goal={editing.goal} userId={userId} onClose={() => setEditing(undefined)} />}
    </Panel>
  );
}
