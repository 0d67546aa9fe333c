import { type CheckIn, MEASUREMENTS } from '@fieldday/core';
import type { ReactNode } from 'react';
import type { Format } from '@/ui/format';
import { Gallery } from '@/ui/gallery';
import { Column, Row } from '@/ui/layout';
import type { Unit } from '@/ui/measures';
import { Tag } from '@/ui/notice';
import { Figure, Figures } from '@/ui/panels';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

export const FEELINGS = { 1: 'Rough', 2: 'Tired', 3: 'Okay', 4: 'Good', 5: 'Great' };
export const PARTS = { chest: 'Chest', waist: 'Waist', hips: 'Hips', arm: 'Arm', thigh: 'Thigh' };

export const tapeUnit = ({ region }: Format): Unit =>
  region.miles ? { name: 'in', size: 2.54 } : { name: 'cm', size: 1 };

/** `before` is the check-in before it, which its figures are compared with. */
export function CheckInCard({
  checkIn,
  before,
  children,
}: {
  checkIn: CheckIn;
  before: CheckIn | undefined;
  children?: ReactNode;
}): ReactNode {
  const format = useFormat();
  const colors = useColors();
  const { day, feeling, note, photos, reply } = checkIn;
  const figures: [string, number | null | undefined, number | null | undefined, Unit][] = [
    ['Weight', checkIn.weightKg, before?.weightKg, format.units.weight],
    ...MEASUREMENTS.map((part): (typeof figures)[number] => [
      PARTS[part],
      checkIn.measurements[part],
      before?.measurements[part],
      tapeUnit(format),
    ]),
  ];
  return (
    <Column
      role="article"
      gap="m"
      style={{
        padding: SPACE.l,
        borderBottomWidth: 1,
        borderColor: colors.rule,
        backgroundColor: colors.surface,
      }}
    >
      <Row style={{ justifyContent: 'space-between' }}>
        <Text variant="strong">{format.day(format.local(day))}</Text>
        <Tag
          tone={feeling > 3 ? 'good' : feeling < 3 ? 'danger' : 'info'}
          label={FEELINGS[feeling as keyof typeof FEELINGS]}
        />
      </Row>
      <Figures>
        {figures.map(([label, now, then, { name, size }]) =>
          now ? (
            <Figure
              key={label}
              label={label}
              reading={{ value: format.number(now / size, 1), unit: name }}
              note={
                then ? `${now > then ? '+' : ''}${format.number((now - then) / size, 1)} ${name}` : undefined
              }
            />
          ) : null,
        )}
      </Figures>
      {note ? <Text selectable>{note}</Text> : null}
      <Gallery media={photos} />
      {reply && (
        <Column style={{ paddingLeft: SPACE.m, borderLeftWidth: 3, borderColor: colors.edge }}>
          <Text variant="label" color="quiet">
            Coach's reply
          </Text>
          <Text selectable>{reply}</Text>
        </Column>
      )}
      {children}
    </Column>
  );
}
