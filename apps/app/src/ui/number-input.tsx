import { parseDecimal, roundTo } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { Input, type InputProps } from './field';
import { Column, Row } from './layout';
import type { Unit } from './measures';
import { Text } from './text';
import { useTextScale } from './theme';
import { SPACE } from './tokens';
import { useFormat } from './use-format';

/** Null while empty, and NaN while what is typed is no number. */
type Typed = number | null;

export interface NumberInputProps extends Omit<InputProps, 'value' | 'onChange'> {
  value: Typed | undefined;
  onChange(value: Typed): void;
  /** What the person types in. The value is in metres, kilograms or cents, and stays exact until it is retyped. */
  unit?: Unit | undefined;
  decimals?: number;
  /** Three digits after a mark are always thousands, as they are in a price. */
  grouped?: boolean;
}

export function NumberInput({
  value = null,
  onChange,
  unit,
  decimals = unit?.decimals ?? 2,
  grouped,
  style,
  ...input
}: NumberInputProps): ReactNode {
  const { decimalMark } = useFormat();
  const scale = useTextScale();
  const size = unit?.size ?? 1;
  const [typed, setTyped] = useState<{ text: string; value: Typed; size: number }>();
  const written =
    value === null || Number.isNaN(value)
      ? ''
      : String(roundTo(value / size, decimals)).replace('.', decimalMark);

  function read(text: string): Typed {
    if (text.trim() === '') return null;
    // In "1,500" the mark sets thousands apart only where three decimals make no sense.
    const mark = text.includes(',') ? ',' : '.';
    const isGrouped = grouped || decimals === 0;
    const number = parseDecimal(
      text,
      isGrouped ? (mark === ',' ? '.' : ',') : mark === decimalMark ? mark : undefined,
    );
    return typeof number === 'number' ? roundTo(number * size, 6) : Number.NaN;
  }
  return (
    <Column style={{ justifyContent: 'center' }}>
      <Input
        {...input}
        inputMode={decimals === 0 ? 'numeric' : 'decimal'}
        value={typed && Object.is(typed.value, value) && typed.size === size ? typed.text : written}
        onChangeText={(text) => {
          setTyped({ text, value: read(text), size });
          onChange(read(text));
        }}
        style={[
          { minWidth: 0, width: '100%' },
          unit && { paddingRight: SPACE.l + 9 * scale * unit.name.length },
          style,
        ]}
      />
      <Text
        aria-hidden
        variant="small"
        color="quiet"
        style={{ position: 'absolute', right: SPACE.m, pointerEvents: 'none' }}
      >
        {unit?.name}
      </Text>
    </Column>
  );
}

const PARTS = [
  ['hours', 'h', 3600],
  ['minutes', 'min', 60],
  ['seconds', 's', 1],
] as const;

/** Any part may overflow: 90 minutes is an hour and a half. */
export function DurationInput({
  label,
  value,
  onChange,
  invalid,
}: Pick<NumberInputProps, 'label' | 'value' | 'onChange' | 'invalid'>): ReactNode {
  const [parts, setParts] = useState<Typed[]>(() =>
    PARTS.map(
      ([, , size]) => Math.floor((size === 3600 ? (value ?? 0) : (value ?? 0) % (size * 60)) / size) || null,
    ),
  );
  function change(index: number, part: Typed): void {
    const changed = parts.map((other, at) => (at === index ? part : other));
    setParts(changed);
    onChange(
      changed.every((other) => other === null)
        ? null
        : PARTS.reduce((sum, [, , size], at) => sum + (changed[at] ?? 0) * size, 0),
    );
  }
  return (
    <Row>
      {PARTS.map(([part, name], index) => (
        <Column key={part} fill>
          <NumberInput
            label={`${label}, ${part}`}
            unit={{ name, size: 1 }}
            decimals={0}
            placeholder="0"
            invalid={invalid}
            value={parts[index]}
            onChange={(typed) => change(index, typed)}
          />
        </Column>
      ))}
    </Row>
  );
}
