import { contract, type Goal, type GoalMetric, periodOf } from '@fieldday/core';
import type { ReactNode } from 'react';
import { useWatch } from 'react-hook-form';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { refreshTraining } from '@/data/training';
import { Button } from '@/ui/button';
import { ChooseOne } from '@/ui/choices';
import { TextField } from '@/ui/form';
import { DayField, FormField, NumberField, SportField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';

const { goals } = contract;

const METRICS: Record<GoalMetric, string> = {
  distance: 'Distance',
  sessions: 'Sessions',
  duration: 'Time',
  weight: 'Weight',
  custom: 'My own',
};

export function GoalForm({
  goal,
  userId,
  onClose,
}: {
  goal: Goal | undefined;
  userId: string | undefined;
  onClose(): void;
}): ReactNode {
  const format = useFormat();
  const preferred = useMe().data?.profile?.sports;
  const form = useFormOf(
    goals.create.body,
    goal ?? {
      userId,
      metric: 'distance',
      sport: null,
      title: '',
      dueDate: periodOf('month', format.today(), 1, 1).to,
    },
  );
  const [metric, sport] = useWatch({ control: form.control, name: ['metric', 'sport'] });
  const params = { id: goal?.id ?? '' };
  const isSum = metric !== 'weight' && metric !== 'custom';
  const unit = {
    distance: format.lengthUnit(sport),
    duration: { name: 'h', size: 3600 },
    weight: format.units.weight,
    sessions: undefined,
    custom: undefined,
  }[metric];
  const remove = useDeletion('Delete this goal?', 'The training behind it stays.', async () => {
    await api(goals.delete, { params }).then(refreshTraining);
    onClose();
  });
  return (
    <FormSheet
      title={goal ? 'Edit goal' : 'Set a goal'}
      onClose={onClose}
      form={form}
      action="Save goal"
      save={(values) => {
        const body = { ...values, sport: isSum ? values.sport : null };
        return (goal ? api(goals.edit, { params, body }) : api(goals.create, { body })).then(refreshTraining);
      }}
    >
      {!goal && (
        <FormField form={form} name="metric" label="Measure">
          {({ onChange, ...control }) => (
            <ChooseOne
              {...control}
              options={METRICS}
              onChange={(chosen) => {
                onChange(chosen);
                form.setValue('target', Number.NaN);
              }}
            />
          )}
        </FormField>
      )}
      {isSum && <SportField form={form} name="sport" label="Sport" none="All sports" preferred={preferred} />}
      <NumberField
        key={metric}
        form={form}
        name="target"
        label="Target"
        unit={unit}
        decimals={metric === 'sessions' || (unit?.size === 1 && isSum) ? 0 : 2}
        hint={isSum && !goal ? 'It counts from today.' : undefined}
      />
      {metric === 'custom' && <TextField form={form} name="unit" label="Unit" placeholder="reps" />}
      {metric === 'custom' && goal && <NumberField form={form} name="progress" label="So far" />}
      <DayField form={form} name="dueDate" label="By" />
      <TextField
        form={form}
        name="title"
        label={metric === 'custom' ? 'Name' : 'Name, if you like'}
        placeholder={metric === 'custom' ? 'Pull-ups in one set' : undefined}
      />
      {goal && <Button kind="danger" label="Delete goal" busy={remove.busy} onPress={remove.run} />}
    </FormSheet>
  );
}
