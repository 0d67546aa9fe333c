import { contract, type LoggedExercise } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { ActivityForm, queueWorkout } from '@/features/activities';
import { measureOf } from '@/features/exercises';
import { Button } from '@/ui/button';
import { Body, Footer, Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { type Draft, loggedOf, notesOnSkipped, reopened } from './draft';
import { ExerciseCards } from './exercise-cards';
import { problemOf } from './player';
import { setWorkout, useWorkout } from './store';

const { workouts } = contract;

function FinishForm({
  draft: { id, title, sport, sessionId, startedAt, lastSetAt = startedAt, exercises },
}: {
  draft: Draft;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  // Up to the last set, since someone may only come back to finish it hours later.
  const durationSec = 60 * Math.min(24 * 60, Math.max(1, Math.round((lastSetAt - startedAt) / 60_000)));
  return (
    <ActivityForm
      start={{
        title,
        sport,
        startedAt: new Date(startedAt).toISOString(),
        durationSec,
        notes: notesOnSkipped(exercises),
      }}
      save={(values) =>
        queueWorkout(format, { ...values, id, scheduledSessionId: sessionId, exercises: loggedOf(exercises) })
      }
      onSaved={() => {
        navigation.navigate(
          'Tabs',
          { screen: 'Activity', params: { view: sessionId ? 'today' : 'log' } },
          { pop: true },
        );
        setWorkout(undefined);
      }}
    />
  );
}

export function FinishWorkoutScreen(): ReactNode {
  const { isRead, draft } = useWorkout();
  return (
    <Screen title="Save workout">
      {draft ? (
        <FinishForm draft={draft} />
      ) : (
        isRead && (
          <Empty icon="dumbbell" title="Nothing to save" text="Start a workout under Activity, Today." />
        )
      )}
    </Screen>
  );
}

function Corrections({ id, logged }: { id: string; logged: LoggedExercise[] }): ReactNode {
  const navigation = useNavigation();
  const [original] = useState(() => reopened(logged, measureOf));
  const [exercises, setExercises] = useState(original);
  const release = useLeaveGuard(exercises !== original);
  const save = useAction(async () => {
    const problem = problemOf(exercises);
    if (problem) return toast(problem);
    await api(workouts.correct, { params: { id }, body: { exercises: loggedOf(exercises) } }).then(
      refreshTraining,
    );
    release();
    navigation.goBack();
  });
  return (
    <>
      <Body flush>
        <ExerciseCards exercises={exercises} onChange={setExercises} lastSets={() => []} />
      </Body>
      <Footer>
        <Button kind="primary" label="Save the ticked sets" busy={save.busy} onPress={save.run} />
      </Footer>
    </>
  );
}

export function CorrectSetsScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Correct sets">
      <Loaded query={useRead(workouts.get, { params })}>
        {({ items }) => <Corrections id={params.id} logged={items} />}
      </Loaded>
    </Screen>
  );
}
