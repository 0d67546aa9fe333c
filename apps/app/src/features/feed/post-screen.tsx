import { type Comment, contract, type Post } from '@fieldday/core';
import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { randomUUID } from 'expo-crypto';
import { type ReactNode, useState } from 'react';
import { api } from '@/data/api';
import { useList, useRead } from '@/data/reads';
import { useSession } from '@/data/session';
import { reportItem } from '@/features/moderation';
import { ask } from '@/ui/ask';
import { Avatar } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Column, Row } from '@/ui/layout';
import { List } from '@/ui/list';
import { MenuButton } from '@/ui/menu';
import { Notice } from '@/ui/notice';
import { Footer, Screen } from '@/ui/screen';
import { Empty, Loaded } from '@/ui/states';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { SPACE } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { useLeaveGuard } from '@/ui/use-leave-guard';
import { WriteBar } from '@/ui/write-bar';
import { MentionPicker, MentionText, type Words } from './mentions';
import { PostCard } from './post-card';
import { refreshPosts } from './queries';

const { feed } = contract;

function CommentRow({ comment, post, onEdit }: { comment: Comment; post: Post; onEdit(): void }): ReactNode {
  const navigation = useNavigation();
  const format = useFormat();
  const myId = useSession(({ session }) => session?.userId);
  const { id, author } = comment;
  const mine = myId === author.id;
  const remove = useAction(async () => {
    if (
      await ask({
        title: 'Delete this comment?',
        text: "This can't be undone.",
        answers: { yes: 'Yes, delete it' },
      })
    )
      await api(feed.deleteComment, { params: { id } }).then(refreshPosts);
  });
  return (
    <Row
      gap="m"
      style={{ alignItems: 'flex-start', paddingLeft: SPACE.m, paddingRight: 6, paddingVertical: SPACE.s }}
    >
      <Tap
        aria-label={author.displayName}
        onPress={() => navigation.dispatch(StackActions.push('Person', { id: author.id }))}
        style={{ padding: SPACE.xs }}
      >
        <Avatar person={author} size={36} />
      </Tap>
      <Column fill>
        <Text variant="small" color="quiet">
          <Text variant="smallStrong">{author.displayName}</Text> · {format.ago(comment.createdAt)}
          {comment.edited && ' · edited'}
        </Text>
        <MentionText {...comment} />
      </Column>
      <MenuButton
        title="Comment options"
        items={[
          mine && { icon: 'pencil', title: 'Edit comment', onPress: onEdit },
          (mine || myId === post.authorId || post.club?.isStaff) && {
            icon: 'delete-outline',
            title: 'Delete comment',
            danger: true,
            onPress: remove.run,
          },
          !mine && reportItem('comment', id),
        ]}
      />
    </Row>
  );
}

/** Each comment has a key of its own, so sending it again after a lost reply makes no copy. */
const blank = (): Words & { key: string; editing?: string } => ({
  text: '',
  mentionIds: [],
  key: randomUUID(),
});

function Discussion({ post }: { post: Post }): ReactNode {
  const params = { id: post.id };
  const [draft, setDraft] = useState(blank);
  useLeaveGuard(draft.text.trim() !== '');
  const send = useAction(async () => {
    const { key, editing, ...body } = draft;
    await (editing
      ? api(feed.editComment, { params: { id: editing }, body })
      : api(feed.comment, { params, body, idempotencyKey: key }));
    setDraft(blank());
    refreshPosts();
  });
  return (
    <>
      <List
        reading
        source={useList(feed.comments, { params }, { staleTime: 0 })}
        header={<PostCard post={post} alone />}
        row={(comment) => (
          <CommentRow
            comment={comment}
            post={post}
            onEdit={() => setDraft({ ...blank(), text: comment.text, editing: comment.id })}
          />
        )}
        empty={<Empty title="No comments yet" text="Type @ to mention someone." />}
      />
      <Footer>
        {draft.editing && (
          <Notice icon="pencil" text="Editing your comment">
            <Button kind="plain" label="Cancel" onPress={() => setDraft(blank())} />
          </Notice>
        )}
        <MentionPicker words={draft} onChange={(words) => setDraft({ ...draft, ...words })} />
        <WriteBar
          label="Add a comment"
          value={draft.text}
          onChange={(text) => setDraft({ ...draft, text })}
          onSend={() => send.busy || !draft.text.trim() || send.run()}
        />
      </Footer>
    </>
  );
}

export function PostScreen({ route: { params } }: StaticScreenProps<{ id: string }>): ReactNode {
  return (
    <Screen title="Post">
      <Loaded query={useRead(feed.get, { params }, { staleTime: 0 })}>
        {(post) => <Discussion key={post.id} post={post} />}
      </Loaded>
    </Screen>
  );
}
