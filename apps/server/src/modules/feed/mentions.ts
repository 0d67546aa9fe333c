import type { Tx } from '../../platform/context';
import { loadPeople } from '../accounts';
import type { Notice } from '../notifications';
import { findPost, type PostRow } from './access';

/** Only people whose "@name" really is in the text, and whom its writer can see. */
export async function realMentions(
  tx: Tx,
  writerId: string,
  { text, mentionIds }: { text: string; mentionIds: string[] },
): Promise<string[]> {
  const people = await loadPeople(tx, writerId, mentionIds);
  return [...people.values()]
    .filter(({ displayName }) => text.includes(`@${displayName}`))
    .map(({ id }) => id);
}

/** A mention tells only those who can open the post, since it quotes the text. */
export async function mentionNotices(
  tx: Tx,
  postId: string,
  source: { id: string; authorId: string; text: string },
  userIds: string[],
): Promise<Notice[]> {
  const notices: Notice[] = [];
  for (const userId of userIds) {
    if (await findPost(tx, userId, postId))
      notices.push({ userId, kind: 'mentioned', actorId: source.authorId, subject: { id: postId }, source });
  }
  return notices;
}

/** Whoever wrote a post for a club's members hears no more of it after leaving the club. */
export async function authorNotice(
  tx: Tx,
  post: PostRow,
  notice: Omit<Notice, 'userId' | 'subject'>,
): Promise<Notice[]> {
  if (post.membersOnly && !(await findPost(tx, post.authorId, post.id))) return [];
  return [{ ...notice, userId: post.authorId, subject: { id: post.id } }];
}
