import { addDays, type Day, daysBetween } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import type { Reading } from '../measures';
import { Figure, Figures } from '../panels';
import { SERIES } from '../tokens';
import { useFormat } from '../use-format';
import { axisOver } from './axes';
import { LineChart } from './line-chart';

interface Props {
  label: string;
  /** Oldest first, in the unit that is shown. */
  points: { day: Day; value: number }[];
  unit: string;
}

/** One figure over time, with its latest value and how far that is from the first. */
export function TrendChart({ label, points, unit }: Props): ReactNode {
  const format = useFormat();
  const [cursor, setCursor] = useState<number>();
  const [first, shown] = [points[0], points.at(cursor ?? -1)];
  if (!first || !shown) return null;
  const values = points.map(({ value }) => value);
  const positions = points.map(({ day }) => daysBetween(first.day, day));
  const days = positions.at(-1) ?? 0;
  const read = (value: number, sign = ''): Reading => ({ value: sign + format.number(value, 2), unit });
  const change = shown.value - first.value;
  return (
    <>
      <Figures>
        <Figure label={format.day(format.local(shown.day))} reading={read(shown.value)} />
        {days > 0 && (
          <Figure
            label={`Since ${format.date(format.local(first.day))}`}
            reading={read(change, change > 0 ? '+' : '')}
          />
        )}
      </Figures>
      {days > 0 && (
        <LineChart
          label={label}
          positions={positions}
          lines={[{ color: SERIES.violet, values }]}
          axis={axisOver(values)}
          tick={(value) => format.number(value, 1)}
          marks={[...new Set([0.1, 0.5, 0.9].map((share) => Math.round(share * days)))].map((day) => [
            day,
            format.shortDate(addDays(first.day, day)),
          ])}
          cursor={cursor}
          onCursor={setCursor}
          height={112}
        />
      )}
    </>
  );
}
