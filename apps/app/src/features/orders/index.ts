export { MeetingChoice, useMeetings } from './meeting';
export { PurchasesScreen, SalesScreen } from './order-lists';
export { OrderScreen } from './order-screen';
export { PayoutsPanel } from './payouts';
export { mayBuyHere, orderChanged, refreshMarket } from './queries';
