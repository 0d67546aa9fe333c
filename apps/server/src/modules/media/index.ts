import type { Module } from '../../platform/module';
import type { MediaGuards } from './download';
import { sweepUploads } from './lifetime';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { ANYONE, mediaUrl } from './addresses';
export { attachMedia, deleteMedia, deleteMediaOf, replaceMedia } from './lifetime';
export { loadMedia } from './refs';
export { importPhoto } from './upload';

export function mediaModule(guards: MediaGuards): Module {
  return { endpoints: endpoints(guards), jobs: [sweepUploads], personalData };
}
