import { contract, type Decision, type DecisionAction } from '@fieldday/core';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshEverything, useList } from '@/data/reads';
import { isCodeRequired } from '@/features/codes';
import { Button } from '@/ui/button';
import { List } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { Case } from './case';
import { TARGET_NAMES } from './labels';
import { OpenCase } from './open-case';
import { Unlock } from './unlock';

const { queue, record, reinstate } = contract.moderation;

const DONE: Record<DecisionAction, string> = {
  restore: 'Kept',
  remove: 'Removed',
  suspend: 'Suspended',
  reinstate: 'Reinstated',
};

const DONE_TO_ORDER: typeof DONE = { ...DONE, restore: 'Closed', remove: 'Refunded' };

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
        <Tag
          tone={action === 'remove' || action === 'suspend' ? 'danger' : 'good'}
          label={(item.targetType === 'order' ? DONE_TO_ORDER : DONE)[action]}
        />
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

function Queue(): ReactNode {
  const source = useList(queue, {}, { staleTime: 0 });
  if (isCodeRequired(source.error)) return <Unlock />;
  return (
    <List
      reading
      source={source}
      row={(item) => <OpenCase item={item} />}
      empty={<Empty icon="gavel" title="Nothing to review" text="New reports appear here." />}
    />
  );
}

function Record(): ReactNode {
  const source = useList(record, {});
  if (isCodeRequired(source.error)) return <Unlock />;
  return (
    <List
      reading
      source={source}
      row={(item) => <PastCase item={item} />}
      empty={<Empty icon="gavel" title="No decisions yet" text="Each one is recorded here." />}
    />
  );
}

const VIEWS = { queue: 'Queue', record: 'Record' };

export function ModerationScreen(): ReactNode {
  const [view, setView] = useTabParam('view', VIEWS);
  return (
    <Screen title="Moderation">
      <TabStrip label="View" options={VIEWS} value={view} onChange={setView} />
      {view === 'queue' ? <Queue /> : <Record />}
    </Screen>
  );
}
