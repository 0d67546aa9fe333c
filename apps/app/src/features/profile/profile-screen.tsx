import { contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { useMe } from '@/data/account';
import { useRead } from '@/data/reads';
import { VerifyEmailNotice } from '@/features/auth';
import { ChatsButton } from '@/features/chat';
import { NextEvents } from '@/features/events';
import { InboxButton } from '@/features/notifications';
import { Button, IconButton } from '@/ui/button';
import { Column } from '@/ui/layout';
import { MenuRow } from '@/ui/list';
import { Notice } from '@/ui/notice';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { ProfileView } from './profile-view';

export function ProfileScreen(): ReactNode {
  const navigation = useNavigation();
  const wide = useWide();
  const profile = useMe().data?.profile;
  const asked = useRead(
    contract.follows.requests,
    { query: { limit: 1 } },
    { enabled: profile?.isPrivate === true },
  ).data?.items[0];
  const actions = (
    <>
      {!wide && <ChatsButton />}
      {!wide && <InboxButton color="onBoard" />}
      <IconButton
        icon="cog"
        label="Settings"
        color="onBoard"
        onPress={() => navigation.navigate('Settings')}
      />
    </>
  );
  const noPosts = (
    <Empty title="No posts yet" text="What you post appears here.">
      <Button label="Write your first post" onPress={() => navigation.navigate('NewPost')} />
    </Empty>
  );
  return (
    <Screen tab title="Profile" actions={actions}>
      {profile && (
        <ProfileView profile={profile} noPosts={noPosts}>
          <Button icon="pencil" label="Edit profile" onPress={() => navigation.navigate('EditProfile')} />
          {profile.isPrivate && asked && (
            <Notice icon="account-plus" text="People are asking to follow you.">
              <Button kind="plain" label="Review" onPress={() => navigation.navigate('FollowRequests')} />
            </Notice>
          )}
          <VerifyEmailNotice />
          <Column style={{ marginHorizontal: -SPACE.l }}>
            <MenuRow icon="hand-back-right" title="Wishes" onPress={() => navigation.navigate('Wishes')} />
            <MenuRow icon="shield-star" title="Clubs" onPress={() => navigation.navigate('Clubs')} />
            <MenuRow
              icon="storefront"
              title="My listings and shop"
              onPress={() => navigation.navigate('Shop', { id: profile.id })}
            />
            <MenuRow icon="whistle" title="Coach dashboard" onPress={() => navigation.navigate('Coach')} />
          </Column>
          <NextEvents />
        </ProfileView>
      )}
    </Screen>
  );
}
