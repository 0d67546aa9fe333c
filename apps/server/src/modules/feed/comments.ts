import {
  type Comment,
  type CommentFields,
  forbidden,
  notFound,
  type Page,
  type Person,
} from '@fieldday/core';
import type { Selectable } from 'kysely';
import { NIL as FIRST_UUID, v7 as uuid } from 'uuid';
import type { Ctx, Tx } from '../../platform/context';
import { idCursor, type Paging, pageOf, readCursor } from '../../platform/db/paging';
import { prepared } from '../../platform/db/prepared';
import type { Comments } from '../../platform/db/tables.generated';
import type { Reportable } from '../../platform/reportable';
import { type Limit, throttle } from '../../platform/throttle';
import { loadPeople, visibleTo } from '../accounts';
import { notify, requote, retract } from '../notifications';
import { adjustCounts, findPost, lockPost, looksAfter, type PostRow, requirePost } from './access';
import { authorNotice, mentionNotices, realMentions } from './mentions';
import { presentWritten } from './present';

type CommentRow = Selectable<Comments>;

const COMMENTS: Limit = { name: 'comments', max: 300, minutes: 10 };

const peopleIn = (
  ctx: Ctx,
  viewerId: string,
  rows: Pick<CommentRow, 'authorId' | 'mentionIds'>[],
): Promise<Map<string, Person>> =>
  loadPeople(
    ctx,
    viewerId,
    rows.flatMap(({ authorId, mentionIds }) => [authorId, ...mentionIds]),
  );

function presentComment(people: Map<string, Person>, row: CommentRow): Comment | undefined {
  const author = people.get(row.authorId);
  const written = { ...row, createdAt: row.createdAt.toISOString() };
  return author && { ...presentWritten(author, people, written), postId: row.postId };
}

function presentOwn(people: Map<string, Person>, row: CommentRow): Comment {
  const comment = presentComment(people, row);
  if (!comment) throw notFound('comment');
  return comment;
}

async function findComment(
  ctx: Ctx,
  viewerId: string,
  id: string,
): Promise<(CommentRow & { post: PostRow }) | undefined> {
  const comment = await ctx.db
    .selectFrom('comments')
    .selectAll()
    .where('id', '=', id)
    .where(visibleTo(viewerId, 'authorId'))
    .executeTakeFirst();
  const post = comment && (await findPost(ctx, viewerId, comment.postId));
  return comment && post && { ...comment, post };
}

export async function listComments(
  ctx: Ctx,
  viewerId: string,
  postId: string,
  paging: Paging,
): Promise<Page<Comment>> {
  await requirePost(ctx, viewerId, postId);
  const rows = await ctx.db
    .selectFrom('comments')
    .selectAll()
    .where('postId', '=', postId)
    .where('id', '>', readCursor(paging, idCursor) ?? FIRST_UUID)
    .where(visibleTo(viewerId, 'authorId'))
    .orderBy('id')
    .limit(paging.limit + 1)
    .execute();
  const page = pageOf(
    rows,
    paging,
    ({ id }) => id,
    (row) => row,
  );
  const people = await peopleIn(ctx, viewerId, page.items);
  return { ...page, items: page.items.flatMap((row) => presentComment(people, row) ?? []) };
}

const newComment = prepared(({ db }, { id, postId, authorId, text, mentionIds, createdAt }: CommentRow) =>
  db.insertInto('comments').values({ id, postId, authorId, text, mentionIds, createdAt }),
);

export async function addComment(
  tx: Tx,
  authorId: string,
  postId: string,
  fields: CommentFields,
): Promise<Comment> {
  const [post, people, mentionIds] = await Promise.all([
    lockPost(tx, authorId, postId),
    peopleIn(tx, authorId, [{ authorId, ...fields }]),
    realMentions(tx, authorId, fields),
    throttle(tx, COMMENTS, authorId),
  ]);
  const comment = {
    id: uuid(),
    postId,
    authorId,
    text: fields.text,
    mentionIds,
    createdAt: tx.now,
    editedAt: null,
  };
  tx.send(newComment.compile(tx, comment));
  adjustCounts(tx, postId, { comments: 1 });
  await notify(tx, [
    ...(await authorNotice(tx, post, { kind: 'post_commented', actorId: authorId, source: comment })),
    ...(await mentionNotices(
      tx,
      postId,
      comment,
      comment.mentionIds.filter((userId) => userId !== post.authorId),
    )),
  ]);
  return presentOwn(people, comment);
}

export async function editComment(
  tx: Tx,
  viewerId: string,
  id: string,
  { text, mentionIds: asked }: CommentFields,
): Promise<Comment> {
  const before = await findComment(tx, viewerId, id);
  if (!before) throw notFound('comment');
  if (before.authorId !== viewerId) throw forbidden();
  await throttle(tx, COMMENTS, viewerId);
  const changes = {
    text,
    mentionIds: await realMentions(tx, viewerId, { text, mentionIds: [...before.mentionIds, ...asked] }),
    editedAt: tx.now,
  };
  await tx.db.updateTable('comments').set(changes).where('id', '=', id).execute();
  await requote(tx, before.postId, { id, text });
  const added = changes.mentionIds.filter((userId) => !before.mentionIds.includes(userId));
  await notify(tx, await mentionNotices(tx, before.postId, { ...before, text }, added));
  const after = { ...before, ...changes };
  return presentOwn(await peopleIn(tx, viewerId, [after]), after);
}

export const reportableComments: Reportable = {
  inspect: findComment,
  async remove(tx, id) {
    await tx.db
      .selectFrom('posts')
      .select('id')
      .where('id', '=', tx.db.selectFrom('comments').select('postId').where('id', '=', id))
      .forNoKeyUpdate()
      .execute();
    const comment = await tx.db
      .deleteFrom('comments')
      .where('id', '=', id)
      .returning('postId')
      .executeTakeFirst();
    if (!comment) return;
    adjustCounts(tx, comment.postId, { comments: -1 });
    retract(tx, [comment.postId], { sourceId: id });
  },
};

export async function deleteComment(tx: Tx, viewerId: string, id: string): Promise<void> {
  const comment = await findComment(tx, viewerId, id);
  if (!comment) throw notFound('comment');
  if (viewerId !== comment.authorId && !(await looksAfter(tx, viewerId, comment.post))) throw forbidden();
  await reportableComments.remove(tx, id);
}
