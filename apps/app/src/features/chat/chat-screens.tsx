import { contract, isPair, type Thread } from '@fieldday/core';
import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactNode, useState } from 'react';
import { KEPT } from '@/data/query-client';
import { useList, useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { Avatar } from '@/ui/avatar';
import { Button, IconButton } from '@/ui/button';
import { Segments } from '@/ui/choices';
import { Icon, IconTile } from '@/ui/icon';
import { Column, Row } from '@/ui/layout';
import { List, ListRow } from '@/ui/list';
import { Tag } from '@/ui/notice';
import { Pane, Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { useWide } from '@/ui/theme';
import { SPACE } from '@/ui/tokens';
import { useFormat } from '@/ui/use-format';
import { Conversation, ThreadMenu } from './conversation';
import { useUnreadChats } from './queries';

const { chat } = contract;

function ThreadRow({
  thread,
  selected,
  onPress,
}: {
  thread: Thread;
  selected: boolean;
  onPress(): void;
}): ReactNode {
  const format = useFormat();
  const { title, partner, lastMessage: last, lastMessageAt, unreadCount, muted } = thread;
  const mine = useSession(({ session }) => session?.userId === last?.senderId);
  const preview = last
    ? (mine ? 'You: ' : partner ? '' : `${last.senderName.split(' ')[0]}: `) + (last.text || 'Photo')
    : '';
  return (
    <ListRow
      onPress={onPress}
      selected={selected}
      label={[title, unreadCount > 0 && `${unreadCount} unread`, muted && 'muted', preview]
        .filter(Boolean)
        .join(', ')}
    >
      {partner ? (
        <Avatar person={partner} size={44} />
      ) : (
        <IconTile name={isPair(thread.kind) ? 'account' : 'account-group'} size={44} />
      )}
      <Column fill>
        <Row>
          <Column fill>
            <Text variant="strong" numberOfLines={1}>
              {title}
            </Text>
          </Column>
          <Text variant="small" color="quiet">
            {lastMessageAt && format.ago(lastMessageAt)}
          </Text>
        </Row>
        <Row>
          <Column fill>
            <Text
              variant={unreadCount > 0 ? 'smallStrong' : 'small'}
              color={unreadCount > 0 ? 'text' : 'quiet'}
              numberOfLines={1}
            >
              {preview}
            </Text>
          </Column>
          {thread.kind === 'coach' && <Tag tone="good" label="Coaching" />}
          {muted && <Icon name="bell-off" size={16} color="quiet" />}
          {unreadCount > 0 && <Tag label={unreadCount > 99 ? '99+' : String(unreadCount)} />}
        </Row>
      </Column>
    </ListRow>
  );
}

function ThreadList({ openId, beside }: { openId?: string; beside: ReactNode }): ReactNode {
  const navigation = useNavigation();
  const [box, setBox] = useState<'chats' | 'requests'>('chats');
  const { requests } = useUnreadChats();
  const findPeople = (): void => navigation.navigate('FindPeople');
  const open = (id: string): void =>
    openId ? navigation.setParams({ id } as never) : navigation.navigate('Thread', { id });
  return (
    <Screen
      title="Chats"
      beside={beside}
      actions={<IconButton icon="account-search" label="Find people" color="onBoard" onPress={findPeople} />}
    >
      <Column style={{ padding: SPACE.m }}>
        <Segments<typeof box>
          label="Which chats"
          options={{ chats: 'Chats', requests: requests > 0 ? `Requests (${requests})` : 'Requests' }}
          value={box}
          onChange={setBox}
        />
      </Column>
      <List
        source={useList(chat.threads, { query: { box } }, KEPT)}
        row={(thread) => (
          <ThreadRow thread={thread} selected={thread.id === openId} onPress={() => open(thread.id)} />
        )}
        empty={
          box === 'requests' ? (
            <Empty
              icon="forum-outline"
              title="No requests"
              text="A first message from someone you don't follow waits here."
            />
          ) : (
            <Empty
              icon="forum-outline"
              title="No chats yet"
              text="Message someone from their profile, or open the chat of an event that you joined."
            >
              <Button kind="primary" label="Search for people" onPress={findPeople} />
            </Empty>
          )
        }
      />
    </Screen>
  );
}

export const ChatsScreen = (): ReactNode => (
  <ThreadList beside={<Empty icon="forum-outline" title="Your chats" text="Choose one from the list." />} />
);

export function ThreadView({ id }: { id: string }): ReactNode {
  return (
    <Loaded query={useRead(chat.get, { params: { id } }, { ...KEPT, staleTime: 0 })}>
      {(thread) => <Conversation key={thread.id} thread={thread} />}
    </Loaded>
  );
}

export function ThreadScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  const query = useRead(chat.get, { params }, { ...KEPT, staleTime: 0 });
  const frame = {
    title: query.data?.title ?? 'Chat',
    actions: query.data && <ThreadMenu thread={query.data} />,
    children: <ThreadView id={params.id} />,
  };
  return useWide() ? <ThreadList openId={params.id} beside={<Pane {...frame} />} /> : <Screen {...frame} />;
}

export function ChatsButton(): ReactNode {
  const navigation = useNavigation();
  const { chats, requests } = useUnreadChats();
  return (
    <IconButton
      icon="forum-outline"
      label="Chats"
      color="onBoard"
      badge={chats + requests}
      onPress={() => navigation.navigate('Chats')}
    />
  );
}
