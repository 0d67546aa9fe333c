import {
  contract,
  type Day,
  dayIn,
  isCheckInDue,
  type MyCoach,
  type Routine,
  weekdayOf,
} from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshed } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { SessionRow, useSessions, WeekSwitch } from '@/features/plan';
import { useWorkout } from '@/features/workouts';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { ListRow, MenuRow, RowText } from '@/ui/list';
import { MenuButton } from '@/ui/menu';
import { Panel, Panels } from '@/ui/panels';
import { Footer } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { TickRow } from '@/ui/tick-row';
import { SPACE } from '@/ui/tokens';
import { useAction, useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { describeMacros, MacroTotals } from './macros';
import { queueTick, useMyCoaching } from './queries';

const refreshToday = (): Promise<unknown> =>
  Promise.all([refreshTraining(), refreshed(contract.followUps.mine, contract.week.switches)]);

const isTicked = ({ ticks }: Routine, id: string, day: Day): boolean =>
  ticks.some((tick) => tick.id === id && tick.day === day);

/** Today's habits, and one-off tasks until the day after they are done. */
function tasksOn(routine: Routine, today: Day): Routine['tasks'] {
  return routine.tasks.filter(({ id, dueDate, weekdays }) =>
    dueDate
      ? !routine.ticks.some((tick) => tick.id === id && tick.day < today)
      : weekdays.includes(weekdayOf(today)),
  );
}

function Ticks({ routine, kind }: { routine: Routine; kind: 'tasks' | 'meals' }): ReactNode {
  const format = useFormat();
  const today = format.today();
  const tick = useAction(([id, done, title]: [string, boolean, string]) => queueTick(id, today, done, title));
  const rows =
    kind === 'tasks'
      ? tasksOn(routine, today).map(({ id, title, dueDate }) => ({
          id,
          title,
          text: dueDate ? `Due ${format.day(format.local(dueDate))}` : undefined,
        }))
      : (routine.diet?.meals ?? []).map((meal) => ({
          id: meal.id,
          title: `${format.clock(format.local(`${today}T${meal.time}`))} ${meal.name}`,
          text: [meal.foods, describeMacros(format, meal)].filter(Boolean).join('\n'),
        }));
  return rows.map(({ id, title, text }) => (
    <TickRow
      key={id}
      title={title}
      text={text}
      checked={isTicked(routine, id, today)}
      onChange={(done) => tick.run([id, done, title])}
    />
  ));
}

function CoachPanel({
  coaching: { coach, threadId, since, checkInWeekday, lastCheckIn },
}: {
  coaching: MyCoach & Routine;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const leave = useDeletion(
    `Leave ${coach.displayName}?`,
    'They lose access to your training at once. Your sessions, logs and check-ins stay yours; their diet and tasks go.',
    () => api(contract.coaching.leaveCoach).then(refreshToday),
    'Yes, leave',
  );
  const isDue = isCheckInDue(checkInWeekday, {
    today: format.today(),
    since: dayIn(format.region.zone, since),
    last: lastCheckIn,
  });
  return (
    <Panel
      flush
      title="Your coach"
      action={
        <MenuButton
          title="Coach options"
          items={[{ icon: 'logout', title: 'Leave this coach', danger: true, onPress: leave.run }]}
        />
      }
    >
      <ListRow>
        <Avatar person={coach} />
        <RowText title={coach.displayName} text={`Since ${format.date(format.local(since))}`} />
        <IconButton
          icon="forum-outline"
          label="Message your coach"
          onPress={() => navigation.navigate('Thread', { id: threadId })}
        />
      </ListRow>
      <MenuRow
        icon="clipboard-check-outline"
        title={isDue ? 'Your check-in is due' : 'Check-ins'}
        text={
          lastCheckIn
            ? `The last was on ${format.date(format.local(lastCheckIn))}`
            : 'Weight, measurements, photos, and how it goes'
        }
        onPress={() => navigation.navigate(isDue ? 'NewCheckIn' : 'CheckIns')}
      />
      <WeekSwitch name="sharesWithCoach" />
    </Panel>
  );
}

/** Today's training, tasks and meals. */
export function TodayView(): ReactNode {
  const navigation = useNavigation();
  const today = useFormat().today();
  const [sessions, coaching, { draft }] = [
    useSessions({ from: today, to: today }),
    useMyCoaching(),
    useWorkout(),
  ];
  const next = sessions.data?.find(({ items, completedAt }) => items.length > 0 && !completedAt);
  const isUnderWay = draft?.lastSetAt !== undefined;
  const diet = coaching?.diet;
  return (
    <>
      <Panels onRefresh={refreshToday}>
        <Panel title="Training">
          <Loaded query={sessions}>
            {(all) =>
              all.length > 0 ? (
                all.map((session) => <SessionRow key={session.id} session={session} />)
              ) : (
                <Text color="quiet">Nothing is planned for today.</Text>
              )
            }
          </Loaded>
        </Panel>
        {coaching && tasksOn(coaching, today).length > 0 && (
          <Panel flush title="Tasks and habits">
            <Ticks routine={coaching} kind="tasks" />
          </Panel>
        )}
        {diet && (
          <Panel flush title={`Meals · ${diet.title}`}>
            <Ticks routine={coaching} kind="meals" />
            <Column gap="m" style={{ padding: SPACE.l }}>
              <MacroTotals
                meals={diet.meals.filter(({ id }) => isTicked(coaching, id, today))}
                targets={diet.targets}
              />
              {diet.notes ? <Text variant="small">{diet.notes}</Text> : null}
            </Column>
          </Panel>
        )}
        {coaching && <CoachPanel coaching={coaching} />}
        {coaching === null && (
          <Panel flush title="Coaching">
            <MenuRow
              icon="whistle"
              title="Enter a coach's code"
              text="Their trainings, tasks and meals then show here"
              onPress={() => navigation.navigate('CoachInvite')}
            />
            <MenuRow
              icon="map"
              title="Find a coach on the map"
              onPress={() => navigation.navigate('Tabs', { screen: 'Map' })}
            />
          </Panel>
        )}
      </Panels>
      <Footer>
        <Button
          kind="primary"
          icon="play"
          label={isUnderWay ? 'Back to workout' : next ? `Start ${next.title}` : 'Log a workout'}
          onPress={() =>
            navigation.navigate('Workout', next && !isUnderWay ? { session: next.id } : undefined)
          }
        />
      </Footer>
    </>
  );
}
