export { EditPostScreen, NewPostScreen } from './composer';
export { forgetPostDraft } from './draft';
export { FeedScreen, PostList } from './feed-screen';
export { PostScreen } from './post-screen';
