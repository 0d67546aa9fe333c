import { CATEGORY_NAMES, CONDITION_NAMES, MAX_PRICE_CENTS, type MarketFilter } from '@fieldday/core';
import { type ReactNode, useState } from 'react';
import { Button } from '@/ui/button';
import { ChooseOne, type Options } from '@/ui/choices';
import { Field } from '@/ui/field';
import { FieldGrid, SportInput } from '@/ui/form-fields';
import { CurrencySelect, MoneyInput, useOwnCurrency } from '@/ui/money';
import { Select } from '@/ui/select';
import { Sheet } from '@/ui/sheet';
import { useFormat } from '@/ui/use-format';
import { narrow, SELLER_TYPES } from './filters';

const ANY = 'any';
const DISTANCES = [5, 25, 100, 500];

interface Choice {
  label: string;
  options: Options<string>;
  value: string;
  onChange(value: string): void;
}

function priceError({
  minPriceCents: least = 0,
  maxPriceCents: most = MAX_PRICE_CENTS,
}: MarketFilter): string | undefined {
  if (![least, most].every((cents) => Number.isInteger(cents) && cents <= MAX_PRICE_CENTS))
    return 'Enter a price such as 20.';
  return least > most ? 'The highest price is below the lowest.' : undefined;
}

export function FilterSheet({ filter, onClose }: { filter: MarketFilter; onClose(): void }): ReactNode {
  const format = useFormat();
  const own = useOwnCurrency();
  const [draft, setDraft] = useState({ ...filter, currency: filter.currency ?? own });
  const set = (changes: MarketFilter): void =>
    setDraft({ ...draft, ...changes, currency: changes.currency ?? draft.currency });
  const choice = (
    label: string,
    field: 'category' | 'condition' | 'sellerType',
    options: Options<string>,
  ): Choice => ({
    label,
    options: { [ANY]: 'Any', ...options },
    value: draft[field] ?? ANY,
    onChange: (value) => set({ [field]: value === ANY ? undefined : value }),
  });
  const radii = [
    ...new Set(
      [
        ...DISTANCES.map((distance) => Math.round(distance * format.units.length.size)),
        filter.radius_m ?? [],
      ].flat(),
    ),
  ];
  const error = priceError(draft);
  function show(): void {
    if (error) return;
    narrow(draft);
    onClose();
  }
  return (
    <Sheet
      title="Filters"
      onClose={onClose}
      footer={<Button kind="primary" label="Show listings" onPress={show} />}
    >
      <Field label="Distance">
        <ChooseOne<string>
          label="Distance"
          options={{
            ...Object.fromEntries(radii.map((metres) => [metres, format.distance(metres)])),
            [ANY]: 'Anywhere',
          }}
          value={String(draft.radius_m ?? ANY)}
          onChange={(metres) => set({ radius_m: metres === ANY ? undefined : Number(metres) })}
        />
      </Field>
      <FieldGrid>
        <Field label="Category">
          <Select icon="tag-outline" {...choice('Category', 'category', CATEGORY_NAMES)} />
        </Field>
        <Field label="Sport">
          <SportInput
            label="Sport"
            none="Any"
            value={draft.sport ?? null}
            onChange={(sport) => set({ sport: sport ?? undefined })}
          />
        </Field>
      </FieldGrid>
      <Field label="Condition">
        <ChooseOne {...choice('Condition', 'condition', CONDITION_NAMES)} />
      </Field>
      <Field label="Seller">
        <ChooseOne {...choice('Seller', 'sellerType', SELLER_TYPES)} />
      </Field>
      <Field label="Price" error={error} hint="With a price, only listings in that currency are shown.">
        <FieldGrid narrow>
          <MoneyInput
            label="Lowest price"
            placeholder="From"
            currency={draft.currency}
            value={draft.minPriceCents}
            onChange={(cents) => set({ minPriceCents: cents ?? undefined })}
          />
          <MoneyInput
            label="Highest price"
            placeholder="To"
            currency={draft.currency}
            value={draft.maxPriceCents}
            onChange={(cents) => set({ maxPriceCents: cents ?? undefined })}
          />
          <CurrencySelect
            label="Currency"
            value={draft.currency}
            onChange={(currency) => set({ currency })}
          />
        </FieldGrid>
      </Field>
    </Sheet>
  );
}
