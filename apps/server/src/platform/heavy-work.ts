import { availableParallelism } from 'node:os';
import pLimit, { type LimitFunction } from 'p-limit';

/** A line for native work, which shares Node's four background threads with files, and the cores with every request. */
export const newHeavyLine = (): LimitFunction => pLimit(Math.min(2, Math.ceil(availableParallelism() / 4)));
