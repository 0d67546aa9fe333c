import type { ListingCard } from '@fieldday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useMemo } from 'react';
import { View } from 'react-native';
import { useSession } from '@/data/session';
import { Photo, Thumbnail } from '@/ui/gallery';
import { Icon } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { List, ListRow, type ListSource } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { RADIUS, SPACE, TABLE, TARGET } from '@/ui/tokens';
import { useWidth } from '@/ui/use-width';
import { factsOf, statusOf } from './labels';
import { useFavourite, usePrice } from './queries';

const TILE_WIDTH = 210;

function useOpen({ id }: ListingCard): () => void {
  const navigation = useNavigation();
  return () => navigation.dispatch(StackActions.push('Listing', { id }));
}

export function Heart({ listing }: { listing: ListingCard }): ReactNode {
  const styles = useStyles();
  const toggle = useFavourite(listing);
  if (useSession(({ session }) => session?.userId === listing.sellerId)) return null;
  return (
    <Tap
      role="checkbox"
      aria-checked={listing.favourite}
      aria-label={`Favourite: ${listing.title}`}
      onPress={() => toggle.busy || toggle.run()}
      style={styles.heart}
    >
      <Icon
        name={listing.favourite ? 'heart' : 'heart-outline'}
        color={listing.favourite ? 'danger' : 'quiet'}
      />
    </Tap>
  );
}

function Tile({ listing, inShop }: { listing: ListingCard; inShop: boolean }): ReactNode {
  const styles = useStyles();
  const price = usePrice()(listing);
  const status = statusOf(listing);
  const about = [...factsOf(listing).slice(0, 2), listing.placeName].filter(Boolean).join(' · ');
  return (
    <View style={styles.tile}>
      <Tap
        aria-label={[listing.title, price, status, about].filter(Boolean).join(', ')}
        onPress={useOpen(listing)}
      >
        <View style={styles.picture}>
          {listing.photo ? (
            <Photo small photo={listing.photo} />
          ) : (
            <Icon name="image-outline" size={40} color="quiet" />
          )}
          <Row gap="xs" style={styles.tags}>
            {status && <Tag label={status} />}
            {listing.kind !== 'used_item' && !inShop && <Tag tone="good" label="Shop" />}
          </Row>
        </View>
        <Column style={styles.words}>
          <Text variant="heading" numberOfLines={1} style={{ paddingRight: SPACE.xxl }}>
            {price}
          </Text>
          <Text variant="smallStrong" numberOfLines={1}>
            {listing.title}
          </Text>
          <Text variant="small" color="quiet" numberOfLines={1}>
            {about}
          </Text>
        </Column>
      </Tap>
      <View style={styles.corner}>
        <Heart listing={listing} />
      </View>
    </View>
  );
}

export function ListingGrid({
  source,
  inShop = false,
  ...parts
}: {
  source: ListSource<ListingCard>;
  inShop?: boolean;
  header?: ReactElement;
  empty: ReactElement;
}): ReactNode {
  const [width, onLayout] = useWidth();
  const across = Math.max(2, Math.floor(Math.min(width, TABLE.maxWidth) / TILE_WIDTH));
  const rows = useMemo(
    () =>
      source.items?.flatMap(({ id }, at, all) =>
        at % across === 0 ? { id, tiles: all.slice(at, at + across) } : [],
      ),
    [source.items, across],
  );
  return (
    <Column fill onLayout={onLayout}>
      <List
        wide
        {...parts}
        source={{ ...source, items: rows }}
        row={({ tiles }) => (
          <Row style={{ gap: 0, paddingHorizontal: SPACE.m, alignItems: 'stretch' }}>
            {tiles.map((listing) => (
              <View key={listing.id} style={{ width: `${100 / across}%`, padding: SPACE.xs }}>
                <Tile listing={listing} inShop={inShop} />
              </View>
            ))}
          </Row>
        )}
      />
    </Column>
  );
}

/** A listing inside something else: a post, a thread or a checkout. */
export function ListingRow({ listing }: { listing: ListingCard }): ReactNode {
  const status = statusOf(listing);
  return (
    <ListRow onPress={useOpen(listing)}>
      <Thumbnail photo={listing.photo} icon="tag-outline" />
      <Column fill>
        <Text variant="strong" numberOfLines={2}>
          {listing.title}
        </Text>
        <Text variant="small" color="quiet" numberOfLines={1}>
          {factsOf(listing).join(' · ')}
        </Text>
      </Column>
      <Column gap="xs" style={{ alignItems: 'flex-end' }}>
        <Text variant="heading">{usePrice()(listing)}</Text>
        {status && <Tag label={status} />}
      </Column>
    </ListRow>
  );
}

const useStyles = themed((colors) => ({
  tile: { flex: 1, borderRadius: RADIUS, overflow: 'hidden', backgroundColor: colors.surface },
  picture: { aspectRatio: 1, alignItems: 'center', justifyContent: 'center', backgroundColor: colors.sunken },
  tags: { position: 'absolute', left: SPACE.s, top: SPACE.s },
  words: { padding: SPACE.s },
  // Just beneath the square picture, however tall the words are.
  corner: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    paddingTop: '100%',
    alignItems: 'flex-end',
    pointerEvents: 'box-none',
  },
  heart: { width: TARGET, height: TARGET, alignItems: 'center', justifyContent: 'center' },
}));
