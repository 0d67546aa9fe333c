import type { Store } from './types';

export type { Offer, Purchase, Store } from './types';

export const store: Store | undefined = undefined;
