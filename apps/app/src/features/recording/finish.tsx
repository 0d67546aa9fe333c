import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useState } from 'react';
import { ActivityForm, headlineFigures, queueActivity } from '@/features/activities';
import { usePlan } from '@/features/plan';
import type { Fix } from '@/platform/tracker';
import { RouteSketch } from '@/ui/charts/route-sketch';
import { Column } from '@/ui/layout';
import { Figure, Figures } from '@/ui/panels';
import { Screen } from '@/ui/screen';
import { SPORT_LOOKS } from '@/ui/sports';
import { Empty } from '@/ui/states';
import { useFormat } from '@/ui/use-format';
import { useLive } from './live';
import { discardRecording, useRecorder } from './recorder';
import { activeSec, elapsedSec, type Recording, routeOf } from './recording';

function FinishForm({ recording, fixes }: { recording: Recording; fixes: Fix[] }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const { track, lines } = useLive(recording, fixes);
  const { id, sport, sessionId, usesGps, spans } = recording;
  const [now] = useState(Date.now);
  const start = {
    sport,
    title: usePlan().data?.items.find((session) => session.id === sessionId)?.title,
    startedAt: new Date(spans[0]?.from ?? now).toISOString(),
    durationSec: Math.max(1, Math.round(activeSec(recording, now))),
    distanceM: track.distanceM || null,
  };
  const measured = lines.length > 0 && (
    <>
      <Column style={{ alignItems: 'center' }}>
        <RouteSketch lines={lines} color={SPORT_LOOKS[sport][1]} size={160} />
      </Column>
      <Figures>
        {headlineFigures(format, start).map(([label, reading]) => (
          <Figure key={label} label={label} reading={reading} />
        ))}
      </Figures>
    </>
  );
  return (
    <ActivityForm
      start={start}
      measured={measured}
      save={(values) =>
        queueActivity(format, {
          ...values,
          ...routeOf(recording, fixes),
          id,
          source: usesGps ? 'gps' : 'manual',
          elapsedSec: values.durationSec + Math.round(elapsedSec(recording, now) - activeSec(recording, now)),
          scheduledSessionId: sessionId,
        })
      }
      onSaved={() => {
        navigation.navigate('Tabs', { screen: 'Activity', params: { view: 'log' } }, { pop: true });
        void discardRecording();
      }}
    />
  );
}

export function FinishRecordingScreen(): ReactNode {
  const { recording, fixes } = useRecorder();
  return (
    <Screen title="Save recording">
      {recording ? (
        <FinishForm recording={recording} fixes={fixes} />
      ) : (
        <Empty icon="timer-outline" title="Nothing to save" text="Start a recording under Activity." />
      )}
    </Screen>
  );
}
