import { contract } from '@fieldday/core';
import type { ReactNode } from 'react';
import { useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { Field } from '@/ui/field';
import { optionsOf, Select } from '@/ui/select';
import { ListingRow } from './listing-grid';

const { listings } = contract;

/** For the composer: the listing that a post links to, or a choice among one's own. */
export function ListingToShare({
  value,
  onChange,
}: {
  value: string | undefined;
  onChange(id: string | undefined): void;
}): ReactNode {
  const id = useSession(({ session }) => session?.userId ?? '');
  const chosen = useRead(
    listings.get,
    { params: { id: value ?? '' } },
    { enabled: value !== undefined },
  ).data;
  const own =
    useRead(listings.ofSeller, { params: { id }, query: { limit: 100 } }).data?.items.filter(
      ({ status }) => status === 'active',
    ) ?? [];
  if (!value && own.length === 0) return null;
  return (
    <Field label="Listing">
      {chosen && <ListingRow listing={chosen} />}
      {value ? (
        <Button kind="plain" label="Leave the listing out" onPress={() => onChange(undefined)} />
      ) : (
        <Select
          label="Listing"
          placeholder="Link one of yours"
          icon="tag-outline"
          options={optionsOf(own, ({ title }) => title)}
          value={undefined}
          onChange={onChange}
        />
      )}
    </Field>
  );
}
