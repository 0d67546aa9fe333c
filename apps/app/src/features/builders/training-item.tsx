import { contract, type Measure } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { z } from 'zod';
import { Letter, MEASURES, METRES, SECONDS } from '@/features/exercises';
import { IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FieldGrid, NumberField } from '@/ui/form-fields';
import type { FormOf } from '@/ui/form-frames';
import { Card, Column, Row } from '@/ui/layout';
import { Text } from '@/ui/text';
import { useTextScale } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

const { body } = contract.library.addTraining;

export const trainingSchema = body.extend({
  items: z
    .array(
      body.shape.items.element.safeExtend({
        name: z.string(),
        measure: z.enum(['reps', 'time', 'distance']),
      }),
    )
    .min(1, 'Add an exercise.')
    .max(50),
});

/** What an item starts with, and loses when it is counted another way. */
export const USUAL: Record<
  Measure,
  Record<'reps' | 'repsMax' | 'durationSec' | 'distanceM', number | null>
> = {
  reps: { reps: 10, repsMax: null, durationSec: null, distanceM: null },
  time: { reps: null, repsMax: null, durationSec: 30, distanceM: null },
  distance: { reps: null, repsMax: null, durationSec: null, distanceM: 400 },
};

interface Props {
  form: FormOf<typeof trainingSchema>;
  index: number;
  letter: string | undefined;
  superset: boolean;
  isLast: boolean;
  onMove(to: number): void;
  onRemove(): void;
}

export function TrainingItemCard({
  form,
  index,
  letter,
  superset,
  isLast,
  onMove,
  onRemove,
}: Props): ReactNode {
  const { weight } = useFormat().units;
  const at = `items.${index}` as const;
  const { name, measure: first, note } = form.getValues(at);
  const [[measure, setMeasure], [hasNote, setHasNote]] = [useState(first), useState(Boolean(note))];
  const whole = { form, decimals: 0 };
  function count(way: Measure): void {
    setMeasure(way);
    form.setValue(at, { ...form.getValues(at), ...USUAL[way], measure: way }, { shouldDirty: true });
  }
  return (
    <Card
      role="group"
      aria-label={name}
      gap="m"
      style={{ padding: SPACE.l, paddingTop: SPACE.s, marginBottom: superset && !isLast ? 1 : SPACE.m }}
    >
      <Row wrap style={{ gap: 0, marginRight: -SPACE.s, justifyContent: 'flex-end' }}>
        <Row gap="m" style={{ flexGrow: 1, flexBasis: 170 * useTextScale(), maxWidth: '100%' }}>
          <Letter letter={letter} />
          <Text variant="strong">{name}</Text>
        </Row>
        <Row style={{ gap: 0 }}>
          {index > 0 && (
            <IconButton
              icon="arrow-up"
              color="quiet"
              label={`Move ${name} up`}
              onPress={() => onMove(index - 1)}
            />
          )}
          {!isLast && (
            <IconButton
              icon="arrow-down"
              color="quiet"
              label={`Move ${name} down`}
              onPress={() => onMove(index + 1)}
            />
          )}
          <IconButton icon="close" color="quiet" label={`Remove ${name}`} onPress={onRemove} />
        </Row>
      </Row>
      <FieldGrid narrow>
        <NumberField {...whole} name={`${at}.sets`} label={measure === 'reps' ? 'Sets' : 'Rounds'} />
        {measure === 'reps' && <NumberField {...whole} name={`${at}.reps`} label="Reps" />}
        {measure === 'reps' && <NumberField {...whole} name={`${at}.repsMax`} label="Up to" />}
        {measure === 'distance' && (
          <NumberField {...whole} name={`${at}.distanceM`} label="Distance" unit={METRES} />
        )}
        {measure !== 'reps' && (
          <NumberField
            {...whole}
            name={`${at}.durationSec`}
            label={measure === 'time' ? 'Work' : 'In'}
            unit={SECONDS}
          />
        )}
        <NumberField form={form} name={`${at}.loadKg`} label="Load" unit={weight} />
        <NumberField form={form} name={`${at}.effort`} label="Effort" placeholder="1–10" decimals={1} />
        <NumberField {...whole} name={`${at}.restSec`} label="Rest" unit={SECONDS} />
      </FieldGrid>
      {hasNote && <TextField form={form} name={`${at}.note`} label="Note" placeholder="Three seconds down" />}
      <Row wrap style={{ columnGap: SPACE.l }}>
        <Column style={{ flexGrow: 1, maxWidth: 300 }}>
          <Segments label="Counted in" options={MEASURES} value={measure} onChange={count} />
        </Column>
        {!hasNote && (
          <IconButton
            icon="comment-outline"
            color="quiet"
            label={`Add a note to ${name}`}
            onPress={() => setHasNote(true)}
          />
        )}
        {!isLast && (
          <Checkbox
            label="Superset with the next"
            checked={superset}
            onChange={(checked) => form.setValue(`${at}.superset`, checked, { shouldDirty: true })}
          />
        )}
      </Row>
    </Card>
  );
}
