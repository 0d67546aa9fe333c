import { isAccurate, type LatLng, type Lines, type Sport, traitsOf } from '@fieldday/core';
import { type ReactNode, useEffect, useMemo, useRef } from 'react';
import { tempoName } from '@/features/activities';
import { useMapLook } from '@/features/places';
import { type MapHandle, MapView } from '@/platform/map';
import { tracker } from '@/platform/tracker';
import { Column, Row } from '@/ui/layout';
import { stopwatch } from '@/ui/measures';
import { Notice } from '@/ui/notice';
import { Board, Figure, Figures } from '@/ui/panels';
import { SPORT_LOOKS, SportList } from '@/ui/sports';
import { Text } from '@/ui/text';
import { READING } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { useNow } from '@/ui/use-now';
import { useLive } from './live';
import { useRecorder } from './recorder';
import { activeSec, isPaused, type Recording } from './recording';

const SIGNAL_LOST_MS = 30_000;

function Following({
  lines,
  sport,
  here: { lat, lng },
}: {
  lines: Lines;
  sport: Sport;
  here: LatLng;
}): ReactNode {
  const map = useRef<MapHandle>(null);
  const route = useMemo(() => ({ lines, color: SPORT_LOOKS[sport][1] }), [lines, sport]);
  useEffect(() => map.current?.moveTo({ lat, lng }), [lat, lng]);
  return (
    <MapView
      ref={map}
      {...useMapLook()}
      initialCenter={{ lat, lng }}
      initialZoom={15}
      route={route}
      userLocation={{ lat, lng }}
    />
  );
}

function Clock({
  recording,
  distanceM,
  speed,
}: {
  recording: Recording;
  distanceM: number;
  speed: number;
}): ReactNode {
  const format = useFormat();
  const signal = useRecorder((recorder) => recorder.signal);
  const { sport, usesGps } = recording;
  const isStopped = isPaused(recording);
  const now = useNow(!isStopped);
  const seconds = Math.floor(activeSec(recording, now));
  const gps =
    !signal || now - signal.time > SIGNAL_LOST_MS
      ? 'Looking for GPS'
      : isAccurate(signal.accuracy)
        ? 'GPS is good'
        : 'GPS is too weak';
  return (
    <Column gap="m" style={READING}>
      <Row style={{ justifyContent: 'space-between' }}>
        <SportList sports={[sport]} color="onBoard" />
        <Text variant="label" color="onBoardQuiet" role="status">
          {isStopped ? 'Paused' : usesGps ? gps : 'Timing'}
        </Text>
      </Row>
      <Text
        role="timer"
        variant="clock"
        color={isStopped ? 'onBoardQuiet' : 'onBoard'}
        center
        maxFontSizeMultiplier={1.2}
      >
        {stopwatch(seconds)}
      </Text>
      {usesGps && (
        <Figures>
          <Figure onBoard label="Distance" reading={format.length(distanceM, sport)} />
          <Figure
            onBoard
            label={traitsOf(sport).tempo ? tempoName(sport) : 'Speed'}
            reading={format.tempo(sport, isStopped ? 0 : speed)}
          />
          <Figure onBoard label="Average" reading={format.tempo(sport, distanceM / (seconds || 1))} />
        </Figures>
      )}
    </Column>
  );
}

export function LiveView({ recording }: { recording: Recording }): ReactNode {
  const { fixes, wasInterrupted } = useRecorder();
  const { track, lines, speed } = useLive(recording, fixes);
  const here = fixes.at(-1);
  return (
    <>
      <Board>
        <Clock recording={recording} distanceM={track.distanceM} speed={speed} />
      </Board>
      {wasInterrupted && (
        <Notice text="Recording was interrupted. Everything up to then is here: resume, or finish." />
      )}
      {recording.usesGps && !tracker.worksLocked && !isPaused(recording) && (
        <Notice text="Keep this page open and the screen on." />
      )}
      <Column fill>{here && <Following lines={lines} sport={recording.sport} here={here} />}</Column>
    </>
  );
}
