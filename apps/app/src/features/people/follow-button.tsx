import { contract, type PersonToFollow } from '@fieldday/core';
import type { ReactNode } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';
import { api } from '@/data/api';
import { useSession } from '@/data/session';
import { Button } from '@/ui/button';
import { useAction } from '@/ui/use-action';
import { refreshFollows, showFollow } from './queries';

const { follow, unfollow } = contract.follows;

export function FollowButton({
  person: { id, myFollow },
  primary,
  style,
}: {
  person: PersonToFollow;
  primary?: boolean;
  style?: StyleProp<ViewStyle>;
}): ReactNode {
  const isMe = useSession(({ session }) => session?.userId === id);
  const toggle = useAction(async () => {
    showFollow(await api(myFollow ? unfollow : follow, { params: { id } }));
    refreshFollows();
  });
  if (isMe) return null;
  const label = myFollow === 'following' ? 'Following' : myFollow === 'requested' ? 'Requested' : 'Follow';
  return (
    <Button
      kind={primary && !myFollow ? 'primary' : 'secondary'}
      icon={myFollow === 'following' ? 'check' : undefined}
      label={label}
      busy={toggle.busy}
      onPress={toggle.run}
      style={style}
    />
  );
}
