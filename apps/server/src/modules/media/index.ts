import type { Module } from '../../platform/module';
import type { MediaGuards } from './download';
import { removeFiles, sweepUploads } from './lifetime';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { ANYONE, mediaUrl } from './addresses';
export { attachMedia, deleteMedia, deleteMediaOf } from './lifetime';
export { loadMedia } from './refs';

export function mediaModule(guards: MediaGuards): Module {
  return { endpoints: endpoints(guards), jobs: [removeFiles, sweepUploads], personalData };
}
