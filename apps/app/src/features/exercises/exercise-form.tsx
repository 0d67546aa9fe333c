import { contract, EQUIPMENT, type Exercise, MUSCLES } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { Attachments, attachmentsOf, keysOf } from '@/features/uploads';
import { Button } from '@/ui/button';
import { ChooseMany, Segments } from '@/ui/choices';
import { Field } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FormField, SportField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Select } from '@/ui/select';
import { useDeletion } from '@/ui/use-action';
import { MEASURES, namesOf } from './labels';

const { library } = contract;

interface Props {
  exercise?: Exercise | undefined;
  name?: string;
  onSaved?(exercise: Exercise): void;
  onClose(): void;
}

export function ExerciseForm({ exercise, name = '', onSaved, onClose }: Props): ReactNode {
  const form = useFormOf(
    library.addExercise.body,
    exercise ?? { name, sport: 'strength', measure: 'reps', equipment: 'bodyweight', muscles: [] },
  );
  const [files, setFiles] = useState(() => attachmentsOf(exercise?.media ?? []));
  const [idempotencyKey] = useState(randomUUID);
  const params = { id: exercise?.id ?? '' };
  const remove = useDeletion(
    `Delete ${exercise?.name}?`,
    'Trainings and logs that have it keep its name.',
    async () => {
      await api(library.deleteExercise, { params });
      await refreshed(library.exercises);
      onClose();
    },
  );
  return (
    <FormSheet
      title={exercise ? 'Edit exercise' : 'New exercise'}
      onClose={onClose}
      form={form}
      action="Save exercise"
      save={async (values) => {
        const body = { ...values, mediaKeys: keysOf(files) };
        const saved = await (exercise
          ? api(library.editExercise, { params, body })
          : api(library.addExercise, { body, idempotencyKey }));
        await refreshed(library.exercises);
        onSaved?.(saved);
      }}
    >
      <TextField form={form} name="name" label="Name" />
      <TextField form={form} name="description" label="Cues" multiline />
      <Field label="Photo or video">
        <Attachments files={files} onChange={setFiles} maxPhotos={1} orVideo />
      </Field>
      <FormField form={form} name="measure" label="Counted in">
        {({ value = 'reps', ...control }) => <Segments {...control} value={value} options={MEASURES} />}
      </FormField>
      <FormField form={form} name="equipment" label="Equipment">
        {(control) => <Select {...control} icon="dumbbell" options={namesOf(EQUIPMENT)} />}
      </FormField>
      <FormField form={form} name="muscles" label="Muscles">
        {({ value = [], ...control }) => <ChooseMany {...control} value={value} options={namesOf(MUSCLES)} />}
      </FormField>
      <SportField form={form} name="sport" label="Sport" />
      {exercise && <Button kind="danger" label="Delete exercise" busy={remove.busy} onPress={remove.run} />}
    </FormSheet>
  );
}
