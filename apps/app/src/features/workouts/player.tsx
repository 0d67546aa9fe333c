import { contract, type LoggedSet, type ScheduledSession } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useEffect, useState } from 'react';
import { Vibration } from 'react-native';
import { measureOf, useExercises } from '@/features/exercises';
import { usePlan } from '@/features/plan';
import { Button, IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { stopwatch } from '@/ui/measures';
import { Notice } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress';
import { Body, Footer, Screen } from '@/ui/screen';
import { Empty, Skeleton } from '@/ui/states';
import { Text } from '@/ui/text';
import { toast } from '@/ui/toast';
import { useDeletion } from '@/ui/use-action';
import { useNow } from '@/ui/use-now';
import {
  advance,
  completeSet,
  type Draft,
  draftExercise,
  givesWay,
  loggedOf,
  startWork,
  type Timer,
} from './draft';
import { ExerciseCards } from './exercise-cards';
import { changeWorkout, setWorkout, useLastSets, useWorkout } from './store';

type LastSets = (exerciseId: string) => LoggedSet[];

/** Why these cannot be saved, if so. */
export function problemOf(exercises: Draft['exercises']): string | undefined {
  const logged = loggedOf(exercises);
  if (logged.length === 0) return 'Tick the sets that you did first.';
  return contract.workouts.correct.body.safeParse({ exercises: logged }).success
    ? undefined
    : 'Check the figures that are marked red.';
}

function Countdown({ timer }: { timer: Timer }): ReactNode {
  const left = (timer.until - useNow(true)) / 1000;
  const isOver = left <= 0;
  // biome-ignore lint/correctness/useExhaustiveDependencies: each timer rings once
  useEffect(() => {
    if (!isOver) return;
    Vibration.vibrate();
    changeWorkout((draft) => advance(draft, Date.now()));
  }, [isOver, timer.until]);
  const retime = (until: number): void =>
    changeWorkout((draft) => ({ ...draft, timer: { ...timer, until } }));
  return (
    <Column gap="xs">
      <Row>
        <Column fill>
          <Text role="timer" variant="title">
            {timer.kind === 'rest' ? 'Rest' : 'Go'} {stopwatch(Math.ceil(Math.max(0, left)))}
          </Text>
        </Column>
        {timer.kind === 'rest' && (
          <Button kind="plain" label="+15 s" onPress={() => retime(timer.until + 15_000)} />
        )}
        {timer.kind === 'rest' && <Button kind="plain" label="Skip" onPress={() => retime(Date.now())} />}
        {timer.set && (
          <Button
            kind="plain"
            label="Stop"
            onPress={() => changeWorkout((draft) => ({ ...draft, timer: undefined }))}
          />
        )}
      </Row>
      <ProgressBar label="Time left" share={left / (timer.seconds || 1)} height={4} />
    </Column>
  );
}

function Player({
  draft,
  lastSets,
  isAnother,
}: {
  draft: Draft;
  lastSets: LastSets;
  isAnother: boolean;
}): ReactNode {
  const navigation = useNavigation();
  function finish(): void {
    const problem = problemOf(draft.exercises);
    if (problem) toast(problem);
    else navigation.navigate('FinishWorkout');
  }
  return (
    <>
      <Body flush>
        {isAnother && (
          <Notice text="This workout is still under way. Finish or discard it before you start another." />
        )}
        {draft.exercises.length === 0 && (
          <Empty
            icon="dumbbell"
            title="Log your sets"
            text="Add an exercise, and tick each set as you do it. It works without a connection."
          />
        )}
        <ExerciseCards
          exercises={draft.exercises}
          lastSets={lastSets}
          onChange={(change) => changeWorkout((now) => ({ ...now, exercises: change(now.exercises) }))}
          onComplete={(exerciseKey, key) =>
            changeWorkout((now) => completeSet(now, exerciseKey, key, Date.now()))
          }
          onStart={(exerciseKey, key) =>
            changeWorkout((now) => startWork(now, { exerciseKey, key }, Date.now()))
          }
        />
      </Body>
      <Footer>
        {draft.timer && <Countdown timer={draft.timer} />}
        <Button
          kind={draft.exercises.length > 0 ? 'primary' : 'secondary'}
          icon="flag-checkered"
          label="Finish workout"
          onPress={finish}
        />
      </Footer>
    </>
  );
}

function Starter({
  session,
  lastSets,
}: {
  session: ScheduledSession | undefined;
  lastSets: LastSets;
}): ReactNode {
  const library = useExercises().items;
  // biome-ignore lint/correctness/useExhaustiveDependencies: a workout starts once
  useEffect(() => {
    const exercises = (session?.items ?? []).map((item, index) => {
      const measure = measureOf(item) ?? library?.find(({ id }) => id === item.exerciseId)?.measure ?? 'reps';
      return draftExercise(
        index + 1,
        { id: item.exerciseId, name: item.name, measure },
        lastSets(item.exerciseId),
        item,
      );
    });
    setWorkout({
      id: randomUUID(),
      sessionId: session?.id,
      title: session?.title ?? '',
      sport: session?.sport ?? 'strength',
      startedAt: Date.now(),
      exercises,
    });
  }, []);
  return <Skeleton />;
}

export function WorkoutScreen({
  route: { params },
}: StaticScreenProps<{ session?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const { isRead, draft } = useWorkout();
  const [plan, lastSets] = [usePlan(), useLastSets()];
  const session = plan.data?.items.find(({ id }) => id === params?.session);
  const discard = useDeletion(
    'Discard this workout?',
    'The sets that you ticked are lost.',
    async () => {
      navigation.goBack();
      setWorkout(undefined);
    },
    'Yes, discard it',
  );
  const [openedAt] = useState(Date.now);
  const isMissing = params?.session !== undefined && !session;
  const isStale = draft !== undefined && !isMissing && givesWay(draft, session?.id, openedAt);
  const mayStart = isRead && navigation.isFocused() && !(isMissing && plan.isFetching);
  return (
    <Screen
      title={draft?.title || 'Workout'}
      actions={
        draft && (
          <IconButton icon="delete-outline" label="Discard workout" color="onBoard" onPress={discard.run} />
        )
      }
    >
      {lastSets && draft && !isStale ? (
        <Player
          draft={draft}
          lastSets={lastSets}
          isAnother={session !== undefined && session.id !== draft.sessionId}
        />
      ) : lastSets && mayStart ? (
        <Starter session={session} lastSets={lastSets} />
      ) : (
        <Skeleton />
      )}
    </Screen>
  );
}
