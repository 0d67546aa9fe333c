import type { Module } from '../../platform/module';
import { personalData } from './personal-data';
import { acknowledgePlayPurchase } from './play';
import { endpoints } from './routes';

export { grantPlan, revokePlan } from './grants';
export { holdsPlan, plansOf, requirePlan } from './plans';

export const billingModule: Module = { endpoints, jobs: [acknowledgePlayPurchase], personalData };
