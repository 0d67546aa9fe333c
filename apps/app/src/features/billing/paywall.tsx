import type { Plan } from '@fieldday/core';
import { type StaticScreenProps, useFocusEffect } from '@react-navigation/native';
import { type ReactNode, useCallback } from 'react';
import { ScrollView, View } from 'react-native';
import { LegalLinks } from '@/features/moderation';
import { track } from '@/platform/analytics';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Notice } from '@/ui/notice';
import { Floodlights } from '@/ui/pictures';
import { Screen } from '@/ui/screen';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { READING, SPACE } from '@/ui/tokens';
import { useWidth } from '@/ui/use-width';
import { PlanCard } from './plan-card';
import { useRestore, useShop } from './shop';

const SIDE_BY_SIDE_FROM = 700;

export function Paywall({ wanted }: { wanted: Plan }): ReactNode {
  const styles = useStyles();
  const shop = useShop();
  const restore = useRestore();
  const [width, onLayout] = useWidth();
  const beside = width >= SIDE_BY_SIDE_FROM;
  const plans: Plan[] = wanted === 'club' ? ['club', 'pro'] : ['pro', 'club'];
  useFocusEffect(useCallback(() => track('paywall_viewed', { plan: wanted }), [wanted]));

  return (
    <ScrollView onLayout={onLayout}>
      <View style={styles.hero}>
        <Text variant={beside ? 'display' : 'title'} color="onBoard" center role="heading" aria-level={2}>
          {wanted === 'club' ? 'Run your club here' : 'Coach everyone here'}
        </Text>
        <Text variant="small" color="onBoardQuiet" center>
          Playing and training stay free.
        </Text>
        <View style={[styles.picture, beside && styles.tallPicture]}>
          <Floodlights />
        </View>
      </View>
      <Column gap="l" style={styles.page}>
        {!shop.canSell && <Notice text={shop.terms} />}
        {shop.retry && (
          <Notice tone="danger" text="The store didn't send its prices.">
            <Button kind="plain" label="Retry" onPress={shop.retry} />
          </Notice>
        )}
        <Column gap="l" style={beside && { flexDirection: 'row' }}>
          {plans.map((plan) => (
            <PlanCard key={plan} plan={plan} shop={shop} wanted={plan === wanted} beside={beside} />
          ))}
        </Column>
        <Column style={READING}>
          <Text variant="small" color="quiet" center>
            {shop.canSell && `${shop.terms} `}You can hold both plans. When one ends, what you made stays
            readable.
          </Text>
          <Button kind="plain" label="Restore purchases" busy={restore.busy} onPress={restore.run} />
          <LegalLinks />
        </Column>
      </Column>
    </ScrollView>
  );
}

export function PaywallScreen({ route }: StaticScreenProps<{ plan?: Plan } | undefined>): ReactNode {
  return (
    <Screen title="Plans">
      <Paywall wanted={route.params?.plan === 'club' ? 'club' : 'pro'} />
    </Screen>
  );
}

const useStyles = themed((colors) => ({
  hero: { paddingHorizontal: SPACE.l, paddingTop: SPACE.s, backgroundColor: colors.board },
  picture: { height: 136, marginTop: -SPACE.l },
  tallPicture: { height: 160 },
  page: { width: '100%', maxWidth: 880, alignSelf: 'center', padding: SPACE.l },
}));
