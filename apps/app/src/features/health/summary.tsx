import { addDays, contract, type DaySpan, periodOf, sumOf } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { Segments } from '@/ui/choices';
import { Column } from '@/ui/layout';
import { Figure, Figures } from '@/ui/panels';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { useHealth } from './sync';

const RANGES = { today: 'Today', week: 'This week', month: 'This month' };

/** Steps, distance and calories: the health store's where it has a day, and otherwise the activities'. */
export function HealthSummary(): ReactNode {
  const format = useFormat();
  const [range, setRange] = useState<keyof typeof RANGES>('week');
  const [today, { firstWeekday }] = [format.today(), format.region];
  const month = periodOf('month', today, firstWeekday);
  const synced = useRead(
    contract.analysis.summaries,
    { query: { from: addDays(month.from, -6), to: month.to } },
    KEPT,
  ).data?.items;
  const local = useHealth(({ days }) => days);
  const { from, to }: DaySpan =
    range === 'today' ? { from: today, to: today } : periodOf(range, today, firstWeekday);
  const byDay = new Map([...(synced ?? []), ...(local ?? [])].map((totals) => [totals.day, totals]));
  const days = [...byDay.values()].filter(({ day }) => day >= from && day <= to);
  const isKnown = Boolean(synced ?? local);
  const distanceM = sumOf(days, (day) => day.distanceM);
  // Many files hold neither, and nobody runs ten kilometres in no steps.
  function measured(name: 'steps' | 'calories'): string {
    const sum = sumOf(days, (day) => day[name]);
    return isKnown && (sum > 0 || distanceM === 0) ? format.number(sum) : '–';
  }
  return (
    <Column
      gap="m"
      role="group"
      aria-label="Summary"
      style={{ padding: SPACE.l, backgroundColor: useColors().surface }}
    >
      <Segments label="Summary of" options={RANGES} value={range} onChange={setRange} />
      <Figures>
        <Figure label="Steps" reading={measured('steps')} />
        <Figure label="Distance" reading={isKnown ? format.length(distanceM) : '–'} />
        <Figure label="Calories" reading={measured('calories')} />
      </Figures>
    </Column>
  );
}
