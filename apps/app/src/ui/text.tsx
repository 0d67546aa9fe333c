import type { ReactNode } from 'react';
import { Text as NativeText, StyleSheet, type TextProps } from 'react-native';
import { useColors } from './theme';
import { type Colors, MAX_SCALE, TYPE } from './tokens';

interface Props extends TextProps {
  variant?: keyof typeof TYPE;
  color?: keyof Colors;
  center?: boolean;
}

const styles = StyleSheet.create({
  ...TYPE,
  // Without the two widths, a browser lets a long word run out of its box.
  base: { flexShrink: 1, minWidth: 0, maxWidth: '100%', fontVariant: ['tabular-nums'] },
  center: { textAlign: 'center' },
});

export function Text({ variant = 'body', color = 'text', center, style, ...props }: Props): ReactNode {
  return (
    <NativeText
      maxFontSizeMultiplier={MAX_SCALE[variant]}
      {...props}
      style={[styles.base, styles[variant], center && styles.center, { color: useColors()[color] }, style]}
    />
  );
}
