import {
  CATEGORY_NAMES,
  contract,
  type GearHistory,
  type Listing,
  type ListingKind,
  MAX_LISTING_PHOTOS,
} from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { type DefaultValues, useWatch } from 'react-hook-form';
import type { z } from 'zod';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { PlanGate, usePlanAccess } from '@/features/billing';
import { refreshMarket } from '@/features/orders';
import { PlaceInput } from '@/features/places';
import { Attachments } from '@/features/uploads';
import { Segments } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { TextField } from '@/ui/form';
import { FieldGrid, FormField, NumberField, SportField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { useOwnCurrency } from '@/ui/money';
import { Screen } from '@/ui/screen';
import { Select } from '@/ui/select';
import { Empty, Loaded } from '@/ui/states';
import { KIND_NAMES } from './labels';
import { GoodsFields, HistoryField, PriceFields, ProgrammeField } from './listing-fields';
import {
  blankListing,
  bodyOf,
  type ListingValues,
  listingOfGear,
  listingSchema,
  valuesOf,
} from './listing-schema';
import { changeListing } from './queries';

const { listings } = contract;

function ListingForm({
  start,
  listing,
  history,
}: {
  start: DefaultValues<ListingValues>;
  listing?: Listing;
  history?: GearHistory | null;
}): ReactNode {
  const navigation = useNavigation();
  const form = useFormOf(listingSchema, start);
  const [kind, draft] = useWatch({ control: form.control, name: ['kind', 'draft'] });
  const hasShop = usePlanAccess('pro') === 'full';
  const [[opened, idempotencyKey]] = useState([listing, randomUUID()] as const);
  const unpublished = !opened || opened.status === 'draft';

  async function save(values: z.output<typeof listingSchema>): Promise<string> {
    const body = bodyOf(values, opened);
    if (opened) return changeListing(opened.id, body).then(() => opened.id);
    const { id } = await api(listings.create, { body: { ...body, kind }, idempotencyKey });
    refreshMarket();
    return id;
  }
  return (
    <FormBody
      form={form}
      action={!unpublished ? 'Save changes' : draft ? 'Save draft' : 'Publish listing'}
      save={save}
      onSaved={(id) =>
        opened ? navigation.goBack() : navigation.dispatch(StackActions.replace('Listing', { id }))
      }
    >
      {hasShop && !opened && !history && (
        <FormField form={form} name="kind" label="What it is">
          {(control) => <Segments {...control} options={KIND_NAMES} />}
        </FormField>
      )}
      <FormField
        form={form}
        name="photoKeys"
        label="Photos"
        hint={`Up to ${MAX_LISTING_PHOTOS}. The first is its cover.`}
      >
        {({ value, onChange }) => (
          <Attachments
            maxPhotos={MAX_LISTING_PHOTOS}
            files={value}
            onChange={(edit) => onChange(edit(form.getValues('photoKeys')))}
          />
        )}
      </FormField>
      <TextField
        form={form}
        name="title"
        label="Title"
        placeholder={kind === 'used_item' ? 'Road bike, 56 cm' : undefined}
      />
      <PriceFields form={form} />
      {history && <HistoryField form={form} history={history} />}
      <FieldGrid>
        <FormField form={form} name="category" label="Category">
          {(control) => (
            <Select {...control} icon="tag-outline" placeholder="Choose" options={CATEGORY_NAMES} />
          )}
        </FormField>
        <SportField form={form} name="sport" label="Sport" none="Any sport" />
      </FieldGrid>
      <TextField
        form={form}
        name="description"
        label="Description (optional)"
        placeholder={kind === 'used_item' ? 'Its age, its marks, and why it is going' : undefined}
        multiline
      />
      {(kind === 'used_item' || kind === 'product') && (
        <GoodsFields form={form} isProduct={kind === 'product'} />
      )}
      {kind === 'service' && (
        <NumberField
          form={form}
          name="sessions"
          label="Sessions"
          hint="More than one makes it a pack, which you count down."
          decimals={0}
        />
      )}
      {kind === 'program' && <ProgrammeField form={form} />}
      <FormField
        form={form}
        name="place"
        label="Area"
        hint="It is stored and shown to about a kilometre, never more closely."
      >
        {(control) => <PlaceInput {...control} />}
      </FormField>
      {unpublished && (
        <FormField form={form} name="draft" label="Not ready?">
          {({ value, onChange }) => (
            <Checkbox label="Keep it as a draft" checked={value} onChange={onChange} />
          )}
        </FormField>
      )}
    </FormBody>
  );
}

function GearListingForm({ id, blank }: { id: string; blank: DefaultValues<ListingValues> }): ReactNode {
  return (
    <Loaded query={useRead(contract.gear.list, {})}>
      {({ items }) => {
        const item = items.find((gear) => gear.id === id && !gear.sold);
        return item ? (
          <ListingForm start={{ ...blank, ...listingOfGear(item) }} history={item.history} />
        ) : (
          <Empty icon="link-off" title="Not available" text="This gear is sold or deleted." />
        );
      }}
    </Loaded>
  );
}

export function NewListingScreen({
  route,
}: StaticScreenProps<{ kind?: ListingKind; gear?: string } | undefined>): ReactNode {
  const profile = useMe().data?.profile;
  const currency = useOwnCurrency();
  const gearId = route.params?.gear;
  const forShop = route.params?.kind === 'product';
  const blank =
    profile &&
    blankListing(forShop ? 'product' : 'used_item', currency, {
      name: profile.homeName || 'Near home',
      lat: profile.homeLat,
      lng: profile.homeLng,
    });
  const form =
    blank && (gearId ? <GearListingForm id={gearId} blank={blank} /> : <ListingForm start={blank} />);
  return <Screen title="Create listing">{forShop ? <PlanGate plan="pro">{form}</PlanGate> : form}</Screen>;
}

export function EditListingScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Edit listing">
      <Loaded query={useRead(listings.get, { params })}>
        {(listing) => (
          <ListingForm start={valuesOf(listing)} listing={listing} history={listing.gearHistory} />
        )}
      </Loaded>
    </Screen>
  );
}
