import {
  contract,
  type DaySpan,
  type DayTotals,
  type Period,
  periodOf,
  SPORT_NAMES,
  type Sport,
  weekdayOf,
} from '@fieldday/core';
import { keepPreviousData } from '@tanstack/react-query';
import { type ReactNode, useState } from 'react';
import { useRead } from '@/data/reads';
import { PeriodPager, weekdayName } from '@/ui/calendar';
import { BarChart } from '@/ui/charts/bar-chart';
import { Key } from '@/ui/charts/frame';
import { Segments } from '@/ui/choices';
import { type Format, spell } from '@/ui/format';
import { Row } from '@/ui/layout';
import { type Reading, spoken, timeSpent } from '@/ui/measures';
import { Figure, Figures, Panel } from '@/ui/panels';
import { SPORT_LOOKS } from '@/ui/sports';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';
import { bucketsOf, comparable, type Metric, sportsIn, total, within } from './buckets';

const METRICS: Record<Metric, string> = {
  distanceM: 'Distance',
  durationSec: 'Time',
  ascentM: 'Ascent',
  count: 'Sessions',
};

function readingOf(format: Format, metric: Metric, value: number, sport: Sport | null): Reading {
  if (metric === 'distanceM') return format.length(value, sport);
  if (metric === 'ascentM') return format.height(value);
  return { value: metric === 'count' ? format.number(value) : timeSpent(value), unit: '' };
}

function markOf(format: Format, period: Period, { from }: DaySpan, index: number): string | undefined {
  if (period === 'year') return spell(format.local(from), 'LLL').slice(0, 1);
  return period === 'week' ? weekdayName(weekdayOf(from)) : index % 7 === 0 ? String(index + 1) : undefined;
}

interface ChartProps {
  period: Period;
  metric: Metric;
  sport: Sport | null;
  current: DaySpan;
  before: DaySpan;
  totals: DayTotals[];
}

function Comparison({ period, metric, sport, current, before, totals }: ChartProps): ReactNode {
  const format = useFormat();
  const { edge } = useColors();
  const [cursor, setCursor] = useState<number>();
  const [buckets, earlier] = [bucketsOf(period, current), bucketsOf(period, before)];
  const sports = sportsIn(within(totals, current));
  const unit = {
    distanceM: format.lengthUnit(sport),
    ascentM: format.units.height,
    durationSec: { name: 'h', size: 3600 },
    count: { name: '', size: 1 },
  }[metric];
  const sum = (span: DaySpan | undefined, only?: Sport): number =>
    span
      ? total(
          within(totals, span).filter((day) => !only || day.sport === only),
          metric,
        )
      : 0;
  const read = (value: number): Reading => readingOf(format, metric, value, sport);

  const pointed = buckets[cursor ?? -1];
  const fair = comparable(before, current, format.today());
  const [now, then] = pointed ? [sum(pointed), sum(earlier[cursor ?? -1])] : [sum(current), sum(fair)];
  const label =
    pointed &&
    (period === 'year' ? format.period('month', pointed) : format.date(format.local(pointed.from)));
  return (
    <>
      <Figures>
        <Figure label={label ?? METRICS[metric]} reading={read(now)} />
        <Figure
          label={!pointed && fair.to < before.to ? `By now a ${period} before` : `A ${period} before`}
          reading={read(then)}
        />
      </Figures>
      <BarChart
        label={`${METRICS[metric]}: ${spoken(read(sum(current)))}, against ${spoken(read(sum(before)))} in the ${period} before`}
        bars={buckets.map((bucket, index) => ({
          key: bucket.from,
          mark: markOf(format, period, bucket, index),
          parts: sports.map((one) => ({ color: SPORT_LOOKS[one][1], value: sum(bucket, one) / unit.size })),
          before: sum(earlier[index]) / unit.size,
        }))}
        atLeast={metric === 'durationSec' ? 1 : 3}
        tick={(value) => (value === 0 ? unit.name || '0' : format.number(value, 1))}
        cursor={cursor}
        onCursor={setCursor}
      />
      <Row wrap style={{ columnGap: 16 }}>
        {sports
          .filter((one) => sum(current, one) > 0)
          .map((one) => (
            <Key
              key={one}
              color={SPORT_LOOKS[one][1]}
              label={`${SPORT_NAMES[one]} ${spoken(read(sum(current, one)))}`}
            />
          ))}
        <Key color={`${edge}66`} label={`The ${period} before`} />
      </Row>
      {sports.length === 0 && <Text color="quiet">Nothing in this {period}.</Text>}
    </>
  );
}

/** Distance, time, ascent or sessions by week, month or year, against the one before. */
export function Volume({ userId, sport }: { userId: string | undefined; sport: Sport | null }): ReactNode {
  const format = useFormat();
  const [[period, setPeriod], [day, setDay], [chosen, setMetric]] = [
    useState<Period>('week'),
    useState(format.today),
    useState<Metric>(),
  ];
  const [before, current] = [-1, 0].map((shift) =>
    periodOf(period, day, format.region.firstWeekday, shift),
  ) as [DaySpan, DaySpan];
  const query = useRead(
    contract.analysis.totals,
    { query: { userId, from: before.from, to: current.to } },
    { placeholderData: keepPreviousData },
  );
  const totals = query.data?.items.filter((day) => !sport || day.sport === sport) ?? [];
  const metric =
    chosen ?? (totals.length > 0 && total(totals, 'distanceM') === 0 ? 'durationSec' : 'distanceM');
  return (
    <Panel title="Training">
      <Segments
        label="Period"
        options={{ week: 'Week', month: 'Month', year: 'Year' }}
        value={period}
        onChange={setPeriod}
      />
      <PeriodPager period={period} day={day} onChange={setDay} />
      <Loaded query={query}>
        {() => (
          <Comparison
            key={current.from + period}
            {...{ period, metric, sport, current, before }}
            totals={totals}
          />
        )}
      </Loaded>
      <Segments label="Measure" options={METRICS} value={metric} onChange={setMetric} />
    </Panel>
  );
}
