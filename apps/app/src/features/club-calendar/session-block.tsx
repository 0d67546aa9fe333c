import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { SPORT_LOOKS } from '@/ui/sports';
import { Text } from '@/ui/text';
import { useColors, useWide } from '@/ui/theme';
import { RADIUS } from '@/ui/tokens';
import type { Booked } from './queries';

const PLAIN = { textTransform: 'none', letterSpacing: 0 } as const;
/** A phone's day is about eight letters wide. */
const NARROW = { fontSize: 10, lineHeight: 14 } as const;

/** A session in its sport's colour, on a month or a week. */
export function SessionBlock({
  session,
  title,
  note,
  lines = 1,
  style,
}: {
  session: Booked;
  title: string;
  note?: string | undefined;
  lines?: number;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const [colors, wide] = [useColors(), useWide()];
  const cancelled = session.status === 'cancelled';
  const ink = cancelled ? 'quiet' : 'onSport';
  const backgroundColor = cancelled ? colors.sunken : SPORT_LOOKS[session.sports[0] ?? 'other'][1];
  return (
    <Column
      style={[
        {
          paddingHorizontal: wide ? 4 : 2,
          paddingVertical: 1,
          borderRadius: RADIUS,
          overflow: 'hidden',
          backgroundColor,
        },
        style,
      ]}
    >
      <Row style={{ gap: 2, alignItems: 'flex-start' }}>
        {session.clashes && <Icon name="alert-circle" size={15} color={ink} />}
        <Text
          variant="label"
          color={ink}
          numberOfLines={lines}
          style={[PLAIN, !wide && NARROW, cancelled && { textDecorationLine: 'line-through' }]}
        >
          {title}
        </Text>
      </Row>
      {note ? (
        <Text variant="label" color={ink} numberOfLines={1} style={PLAIN}>
          {note}
        </Text>
      ) : null}
    </Column>
  );
}
