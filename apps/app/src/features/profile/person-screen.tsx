import { contract, type Profile } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { forgetUnwatched, refreshEverything, useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { CoachCard } from '@/features/coach';
import { ShopLink } from '@/features/market';
import { reportItem } from '@/features/moderation';
import { FollowButton } from '@/features/people';
import { ask } from '@/ui/ask';
import { Button } from '@/ui/button';
import { Row } from '@/ui/layout';
import { MenuButton } from '@/ui/menu';
import { Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { toast } from '@/ui/toast';
import { useAction } from '@/ui/use-action';
import { ProfileView } from './profile-view';

function PersonMenu({ profile: { id, displayName } }: { profile: Profile }): ReactNode {
  const navigation = useNavigation();
  const block = useAction(async () => {
    const text =
      "You won't see each other anywhere on Fieldday. You stop following each other, and lose any spot in the other's coming events. They aren't told.";
    if (!(await ask({ title: `Block ${displayName}?`, text, answers: { block: 'Block' } }))) return;
    await api(contract.people.block, { params: { id } });
    navigation.dispatch(StackActions.popToTop());
    forgetUnwatched();
    refreshEverything();
    toast(`${displayName} is blocked. You can undo this in Settings.`);
  });
  return (
    <MenuButton
      title="Profile options"
      color="onBoard"
      items={[
        { icon: 'account-cancel', title: 'Block this person', danger: true, onPress: block.run },
        reportItem('user', id),
      ]}
    />
  );
}

export function PersonScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const navigation = useNavigation();
  const isMe = useSession(({ session }) => session?.userId === params.id);
  const query = useRead(contract.people.get, { params }, { staleTime: 0 });
  const message = useAction(async () => {
    const { id } = await api(contract.chat.openDirect, { body: { userId: params.id } });
    navigation.navigate('Thread', { id });
  });
  return (
    <Screen title="Profile" actions={query.data && !isMe && <PersonMenu profile={query.data} />}>
      <Loaded query={query}>
        {(profile) => {
          const closed = profile.isPrivate && !isMe && profile.myFollow !== 'following';
          const noPosts = closed ? (
            <Empty
              icon="lock"
              title="This profile is private"
              text="Ask to follow, and you'll see their posts once they approve."
            />
          ) : (
            <Empty title="No posts yet" text="Their posts will appear here." />
          );
          return (
            <ProfileView profile={profile} closed={closed} noPosts={noPosts}>
              {!isMe && (
                <Row>
                  <FollowButton primary person={profile} style={{ flex: 1 }} />
                  <Button
                    icon="forum-outline"
                    label="Message"
                    busy={message.busy}
                    onPress={message.run}
                    style={{ flex: 1 }}
                  />
                </Row>
              )}
              <ShopLink id={profile.id} />
              <CoachCard userId={profile.id} onEnquire={isMe ? undefined : message.run} />
            </ProfileView>
          );
        }}
      </Loaded>
    </Screen>
  );
}
