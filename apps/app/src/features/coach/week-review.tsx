import { type AssignedSession, contract, type Day, daysOf, periodOf } from '@fieldday/core';
import { useFocusEffect, useNavigation } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { refreshStale, useRead } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { DayHeadings, PeriodPager, useDayParam } from '@/ui/calendar';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { Figure, Figures } from '@/ui/panels';
import { Empty } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed, useColors, useWide } from '@/ui/theme';
import { RADIUS, SPACE, TABLE, TARGET } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { byName, type ListedClient, useClients } from './queries';

const { coaching } = contract;
const NAME_WIDTH = 200;

const LOOKS = {
  done: { label: 'Done', icon: 'check', ink: 'good', wash: 'goodWash' },
  missed: { label: 'Missed', icon: 'close', ink: 'danger', wash: 'dangerWash' },
  planned: { label: 'To come', icon: 'clock-outline', ink: 'quiet', wash: 'sunken' },
} as const;

function SessionMark({ session, name }: { session: AssignedSession; name: string }): ReactNode {
  const navigation = useNavigation();
  const [styles, colors, format, isWide] = [useStyles(), useColors(), useFormat(), useWide()];
  const { id, title, day, status } = session;
  const { label, icon, ink, wash } = LOOKS[status];
  return (
    <Tap
      aria-label={`${name}, ${format.day(format.local(day))}: ${title}, ${label.toLowerCase()}`}
      onPress={() => navigation.navigate('Session', { id })}
      style={[styles.mark, { backgroundColor: colors[wash] }]}
    >
      <Icon name={icon} size={18} color={ink} />
      {isWide && (
        <Column fill>
          <Text variant="small" numberOfLines={2}>
            {title}
          </Text>
        </Column>
      )}
    </Tap>
  );
}

function ClientWeek({
  client: { id, person },
  days,
  sessions,
}: {
  client: ListedClient;
  days: Day[];
  sessions: AssignedSession[];
}): ReactNode {
  const navigation = useNavigation();
  const [styles, isWide] = [useStyles(), useWide()];
  const done = sessions.filter(({ status }) => status === 'done').length;
  return (
    <Column role="group" aria-label={person.displayName} style={[styles.client, isWide && styles.beside]}>
      <Tap
        onPress={() => navigation.navigate('Client', { id })}
        style={[styles.name, isWide && { width: NAME_WIDTH }]}
      >
        <Avatar person={person} size={32} />
        <Column fill>
          <Text variant="smallStrong" numberOfLines={1}>
            {person.displayName}
          </Text>
          <Text variant="small" color="quiet">
            {sessions.length > 0 ? `${done} of ${sessions.length} done` : 'Nothing assigned'}
          </Text>
        </Column>
      </Tap>
      <Row fill={isWide} style={styles.days}>
        {days.map((day) => (
          <Column key={day} fill style={styles.day}>
            {sessions
              .filter((session) => session.day === day)
              .map((session) => (
                <SessionMark key={session.id} session={session} name={person.displayName} />
              ))}
          </Column>
        ))}
      </Row>
    </Column>
  );
}

/** Every client's week on one grid. */
export function WeekReview(): ReactNode {
  const [styles, format, isWide] = [useStyles(), useFormat(), useWide()];
  const [day, setDay] = useDayParam();
  const span = periodOf('week', day, format.region.firstWeekday);
  const days = daysOf(span);
  const clients = useClients();
  const week = useRead(coaching.week, { query: { from: span.from } }, { staleTime: 0 });
  useFocusEffect(useCallback(() => refreshStale(coaching.week), []));
  const sessions = week.data?.items;
  return (
    <>
      <Column style={TABLE}>
        <Row wrap style={styles.bar}>
          <Column style={{ flexGrow: 1, flexBasis: 280 }}>
            <PeriodPager period="week" day={day} onChange={setDay} />
          </Column>
          <Column style={{ flexGrow: 1, flexBasis: 280 }}>
            <Figures>
              {Object.entries(LOOKS).map(([kind, { label }]) => (
                <Figure
                  key={kind}
                  label={label}
                  reading={String(sessions?.filter(({ status }) => status === kind).length ?? '–')}
                />
              ))}
            </Figures>
          </Column>
        </Row>
        <Row aria-hidden style={[styles.heads, isWide && { paddingLeft: SPACE.l + NAME_WIDTH }]}>
          <DayHeadings days={days} />
        </Row>
      </Column>
      <List
        wide
        source={{
          items: sessions && clients.items && byName(clients.items),
          error: week.error ?? clients.error,
          reload: () => Promise.all([week.refetch(), clients.reload()]),
        }}
        row={(client) => (
          <ClientWeek
            client={client}
            days={days}
            sessions={sessions?.filter(({ userId }) => userId === client.id) ?? []}
          />
        )}
        empty={
          <Empty
            icon="calendar-check"
            title="No week to review yet"
            text="Invite clients under Clients. What you assign them shows here, day by day."
          />
        }
      />
    </>
  );
}

const useStyles = themed((colors) => {
  const ruled = {
    paddingHorizontal: SPACE.l,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  };
  return {
    bar: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.s, columnGap: SPACE.xxl },
    heads: { ...ruled, gap: SPACE.xs },
    client: { ...ruled, paddingVertical: SPACE.s, rowGap: SPACE.xs },
    beside: { flexDirection: 'row', paddingVertical: SPACE.xs },
    name: {
      minHeight: TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      gap: SPACE.s,
      paddingRight: SPACE.s,
    },
    days: { gap: SPACE.xs, alignItems: 'stretch' },
    day: { gap: SPACE.xs, borderRadius: RADIUS, backgroundColor: colors.ground },
    mark: {
      flexGrow: 1,
      minHeight: TARGET,
      flexDirection: 'row',
      alignItems: 'center',
      justifyContent: 'center',
      gap: SPACE.xs,
      paddingHorizontal: 6,
      borderRadius: RADIUS,
    },
  };
});
