// Stands in for expo-iap, after its types and documentation: results come through listeners.
const { Platform } = require('react-native');

const listeners = { purchase: new Set(), error: new Set() };
const listen = (kind) => (listener) => {
  listeners[kind].add(listener);
  return { remove: () => listeners[kind].delete(listener) };
};

const fake = {
  reset: () =>
    Object.assign(fake, { owned: [], finished: [], requests: [], outcome: 'purchased', reachable: true }),
  present(purchase) {
    for (const listener of listeners.purchase) listener(purchase);
  },
  purchase: (productId, purchaseState = 'purchased') => ({
    productId,
    purchaseState,
    purchaseToken: `receipt-${productId}`,
  }),
};
fake.reset();

const PRICES = { 'fieldday.pro': '€19.99', 'fieldday.club': '€39.99' };

const androidOffer = (offerTokenAndroid, ...prices) => ({
  offerTokenAndroid,
  pricingPhasesAndroid: {
    pricingPhaseList: prices.map((formattedPrice) => ({ formattedPrice, billingPeriod: 'P1M' })),
  },
});

const product = (id) => ({
  id,
  type: 'subs',
  platform: Platform.OS,
  ...(Platform.OS === 'ios'
    ? { displayPrice: PRICES[id], subscriptionPeriodUnitIOS: 'month', subscriptionPeriodNumberIOS: '1' }
    : {
        displayPrice: 'Free',
        subscriptionOffers: [androidOffer('trial', 'Free', PRICES[id]), androidOffer('base', PRICES[id])],
      }),
});

module.exports = {
  fake,
  ErrorCode: jest.requireActual('expo-iap/build/types').ErrorCode,
  initConnection: async () => true,
  purchaseUpdatedListener(listener, { dedupeTransactionIOS = true } = {}) {
    const seen = new Set();
    return listen('purchase')((purchase) => {
      if (Platform.OS === 'ios' && dedupeTransactionIOS && seen.has(purchase.purchaseToken)) return;
      seen.add(purchase.purchaseToken);
      listener(purchase);
    });
  },
  purchaseErrorListener: listen('error'),
  async fetchProducts({ skus }) {
    if (!fake.reachable) throw { code: 'network-error' };
    return skus.map(product);
  },
  async requestPurchase({ request }) {
    fake.requests.push(Platform.OS === 'ios' ? request.apple : request.google);
    if (fake.outcome !== 'purchased' && fake.outcome !== 'pending') {
      for (const listener of listeners.error) listener({ code: fake.outcome });
      return [];
    }
    const purchase = fake.purchase(request.apple.sku, fake.outcome);
    fake.owned.push(purchase);
    setTimeout(() => fake.present(purchase));
    return [];
  },
  finishTransaction: async ({ purchase, isConsumable }) =>
    void fake.finished.push([purchase.productId, isConsumable]),
  restorePurchases: async () => {},
  getAvailablePurchases: async () => fake.owned,
  deepLinkToSubscriptions: jest.fn(async () => {}),
};
