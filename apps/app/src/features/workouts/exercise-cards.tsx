import type { LoggedSet } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import {
  describeItem,
  describeSets,
  ExercisePicker,
  ExerciseSheet,
  Letter,
  lettersOf,
  useExercises,
} from '@/features/exercises';
import { Button } from '@/ui/button';
import { Input } from '@/ui/field';
import { Card, Column, Row } from '@/ui/layout';
import { MenuButton } from '@/ui/menu';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { type DraftExercise, draftExercise, nextKey, swapped, withSet } from './draft';
import { SetRow } from './set-row';

const MOST = 100;

interface Props {
  exercises: DraftExercise[];
  onChange(change: (exercises: DraftExercise[]) => DraftExercise[]): void;
  lastSets(exerciseId: string): LoggedSet[];
  /** In place of merely marking the set. */
  onComplete?(exerciseKey: number, key: number): void;
  onStart?(exerciseKey: number, key: number): void;
}

function ExerciseCard({
  exercise,
  letter,
  onChange,
  lastSets,
  onComplete,
  onStart,
}: Props & { exercise: DraftExercise; letter: string | undefined }): ReactNode {
  const format = useFormat();
  const [open, setOpen] = useState<'cues' | 'swap'>();
  const { key, exerciseId, name, target, note, sets, measure } = exercise;
  const [hasNote, setHasNote] = useState(note !== '');
  const muscle = useExercises().items?.find(({ id }) => id === exerciseId)?.muscles[0];
  const change = (changes: Partial<DraftExercise>): void =>
    onChange((all) => all.map((one) => (one.key === key ? { ...one, ...changes } : one)));
  const last = lastSets(exerciseId);
  const close = (): void => setOpen(undefined);
  return (
    <Card
      role="group"
      aria-label={name}
      gap="s"
      style={{ paddingLeft: SPACE.l, paddingRight: SPACE.s, paddingTop: SPACE.s }}
    >
      <Row gap="m">
        <Letter letter={letter} />
        <Column fill>
          <Text variant="heading">{name}</Text>
        </Column>
        <MenuButton
          title={`Options for ${name}`}
          items={[
            { icon: 'information-outline', title: 'How to do it', onPress: () => setOpen('cues') },
            { icon: 'swap-vertical', title: 'Swap exercise', onPress: () => setOpen('swap') },
            { icon: 'comment-outline', title: 'Add a note', onPress: () => setHasNote(true) },
            measure === 'distance' &&
              sets.some(({ loadKg }) => loadKg === undefined) && {
                icon: 'dumbbell',
                title: 'Add a load',
                onPress: () => change({ sets: sets.map((set) => ({ ...set, loadKg: set.loadKg ?? null })) }),
              },
            !sets.some(({ done }) => done) && {
              icon: 'delete-outline',
              title: 'Leave it out',
              danger: true,
              onPress: () => onChange((all) => all.filter((one) => one.key !== key)),
            },
          ]}
        />
      </Row>
      <Column>
        {target && <Text variant="smallStrong">{describeItem(format, target)}</Text>}
        {target?.note ? <Text variant="small">{target.note}</Text> : null}
        {last.length > 0 && (
          <Text variant="small" color="quiet">
            Last time: {describeSets(format, last)}
          </Text>
        )}
      </Column>
      {sets.map((set, index) => (
        <SetRow
          key={set.key}
          label={`${name}, set ${index + 1}`}
          number={index + 1}
          set={set}
          measure={measure}
          onChange={(changes) => onChange((all) => withSet(all, key, set.key, changes))}
          onTick={() =>
            onComplete && !set.done
              ? onComplete(key, set.key)
              : onChange((all) => withSet(all, key, set.key, { done: !set.done }))
          }
          onStart={onStart && (() => onStart(key, set.key))}
        />
      ))}
      {hasNote && (
        <Input
          label={`Note on ${name}`}
          placeholder="How did it feel?"
          maxLength={1000}
          value={note}
          onChangeText={(text) => change({ note: text })}
        />
      )}
      {sets.length < MOST && (
        <Button
          kind="plain"
          icon="plus"
          label="Add a set"
          onPress={() =>
            change({ sets: [...sets, { ...sets.at(-1), key: nextKey(sets), done: false, warmUp: false }] })
          }
        />
      )}
      {open === 'cues' && <ExerciseSheet id={exerciseId} name={name} onClose={close} />}
      {open === 'swap' && (
        <ExercisePicker
          title={`Instead of ${name}`}
          muscle={muscle}
          onClose={close}
          onPick={(other) => onChange((all) => swapped(all, key, other, lastSets(other.id)))}
        />
      )}
    </Card>
  );
}

export function ExerciseCards(props: Props): ReactNode {
  const { exercises, onChange, lastSets } = props;
  const [isAdding, setAdding] = useState(false);
  const letters = lettersOf(exercises.map(({ target }) => ({ superset: target?.superset })));
  return (
    <>
      {exercises.map((exercise, index) => (
        <ExerciseCard key={exercise.key} {...props} exercise={exercise} letter={letters[index]} />
      ))}
      {exercises.length < MOST && (
        <Button
          icon="plus"
          label="Add an exercise"
          onPress={() => setAdding(true)}
          style={{ margin: SPACE.l }}
        />
      )}
      {isAdding && (
        <ExercisePicker
          title="Add an exercise"
          onClose={() => setAdding(false)}
          onPick={(added) =>
            onChange((all) => [...all, draftExercise(nextKey(all), added, lastSets(added.id))])
          }
        />
      )}
    </>
  );
}
