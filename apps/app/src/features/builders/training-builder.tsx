import { contract, type Exercise, type Training } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { PlanGate } from '@/features/billing';
import { ExerciseList, ExercisePicker, lettersOf, measureOf, useTrainings } from '@/features/exercises';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field';
import { TextField } from '@/ui/form';
import { SportField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { Column, Row } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Chosen } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors, useWide } from '@/ui/theme';
import { TrainingItemCard, trainingSchema, USUAL } from './training-item';

const { library, plan } = contract;

function TrainingForm({ start, id }: { start: Training | undefined; id: string | undefined }): ReactNode {
  const isWide = useWide();
  const { rule } = useColors();
  const form = useFormOf(trainingSchema, {
    title: '',
    sport: 'strength',
    ...start,
    items: start?.items.map((item) => ({ ...item, measure: measureOf(item) ?? 'reps' })) ?? [],
  });
  const { fields, append, move, remove } = useFieldArray({ control: form.control, name: 'items' });
  const items = useWatch({ control: form.control, name: 'items' });
  const [isPicking, setPicking] = useState(false);
  const [idempotencyKey] = useState(randomUUID);
  const letters = lettersOf(items);
  const add = ({ id: exerciseId, name, measure }: Exercise): void =>
    append(
      {
        exerciseId,
        name,
        measure,
        sets: 3,
        restSec: 60,
        superset: false,
        loadKg: null,
        effort: null,
        ...USUAL[measure],
      },
      { shouldFocus: false },
    );
  const { items: problem } = form.formState.errors;
  return (
    <Row fill style={{ gap: 0, alignItems: 'stretch' }}>
      <Column fill>
        <FormBody
          form={form}
          action="Save training"
          save={async (body) => {
            await (id
              ? api(library.editTraining, { params: { id }, body })
              : api(library.addTraining, { body, idempotencyKey }));
            await refreshed(library.trainings, plan.list, plan.get);
          }}
        >
          <TextField
            form={form}
            name="title"
            label="Title"
            placeholder="Lower body A"
            hint={id && 'Changes reach sessions that are still to come, and nothing that was logged.'}
          />
          <Column>
            {fields.map((field, index) => (
              <TrainingItemCard
                key={field.id}
                form={form}
                index={index}
                letter={letters[index]}
                superset={items[index]?.superset ?? false}
                isLast={index === fields.length - 1}
                onMove={(to) => move(index, to)}
                onRemove={() => remove(index)}
              />
            ))}
            {!isWide && <Button icon="plus" label="Add an exercise" onPress={() => setPicking(true)} />}
            {isWide && fields.length === 0 && (
              <Text color="quiet">Choose exercises from the library on the right.</Text>
            )}
            <FieldError error={problem?.root?.message ?? problem?.message} />
          </Column>
          <SportField form={form} name="sport" label="Sport" preferred={['strength', 'fitness', 'running']} />
          <TextField
            form={form}
            name="notes"
            label="Notes for the athlete"
            placeholder="Warm up for ten minutes first"
            multiline
          />
        </FormBody>
      </Column>
      {isWide && (
        <Column style={{ width: 400, borderLeftWidth: 1, borderColor: rule }}>
          <ExerciseList adds onPick={add} />
        </Column>
      )}
      {isPicking && <ExercisePicker title="Add an exercise" onPick={add} onClose={() => setPicking(false)} />}
    </Row>
  );
}

/** With `copyOf`, a new one that starts from another. */
export function TrainingScreen({
  route: { params },
}: StaticScreenProps<{ id?: string; copyOf?: string } | undefined>): ReactNode {
  const { id, copyOf } = params ?? {};
  const trainings = useTrainings();
  return (
    <Screen title={id ? 'Edit training' : 'New training'}>
      <PlanGate plan="pro">
        <Chosen source={trainings} id={id ?? copyOf} noun="training">
          {(training) => (
            <TrainingForm
              id={id}
              start={training && (id ? training : { ...training, title: `${training.title} (copy)` })}
            />
          )}
        </Chosen>
      </PlanGate>
    </Screen>
  );
}
