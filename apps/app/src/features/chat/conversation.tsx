import { contract, type Message, type Thread } from '@fieldday/core';
import { useIsFocused, useNavigation } from '@react-navigation/native';
import { type ReactNode, useEffect } from 'react';
import { FlatList } from 'react-native';
import { api } from '@/data/api';
import { useInForeground } from '@/data/live';
import { nameOf, useOutbox } from '@/data/outbox';
import { refresh, remember } from '@/data/reads';
import { useSession } from '@/data/session';
import { DealBar } from '@/features/market';
import { reportItem } from '@/features/moderation';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { MenuButton } from '@/ui/menu';
import { Footer } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Text } from '@/ui/text';
import { toastError } from '@/ui/toast';
import { SPACE } from '@/ui/tokens';
import { type Action, useAction } from '@/ui/use-action';
import { Bubble, PendingBubble } from './bubbles';
import { loadOlder, useHistory } from './history';
import { MessageBar } from './message-bar';
import { refreshThreads, useOpenThread, useTypist } from './queries';

const { chat, notifications } = contract;

function useChange({ id }: Thread): Action<{ muted?: boolean; accepted?: boolean }> {
  const navigation = useNavigation();
  return useAction(async (body) => {
    remember(chat.get, { params: { id } }, await api(chat.change, { params: { id }, body }));
    refreshThreads();
    if (body.accepted === false) navigation.navigate('Chats', undefined, { pop: true });
  });
}

export function ThreadMenu({ thread }: { thread: Thread }): ReactNode {
  const navigation = useNavigation();
  const change = useChange(thread);
  const { partner, subjectId, muted } = thread;
  return (
    <MenuButton
      title="Chat options"
      color="onBoard"
      items={[
        partner !== null && {
          icon: 'account',
          title: 'View profile',
          onPress: () => navigation.navigate('Person', { id: partner.id }),
        },
        subjectId !== null &&
          thread.kind === 'event' && {
            icon: 'calendar',
            title: 'View event',
            onPress: () => navigation.navigate('Event', { id: subjectId }),
          },
        {
          icon: muted ? 'bell' : 'bell-off',
          title: muted ? 'Unmute' : 'Mute',
          onPress: () => change.run({ muted: !muted }),
        },
        partner !== null && reportItem('user', partner.id),
      ]}
    />
  );
}

/** Whatever is on screen while the app is in front counts as read. */
function useReading(id: string, seq: number): void {
  const [focused, foreground] = [useIsFocused(), useInForeground()];
  const looking = focused && foreground;
  useEffect(() => {
    if (!looking) return;
    useOpenThread.setState({ id });
    if (seq > 0) {
      api(chat.markRead, { params: { id }, body: { seq } }).then(
        () => refresh(notifications.list, chat.threads, chat.unread),
        () => undefined,
      );
    }
    return () => useOpenThread.setState((open) => (open.id === id ? { id: undefined } : open));
  }, [id, seq, looking]);
}

const openingOf = ({ kind, title }: Thread): string =>
  ({
    direct: `If ${title} doesn't follow you, your message arrives as a request.`,
    coach: 'Only the two of you can read this chat.',
    listing: 'Ask a question, or agree on a time and place.',
    event: 'The host and everyone who joined can read this chat.',
    team: "The team's players, their guardians and the club's staff can read this chat.",
  })[kind];

function Messages({
  thread,
  messages,
  myId,
}: {
  thread: Thread;
  messages: Message[];
  myId: string | undefined;
}): ReactNode {
  const typist = useTypist(thread);
  const pending = useOutbox(({ items }) => items).filter(
    ({ id, route, input }) =>
      route === nameOf(chat.send) &&
      (input as { params: { id: string } }).params.id === thread.id &&
      !messages.some(({ clientId }) => clientId === id),
  );
  useReading(thread.id, messages[0]?.seq ?? 0);
  const myLatest = messages.find(({ sender }) => sender.id === myId);

  if (messages.length + pending.length === 0) {
    return (
      <Column fill>
        <Empty icon="forum-outline" title="Say hello" text={openingOf(thread)} />
      </Column>
    );
  }
  return (
    <FlatList
      inverted
      data={messages}
      keyExtractor={({ id }) => id}
      renderItem={({ item, index }) => (
        <Bubble
          message={item}
          earlier={messages[index + 1]}
          thread={thread}
          mine={item.sender.id === myId}
          status={item === myLatest ? (thread.seenUpTo >= item.seq ? 'Read' : 'Sent') : undefined}
        />
      )}
      ListHeaderComponent={
        <Column>
          {pending.map((item) => (
            <PendingBubble key={item.id} item={item} />
          ))}
          <Text
            variant="small"
            color="quiet"
            role="status"
            style={{ minHeight: 24, paddingHorizontal: SPACE.l }}
          >
            {typist && `${typist} is typing…`}
          </Text>
        </Column>
      }
      onEndReached={() => loadOlder(thread.id).catch(toastError)}
      initialNumToRender={20}
      keyboardShouldPersistTaps="handled"
    />
  );
}

export function Conversation({ thread }: { thread: Thread }): ReactNode {
  const myId = useSession(({ session }) => session?.userId);
  const change = useChange(thread);
  return (
    <>
      {thread.kind === 'listing' && <DealBar thread={thread} />}
      <Column fill>
        <Loaded query={useHistory(thread.id)}>
          {({ items }) => <Messages thread={thread} messages={items} myId={myId} />}
        </Loaded>
      </Column>
      <Footer full>
        {thread.isRequest ? (
          <>
            <Text variant="small" color="quiet">
              You don't follow {thread.title}. They won't know that you read this unless you accept.
            </Text>
            <Row>
              <Button label="Decline" onPress={() => change.run({ accepted: false })} />
              <Button
                kind="primary"
                label="Accept"
                busy={change.busy}
                onPress={() => change.run({ accepted: true })}
                style={{ flex: 1 }}
              />
            </Row>
          </>
        ) : (
          <MessageBar thread={thread} myId={myId} />
        )}
      </Footer>
    </>
  );
}
