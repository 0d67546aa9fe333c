import { contract, dayIn, type ExerciseDay, type ExerciseProgress, roundTo } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { describeSets } from '@/features/exercises';
import { Button } from '@/ui/button';
import { TrendChart } from '@/ui/charts/trend-chart';
import { Segments } from '@/ui/choices';
import { ListRow, RowText } from '@/ui/list';
import { counted, spoken } from '@/ui/measures';
import { Figure, Figures, Panel, Panels } from '@/ui/panels';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';

const { progress, history } = contract.workouts;
const FIRST_EXERCISES = 6;
const LISTED_WORKOUTS = 50;

export function ExerciseRecords({
  userId,
  exercises,
}: {
  userId: string | undefined;
  exercises: ExerciseProgress[];
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const [showsAll, setShowsAll] = useState(false);
  return (
    <Panel flush title="Exercises">
      {exercises
        .slice(0, showsAll ? undefined : FIRST_EXERCISES)
        .map(({ id, name, workouts, volumeKg, topKg, topReps }) => (
          <ListRow
            key={id}
            onPress={() => navigation.navigate('ExerciseHistory', { id, ...(userId && { user: userId }) })}
          >
            <RowText
              title={name}
              text={
                counted(workouts, 'workout') +
                (volumeKg > 0 ? ` · ${spoken(format.weight(Math.round(volumeKg)))} lifted` : '')
              }
            />
            <Text variant="heading">
              {topKg > 0 ? spoken(format.weight(topKg)) : topReps > 0 ? counted(topReps, 'rep') : ''}
            </Text>
          </ListRow>
        ))}
      {!showsAll && exercises.length > FIRST_EXERCISES && (
        <Button kind="plain" label={`Show all ${exercises.length}`} onPress={() => setShowsAll(true)} />
      )}
    </Panel>
  );
}

const LIFTS = { topKg: 'Heaviest', oneRepMaxKg: 'Estimated max', volumeKg: 'Volume' };

function History({ days }: { days: ExerciseDay[] }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const [lift, setLift] = useState<keyof typeof LIFTS>('topKg');
  const most = (figure: keyof typeof LIFTS | 'topReps'): number =>
    Math.max(...days.map((day) => day[figure]));
  const isLoaded = most('topKg') > 0;
  const unit = isLoaded ? format.units.weight : { name: 'reps', size: 1 };
  const shown = isLoaded ? lift : 'topReps';
  const points = days
    .filter((day) => day[shown] > 0)
    .map((day) => ({
      day: dayIn(format.region.zone, day.startedAt),
      value: roundTo(day[shown] / unit.size, 1),
    }));
  return (
    <Panels>
      {most('topReps') + most('topKg') > 0 && (
        <Panel title="Records">
          <Figures>
            {isLoaded && <Figure label="Heaviest" reading={format.weight(most('topKg'))} />}
            {most('oneRepMaxKg') > 0 && (
              <Figure label="Estimated max" reading={format.weight(most('oneRepMaxKg'))} />
            )}
            <Figure label="Most reps" reading={String(most('topReps'))} />
          </Figures>
          {isLoaded && <Segments label="Chart" options={LIFTS} value={lift} onChange={setLift} />}
          <TrendChart
            key={shown}
            label={isLoaded ? LIFTS[lift] : 'Most reps'}
            points={points}
            unit={unit.name}
          />
        </Panel>
      )}
      <Panel flush title="Latest workouts">
        {days
          .slice(-LISTED_WORKOUTS)
          .reverse()
          .map(({ activityId, startedAt, sets }) => (
            <ListRow
              key={activityId}
              onPress={() => navigation.navigate('ActivityDetail', { id: activityId })}
            >
              <RowText title={format.day(format.local(startedAt))} text={describeSets(format, sets)} />
            </ListRow>
          ))}
      </Panel>
    </Panels>
  );
}

export function ExerciseHistoryScreen({
  route: { params },
}: StaticScreenProps<{ id: string; user?: string }>): ReactNode {
  const query = { userId: params.user };
  const name = useRead(progress, { query }, params.user ? {} : KEPT).data?.items.find(
    ({ id }) => id === params.id,
  )?.name;
  return (
    <Screen title={name ?? 'Exercise'}>
      <Loaded query={useRead(history, { params: { id: params.id }, query })}>
        {({ items }) =>
          items.length > 0 ? (
            <History days={items} />
          ) : (
            <Empty icon="dumbbell" title="Not logged yet" text="Its records show here after a workout." />
          )
        }
      </Loaded>
    </Screen>
  );
}
