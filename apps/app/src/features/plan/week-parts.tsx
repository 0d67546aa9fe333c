import { sumOf, type Week, type WeekEvent } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button } from '@/ui/button';
import type { Format } from '@/ui/format';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { ListRow, RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Notice, Tag } from '@/ui/notice';
import { ProgressBar } from '@/ui/progress';
import { SportTile } from '@/ui/sports';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { RADIUS, SERIES, SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import type { PlannedSession } from './queries';
import { entryStyle } from './session-row';

const PARTS: Record<WeekEvent['part'], string> = {
  hosting: 'Hosting',
  going: 'Going',
  waiting: 'On the waitlist',
  invited: 'Not answered',
  leading: 'Leading',
  attended: 'Was there',
};

const clockOf = (format: Format, { day, time }: Pick<WeekEvent, 'day' | 'time'>): string =>
  format.clock(format.local(`${day}T${time}`));

/** A game or a club's session among the planned ones. */
export function EventEntry({ event, stacked = false }: { event: WeekEvent; stacked?: boolean }): ReactNode {
  const navigation = useNavigation();
  const { id, title, sport, placeName, part, isMatch, sessionId } = event;
  const facts = [clockOf(useFormat(), event), PARTS[part], placeName].filter(Boolean).join(' · ');
  const content = (
    <>
      <SportTile sport={sport} size={stacked ? 28 : 36} />
      <Column fill={!stacked} style={{ alignItems: 'flex-start' }}>
        <Text variant={stacked ? 'smallStrong' : 'strong'} numberOfLines={stacked ? 4 : 2}>
          {title}
        </Text>
        <Text variant="small" color="quiet" numberOfLines={stacked ? 4 : 2}>
          {facts}
        </Text>
        <Row wrap gap="xs">
          {isMatch && <Tag label="Match" />}
          {sessionId && <Tag tone="good" label="In the plan" />}
        </Row>
      </Column>
    </>
  );
  return id ? (
    <Tap onPress={() => navigation.navigate('Event', { id })} style={entryStyle(stacked)}>
      {content}
    </Tap>
  ) : (
    <Column style={entryStyle(stacked)}>{content}</Column>
  );
}

/** Stands for this week's past days, and opens them. */
export function EarlierDays({
  sessions,
  onPress,
}: {
  sessions: PlannedSession[];
  onPress(): void;
}): ReactNode {
  const done = sessions.filter(({ completedAt }) => completedAt).length;
  return (
    <ListRow onPress={onPress}>
      <RowText
        title="Earlier this week"
        text={sessions.length > 0 ? `${done} of ${counted(sessions.length, 'session')} done` : undefined}
      />
      {done < sessions.length && <Tag tone="danger" label={`${sessions.length - done} missed`} />}
      <Icon name="chevron-down" color="quiet" />
    </ListRow>
  );
}

type Load = Pick<Week['days'][number], 'planned' | 'actual'>;

/** Filled to what was done, with a notch at what was planned. */
function LoadBar({ planned, actual, scale, height }: Load & { scale: number; height: number }): ReactNode {
  return (
    <ProgressBar
      label={`Load ${actual} of ${planned} planned`}
      share={actual / scale}
      mark={planned > 0 ? planned / scale : undefined}
      color={SERIES.blue}
      height={height}
    />
  );
}

const ROOM = 1.05;

/** All days share a scale, so that the heavy ones stand out. */
export function DayLoad({ days, day }: { days: Week['days']; day: string }): ReactNode {
  const load = days.find((one) => one.day === day);
  if (!load?.planned && !load?.actual) return null;
  const scale = ROOM * Math.max(...days.flatMap(({ planned, actual }) => [planned, actual]));
  return (
    <Row style={{ paddingRight: SPACE.xs }}>
      <Column fill>
        <LoadBar {...load} scale={scale} height={4} />
      </Column>
      <Text variant="label" color="quiet" style={{ minWidth: 60, textAlign: 'right', letterSpacing: 0 }}>
        {load.actual} / {load.planned}
      </Text>
    </Row>
  );
}

export function warningText(format: Format, what: string, match: Week['warnings'][number]['match']): string {
  const when = `${format.date(format.local(match.day))} at ${clockOf(format, match)}`;
  return `${what} is hard, and ${match.title} follows on ${when}. An easier session or another day would leave fresher legs.`;
}

export function WeekSummary({ week: { days, warnings, showsEvents } }: { week: Week }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const backgroundColor = useColors().surface;
  const [planned, actual] = [sumOf(days, (day) => day.planned), sumOf(days, (day) => day.actual)];
  if (showsEvents && planned + actual === 0) return null;
  return (
    <Column
      role="group"
      aria-label="Load"
      gap="s"
      style={{ padding: SPACE.l, borderRadius: RADIUS, backgroundColor }}
    >
      <Row wrap style={{ alignItems: 'baseline' }}>
        <Text variant="label" color="quiet">
          Load
        </Text>
        <Text variant="heading">
          {actual} done of {planned} planned
        </Text>
      </Row>
      <LoadBar planned={planned} actual={actual} scale={ROOM * Math.max(planned, actual, 1)} height={8} />
      <Text variant="small" color="quiet">
        {showsEvents
          ? 'Sessions and games. A hard hour is about 100.'
          : 'Their games and club sessions are not shown. They can share them under Activity, Today.'}
      </Text>
      {warnings.map(({ sessionId: id, title, day, match }) => (
        <Notice
          key={id}
          icon="alert-circle"
          text={warningText(format, `${title} on ${format.date(format.local(day))}`, match)}
        >
          <Button kind="plain" label="Open" onPress={() => navigation.navigate('Session', { id })} />
        </Notice>
      ))}
    </Column>
  );
}
