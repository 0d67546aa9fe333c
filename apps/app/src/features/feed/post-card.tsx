import { contract, type Post } from '@fieldday/core';
import { StackActions, useNavigation } from '@react-navigation/native';
import { memo, type ReactNode } from 'react';
import { api } from '@/data/api';
import { SharedActivityCard } from '@/features/activities';
import { EventRow } from '@/features/events';
import { ListingRow } from '@/features/market';
import { Avatar, ClubLogo } from '@/ui/avatar';
import { Button } from '@/ui/button';
import { Gallery } from '@/ui/gallery';
import { Icon } from '@/ui/icon';
import { Card, Column, Row } from '@/ui/layout';
import { RowText } from '@/ui/list';
import { counted } from '@/ui/measures';
import { Notice, Tag } from '@/ui/notice';
import { Tap } from '@/ui/tap';
import { Text } from '@/ui/text';
import { themed } from '@/ui/theme';
import { RADIUS, SPACE, TARGET } from '@/ui/tokens';
import { useAction } from '@/ui/use-action';
import { useFormat } from '@/ui/use-format';
import { MentionText } from './mentions';
import { PollView } from './poll';
import { PostMenu } from './post-menu';
import { showPost } from './queries';

const { feed } = contract;

/** In a list, text longer than this is cut. */
const LONG = { characters: 400, lines: 8 };

/** `alone` is on the post's own screen. */
export const PostCard = memo(function PostCard({ post, alone }: { post: Post; alone?: boolean }): ReactNode {
  const styles = useStyles();
  const navigation = useNavigation();
  const format = useFormat();
  const { id, author, liked, likeCount, commentCount, event, club } = post;
  const params = { id };
  const push = (
    screen: 'Post' | 'Person' | 'Club' | 'Likers' | 'Event' | 'PostActivity',
    subject = id,
  ): void => navigation.dispatch(StackActions.push(screen, { id: subject }));
  const cut = !alone && (post.text.length > LONG.characters || post.text.split('\n').length > LONG.lines);

  const like = useAction(async () => {
    showPost({ id, liked: !liked, likeCount: likeCount + (liked ? -1 : 1) });
    await api(liked ? feed.unlike : feed.like, { params }).then(showPost, (error: unknown) => {
      showPost({ id, liked, likeCount });
      throw error;
    });
  });
  const byline = [
    post.membersOnly && 'Members',
    club && author.displayName.split(' ')[0],
    format.ago(post.createdAt),
    post.edited && 'edited',
  ];

  return (
    <Card role="article" aria-label={`Post by ${club?.name ?? author.displayName}`}>
      <Row style={styles.head}>
        <Tap onPress={() => (club ? push('Club', club.id) : push('Person', author.id))} style={styles.author}>
          {club ? <ClubLogo club={club} size={40} /> : <Avatar person={author} />}
          <RowText title={club?.name ?? author.displayName} text={byline.filter(Boolean).join(' · ')} />
        </Tap>
        <PostMenu post={post} alone={alone} />
      </Row>
      {(Boolean(post.mood) || post.pinned) && (
        <Row wrap style={styles.tags}>
          {post.pinned && <Tag label="Pinned" />}
          {post.mood ? <Tag label={post.mood} /> : null}
        </Row>
      )}
      {(post.text !== '' || post.hidden) && (
        <Column gap="s" style={styles.words}>
          {post.hidden && (
            <Notice
              icon="flag-outline"
              text="This was reported. Only you can see it until a moderator decides."
            />
          )}
          <MentionText {...post} lines={cut ? LONG.lines - 2 : undefined} />
          {cut && (
            <Button
              kind="plain"
              label="Read more"
              onPress={() => push('Post')}
              style={{ alignSelf: 'flex-start', paddingHorizontal: 0 }}
            />
          )}
        </Column>
      )}
      {post.poll && <PollView post={post} poll={post.poll} />}
      {post.activity && <SharedActivityCard activity={post.activity} onPress={() => push('PostActivity')} />}
      <Gallery media={post.media} />
      {event && (
        <Column style={styles.linked}>
          <EventRow event={event} onPress={() => push('Event', event.id)} />
        </Column>
      )}
      {post.listing && (
        <Column style={styles.linked}>
          <ListingRow listing={post.listing} />
        </Column>
      )}
      <Row gap="xs" style={styles.foot}>
        <Tap
          role="checkbox"
          aria-checked={liked}
          aria-label="Like"
          onPress={() => like.busy || like.run()}
          style={styles.action}
        >
          <Icon name={liked ? 'heart' : 'heart-outline'} color={liked ? 'danger' : 'quiet'} />
        </Tap>
        {likeCount > 0 && (
          <Tap onPress={() => push('Likers')} style={[styles.action, styles.count]}>
            <Text variant="smallStrong">{counted(likeCount, 'like')}</Text>
          </Tap>
        )}
        <Tap onPress={() => push('Post')} disabled={alone} style={styles.action}>
          <Icon name="comment-outline" color="quiet" />
          <Text variant="smallStrong">{commentCount > 0 ? counted(commentCount, 'comment') : 'Comment'}</Text>
        </Tap>
      </Row>
    </Card>
  );
});

const useStyles = themed((colors) => ({
  head: { paddingLeft: SPACE.l, paddingRight: 6, paddingVertical: SPACE.m },
  author: { flex: 1, minHeight: TARGET, flexDirection: 'row', alignItems: 'center', gap: SPACE.m },
  tags: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.s },
  words: { paddingHorizontal: SPACE.l, paddingBottom: SPACE.m },
  linked: {
    marginHorizontal: SPACE.l,
    marginVertical: SPACE.xs,
    borderWidth: 1,
    borderBottomWidth: 0,
    borderColor: colors.rule,
    borderRadius: RADIUS,
    overflow: 'hidden',
  },
  foot: { paddingHorizontal: 6, paddingVertical: SPACE.xs },
  action: {
    minHeight: TARGET,
    minWidth: TARGET,
    paddingHorizontal: 10,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACE.s,
  },
  count: { paddingLeft: 0, marginLeft: -6 },
}));
