import { type ReactElement, type ReactNode, useState } from 'react';
import { ActivityIndicator, FlatList, View, type ViewStyle } from 'react-native';
import { Button } from './button';
import { Icon, type IconName } from './icon';
import { Column } from './layout';
import { Failed, Skeleton } from './states';
import { Tap } from './tap';
import { Text } from './text';
import { themed, useColors, useTextScale } from './theme';
import { READING, SPACE, TABLE } from './tokens';
import { useWidth } from './use-width';

export interface ListSource<Item> {
  /** Undefined until the first reply. */
  items: Item[] | undefined;
  error: unknown;
  reload(): Promise<unknown>;
  loadMore?: (() => unknown) | undefined;
}

interface ListProps<Item> {
  source: ListSource<Item>;
  row(item: Item): ReactElement;
  empty: ReactElement;
  header?: ReactElement;
  footer?: ReactElement | undefined;
  /** Keeps to a width that reads well, on a wide screen. */
  reading?: boolean;
  /** The same for a table's width. */
  wide?: boolean;
}

/** Every list's skeleton, empty state, error with Retry, paging and pull to refresh. */
export function List<Item extends { id: string }>({
  source: { items, error, reload, loadMore },
  row,
  empty,
  header,
  footer,
  reading,
  wide,
}: ListProps<Item>): ReactNode {
  const colors = useColors();
  const [width, onLayout] = useWidth();
  const [refreshing, setRefreshing] = useState(false);
  function pull(): void {
    setRefreshing(true);
    void reload().finally(() => setRefreshing(false));
  }
  const more = error ? (
    <Button kind="plain" label="Load more" onPress={() => loadMore?.()} />
  ) : (
    <ActivityIndicator aria-label="Loading more" color={colors.quiet} style={{ padding: SPACE.l }} />
  );
  return (
    <FlatList
      data={items}
      keyExtractor={({ id }) => id}
      renderItem={({ item }) => row(item)}
      ListEmptyComponent={items ? empty : error ? <Failed error={error} onRetry={reload} /> : <Skeleton />}
      onLayout={onLayout}
      contentContainerStyle={
        wide ? TABLE : reading && [READING, width > READING.maxWidth && { paddingVertical: SPACE.l }]
      }
      ListHeaderComponent={header}
      ListFooterComponent={loadMore ? more : footer}
      onEndReached={() => error || loadMore?.()}
      refreshing={refreshing}
      onRefresh={pull}
      windowSize={7}
      // Few at a time, so that drawing them never holds up a scroll.
      maxToRenderPerBatch={3}
      updateCellsBatchingPeriod={10}
      keyboardShouldPersistTaps="handled"
    />
  );
}

interface ListRowProps {
  onPress?: (() => void) | undefined;
  label?: string;
  selected?: boolean | undefined;
  children: ReactNode;
}

export function ListRow({ onPress, label, selected, children }: ListRowProps): ReactNode {
  const styles = useStyles();
  const style = [styles.row, selected && styles.selected];
  if (!onPress) return <View style={style}>{children}</View>;
  return (
    <Tap onPress={onPress} aria-label={label} style={style}>
      {children}
    </Tap>
  );
}

export const useRowStyle = (): ViewStyle => useStyles().row;

/** A row with controls of its own beside it. Large text sends them to a line of their own. */
export function ActionRow({
  onPress,
  actions,
  children,
}: {
  onPress?(): void;
  actions: ReactNode;
  children: ReactNode;
}): ReactNode {
  const styles = useStyles();
  const held = [styles.row, styles.held, { flexBasis: (onPress ? 180 : 130) * useTextScale() }];
  return (
    <View style={[styles.row, styles.holder]}>
      {onPress ? (
        <Tap onPress={onPress} style={held}>
          {children}
        </Tap>
      ) : (
        <View style={held}>{children}</View>
      )}
      {actions}
    </View>
  );
}

/** `brief` cuts each to two lines, for a row that opens the whole. */
export function RowText({
  title,
  text,
  brief,
}: {
  title: string;
  text?: string | undefined;
  brief?: boolean;
}): ReactNode {
  const lines = brief ? 2 : undefined;
  return (
    <Column fill>
      <Text variant="strong" numberOfLines={lines}>
        {title}
      </Text>
      {text ? (
        <Text variant="small" color="quiet" numberOfLines={lines}>
          {text}
        </Text>
      ) : null}
    </Column>
  );
}

interface MenuRowProps {
  icon: IconName;
  title: string;
  text?: string | undefined;
  onPress(): void;
  selected?: boolean;
  danger?: boolean;
}

export function MenuRow({ icon, title, text, onPress, selected, danger }: MenuRowProps): ReactNode {
  return (
    <ListRow onPress={onPress} selected={selected}>
      <Icon name={icon} color={danger ? 'danger' : 'quiet'} />
      <RowText title={title} text={text} />
      <Icon name="chevron-right" color="quiet" />
    </ListRow>
  );
}

const useStyles = themed((colors) => ({
  row: {
    minHeight: 56,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.m,
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.m,
    borderBottomWidth: 1,
    borderColor: colors.rule,
    backgroundColor: colors.surface,
  },
  holder: {
    flexWrap: 'wrap',
    justifyContent: 'flex-end',
    gap: 0,
    paddingHorizontal: 0,
    paddingRight: SPACE.xs,
    paddingVertical: 0,
  },
  held: { flexGrow: 1, paddingRight: SPACE.xs, borderBottomWidth: 0 },
  selected: { backgroundColor: colors.sunken },
}));
