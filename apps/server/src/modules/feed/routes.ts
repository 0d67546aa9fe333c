import { contract } from '@fieldday/core';
import { ok, read, write } from '../../platform/http/endpoint';
import { getSharedActivity } from '../activities';
import { requirePost } from './access';
import { manageClubPost } from './club-posts';
import { addComment, deleteComment, editComment, listComments } from './comments';
import { listLikers, setLike } from './likes';
import { listVoters, vote } from './polls';
import { createPost, deletePost, editPost } from './posts';
import { getPost } from './present';
import { homeFeed, postsBy, postsOfClub } from './timelines';

const { feed, clubPosts } = contract;

export const endpoints = [
  read(feed.home, (ctx, { viewer, query }) => homeFeed(ctx, viewer.id, query)),
  read(feed.byAuthor, (ctx, { viewer, params, query }) => postsBy(ctx, viewer.id, params.id, query)),
  read(feed.get, (ctx, { viewer, params }) => getPost(ctx, viewer.id, params.id)),
  read(feed.activity, async (ctx, { viewer, params }) =>
    getSharedActivity(ctx, (await requirePost(ctx, viewer.id, params.id)).activityId),
  ),
  write(feed.create, (tx, { viewer, body }) => createPost(tx, viewer.id, body)),
  write(feed.edit, (tx, { viewer, params, body }) => editPost(tx, viewer.id, params.id, body)),
  write(feed.delete, (tx, { viewer, params }) => deletePost(tx, viewer.id, params.id).then(ok)),
  write(feed.like, (tx, { viewer, params }) => setLike(tx, viewer.id, params.id, true)),
  write(feed.unlike, (tx, { viewer, params }) => setLike(tx, viewer.id, params.id, false)),
  read(feed.likers, (ctx, { viewer, params, query }) => listLikers(ctx, viewer.id, params.id, query)),
  read(feed.comments, (ctx, { viewer, params, query }) => listComments(ctx, viewer.id, params.id, query)),
  write(feed.comment, (tx, { viewer, params, body }) => addComment(tx, viewer.id, params.id, body)),
  write(feed.editComment, (tx, { viewer, params, body }) => editComment(tx, viewer.id, params.id, body)),
  write(feed.deleteComment, (tx, { viewer, params }) => deleteComment(tx, viewer.id, params.id).then(ok)),
  read(clubPosts.list, (ctx, { viewer, params, query }) => postsOfClub(ctx, viewer.id, params.id, query)),
  write(clubPosts.manage, (tx, { viewer, params, body }) => manageClubPost(tx, viewer.id, params.id, body)),
  write(clubPosts.vote, (tx, { viewer, params, body }) => vote(tx, viewer.id, params.id, body.choices)),
  read(clubPosts.voters, (ctx, { viewer, params, query }) => listVoters(ctx, viewer.id, params.id, query)),
];
