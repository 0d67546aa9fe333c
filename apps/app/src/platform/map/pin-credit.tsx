import type { ReactNode } from 'react';
import { StyleSheet, Text } from 'react-native';
import { COLORS, FONTS, RADIUS, SPACE } from '@/ui/tokens';
import { PALETTES } from './bundled/palette';
import type { MapViewProps } from './types';

/** It sits above the scale and the map's own credit, or Apple's logo. */
export function PinCredit({
  credit,
  scheme,
  inset,
}: Pick<MapViewProps, 'credit' | 'scheme' | 'inset'>): ReactNode {
  if (!credit) return null;
  const look = { color: COLORS[scheme].quiet, backgroundColor: PALETTES[scheme].land };
  return (
    <Text
      allowFontScaling={false}
      numberOfLines={2}
      style={[styles.plate, look, { bottom: inset?.bottom ?? 0 }]}
    >
      {credit}
    </Text>
  );
}

const styles = StyleSheet.create({
  plate: {
    position: 'absolute',
    left: SPACE.s,
    maxWidth: '70%',
    marginBottom: SPACE.xxl + SPACE.xs,
    paddingHorizontal: SPACE.xs,
    paddingVertical: 3,
    borderRadius: RADIUS,
    fontFamily: FONTS.regular,
    fontSize: 10,
    lineHeight: 12,
    pointerEvents: 'none',
  },
});
