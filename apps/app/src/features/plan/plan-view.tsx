import { type Day, daysOf, periodOf, type Week, type WeekEvent, weekdayOf } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { MonthGrid, monthPage, PeriodPager, weekdayName } from '@/ui/calendar';
import { Segments } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { counted } from '@/ui/measures';
import { Notice } from '@/ui/notice';
import { Panels } from '@/ui/panels';
import { Footer } from '@/ui/screen';
import { SportTile } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { themed, useWide } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { type PlannedSession, useSessions, useWeek } from './queries';
import { SessionRow } from './session-row';
import { DayLoad, EarlierDays, EventEntry, WeekSummary } from './week-parts';

interface DayProps {
  day: Day;
  sessions: PlannedSession[];
  week: Week | undefined;
  onAdd: ((day: Day) => void) | undefined;
  stacked?: boolean;
}

/** A day's sessions and events by the clock, after those that have no time. */
function entriesOn(
  day: Day,
  sessions: PlannedSession[],
  week: Week | undefined,
): (PlannedSession | WeekEvent)[] {
  return [...sessions, ...(week?.events ?? [])]
    .filter((entry) => entry.day === day)
    .sort((a, b) => (a.time ?? '').localeCompare(b.time ?? ''));
}

function PlanDay({ day, sessions, week, onAdd, stacked = false }: DayProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === format.today();
  const date = format.date(format.local(day));
  const own = entriesOn(day, sessions, week);
  const load = week && <DayLoad days={week.days} day={day} />;
  return (
    <View role="group" aria-label={date} style={stacked ? styles.column : styles.row}>
      <View style={[styles.date, isToday && styles.today]}>
        <Text variant="label" color={isToday ? 'surface' : 'quiet'}>
          {weekdayName(weekdayOf(day))}
        </Text>
        <Text variant="heading" color={isToday ? 'surface' : 'text'}>
          {Number(day.slice(8))}
        </Text>
      </View>
      {stacked && <Column style={{ minHeight: 16 }}>{load}</Column>}
      <Column fill={!stacked} gap={stacked ? 'l' : 's'} style={{ justifyContent: 'center' }}>
        {own.map((entry, index) =>
          'part' in entry ? (
            <EventEntry key={entry.id ?? index} event={entry} stacked={stacked} />
          ) : (
            <SessionRow key={entry.id} session={entry} stacked={stacked} />
          ),
        )}
        {own.length === 0 && !stacked && <Text color="quiet">Rest</Text>}
        {!stacked && load}
      </Column>
      {onAdd && (stacked || own.length === 0) && (
        <IconButton icon="plus" color="quiet" label={`Schedule on ${date}`} onPress={() => onAdd(day)} />
      )}
    </View>
  );
}

function MonthCell({ entries }: { entries: (PlannedSession | WeekEvent)[] }): ReactNode {
  const isWide = useWide();
  const shown = entries.slice(0, 4).map((entry) => ({ status: 'planned', ...entry }));
  return (
    <Row wrap style={{ gap: 2, justifyContent: isWide ? 'flex-start' : 'center' }}>
      {shown.map(({ id, sport, title, status }, index) => (
        <Row key={id ?? index} gap="xs" style={[isWide && { width: '100%' }]}>
          <View style={status === 'missed' && { opacity: 0.35 }}>
            <SportTile sport={sport ?? 'other'} size={18} />
          </View>
          {isWide && (
            <Text
              variant="small"
              numberOfLines={1}
              style={status === 'missed' && { textDecorationLine: 'line-through' }}
            >
              {title}
            </Text>
          )}
        </Row>
      ))}
    </Row>
  );
}

/** Someone's sessions, events and load by week or month. `top` comes before them. */
export function PlanView({
  userId,
  top,
  action = 'Schedule a session',
  readOnly,
}: {
  userId?: string;
  top?: ReactNode;
  action?: string;
  readOnly?: boolean;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useWide();
  const [[period, setPeriod], [day, setDay]] = [useState<'week' | 'month'>('week'), useState(format.today)];
  const [unfolded, setUnfolded] = useState(false);
  const { firstWeekday } = format.region;
  const span = period === 'week' ? periodOf('week', day, firstWeekday) : monthPage(day, firstWeekday);
  const query = useSessions(span, userId);
  const joined = useWeek(span, userId);
  const week = joined.data;
  const onAdd = (on: Day): void =>
    navigation.navigate('NewSession', { day: on, ...(userId && { user: userId }) });

  function calendar(sessions: PlannedSession[]): ReactNode {
    const on = (date: Day): (PlannedSession | WeekEvent)[] => entriesOn(date, sessions, week);
    if (period === 'week') {
      const today = format.today();
      const past = today > span.to ? [] : daysOf(span).filter((date) => date < today);
      // A phone's screen holds about three busy days, so today comes first.
      const folded = !isWide && !unfolded && past.some((date) => on(date).length > 0) ? past : [];
      const days = daysOf(span)
        .slice(folded.length)
        .map((date) => (
          <PlanDay
            key={date}
            day={date}
            sessions={sessions}
            week={week}
            onAdd={readOnly ? undefined : onAdd}
            stacked={isWide}
          />
        ));
      return isWide ? (
        <Row style={{ alignItems: 'stretch' }}>{days}</Row>
      ) : (
        <Column>
          {folded.length > 0 && (
            <EarlierDays
              sessions={sessions.filter((session) => folded.includes(session.day))}
              onPress={() => setUnfolded(true)}
            />
          )}
          {days}
        </Column>
      );
    }
    return (
      <>
        <MonthGrid selected={day} onSelect={setDay} describe={(date) => counted(on(date).length, 'session')}>
          {(date) => <MonthCell entries={on(date)} />}
        </MonthGrid>
        <PlanDay day={day} sessions={sessions} week={week} onAdd={readOnly ? undefined : onAdd} />
      </>
    );
  }
  return (
    <>
      <Panels
        onRefresh={() => Promise.all([query.refetch(), joined.refetch()])}
        top={
          <>
            {top}
            <Row wrap style={!isWide && { padding: SPACE.l, paddingBottom: 0 }}>
              <Column style={{ flexGrow: isWide ? 0 : 1, minWidth: 240, marginRight: isWide ? SPACE.l : 0 }}>
                <Segments
                  label="View"
                  options={{ week: 'Week', month: 'Month' }}
                  value={period}
                  onChange={setPeriod}
                />
              </Column>
              <Column style={{ flexGrow: 1, minWidth: 280 }}>
                <PeriodPager period={period} day={day} onChange={setDay} />
              </Column>
            </Row>
            {week && period === 'week' && <WeekSummary week={week} />}
            {!week && joined.isError && query.data && (
              <Notice text="Games and load couldn't be fetched.">
                <Button kind="plain" label="Retry" onPress={joined.refetch} />
              </Notice>
            )}
            <Loaded query={query}>{calendar}</Loaded>
          </>
        }
      />
      {!readOnly && (
        <Footer>
          <Button kind="primary" icon="plus" label={action} onPress={() => onAdd(day)} />
        </Footer>
      )}
    </>
  );
}

const useStyles = themed((colors) => ({
  row: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingLeft: SPACE.m,
    paddingRight: SPACE.s,
    paddingVertical: SPACE.s,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  column: {
    flex: 1,
    minWidth: 0,
    minHeight: 280,
    gap: SPACE.m,
    padding: SPACE.m,
    borderRadius: RADIUS,
    backgroundColor: colors.surface,
  },
  date: {
    minWidth: 44,
    paddingVertical: 2,
    alignSelf: 'flex-start',
    alignItems: 'center',
    borderRadius: RADIUS,
  },
  today: { backgroundColor: colors.text },
}));
