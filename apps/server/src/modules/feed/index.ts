import type { Module } from '../../platform/module';
import { tellMembers } from './club-posts';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { deleteClubPosts, withdrawClubPosts } from './club-posts';
export { reportableComments } from './comments';
export { maySeePost, reportablePosts } from './posts';

export const feedModule: Module = { endpoints, jobs: [tellMembers], personalData };
