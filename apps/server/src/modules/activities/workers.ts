import { ACTIVITY_WORKER } from '../../platform/package';
import { workerPool } from '../../platform/workers';
import type * as Tasks from './worker';

export const inWorker = workerPool<typeof Tasks>(ACTIVITY_WORKER, 256);
