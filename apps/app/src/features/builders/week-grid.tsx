import { MAX_PROGRAMME_WEEKS, MAX_TRAININGS_A_DAY, type ProgrammeWeek, type Training } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/ui/button';
import { toggled } from '@/ui/choices';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { MenuButton } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { NumberInput } from '@/ui/number-input';
import { Sheet } from '@/ui/sheet';
import { SPORT_LOOKS } from '@/ui/sports';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed, useTextScale, useWide } from '@/ui/theme';
import { TickRow } from '@/ui/tick-row';
import { RADIUS, SPACE, TARGET } from '@/ui/tokens';

const DAYS = [0, 1, 2, 3, 4, 5, 6];

export const emptyWeek = (): ProgrammeWeek => ({ loadPercent: 100, days: DAYS.map(() => []) });

interface Props {
  weeks: ProgrammeWeek[];
  trainings: Training[];
  onChange(weeks: ProgrammeWeek[]): void;
}

function DayCell({
  label,
  day,
  trainings,
  onPress,
}: {
  label: string;
  day: number;
  trainings: Training[];
  onPress(): void;
}): ReactNode {
  const styles = useStyles();
  const isWide = useWide();
  return (
    <Tap
      aria-label={`${label}: ${trainings.map(({ title }) => title).join(', ') || 'rest'}`}
      onPress={onPress}
      style={isWide ? styles.cell : styles.line}
    >
      <Text variant="label" color="quiet">
        Day {day + 1}
      </Text>
      <Column fill={!isWide} gap="xs">
        {trainings.map(({ id, title, sport }) => (
          <View key={id} style={[styles.training, { borderColor: SPORT_LOOKS[sport][1] }]}>
            <Text variant="smallStrong" numberOfLines={2}>
              {title}
            </Text>
          </View>
        ))}
      </Column>
      {trainings.length === 0 && <Icon name="plus" size={18} color="edge" />}
    </Tap>
  );
}

export function WeekGrid({ weeks, trainings, onChange }: Props): ReactNode {
  const styles = useStyles();
  const scale = useTextScale();
  const isWide = useWide();
  const [open, setOpen] = useState<{ week: number; day: number }>();
  const [copied, setCopied] = useState<string[]>();
  const hasRoom = weeks.length < MAX_PROGRAMME_WEEKS;
  const idsOn = (week: number, day: number): string[] => weeks[week]?.days[day] ?? [];
  const changeWeek = (week: number, changes: Partial<ProgrammeWeek>): void =>
    onChange(weeks.map((one, index) => (index === week ? { ...one, ...changes } : one)));
  const setDay = (week: number, day: number, ids: string[]): void =>
    changeWeek(week, { days: DAYS.map((other) => (other === day ? ids : idsOn(week, other))) });
  const spliced = (at: number, removed: number, ...added: ProgrammeWeek[]): void =>
    onChange([...weeks.slice(0, at), ...added, ...weeks.slice(at + removed)]);
  const last = weeks.at(-1) ?? emptyWeek();

  return (
    <Column gap="s">
      {copied && (
        <Notice icon="content-copy" text="Choose the days to paste it on.">
          <Button kind="plain" label="Done pasting" onPress={() => setCopied(undefined)} />
        </Notice>
      )}
      {[...weeks.entries()].map(([week, one]) => (
        <View
          key={week}
          role="group"
          aria-label={`Week ${week + 1}`}
          style={[styles.week, isWide && { flexDirection: 'row' }]}
        >
          <Row
            wrap={isWide}
            style={[styles.head, isWide && { width: 72 + 84 * scale, alignContent: 'flex-start', rowGap: 0 }]}
          >
            <Column style={{ flexGrow: 1, ...(isWide && { width: '100%', paddingBottom: SPACE.xs }) }}>
              <Text variant="strong">Week {week + 1}</Text>
            </Column>
            <Column style={{ width: 84 * scale }}>
              <NumberInput
                label={`Load of week ${week + 1}`}
                unit={{ name: '%', size: 1 }}
                decimals={0}
                value={one.loadPercent}
                onChange={(percent) => changeWeek(week, { loadPercent: percent ?? Number.NaN })}
              />
            </Column>
            <MenuButton
              title={`Options for week ${week + 1}`}
              items={[
                hasRoom && {
                  icon: 'content-copy',
                  title: 'Copy this week',
                  onPress: () => spliced(week + 1, 0, one),
                },
                weeks.length > 1 && {
                  icon: 'delete-outline',
                  title: 'Remove this week',
                  danger: true,
                  onPress: () => spliced(week, 1),
                },
              ]}
            />
          </Row>
          {DAYS.map((day) => (
            <DayCell
              key={day}
              label={`Week ${week + 1}, day ${day + 1}`}
              day={day}
              trainings={idsOn(week, day).flatMap((id) => trainings.filter((training) => training.id === id))}
              onPress={() => (copied ? setDay(week, day, copied) : setOpen({ week, day }))}
            />
          ))}
        </View>
      ))}
      {hasRoom && (
        <Row wrap>
          <Button
            icon="content-copy"
            grow
            label="Repeat the last week"
            onPress={() => spliced(weeks.length, 0, last)}
          />
          <Button
            icon="trending-up"
            grow
            label="Repeat it 5 % heavier"
            onPress={() => spliced(weeks.length, 0, { ...last, loadPercent: last.loadPercent + 5 })}
          />
          <Button
            icon="plus"
            grow
            label="Add an empty week"
            onPress={() => spliced(weeks.length, 0, emptyWeek())}
          />
        </Row>
      )}
      {open && (
        <Sheet
          title={`Week ${open.week + 1}, day ${open.day + 1}`}
          onClose={() => setOpen(undefined)}
          footer={
            <Row>
              <Button
                icon="content-copy"
                label="Copy day"
                onPress={() => {
                  setCopied(idsOn(open.week, open.day));
                  setOpen(undefined);
                }}
              />
              <Button kind="primary" label="Done" onPress={() => setOpen(undefined)} style={{ flex: 1 }} />
            </Row>
          }
        >
          <Column style={{ marginHorizontal: -SPACE.l }}>
            {trainings.map(({ id, title }) => (
              <TickRow
                key={id}
                title={title}
                checked={idsOn(open.week, open.day).includes(id)}
                onChange={() =>
                  setDay(
                    open.week,
                    open.day,
                    toggled(idsOn(open.week, open.day), id).slice(-MAX_TRAININGS_A_DAY),
                  )
                }
              />
            ))}
          </Column>
        </Sheet>
      )}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  week: { borderRadius: RADIUS, backgroundColor: colors.surface },
  head: { paddingLeft: SPACE.m, paddingVertical: SPACE.s },
  cell: {
    flex: 1,
    minHeight: 96,
    padding: SPACE.s,
    gap: SPACE.xs,
    borderLeftWidth: 1,
    borderColor: colors.rule,
  },
  line: {
    minHeight: TARGET,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.m,
    paddingVertical: SPACE.xs,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
  training: {
    paddingHorizontal: SPACE.s,
    paddingVertical: SPACE.xs,
    borderLeftWidth: 3,
    backgroundColor: colors.sunken,
  },
}));
