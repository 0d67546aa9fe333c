import type { Tx } from '../../platform/context';
import { loadPeople } from '../accounts';
import type { Notice } from '../notifications';
import { findPost } from './access';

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
