import type { Order, StepKind } from '@fieldday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { Column, Row } from './layout';
import { Text } from './text';
import { themed } from './theme';
import { SPACE } from './tokens';
import { useFormat } from './use-format';

const STEP_NAMES: Record<StepKind, string> = {
  placed: 'Ordered',
  paid: 'Paid',
  shipped: 'Sent',
  session_used: 'Session given',
  fulfilled: 'Completed',
  declined: 'Payment failed',
  expired: 'Reservation lapsed',
  cancelled: 'Cancelled',
  refunded: 'Refund started',
  returned: 'Money returned to the card',
  reported: 'The buyer reported a problem',
  buyer_wrote: 'The buyer wrote',
  seller_wrote: 'The seller wrote',
  reviewed: 'A moderator decided',
};

/** An order's steps, for its two sides and for a moderator. */
export function OrderTimeline({ steps }: Pick<Order, 'steps'>): ReactNode {
  const styles = useStyles();
  const format = useFormat();
  return (
    <View role="list">
      {steps.map(({ kind, at, note }, place) => {
        const last = place === steps.length - 1;
        return (
          <Row
            key={`${kind} ${at} ${note}`}
            role="listitem"
            gap="m"
            style={[styles.step, last && styles.lastStep]}
          >
            <View style={[styles.lamp, last && styles.lit]} />
            <Column fill>
              <Row style={styles.head}>
                <Column fill>
                  <Text variant="strong">{STEP_NAMES[kind]}</Text>
                </Column>
                <Text variant="small" color="quiet">
                  {format.moment(at)}
                </Text>
              </Row>
              {note ? (
                <Text selectable variant="small">
                  {note}
                </Text>
              ) : null}
            </Column>
          </Row>
        );
      })}
    </View>
  );
}

const useStyles = themed((colors) => ({
  step: {
    alignItems: 'flex-start',
    marginLeft: 5,
    paddingBottom: SPACE.m,
    borderLeftWidth: 2,
    borderColor: colors.rule,
  },
  head: { alignItems: 'baseline' },
  lastStep: { paddingBottom: 0, borderColor: 'transparent' },
  lamp: { width: 12, height: 12, marginLeft: -7, marginTop: 5, backgroundColor: colors.edge },
  lit: { backgroundColor: colors.text },
}));
