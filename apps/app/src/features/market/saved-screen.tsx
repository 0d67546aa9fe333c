import { contract, type SavedSearch } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { refreshed, useList } from '@/data/reads';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Column } from '@/ui/layout';
import { ActionRow, List, RowText } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { TabStrip, useTabParam } from '@/ui/tab-strip';
import { toast } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useBrowsing, useFilterNames } from './filters';
import { ListingGrid } from './listing-grid';

const { favourites, savedSearches, saveSearch, forgetSearch } = contract.listings;

const VIEWS = { favourites: 'Favourites', searches: 'Searches' };

function SearchRow({ search: { id, filter }, onOpen }: { search: SavedSearch; onOpen(): void }): ReactNode {
  const title = filter.q || 'Anything';
  const restore = useAction(() => api(saveSearch, { body: filter }).then(() => refreshed(savedSearches)));
  const forget = useAction(async () => {
    await api(forgetSearch, { params: { id } });
    await refreshed(savedSearches);
    toast('Search deleted.', { label: 'Undo', onPress: restore.run });
  });
  function open(): void {
    useBrowsing.setState({ filter, sort: 'newest' });
    onOpen();
  }
  return (
    <ActionRow
      onPress={open}
      actions={
        <IconButton
          icon="delete-outline"
          label={`Delete the search: ${title}`}
          color="quiet"
          onPress={forget.run}
        />
      }
    >
      <Icon name="bookmark-outline" color="quiet" />
      <RowText
        title={title}
        text={
          useFilterNames()(filter)
            .map(([name]) => name)
            .join(' · ') || 'Anywhere'
        }
      />
    </ActionRow>
  );
}

export function SavedScreen(): ReactNode {
  const navigation = useNavigation();
  const [view, setView] = useTabParam('view', VIEWS);
  const [kept, searches] = [useList(favourites, {}), useList(savedSearches, {})];
  const toMarket = (): void => navigation.navigate('Tabs', { screen: 'Market' }, { pop: true });
  const browse = <Button label="Browse the market" onPress={toMarket} />;
  return (
    <Screen title="Saved">
      <TabStrip label="What is saved" options={VIEWS} value={view} onChange={setView} />
      {view === 'favourites' ? (
        <ListingGrid
          source={kept}
          header={<Column style={{ height: SPACE.m }} />}
          empty={
            <Empty
              icon="heart-outline"
              title="No favourites yet"
              text="Press the heart on a listing to keep it here."
            >
              {browse}
            </Empty>
          }
        />
      ) : (
        <List
          reading
          source={searches}
          row={(search) => <SearchRow search={search} onOpen={toMarket} />}
          empty={
            <Empty
              icon="bookmark-outline"
              title="No saved searches"
              text="Save one in the market, and hear of each new listing that fits."
            >
              {browse}
            </Empty>
          }
        />
      )}
    </Screen>
  );
}
