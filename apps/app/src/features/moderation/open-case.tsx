import { contract, type Dispute, type Reported, type Verdict } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshEverything } from '@/data/reads';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Input } from '@/ui/field';
import { Gallery } from '@/ui/gallery';
import { Column, Row } from '@/ui/layout';
import { counted } from '@/ui/measures';
import { useMoney } from '@/ui/money';
import { Tag } from '@/ui/notice';
import { OrderTimeline } from '@/ui/order-timeline';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { Case } from './case';
import { TARGET_NAMES } from './labels';

const PAID = { card: 'by card', in_person: 'to be settled in person', free: 'free' };
const SUSPENSION = 'Their coming events are cancelled, and they are hidden and signed out until you lift it.';

function OrderFacts({ order, media }: { order: Dispute } & Pick<Reported, 'media'>): ReactNode {
  const { title, amountCents, currency, method, delivery, tracking, description, buyer } = order;
  const facts = [
    `${useMoney()(amountCents, currency)} ${PAID[method]}`,
    `bought by ${buyer?.displayName ?? 'a deleted account'}`,
    delivery,
    tracking && `tracking ${tracking}`,
  ];
  return (
    <Row wrap gap="l" style={{ alignItems: 'flex-start' }}>
      <Column gap="s" style={{ flexGrow: 1, flexBasis: 240 }}>
        <Text variant="heading">{title}</Text>
        <Text selectable variant="small" color="quiet">
          {facts.filter(Boolean).join(' · ')}
        </Text>
        <Gallery media={media} />
        {description ? <Text variant="small">The listing says: {description}</Text> : null}
      </Column>
      <Column style={{ flexGrow: 1, flexBasis: 280 }}>
        <OrderTimeline steps={order.steps} />
      </Column>
    </Row>
  );
}

interface Choice {
  label: string;
  question?: { title: string; text: string; answers: { yes: string } };
}

function choicesForOrder({ status, method }: Dispute): Partial<Record<Verdict, Choice>> {
  const isOver = status === 'refunded' || status === 'failed';
  const fate =
    status === 'pending'
      ? 'The unpaid order is cancelled.'
      : method === 'card'
        ? "The money goes back to the buyer's card."
        : 'The order ends. Only the seller can give back what was paid in person.';
  const close = {
    title: 'Close this case?',
    text: 'Both are told. The buyer cannot report this order again.',
  };
  const refund = { title: 'Refund this order?', text: `${fate} Both are told.` };
  const suspend = { title: 'Suspend its seller?', text: isOver ? SUSPENSION : `${fate} ${SUSPENSION}` };
  return {
    restore: {
      label: isOver ? 'Close' : 'No refund',
      question: { ...close, answers: { yes: 'Yes, close it' } },
    },
    ...(!isOver && { remove: { label: 'Refund', question: { ...refund, answers: { yes: 'Yes, refund' } } } }),
    suspend: { label: 'Suspend', question: { ...suspend, answers: { yes: 'Yes, suspend' } } },
  };
}

function choicesFor({ targetType, order }: Reported): Partial<Record<Verdict, Choice>> {
  if (order) return choicesForOrder(order);
  const fate = targetType === 'user' ? 'Its name, photo and bio are erased' : 'It is removed for good';
  return {
    restore: { label: targetType === 'post' ? 'Restore' : 'Keep' },
    remove: {
      label: 'Remove',
      question: {
        title: `Remove this ${TARGET_NAMES[targetType]}?`,
        text: `${fate}, and its author is told.`,
        answers: { yes: 'Yes, remove' },
      },
    },
    suspend: {
      label: 'Suspend',
      question: {
        title: 'Suspend its author?',
        text: `${fate}. ${SUSPENSION}`,
        answers: { yes: 'Yes, suspend' },
      },
    },
  };
}

export function OpenCase({ item }: { item: Reported }): ReactNode {
  const format = useFormat();
  const [note, setNote] = useState('');
  const { id: targetId, targetType, order, media } = item;
  const choices = choicesFor(item);
  const settle = useAction(async (action: Verdict) => {
    const question = choices[action]?.question;
    if (question && !(await ask(question))) return;
    await api(contract.moderation.decide, { body: { targetType, targetId, action, note } }).finally(
      refreshEverything,
    );
  });
  const noteTo = `Note to ${order ? 'buyer and seller' : 'the author'}`;
  return (
    <Case
      author={item.author}
      about={`Their ${order ? 'sale' : TARGET_NAMES[targetType]} · ${format.ago(item.firstReportedAt)}`}
      excerpt={order ? '' : item.excerpt}
      tag={<Tag tone="danger" label={counted(item.reportCount, 'report')} />}
    >
      {order ? <OrderFacts order={order} media={media} /> : <Gallery media={media} />}
      {!order && (
        <Text variant="small" color="quiet">
          {item.reasons.map((reason) => `• ${reason}`).join('\n')}
        </Text>
      )}
      <Input label={noteTo} placeholder={`${noteTo} (optional)`} value={note} onChangeText={setNote} />
      <Row wrap>
        {(Object.entries(choices) as [Verdict, Choice][]).map(([action, { label }]) => (
          <Button
            key={action}
            kind={action === 'restore' ? 'secondary' : 'danger'}
            label={label}
            onPress={() => settle.run(action)}
            style={{ flexGrow: 1 }}
          />
        ))}
      </Row>
    </Case>
  );
}
