import { type Activity, contract, type Sport } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useList } from '@/data/reads';
import { useQueuedActivities } from '@/data/training';
import { SportInput } from '@/ui/form-fields';
import { Column } from '@/ui/layout';
import { List } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { useDebounced } from '@/ui/use-debounced';
import { ActivityRow } from './activity-row';

const { activities } = contract;

/** A shorter list needs no search. */
const SEARCH_FROM = 10;

export const useLatestActivity = (): Activity | undefined =>
  useList(activities.list, { query: {} }, KEPT).items?.[0];

function Pending({ writes }: { writes: ReturnType<typeof useQueuedActivities> }): ReactNode {
  const navigation = useNavigation();
  return [...writes].reverse().map(({ id, input, refusal }) => (
    <ActivityRow key={id} activity={input.body} onPress={() => navigation.navigate('Outbox')}>
      <Tag tone={refusal ? 'danger' : 'info'} label={refusal ? 'Refused' : 'Pending'} />
    </ActivityRow>
  ));
}

interface Props {
  /** Someone else's, for their coach. */
  userId?: string;
  header?: ReactNode;
  empty: ReactElement;
  selectedId?: string | undefined;
  onOpen(id: string): void;
  onRefresh?(): Promise<unknown>;
}

export function ActivityList({ userId, header, empty, selectedId, onOpen, onRefresh }: Props): ReactNode {
  const [[text, setText], [sport, setSport]] = [useState(''), useState<Sport | null>(null)];
  const q = useDebounced(text.trim());
  const isFiltered = Boolean(q || sport);
  const source = useList(
    activities.list,
    { query: { userId, q: q || undefined, sport: sport ?? undefined } },
    isFiltered || userId ? {} : KEPT,
  );
  // A write stays queued until its reply is in, by when the list may have it already.
  const waiting = useQueuedActivities().filter(({ id }) => !source.items?.some((sent) => sent.id === id));
  const isWaiting = waiting.length > 0 && !userId;
  return (
    <List
      source={{ ...source, reload: () => Promise.all([source.reload(), onRefresh?.()]) }}
      header={
        <>
          {header}
          {(text !== '' || isFiltered || (source.items?.length ?? 0) >= SEARCH_FROM) && (
            <SearchBar label="Search titles" value={text} onChange={setText}>
              <SportInput label="Sport" none="All sports" value={sport} onChange={setSport} />
            </SearchBar>
          )}
          {isWaiting && <Pending writes={waiting} />}
        </>
      }
      row={(activity) => (
        <ActivityRow
          activity={activity}
          selected={activity.id === selectedId}
          onPress={() => onOpen(activity.id)}
        />
      )}
      empty={
        isFiltered ? (
          <Empty title="Nothing matches" text="Try other words, or all sports." />
        ) : isWaiting ? (
          <Column />
        ) : (
          empty
        )
      }
    />
  );
}
