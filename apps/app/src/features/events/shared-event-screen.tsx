import { contract } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { useRead } from '@/data/reads';
import { PlacePreview } from '@/features/places';
import { Column } from '@/ui/layout';
import { Screen } from '@/ui/screen';
import { Loaded, Skeleton } from '@/ui/states';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { About, Scoreboard, Where } from './event-facts';
import { eventChanged } from './queries';
import { SignUpFooter } from './sign-up-footer';

const { shared, openShared } = contract.events;

/** A member goes straight on to the event itself. */
function OpenAsMember({ token }: { token: string }): ReactNode {
  const navigation = useNavigation();
  const opened = useQuery({
    queryKey: [openShared.path, token],
    queryFn: () => api(openShared, { params: { token } }),
    gcTime: 0,
  });
  useEffect(() => {
    if (!opened.data) return;
    eventChanged(opened.data);
    navigation.dispatch(StackActions.replace('Event', { id: opened.data.id }));
  }, [opened.data, navigation]);
  return (
    <Screen title="Event">
      <Loaded query={opened}>{() => <Skeleton />}</Loaded>
    </Screen>
  );
}

function Invitation({ token }: { token: string }): ReactNode {
  const wide = useWide();
  const query = useRead(shared, { params: { token } });
  return (
    <Screen
      title="You're invited"
      beside={query.data ? <PlacePreview large point={query.data} sport={query.data.sports[0]} /> : null}
    >
      <Loaded query={query}>
        {(event) => (
          <>
            <ScrollView>
              <Scoreboard event={event} />
              <Column gap="xl" style={{ padding: SPACE.l }}>
                <Where event={event} withMap={!wide} />
                <About event={event} />
              </Column>
            </ScrollView>
            <SignUpFooter
              label={event.status === 'scheduled' ? 'Sign up to join' : 'Sign up to find another game'}
              backTo={`/app/s/${token}`}
            />
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function SharedEventScreen({ route: { params } }: StaticScreenProps<{ token: string }>): ReactNode {
  const me = useMe().data;
  return me?.profile ? <OpenAsMember token={params.token} /> : <Invitation token={params.token} />;
}
