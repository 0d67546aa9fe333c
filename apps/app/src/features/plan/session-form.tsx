import {
  contract,
  type Day,
  PLANNED_EFFORTS,
  type ScheduledSession,
  SPORT_NAMES,
  traitsOf,
  weekdayOf,
} from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { refreshTraining } from '@/data/training';
import { useTrainings } from '@/features/exercises';
import { DateInput } from '@/platform/date-input';
import { WeekdayPicker } from '@/ui/calendar';
import { ChooseOne } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { TextField } from '@/ui/form';
import { DayField, DurationField, FormField, NumberField, SportField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { Screen } from '@/ui/screen';
import { optionsOf, Select } from '@/ui/select';
import { Loaded } from '@/ui/states';
import { useFormat } from '@/ui/use-format';
import { DayOutlook } from './day-outlook';
import { usePlannedSession } from './queries';

const { plan } = contract;

const schema = plan.create.body
  .pick({ sport: true, durationSec: true, distanceM: true, effort: true, notes: true, trainingId: true })
  .extend({
    title: z.string(),
    date: z.iso.date('Choose a day.'),
    time: z.iso.time('Choose a time.').nullable(),
    weeks: z.enum(['0', '1', '4', '8', '12', '26']),
    weekdays: z.array(z.number()),
  });

const WEEKS = { 0: 'Once', 1: 'One week', 4: '4 weeks', 8: '8 weeks', 12: '12 weeks', 26: '26 weeks' };

const EFFORTS = { easy: 'Easy', steady: 'Steady', hard: 'Hard' };

function effortChoice(effort: number | null | undefined): keyof typeof EFFORTS {
  const { easy, steady } = PLANNED_EFFORTS;
  if (!effort) return 'steady';
  return effort <= easy + 1 ? 'easy' : effort <= steady + 1 ? 'steady' : 'hard';
}

function SessionForm({
  session,
  day,
  userId,
}: {
  session?: ScheduledSession;
  day: Day;
  userId?: string | undefined;
}): ReactNode {
  const format = useFormat();
  const preferred = useMe().data?.profile?.sports;
  const [idempotencyKey] = useState(randomUUID);
  const form = useFormOf(schema, {
    title: '',
    sport: preferred?.[0] ?? 'running',
    time: null,
    ...session,
    date: day,
    weeks: '0',
    weekdays: [],
  });
  const {
    sport,
    date = day,
    weeks,
    time,
    effort,
    durationSec,
    distanceM,
    trainingId,
  } = useWatch({ control: form.control });
  const trainings = useTrainings().items ?? [];
  const draft = {
    id: session?.id,
    day: date,
    time: time ?? null,
    sport: sport ?? null,
    effort: effort ?? null,
    durationSec: durationSec ?? null,
    distanceM: distanceM ?? null,
    items: (trainings.find(({ id }) => id === trainingId) ?? session)?.items ?? [],
  };
  function follow(id: string): void {
    const training = trainings.find((one) => one.id === id);
    const before = trainings.find((one) => one.id === form.getValues('trainingId'));
    if ((form.getValues('notes') ?? '') === (before?.notes ?? ''))
      form.setValue('notes', training?.notes ?? '');
    form.setValue('trainingId', training?.id ?? null, { shouldDirty: true });
    if (!training) return;
    form.setValue('title', training.title);
    form.setValue('sport', training.sport);
  }
  const usualTitle = SPORT_NAMES[sport ?? 'fitness'];

  async function save({ time, weeks, weekdays, ...values }: z.output<typeof schema>): Promise<void> {
    const body = { ...values, title: values.title.trim() || usualTitle, time };
    const repeat =
      weeks === '0' ? undefined : { weeks: Number(weeks), weekdays: [weekdayOf(values.date), ...weekdays] };
    await (session
      ? api(plan.edit, { params: { id: session.id }, body })
      : api(plan.create, { body: { ...body, userId, repeat }, idempotencyKey }));
    await refreshTraining();
  }
  return (
    <FormBody form={form} action={session ? 'Save changes' : 'Schedule'} save={save}>
      {trainings.length > 0 && (
        <FormField form={form} name="trainingId" label="Training">
          {({ label, value }) => (
            <Select
              label={label}
              icon="dumbbell"
              options={{ none: 'None', ...optionsOf(trainings, ({ title }) => title) }}
              value={value ?? 'none'}
              onChange={follow}
            />
          )}
        </FormField>
      )}
      <SportField form={form} name="sport" label="Sport" preferred={preferred} />
      <TextField form={form} name="title" label="Title" placeholder={usualTitle} />
      <DayField form={form} name="date" label="Day" />
      <FormField form={form} name="effort" label="Effort">
        {({ label, value, onChange }) => (
          <ChooseOne
            label={label}
            options={EFFORTS}
            value={effortChoice(value)}
            onChange={(choice) => onChange(PLANNED_EFFORTS[choice])}
          />
        )}
      </FormField>
      {schema.shape.date.safeParse(date).success && (
        <DayOutlook draft={draft} userId={userId ?? session?.userId} />
      )}
      <FormField form={form} name="time" label="Time">
        {({ value, onChange, ...control }) => (
          <>
            <Checkbox
              label="At a set time"
              checked={value !== null}
              onChange={(isSet) => onChange(isSet ? '18:00' : null)}
            />
            {value !== null && <DateInput {...control} mode="time" value={value} onChange={onChange} />}
          </>
        )}
      </FormField>
      <DurationField form={form} name="durationSec" label="Duration" />
      {sport && traitsOf(sport).tempo && (
        <NumberField
          form={form}
          name="distanceM"
          label="Distance"
          unit={format.lengthUnit(sport)}
          decimals={sport === 'swimming' ? 0 : 2}
        />
      )}
      {!session && (
        <FormField form={form} name="weeks" label="Repeat">
          {(control) => <ChooseOne {...control} options={WEEKS} />}
        </FormField>
      )}
      {weeks !== '0' && (
        <FormField form={form} name="weekdays" label="On these days">
          {(control) => <WeekdayPicker {...control} always={weekdayOf(date)} />}
        </FormField>
      )}
      <TextField form={form} name="notes" label="Notes" multiline />
    </FormBody>
  );
}

export function NewSessionScreen({
  route: { params },
}: StaticScreenProps<{ day?: string; user?: string } | undefined>): ReactNode {
  const { today } = useFormat();
  return (
    <Screen title="Schedule a session">
      <SessionForm day={params?.day ?? today()} userId={params?.user} />
    </Screen>
  );
}

export function EditSessionScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Edit session">
      <Loaded query={usePlannedSession(params.id)}>
        {(session) => <SessionForm session={session} day={session.day} />}
      </Loaded>
    </Screen>
  );
}
