import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { AboveKeyboard } from './above-keyboard';
import { IconButton } from './button';
import { Column, Row } from './layout';
import { Text } from './text';
import { themed, useWide } from './theme';
import { READING, SPACE, TABLE } from './tokens';

const PANE_WIDTH = 440;

interface ScreenProps {
  title: string;
  /** A tab has no way back, and the tab bar keeps clear of the home bar for it. */
  tab?: boolean;
  actions?: ReactNode;
  /** What stands beside it on a wide screen. */
  beside?: ReactNode;
  children: ReactNode;
}

export function Screen({ title, tab, actions, beside, children }: ScreenProps): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom, left, right } = useSafeAreaInsets();
  const split = useWide() && beside !== undefined;
  return (
    <View role="main" style={styles.panes}>
      <AboveKeyboard
        spare={tab ? 0 : bottom}
        style={[split ? styles.pane : styles.whole, { paddingLeft: left, paddingRight: right }]}
      >
        <Row gap="xs" style={[styles.header, tab && styles.tabHeader]}>
          {!tab && navigation.canGoBack() && (
            <IconButton icon="arrow-left" label="Back" color="onBoard" onPress={() => navigation.goBack()} />
          )}
          <Column fill style={!actions && { paddingRight: SPACE.s }}>
            <Text
              variant={tab ? 'title' : 'heading'}
              color="onBoard"
              numberOfLines={1}
              role="heading"
              aria-level={1}
            >
              {title}
            </Text>
          </Column>
          {actions}
        </Row>
        <Column fill style={!tab && { paddingBottom: bottom }}>
          {children}
        </Column>
      </AboveKeyboard>
      {split && (
        <AboveKeyboard spare={tab ? 0 : bottom} style={styles.whole}>
          <Column fill style={!tab && { paddingBottom: bottom }}>
            {beside}
          </Column>
        </AboveKeyboard>
      )}
    </View>
  );
}

/** What stands beside a screen, when it has a title of its own. */
export function Pane({
  title,
  actions,
  children,
}: Pick<ScreenProps, 'title' | 'actions' | 'children'>): ReactNode {
  const styles = useStyles();
  return (
    <>
      <Row style={[styles.header, styles.paneHeader]}>
        <Column fill>
          <Text variant="heading" color="onBoard" numberOfLines={1} role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
        {actions}
      </Row>
      {children}
    </>
  );
}

/** A list with its detail beside it where there is room, beneath a header that spans both. */
export function Beside({ detail, children }: { detail: ReactNode; children: ReactNode }): ReactNode {
  const styles = useStyles();
  const split = useWide();
  return (
    <View style={styles.panes}>
      <View style={split ? styles.pane : styles.whole}>{children}</View>
      {split && <Column fill>{detail}</Column>}
    </View>
  );
}

export const Reading = ({ children }: { children: ReactNode }): ReactNode => (
  <View style={READING}>{children}</View>
);

/** Scrolling content at a width that reads well. `flush` is for rows that bring their own padding. */
export function Body({
  flush,
  wide,
  prose,
  children,
}: {
  flush?: boolean;
  /** It holds no control, so it takes the focus itself, for scrolling by keyboard. */
  prose?: boolean;
  wide?: boolean | undefined;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  return (
    <ScrollView
      tabIndex={prose ? 0 : undefined}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[wide ? TABLE : styles.reading, !flush && styles.padded]}
    >
      {children}
    </ScrollView>
  );
}

/** The screen's main action, within reach of the thumb. */
export function Footer({ full, children }: { full?: boolean; children: ReactNode }): ReactNode {
  const styles = useStyles();
  return (
    <View style={styles.footer}>
      <View style={[!full && styles.reading, styles.actions]}>{children}</View>
    </View>
  );
}

const useStyles = themed((colors) => ({
  panes: { flex: 1, flexDirection: 'row', backgroundColor: colors.ground },
  whole: { flex: 1 },
  pane: { width: PANE_WIDTH, borderRightWidth: 1, borderColor: colors.rule },
  header: { minHeight: 56, paddingHorizontal: 6, backgroundColor: colors.board },
  tabHeader: { paddingLeft: SPACE.l },
  reading: READING,
  paneHeader: { paddingLeft: SPACE.l },
  padded: { padding: SPACE.l, paddingVertical: SPACE.xl, gap: SPACE.xl },
  footer: { borderTopWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  actions: { paddingHorizontal: SPACE.l, paddingVertical: SPACE.m, gap: SPACE.s },
}));
