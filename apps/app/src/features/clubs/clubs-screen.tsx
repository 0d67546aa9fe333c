import { contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useList } from '@/data/reads';
import { useHome } from '@/features/places';
import { Button, IconButton } from '@/ui/button';
import { Column, ListHeading } from '@/ui/layout';
import { List } from '@/ui/list';
import { Footer, Screen } from '@/ui/screen';
import { SearchBar } from '@/ui/search';
import { Empty } from '@/ui/states';
import { useDebounced } from '@/ui/use-debounced';
import { ClubRow } from './club-row';

const { clubs } = contract;

export function ClubsScreen(): ReactNode {
  const navigation = useNavigation();
  const [typed, setTyped] = useState('');
  const q = useDebounced(typed.trim());
  const { lat, lng } = useHome();
  const mine = useList(clubs.mine, {}, KEPT).items ?? [];
  const found = useList(clubs.search, { query: { q, lat, lng } });
  const shown = q ? [] : mine;
  const open = (id: string) => (): void => navigation.navigate('Club', { id });
  return (
    <Screen
      title="Clubs"
      actions={
        <IconButton
          icon="calendar-sync"
          label="Calendar feeds"
          color="onBoard"
          onPress={() => navigation.navigate('CalendarFeeds')}
        />
      }
    >
      <List
        reading
        source={{ ...found, items: found.items?.filter((club) => !shown.some(({ id }) => id === club.id)) }}
        header={
          <Column>
            <SearchBar label="Search clubs" value={typed} onChange={setTyped} />
            {shown.length > 0 && <ListHeading text="Your clubs" />}
            {shown.map((club) => (
              <ClubRow key={club.id} club={club} onPress={open(club.id)} />
            ))}
            <ListHeading text={q ? 'Found' : 'Nearest to home'} />
          </Column>
        }
        row={(club) => <ClubRow club={club} onPress={open(club.id)} />}
        empty={
          <Empty
            icon="shield-star"
            title={q ? 'No club has that name' : 'No other clubs yet'}
            text="If you run one, put it on the map."
          />
        }
      />
      <Footer>
        <Button icon="plus" label="Create a club" onPress={() => navigation.navigate('NewClub')} />
      </Footer>
    </Screen>
  );
}
