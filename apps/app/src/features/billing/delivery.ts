import { contract, type HeldPlans, PLAN_NAMES, type Plan, planAccess, type StoreName } from '@fieldday/core';
import { useEffect } from 'react';
import { create } from 'zustand';
import { useServerSettings } from '@/data/account';
import { api } from '@/data/api';
import { useConnection } from '@/data/connection';
import { useInForeground } from '@/data/live';
import { refresh, refreshEverything, refreshed } from '@/data/reads';
import { useSession } from '@/data/session';
import { track } from '@/platform/analytics';
import { type Purchase, type Store, store } from '@/platform/purchases';
import { toast, toastError } from '@/ui/toast';

export const PENDING = 'The store is waiting for approval or payment. Your plan starts when it has that.';

interface Checkout {
  /** What the person has asked to buy. Whatever else a store presents is delivered without a word. */
  asked?: { plan: Plan; productId: string } | undefined;
  verifying?: Plan | undefined;
}

export const useCheckout = create<Checkout>(() => ({}));

/** This device's store, if the server verifies its purchases. */
export function useStore(): Store | undefined {
  const stores = useServerSettings()?.stores;
  return store && stores?.includes(store.id) ? store : undefined;
}

/** Receipts that the server has taken since the app started, or the account changed. */
const delivered = new Set<string>();

/** The server first: a purchase that isn't finished comes back, so a failure here loses nothing. */
export async function deliver({ id }: Store, { receipt, finish }: Purchase): Promise<HeldPlans | undefined> {
  if (!receipt) return undefined;
  const held = await api(contract.billing.claim, { body: { store: id, receipt } });
  delivered.add(receipt);
  // If this fails, iOS presents the purchase again, and the server acknowledges Google's itself.
  await finish().catch(() => undefined);
  refresh(contract.people.me, contract.billing.subscriptions);
  return held;
}

export async function welcomeTo(plan: Plan, storeName: StoreName): Promise<void> {
  track('plan_purchased', { plan, store: storeName });
  await refreshed(contract.people.me, contract.billing.subscriptions);
  refreshEverything();
  toast(`${PLAN_NAMES[plan]} is yours.`);
}

async function receive(from: Store, purchase: Purchase): Promise<void> {
  const { asked } = useCheckout.getState();
  if (asked?.productId !== purchase.productId)
    return void (await deliver(from, purchase).catch(() => undefined));
  if (!purchase.receipt) return toast(PENDING);
  useCheckout.setState({ asked: undefined, verifying: asked.plan });
  try {
    const held = await deliver(from, purchase);
    if (planAccess(held?.plans[asked.plan], new Date()) === 'full') await welcomeTo(asked.plan, from.id);
    else toast('The store sent an earlier purchase that has ended. Try again.');
  } catch (error) {
    toastError(error);
  } finally {
    useCheckout.setState({ verifying: undefined });
  }
}

async function catchUp(from: Store): Promise<void> {
  const isNew = ({ receipt }: Purchase): boolean => receipt !== undefined && !delivered.has(receipt);
  await Promise.allSettled((await from.owned()).filter(isNew).map((purchase) => deliver(from, purchase)));
}

/** Hands the server every purchase: new ones, renewals, and those that a crash or a dead spot cut short. */
export function usePurchaseDelivery(): void {
  const from = useStore();
  const userId = useSession(({ session }) => session?.userId);
  const reachable = useConnection((connection) => connection.reachable);
  const inForeground = useInForeground();

  useEffect(() => {
    if (!from || !userId) return;
    delivered.clear();
    useCheckout.setState({ asked: undefined });
    return from.listen((purchase) => void receive(from, purchase));
  }, [from, userId]);

  useEffect(() => {
    if (from && userId && reachable && inForeground) void catchUp(from).catch(() => undefined);
  }, [from, userId, reachable, inForeground]);
}
