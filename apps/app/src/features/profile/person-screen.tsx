import { contract, type Profile } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/data/account';
import { api } from '@/data/api';
import { refreshEverything, useRead } from '@/data/reads';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Body, Screen } from '@/ui/screen';
import { Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { ProfileHeader } from './profile-header';

function BlockButton({ profile: { id, displayName } }: { profile: Profile }): ReactNode {
  const navigation = useNavigation();
  const block = useAction(async () => {
    const text =
      "You won't see each other or each other's events, and you both lose any spot in the other's coming events. They aren't told.";
    if (!(await ask({ title: `Block ${displayName}?`, text, answers: { block: 'Block' } }))) return;
    await api(contract.people.block, { params: { id } });
    navigation.dispatch(StackActions.popToTop());
    refreshEverything();
    toast(`${displayName} is blocked. You can undo this in Settings.`);
  });
  return (
    <Button
      kind="plain"
      icon="account-cancel"
      label="Block this person"
      onPress={block.run}
      style={{ alignSelf: 'flex-start' }}
    />
  );
}

export function PersonScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const myId = useMe().data?.id;
  return (
    <Screen title="Profile">
      <Loaded query={useRead(contract.people.get, { params })}>
        {(profile) => (
          <Body>
            <ProfileHeader profile={profile} />
            {profile.id !== myId && <BlockButton profile={profile} />}
          </Body>
        )}
      </Loaded>
    </Screen>
  );
}
