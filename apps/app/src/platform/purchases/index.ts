import Constants from 'expo-constants';
import * as Iap from 'expo-iap';
import { Platform } from 'react-native';
import { offerOf } from './offers';
import type { Purchase, Store } from './types';

export type { Offer, Purchase, Store } from './types';

const OUTCOMES: Partial<Record<string, Awaited<ReturnType<Store['buy']>>>> = {
  [Iap.ErrorCode.UserCancelled]: 'cancelled',
  [Iap.ErrorCode.DeferredPayment]: 'pending',
  [Iap.ErrorCode.Pending]: 'pending',
  [Iap.ErrorCode.AlreadyOwned]: 'owned',
};

const codeOf = (error: unknown): string => (error as { code?: string } | undefined)?.code ?? '';

const purchaseOf = (purchase: Iap.Purchase): Purchase => ({
  productId: purchase.productId,
  receipt: (purchase.purchaseState !== 'pending' && purchase.purchaseToken) || undefined,
  finish: () => Iap.finishTransaction({ purchase, isConsumable: false }),
});

/** Google Play drops its connection at times. Connecting again costs nothing while it stands. */
async function connected<Result>(work: () => Promise<Result>): Promise<Result> {
  await Iap.initConnection();
  return work();
}

const owned = async (): Promise<Purchase[]> =>
  (await connected(() => Iap.getAvailablePurchases())).map(purchaseOf);

export const store: Store | undefined = {
  id: Platform.OS === 'ios' ? 'app_store' : 'play',

  async offers(skus) {
    const products = (await connected(() => Iap.fetchProducts({ skus, type: 'subs' }))) ?? [];
    return products.flatMap((product) => (product.type === 'subs' && offerOf(product)) || []);
  },

  async buy({ productId: sku, offerToken }, accountId) {
    const request = {
      apple: { sku, appAccountToken: accountId },
      google: {
        skus: [sku],
        obfuscatedAccountId: accountId,
        subscriptionOffers: offerToken ? [{ sku, offerToken }] : [],
      },
    };
    // A failure comes as a rejection, or only as an event.
    let failure: unknown;
    const failures = Iap.purchaseErrorListener((error) => {
      failure = error;
    });
    await connected(() => Iap.requestPurchase({ type: 'subs', request })).catch((error: unknown) => {
      failure = error;
    });
    failures.remove();
    const outcome = failure ? OUTCOMES[codeOf(failure)] : 'asked';
    if (!outcome) throw failure;
    return outcome;
  },

  listen(onPurchase) {
    // Buying again after a failed delivery brings the same transaction, which iOS would otherwise keep quiet.
    const listener = Iap.purchaseUpdatedListener((purchase) => onPurchase(purchaseOf(purchase)), {
      dedupeTransactionIOS: false,
    });
    return () => listener.remove();
  },

  owned,

  restore: () =>
    connected(() => Iap.restorePurchases()).then(owned, (error: unknown) => {
      if (codeOf(error) === Iap.ErrorCode.UserCancelled) return 'cancelled';
      throw error;
    }),

  manage: (skuAndroid) =>
    connected(() =>
      Iap.deepLinkToSubscriptions({
        skuAndroid,
        packageNameAndroid: Constants.expoConfig?.android?.package ?? null,
      }),
    ),
};
