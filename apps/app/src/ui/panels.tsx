import { Children, type ReactNode, useState } from 'react';
import { RefreshControl, ScrollView, View } from 'react-native';
import { Column, Row } from './layout';
import { type Reading, spoken } from './measures';
import { Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE, TABLE } from './tokens';
import { useWidth } from './use-width';

interface PanelProps {
  title: string;
  /** A control at the end of the title's line. */
  action?: ReactNode;
  /** For rows that bring their own padding. */
  flush?: boolean;
  children: ReactNode;
}

export function Panel({ title, action, flush, children }: PanelProps): ReactNode {
  const styles = useStyles();
  return (
    <View role="group" aria-label={title} style={styles.panel}>
      <Row style={styles.head}>
        <Column fill style={{ paddingVertical: SPACE.s }}>
          <Text variant="label" color="quiet" role="heading" aria-level={2}>
            {title}
          </Text>
        </Column>
        {action}
      </Row>
      <View style={flush ? styles.rows : styles.content}>{children}</View>
    </View>
  );
}

const TWO_COLUMNS_FROM = 840;

/** Scrolling panels: in one column, or alternately in two where there is room. `top` spans both, and `main` has the first to itself. */
export function Panels({
  top,
  main,
  onRefresh,
  children,
}: {
  top?: ReactNode;
  main?: ReactNode;
  onRefresh?(): Promise<unknown>;
  children?: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const [width, onLayout] = useWidth();
  const [refreshing, setRefreshing] = useState(false);
  const columns = width >= TWO_COLUMNS_FROM ? [0, 1] : [0];
  const panels = Children.toArray(children);
  function pull(): void {
    setRefreshing(true);
    void onRefresh?.().finally(() => setRefreshing(false));
  }
  return (
    <ScrollView
      onLayout={onLayout}
      keyboardShouldPersistTaps="handled"
      refreshControl={onRefresh && <RefreshControl refreshing={refreshing} onRefresh={pull} />}
      contentContainerStyle={[styles.page, columns.length > 1 && styles.roomy]}
    >
      {top}
      <Row gap="l" style={{ alignItems: 'flex-start' }}>
        {columns.map((column) => (
          <Column key={column} fill gap={columns.length > 1 ? 'l' : 's'}>
            {column === 0 && main}
            {panels.filter((_, index) => (main ? columns.length - 1 : index % columns.length) === column)}
          </Column>
        ))}
      </Row>
    </ScrollView>
  );
}

interface FigureProps {
  label: string;
  reading: Reading | string;
  note?: string | undefined;
  onBoard?: boolean | undefined;
  large?: boolean;
}

/** One number of a scoreboard. */
export function Figure({ label, reading, note, onBoard, large }: FigureProps): ReactNode {
  const { value, unit } = typeof reading === 'string' ? { value: reading, unit: '' } : reading;
  const quiet = onBoard ? 'onBoardQuiet' : 'quiet';
  return (
    <View
      role="group"
      aria-label={`${label}: ${spoken({ value, unit })}`}
      // About a third of the row, or more where its number needs it: the row wraps, and never a number.
      style={{ minWidth: '27%', maxWidth: '100%' }}
    >
      <Text variant="label" color={quiet}>
        {label}
      </Text>
      <Text variant={large ? 'display' : 'title'} color={onBoard ? 'onBoard' : 'text'}>
        {value}
        <Text variant="small" color={quiet}>
          {unit && `\u00a0${unit}`}
        </Text>
      </Text>
      {note ? (
        <Text variant="small" color={quiet}>
          {note}
        </Text>
      ) : null}
    </View>
  );
}

export const Figures = ({ children }: { children: ReactNode }): ReactNode => (
  <Row wrap gap="m" style={{ alignItems: 'flex-start', columnGap: 20 }}>
    {children}
  </Row>
);

/** Continues a screen's dark header. */
export function Board({ children }: { children: ReactNode }): ReactNode {
  return <View style={useStyles().board}>{children}</View>;
}

const useStyles = themed((colors) => ({
  page: { ...TABLE, gap: SPACE.s, paddingBottom: SPACE.xl },
  roomy: { padding: SPACE.l, gap: SPACE.l },
  panel: { borderRadius: RADIUS, backgroundColor: colors.surface, overflow: 'hidden' },
  head: { minHeight: 48, paddingLeft: SPACE.l, paddingRight: SPACE.s },
  content: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.l, gap: SPACE.m },
  rows: { borderTopWidth: 1, borderColor: colors.rule, marginBottom: -1 },
  board: { padding: SPACE.l, gap: SPACE.l, backgroundColor: colors.board },
}));
