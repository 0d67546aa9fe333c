import { contract } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useList, useRead } from '@/data/reads';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Column, Section } from '@/ui/layout';
import { List, ListRow, MenuRow, RowText } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { useColors } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { EventRow } from './event-row';
import { useEventBeside } from './event-screen';

const { mine, dates, participants } = contract.events;

type ById = StaticScreenProps<{ id: string; event?: string }>;

function NothingPlanned({ past }: { past?: boolean }): ReactNode {
  const navigation = useNavigation();
  return (
    <Empty
      icon="calendar-check"
      title={past ? 'Nothing played yet' : 'Nothing planned'}
      text="The events that you host or join are listed here."
    >
      <Button
        kind="primary"
        icon="map"
        label="Find a game"
        onPress={() => navigation.navigate('Tabs', { screen: 'Map' }, { pop: true })}
      />
    </Empty>
  );
}

export function MyEventsScreen({ route }: StaticScreenProps<{ event?: string } | undefined>): ReactNode {
  const navigation = useNavigation();
  const [when, setWhen] = useState<'upcoming' | 'past'>('upcoming');
  const source = useList(mine, { query: { when } }, KEPT);
  const { beside, shownId, open } = useEventBeside(route.params?.event ?? source.items?.[0]?.id);
  const create = (
    <IconButton
      icon="plus"
      label="Create event"
      color="onBoard"
      onPress={() => navigation.navigate('NewEvent')}
    />
  );
  return (
    <Screen
      title="My events"
      beside={beside ?? null}
      actions={
        <>
          <IconButton
            icon="calendar-sync"
            label="Calendar feeds"
            color="onBoard"
            onPress={() => navigation.navigate('CalendarFeeds')}
          />
          {create}
        </>
      }
    >
      <Column style={{ padding: SPACE.m }}>
        <Segments<typeof when>
          label="Which events"
          options={{ upcoming: 'Upcoming', past: 'Past' }}
          value={when}
          onChange={setWhen}
        />
      </Column>
      <List
        source={source}
        row={(event) => (
          <EventRow event={event} selected={event.id === shownId} onPress={() => open(event.id)} />
        )}
        empty={<NothingPlanned past={when === 'past'} />}
      />
    </Screen>
  );
}

/** The first few of one's coming events, for the profile. */
export function NextEvents(): ReactNode {
  const navigation = useNavigation();
  const { rule } = useColors();
  return (
    <Section title="Next up">
      <Column style={{ marginHorizontal: -SPACE.l, borderTopWidth: 1, borderColor: rule }}>
        <Loaded query={useRead(mine, { query: { limit: 3 } }, KEPT)}>
          {({ items }) =>
            items.map((event) => (
              <EventRow
                key={event.id}
                event={event}
                onPress={() => navigation.navigate('Event', { id: event.id })}
              />
            ))
          }
        </Loaded>
        <MenuRow icon="calendar-check" title="My events" onPress={() => navigation.navigate('MyEvents')} />
      </Column>
    </Section>
  );
}

export function EventDatesScreen({ route: { params } }: ById): ReactNode {
  const source = useList(dates, { params: { id: params.id } });
  const { beside, shownId, open } = useEventBeside(params.event ?? params.id);
  return (
    <Screen title="Coming dates" beside={beside}>
      <List
        source={source}
        row={(event) => (
          <EventRow event={event} selected={event.id === shownId} onPress={() => open(event.id)} />
        )}
        empty={<Empty icon="repeat" title="No more dates" text="This series has ended." />}
      />
    </Screen>
  );
}

export function EventPlayersScreen({ route: { params } }: ById): ReactNode {
  const navigation = useNavigation();
  const source = useList(participants, { params: { id: params.id } });
  return (
    <Screen title="Players" beside={useEventBeside(params.id).beside}>
      <List
        source={source}
        row={(player) => (
          <ListRow onPress={() => navigation.navigate('Person', { id: player.id })}>
            <Avatar person={player} />
            <RowText title={player.displayName} />
            {player.status === 'waitlist' && <Tag label="Waiting" />}
          </ListRow>
        )}
        empty={
          <Empty
            icon="account-group"
            title="Nobody has joined yet"
            text="Share the event's link to bring players in."
          />
        }
      />
    </Screen>
  );
}
