import { addDays, contract, type Listing, type Order, postalAddress, weekdayOf } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { useWatch } from 'react-hook-form';
import { z } from 'zod';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { MeetingChoice, mayBuyHere, orderChanged, refreshMarket, useMeetings } from '@/features/orders';
import { ChooseOne, Segments } from '@/ui/choices';
import { Checkbox } from '@/ui/field';
import { TextField } from '@/ui/form';
import { DayField, FieldGrid, FormField } from '@/ui/form-fields';
import { FormBody, useFormOf } from '@/ui/form-frames';
import { Column, Row } from '@/ui/layout';
import { useMoney } from '@/ui/money';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useFormat } from '@/ui/use-format';
import { ListingRow } from './listing-grid';

const { listings, orders } = contract;

/** The address is checked only when something is shipped. */
const schema = orders.create.body
  .pick({ delivery: true, size: true, startDate: true, wantsGear: true })
  .extend({ address: z.record(z.string(), z.string()), eventId: z.string().nullable() })
  .superRefine(({ delivery, address }, context) => {
    const issues = delivery === 'shipping' ? (postalAddress.safeParse(address).error?.issues ?? []) : [];
    for (const { message, path } of issues)
      context.addIssue({ code: 'custom', message, path: ['address', ...path] });
  });

function Sum({ name, amount, total }: { name: string; amount: string; total?: boolean }): ReactNode {
  return (
    <Row style={{ justifyContent: 'space-between' }}>
      <Text variant={total ? 'heading' : 'body'} color={total ? 'text' : 'quiet'}>
        {name}
      </Text>
      <Text variant={total ? 'title' : 'body'}>{amount}</Text>
    </Row>
  );
}

function Checkout({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const money = useMoney();
  const today = useFormat().today();
  const [idempotencyKey] = useState(randomUUID);
  const { id: listingId, kind, pickup, postageCents, currency, stock, placeName } = listing;
  const isGoods = kind === 'used_item' || kind === 'product';
  const form = useFormOf(schema, {
    delivery: isGoods ? (pickup ? 'pickup' : 'shipping') : undefined,
    size: stock.length === 1 ? stock[0]?.size : undefined,
    startDate: kind === 'program' ? addDays(today, (8 - weekdayOf(today)) % 7) : undefined,
    eventId: null,
    wantsGear: true,
    address: {
      name: useMe().data?.profile?.displayName ?? '',
      street: '',
      postcode: '',
      city: '',
      country: '',
    },
  });
  const ships = useWatch({ control: form.control, name: 'delivery' }) === 'shipping';
  const shared = useMeetings(listingId).data?.items ?? [];
  const places = ships ? [] : shared;
  // An event that is called off meanwhile is refused beside this field, so it stays.
  const offersEvents = useWatch({ control: form.control, name: 'eventId' }) ? !ships : places.length > 0;
  const priceCents = listing.myPriceCents ?? listing.priceCents;
  const expectedCents = priceCents + (ships ? (postageCents ?? 0) : 0);

  function buy({ address, eventId, ...choices }: z.output<typeof schema>): Promise<Order> {
    const body = {
      ...choices,
      listingId,
      expectedCents,
      eventId: (!ships && eventId) || undefined,
      address: ships ? postalAddress.parse(address) : undefined,
    };
    return api(orders.create, { body, idempotencyKey }).then(orderChanged).finally(refreshMarket);
  }
  return (
    <FormBody
      form={form}
      action={expectedCents === 0 ? 'Take it' : 'Place order'}
      save={buy}
      onSaved={({ id }) => navigation.dispatch(StackActions.replace('Order', { id }))}
    >
      <ListingRow listing={listing} />
      {stock.length > 1 && (
        <FormField form={form} name="size" label="Size">
          {({ value = '', ...control }) => (
            <ChooseOne
              {...control}
              value={value}
              options={Object.fromEntries(
                stock.filter(({ count }) => count > 0).map(({ size }) => [size, size]),
              )}
            />
          )}
        </FormField>
      )}
      {isGoods && (
        <FormField
          form={form}
          name="delivery"
          label="Delivery"
          hint={
            ships
              ? 'The seller sees your address once you have paid.'
              : offersEvents
                ? undefined
                : `${placeName && `In ${placeName}. `}You agree on a time and place by message.`
          }
        >
          {({ value = 'pickup', label, onChange }) =>
            pickup && postageCents !== null ? (
              <Segments
                label={label}
                value={value}
                onChange={onChange}
                options={{ pickup: 'Pickup', shipping: 'Shipping' }}
              />
            ) : (
              <Text variant="strong">{ships ? 'Shipping' : 'Pickup'}</Text>
            )
          }
        </FormField>
      )}
      {offersEvents && (
        <FormField
          form={form}
          name="eventId"
          label="Where to meet"
          hint={`These are the events that you and ${listing.seller.displayName} are both going to.`}
        >
          {(control) => <MeetingChoice {...control} places={places} />}
        </FormField>
      )}
      {ships && (
        <Column gap="m">
          <TextField form={form} name="address.name" label="Name" autoComplete="name" />
          <TextField
            form={form}
            name="address.street"
            label="Street and number"
            autoComplete="street-address"
          />
          <FieldGrid>
            <TextField form={form} name="address.postcode" label="Postcode" autoComplete="postal-code" />
            <TextField form={form} name="address.city" label="Town" />
          </FieldGrid>
          <TextField form={form} name="address.country" label="Country" autoComplete="country" />
        </Column>
      )}
      {listing.gearHistory && (
        <FormField
          form={form}
          name="wantsGear"
          label="Its history"
          hint="It arrives at the handover, with its distance and age."
        >
          {({ value = true, onChange }) => (
            <Checkbox label="Add it to my gear" checked={value} onChange={onChange} />
          )}
        </FormField>
      )}
      {kind === 'program' && (
        <DayField
          form={form}
          name="startDate"
          label="First day"
          hint="Its sessions go into your Plan from this day."
        />
      )}
      <Column gap="xs">
        <Sum
          name={priceCents < listing.priceCents ? 'Agreed price' : 'Price'}
          amount={money(priceCents, currency)}
        />
        {ships && <Sum name="Postage" amount={money(postageCents ?? 0, currency)} />}
        <Sum total name="Total" amount={money(expectedCents, currency)} />
        {expectedCents > 0 && (
          <Text variant="small" color="quiet">
            Placing the order holds it for you. You pay in the next step.
          </Text>
        )}
      </Column>
    </FormBody>
  );
}

export function CheckoutScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Buy">
      <Loaded query={useRead(listings.get, { params })}>
        {(listing) =>
          mayBuyHere(listing.kind) ? (
            <Checkout listing={listing} />
          ) : (
            <Empty
              icon="forum-outline"
              title="Message the seller"
              text="Programmes aren't sold in this app."
            />
          )
        }
      </Loaded>
    </Screen>
  );
}
