import { contract, type PersonToFollow } from '@fieldday/core';
import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { refresh, useList } from '@/data/reads';
import { useSession } from '@/data/session';
import { ask } from '@/ui/ask';
import { Button, IconButton } from '@/ui/button';
import { Input } from '@/ui/field';
import { Column } from '@/ui/layout';
import { List, type ListSource } from '@/ui/list';
import { Body, Reading, Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { FollowButton } from './follow-button';
import { PersonRow, Suggestions } from './person-row';
import { refreshFollows, usePeopleSearch } from './queries';

const { follows, feed } = contract;

type ById = StaticScreenProps<{ id: string }>;

interface PeopleProps {
  source: ListSource<PersonToFollow>;
  nobody: string;
  actions?(person: PersonToFollow): ReactNode;
}

function People({
  source,
  nobody,
  actions = (person) => <FollowButton person={person} />,
}: PeopleProps): ReactNode {
  return (
    <List
      reading
      source={source}
      row={(person) => <PersonRow person={person}>{actions(person)}</PersonRow>}
      empty={<Empty icon="account-group" title="Nobody here" text={nobody} />}
    />
  );
}

async function answer(route: typeof follows.approve | typeof follows.remove, id: string): Promise<void> {
  await api(route, { params: { id } });
  refreshFollows();
  refresh(follows.followers);
}

export function FollowersScreen({ route: { params } }: ById): ReactNode {
  const mine = useSession(({ session }) => session?.userId === params.id);
  const remove = useAction(async ({ id, displayName }: PersonToFollow) => {
    if (
      await ask({
        title: `Remove ${displayName}?`,
        text: "They stop following you, and aren't told.",
        answers: { yes: 'Remove follower' },
      })
    )
      await answer(follows.remove, id);
  });
  const actions = (person: PersonToFollow): ReactNode => (
    <>
      <FollowButton person={person} />
      {mine && (
        <IconButton
          icon="close"
          color="quiet"
          label={`Remove ${person.displayName}`}
          onPress={() => remove.run(person)}
        />
      )}
    </>
  );
  return (
    <Screen title="Followers">
      <People
        source={useList(follows.followers, { params }, { staleTime: 0 })}
        nobody="There are no followers yet."
        actions={actions}
      />
    </Screen>
  );
}

export const FollowingScreen = ({ route: { params } }: ById): ReactNode => (
  <Screen title="Following">
    <People
      source={useList(follows.following, { params }, { staleTime: 0 })}
      nobody="Nobody is followed yet."
    />
  </Screen>
);

export const LikersScreen = ({ route: { params } }: ById): ReactNode => (
  <Screen title="Likes">
    <People source={useList(feed.likers, { params }, { staleTime: 0 })} nobody="There are no likes yet." />
  </Screen>
);

export function FollowRequestsScreen(): ReactNode {
  const approve = useAction((id: string) => answer(follows.approve, id));
  const decline = useAction((id: string) => answer(follows.remove, id));
  const actions = ({ id, displayName }: PersonToFollow): ReactNode => (
    <>
      <Button label="Approve" onPress={() => approve.run(id)} />
      <IconButton
        icon="close"
        color="quiet"
        label={`Decline ${displayName}`}
        onPress={() => decline.run(id)}
      />
    </>
  );
  return (
    <Screen title="Follow requests">
      <People
        source={useList(follows.requests, {}, { staleTime: 0 })}
        nobody="No requests are waiting."
        actions={actions}
      />
    </Screen>
  );
}

export function FindPeopleScreen(): ReactNode {
  const [typed, setTyped] = useState('');
  const { data, error, refetch } = usePeopleSearch(typed.trim() || undefined);
  return (
    <Screen title="Find people">
      <Reading>
        <Column style={{ padding: SPACE.m }}>
          <Input
            label="Search people"
            placeholder="Search by name"
            icon="magnify"
            value={typed}
            onChangeText={setTyped}
            autoCorrect={false}
            returnKeyType="search"
          />
        </Column>
      </Reading>
      {typed.trim() ? (
        <People
          source={{ items: data?.items, error, reload: refetch }}
          nobody="Check the spelling, or try just a first name."
        />
      ) : (
        <Body flush>
          <Suggestions />
        </Body>
      )}
    </Screen>
  );
}
