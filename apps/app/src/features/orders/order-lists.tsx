import { contract, type OrderSummary } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { KEPT } from '@/data/query-client';
import { useList } from '@/data/reads';
import { Button } from '@/ui/button';
import { Thumbnail } from '@/ui/gallery';
import { Column } from '@/ui/layout';
import { List, ListRow, RowText } from '@/ui/list';
import { useMoney } from '@/ui/money';
import { Tag } from '@/ui/notice';
import { Body, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';
import { tagOf } from './labels';
import { PayoutsPanel } from './payouts';
import { SalesPanels } from './sales-summary';

function OrderRow({ order }: { order: OrderSummary }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const money = useMoney();
  return (
    <ListRow onPress={() => navigation.navigate('Order', { id: order.id })}>
      <Thumbnail photo={order.photo} icon="receipt-text-outline" />
      <RowText
        title={order.title}
        text={`${order.other?.displayName ?? 'Deleted account'} · ${format.day(format.local(order.createdAt))}`}
      />
      <Column gap="xs" style={{ alignItems: 'flex-end' }}>
        <Text variant="strong">{money(order.amountCents, order.currency)}</Text>
        <Tag {...tagOf(order)} />
      </Column>
    </ListRow>
  );
}

function Orders({ side }: Pick<OrderSummary, 'side'>): ReactNode {
  const navigation = useNavigation();
  return (
    <List
      reading
      source={useList(contract.orders.list, { query: { side } }, { ...KEPT, staleTime: 0 })}
      row={(order) => <OrderRow order={order} />}
      empty={
        side === 'buyer' ? (
          <Empty
            icon="receipt-text-outline"
            title="No purchases yet"
            text="What you buy appears here, with where it stands."
          >
            <Button
              label="Browse the market"
              onPress={() => navigation.navigate('Tabs', { screen: 'Market' }, { pop: true })}
            />
          </Empty>
        ) : (
          <Empty icon="tag-outline" title="No sales yet" text="You hear at once when someone buys from you.">
            <Button label="Sell something" onPress={() => navigation.navigate('NewListing')} />
          </Empty>
        )
      }
    />
  );
}

export const PurchasesScreen = (): ReactNode => (
  <Screen title="Purchases">
    <Orders side="buyer" />
  </Screen>
);

const VIEWS = { orders: 'Orders', money: 'Summary and payouts' };

export function SalesScreen(): ReactNode {
  const wide = useWide();
  const [view, setView] = useTabParam('view', VIEWS);
  const money = (
    <Body>
      <SalesPanels />
      <PayoutsPanel />
    </Body>
  );
  return (
    <Screen title="Sales" beside={money}>
      {!wide && <TabStrip label="Sales views" options={VIEWS} value={view} onChange={setView} />}
      {wide || view === 'orders' ? <Orders side="seller" /> : money}
    </Screen>
  );
}
