import type { Module } from '../../platform/module';
import { mailFees } from './fees/asking';
import { feeEndpoints } from './fees/routes';
import { listingEndpoints } from './listings/routes';
import { announceListing } from './listings/saved-searches';
import { expireOrders } from './orders/ending';
import { orderEndpoints } from './orders/routes';
import { personalData } from './personal-data';

export { deleteFeesOf, moveFees } from './fees/paying';
export { maySeeListing } from './listings/access';
export { reportableListings } from './listings/edit';
export { loadListings } from './listings/present';
export { reportableReviews } from './listings/sellers';
export { loadDisputes, reportableOrders } from './orders/disputes';
export { orderEffects } from './orders/settlement';

export const marketModule: Module = {
  endpoints: [...listingEndpoints, ...orderEndpoints, ...feeEndpoints],
  jobs: [announceListing, expireOrders, mailFees],
  personalData,
};
