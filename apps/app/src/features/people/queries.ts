import { contract, type Page, type PersonToFollow } from '@fieldday/core';
import { keepPreviousData, type UseQueryResult } from '@tanstack/react-query';
import { refresh, updateItem, useRead } from '@/data/reads';
import { useDebounced } from '@/ui/use-debounced';

const { follows, search, people, feed } = contract;

export function usePeopleSearch(typed: string | undefined): UseQueryResult<Page<PersonToFollow>> {
  const q = useDebounced(typed);
  return useRead(
    search.people,
    { query: { q: q?.trim().slice(0, 100) || '@' } },
    { enabled: q !== undefined, placeholderData: keepPreviousData },
  );
}

/** Rows stay where they are, so that a slip can be undone at once. */
export function showFollow({ id, myFollow }: Pick<PersonToFollow, 'id' | 'myFollow'>): void {
  updateItem(
    [people.get, search.people, search.suggestions, follows.followers, follows.following, feed.likers],
    { id, myFollow },
  );
}

export const refreshFollows = (): void =>
  refresh(people.get, people.me, follows.requests, feed.home, feed.byAuthor);
