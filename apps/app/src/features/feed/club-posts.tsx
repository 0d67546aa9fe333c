import { type Club, contract } from '@fieldday/core';
import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { KEPT } from '@/data/query-client';
import { useList } from '@/data/reads';
import { ClubLogo } from '@/ui/avatar';
import { Card } from '@/ui/layout';
import { Empty } from '@/ui/states';
import { PostList, WritePrompt } from './feed-screen';

export function ClubPosts({
  club,
  manages,
  header,
}: {
  club: Club;
  manages: boolean;
  header: ReactElement;
}): ReactNode {
  const navigation = useNavigation();
  const source = useList(
    contract.clubPosts.list,
    { params: { id: club.id } },
    club.myRole ? KEPT : undefined,
  );
  return (
    <PostList
      source={source}
      header={
        <>
          <Card>{header}</Card>
          {manages && (
            <WritePrompt
              label="Post as the club"
              text="News, an announcement or a poll"
              onPress={() => navigation.navigate('NewPost', { club: club.id })}
            >
              <ClubLogo club={club} size={40} />
            </WritePrompt>
          )}
        </>
      }
      empty={
        <Empty
          title="No news yet"
          text={
            club.myRole
              ? 'Members hear of each post.'
              : 'Follow the club to get its public posts in your feed.'
          }
        />
      }
    />
  );
}
