import { addDays, type Day, type DayTotals, daysOf, periodOf, type Sport, weekdayOf } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { type GestureResponderEvent, Pressable, View } from 'react-native';
import Svg, { Rect, Text as SvgText } from 'react-native-svg';
import { weekdayName } from '@/ui/calendar';
import { spell } from '@/ui/format';
import { counted, timeSpent } from '@/ui/measures';
import { Panel } from '@/ui/panels';
import { SPORT_LOOKS } from '@/ui/sports';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { FONTS, SERIES } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { useWidth } from '@/ui/use-width';
import { byDay } from './buckets';

const [LEFT, TOP] = [22, 18];
const SMALLEST_CELL = 12;
const FULL_SEC = 2 * 3600;

/** As many weeks as fit, up to a year. The more time on a day, the stronger its colour. */
export function HeatMap({ totals, sport }: { totals: DayTotals[]; sport: Sport | null }): ReactNode {
  const format = useFormat();
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const [chosen, setChosen] = useState<Day>();
  const weeks = Math.max(1, Math.min(53, Math.floor((width - LEFT) / SMALLEST_CELL)));
  const cell = Math.max(0, width - LEFT) / weeks;
  const today = format.today();
  const days = daysOf({
    from: addDays(periodOf('week', today, format.region.firstWeekday).from, 7 * (1 - weeks)),
    to: today,
  });
  const seconds = byDay(totals, 'durationSec');
  const summary = `${counted(days.filter((day) => seconds.has(day)).length, 'active day')} in ${weeks} weeks`;
  const text = { fill: colors.quiet, fontFamily: FONTS.semibold, fontSize: 11 };
  function choose({ nativeEvent }: GestureResponderEvent): void {
    const {
      offsetX,
      offsetY,
      locationX: x = offsetX,
      locationY: y = offsetY,
    } = nativeEvent as Partial<MouseEvent & GestureResponderEvent['nativeEvent']>;
    setChosen(days[7 * Math.floor(((x ?? 0) - LEFT) / cell) + Math.floor(((y ?? 0) - TOP) / cell)]);
  }
  return (
    <Panel title="Calendar">
      <View onLayout={onLayout} accessible role="img" aria-label={summary}>
        <Svg width={width} height={TOP + 7 * cell}>
          {[0, 2, 4].map((row) => (
            <SvgText key={row} {...text} x={0} y={TOP + (row + 0.8) * cell}>
              {weekdayName(weekdayOf(addDays(days[0] ?? today, row)), 2)}
            </SvgText>
          ))}
          {days.map((day, index) =>
            day.endsWith('-01') && index < days.length - 14 ? (
              <SvgText key={day} {...text} x={LEFT + Math.floor(index / 7) * cell} y={11}>
                {spell(format.local(day), 'LLL')}
              </SvgText>
            ) : null,
          )}
          {width > 0 &&
            days.map((day, index) => (
              <Rect
                key={day}
                x={LEFT + Math.floor(index / 7) * cell}
                y={TOP + (index % 7) * cell}
                width={cell - 2}
                height={cell - 2}
                fill={seconds.has(day) ? (sport ? SPORT_LOOKS[sport][1] : SERIES.blue) : colors.sunken}
                fillOpacity={
                  seconds.has(day) ? 0.35 + 0.65 * Math.min(1, (seconds.get(day) ?? 0) / FULL_SEC) : 1
                }
                stroke={day === chosen ? colors.text : undefined}
              />
            ))}
        </Svg>
        <Pressable aria-hidden tabIndex={-1} onPress={choose} style={{ position: 'absolute', inset: 0 }} />
      </View>
      <Text variant="small" color="quiet">
        {chosen
          ? `${format.date(format.local(chosen))}: ${seconds.has(chosen) ? timeSpent(seconds.get(chosen) ?? 0) : 'rest'}`
          : summary}
      </Text>
    </Panel>
  );
}
