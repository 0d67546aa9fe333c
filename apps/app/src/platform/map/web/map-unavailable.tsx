import type { ReactElement } from 'react';
import { StyleSheet, Text, View } from 'react-native';
import { COLORS, type Scheme, SPACE, TYPE } from '@/ui/tokens';

export function MapUnavailable({
  scheme,
  inset,
}: {
  scheme: Scheme;
  inset: { top: number; bottom: number };
}): ReactElement {
  const colors = COLORS[scheme];
  return (
    <View role="status" style={[styles.notice, inset]}>
      <Text style={[TYPE.strong, styles.line, { color: colors.text }]}>
        The map can’t be shown in this browser
      </Text>
      <Text style={[TYPE.small, styles.line, { color: colors.quiet }]}>
        Search and lists work without it.
      </Text>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: { position: 'absolute', left: SPACE.xl, right: SPACE.xl, justifyContent: 'center', gap: SPACE.xs },
  line: { textAlign: 'center' },
});
