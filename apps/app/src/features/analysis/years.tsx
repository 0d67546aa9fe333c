import { type Sport, sumOf, type YearTotals } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Column, Row } from '@/ui/layout';
import { counted, spoken, timeSpent } from '@/ui/measures';
import { Figure, Figures, Panel } from '@/ui/panels';
import { ProgressBar } from '@/ui/progress';
import { SPORT_LOOKS } from '@/ui/sports';
import { Text } from '@/ui/text';
import { SERIES } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

/** A whole history at a glance. The bars are distances, or times where there is none. */
export function Years({ years, sport }: { years: YearTotals[]; sport: Sport | null }): ReactNode {
  const format = useFormat();
  const allOf = (metric: keyof YearTotals): number => sumOf(years, (year) => year[metric]);
  const metric = allOf('distanceM') > 0 ? 'distanceM' : 'durationSec';
  const most = Math.max(1, ...years.map((year) => year[metric]));
  return (
    <Panel title="All time">
      <Figures>
        <Figure label="Activities" reading={format.number(allOf('count'))} />
        {metric === 'distanceM' && (
          <Figure label="In all" reading={format.length(allOf('distanceM'), sport)} />
        )}
        <Figure label="Hours" reading={format.number(allOf('durationSec') / 3600)} />
      </Figures>
      {years.map((totals) => (
        <Column key={totals.year} gap="xs">
          <Row>
            <Text variant="strong">{totals.year}</Text>
            <Column fill>
              <Text variant="small" color="quiet">
                {counted(totals.count, 'activity', 'activities')} · {timeSpent(totals.durationSec)}
              </Text>
            </Column>
            {metric === 'distanceM' && (
              <Text variant="smallStrong">{spoken(format.length(totals.distanceM, sport))}</Text>
            )}
          </Row>
          <ProgressBar
            label={`${totals.year} against the best year`}
            share={totals[metric] / most}
            color={sport ? SPORT_LOOKS[sport][1] : SERIES.blue}
          />
        </Column>
      ))}
    </Panel>
  );
}
