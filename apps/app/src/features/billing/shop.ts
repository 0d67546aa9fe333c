import { contract, type Plan } from '@fieldday/core';
import { useQuery } from '@tanstack/react-query';
import { useMe, useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { load, refreshed } from '@/data/reads';
import { type Offer, type Store, store as storeOfDevice } from '@/platform/purchases';
import { toast } from '@/ui/toast';
import { type Action, useAction } from '@/ui/use-action';
import { deliver, PENDING, useCheckout, useStore, welcomeTo } from './delivery';
import { periodOf, STORE_NAMES } from './labels';

/** How plans are sold on this device. */
export interface Shop {
  /** Nothing, where the plan can't be bought. */
  priceOf(plan: Plan): { amount: string; period: string } | undefined;
  /** The terms of buying, or why it isn't possible. */
  terms: string;
  canSell: boolean;
  /** Set when the store gave no prices. */
  retry?: (() => void) | undefined;
  buy(plan: Plan): Promise<void>;
}

const SANDBOX: Shop = {
  priceOf: () => ({ amount: 'Free', period: 'for 30 days' }),
  terms:
    "This is a sandbox: nothing is charged, and nothing renews. On a live server, plans are subscriptions from the App Store or Google Play, at the store's price.",
  canSell: true,
  async buy(plan) {
    await api(contract.billing.sandboxPurchase, { body: { plan } });
    await welcomeTo(plan, 'sandbox');
  },
};

const closed = (terms: string): Shop => ({
  priceOf: () => undefined,
  terms,
  canSell: false,
  buy: async () => {},
});

async function restore(store: Store | undefined): Promise<void> {
  const purchases = (await store?.restore()) ?? [];
  if (purchases === 'cancelled') return;
  const results = store
    ? await Promise.allSettled(purchases.map((purchase) => deliver(store, purchase)))
    : [];
  const failed = results.find((result) => result.status === 'rejected');
  if (failed) throw failed.reason;
  const { plan } = await load(contract.people.me, {}, { staleTime: 0 });
  await refreshed(contract.billing.subscriptions);
  toast(plan === 'free' ? 'No running subscription was found.' : 'Your plans are up to date.');
}

async function buyInStore(store: Store, plan: Plan, offer: Offer, accountId: string): Promise<void> {
  useCheckout.setState({ asked: { plan, productId: offer.productId } });
  const outcome = await store.buy(offer, accountId).catch(() => 'failed' as const);
  if (outcome === 'asked') return;
  if (outcome === 'pending') return toast(PENDING);
  useCheckout.setState({ asked: undefined });
  if (outcome === 'owned') await restore(store);
  if (outcome === 'failed') toast(`The purchase didn't go through in ${STORE_NAMES[store.id]}. Try again.`);
}

export function useShop(): Shop {
  const settings = useServerSettings();
  const accountId = useMe().data?.id;
  const store = useStore();
  const productIds = Object.values(settings?.products ?? {});
  const offers = useQuery({
    queryKey: ['store offers', productIds],
    queryFn: async () => (await store?.offers(productIds)) ?? [],
    enabled: store !== undefined,
  });

  if (!settings || !accountId) return closed('Plans can be bought once Fieldday is reachable.');
  if (!store && settings.sandbox) return SANDBOX;
  if (!store && !settings.stores?.length)
    return closed("This server doesn't sell plans. Its operator can give you one: see Contact below.");
  if (!store) {
    return closed(
      storeOfDevice
        ? `This server doesn't sell plans through ${STORE_NAMES[storeOfDevice.id]}. Its operator can give you one: see Contact below.`
        : 'Subscribe in the Fieldday app on your phone. Your plan then works here too.',
    );
  }

  const offerFor = (plan: Plan): Offer | undefined =>
    offers.data?.find(({ productId }) => productId === settings.products[plan]);
  const name = STORE_NAMES[store.id];
  return {
    priceOf(plan) {
      const offer = offerFor(plan);
      return offer && { amount: offer.price, period: periodOf(offer) };
    },
    terms: `You pay through ${name}. A plan renews automatically at the same price and for the same period, unless you cancel there at least 24 hours before it ends.`,
    canSell: true,
    retry: !offers.isFetching && !offers.data?.length ? () => void offers.refetch() : undefined,
    async buy(plan) {
      const offer = offerFor(plan);
      if (offer) await buyInStore(store, plan, offer, accountId);
    },
  };
}

export function useRestore(): Action {
  const store = useStore();
  return useAction(() => restore(store));
}
