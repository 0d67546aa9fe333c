import type { ReactNode } from 'react';
import { discardQueued, flushOutbox, type Queued, retryQueued, useOutbox } from '@/data/outbox';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { FieldError } from '@/ui/field';
import { Card, Row } from '@/ui/layout';
import { List, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { SettingsPage } from './settings-frame';

function QueuedCard({ item: { id, title, text, queuedAt, refusal } }: { item: Queued }): ReactNode {
  const format = useFormat();
  const discard = useAction(
    async () =>
      (await ask({
        title: 'Discard this?',
        text: "It won't be sent.",
        answers: { yes: 'Yes, discard it' },
      })) && discardQueued(id),
  );
  return (
    <Card gap="s" style={{ padding: SPACE.l }}>
      <Row>
        <RowText title={title} text={format.moment(queuedAt)} />
        <Tag tone={refusal ? 'danger' : 'info'} label={refusal ? 'Refused' : 'Waiting'} />
      </Row>
      <Text selectable>{text}</Text>
      <FieldError error={refusal} />
      <Row>
        <Button label="Try again" onPress={() => retryQueued(id)} />
        <Button kind="plain" label="Discard" onPress={discard.run} />
      </Row>
    </Card>
  );
}

export function OutboxScreen(): ReactNode {
  const items = useOutbox((outbox) => outbox.items);
  return (
    <SettingsPage>
      <List
        source={{ items, error: undefined, reload: flushOutbox }}
        row={(item) => <QueuedCard item={item} />}
        empty={
          <Empty
            icon="check"
            title="Everything is sent"
            text="What you write offline waits here, and goes once you're back."
          />
        }
      />
    </SettingsPage>
  );
}
