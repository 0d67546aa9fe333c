import { MEDIA_WORKER } from '../../platform/package';
import { workerPool } from '../../platform/workers';
import type * as Tasks from './worker';

export const inWorker = workerPool<typeof Tasks>(MEDIA_WORKER, 512);
