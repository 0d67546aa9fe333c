import { CATEGORY_NAMES, type Category, contract, type MarketSort, roundTo } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { ScrollView } from 'react-native';
import { api } from '@/data/api';
import { useConnection } from '@/data/connection';
import { allowNotifications } from '@/data/push';
import { refresh, useList } from '@/data/reads';
import { useSession } from '@/data/session';
import { useHome } from '@/features/places';
import { Button, HeaderLink, IconButton } from '@/ui/button';
import { Chip } from '@/ui/choices';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { MenuSheet } from '@/ui/menu';
import { useOwnCurrency } from '@/ui/money';
import { Notice } from '@/ui/notice';
import { Footer, Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { useWide } from '@/ui/theme';
import { toast } from '@/ui/toast';
import { SPACE, TABLE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useDebounced } from '@/ui/use-debounced';
import { FilterSheet } from './filter-sheet';
import { hasPrices, NEARBY, narrow, SORTS, useBrowsing, useFilterNames } from './filters';
import { ListingGrid } from './listing-grid';

const { listings } = contract;

function MarketMenu(): ReactNode {
  const navigation = useNavigation();
  const id = useSession(({ session }) => session?.userId ?? '');
  return (
    <>
      <HeaderLink icon="heart-outline" label="Favourites" onPress={() => navigation.navigate('Saved')} />
      <HeaderLink
        icon="receipt-text-outline"
        label="Purchases"
        onPress={() => navigation.navigate('Purchases')}
      />
      <HeaderLink
        icon="storefront"
        label="My listings and shop"
        onPress={() => navigation.navigate('Shop', { id })}
      />
      <HeaderLink icon="wallet-outline" label="Sales" onPress={() => navigation.navigate('Sales')} />
    </>
  );
}

export function MarketScreen(): ReactNode {
  const navigation = useNavigation();
  const wide = useWide();
  const home = useHome();
  const own = useOwnCurrency();
  const reachable = useConnection((connection) => connection.reachable);
  const { filter, sort } = useBrowsing();
  const names = useFilterNames()(filter);
  const [sheet, setSheet] = useState<'filters' | 'sort'>();
  const close = (): void => setSheet(undefined);

  const byPrice = sort === 'cheapest' || sort === 'dearest';
  const currency = filter.currency ?? own;
  const asked = {
    ...filter,
    q: useDebounced(filter.q?.trim() ?? '') || undefined,
    lat: filter.lat ?? roundTo(home.lat, 2),
    lng: filter.lng ?? roundTo(home.lng, 2),
    currency: hasPrices(filter) ? currency : undefined,
  };
  const source = useList(listings.search, {
    query: { ...asked, sort, currency: byPrice ? currency : asked.currency },
  });
  const save = useAction(async () => {
    await api(listings.saveSearch, { body: asked });
    refresh(listings.savedSearches);
    toast("Saved. You'll hear of new listings that fit.", {
      label: 'View',
      onPress: () => navigation.navigate('Saved', { view: 'searches' }),
    });
    void allowNotifications();
  });
  const isSearch = asked.q !== undefined || names.length > (filter.radius_m ? 1 : 0);
  const sell = (
    <Button
      kind="primary"
      icon="plus"
      label="Sell something"
      onPress={() => navigation.navigate('NewListing')}
    />
  );

  return (
    <Screen tab title="Market" actions={<MarketMenu />}>
      <Column style={TABLE}>
        <SearchBar label="Search the market" value={filter.q ?? ''} onChange={(q) => narrow({ q })}>
          {isSearch && <IconButton icon="bookmark-outline" label="Save this search" onPress={save.run} />}
          {wide && sell}
        </SearchBar>
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          contentContainerStyle={{ gap: SPACE.s, paddingHorizontal: SPACE.l, paddingBottom: SPACE.s }}
        >
          <Chip
            role="button"
            label="Filters"
            selected={false}
            before={<Icon name="tune-variant" size={18} />}
            onPress={() => setSheet('filters')}
          />
          <Chip
            role="button"
            label={byPrice ? `${SORTS[sort]} in ${currency}` : SORTS[sort]}
            aria-label={`Sort by: ${SORTS[sort]}`}
            selected={false}
            before={<Icon name="swap-vertical" size={18} />}
            onPress={() => setSheet('sort')}
          />
          {names.map(([name, off]) => (
            <Chip
              key={name}
              role="button"
              label={name}
              aria-label={`Remove the filter: ${name}`}
              selected
              after={<Icon name="close" size={16} color="surface" />}
              onPress={() => narrow(off)}
            />
          ))}
          {!filter.category &&
            (Object.keys(CATEGORY_NAMES) as Category[]).map((category) => (
              <Chip
                key={category}
                role="button"
                label={CATEGORY_NAMES[category]}
                selected={false}
                onPress={() => narrow({ category })}
              />
            ))}
        </ScrollView>
        {!reachable && source.items && (
          <Notice icon="cloud-off-outline" text="You're offline. Some of these may have been sold." />
        )}
      </Column>
      <ListingGrid
        source={source}
        empty={
          <Empty
            icon="storefront"
            title={isSearch ? 'Nothing fits' : 'Nothing for sale here'}
            text={
              isSearch
                ? 'Save this search, and hear as soon as something does.'
                : 'Be the first: gear that you have outgrown is what someone else needs.'
            }
          >
            {isSearch && (
              <Button
                icon="bookmark-outline"
                label="Tell me of new listings"
                busy={save.busy}
                onPress={save.run}
              />
            )}
            {filter.radius_m !== undefined && (
              <Button label="Look everywhere" onPress={() => narrow({ radius_m: undefined })} />
            )}
            {isSearch && (
              <Button
                kind="plain"
                label="Start again"
                onPress={() => useBrowsing.setState({ filter: NEARBY })}
              />
            )}
          </Empty>
        }
      />
      {!wide && <Footer>{sell}</Footer>}
      {sheet === 'filters' && <FilterSheet filter={filter} onClose={close} />}
      {sheet === 'sort' && (
        <MenuSheet
          title="Sort by"
          onClose={close}
          items={(Object.keys(SORTS) as MarketSort[]).map((one) => ({
            icon: one === sort ? 'check' : 'swap-vertical',
            title: SORTS[one],
            onPress: () => useBrowsing.setState({ sort: one }),
          }))}
        />
      )}
    </Screen>
  );
}
