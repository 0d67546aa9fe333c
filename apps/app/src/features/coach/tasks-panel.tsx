import {
  addDays,
  type ClientRoutine,
  contract,
  type Day,
  daysOf,
  type Task,
  weekdayOf,
} from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { Button, IconButton } from '@/ui/button';
import { WeekdayPicker, weekdayName } from '@/ui/calendar';
import { Segments } from '@/ui/choices';
import { TextField } from '@/ui/form';
import { DayField, FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { ListRow, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Panel } from '@/ui/panels';
import { Text } from '@/ui/text';
import { useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { ClientChoice } from './client-choice';
import { DayMarks } from './client-row';
import { useClients } from './queries';

const { followUps } = contract;
const EVERY_DAY = [1, 2, 3, 4, 5, 6, 7];

function TaskSheet({ clientId, onClose }: { clientId: string; onClose(): void }): ReactNode {
  const today = useFormat().today();
  const form = useFormOf(followUps.addTask.body, { title: '', dueDate: null, weekdays: EVERY_DAY });
  const others = useClients().items?.filter(({ id }) => id !== clientId) ?? [];
  const [idempotencyKey] = useState(randomUUID);
  const isHabit = useWatch({ control: form.control, name: 'dueDate' }) === null;
  return (
    <FormSheet
      title="New task or habit"
      onClose={onClose}
      form={form}
      action="Add"
      save={(body) =>
        api(followUps.addTask, {
          params: { id: clientId },
          body: { ...body, weekdays: isHabit ? body.weekdays : [] },
          idempotencyKey,
        }).then(() => refreshed(followUps.routine))
      }
    >
      <Segments
        label="Kind"
        options={{ habit: 'Habit', task: 'One-off task' }}
        value={isHabit ? 'habit' : 'task'}
        onChange={(kind) => form.setValue('dueDate', kind === 'habit' ? null : addDays(today, 3))}
      />
      <TextField
        form={form}
        name="title"
        label="What to do"
        placeholder={isHabit ? 'Ten minutes of mobility' : 'Send a video of your squat'}
      />
      {isHabit ? (
        <FormField form={form} name="weekdays" label="On these days">
          {({ value = [], onChange }) => <WeekdayPicker value={value} onChange={onChange} />}
        </FormField>
      ) : (
        <DayField form={form} name="dueDate" label="Due" />
      )}
      {others.length > 0 && (
        <FormField form={form} name="alsoFor" label="Also give it to">
          {({ value = [], onChange }) => <ClientChoice clients={others} value={value} onChange={onChange} />}
        </FormField>
      )}
    </FormSheet>
  );
}

/** The last week's days that something was due on. Today counts only once it is ticked. */
export function marksOf(
  { ticks, today }: ClientRoutine,
  id: string,
  isDue: (day: Day) => boolean,
): boolean[] {
  const isTicked = (day: Day): boolean => ticks.some((tick) => tick.id === id && tick.day === day);
  return daysOf({ from: addDays(today, -7), to: today })
    .filter((day) => isDue(day) && (day < today || isTicked(day)))
    .map(isTicked);
}

function TaskRow({
  task: { id, title, dueDate, weekdays, startDate },
  routine,
}: {
  task: Task;
  routine: ClientRoutine;
}): ReactNode {
  const format = useFormat();
  const remove = useDeletion(
    `Remove “${title}”?`,
    'Its ticks go with it.',
    () => api(followUps.deleteTask, { params: { id } }).then(() => refreshed(followUps.routine)),
    'Yes, remove it',
  );
  const when = dueDate
    ? `Due ${format.day(format.local(dueDate))}`
    : weekdays.length === 7
      ? 'Every day'
      : [...weekdays]
          .sort()
          .map((weekday) => weekdayName(weekday))
          .join(', ');
  const isDone = routine.ticks.some((tick) => tick.id === id);
  return (
    <ListRow>
      <RowText title={title} text={when} />
      {!dueDate && (
        <DayMarks
          marks={marksOf(routine, id, (day) => day >= startDate && weekdays.includes(weekdayOf(day)))}
        />
      )}
      {dueDate && (isDone || dueDate < routine.today) && (
        <Tag tone={isDone ? 'good' : 'danger'} label={isDone ? 'Done' : 'Overdue'} />
      )}
      <IconButton icon="close" color="quiet" label={`Remove ${title}`} onPress={remove.run} />
    </ListRow>
  );
}

export function TasksPanel({ clientId, routine }: { clientId: string; routine: ClientRoutine }): ReactNode {
  const [isAdding, setAdding] = useState(false);
  return (
    <Panel
      flush
      title="Tasks and habits"
      action={<Button kind="plain" label="Add one" onPress={() => setAdding(true)} />}
    >
      {routine.tasks.map((task) => (
        <TaskRow key={task.id} task={task} routine={routine} />
      ))}
      {routine.tasks.length === 0 && (
        <ListRow>
          <Text color="quiet">What you add shows in their Today, to be ticked off.</Text>
        </ListRow>
      )}
      {isAdding && <TaskSheet clientId={clientId} onClose={() => setAdding(false)} />}
    </Panel>
  );
}
