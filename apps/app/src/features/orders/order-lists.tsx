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
import { Body, Pane, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { useFormat } from '@/ui/use-format';
import { tagOf } from './labels';
import { PayoutsPanel } from './payouts';
import { SalesPanels } from './sales-summary';

function OrderRow({ order, openId }: { order: OrderSummary; openId: string | undefined }): ReactNode {
  const navigation = useNavigation();
  const params = { id: order.id };
  const format = useFormat();
  const money = useMoney();
  return (
    <ListRow
      selected={order.id === openId}
      onPress={() => (openId ? navigation.setParams(params as never) : navigation.navigate('Order', params))}
    >
      <Thumbnail photo={order.photo} icon="receipt-text-outline" />
      <RowText
        brief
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

export const LIST_NAMES = { buyer: 'Purchases', seller: 'Sales' };

export function Orders({ side, openId }: Pick<OrderSummary, 'side'> & { openId?: string }): ReactNode {
  const navigation = useNavigation();
  return (
    <List
      reading
      source={useList(contract.orders.list, { query: { side } }, { ...KEPT, staleTime: 0 })}
      row={(order) => <OrderRow order={order} openId={openId} />}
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
  <Screen
    title={LIST_NAMES.buyer}
    beside={
      <Pane title="Purchase">
        <Empty icon="receipt-text-outline" title="Your orders" text="Choose one to see where it stands." />
      </Pane>
    }
  >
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
    <Screen title={LIST_NAMES.seller} beside={<Pane title={VIEWS.money}>{money}</Pane>}>
      {!wide && <TabStrip label="Sales views" options={VIEWS} value={view} onChange={setView} />}
      {wide || view === 'orders' ? <Orders side="seller" /> : money}
    </Screen>
  );
}
