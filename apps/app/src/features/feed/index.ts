export { ClubPosts } from './club-posts';
export { EditPostScreen, NewPostScreen } from './composer';
export { FeedScreen, PostList } from './feed-screen';
export { PostScreen } from './post-screen';
