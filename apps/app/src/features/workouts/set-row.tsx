import { type LoggedSet, loggedSet, type Measure } from '@fieldday/core';
import type { ReactNode } from 'react';
import { METRES, SECONDS } from '@/features/exercises';
import { IconButton } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { NumberInput } from '@/ui/number-input';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { TickMark } from '@/ui/tick-row';
import { TARGET } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import type { DraftSet } from './draft';

type Figure = 'reps' | 'loadKg' | 'durationSec' | 'distanceM';

const COLUMNS: Record<Measure, Figure[]> = {
  reps: ['loadKg', 'reps'],
  time: ['loadKg', 'durationSec'],
  distance: ['distanceM', 'durationSec'],
};
const NAMES: Record<Figure, string> = {
  reps: 'reps',
  loadKg: 'load',
  durationSec: 'time',
  distanceM: 'distance',
};
const BUTTON = { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' } as const;

interface Props {
  /** Such as "Plank, set 2". */
  label: string;
  number: number;
  set: DraftSet;
  measure: Measure;
  onChange(changes: Partial<LoggedSet>): void;
  onTick(): void;
  /** Runs a timed set's clock. */
  onStart?: (() => void) | undefined;
}

export function SetRow({ label, number, set, measure, onChange, onTick, onStart }: Props): ReactNode {
  const units = {
    reps: { name: 'reps', size: 1 },
    loadKg: useFormat().units.weight,
    durationSec: SECONDS,
    distanceM: METRES,
  };
  const figures: Figure[] =
    measure === 'distance' && set.loadKg !== undefined ? ['loadKg', ...COLUMNS.distance] : COLUMNS[measure];
  return (
    <Row gap="xs">
      <Tap
        role="checkbox"
        aria-checked={set.warmUp === true}
        aria-label={`${label} is a warm-up`}
        onPress={() => onChange({ warmUp: !set.warmUp })}
        style={[BUTTON, { marginLeft: -6 }]}
      >
        <Text variant="smallStrong" color={set.warmUp ? 'accent' : 'quiet'}>
          {set.warmUp ? 'W' : number}
        </Text>
      </Tap>
      {figures.map((figure) => (
        <Column key={figure} fill>
          <NumberInput
            label={`${label}, ${NAMES[figure]}`}
            unit={units[figure]}
            decimals={figure === 'loadKg' ? 2 : 0}
            value={set[figure]}
            invalid={!loggedSet.shape[figure].safeParse(set[figure]).success}
            selectTextOnFocus
            onChange={(value) => onChange({ [figure]: value })}
          />
        </Column>
      ))}
      {measure === 'time' && onStart && (
        <IconButton
          icon="play"
          label={`Start ${label}`}
          color={set.done ? 'rule' : 'text'}
          onPress={onStart}
        />
      )}
      <Tap
        role="checkbox"
        aria-checked={set.done}
        aria-label={`${label} done`}
        onPress={onTick}
        style={BUTTON}
      >
        <TickMark checked={set.done} />
      </Tap>
    </Row>
  );
}
