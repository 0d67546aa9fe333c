import { contract, type Enquiry, type Thread } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useServerMessage } from '@/data/live';
import { useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { mayBuyHere, refreshMarket } from '@/features/orders';
import { Button } from '@/ui/button';
import { FormField } from '@/ui/form-fields';
import { FormSheet, useFormOf } from '@/ui/form-frames';
import { Column, Row } from '@/ui/layout';
import { MoneyInput, useMoney } from '@/ui/money';
import { Text } from '@/ui/text';
import { useColors } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { ListingRow } from './listing-grid';
import { changeListing } from './queries';

const { listings } = contract;

function OfferSheet({ enquiry: { id, listing }, onClose }: { enquiry: Enquiry; onClose(): void }): ReactNode {
  const form = useFormOf(listings.offer.body, {});
  return (
    <FormSheet
      title="Make an offer"
      form={form}
      action="Send offer"
      onClose={onClose}
      save={(body) => api(listings.offer, { params: { id }, body }).then(refreshMarket)}
    >
      <FormField
        form={form}
        name="amountCents"
        label="Your offer"
        hint={`It is listed at ${useMoney()(listing.priceCents, listing.currency)}. An accepted price holds for two days, without postage.`}
      >
        {(control) => <MoneyInput {...control} currency={listing.currency} autoFocus />}
      </FormField>
    </FormSheet>
  );
}

function Moves({ enquiry }: { enquiry: Enquiry }): ReactNode {
  const navigation = useNavigation();
  const money = useMoney();
  const [offering, setOffering] = useState(false);
  const { id, listing, offer, buyerId } = enquiry;
  const isBuyer = useSession(({ session }) => session?.userId === buyerId);
  const answer = useAction((chosen: 'accept' | 'decline') =>
    api(listings.offer, {
      params: { id },
      body: { amountCents: offer?.amountCents ?? 0, answer: chosen },
    }).finally(refreshMarket),
  );
  const reserve = useAction(() =>
    changeListing(listing.id, { status: 'reserved', reservedForId: buyerId }).then(() =>
      toast('Only they can buy it now.'),
    ),
  );
  if (!enquiry.available) return null;
  const [toAnswer, agreed, haggles] = [
    offer?.status === 'open' && !offer.mine,
    offer?.status === 'accepted',
    listing.kind === 'used_item' && listing.priceCents > 0,
  ];
  const standing =
    offer &&
    {
      open: offer.mine ? 'You offered' : 'They offer',
      accepted: 'Agreed at',
      declined: 'Declined:',
      expired: 'Lapsed:',
    }[offer.status];
  return (
    <Column gap="xs" style={{ paddingHorizontal: SPACE.l, paddingVertical: SPACE.s }}>
      {offer && (
        <Text variant="strong" aria-live="polite">
          {standing} {money(offer.amountCents, listing.currency)}
        </Text>
      )}
      <Row wrap>
        {toAnswer && <Button label="Decline" onPress={() => answer.run('decline')} grow />}
        {haggles && !agreed && (
          <Button label={toAnswer ? 'Counter' : 'Make an offer'} onPress={() => setOffering(true)} grow />
        )}
        {toAnswer && (
          <Button
            kind="primary"
            label="Accept"
            busy={answer.busy}
            onPress={() => answer.run('accept')}
            grow
          />
        )}
        {!toAnswer && isBuyer && mayBuyHere(listing.kind) && (
          <Button
            kind={agreed ? 'primary' : 'secondary'}
            label="Buy"
            onPress={() => navigation.navigate('Checkout', { id: listing.id })}
            grow
          />
        )}
        {!toAnswer && !isBuyer && listing.kind === 'used_item' && listing.status === 'active' && (
          <Button label="Reserve for them" busy={reserve.busy} onPress={reserve.run} grow />
        )}
      </Row>
      {offering && <OfferSheet enquiry={enquiry} onClose={() => setOffering(false)} />}
    </Column>
  );
}

/** Above a thread about a listing. Every offer is also a message, so a message is the sign to look again. */
export function DealBar({ thread }: { thread: Thread }): ReactNode {
  const { surface, rule } = useColors();
  const { data, error } = useRead(
    listings.enquiry,
    { params: { id: thread.subjectId ?? '' } },
    { staleTime: 0 },
  );
  useServerMessage((update) => update.type === 'message' && update.threadId === thread.id && refreshMarket());
  if (!data || error) return null;
  return (
    <Column style={{ backgroundColor: surface, borderBottomWidth: 1, borderColor: rule }}>
      <ListingRow listing={data.listing} />
      <Moves enquiry={data} />
    </Column>
  );
}
