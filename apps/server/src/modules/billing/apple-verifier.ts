import type { JWSRenewalInfoDecodedPayload, SignedDataVerifier } from '@apple/app-store-server-library';
import { z } from 'zod';
import type { Ctx } from '../../platform/context';
import type { AppStoreConfig } from '../../platform/store-config';
import { planOfProduct } from './plans';
import { invalidReceipt, storeUnreachable } from './refusals';
import type { Statement } from './statements';

// Large, and most servers never need it.
const library = (): Promise<typeof import('@apple/app-store-server-library')> =>
  import('@apple/app-store-server-library');

type Verifiers = Record<'production' | 'sandbox', SignedDataVerifier>;

/** Kept, because each remembers Apple's answers on whether a certificate was revoked. */
const kept = new WeakMap<AppStoreConfig, Verifiers>();

/** Only these two environments: the library checks no signature in the others. */
async function verifiersFor(config: AppStoreConfig): Promise<Verifiers> {
  const { Environment, SignedDataVerifier } = await library();
  const { rootCertificates, onlineChecks, bundleId, appId } = config;
  const verifiers = kept.get(config) ?? {
    production: new SignedDataVerifier(
      rootCertificates,
      onlineChecks,
      Environment.PRODUCTION,
      bundleId,
      appId,
    ),
    sandbox: new SignedDataVerifier(rootCertificates, onlineChecks, Environment.SANDBOX, bundleId),
  };
  kept.set(config, verifiers);
  return verifiers;
}

/** App Review buys in Apple's Sandbox against the production server, so both are tried. */
async function verified<Result>(
  config: AppStoreConfig,
  decode: (verifier: SignedDataVerifier) => Promise<Result>,
): Promise<Result> {
  const { VerificationException, VerificationStatus } = await library();
  const { production, sandbox } = await verifiersFor(config);
  for (const verifier of [production, sandbox]) {
    try {
      return await decode(verifier);
    } catch (error) {
      if (!(error instanceof VerificationException)) throw error;
      if (error.status === VerificationStatus.RETRYABLE_VERIFICATION_FAILURE) throw storeUnreachable();
    }
  }
  throw invalidReceipt();
}

const instant = z.number().transform((ms) => new Date(ms));

const subscriptionTransaction = z.object({
  originalTransactionId: z.string(),
  productId: z.string(),
  environment: z.string(),
  appAccountToken: z.string().optional(),
  purchaseDate: instant,
  expiresDate: instant,
  signedDate: instant,
  revocationDate: instant.optional(),
  isUpgraded: z.boolean().optional(),
});

/** Nothing, for a genuine transaction that is not for a plan. An expired or refunded one still verifies. */
export async function readTransaction(
  ctx: Ctx,
  config: AppStoreConfig,
  signed: string,
): Promise<Statement | undefined> {
  const decoded = await verified(config, (verifier) => verifier.verifyAndDecodeTransaction(signed));
  const { data } = subscriptionTransaction.safeParse(decoded);
  const plan = planOfProduct(ctx, data?.productId);
  if (!data || !plan) return undefined;
  return {
    store: 'app_store',
    storeId: `${data.environment}:${data.originalTransactionId}`,
    accountId: data.appAccountToken,
    plan,
    isTest: data.environment !== 'Production',
    period: {
      periodStartedAt: data.purchaseDate,
      statedAt: data.signedDate,
      paidUntil: data.expiresDate,
      revokedAt: data.revocationDate ?? (data.isUpgraded ? data.signedDate : null),
    },
  };
}

const renewalOf = (info: JWSRenewalInfoDecodedPayload): Statement['renewal'] => ({
  renews: info.autoRenewStatus === 1,
  graceUntil: info.gracePeriodExpiresDate ? new Date(info.gracePeriodExpiresDate) : null,
  renewalStatedAt: new Date(info.signedDate ?? 0),
});

/** A notification's type is not needed: the transaction and renewal inside it give the whole state. */
export async function readNotification(
  ctx: Ctx,
  config: AppStoreConfig,
  signed: string,
): Promise<Statement | undefined> {
  const { data } = await verified(config, (verifier) => verifier.verifyAndDecodeNotification(signed));
  const { signedTransactionInfo, signedRenewalInfo } = data ?? {};
  const statement = signedTransactionInfo
    ? await readTransaction(ctx, config, signedTransactionInfo)
    : undefined;
  if (!statement || !signedRenewalInfo) return statement;
  const info = await verified(config, (verifier) => verifier.verifyAndDecodeRenewalInfo(signedRenewalInfo));
  return { ...statement, renewal: renewalOf(info) };
}
