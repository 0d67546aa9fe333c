import {
  contract,
  type Decision,
  type DecisionAction,
  type Person,
  type Reported,
  type Verdict,
} from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refreshEverything, useList } from '@/data/reads';
import { ask } from '@/ui/ask';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Input } from '@/ui/field';
import { Gallery } from '@/ui/gallery';
import { Card, Column, Row } from '@/ui/layout';
import { List, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Reading, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { TARGET_NAMES } from './labels';

const { queue, decide, record, reinstate } = contract.moderation;

const DONE: Record<DecisionAction, string> = {
  restore: 'Kept',
  remove: 'Removed',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
};

function Case({
  author,
  about,
  tag,
  excerpt,
  children,
}: {
  author: Person | null;
  about: string;
  tag: ReactNode;
  excerpt: string;
  children: ReactNode;
}): ReactNode {
  return (
    <Card gap="m" role="article" style={{ padding: SPACE.l }}>
      <Row gap="m">
        {author && <Avatar person={author} />}
        <RowText title={author?.displayName ?? 'Deleted account'} text={about} />
        {tag}
      </Row>
      {excerpt ? <Text selectable>{excerpt}</Text> : null}
      {children}
    </Card>
  );
}

function OpenCase({ item }: { item: Reported }): ReactNode {
  const format = useFormat();
  const [note, setNote] = useState('');
  const name = TARGET_NAMES[item.targetType];
  const isOrder = item.targetType === 'order';
  const remove = isOrder ? 'Refund' : 'Remove';
  const settle = useAction(async (action: Verdict) => {
    const fate = isOrder ? 'refunded' : 'removed';
    const text =
      action === 'remove'
        ? `It is ${fate} for good, and its ${isOrder ? 'buyer and seller are' : 'author is'} told.`
        : `It is ${fate}, their coming events are cancelled, and they are hidden and signed out until you lift it.`;
    const title =
      action === 'remove' ? `${remove} this ${name}?` : `Suspend its ${isOrder ? 'seller' : 'author'}?`;
    if (
      action !== 'restore' &&
      !(await ask({
        title,
        text,
        answers: { yes: `Yes, ${action === 'remove' ? remove.toLowerCase() : action}` },
      }))
    )
      return;
    await api(decide, { body: { targetType: item.targetType, targetId: item.id, action, note } }).finally(
      refreshEverything,
    );
  });
  return (
    <Case
      author={item.author}
      about={`Their ${name} · ${format.ago(item.firstReportedAt)}`}
      excerpt={item.excerpt}
      tag={<Tag tone="danger" label={`${item.reportCount} report${item.reportCount === 1 ? '' : 's'}`} />}
    >
      <Gallery media={item.media} />
      <Text variant="small" color="quiet">
        {item.reasons.map((reason) => `• ${reason}`).join('\n')}
      </Text>
      <Input
        label="Note to the author"
        placeholder={`Note to ${isOrder ? 'buyer and seller' : 'the author'} (optional)`}
        value={note}
        onChangeText={setNote}
      />
      <Row wrap>
        <Button
          label={item.targetType === 'post' ? 'Restore' : 'Keep'}
          onPress={() => settle.run('restore')}
          style={{ flexGrow: 1 }}
        />
        <Button kind="danger" label={remove} onPress={() => settle.run('remove')} style={{ flexGrow: 1 }} />
        <Button kind="danger" label="Suspend" onPress={() => settle.run('suspend')} style={{ flexGrow: 1 }} />
      </Row>
    </Case>
  );
}

function PastCase({ item: { author, action, ...item } }: { item: Decision }): ReactNode {
  const format = useFormat();
  const lift = useAction((id: string) => api(reinstate, { params: { id } }).then(refreshEverything));
  const about = `Their ${TARGET_NAMES[item.targetType]} · ${item.moderatorName ?? 'A former moderator'}, ${format.moment(item.createdAt)}`;
  return (
    <Case
      author={author}
      about={about}
      excerpt={item.excerpt}
      tag={
        <Tag tone={action === 'remove' || action === 'suspend' ? 'danger' : 'good'} label={DONE[action]} />
      }
    >
      {item.note ? (
        <Text variant="small" color="quiet">
          Note: {item.note}
        </Text>
      ) : null}
      {author && action === 'suspend' && item.authorSuspended && (
        <Button label="Lift suspension" busy={lift.busy} onPress={() => lift.run(author.id)} />
      )}
    </Case>
  );
}

const Queue = (): ReactNode => (
  <List
    reading
    source={useList(queue, {})}
    row={(item) => <OpenCase item={item} />}
    empty={<Empty icon="gavel" title="Nothing to review" text="New reports appear here." />}
  />
);

const Record = (): ReactNode => (
  <List
    reading
    source={useList(record, {})}
    row={(item) => <PastCase item={item} />}
    empty={<Empty icon="gavel" title="No decisions yet" text="Each one is recorded here." />}
  />
);

export function ModerationScreen(): ReactNode {
  const [view, setView] = useState<'queue' | 'record'>('queue');
  return (
    <Screen title="Moderation">
      <Reading>
        <Column style={{ padding: SPACE.m }}>
          <Segments<typeof view>
            label="View"
            options={{ queue: 'Queue', record: 'Record' }}
            value={view}
            onChange={setView}
          />
        </Column>
      </Reading>
      {view === 'queue' ? <Queue /> : <Record />}
    </Screen>
  );
}
