import { DAY_MS, type Plan } from '@fieldday/core';
import type { Tx } from '../../platform/context';
import { takeTurn } from '../../platform/db/lock';
import type { Signer } from '../../platform/signer';
import { readTransaction } from './apple-verifier';
import { plansOf } from './plans';
import { createReceiptSigner, type ReceiptSigner } from './receipt-signer';
import { invalidReceipt } from './refusals';
import { recordStatement } from './statements';

const PERIOD_MS = 30 * DAY_MS;
const BUNDLE_ID = 'fieldday.sandbox';

const signers = new WeakMap<Signer, Promise<ReceiptSigner>>();

/** Signs a receipt, and takes it through the verifier that App Store receipts pass. */
export async function buyInSandbox(tx: Tx, userId: string, plan: Plan): Promise<void> {
  const signer = signers.get(tx.signer) ?? createReceiptSigner(tx.signer);
  signers.set(tx.signer, signer);
  const { sign, rootCertificate } = await signer;

  await takeTurn(tx, `sandbox purchase ${userId}`);
  const held = (await plansOf(tx, userId)).plans[plan];
  const start = Math.max(tx.now.getTime(), held ? Date.parse(held) : 0);
  const receipt = await sign({
    bundleId: BUNDLE_ID,
    environment: 'Sandbox',
    originalTransactionId: `${userId}:${plan}`,
    appAccountToken: userId,
    productId: tx.config.products[plan],
    purchaseDate: start,
    expiresDate: start + PERIOD_MS,
    signedDate: tx.now.getTime(),
  });
  const trust = { bundleId: BUNDLE_ID, appId: 0, rootCertificates: [rootCertificate], onlineChecks: false };
  const statement = await readTransaction(tx, trust, receipt);
  if (!statement) throw invalidReceipt();
  await recordStatement(tx, { ...statement, store: 'sandbox' }, userId);
}
