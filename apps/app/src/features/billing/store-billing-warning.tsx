import { contract, PLAN_NAMES } from '@fieldday/core';
import type { ReactNode } from 'react';
import { useRead } from '@/data/reads';
import { Notice } from '@/ui/notice';
import { STORE_NAMES } from './labels';

/** For someone about to delete their account. */
export function StoreBillingWarning(): ReactNode {
  const held = useRead(contract.billing.subscriptions, {}).data?.items ?? [];
  const billed = held.flatMap(({ plan, store, renews }) =>
    renews && (store === 'app_store' || store === 'play')
      ? `${PLAN_NAMES[plan]} in ${STORE_NAMES[store]}`
      : [],
  );
  const warning = "Deleting your account doesn't stop a store's billing.";
  // A subscription whose payment is being retried isn't listed, so everyone is told.
  if (billed.length === 0)
    return (
      <Notice
        text={`${warning} If you subscribe through the App Store or Google Play, cancel there first.`}
      />
    );
  return <Notice tone="danger" text={`${warning} Cancel ${billed.join(' and ')} first.`} />;
}
