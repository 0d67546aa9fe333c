import { contract, type Order, type OrderAction } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ComponentType, type ReactNode, useState } from 'react';
import { useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import type { IconName } from '@/ui/icon';
import { MenuRow } from '@/ui/list';
import { useMoney } from '@/ui/money';
import { useAction } from '@/ui/use-action';
import { isContested } from './labels';
import { MeetingSheet } from './meeting';
import { leaveFor, mayBuyHere, orderChanged, refreshMarket } from './queries';
import {
  ExplainSheet,
  HandOverSheet,
  ProblemSheet,
  RateSheet,
  type SheetProps,
  ShipSheet,
  TestCardSheet,
} from './sheets';

const { orders } = contract;

interface Offer {
  icon: IconName;
  title: string;
  /** It may be the screen's main action. */
  leads?: boolean;
  danger?: boolean;
  sheet?: ComponentType<SheetProps> | undefined;
  /** Asked before `run`. */
  warning?: string;
  yes?: string;
  run?(): Promise<unknown>;
}

function useOffers(order: Order): Offer[] {
  const navigation = useNavigation();
  const amount = useMoney()(order.amountCents, order.currency);
  const sandbox = useServerSettings()?.cards === 'test';
  const [key] = useState(randomUUID);
  const { id, method, status, shipped, sessions, sessionsUsed } = order;
  const params = { id };
  const post =
    (name: 'confirmPayment' | 'confirm' | 'useSession' | 'cancel' | 'refund') => (): Promise<Order> =>
      api(orders[name], { params, idempotencyKey: `${key} ${order.steps.length}` }).then(orderChanged);
  async function openCheckout(): Promise<void> {
    const { checkoutUrl } = orderChanged(await api(orders.pay, { params }));
    if (checkoutUrl) await leaveFor(checkoutUrl);
  }
  const giveBack =
    method === 'card'
      ? `${amount} goes back to the card.`
      : method === 'free'
        ? 'The order ends.'
        : `${amount} has to be given back in person.`;
  const awaitsBank = order.paying && !order.checkoutUrl;
  const offers: Record<OrderAction, Offer | false> = {
    explain: isContested(order) && {
      leads: true,
      icon: 'gavel',
      title: order.side === 'buyer' ? 'Add to your report' : 'Give your side',
      sheet: ExplainSheet,
    },
    pay: mayBuyHere(order.kind) &&
      !awaitsBank && {
        leads: true,
        icon: 'credit-card-outline',
        title: status === 'failed' ? 'Try again' : `Pay ${amount}`,
        sheet: sandbox ? TestCardSheet : undefined,
        run: openCheckout,
      },
    confirm_payment: {
      leads: method === 'in_person',
      icon: 'cash',
      title: 'I was paid in person',
      warning: `Confirm only once you have the ${amount}.`,
      run: post('confirmPayment'),
    },
    ship: {
      leads: !shipped,
      icon: 'truck-outline',
      title: shipped ? 'Change the tracking number' : 'Mark as sent',
      sheet: ShipSheet,
    },
    hand_over: {
      leads: true,
      icon: 'handshake-outline',
      title: "Enter the buyer's code",
      sheet: HandOverSheet,
    },
    confirm: {
      leads: shipped || order.delivery !== 'shipping',
      icon: 'check',
      title: 'I have received it',
      warning: 'This completes the order. Check it first.',
      run: post('confirm'),
    },
    use_session: {
      leads: true,
      icon: 'whistle',
      title: `Count session ${sessionsUsed + 1} of ${sessions}`,
      warning: 'The buyer sees it on the order.',
      run: post('useSession'),
    },
    get_coached: {
      leads: true,
      icon: 'whistle',
      title: `Get coached by ${order.other?.displayName}`,
      run: async () => navigation.navigate('CoachInvite', await api(orders.coachInvite, { params })),
    },
    rate: { leads: true, icon: 'star-outline', title: 'Rate the seller', sheet: RateSheet },
    choose_meeting: {
      icon: 'calendar-check',
      title: order.meeting ? 'Change the handover' : 'Hand over at an event',
      sheet: MeetingSheet,
    },
    // The buyer does this where they choose.
    drop_meeting: order.side === 'seller' && {
      icon: 'calendar-remove',
      title: "I can't hand it over there",
      warning: 'The order stands. The buyer is told, and you agree on another time.',
      run: () => api(orders.meet, { params, body: { eventId: null } }).then(orderChanged),
    },
    cancel: {
      danger: true,
      icon: 'close-circle-outline',
      title: 'Cancel the order',
      yes: 'Yes, cancel it',
      warning: status === 'pending' ? 'Nothing is charged, and it is no longer held.' : giveBack,
      run: post('cancel'),
    },
    refund: {
      danger: true,
      icon: 'cash-refund',
      title: 'Refund the order',
      yes: 'Yes, refund it',
      warning: `${giveBack} This can't be undone.`,
      run: post('refund'),
    },
    report: !order.steps.some(({ kind }) => kind === 'reported') && {
      danger: true,
      icon: 'flag-outline',
      title: 'Report a problem',
      sheet: ProblemSheet,
    },
  };
  return (Object.keys(offers) as OrderAction[]).flatMap(
    (action) => (order.actions.includes(action) && offers[action]) || [],
  );
}

/** The one thing to do next, the rest as rows, and whichever sheet is open. */
export function useOrderActions(order: Order): { main: ReactNode; rows: ReactNode; sheet: ReactNode } {
  const offers = useOffers(order);
  const [{ Sheet }, setOpen] = useState<{ Sheet?: ComponentType<SheetProps> }>({});
  const choose = useAction(async ({ title, sheet, warning, yes = 'Confirm', danger, run }: Offer) => {
    if (sheet) return setOpen({ Sheet: sheet });
    if (
      warning &&
      !(await ask({
        title,
        text: warning,
        kind: danger ? 'danger' : 'primary',
        answers: { yes },
      }))
    )
      return;
    await run?.().catch((error: unknown) => {
      refreshMarket();
      throw error;
    });
  });
  const lead = offers.find(({ leads }) => leads);
  return {
    main: lead && (
      <Button
        kind="primary"
        icon={lead.icon}
        label={lead.title}
        busy={choose.busy}
        onPress={() => choose.run(lead)}
      />
    ),
    rows: offers
      .filter((offer) => offer !== lead)
      .map((offer) => (
        <MenuRow
          key={offer.title}
          icon={offer.icon}
          title={offer.title}
          danger={offer.danger}
          onPress={() => choose.run(offer)}
        />
      )),
    sheet: Sheet && <Sheet order={order} onClose={() => setOpen({})} />,
  };
}
