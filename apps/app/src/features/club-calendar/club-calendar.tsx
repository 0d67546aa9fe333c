import type { Club, Day } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { DateTime } from 'luxon';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { MonthGrid, PeriodPager, useDayParam } from '@/ui/calendar';
import { Segments } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Footer } from '@/ui/screen';
import { optionsOf, Select } from '@/ui/select';
import { Empty, Loaded } from '@/ui/states';
import { useTabParam } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { AgendaRow } from './agenda';
import { type Booked, moveSession, useSessions } from './queries';
import { SessionBlock } from './session-block';
import { type Planner, WeekView } from './week-view';

const ALL = 'all';
const USUAL_HOUR = 18;

function Month({
  day,
  sessions,
  onSelect,
}: {
  day: Day;
  sessions: Booked[];
  onSelect(day: Day): void;
}): ReactNode {
  const format = useFormat();
  const wide = useWide();
  const most = wide ? 3 : 2;
  const on = (date: Day): Booked[] => sessions.filter((session) => session.day === date);
  return (
    <MonthGrid selected={day} onSelect={onSelect} describe={(date) => counted(on(date).length, 'session')}>
      {(date) => (
        <>
          {on(date)
            .slice(0, most)
            .map((session) => (
              <SessionBlock
                key={session.id}
                session={session}
                title={`${format.clock(format.local(session.startsAt))}${wide ? ` ${session.title}` : ''}`}
              />
            ))}
          {on(date).length > most && (
            <Text variant="label" color="quiet" center>
              +{on(date).length - most}
            </Text>
          )}
        </>
      )}
    </MonthGrid>
  );
}

export function ClubCalendar({ club, staff }: { club: Club; staff: boolean }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const wide = useWide();
  const views = wide
    ? { week: 'Week', month: 'Month', agenda: 'Agenda' }
    : { agenda: 'Agenda', week: 'Week', month: 'Month' };
  const [view, setView] = useTabParam('view', views);
  const [day, setDay] = useDayParam();
  const [team, setTeam] = useState(ALL);
  const teamId = team === ALL ? undefined : team;
  const source = useSessions(club, staff, day, teamId);

  const moving = useAction(([session, start]: [Booked, DateTime]) => moveSession(format, session, start));
  const atClub = (time: DateTime | undefined): string | undefined =>
    time?.setZone(club.timeZone).toFormat("yyyy-MM-dd'T'HH:mm", { locale: 'en-US' });
  const create = (start?: DateTime, end?: DateTime): void =>
    navigation.navigate('NewEvent', { club: club.id, team: teamId, start: atClub(start), end: atClub(end) });
  const planner: Planner | undefined =
    staff && !club.readOnly ? { create, move: (session, start) => moving.run([session, start]) } : undefined;
  const open = ({ id }: Booked): void => navigation.navigate('Event', { id });
  const listed = source.items?.filter((session) =>
    view === 'month' ? session.day === day : session.day >= day,
  );
  const add = planner && (
    <Row wrap>
      <Button
        label="Import a season"
        onPress={() => navigation.navigate('Fixtures', { id: club.id })}
        grow={!wide}
      />
      <Button
        grow={!wide}
        kind="primary"
        icon="plus"
        label="New session"
        onPress={() => create(day > format.today() ? format.local(day).set({ hour: USUAL_HOUR }) : undefined)}
      />
    </Row>
  );

  return (
    <>
      <Row wrap style={{ justifyContent: 'flex-end', paddingHorizontal: SPACE.l, paddingVertical: SPACE.s }}>
        <Column style={{ flexGrow: 1, flexBasis: wide ? 200 : '100%' }}>
          <PeriodPager period={view === 'week' ? 'week' : 'month'} day={day} onChange={setDay} />
        </Column>
        <Column style={{ flexGrow: wide ? 0 : 1, minWidth: 192 }}>
          <Segments label="Calendar view" options={views} value={view} onChange={setView} />
        </Column>
        {club.teams.length > 0 && (
          <Column style={wide ? { width: 176 } : { flexGrow: 1, flexBasis: 130 }}>
            <Select
              label="Team"
              icon="account-group"
              options={{ [ALL]: 'All teams', ...optionsOf(club.teams, ({ name }) => name) }}
              value={team}
              onChange={setTeam}
            />
          </Column>
        )}
        {wide && add}
      </Row>
      <Column fill>
        {view === 'week' ? (
          <Loaded query={{ data: source.items, error: source.error, refetch: source.reload }}>
            {(sessions) => <WeekView day={day} sessions={sessions} planner={planner} onOpen={open} />}
          </Loaded>
        ) : (
          <List
            reading={view === 'agenda'}
            source={{ ...source, items: listed }}
            header={
              view === 'month' ? (
                <Month day={day} sessions={source.items ?? []} onSelect={setDay} />
              ) : undefined
            }
            row={(session) => (
              <AgendaRow
                club={club}
                staff={staff}
                session={session}
                firstOfDay={listed?.find((other) => other.day === session.day) === session}
                onOpen={open}
              />
            )}
            empty={
              <Empty
                title={
                  view === 'month' ? `Nothing on ${format.date(format.local(day))}` : 'No sessions coming'
                }
                text={
                  planner
                    ? 'Add a session, or import a season of fixtures.'
                    : club.myRole
                      ? 'You hear when one is added.'
                      : 'Members may have more than is published here.'
                }
              />
            }
          />
        )}
      </Column>
      {!wide && add && <Footer>{add}</Footer>}
    </>
  );
}
