import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, FONTS, RADIUS, type Scheme, SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { PALETTES } from './bundled/palette';
import type { Camera } from './camera';
import { scaleBar } from './scale';

interface MapFooterProps {
  camera: Camera;
  scheme: Scheme;
  bottom: number;
  /** A hosted style brings its own credit, which its map library shows. */
  isBundled: boolean;
}

export function MapFooter({ camera, scheme, bottom, isBundled }: MapFooterProps): ReactElement {
  const { label, width } = scaleBar(camera, useFormat().region.miles);
  const color = COLORS[scheme].quiet;
  const backgroundColor = PALETTES[scheme].land;
  return (
    <View style={[styles.footer, { bottom }]}>
      <View
        accessible
        role="img"
        aria-label={`Map scale, ${label}`}
        testID="map-scale"
        style={[styles.plate, { backgroundColor }]}
      >
        <Text allowFontScaling={false} style={[styles.distance, { color }]}>
          {label}
        </Text>
        <View style={[styles.bar, { width, borderColor: color }]} />
      </View>
      {isBundled && (
        <Text
          allowFontScaling={false}
          testID="map-credit"
          style={[styles.plate, styles.credit, { color, backgroundColor }]}
        >
          GeoNames (CC BY 4.0) · Natural Earth
        </Text>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  footer: {
    position: 'absolute',
    left: 0,
    right: 0,
    paddingHorizontal: SPACE.s,
    paddingBottom: SPACE.s,
    flexDirection: 'row',
    alignItems: 'flex-end',
    justifyContent: 'space-between',
    pointerEvents: 'none',
  },
  plate: { paddingHorizontal: SPACE.xs, paddingVertical: 3, borderRadius: RADIUS },
  distance: {
    fontFamily: FONTS.semibold,
    fontSize: 12,
    lineHeight: 14,
    paddingLeft: SPACE.xs,
    marginBottom: -3,
  },
  bar: { height: 5, borderWidth: 1, borderTopWidth: 0 },
  credit: { fontFamily: FONTS.regular, fontSize: 10, lineHeight: 12 },
});
