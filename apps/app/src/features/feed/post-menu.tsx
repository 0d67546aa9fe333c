import { type ClubPostChanges, contract, type Post } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactNode } from 'react';
import { api } from '@/data/api';
import { useSession } from '@/data/session';
import { reportItem } from '@/features/moderation';
import { MenuButton } from '@/ui/menu';
import { useAction, useDeletion } from '@/ui/use-action';
import { refreshPosts } from './queries';

export function PostMenu({
  post: { id, authorId, club, pinned, poll },
  alone,
}: {
  post: Post;
  alone: boolean | undefined;
}): ReactNode {
  const navigation = useNavigation();
  const params = { id };
  const mine = useSession(({ session }) => session?.userId === authorId);
  const staff = club?.isStaff === true;
  const manage = useAction((body: ClubPostChanges) =>
    api(contract.clubPosts.manage, { params, body }).then(refreshPosts),
  );
  const remove = useDeletion('Delete this post?', 'Its photos and comments go with it.', async () => {
    await api(contract.feed.delete, { params });
    if (alone) navigation.goBack();
    refreshPosts();
  });
  return (
    <MenuButton
      title="Post options"
      items={[
        (club ? staff : mine) && {
          icon: 'pencil',
          title: 'Edit post',
          onPress: () => navigation.navigate('EditPost', params),
        },
        staff && {
          icon: 'pin-outline',
          title: pinned ? 'Unpin' : 'Pin to the top',
          onPress: () => manage.run({ pinned: !pinned }),
        },
        staff &&
          poll !== null && {
            icon: 'poll',
            title: poll.closed ? 'Reopen the poll' : 'Close the poll',
            onPress: () => manage.run({ pollClosed: !poll.closed }),
          },
        (mine || staff) && {
          icon: 'delete-outline',
          title: 'Delete post',
          danger: true,
          onPress: remove.run,
        },
        !mine && reportItem('post', id),
      ]}
    />
  );
}
