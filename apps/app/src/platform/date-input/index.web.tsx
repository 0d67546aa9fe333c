import type { ReactNode } from 'react';
import { useColors, useScheme } from '@/ui/theme';
import { RADIUS, SPACE, TYPE } from '@/ui/tokens';
import type { DateInputProps } from './types';

export function DateInput({ mode, value, onChange, label, invalid }: DateInputProps): ReactNode {
  const colors = useColors();
  return (
    <input
      type={mode}
      value={value}
      aria-label={label}
      aria-invalid={invalid}
      onChange={(change) => onChange(change.target.value)}
      style={{
        boxSizing: 'border-box',
        width: '100%',
        height: 48,
        padding: `0 ${SPACE.m}px`,
        fontFamily: TYPE.body.fontFamily,
        fontSize: TYPE.body.fontSize,
        color: colors.text,
        background: colors.surface,
        border: `1px solid ${invalid ? colors.danger : colors.edge}`,
        borderRadius: RADIUS,
        colorScheme: useScheme(),
      }}
    />
  );
}
