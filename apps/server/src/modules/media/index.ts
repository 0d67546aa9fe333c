import type { Module } from '../../platform/module';
import type { MediaGuards } from './download';
import { sweepUploads } from './lifetime';
import { personalData } from './personal-data';
import { endpoints } from './routes';

export { ANYONE, pictureUrl, pictureUrlIn } from './addresses';
export { attachMedia, deleteMedia, deleteMediaOf, giveMedia, replaceMedia } from './lifetime';
export { StorageFullError } from './quota';
export { loadMedia, type MediaRow, mediaJson, presentMedia } from './refs';
export { STORED_MEDIA } from './stored';
export { importPhoto } from './upload';

export function mediaModule(guards: MediaGuards): Module {
  return { endpoints: endpoints(guards), jobs: [sweepUploads], personalData };
}
