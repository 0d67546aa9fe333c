import { CONDITION_NAMES, contract, type GearHistory, MAX_SIZES } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useFieldArray, useWatch } from 'react-hook-form';
import { useRead } from '@/data/reads';
import { HistoryFigures } from '@/features/gear';
import { Button, IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Checkbox, FieldError } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FieldGrid, FormField, NumberField } from '@/ui/form-fields';
import type { FormOf } from '@/ui/form-frames';
import { Column, Row } from '@/ui/layout';
import { CurrencySelect, inCurrency, MoneyInput } from '@/ui/money';
import { optionsOf, Select } from '@/ui/select';
import type { listingSchema } from './listing-schema';

interface Props {
  form: FormOf<typeof listingSchema>;
}

export function PriceFields({ form }: Props): ReactNode {
  const currency = useWatch({ control: form.control, name: 'currency' });
  return (
    <FieldGrid>
      <FormField form={form} name="priceCents" label="Price" hint="0 gives it away.">
        {(control) => <MoneyInput {...control} currency={currency} />}
      </FormField>
      <FormField form={form} name="currency" label="Currency">
        {({ label, onChange }) => (
          <CurrencySelect
            label={label}
            value={currency}
            onChange={(chosen) => {
              for (const field of ['priceCents', 'postageCents'] as const) {
                const cents = form.getValues(field);
                if (cents) form.setValue(field, inCurrency(cents, currency, chosen));
              }
              onChange(chosen);
            }}
          />
        )}
      </FormField>
    </FieldGrid>
  );
}

function StockFields({ form }: Props): ReactNode {
  const { fields, append, remove } = useFieldArray({ control: form.control, name: 'stock' });
  return (
    <Column gap="s">
      {fields.map(({ id }, at) => (
        <Row key={id} style={{ alignItems: 'flex-end' }}>
          <Column fill>
            <TextField
              form={form}
              name={`stock.${at}.size`}
              label={`Size ${at + 1}`}
              placeholder="One size"
            />
          </Column>
          <Column fill>
            <NumberField form={form} name={`stock.${at}.count`} label={`In stock ${at + 1}`} decimals={0} />
          </Column>
          {fields.length > 1 && (
            <IconButton icon="close" label={`Remove size ${at + 1}`} onPress={() => remove(at)} />
          )}
        </Row>
      ))}
      <FieldError error={form.formState.errors.stock?.message} />
      {fields.length < MAX_SIZES && (
        <Button
          kind="plain"
          icon="plus"
          label="Add a size"
          onPress={() => append({ size: '', count: 1 })}
          style={{ alignSelf: 'flex-start' }}
        />
      )}
    </Column>
  );
}

export function GoodsFields({ form, isProduct }: Props & { isProduct: boolean }): ReactNode {
  const [ships, currency] = useWatch({ control: form.control, name: ['ships', 'currency'] });
  return (
    <>
      <FormField form={form} name="condition" label="Condition">
        {({ value, ...control }) => (
          <Segments {...control} value={value ?? 'used'} options={CONDITION_NAMES} />
        )}
      </FormField>
      <FieldGrid>
        <TextField form={form} name="brand" label="Brand (optional)" autoCapitalize="words" />
        {!isProduct && <TextField form={form} name="size" label="Size (optional)" />}
      </FieldGrid>
      {isProduct && <StockFields form={form} />}
      <FormField form={form} name="pickup" label="Delivery">
        {({ value, onChange }) => (
          <>
            <Checkbox label="Pickup" checked={value} onChange={onChange} />
            <Checkbox
              label="Shipping"
              checked={ships}
              onChange={(wanted) => form.setValue('ships', wanted, { shouldDirty: true })}
            />
          </>
        )}
      </FormField>
      {ships && (
        <FormField form={form} name="postageCents" label="Postage">
          {(control) => <MoneyInput {...control} currency={currency} />}
        </FormField>
      )}
    </>
  );
}

export function HistoryField({ form, history }: Props & { history: GearHistory }): ReactNode {
  return (
    <FormField
      form={form}
      name="showsHistory"
      label="History from your gear"
      hint="Buyers see only these totals, counted when you save: no routes, dates or activities. At the handover the history passes to the buyer, and your gear is retired."
    >
      {({ value, onChange }) => (
        <>
          <Checkbox label="Sell it with its history" checked={value} onChange={onChange} />
          {value && <HistoryFigures history={history} />}
        </>
      )}
    </FormField>
  );
}

export function ProgrammeField({ form }: Props): ReactNode {
  const navigation = useNavigation();
  const programmes = useRead(contract.programmes.list, {}).data?.items;
  return (
    <FormField
      form={form}
      name="programmeId"
      label="Programme"
      hint="The buyer gets a copy in their Plan. In the iOS app, buyers message you instead."
    >
      {({ value, ...control }) =>
        programmes?.length === 0 ? (
          <Button
            icon="plus"
            label="Build a programme first"
            onPress={() => navigation.navigate('NewProgramme')}
          />
        ) : (
          <Select<string>
            {...control}
            icon="calendar"
            placeholder="Choose one of yours"
            value={value ?? undefined}
            options={optionsOf(programmes ?? [], ({ title }) => title)}
          />
        )
      }
    </FormField>
  );
}
