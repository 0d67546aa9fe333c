import type { ReactNode } from 'react';
import { KeyboardAvoidingView, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Overlay } from '@/platform/overlay';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { themed, useWide } from './theme';
import { ToastHost } from './toast';
import { RADIUS, SPACE } from './tokens';

interface SheetProps {
  title: string;
  onClose(): void;
  /** Takes the full height and leaves scrolling to its content, for a list or a map. */
  tall?: boolean;
  /** For one that may open while another is open, and is not part of it. */
  topmost?: boolean;
  footer?: ReactNode;
  children: ReactNode;
}

/** Open while it is mounted: from the bottom on a phone, in the middle on a wide screen. */
export function Sheet({ title, onClose, tall, topmost, footer, children }: SheetProps): ReactNode {
  const styles = useStyles();
  const wide = useWide();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <Overlay label={title} onClose={onClose} topmost={topmost}>
      <KeyboardAvoidingView
        behavior="padding"
        keyboardVerticalOffset={-bottom}
        style={[styles.scrim, wide && styles.centred, { paddingTop: top + SPACE.xl }]}
      >
        <Pressable aria-hidden focusable={false} onPress={onClose} style={StyleSheet.absoluteFill} />
        <View style={[styles.sheet, wide && styles.raised, tall && styles.tall, { paddingBottom: bottom }]}>
          <Row style={styles.header}>
            <Column fill style={{ paddingVertical: SPACE.m }}>
              <Text variant="heading" numberOfLines={3} role="heading" aria-level={2}>
                {title}
              </Text>
            </Column>
            <IconButton icon="close" label="Close" onPress={onClose} />
          </Row>
          {tall ? (
            <Column fill>{children}</Column>
          ) : (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          )}
          {footer && <View style={styles.footer}>{footer}</View>}
        </View>
      </KeyboardAvoidingView>
      {/* Below, it would cover a short sheet's fields and buttons. */}
      <ToastHost atTop={!tall && !wide} />
    </Overlay>
  );
}

const useStyles = themed((colors) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', alignItems: 'center', backgroundColor: colors.scrim },
  centred: { justifyContent: 'center' },
  raised: { marginBottom: SPACE.xl },
  sheet: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderRadius: RADIUS,
    borderTopWidth: 3,
    borderColor: colors.amber,
    backgroundColor: colors.surface,
    overflow: 'hidden',
  },
  tall: { flex: 1, maxHeight: 820 },
  header: { minHeight: 56, paddingLeft: SPACE.l, paddingRight: 6 },
  content: { padding: SPACE.l, paddingTop: SPACE.xs, gap: SPACE.l },
  footer: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    gap: SPACE.s,
    borderTopWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
}));
