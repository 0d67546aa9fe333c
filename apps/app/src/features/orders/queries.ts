import { contract, type Order, type OrderKind } from '@fieldday/core';
import { Linking, Platform } from 'react-native';
import { refresh, remember } from '@/data/reads';

const { listings, orders, fees, plan, gear } = contract;

/** Apple allows only its own billing for what is delivered inside the app. */
export const mayBuyHere = (kind: OrderKind): boolean => kind !== 'program' || Platform.OS !== 'ios';

export function refreshMarket(): void {
  refresh(
    listings.search,
    listings.get,
    listings.ofSeller,
    listings.seller,
    listings.reviews,
    listings.favourites,
    listings.enquiry,
    listings.ofGear,
  );
  refresh(orders.get, orders.list, orders.sales, fees.list, fees.payers, plan.list, gear.list);
}

/** Money is never shown ahead of the server: this takes its reply. */
export function orderChanged(order: Order): Order {
  remember(orders.get, { params: { id: order.id } }, order);
  refreshMarket();
  return order;
}

/** A browser would block a new tab that opens after a wait. Stripe leads back afterwards. */
export const leaveFor = async (url: string): Promise<void> =>
  Platform.OS === 'web' ? location.assign(url) : Linking.openURL(url);
