import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { reportableComments } from './comments';
export { maySeePost, reportablePosts } from './posts';

export const feedModule: Module = { endpoints, personalData };
