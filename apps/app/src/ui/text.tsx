import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from './theme';
import { type Colors, TYPE } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Colors;
  center?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE,
  base: { flexShrink: 1, fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});

export function Text({ variant = 'body', color = 'text', center, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      {...props}
      style={[styles.base, styles[variant], center && styles.center, { color: useColors()[color] }, style]}
    />
  );
}
