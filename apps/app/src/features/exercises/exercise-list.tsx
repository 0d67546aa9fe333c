import { contract, type Exercise, MUSCLES, type Muscle } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useList } from '@/data/reads';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { Gallery } from '@/ui/gallery';
import { Icon } from '@/ui/icon';
import { List, ListRow, type ListSource, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { matching, SearchBar } from '@/ui/search';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { ExerciseForm } from './exercise-form';
import { aboutExercise, namesOf } from './labels';

/** It stays on the device, for workouts without a connection. */
export const useExercises = (): ListSource<Exercise> =>
  useList(contract.library.exercises, {}, { ...KEPT, staleTime: 60_000 });

interface Props {
  onPick(exercise: Exercise): void;
  /** Starts with this filter. */
  muscle?: Muscle | undefined;
  /** Shows that a press adds it to something. */
  adds?: boolean;
}

export function ExerciseList({ onPick, muscle: first, adds }: Props): ReactNode {
  const source = useExercises();
  const userId = useSession(({ session }) => session?.userId);
  const [typed, setTyped] = useState('');
  const [muscle, setMuscle] = useState<Muscle | 'all'>(first ?? 'all');
  const [isCreating, setCreating] = useState(false);
  const inGroup = source.items?.filter(({ muscles }) => muscle === 'all' || muscles.includes(muscle));
  const items =
    inGroup && matching(inGroup, typed, (exercise) => `${exercise.name} ${aboutExercise(exercise)}`);
  return (
    <>
      <SearchBar label="Search exercises" value={typed} onChange={setTyped}>
        <Select<Muscle | 'all'>
          label="Muscle"
          icon="arm-flex"
          options={{ all: 'All', ...namesOf(MUSCLES) }}
          value={muscle}
          onChange={setMuscle}
        />
      </SearchBar>
      <List
        source={{ ...source, items }}
        row={(exercise) => (
          <ListRow label={exercise.name} onPress={() => onPick(exercise)}>
            <RowText title={exercise.name} text={aboutExercise(exercise)} />
            {exercise.media[0] && (
              <Icon
                name={exercise.media[0].type === 'video' ? 'video-outline' : 'image-outline'}
                color="quiet"
              />
            )}
            {exercise.ownerId && <Tag label={exercise.ownerId === userId ? 'Own' : "Coach's"} />}
            {adds && <Icon name="plus" color="quiet" />}
          </ListRow>
        )}
        empty={
          <Empty title="No exercise matches" text="Try other words, or add it to your library.">
            <Button icon="plus" label="Create it" onPress={() => setCreating(true)} />
          </Empty>
        }
      />
      {isCreating && (
        <ExerciseForm name={typed} onSaved={adds ? onPick : undefined} onClose={() => setCreating(false)} />
      )}
    </>
  );
}

export function ExercisePicker({
  title,
  onPick,
  onClose,
  muscle,
}: Omit<Props, 'adds'> & { title: string; onClose(): void }): ReactNode {
  return (
    <Sheet tall title={title} onClose={onClose}>
      <ExerciseList
        adds
        muscle={muscle}
        onPick={(exercise) => {
          onPick(exercise);
          onClose();
        }}
      />
    </Sheet>
  );
}

/** How it is done. One's own can be changed from here, which needs no plan. */
export function ExerciseSheet({
  id,
  name,
  onClose,
}: {
  id: string;
  name: string;
  onClose(): void;
}): ReactNode {
  const exercise = useExercises().items?.find((one) => one.id === id);
  const userId = useSession(({ session }) => session?.userId);
  const [isEditing, setEditing] = useState(false);
  return (
    <Sheet title={exercise?.name ?? name} onClose={onClose}>
      <Gallery media={exercise?.media ?? []} />
      <Text>{exercise?.description || 'This exercise has no cues.'}</Text>
      {exercise && (
        <Text variant="small" color="quiet">
          {aboutExercise(exercise)}
        </Text>
      )}
      {exercise && exercise.ownerId === userId && (
        <Button icon="pencil" label="Edit exercise" onPress={() => setEditing(true)} />
      )}
      {isEditing && <ExerciseForm exercise={exercise} onClose={() => setEditing(false)} />}
    </Sheet>
  );
}
