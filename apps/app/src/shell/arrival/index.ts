import * as inside from '../inside';
import type { Arrival } from './types';

/** A phone has all of the app from the start, since it may be woken for GPS fixes without showing a screen. */
export const useArrival = (_isShown: boolean): Arrival => ({ inside, retry() {} });
