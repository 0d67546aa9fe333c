import { ApiError, notFound, UnreachableError } from '@fieldday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Button } from './button';
import { messageOf } from './error-message';
import { type IconName, IconTile } from './icon';
import { Column, Row } from './layout';
import { Text } from './text';
import { themed } from './theme';
import { RADIUS, SPACE } from './tokens';

interface EmptyProps {
  icon?: IconName;
  title: string;
  text: string;
  /** The next step. */
  children?: ReactNode;
}

export function Empty({ icon, title, text, children }: EmptyProps): ReactNode {
  const styles = useStyles();
  return (
    <Column gap="l" style={[styles.empty, icon && styles.roomy]}>
      {icon && <IconTile name={icon} size={64} />}
      <Column gap="xs">
        <Text variant="heading" center role="heading" aria-level={2}>
          {title}
        </Text>
        <Text color="quiet" center>
          {text}
        </Text>
      </Column>
      {children}
    </Column>
  );
}

export function Failed({ error, onRetry }: { error: unknown; onRetry(): unknown }): ReactNode {
  if (error instanceof ApiError && error.status === 404)
    return <Empty icon="link-off" title="Not available" text={error.message} />;
  if (error instanceof ApiError && (error.fields?.id || error.fields?.token)) {
    return <Empty icon="link-off" title="Not available" text="The link may be mistyped, or cut short." />;
  }
  const offline = error instanceof UnreachableError;
  return (
    <Empty
      icon={offline ? 'cloud-off-outline' : 'alert-circle'}
      title={offline ? "You're offline" : "That didn't load"}
      text={messageOf(error)}
    >
      <Button label="Retry" onPress={onRetry} />
    </Empty>
  );
}

export function Skeleton(): ReactNode {
  const styles = useStyles();
  return (
    <View role="progressbar" aria-label="Loading">
      {[70, 55, 80, 60].map((width) => (
        <Row key={width} gap="m" style={styles.row}>
          <View style={[styles.bone, { width: 48, height: 48 }]} />
          <Column gap="s" fill>
            <View style={[styles.bone, { width: `${width}%`, height: 16 }]} />
            <View style={[styles.bone, { width: '40%', height: 12 }]} />
          </Column>
        </Row>
      ))}
    </View>
  );
}

interface LoadedProps<Data> {
  query: { data: Data | undefined; error: unknown; refetch(): unknown };
  children(data: Data): ReactNode;
}

/** What was loaded stays through a failed refresh, unless the server says that it is gone. */
export function Loaded<Data>({ query: { data, error, refetch }, children }: LoadedProps<Data>): ReactNode {
  const gone = error instanceof ApiError && error.status === 404;
  if (data !== undefined && !gone) return children(data);
  return error ? <Failed error={error} onRetry={refetch} /> : <Skeleton />;
}

interface ChosenProps<Item> {
  source: { items: Item[] | undefined; error: unknown; reload(): unknown };
  id: string | undefined;
  noun: string;
  children(item: Item | undefined): ReactNode;
}

/** One item of a list that is loaded whole, or nothing at once when there is no id. */
export function Chosen<Item extends { id: string }>({
  source: { items, error, reload },
  id,
  noun,
  children,
}: ChosenProps<Item>): ReactNode {
  const item = items?.find((one) => one.id === id);
  if (item || id === undefined) return children(item);
  return items || error ? <Failed error={error ?? notFound(noun)} onRetry={reload} /> : <Skeleton />;
}

const useStyles = themed((colors) => ({
  empty: { alignItems: 'center', alignSelf: 'center', maxWidth: 400, padding: SPACE.l },
  roomy: { paddingVertical: 48, paddingHorizontal: SPACE.xl },
  row: { padding: SPACE.l },
  bone: { borderRadius: RADIUS, backgroundColor: colors.sunken },
}));
