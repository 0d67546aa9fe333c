import { contract, type Profile } from '@fieldday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useList } from '@/data/reads';
import { PostList } from '@/features/feed';
import { Avatar } from '@/ui/avatar';
import { Column, Row } from '@/ui/layout';
import { SportList } from '@/ui/sports';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { SPACE, TARGET } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';

interface Props {
  profile: Profile;
  /** It is private, and the viewer does not follow it. */
  closed?: boolean;
  noPosts: ReactElement;
  /** Between the profile and its posts. */
  children: ReactNode;
}

export function ProfileView({ profile, closed, noPosts, children }: Props): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const params = { id: profile.id };
  const since = `Since ${format.local(profile.createdAt).toFormat('LLLL yyyy', { locale: 'en-US' })}`;
  const count = (screen: 'Followers' | 'Following', number: number, noun: string): ReactNode => (
    <Tap
      disabled={closed}
      onPress={() => navigation.dispatch(StackActions.push(screen, params))}
      style={{ minHeight: TARGET, justifyContent: 'center' }}
    >
      <Text variant="small" color="quiet">
        <Text variant="heading">{number.toLocaleString(format.region.locale)}</Text> {noun}
      </Text>
    </Tap>
  );
  const header = (
    <Column gap="l" style={{ padding: SPACE.l }}>
      <Row gap="l">
        <Avatar person={profile} size={88} />
        <Column fill>
          <Text variant="title" role="heading" aria-level={2}>
            {profile.displayName}
          </Text>
          <Text variant="small" color="quiet">
            {[profile.followsMe && 'Follows you', profile.isPrivate && 'Private', since]
              .filter(Boolean)
              .join(' · ')}
          </Text>
          <Row gap="l" wrap style={{ rowGap: 0 }}>
            {count(
              'Followers',
              profile.followerCount,
              profile.followerCount === 1 ? 'follower' : 'followers',
            )}
            {count('Following', profile.followingCount, 'following')}
          </Row>
        </Column>
      </Row>
      {profile.bio ? <Text>{profile.bio}</Text> : null}
      {profile.sports.length > 0 && <SportList sports={profile.sports} />}
      {children}
    </Column>
  );
  return <PostList source={useList(contract.feed.byAuthor, { params })} header={header} empty={noPosts} />;
}
