import { type ActivityDetail, contract, HOUR_MS, type ScheduledSession } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { usePlannedSession } from '@/features/plan';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useFormat } from '@/ui/use-format';
import { ActivityForm, type ActivityValues } from './activity-form';
import { useLatestActivity } from './activity-list';
import { mirrorToHealth, queueActivity } from './save';

const { activities } = contract;

function NewActivity({ session }: { session?: ScheduledSession }): ReactNode {
  const format = useFormat();
  const sports = useMe().data?.profile?.sports ?? [];
  const latest = useLatestActivity();
  const [id] = useState(randomUUID);
  const anHourAgo = Math.max(Date.now() - HOUR_MS, format.local(format.today()).toMillis());
  const start = {
    sport: session?.sport ?? latest?.sport ?? sports[0] ?? 'running',
    startedAt:
      session && session.day < format.today()
        ? session.date
        : new Date(anHourAgo - (anHourAgo % 60_000)).toISOString(),
    title: session?.title,
    durationSec: session?.durationSec ?? undefined,
    distanceM: session?.distanceM,
  };
  return (
    <ActivityForm
      start={start}
      save={(values) =>
        queueActivity(format, { ...values, id, source: 'manual', scheduledSessionId: session?.id })
      }
    />
  );
}

const FromPlan = ({ id }: { id: string }): ReactNode => (
  <Loaded query={usePlannedSession(id)}>{(session) => <NewActivity session={session} />}</Loaded>
);

export function NewActivityScreen({
  route: { params },
}: StaticScreenProps<{ session?: string } | undefined>): ReactNode {
  return (
    <Screen title="Add activity">
      {params?.session ? <FromPlan id={params.session} /> : <NewActivity />}
    </Screen>
  );
}

function EditActivity({ activity }: { activity: ActivityDetail }): ReactNode {
  async function save(body: ActivityValues): Promise<void> {
    await mirrorToHealth(await api(activities.edit, { params: { id: activity.id }, body }));
    await refreshTraining();
  }
  const { track: _track, sketch: _sketch, copies: _copies, photos, ...start } = activity;
  return <ActivityForm start={start} photos={photos} save={save} />;
}

export function EditActivityScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Edit activity">
      <Loaded query={useRead(activities.get, { params })}>
        {(activity) => <EditActivity activity={activity} />}
      </Loaded>
    </Screen>
  );
}
