import { type ScheduledSession, type Sport, traitsOf } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect, useState } from 'react';
import { Linking, Platform } from 'react-native';
import { useMe } from '@/data/account';
import { useSession } from '@/data/session';
import { usePlan } from '@/features/plan';
import { type Obstacle, tracker } from '@/platform/tracker';
import { ask } from '@/ui/ask';
import { Button, IconButton } from '@/ui/button';
import { Checkbox, Field } from '@/ui/field';
import { Row } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Body, Footer, Screen } from '@/ui/screen';
import { SportPicker } from '@/ui/sport-picker';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { LiveView } from './live-view';
import {
  discardRecording,
  pauseRecording,
  recover,
  resumeRecording,
  type StartOutcome,
  startRecording,
  stopRecording,
  useRecorder,
} from './recorder';
import { isPaused, type Recording } from './recording';

const PROBLEMS: Record<Obstacle, string> = {
  refused: "Fieldday isn't allowed to use your location. Allow it, or record the time alone.",
  approximate: 'Recording a route needs your precise location.',
  off: 'Location is off on this device. Turn it on, or record the time alone.',
};

const goesPlaces = (sport: Sport): boolean => traitsOf(sport).tempo !== undefined && sport !== 'swimming';

function Setup({ session }: { session: ScheduledSession | undefined }): ReactNode {
  const preferred = useMe().data?.profile?.sports ?? [];
  const [sport, setSport] = useState<Sport>(
    session?.sport ??
      preferred.find((own) => traitsOf(own).family !== 'field' && goesPlaces(own)) ??
      'running',
  );
  const [chosenGps, setChosenGps] = useState<boolean>();
  const [outcome, setOutcome] = useState<StartOutcome>();
  const usesGps = chosenGps ?? goesPlaces(sport);
  const start = useAction(async () =>
    setOutcome(await startRecording({ sport, usesGps, sessionId: session?.id })),
  );
  return (
    <>
      <Body>
        {session && <Notice icon="calendar-check" text={`Saving this completes “${session.title}”.`} />}
        <Field label="Sport">
          <SportPicker
            value={[sport]}
            preferred={[...preferred, 'running', 'walking', 'cycling', 'hiking']}
            shortlist={8}
            onChange={(sports) => setSport(sports.at(-1) ?? sport)}
          />
        </Field>
        <Field
          label="Route"
          hint={`It's private until you share it.${tracker.worksLocked ? ' You can lock your phone while it records.' : ''}`}
        >
          <Checkbox label="Record my route with GPS" checked={usesGps} onChange={setChosenGps} />
        </Field>
      </Body>
      <Footer>
        {outcome && outcome !== 'started' && usesGps && (
          <Notice tone="danger" text={PROBLEMS[outcome]}>
            {Platform.OS !== 'web' && <Button kind="plain" label="Settings" onPress={Linking.openSettings} />}
          </Notice>
        )}
        <Button kind="primary" icon="play" label="Start" busy={start.busy} onPress={start.run} />
      </Footer>
    </>
  );
}

function Controls({ recording }: { recording: Recording }): ReactNode {
  const navigation = useNavigation();
  const pause = useAction(pauseRecording);
  const resume = useAction(async () => {
    const outcome = await resumeRecording();
    if (outcome !== 'started') toast(PROBLEMS[outcome]);
  });
  const finish = useAction(() => stopRecording().then(() => navigation.navigate('FinishRecording')));
  return (
    <Footer>
      <Row>
        {isPaused(recording) ? (
          <Button icon="play" label="Resume" onPress={resume.run} style={{ flex: 1 }} />
        ) : (
          <Button kind="primary" icon="pause" label="Pause" onPress={pause.run} style={{ flex: 1 }} />
        )}
        <Button
          kind={isPaused(recording) ? 'primary' : 'secondary'}
          icon="flag-checkered"
          label="Finish"
          onPress={finish.run}
          style={{ flex: 1 }}
        />
      </Row>
    </Footer>
  );
}

const useOwnRecording = (): Recording | undefined => {
  const userId = useSession(({ session }) => session?.userId);
  return useRecorder(({ recording }) => (recording?.userId === userId ? recording : undefined));
};

export function RecordScreen({
  route: { params },
}: StaticScreenProps<{ session?: string } | undefined>): ReactNode {
  const recording = useOwnRecording();
  const session = usePlan().data?.items.find(({ id }) => id === params?.session);
  const id = recording?.id;
  useEffect(() => void (id && recover()), [id]);
  const discard = useAction(
    async () =>
      (await ask({
        title: 'Discard this recording?',
        text: "It can't be brought back.",
        answers: { yes: 'Yes, discard it' },
      })) && discardRecording(),
  );
  return (
    <Screen
      title="Record"
      actions={
        recording && (
          <IconButton icon="delete-outline" label="Discard recording" color="onBoard" onPress={discard.run} />
        )
      }
    >
      {recording ? (
        <>
          <LiveView recording={recording} />
          <Controls recording={recording} />
        </>
      ) : (
        <Setup key={session?.id} session={session} />
      )}
    </Screen>
  );
}

export function RecordButton(): ReactNode {
  const navigation = useNavigation();
  const recording = useOwnRecording();
  return (
    <Button
      kind="primary"
      label={recording ? 'Back to recording' : 'Start recording'}
      onPress={() => navigation.navigate('Record')}
      grow
    />
  );
}
