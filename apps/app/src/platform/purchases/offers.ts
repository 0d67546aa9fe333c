import type { ProductSubscription } from 'expo-iap';
import { Duration } from 'luxon';
import type { Offer } from './types';

/** Nothing, for a product without a plain recurring price. */
export function offerOf(product: ProductSubscription): Offer | undefined {
  if (product.platform === 'ios') {
    const unit = product.subscriptionPeriodUnitIOS;
    if (!unit || unit === 'empty') return undefined;
    const period = { count: Number(product.subscriptionPeriodNumberIOS ?? 1), unit };
    return { productId: product.id, price: product.displayPrice, period };
  }
  // Trials and discounts have further phases. The base plan has one, so the price shown is the one charged.
  const base = product.subscriptionOffers.find(
    ({ pricingPhasesAndroid }) => pricingPhasesAndroid?.pricingPhaseList.length === 1,
  );
  const phase = base?.pricingPhasesAndroid?.pricingPhaseList[0];
  if (!phase || !base.offerTokenAndroid) return undefined;
  const [length] = Object.entries(Duration.fromISO(phase.billingPeriod).toObject());
  return (
    length && {
      productId: product.id,
      price: phase.formattedPrice,
      period: { count: length[1], unit: length[0].replace(/s$/, '') },
      offerToken: base.offerTokenAndroid,
    }
  );
}
