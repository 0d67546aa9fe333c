import type { ReactNode } from 'react';
import { View, type ViewProps } from 'react-native';
import { Text } from './text';
import { useColors } from './theme';
import { SPACE } from './tokens';

interface Props extends ViewProps {
  gap?: keyof typeof SPACE;
  /** Takes the room that its siblings leave. */
  fill?: boolean;
}

const FILL = { flex: 1, minWidth: 0 };

export function Column({ gap, fill, style, ...props }: Props): ReactNode {
  return <View {...props} style={[gap && { gap: SPACE[gap] }, fill && FILL, style]} />;
}

export function Row({ gap = 's', wrap, style, ...props }: Props & { wrap?: boolean }): ReactNode {
  return (
    <Column
      {...props}
      gap={gap}
      style={[{ flexDirection: 'row', alignItems: 'center' }, wrap && { flexWrap: 'wrap' }, style]}
    />
  );
}

export function Section({ title, children }: { title: string; children: ReactNode }): ReactNode {
  return (
    <Column gap="s">
      <Text variant="label" color="quiet" role="heading" aria-level={2}>
        {title}
      </Text>
      {children}
    </Column>
  );
}

/** Above a run of a list's rows. */
export function ListHeading({ text }: { text: string }): ReactNode {
  return (
    <Text
      variant="label"
      color="quiet"
      role="heading"
      aria-level={2}
      style={{ padding: SPACE.l, paddingBottom: SPACE.s }}
    >
      {text}
    </Text>
  );
}

/** One item of a list that holds more than a row. */
export function Card({ style, ...props }: Props): ReactNode {
  return (
    <Column {...props} style={[{ marginBottom: SPACE.s, backgroundColor: useColors().surface }, style]} />
  );
}
