import {
  CATEGORY_NAMES,
  CONDITION_NAMES,
  contract,
  distanceM,
  type Listing,
  type ListingStatus,
  SPORT_NAMES,
} from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { HistoryFigures } from '@/features/gear';
import { reportItem } from '@/features/moderation';
import { mayBuyHere } from '@/features/orders';
import { useHome } from '@/features/places';
import { Button } from '@/ui/button';
import { Gallery } from '@/ui/gallery';
import { Card, Column, Row } from '@/ui/layout';
import { MenuButton } from '@/ui/menu';
import { useMoney } from '@/ui/money';
import { Notice, Tag } from '@/ui/notice';
import { Panel, Panels } from '@/ui/panels';
import { Footer, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useAction, useDeletion } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { KIND_NAMES, statusOf } from './labels';
import { Heart } from './listing-grid';
import { changeListing, usePrice } from './queries';
import { SellerRow } from './shop-screen';

const { listings } = contract;

const useIsMine = ({ sellerId }: Listing): boolean =>
  useSession(({ session }) => session?.userId === sellerId);

function Facts({ listing }: { listing: Listing }): ReactNode {
  const format = useFormat();
  const money = useMoney();
  const { kind, condition, sport, stock, sessions, pickup, postageCents, currency } = listing;
  const isGoods = kind === 'used_item' || kind === 'product';
  const away = distanceM(useHome(), listing);
  const facts = {
    Type: !isGoods && KIND_NAMES[kind],
    Sessions: sessions > 1 && String(sessions),
    Condition: condition && CONDITION_NAMES[condition],
    Brand: listing.brand,
    Size: listing.size,
    'In stock': stock.map(({ size, count }) => (size ? `${size}: ${count}` : count)).join(', '),
    Category: CATEGORY_NAMES[listing.category],
    Sport: sport && SPORT_NAMES[sport],
    [isGoods && pickup ? 'Pickup' : 'Where']:
      kind !== 'program' &&
      [listing.placeName, away < 2000 ? 'Close by' : `About ${format.distance(away)} away`]
        .filter(Boolean)
        .join(' · '),
    Shipping: postageCents !== null && (postageCents === 0 ? 'Free' : money(postageCents, currency)),
    Listed: listing.status !== 'draft' && format.ago(listing.createdAt),
  };
  return (
    <Panel title="Details">
      {listing.description ? <Text selectable>{listing.description}</Text> : null}
      <Column gap="xs">
        {Object.entries(facts).map(([name, value]) =>
          value ? (
            <Row key={name} style={{ alignItems: 'flex-start' }}>
              <Text variant="small" color="quiet" style={{ minWidth: 88, flexShrink: 0 }}>
                {name}
              </Text>
              <Text variant="smallStrong">{value}</Text>
            </Row>
          ) : null,
        )}
      </Column>
    </Panel>
  );
}

function ListingMenu({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const { id, status, kind, orderId } = listing;
  const mine = useIsMine(listing);
  const set = useAction((wanted: ListingStatus) => changeListing(id, { status: wanted }));
  const remove = useDeletion(
    'Remove this listing?',
    "It can't be brought back. Its orders stay.",
    () => changeListing(id, { status: 'removed' }).then(navigation.goBack),
    'Yes, remove it',
  );
  const [free, used, shown] = [
    mine && !orderId && status !== 'removed',
    kind === 'used_item',
    status === 'active' || status === 'reserved',
  ];
  return (
    <MenuButton
      title="Listing options"
      color="onBoard"
      items={[
        shown && {
          icon: 'newspaper-variant',
          title: 'Share to your feed',
          onPress: () => navigation.navigate('NewPost', { listing: id }),
        },
        free &&
          used &&
          status === 'active' && {
            icon: 'lock',
            title: 'Mark as reserved',
            onPress: () => set.run('reserved'),
          },
        free && used && shown && { icon: 'check', title: 'Mark as sold', onPress: () => set.run('sold') },
        free &&
          used &&
          (status === 'reserved' || status === 'sold') && {
            icon: 'undo',
            title: 'Put it back on sale',
            onPress: () => set.run('active'),
          },
        free &&
          status === 'active' && {
            icon: 'eye-off',
            title: 'Turn it into a draft',
            onPress: () => set.run('draft'),
          },
        (free || (mine && status === 'sold')) && {
          icon: 'delete-outline',
          title: 'Remove listing',
          danger: true,
          onPress: remove.run,
        },
        !mine && reportItem('listing', id),
      ]}
    />
  );
}

function Actions({ listing }: { listing: Listing }): ReactNode {
  const navigation = useNavigation();
  const price = usePrice();
  const { id, orderId, myPriceCents, currency, status } = listing;
  const params = { id };
  const mine = useIsMine(listing);
  const message = useAction(async () =>
    navigation.navigate('Thread', { id: (await api(listings.enquire, { params })).threadId }),
  );
  const publish = useAction(() => changeListing(id, { status: 'active' }));
  const buys = myPriceCents !== null && mayBuyHere(listing.kind);
  if (status === 'removed') return null;
  return (
    <Footer>
      <Row>
        {!mine && (
          <Button
            kind={buys || orderId ? 'secondary' : 'primary'}
            icon="forum-outline"
            label="Message seller"
            busy={message.busy}
            onPress={message.run}
            grow={!buys && !orderId}
          />
        )}
        {mine && !orderId && (
          <Button
            icon="pencil"
            label="Edit"
            onPress={() => navigation.navigate('EditListing', params)}
            grow
          />
        )}
        {status === 'draft' && (
          <Button kind="primary" label="Publish" busy={publish.busy} onPress={publish.run} grow />
        )}
        {orderId && (
          <Button
            kind="primary"
            label="View order"
            onPress={() => navigation.navigate('Order', { id: orderId })}
            grow
          />
        )}
        {buys && (
          <Button
            kind="primary"
            label={
              myPriceCents < listing.priceCents
                ? `Buy for ${price({ priceCents: myPriceCents, currency })}`
                : 'Buy'
            }
            onPress={() => navigation.navigate('Checkout', params)}
            grow
          />
        )}
      </Row>
    </Footer>
  );
}

function ListingView({ listing, reload }: { listing: Listing; reload(): Promise<unknown> }): ReactNode {
  const navigation = useNavigation();
  const status = statusOf(listing);
  return (
    <>
      <Panels onRefresh={reload} main={<Gallery media={listing.photos} />}>
        <Card style={{ marginBottom: 0 }}>
          <Column gap="xs" style={{ padding: SPACE.l }}>
            <Row>
              <Text variant="display">{usePrice()(listing)}</Text>
              <Column fill style={{ alignItems: 'flex-start' }}>
                {status && <Tag label={status} />}
              </Column>
              <Heart listing={listing} />
            </Row>
            <Text variant="heading" role="heading" aria-level={2}>
              {listing.title}
            </Text>
            {listing.status === 'draft' && (
              <Notice icon="eye-off" text="Only you can see this until you publish it." />
            )}
            {listing.status === 'reserved' && listing.myPriceCents !== null && (
              <Notice tone="good" text="It is reserved for you." />
            )}
          </Column>
          <SellerRow
            seller={listing.seller}
            onPress={() => navigation.dispatch(StackActions.push('Shop', { id: listing.sellerId }))}
          />
        </Card>
        {listing.gearHistory && (
          <Panel title="History">
            <HistoryFigures history={listing.gearHistory} />
            <Text variant="small" color="quiet">
              The seller chose to show these totals from their training log, as of the listing's last change.
              They pass to the buyer. Routes and dates never do.
            </Text>
          </Panel>
        )}
        <Facts listing={listing} />
      </Panels>
      <Actions listing={listing} />
    </>
  );
}

export function ListingScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useRead(listings.get, { params: { id: params.id } }, { staleTime: 0 });
  return (
    <Screen title="Listing" actions={query.data && <ListingMenu listing={query.data} />}>
      <Loaded query={query}>{(listing) => <ListingView listing={listing} reload={query.refetch} />}</Loaded>
    </Screen>
  );
}
