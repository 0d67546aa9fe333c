export { usePlanAccess } from './access';
export { usePurchaseDelivery } from './delivery';
export { PaywallScreen } from './paywall';
export { PlanGate } from './plan-gate';
export { StoreBillingWarning } from './store-billing-warning';
