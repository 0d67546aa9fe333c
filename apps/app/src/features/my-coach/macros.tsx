import { type DietTargets, MACROS, type Macro, sumOf } from '@fieldday/core';
import type { ReactNode } from 'react';
import type { Format } from '@/ui/format';
import { Column, Row } from '@/ui/layout';
import { ProgressBar } from '@/ui/progress';
import { Text } from '@/ui/text';
import { SERIES } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

type Amounts = Partial<Record<Macro, number | null | undefined>>;

export const MACRO_LOOKS: Record<Macro, { name: string; unit: string; color: string }> = {
  kcal: { name: 'Energy', unit: 'kcal', color: SERIES.slate },
  proteinG: { name: 'Protein', unit: 'g', color: SERIES.blue },
  carbsG: { name: 'Carbs', unit: 'g', color: SERIES.orange },
  fatG: { name: 'Fat', unit: 'g', color: SERIES.teal },
};

export const describeMacros = (format: Format, meal: Amounts): string =>
  MACROS.filter((macro) => meal[macro])
    .map(
      (macro) =>
        `${format.number(meal[macro] ?? 0)} ${macro === 'kcal' ? 'kcal' : `g ${MACRO_LOOKS[macro].name.toLowerCase()}`}`,
    )
    .join(' · ');

/** What these meals add up to, against the day's targets. */
export function MacroTotals({
  meals,
  targets,
}: {
  meals: Amounts[];
  targets: Amounts | DietTargets;
}): ReactNode {
  const { number } = useFormat();
  return (
    <Row wrap gap="l">
      {MACROS.map((macro) => {
        const { name, unit, color } = MACRO_LOOKS[macro];
        const [total, target] = [sumOf(meals, (meal) => meal[macro] || 0), targets[macro]];
        return (
          <Column key={macro} gap="xs" style={{ flexGrow: 1, flexBasis: '40%' }}>
            <Text variant="label" color="quiet">
              {name}
            </Text>
            <Text variant="smallStrong" color={target && total > 1.05 * target ? 'danger' : 'text'}>
              {number(total)}
              {target ? ` of ${number(target)}` : ''} {unit}
            </Text>
            <ProgressBar label={name} share={target ? total / target : 0} color={color} height={6} />
          </Column>
        );
      })}
    </Row>
  );
}
