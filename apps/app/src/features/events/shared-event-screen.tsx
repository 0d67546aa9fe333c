import { contract } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useQuery } from '@tanstack/react-query';
import { type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { rememberDestination } from '@/data/destination';
import { useRead } from '@/data/reads';
import { PlacePreview } from '@/features/places';
import { Button } from '@/ui/button';
import { Column } from '@/ui/layout';
import { Footer, Screen } from '@/ui/screen';
import { Loaded, Skeleton } from '@/ui/states';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { About, Scoreboard, Where } from './event-facts';
import { eventChanged } from './queries';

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

function Invitation({ token, signedIn }: { token: string; signedIn: boolean }): ReactNode {
  const navigation = useNavigation();
  const wide = useWide();
  const query = useRead(shared, { params: { token } });
  function comeBackAfter(screen: 'SignUp' | 'SignIn' | 'Onboarding'): void {
    rememberDestination(`/app/s/${token}`);
    navigation.navigate(screen, undefined, { pop: true });
  }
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
            <Footer>
              <Button
                kind="primary"
                label={
                  signedIn
                    ? 'Finish your profile'
                    : event.status === 'scheduled'
                      ? 'Sign up to join'
                      : 'Sign up to find another game'
                }
                onPress={() => comeBackAfter(signedIn ? 'Onboarding' : 'SignUp')}
              />
              {!signedIn && (
                <Button
                  kind="plain"
                  label="I already have an account"
                  onPress={() => comeBackAfter('SignIn')}
                />
              )}
            </Footer>
          </>
        )}
      </Loaded>
    </Screen>
  );
}

export function SharedEventScreen({ route: { params } }: StaticScreenProps<{ token: string }>): ReactNode {
  const me = useMe().data;
  return me?.profile ? (
    <OpenAsMember token={params.token} />
  ) : (
    <Invitation token={params.token} signedIn={me !== undefined} />
  );
}
