import { contract, type Order, TEST_CARDS } from '@fieldday/core';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { ChooseOne } from '@/ui/choices';
import { TextField } from '@/ui/form';
import { FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { useMoney } from '@/ui/money';
import { Notice } from '@/ui/notice';
import { StarsInput } from '@/ui/stars';
import { Text } from '@/ui/text';
import { orderChanged, refreshMarket } from './queries';

const { orders, moderation } = contract;

export interface SheetProps {
  order: Order;
  onClose(): void;
}

const spaced = (card: string): string => card.replace(/\d{4}(?=\d)/g, '$& ');
const CARDS = Object.fromEntries(Object.entries(TEST_CARDS).map(([card, does]) => [spaced(card), does]));

export function TestCardSheet({ order: { id, amountCents, currency }, onClose }: SheetProps): ReactNode {
  const form = useFormOf(orders.pay.body, { testCard: Object.keys(CARDS)[0] });
  return (
    <FormSheet
      title="Pay by card"
      form={form}
      action={`Pay ${useMoney()(amountCents, currency)} now`}
      onClose={onClose}
      save={(body) => api(orders.pay, { params: { id }, body }).then(orderChanged)}
    >
      <Notice text="This is a sandbox: no money moves. Don't enter a real card." />
      <TextField form={form} name="testCard" label="Test card" inputMode="numeric" autoComplete="off" />
      <FormField form={form} name="testCard" label="Or choose one that">
        {({ value = '', ...control }) => <ChooseOne {...control} value={value} options={CARDS} />}
      </FormField>
    </FormSheet>
  );
}

export function ShipSheet({ order: { id, tracking, shipped }, onClose }: SheetProps): ReactNode {
  const form = useFormOf(orders.ship.body, { tracking });
  return (
    <FormSheet
      title="Parcel"
      form={form}
      action={shipped ? 'Save' : "It's sent"}
      onClose={onClose}
      save={(body) => api(orders.ship, { params: { id }, body }).then(orderChanged)}
    >
      <TextField
        form={form}
        name="tracking"
        label="Carrier and tracking number"
        hint="Optional, but it is your proof if the parcel is lost."
        autoCorrect={false}
      />
    </FormSheet>
  );
}

export function HandOverSheet({ order: { id }, onClose }: SheetProps): ReactNode {
  const form = useFormOf(orders.handOver.body, { code: '' });
  return (
    <FormSheet
      title="Handover"
      form={form}
      action="Complete the order"
      onClose={onClose}
      save={(body) => api(orders.handOver, { params: { id }, body }).then(orderChanged)}
    >
      <TextField
        form={form}
        name="code"
        label="Handover code"
        hint="Six digits, on the buyer's order."
        inputMode="numeric"
        autoComplete="off"
      />
    </FormSheet>
  );
}

export function RateSheet({ order: { id, other }, onClose }: SheetProps): ReactNode {
  const form = useFormOf(orders.rate.body, { text: '' });
  return (
    <FormSheet
      title={`Rate ${other?.displayName ?? 'the seller'}`}
      form={form}
      action="Publish rating"
      onClose={onClose}
      save={(body) => api(orders.rate, { params: { id }, body }).then(orderChanged)}
    >
      <FormField form={form} name="rating" label="Stars">
        {(control) => <StarsInput {...control} />}
      </FormField>
      <TextField
        form={form}
        name="text"
        label="A few words (optional)"
        hint="Shown on their profile, with your name and what you bought."
        multiline
      />
    </FormSheet>
  );
}

const problem = moderation.report.body.pick({ reason: true });

export function ProblemSheet({ order: { id }, onClose }: SheetProps): ReactNode {
  const form = useFormOf(problem, { reason: '' });
  return (
    <FormSheet
      title="Report a problem"
      form={form}
      action="Send to the moderators"
      onClose={onClose}
      save={({ reason }) =>
        api(moderation.report, { body: { targetType: 'order', targetId: id, reason } }).then(refreshMarket)
      }
    >
      <Text color="quiet">
        The seller sees this and can answer. A moderator reads both sides, but not your chat, and can refund
        the order.
      </Text>
      <TextField form={form} name="reason" label="What went wrong?" multiline />
    </FormSheet>
  );
}

export function ExplainSheet({ order: { id, side }, onClose }: SheetProps): ReactNode {
  const [idempotencyKey] = useState(randomUUID);
  const form = useFormOf(orders.explain.body, { text: '' });
  return (
    <FormSheet
      title="Your side"
      form={form}
      action="Send to the moderators"
      onClose={onClose}
      save={(body) => api(orders.explain, { params: { id }, body, idempotencyKey }).then(orderChanged)}
    >
      <Text color="quiet">
        The {side === 'buyer' ? 'seller' : 'buyer'} sees this too. A moderator can't read your chat, so say
        here what you agreed.
      </Text>
      <TextField form={form} name="text" label="What happened?" multiline />
    </FormSheet>
  );
}
