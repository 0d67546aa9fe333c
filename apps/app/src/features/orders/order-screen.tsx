import { contract, type Order } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { KEPT } from '@/data/query-client';
import { useRead } from '@/data/reads';
import { HistoryFigures } from '@/features/gear';
import { reportItem } from '@/features/moderation';
import { Button } from '@/ui/button';
import { Thumbnail } from '@/ui/gallery';
import { Column, Row } from '@/ui/layout';
import { MenuRow } from '@/ui/list';
import { useMoney } from '@/ui/money';
import { Notice, Tag } from '@/ui/notice';
import { OrderTimeline } from '@/ui/order-timeline';
import { Board, Figure, Figures, Panel } from '@/ui/panels';
import { Body, Footer, Pane, Screen } from '@/ui/screen';
import { Stars } from '@/ui/stars';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { adviceOf, isContested, tagOf } from './labels';
import { MeetingPanel } from './meeting';
import { useOrderActions } from './order-actions';
import { LIST_NAMES, Orders } from './order-lists';

const { orders } = contract;

const PAID_BY = { card: 'By card', in_person: 'In person', free: 'Free' };
const POLL_MS = 2000;

function HandoverCode({ id }: { id: string }): ReactNode {
  const code = useRead(orders.code, { params: { id } }, KEPT).data?.code;
  return (
    <Panel title="Your handover code">
      <Text variant="display" testID="handover-code" style={{ letterSpacing: 4 }}>
        {code ? `${code.slice(0, 3)} ${code.slice(3)}` : '… …'}
      </Text>
    </Panel>
  );
}

const GEAR_NOTES = {
  buyer: {
    to_pass: 'At the handover it is added to your gear, with this history.',
    passed: 'It is in your gear, with its history.',
  },
  seller: {
    to_pass: 'At the handover these totals pass to the buyer, and your gear is retired.',
    passed: 'Your gear is retired. Its activities stay yours.',
  },
};

function History({ order: { gearHistory, gear, side } }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  if (!gearHistory) return null;
  return (
    <Panel
      title="History"
      action={
        gear === 'passed' && (
          <Button kind="plain" label="Your gear" onPress={() => navigation.navigate('Gear')} />
        )
      }
    >
      <HistoryFigures history={gearHistory} />
      {gear && (
        <Text variant="small" color="quiet">
          {GEAR_NOTES[side][gear]}
        </Text>
      )}
    </Panel>
  );
}

function OrderView({ order }: { order: Order }): ReactNode {
  const navigation = useNavigation();
  const money = useMoney();
  const advice = adviceOf(order, useFormat());
  const { main, rows, sheet } = useOrderActions(order);
  const { id, listingId, other, side, address, delivery, postageCents, currency, sessions } = order;
  const chat = useAction(async () =>
    navigation.navigate('Thread', { id: (await api(orders.thread, { params: { id } })).id }),
  );
  return (
    <>
      <Body flush wide>
        <Board>
          <Row gap="m">
            <Thumbnail photo={order.photo} icon="receipt-text-outline" size={72} />
            <Column fill gap="xs" style={{ alignItems: 'flex-start' }}>
              <Text variant="heading" color="onBoard" role="heading" aria-level={2}>
                {[order.title, order.size].filter(Boolean).join(', ')}
              </Text>
              <Text variant="small" color="onBoardQuiet">
                {side === 'buyer' ? 'From' : 'To'} {other?.displayName ?? 'a deleted account'}
              </Text>
              <Tag {...tagOf(order)} />
            </Column>
          </Row>
          <Figures>
            <Figure
              onBoard
              label={PAID_BY[order.method]}
              reading={money(order.amountCents, currency)}
              note={postageCents > 0 ? `with ${money(postageCents, currency)} postage` : undefined}
            />
            {delivery && (
              <Figure onBoard label="Delivery" reading={delivery === 'pickup' ? 'Pickup' : 'Shipping'} />
            )}
            {sessions > 1 && (
              <Figure
                onBoard
                label="Sessions left"
                reading={`${sessions - order.sessionsUsed}/${sessions}`}
              />
            )}
          </Figures>
        </Board>
        <Column gap="s" style={{ paddingBottom: SPACE.xl }}>
          {advice && (
            <Notice
              tone={order.status === 'failed' || isContested(order) ? 'danger' : 'info'}
              text={advice}
            />
          )}
          {order.meeting && <MeetingPanel order={order} meeting={order.meeting} />}
          {side === 'buyer' && order.status === 'paid' && delivery !== 'shipping' && <HandoverCode id={id} />}
          {(address || order.tracking !== '') && (
            <Panel title="Parcel">
              {address && (
                <Text selectable>
                  {[
                    address.name,
                    address.street,
                    `${address.postcode} ${address.city}`.trim(),
                    address.country,
                  ].join('\n')}
                </Text>
              )}
              {order.tracking !== '' && (
                <Text selectable variant="strong">
                  Tracking: {order.tracking}
                </Text>
              )}
            </Panel>
          )}
          {order.rating !== null && (
            <Panel title={side === 'buyer' ? 'Your rating' : 'Their rating'}>
              <Stars rating={order.rating} />
            </Panel>
          )}
          <History order={order} />
          <Panel title="Timeline">
            <OrderTimeline steps={order.steps} />
          </Panel>
          <Column>
            {order.kind === 'program' && side === 'buyer' && order.status === 'fulfilled' && (
              <MenuRow
                icon="calendar"
                title="Open your Plan"
                onPress={() =>
                  navigation.navigate('Tabs', { screen: 'Activity', params: { view: 'plan' } }, { pop: true })
                }
              />
            )}
            {listingId && other && (
              <MenuRow icon="forum-outline" title={`Message ${other.displayName}`} onPress={chat.run} />
            )}
            {listingId && (
              <MenuRow
                icon="tag-outline"
                title="View the listing"
                onPress={() => navigation.navigate('Listing', { id: listingId })}
              />
            )}
            {rows}
            {side === 'seller' && other && (
              <MenuRow {...reportItem('user', other.id)} title="Report the buyer" />
            )}
          </Column>
        </Column>
      </Body>
      {main && <Footer>{main}</Footer>}
      {sheet}
    </>
  );
}

export function OrderScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useRead(
    orders.get,
    { params: { id: params.id } },
    {
      ...KEPT,
      staleTime: 0,
      refetchInterval: ({ state }) => (state.data?.paying || state.data?.refunding ? POLL_MS : false),
    },
  );
  // Remembered, so that the list stays while the next order loads.
  const [side, setSide] = useState(query.data?.side);
  if (query.data && query.data.side !== side) setSide(query.data.side);
  const frame = {
    title: side === 'seller' ? 'Sale' : 'Purchase',
    children: <Loaded query={query}>{(order) => <OrderView key={order.id} order={order} />}</Loaded>,
  };
  return useWide() && side ? (
    <Screen title={LIST_NAMES[side]} beside={<Pane {...frame} />}>
      <Orders side={side} openId={params.id} />
    </Screen>
  ) : (
    <Screen {...frame} />
  );
}
