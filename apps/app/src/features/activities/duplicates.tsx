import { type Activity, contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useList, useRead } from '@/data/reads';
import { refreshTraining } from '@/data/training';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { List, type ListSource } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Notice, Tag } from '@/ui/notice';
import { Panel } from '@/ui/panels';
import { Footer, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { useAction, useDeletion } from '@/ui/use-action';
import { ActivityRow } from './activity-row';

const { activities } = contract;

const useDuplicates = (): ListSource<Activity> => useList(activities.list, { query: { only: 'duplicates' } });

/** Two recordings of what seems to be one outing, and what can be done about it. */
export function DuplicateChoice({ copy }: { copy: Activity }): ReactNode {
  const original = useRead(activities.get, { params: { id: copy.duplicateOf ?? '' } }).data;
  const keep = useAction(() => api(activities.keepBoth, { params: { id: copy.id } }).then(refreshTraining));
  const remove = useAction(async () => {
    const answers = { copy: 'Delete the second', original: original && 'Delete the first' };
    const answer = await ask({
      title: 'Keep only one?',
      text: "The other one counts from then on. This can't be undone.",
      answers,
    });
    if (answer)
      await api(activities.delete, {
        params: { id: (answer === 'original' && original?.id) || copy.id },
      }).then(refreshTraining);
  });
  return (
    <Panel flush title="The same outing twice?">
      {original && (
        <ActivityRow activity={original}>
          <Tag tone="good" label="Counts" />
        </ActivityRow>
      )}
      <ActivityRow activity={copy}>
        <Tag label="Set aside" />
      </ActivityRow>
      <Row style={{ padding: SPACE.l }}>
        <Button label="Keep both" busy={keep.busy} onPress={keep.run} style={{ flex: 1 }} />
        <Button label="Keep only one" busy={remove.busy} onPress={remove.run} style={{ flex: 1 }} />
      </Row>
    </Panel>
  );
}

export function DuplicatesNotice(): ReactNode {
  const navigation = useNavigation();
  const { items = [], loadMore } = useDuplicates();
  if (items.length === 0) return null;
  return (
    <Notice
      icon="content-duplicate"
      text={`${loadMore ? 'Over ' : ''}${counted(items.length, 'outing was', 'outings were')} recorded twice, and counted once.`}
    >
      <Button kind="plain" label="Review" onPress={() => navigation.navigate('Duplicates')} />
    </Notice>
  );
}

async function deleteCopies(): Promise<void> {
  for (let more = true; more; ) ({ more } = await api(activities.deleteCopies));
}

export function DuplicatesScreen(): ReactNode {
  const copies = useDuplicates();
  const clear = useDeletion(
    'Delete all that are set aside?',
    "Each outing keeps the recording that counts. This can't be undone.",
    () => deleteCopies().finally(refreshTraining),
    'Yes, delete them',
  );
  return (
    <Screen title="Recorded twice">
      <List
        reading
        source={copies}
        row={(copy) => (
          <Column style={{ marginTop: SPACE.s }}>
            <DuplicateChoice copy={copy} />
          </Column>
        )}
        empty={
          <Empty
            icon="check"
            title="Nothing is doubled"
            text="When two devices record the same outing, you decide about it here."
          />
        }
      />
      {(copies.items?.length ?? 0) > 1 && (
        <Footer>
          <Button
            icon="delete-outline"
            label="Delete all that are set aside"
            busy={clear.busy}
            onPress={clear.run}
          />
        </Footer>
      )}
    </Screen>
  );
}
