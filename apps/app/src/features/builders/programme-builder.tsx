import { contract, type Programme, type ProgrammeWeek, type Training } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { PlanGate } from '@/features/billing';
import { useTrainings } from '@/features/exercises';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FormField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import type { ListSource } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Chosen, Empty, Failed, Skeleton } from '@/ui/states';
import { emptyWeek, WeekGrid } from './week-grid';

const { programmes } = contract;

export const useProgrammes = (): ListSource<Programme> => useList(programmes.list, {});

function ProgrammeForm({
  start,
  id,
  trainings,
}: {
  start: Programme | undefined;
  id: string | undefined;
  trainings: Training[];
}): ReactNode {
  const form = useFormOf(programmes.create.body, start ?? { title: '', weeks: [emptyWeek()] });
  const [idempotencyKey] = useState(randomUUID);
  const { weeks } = form.formState.errors;
  return (
    <FormBody
      wide
      form={form}
      action="Save programme"
      save={async (body) => {
        await (id
          ? api(programmes.edit, { params: { id }, body })
          : api(programmes.create, { body, idempotencyKey }));
        await refreshed(programmes.list);
      }}
    >
      <TextField form={form} name="title" label="Title" placeholder="Strength base" />
      <FormField
        form={form}
        name="weeks"
        label="Weeks"
        hint="A week's percentage scales every load in it. Day 1 falls on the start date that you choose when assigning."
      >
        {({ value, onChange }) => (
          <WeekGrid weeks={value as ProgrammeWeek[]} trainings={trainings} onChange={onChange} />
        )}
      </FormField>
      <FieldError error={Array.isArray(weeks) ? "A week's load must be from 30 to 200 %." : undefined} />
      <TextField form={form} name="description" label="Description" multiline />
    </FormBody>
  );
}

export function ProgrammeScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; copyOf?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const { id, copyOf } = params ?? {};
  const [source, { items: trainings, error, reload }] = [useProgrammes(), useTrainings()];
  return (
    <Screen title={id ? 'Edit programme' : 'New programme'}>
      <PlanGate plan="pro">
        {!trainings && (error ? <Failed error={error} onRetry={reload} /> : <Skeleton />)}
        {trainings?.length === 0 && (
          <Empty
            icon="dumbbell"
            title="Build a training first"
            text="A programme places your trainings on the days of several weeks."
          >
            <Button kind="primary" label="New training" onPress={() => navigation.navigate('NewTraining')} />
          </Empty>
        )}
        {trainings?.[0] && (
          <Chosen source={source} id={id ?? copyOf} noun="programme">
            {(programme) => (
              <ProgrammeForm
                id={id}
                trainings={trainings}
                start={programme && (id ? programme : { ...programme, title: `${programme.title} (copy)` })}
              />
            )}
          </Chosen>
        )}
      </PlanGate>
    </Screen>
  );
}
