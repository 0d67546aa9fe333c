import type { EventDetail } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { ScrollView } from 'react-native';
import { PlacePreview } from '@/features/places';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { useColors, useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { EventMenu, MainAction, MyStatus } from './event-actions';
import { About, Scoreboard, Where } from './event-facts';
import { Quorum } from './minimum';
import { Players } from './players';
import { useEvent } from './queries';
import { SessionPeople, SessionReplies } from './sessions/session-parts';

function EventDetails({ event, withMap }: { event: EventDetail; withMap: boolean }): ReactNode {
  return (
    <>
      <ScrollView>
        <Scoreboard event={event} />
        <Column gap="xl" style={{ padding: SPACE.l }}>
          <MyStatus event={event} />
          {event.club ? <SessionPeople event={event} club={event.club} /> : <Players event={event} />}
          <Quorum event={event} />
          <Where event={event} withMap={withMap} />
          <About event={event} />
        </Column>
        <EventMenu event={event} />
      </ScrollView>
      {event.session ? (
        <SessionReplies event={event} session={event.session} />
      ) : (
        <MainAction event={event} />
      )}
    </>
  );
}

export function EventScreen({ route }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useEvent(route.params.id);
  const wide = useWide();
  return (
    <Screen
      title={query.data?.club ? 'Club session' : 'Event'}
      beside={query.data ? <PlacePreview large point={query.data} sport={query.data.sports[0]} /> : null}
    >
      <Loaded query={query}>{(event) => <EventDetails event={event} withMap={!wide} />}</Loaded>
    </Screen>
  );
}

function EventPane({ id }: { id: string }): ReactNode {
  const colors = useColors();
  return (
    <Column fill>
      <Column style={{ height: SPACE.s, backgroundColor: colors.board }} />
      <Loaded query={useEvent(id)}>{(event) => <EventDetails event={event} withMap />}</Loaded>
    </Column>
  );
}

/** For a list of events: on a wide screen one opens beside it, named by the `event` parameter; else on top. */
export function useEventBeside(id: string | undefined): {
  beside: ReactNode;
  shownId: string | undefined;
  open(id: string): void;
} {
  const navigation = useNavigation();
  const wide = useWide();
  return {
    beside: id && <EventPane key={id} id={id} />,
    shownId: wide ? id : undefined,
    open: (event) =>
      wide ? navigation.setParams({ event } as never) : navigation.navigate('Event', { id: event }),
  };
}
