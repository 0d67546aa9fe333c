import {
  conditionOver,
  type DaySpan,
  type DayTotals,
  daysOf,
  FATIGUE_DAYS,
  FITNESS_DAYS,
} from '@fieldday/core';
import { type ReactNode, useMemo, useState } from 'react';
import { IconButton } from '@/ui/button';
import { axisOver } from '@/ui/charts/axes';
import { Key } from '@/ui/charts/frame';
import { LineChart } from '@/ui/charts/line-chart';
import { spell } from '@/ui/format';
import { Row } from '@/ui/layout';
import { Figure, Figures, Panel } from '@/ui/panels';
import { Sheet } from '@/ui/sheet';
import { Text } from '@/ui/text';
import { SERIES } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { byDay } from './buckets';

const SHOWN_DAYS = 120;

const CURVES = [
  ['fitness', 'Fitness', SERIES.blue],
  ['fatigue', 'Fatigue', SERIES.orange],
  ['form', 'Form', SERIES.teal],
] as const;

const METHOD = [
  'Each activity gets a load: its hours, times its intensity squared, times 100. An hour as hard as you can hold it is about 100.',
  'Intensity comes from the effort that you noted. Without one, it is your average heart rate against 90 % of your maximum. With neither, Fieldday assumes an easy 0.7.',
  `Fitness is your daily load averaged over about ${FITNESS_DAYS} days, with recent days counting most. Fatigue is the same over ${FATIGUE_DAYS} days.`,
  "Form is fitness minus fatigue: below zero you're building, and above it you're fresh. All three are estimates, and no medical advice.",
];

/** `span` reaches back far enough that its start no longer shows in the curves. */
export function Condition({ totals, span: { from, to } }: { totals: DayTotals[]; span: DaySpan }): ReactNode {
  const format = useFormat();
  const [cursor, setCursor] = useState<number>();
  const [isExplaining, setExplaining] = useState(false);
  const { days, curve, ...chart } = useMemo(() => {
    const [all, loads] = [daysOf({ from, to }), byDay(totals, 'load')];
    const curve = conditionOver(all.map((day) => loads.get(day) ?? 0)).slice(-SHOWN_DAYS);
    const lines = CURVES.map(([name, , color]) => ({
      color,
      values: curve.map((condition) => condition[name]),
    }));
    return {
      days: all.slice(-SHOWN_DAYS),
      curve,
      lines,
      positions: curve.map((_, index) => index),
      axis: axisOver([10, ...lines.flatMap(({ values }) => values)], { steps: 4 }),
    };
  }, [totals, from, to]);
  const shown = curve.at(cursor ?? -1);
  return (
    <Panel
      title="Fitness and form"
      action={
        <IconButton
          icon="information-outline"
          label="How this is worked out"
          color="quiet"
          onPress={() => setExplaining(true)}
        />
      }
    >
      <Figures>
        {CURVES.map(([name, label]) => (
          <Figure key={name} label={label} reading={format.number(Math.round(shown?.[name] ?? 0) || 0)} />
        ))}
      </Figures>
      <LineChart
        {...chart}
        label={`Fitness, fatigue and form over ${SHOWN_DAYS} days`}
        tick={format.number}
        marks={days.flatMap((day, index): [number, string][] =>
          day.endsWith('-01') ? [[index, spell(format.local(day), 'LLL')]] : [],
        )}
        cursor={cursor}
        onCursor={setCursor}
      />
      <Row wrap style={{ columnGap: 16 }}>
        {CURVES.map(([name, label, color]) => (
          <Key key={name} color={color} label={label} />
        ))}
        <Text variant="small" color="quiet">
          {format.day(format.local(days.at(cursor ?? -1) ?? to))}
        </Text>
      </Row>
      {isExplaining && (
        <Sheet title="How this is worked out" onClose={() => setExplaining(false)}>
          {METHOD.map((paragraph) => (
            <Text key={paragraph}>{paragraph}</Text>
          ))}
        </Sheet>
      )}
    </Panel>
  );
}
