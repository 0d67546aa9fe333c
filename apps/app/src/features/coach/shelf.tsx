import { type ReactElement, type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { CurrentRow } from '@/ui/current-row';
import { Column, Row } from '@/ui/layout';
import { ActionRow, List, type ListSource } from '@/ui/list';
import { Beside, Body } from '@/ui/screen';
import { matching, SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { ProAction } from './pro-action';

const SEARCH_FROM = 10;

interface Props<Item> {
  noun: string;
  source: ListSource<Item>;
  empty: ReactElement;
  summary(item: Item): ReactNode;
  actions(item: Item): ReactNode;
  /** Shown beside the list on a wide screen. */
  preview(item: Item): ReactNode;
  onEdit(item: Item): void;
  onNew(): void;
}

/** What a coach has built of one kind. */
export function Shelf<Item extends { id: string; title: string }>({
  noun,
  source,
  empty,
  summary,
  actions,
  preview,
  onEdit,
  onNew,
}: Props<Item>): ReactNode {
  const isWide = useWide();
  const [typed, setTyped] = useState('');
  const [chosenId, setChosenId] = useState<string>();
  const count = source.items?.length ?? 0;
  const items = source.items && matching(source.items, typed, ({ title }) => title);
  const chosen = items?.find(({ id }) => id === chosenId) ?? items?.[0];
  const list = (
    <>
      {(count >= SEARCH_FROM || typed !== '') && (
        <SearchBar label={`Search ${noun}s`} value={typed} onChange={setTyped} />
      )}
      <List
        reading
        source={{ ...source, items }}
        row={(item) => (
          <CurrentRow current={isWide && item === chosen}>
            <ActionRow onPress={() => (isWide ? setChosenId(item.id) : onEdit(item))} actions={actions(item)}>
              {summary(item)}
            </ActionRow>
          </CurrentRow>
        )}
        empty={count > 0 ? <Empty title="None by that name" text="Try fewer letters." /> : empty}
      />
      <ProAction icon="plus" label={`New ${noun}`} onPress={onNew} />
    </>
  );
  if (count === 0) return list;
  return (
    <Beside
      detail={
        chosen && (
          <Body wide>
            <Column gap="l">
              <Row>
                <Column fill>
                  <Text variant="title" role="heading" aria-level={2}>
                    {chosen.title}
                  </Text>
                </Column>
                <Button icon="pencil" label={`Edit ${noun}`} onPress={() => onEdit(chosen)} />
              </Row>
              {preview(chosen)}
            </Column>
          </Body>
        )
      }
    >
      {list}
    </Beside>
  );
}
