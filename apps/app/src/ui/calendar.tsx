import {
  calendarDay,
  type Day,
  type DaySpan,
  daysOf,
  type Period,
  periodOf,
  weekdayOf,
} from '@fieldday/core';
import { useNavigation, useRoute } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { Button, IconButton } from './button';
import { Chip, toggled } from './choices';
import { WEEKDAYS } from './format';
import { Column, Row } from './layout';
import { Tap } from './tap';
import { Text } from './text';
import { themed, useWide } from './theme';
import { RADIUS, SPACE } from './tokens';
import { useFormat } from './use-format';

/** Larger text would break a weekday's name in a seventh of a phone. */
const SEVEN_ACROSS = 1.2;

export const weekdayName = (weekday: number, letters = 3): string =>
  WEEKDAYS[weekday - 1]?.slice(0, letters) ?? '';

/** Keeps the day that a calendar shows in the screen's address. Without one, it is today. */
export function useDayParam(): [Day, (day: Day) => void] {
  const navigation = useNavigation();
  const asked = calendarDay.safeParse((useRoute().params as { day?: unknown } | undefined)?.day).data;
  const today = useFormat().today();
  return [asked ?? today, (day) => navigation.setParams({ day: day === today ? undefined : day } as never)];
}

/** Steps through weeks, months or years. `day` is any day of the one that is shown. */
export function PeriodPager({
  period,
  day,
  onChange,
}: {
  period: Period;
  day: Day;
  onChange(day: Day): void;
}): ReactNode {
  const format = useFormat();
  const away = (shift: number): DaySpan => periodOf(period, day, format.region.firstWeekday, shift);
  const [span, today] = [away(0), format.today()];
  return (
    <Row gap="xs">
      <Column fill>
        <Text variant="heading" aria-live="polite">
          {format.period(period, span)}
        </Text>
      </Column>
      {(today < span.from || today > span.to) && (
        <Button kind="plain" label="Today" onPress={() => onChange(today)} />
      )}
      <IconButton icon="chevron-left" label={`Previous ${period}`} onPress={() => onChange(away(-1).from)} />
      <IconButton icon="chevron-right" label={`Next ${period}`} onPress={() => onChange(away(1).from)} />
    </Row>
  );
}

/** The headings over a week's seven columns. */
export function DayHeadings({ days }: { days: Day[] }): ReactNode {
  const [styles, wide, today] = [useStyles(), useWide(), useFormat().today()];
  return days.map((day) => (
    <Text
      key={day}
      variant="label"
      center
      color={day === today ? 'surface' : 'quiet'}
      maxFontSizeMultiplier={SEVEN_ACROSS}
      style={[styles.column, day === today && styles.today]}
    >
      {`${weekdayName(weekdayOf(day))}${wide ? ' ' : '\n'}${Number(day.slice(8))}`}
    </Text>
  ));
}

/** The whole weeks that a day's month touches. */
export function monthPage(day: Day, firstWeekday: number): DaySpan {
  const { from, to } = periodOf('month', day, firstWeekday);
  return { from: periodOf('week', from, firstWeekday).from, to: periodOf('week', to, firstWeekday).to };
}

interface MonthProps {
  selected: Day;
  onSelect(day: Day): void;
  /** What a screen reader hears after the date. */
  describe(day: Day): string;
  children(day: Day): ReactNode;
}

export function MonthGrid({ selected, onSelect, describe, children }: MonthProps): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  const minHeight = useWide() ? 104 : 60;
  const days = daysOf(monthPage(selected, format.region.firstWeekday));
  const today = format.today();
  return (
    <Row wrap style={styles.month}>
      {days.slice(0, 7).map((day) => (
        <Text
          key={`head ${day}`}
          aria-hidden
          variant="label"
          color="quiet"
          center
          maxFontSizeMultiplier={SEVEN_ACROSS}
          style={styles.heading}
        >
          {weekdayName(weekdayOf(day))}
        </Text>
      ))}
      {days.map((day) => (
        <Tap
          key={day}
          aria-label={`${format.date(format.local(day))}, ${describe(day)}`}
          onPress={() => onSelect(day)}
          style={[styles.day, { minHeight }, day === selected && styles.selected]}
        >
          <Text
            variant="smallStrong"
            center
            color={day === today ? 'surface' : day.slice(0, 7) === selected.slice(0, 7) ? 'text' : 'quiet'}
            style={[styles.number, day === today && styles.today]}
          >
            {Number(day.slice(8))}
          </Text>
          {children(day)}
        </Tap>
      ))}
    </Row>
  );
}

/** `always` is a weekday that cannot be taken off. */
export function WeekdayPicker({
  value,
  onChange,
  always,
}: {
  value: number[];
  onChange(weekdays: number[]): void;
  always?: number | undefined;
}): ReactNode {
  const { firstWeekday } = useFormat().region;
  return (
    <Row wrap gap="xs" role="group" aria-label="Weekdays">
      {WEEKDAYS.map((_, index) => ((firstWeekday - 1 + index) % 7) + 1).map((weekday) => (
        <Chip
          key={weekday}
          grow
          label={weekdayName(weekday, 2)}
          aria-label={WEEKDAYS[weekday - 1]}
          selected={weekday === always || value.includes(weekday)}
          onPress={() => weekday === always || onChange(toggled(value, weekday))}
        />
      ))}
    </Row>
  );
}

const SEVENTH = '14.285%';

const useStyles = themed((colors) => ({
  month: { gap: 0, alignItems: 'stretch', backgroundColor: colors.surface },
  heading: { width: SEVENTH, paddingVertical: SPACE.s },
  column: { flex: 1, paddingVertical: SPACE.s },
  day: {
    width: SEVENTH,
    padding: SPACE.xs,
    gap: 3,
    borderTopWidth: 1,
    borderRightWidth: 1,
    borderColor: colors.rule,
  },
  selected: { backgroundColor: colors.sunken },
  number: { alignSelf: 'center', minWidth: 24, borderRadius: RADIUS },
  today: { backgroundColor: colors.text },
}));
