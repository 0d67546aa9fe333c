import { type ActivityDetail, contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { refreshTraining } from '@/data/training';
import { useGear } from '@/features/gear';
import { writeToHealth } from '@/features/health';
import { saveFile } from '@/platform/files';
import { IconButton } from '@/ui/button';
import { Gallery } from '@/ui/gallery';
import { stopwatch } from '@/ui/measures';
import { MenuButton } from '@/ui/menu';
import { Figure, Figures, Panel } from '@/ui/panels';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useAction, useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { BestEfforts, Zones } from './breakdowns';
import { DuplicateChoice } from './duplicates';
import { effortWord, SOURCES } from './labels';
import { LoggedSets } from './logged-sets';
import { ActivityReceipt } from './receipt';
import { TrackPage } from './track-page';

const { activities } = contract;

function Details({ activity }: { activity: ActivityDetail }): ReactNode {
  const format = useFormat();
  const { durationSec, movingSec, elapsedSec, ascentM, avgHr, calories, steps, effort, load, notes, photos } =
    activity;
  const gear = useGear().items?.find(({ id }) => id === activity.gearId);
  return (
    <Panel title="Details">
      {notes ? <Text selectable>{notes}</Text> : null}
      <Figures>
        {ascentM ? <Figure label="Ascent" reading={format.height(ascentM)} /> : null}
        {movingSec && movingSec !== durationSec ? (
          <Figure label="Moving" reading={stopwatch(movingSec)} />
        ) : null}
        {elapsedSec > durationSec + 1 && <Figure label="With pauses" reading={stopwatch(elapsedSec)} />}
        {avgHr ? <Figure label="Heart rate" reading={{ value: String(avgHr), unit: 'bpm' }} /> : null}
        {calories ? <Figure label="Calories" reading={format.number(calories)} /> : null}
        {steps ? <Figure label="Steps" reading={format.number(steps)} /> : null}
        {effort ? (
          <Figure
            label="Effort"
            reading={{ value: String(effort), unit: effortWord(effort).toLowerCase() }}
          />
        ) : null}
        <Figure label="Load" reading={format.number(load)} />
      </Figures>
      <Gallery media={photos} />
      <Text variant="small" color="quiet">
        {[SOURCES[activity.source], gear?.name].filter(Boolean).join(' · ')}
      </Text>
    </Panel>
  );
}

export function ActivityView({ id, actions }: { id: string; actions?: ReactNode }): ReactNode {
  const format = useFormat();
  const userId = useSession(({ session }) => session?.userId);
  return (
    <Loaded query={useRead(activities.get, { params: { id } })}>
      {(activity) => (
        <TrackPage
          key={id}
          activity={activity}
          actions={actions}
          when={format.moment(activity.startedAt)}
          lead={
            <>
              {activity.userId === userId &&
                (activity.duplicateOf ? [activity] : activity.copies).map((copy) => (
                  <DuplicateChoice key={copy.id} copy={copy} />
                ))}
              {activity.userId === userId && <ActivityReceipt id={id} />}
              <LoggedSets id={id} userId={activity.userId} isMine={activity.userId === userId} />
              <Details activity={activity} />
            </>
          }
        >
          {activity.zoneSec.some(Boolean) && <Zones zoneSec={activity.zoneSec} />}
          {activity.bestEfforts.length > 0 && <BestEfforts {...activity} />}
        </TrackPage>
      )}
    </Loaded>
  );
}

export function ActivityActions({ id, onDeleted }: { id: string; onDeleted(): void }): ReactNode {
  const navigation = useNavigation();
  const params = { id };
  const activity = useRead(activities.get, { params }).data;
  const isMine = useSession(({ session }) => session?.userId === activity?.userId);
  const download = useAction(async () =>
    saveFile(
      `${activity?.sport}-${activity?.startedAt.slice(0, 10)}.gpx`,
      await api(activities.gpx, { params }),
    ),
  );
  const remove = useDeletion(
    'Delete this activity?',
    "Its route and photos go with it. This can't be undone.",
    async () => {
      await api(activities.delete, { params });
      onDeleted();
      void refreshTraining();
      if (activity?.source === 'manual') await writeToHealth((store) => store.removeWorkout(id));
    },
  );
  if (!isMine) return null;
  return (
    <>
      <IconButton
        icon="share-variant"
        label="Share to the feed"
        color="onBoard"
        onPress={() => navigation.navigate('NewPost', { activity: id })}
      />
      <IconButton
        icon="pencil"
        label="Edit activity"
        color="onBoard"
        onPress={() => navigation.navigate('EditActivity', params)}
      />
      <MenuButton
        title="Activity options"
        color="onBoard"
        items={[
          { icon: 'download', title: 'Export as GPX', onPress: download.run },
          { icon: 'delete-outline', title: 'Delete activity', danger: true, onPress: remove.run },
        ]}
      />
    </>
  );
}

export function ActivityDetailScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  return (
    <Screen
      title="Activity"
      actions={<ActivityActions id={params.id} onDeleted={() => navigation.goBack()} />}
    >
      <ActivityView id={params.id} />
    </Screen>
  );
}
