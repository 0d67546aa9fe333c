import { contract, type Review, type Seller } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useList, useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { usePlanAccess } from '@/features/billing';
import { reportItem } from '@/features/moderation';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, MenuRow } from '@/ui/list';
import { counted } from '@/ui/measures';
import { MenuButton } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Footer, Screen } from '@/ui/screen';
import { Stars } from '@/ui/stars';
import { Empty, Loaded } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { ListingGrid } from './listing-grid';

const { listings } = contract;

export function SellerRow({ seller, onPress }: { seller: Seller; onPress(): void }): ReactNode {
  const format = useFormat();
  return (
    <ListRow onPress={onPress}>
      <Avatar person={seller} size={44} />
      <Column fill>
        <Text variant="strong">{seller.displayName}</Text>
        <Row gap="xs">
          {seller.rating !== null && <Stars rating={seller.rating} />}
          <Text variant="small" color="quiet">
            {seller.rating === null
              ? 'No ratings yet'
              : `${format.number(seller.rating, 1)} from ${counted(seller.ratingCount, 'buyer')}`}
          </Text>
        </Row>
      </Column>
      <Icon name="chevron-right" color="quiet" />
    </ListRow>
  );
}

/** For a profile. It shows only when there is something to see. */
export function ShopLink({ id }: { id: string }): ReactNode {
  const navigation = useNavigation();
  const seller = useRead(listings.seller, { params: { id } }).data;
  if (!seller || !(seller.hasShop || seller.hasUsed || seller.ratingCount > 0)) return null;
  const title = seller.hasShop ? 'Shop' : seller.hasUsed ? 'For sale' : 'Ratings as a seller';
  return (
    <MenuRow
      icon="storefront"
      title={title}
      onPress={() => navigation.dispatch(StackActions.push('Shop', { id }))}
    />
  );
}

function ReviewRow({
  review: { id, author, title, rating, text, createdAt },
}: {
  review: Review;
}): ReactNode {
  const format = useFormat();
  const mine = useSession(({ session }) => session?.userId === author?.id);
  return (
    <ListRow>
      <Column fill gap="xs">
        <Row>
          <Stars rating={rating} />
          <Text variant="small" color="quiet">
            {format.ago(createdAt)}
          </Text>
        </Row>
        {text ? <Text>{text}</Text> : null}
        <Text variant="small" color="quiet">
          {author?.displayName ?? 'Deleted account'} · {title}
        </Text>
      </Column>
      {text !== '' && !mine && <MenuButton title="Review options" items={[reportItem('review', id)]} />}
    </ListRow>
  );
}

function Shelf({
  seller,
  sellerType,
  mine,
  header,
}: {
  seller: Seller;
  sellerType: 'shop' | 'private';
  mine: boolean;
  header: ReactNode;
}): ReactNode {
  const navigation = useNavigation();
  const isShop = sellerType === 'shop';
  const closed = usePlanAccess('pro') === 'read_only' && isShop && mine;
  const pitch = isShop
    ? 'With Pro, sell products, session packs and programmes.'
    : 'A photo, a title and a price are enough.';
  return (
    <>
      {closed && (
        <Notice icon="lock" text="Your Pro plan has ended, so only you see your shop. Its orders go on." />
      )}
      <ListingGrid
        inShop
        source={useList(listings.ofSeller, { params: { id: seller.id }, query: { sellerType } })}
        header={<Column style={{ marginBottom: SPACE.s }}>{header}</Column>}
        empty={
          <Empty
            icon="tag-outline"
            title="Nothing is listed"
            text={mine ? pitch : 'Come back another day.'}
          />
        }
      />
      {mine && (
        <Footer>
          <Row>
            <Button
              icon="wallet-outline"
              label="Sales"
              onPress={() => navigation.navigate('Sales', { view: isShop ? 'money' : undefined })}
            />
            <Button
              kind="primary"
              icon="plus"
              label={isShop ? 'Add to your shop' : 'Sell something'}
              onPress={() => navigation.navigate('NewListing', { kind: isShop ? 'product' : undefined })}
              style={{ flex: 1 }}
            />
          </Row>
        </Footer>
      )}
    </>
  );
}

function Reviews({ id, header }: { id: string; header: ReactNode }): ReactNode {
  return (
    <List
      reading
      source={useList(listings.reviews, { params: { id } })}
      header={<Column style={{ marginBottom: SPACE.s }}>{header}</Column>}
      row={(review) => <ReviewRow review={review} />}
      empty={
        <Empty
          icon="star-outline"
          title="No ratings yet"
          text="Only a buyer whose order was completed can give one."
        />
      }
    />
  );
}

function ShopViews({ seller, mine }: { seller: Seller; mine: boolean }): ReactNode {
  const navigation = useNavigation();
  const views: Record<string, string> = {
    ...(seller.hasShop && { shop: 'Shop' }),
    ...((mine || seller.hasUsed) && { private: 'Second-hand' }),
    ...(mine && { shop: 'Shop' }),
    reviews: 'Ratings',
  };
  const [view, setView] = useTabParam('view', views);
  const header = (
    <SellerRow
      seller={seller}
      onPress={() => navigation.dispatch(StackActions.push('Person', { id: seller.id }))}
    />
  );
  return (
    <>
      <TabStrip label="What they sell" options={views} value={view} onChange={setView} />
      {view === 'shop' || view === 'private' ? (
        <Shelf seller={seller} sellerType={view} mine={mine} header={header} />
      ) : (
        <Reviews id={seller.id} header={header} />
      )}
    </>
  );
}

export function ShopScreen({ route }: StaticScreenProps<{ id: string; view?: string }>): ReactNode {
  const { id } = route.params;
  const mine = useSession(({ session }) => session?.userId === id);
  const query = useRead(listings.seller, { params: { id } });
  return (
    <Screen title={mine ? 'My listings' : (query.data?.displayName ?? 'Shop')}>
      <Loaded query={query}>{(seller) => <ShopViews seller={seller} mine={mine} />}</Loaded>
    </Screen>
  );
}
