import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/data/account';
import { VerifyEmailNotice } from '@/features/auth';
import { NextEvents } from '@/features/events';
import { InboxButton } from '@/features/notifications';
import { Button, IconButton } from '@/ui/button';
import { Body, Screen } from '@/ui/screen';
import { ProfileHeader } from './profile-header';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const profile = useMe().data?.profile;
  const actions = (
    <>
      <InboxButton color="onBoard" />
      <IconButton
        icon="cog"
        label="Settings"
        color="onBoard"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  return (
    <Screen tab title="Profile" actions={actions}>
      <Body>
        {profile && <ProfileHeader profile={profile} />}
        <Button icon="pencil" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
        <VerifyEmailNotice />
        <NextEvents />
      </Body>
    </Screen>
  );
}
