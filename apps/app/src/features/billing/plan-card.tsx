import { contract, PLAN_NAMES, type Plan, type Subscription } from '@fieldday/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { useServerSettings } from '@/data/account';
import { useRead } from '@/data/reads';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { Notice, Tag } from '@/ui/notice';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { RADIUS, SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { usePlanAccess, usePlanExpiry } from './access';
import { useCheckout, useStore } from './delivery';
import { PITCHES, standingOf } from './labels';
import type { Shop } from './shop';

function Standing({ subscription }: { subscription: Subscription }): ReactNode {
  const format = useFormat();
  const store = useStore();
  const productId = useServerSettings()?.products?.[subscription.plan] ?? '';
  const manage = useAction(async () => store?.manage(productId));
  return (
    <Notice
      tone={subscription.inGrace ? 'danger' : 'good'}
      text={standingOf(subscription, format.date(format.local(subscription.expiresAt)))}
    >
      {store?.id === subscription.store && <Button kind="plain" label="Manage" onPress={manage.run} />}
    </Notice>
  );
}

interface Props {
  plan: Plan;
  shop: Shop;
  /** The plan that the person came for. */
  wanted: boolean;
}

function Purchase({ plan, shop, wanted }: Props): ReactNode {
  const format = useFormat();
  const access = usePlanAccess(plan);
  const expiry = usePlanExpiry(plan);
  const held =
    useRead(contract.billing.subscriptions, {}).data?.items.filter((item) => item.plan === plan) ?? [];
  const buy = useAction(() => shop.buy(plan));
  const verifying = useCheckout((checkout) => checkout.verifying === plan);
  const date = expiry && format.date(format.local(expiry));

  // No button while the plan runs, so that nobody pays two stores for it.
  if (access === 'full') {
    if (held.length === 0) return <Notice tone="good" text={`Runs until ${date}.`} />;
    return held.map((item) => <Standing key={item.store + item.expiresAt} subscription={item} />);
  }
  return (
    <>
      {access === 'read_only' && (
        <Notice icon="lock" text={`Ended on ${date}. What you made is still there to read.`} />
      )}
      {shop.priceOf(plan) && (
        <Button
          kind={wanted ? 'primary' : 'secondary'}
          label={`Get ${PLAN_NAMES[plan]}`}
          busy={buy.busy || verifying}
          onPress={buy.run}
        />
      )}
    </>
  );
}

export function PlanCard({ plan, shop, wanted, beside }: Props & { beside: boolean }): ReactNode {
  const styles = useStyles();
  const price = shop.priceOf(plan);
  const running = usePlanAccess(plan) === 'full';
  const { audience, features } = PITCHES[plan];
  return (
    <Column role="group" aria-label={PLAN_NAMES[plan]} fill={beside} style={styles.card}>
      <Column gap="m" style={styles.head}>
        <Row wrap style={styles.title}>
          <Column>
            <Text variant="display" role="heading" aria-level={3}>
              {PLAN_NAMES[plan]}
            </Text>
            <Text variant="small" color="quiet">
              {audience}
            </Text>
          </Column>
          {running && <Tag tone="good" label="Your plan" />}
          {!running && price && (
            <View style={styles.price}>
              <Text variant="display">{price.amount}</Text>
              <Text variant="small" color="quiet">
                {price.period}
              </Text>
            </View>
          )}
        </Row>
        <Purchase plan={plan} shop={shop} wanted={wanted} />
      </Column>
      {features.map(([icon, title, text]) => (
        <Row key={title} gap="m" style={styles.feature}>
          <Icon name={icon} color="quiet" />
          <Column fill>
            <Text variant="smallStrong">{title}</Text>
            <Text variant="small" color="quiet">
              {text}
            </Text>
          </Column>
        </Row>
      ))}
    </Column>
  );
}

const useStyles = themed((colors) => ({
  card: { borderRadius: RADIUS, borderWidth: 1, borderColor: colors.rule, backgroundColor: colors.surface },
  head: { padding: SPACE.l },
  title: { justifyContent: 'space-between' },
  price: { alignItems: 'flex-end', marginLeft: 'auto' },
  feature: {
    paddingHorizontal: SPACE.l,
    paddingVertical: SPACE.s,
    borderTopWidth: 1,
    borderColor: colors.rule,
  },
}));
