import {
  type Attendance,
  addDays,
  type Club,
  contract,
  type DaySpan,
  dayIn,
  daysOf,
  periodOf,
  sumOf,
  weekdayOf,
} from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { saveFile } from '@/platform/files';
import { Button } from '@/ui/button';
import { BarChart } from '@/ui/charts/bar-chart';
import { Segments } from '@/ui/choices';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { Panel } from '@/ui/panels';
import { ProgressBar } from '@/ui/progress';
import { optionsOf, Select } from '@/ui/select';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors, useWide } from '@/ui/theme';
import { SPACE, TABLE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';

const { attendance, attendanceFile } = contract.clubSessions;

const WEEKS = { 4: '4 weeks', 13: '3 months', 26: '6 months', 52: 'A year' };
const ORDERS = { name: 'By name', least: 'Least first' };

type Counts = Pick<Attendance['members'][number], 'present' | 'marked'>;

const shareOf = ({ present, marked }: Counts): number => (marked ? present / marked : 0);
const percentOf = (counts: Counts): string => `${Math.round(100 * shareOf(counts))}\u00a0%`;

function RateRow({ name, ...counts }: Counts & { name: string }): ReactNode {
  return (
    <ListRow>
      <RowText title={name} text={`${counts.present} of ${counts.marked}`} />
      <Column style={{ width: '22%' }}>
        <ProgressBar label={name} share={shareOf(counts)} />
      </Column>
      <Text variant="heading" style={{ minWidth: 60, textAlign: 'right' }}>
        {percentOf(counts)}
      </Text>
    </ListRow>
  );
}

function WeekChart({ weeks, span }: { weeks: Attendance['weeks']; span: DaySpan }): ReactNode {
  const format = useFormat();
  const colors = useColors();
  const [cursor, setCursor] = useState<number>();
  const all = daysOf(span)
    .filter((day) => weekdayOf(day) === format.region.firstWeekday)
    .map((day) => weeks.find((week) => week.day === day) ?? { day, present: 0, marked: 0 });
  const week = cursor === undefined ? undefined : all[cursor];
  const shown = week ?? {
    present: sumOf(weeks, ({ present }) => present),
    marked: sumOf(weeks, ({ marked }) => marked),
  };
  const summary = `${shown.present} present of ${shown.marked} marked${week ? `, week of ${format.shortDate(week.day)}` : ''}`;
  return (
    <Panel title="Week by week">
      <Row gap="m" wrap>
        <Text variant="display">{shown.marked ? percentOf(shown) : '–'}</Text>
        <Text variant="small" color="quiet">
          {summary}
        </Text>
      </Row>
      <BarChart
        label={`Attendance by week: ${summary}`}
        bars={all.map(({ day, present, marked }, index) => ({
          key: day,
          mark: index % Math.ceil(all.length / 4) === 0 ? format.shortDate(day) : undefined,
          parts: [
            { color: colors.good, value: present },
            { color: colors.rule, value: marked - present },
          ],
        }))}
        tick={(value) => format.number(value, 0)}
        cursor={cursor}
        onCursor={setCursor}
      />
    </Panel>
  );
}

export function AttendanceView({ club }: { club: Club }): ReactNode {
  const wide = useWide();
  const [weeks, setWeeks] = useState('13');
  const [team, setTeam] = useState('all');
  const [order, setOrder] = useState<keyof typeof ORDERS>('name');
  const { firstWeekday } = useFormat().region;
  const thisWeek = periodOf('week', dayIn(club.timeZone, new Date()), firstWeekday);
  const span = { from: addDays(thisWeek.from, 7 - 7 * Number(weeks)), to: thisWeek.to };
  const input = { params: { id: club.id }, query: { ...span, teamId: team === 'all' ? undefined : team } };
  const { data, error, refetch } = useRead(attendance, { ...input, query: { ...input.query, firstWeekday } });
  const save = useAction(async () => saveFile('attendance.csv', await api(attendanceFile, input)));
  const members =
    data && (order === 'name' ? data.members : [...data.members].sort((a, b) => shareOf(a) - shareOf(b)));
  const overview = (
    <Column gap="s">
      <Column gap="s" style={{ padding: SPACE.l, paddingBottom: SPACE.s }}>
        <Segments<string> label="Period" options={WEEKS} value={weeks} onChange={setWeeks} />
        <Row>
          <Column fill>
            <Select
              label="Team"
              icon="account-group"
              options={{ all: 'All teams', ...optionsOf(club.teams, ({ name }) => name) }}
              value={team}
              onChange={setTeam}
            />
          </Column>
          <Button icon="download" label="Export" busy={save.busy} onPress={save.run} />
        </Row>
      </Column>
      {data && data.weeks.length > 0 && <WeekChart key={weeks} weeks={data.weeks} span={span} />}
      {data && data.teams.length > 1 && (
        <Panel flush title="Teams">
          {data.teams.map((row) => (
            <RateRow key={row.id} {...row} />
          ))}
        </Panel>
      )}
    </Column>
  );
  return (
    <Row fill gap="l" style={[TABLE, { alignItems: 'stretch' }, wide && { paddingHorizontal: SPACE.l }]}>
      {wide && (
        <ScrollView focusable style={{ flex: 1 }}>
          {overview}
        </ScrollView>
      )}
      <Column fill>
        <List
          reading
          source={{ items: members, error, reload: refetch }}
          header={
            <>
              {!wide && overview}
              {Boolean(members?.length) && (
                <Column style={{ padding: SPACE.l }}>
                  <Segments label="Order of members" options={ORDERS} value={order} onChange={setOrder} />
                </Column>
              )}
            </>
          }
          row={(member) => <RateRow {...member} />}
          empty={
            <Empty
              icon="clipboard-check-outline"
              title="No register taken yet"
              text="Open a session in the calendar and take its register. It works without a connection."
            />
          }
        />
      </Column>
    </Row>
  );
}
