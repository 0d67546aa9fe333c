import { contract, type Post } from '@fieldday/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useEffect } from 'react';
import { ScrollView } from 'react-native';
import { useMe } from '@/data/account';
import { KEPT } from '@/data/query-client';
import { refreshStale, useList } from '@/data/reads';
import { ChatsButton } from '@/features/chat';
import { Suggestions } from '@/features/people';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Icon } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { List, ListRow, type ListSource } from '@/ui/list';
import { Screen } from '@/ui/screen';
import { Empty } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { PostCard } from './post-card';

export function PostList(props: {
  source: ListSource<Post>;
  header: ReactElement;
  empty: ReactElement;
  footer?: ReactElement | undefined;
}): ReactNode {
  return <List reading {...props} row={(post) => <PostCard post={post} />} />;
}

export function WritePrompt({
  label,
  text,
  onPress,
  children,
}: {
  label: string;
  text: string;
  onPress(): void;
  children: ReactNode;
}): ReactNode {
  return (
    <Card>
      <ListRow label={label} onPress={onPress}>
        {children}
        <Column fill>
          <Text color="quiet">{text}</Text>
        </Column>
        <Icon name="image-outline" color="accent" />
      </ListRow>
    </Card>
  );
}

export function FeedScreen(): ReactNode {
  const navigation = useNavigation();
  const wide = useWide();
  const profile = useMe().data?.profile;
  const source = useList(contract.feed.home, {}, KEPT);
  const visible = useIsFocused();
  useEffect(() => {
    if (visible) refreshStale(contract.feed.home);
  }, [visible]);

  const findPeople = (): void => navigation.navigate('FindPeople');
  const actions = (
    <>
      <IconButton icon="account-search" label="Find people" color="onBoard" onPress={findPeople} />
      {!wide && <ChatsButton />}
    </>
  );
  const header = (
    <WritePrompt label="Write a post" text="How did it go?" onPress={() => navigation.navigate('NewPost')}>
      {profile && <Avatar person={profile} />}
    </WritePrompt>
  );
  const empty = (
    <Empty
      icon="newspaper-variant"
      title="Your feed starts with people"
      text="Follow someone, and their posts appear here with your own."
    >
      <Button kind="primary" icon="account-search" label="Search for people" onPress={findPeople} />
    </Empty>
  );
  return (
    <Screen tab title="Feed" actions={actions}>
      <Row
        fill
        gap="xl"
        style={{ alignItems: 'stretch', alignSelf: 'center', width: '100%', maxWidth: 1080 }}
      >
        <Column fill>
          <PostList
            source={source}
            header={header}
            empty={empty}
            footer={wide || !source.items ? undefined : <Suggestions most={8} />}
          />
        </Column>
        {wide && (
          <ScrollView style={{ width: 380, flexGrow: 0 }}>
            <Suggestions most={8} />
          </ScrollView>
        )}
      </Row>
    </Screen>
  );
}
