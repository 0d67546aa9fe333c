import type { GearHistory } from '@fieldday/core';
import type { ReactNode } from 'react';
import { Column } from '@/ui/layout';
import { counted, spoken } from '@/ui/measures';
import { Figure, Figures } from '@/ui/panels';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';

function ageOf(months: number): { value: string; unit: string } {
  if (months === 0) return { value: '<1', unit: 'month' };
  if (months < 24) return { value: String(months), unit: months === 1 ? 'month' : 'months' };
  return { value: String(Math.floor(months / 12)), unit: 'years' };
}

/** A piece of gear's distance and age, with what was recorded set apart from what its owners say. */
export function HistoryFigures({ history }: { history: GearHistory }): ReactNode {
  const format = useFormat();
  const { good } = useColors();
  const { recordedM, declaredM, ageMonths, recordedMonths, owners } = history;
  const { name: unit, size } = format.units.length;
  const length = (metres: number): { value: string; unit: string } => ({
    value: format.number(metres / size),
    unit,
  });
  const totalM = recordedM + declaredM;
  return (
    <Column gap="s">
      <Figures>
        <Figure label="Recorded" reading={length(recordedM)} note="GPS or watch" />
        <Figure label="Self-declared" reading={length(declaredM)} note="Typed in" />
        <Figure
          label="Age"
          reading={ageOf(ageMonths)}
          note={recordedMonths > 0 && recordedMonths === ageMonths ? 'Recorded' : 'Self-declared'}
        />
      </Figures>
      {totalM > 0 && (
        <ProgressBar label="Share of the distance that is recorded" share={recordedM / totalM} color={good} />
      )}
      <Text variant="smallStrong">
        {spoken(length(totalM))} in all · {counted(owners, 'owner')}
        {recordedMonths > 0 && ` · recorded for ${spoken(ageOf(recordedMonths))}`}
      </Text>
    </Column>
  );
}
