import type { Module } from '../../platform/module';
import { removeFiles, sweepUploads } from './lifetime';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { mediaUrl } from './addresses';
export { attachMedia, deleteMedia } from './lifetime';

export const mediaModule: Module = { endpoints, jobs: [removeFiles, sweepUploads], personalData };
