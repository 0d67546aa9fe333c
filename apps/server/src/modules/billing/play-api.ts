import type { androidpublisher_v3 } from '@googleapis/androidpublisher';
import type { PlayConfig } from '../../platform/store-config';

export type PlayPurchase = androidpublisher_v3.Schema$SubscriptionPurchaseV2;

const TIMEOUT_MS = 10_000;

/** Malformed, unknown, or over for more than 60 days. */
const NO_SUCH_PURCHASE: unknown[] = [400, 404, 410];

/** Kept, because each holds an access token. */
const clients = new WeakMap<PlayConfig, androidpublisher_v3.Androidpublisher>();

async function purchasesOf(play: PlayConfig): Promise<androidpublisher_v3.Resource$Purchases> {
  const { androidpublisher, auth } = await import('@googleapis/androidpublisher');
  const client =
    clients.get(play) ??
    androidpublisher({
      version: 'v3',
      auth: new auth.JWT({
        email: play.clientEmail,
        key: play.privateKey,
        scopes: ['https://www.googleapis.com/auth/androidpublisher'],
        transporterOptions: { timeout: TIMEOUT_MS, fetchImplementation: play.fetch },
      }),
      retry: false,
    });
  clients.set(play, client);
  return client.purchases;
}

interface Failure {
  status?: number;
  config?: { url?: URL | string };
}

const isAboutPurchase = ({ config }: Failure): boolean => String(config?.url).includes('/purchases/');

/** The library's errors carry the request, whose tokens must stay out of logs. */
const withoutSecrets = (failure: Failure): Error =>
  new Error(
    `Google Play's ${isAboutPurchase(failure) ? 'API' : 'sign-in'} failed with ${failure.status ?? 'no answer'}`,
  );

export async function fetchPurchase(play: PlayConfig, token: string): Promise<PlayPurchase | undefined> {
  const { subscriptionsv2 } = await purchasesOf(play);
  return subscriptionsv2.get({ packageName: play.packageName, token }).then(
    ({ data }) => data,
    (failure: Failure) => {
      if (isAboutPurchase(failure) && NO_SUCH_PURCHASE.includes(failure.status)) return undefined;
      throw withoutSecrets(failure);
    },
  );
}

export async function acknowledge(play: PlayConfig, subscriptionId: string, token: string): Promise<void> {
  const { subscriptions } = await purchasesOf(play);
  await subscriptions
    .acknowledge({ packageName: play.packageName, subscriptionId, token, requestBody: {} })
    .catch((failure: Failure) => {
      throw withoutSecrets(failure);
    });
}
