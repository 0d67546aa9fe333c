import { type Day, daysOf, periodOf, weekdayOf } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button, IconButton } from '@/ui/button';
import { MonthGrid, monthPage, PeriodPager, weekdayName } from '@/ui/calendar';
import { Segments } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { counted } from '@/ui/measures';
import { Panels } from '@/ui/panels';
import { Footer } from '@/ui/screen';
import { SportTile } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { themed, useWide } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { type PlannedSession, useSessions } from './queries';
import { SessionRow } from './session-row';

interface DayProps {
  day: Day;
  sessions: PlannedSession[];
  onAdd(day: Day): void;
  stacked?: boolean;
}

function PlanDay({ day, sessions, onAdd, stacked = false }: DayProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const isToday = day === format.today();
  const date = format.date(format.local(day));
  const own = sessions.filter((session) => session.day === day);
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
      <Column fill={!stacked} gap={stacked ? 'l' : 's'} style={{ justifyContent: 'center' }}>
        {own.map((session) => (
          <SessionRow key={session.id} session={session} stacked={stacked} />
        ))}
        {own.length === 0 && !stacked && <Text color="quiet">Rest</Text>}
      </Column>
      {(stacked || own.length === 0) && (
        <IconButton icon="plus" color="quiet" label={`Schedule on ${date}`} onPress={() => onAdd(day)} />
      )}
    </View>
  );
}

function MonthCell({ sessions }: { sessions: PlannedSession[] }): ReactNode {
  const isWide = useWide();
  return (
    <Row wrap style={{ gap: 2, justifyContent: isWide ? 'flex-start' : 'center' }}>
      {sessions.slice(0, 4).map(({ id, sport, title, status }) => (
        <Row key={id} gap="xs" style={[isWide && { width: '100%' }]}>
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

/** Someone's sessions by week or month. `top` comes before them. */
export function PlanView({
  userId,
  top,
  action = 'Schedule a session',
}: {
  userId?: string;
  top?: ReactNode;
  action?: string;
}): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const isWide = useWide();
  const [[period, setPeriod], [day, setDay]] = [useState<'week' | 'month'>('week'), useState(format.today)];
  const { firstWeekday } = format.region;
  const span = period === 'week' ? periodOf('week', day, firstWeekday) : monthPage(day, firstWeekday);
  const query = useSessions(span, userId);
  const onAdd = (on: Day): void =>
    navigation.navigate('NewSession', { day: on, ...(userId && { user: userId }) });

  function calendar(sessions: PlannedSession[]): ReactNode {
    const on = (date: Day): PlannedSession[] => sessions.filter((session) => session.day === date);
    if (period === 'week') {
      const days = daysOf(span).map((date) => (
        <PlanDay key={date} day={date} sessions={sessions} onAdd={onAdd} stacked={isWide} />
      ));
      return isWide ? <Row style={{ alignItems: 'stretch' }}>{days}</Row> : <Column>{days}</Column>;
    }
    return (
      <>
        <MonthGrid selected={day} onSelect={setDay} describe={(date) => counted(on(date).length, 'session')}>
          {(date) => <MonthCell sessions={on(date)} />}
        </MonthGrid>
        <PlanDay day={day} sessions={sessions} onAdd={onAdd} />
      </>
    );
  }
  return (
    <>
      <Panels
        onRefresh={query.refetch}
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
            <Loaded query={query}>{calendar}</Loaded>
          </>
        }
      />
      <Footer>
        <Button kind="primary" icon="plus" label={action} onPress={() => onAdd(day)} />
      </Footer>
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
