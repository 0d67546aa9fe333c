import { conflict, invalid, notFound, type Page, type PersonToFollow, type Post } from '@fieldday/core';
import type { Ctx, Tx } from '../../platform/context';
import type { Paging } from '../../platform/db/paging';
import { listPeople } from '../accounts';
import { findClub, requireRole } from '../clubs';
import { lockPost, requirePost } from './access';
import { getPost } from './present';

export async function vote(tx: Tx, userId: string, postId: string, choices: number[]): Promise<Post> {
  const { clubId, pollOptions, pollMultiple, pollClosed } = await lockPost(tx, userId, postId);
  if (!clubId || !pollOptions) throw notFound('poll');
  requireRole(await findClub(tx, userId, clubId), 'member');
  if (pollClosed) throw conflict('poll_closed', 'This poll is closed.');
  if (choices.some((choice) => choice >= pollOptions.length))
    throw invalid({ choices: 'This poll has no such answer.' });
  if (choices.length > 1 && !pollMultiple) throw invalid({ choices: 'Choose one answer.' });
  await tx.db.deleteFrom('pollVotes').where('postId', '=', postId).where('userId', '=', userId).execute();
  if (choices.length > 0)
    await tx.db
      .insertInto('pollVotes')
      .values(choices.map((choice) => ({ postId, userId, choice })))
      .execute();
  return getPost(tx, userId, postId);
}

export async function listVoters(
  ctx: Ctx,
  viewerId: string,
  postId: string,
  query: Paging & { choice: number },
): Promise<Page<PersonToFollow>> {
  const { clubId, pollOptions } = await requirePost(ctx, viewerId, postId);
  if (!clubId || !pollOptions) throw notFound('poll');
  requireRole(await findClub(ctx, viewerId, clubId), 'staff');
  return listPeople(
    ctx,
    viewerId,
    ctx.db
      .selectFrom('pollVotes')
      .select('userId')
      .where('postId', '=', postId)
      .where('choice', '=', query.choice),
    query,
  );
}
