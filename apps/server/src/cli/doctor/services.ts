import { createPrivateKey, X509Certificate } from 'node:crypto';
import { contract } from '@fieldday/core';
import { createTransport } from 'nodemailer';
import { z } from 'zod';
import { findMalware } from '../../platform/clamd';
import type { Config } from '../../platform/config';
import { type Check, type Finding, off, ok, PATIENCE_MS, problem, reasonOf, warning } from './finding';

const get = (url: string, headers = {}): Promise<Response> =>
  fetch(url, { headers, signal: AbortSignal.timeout(PATIENCE_MS / 2) });

async function answers(url: string, shape: z.ZodType): Promise<boolean> {
  return shape.safeParse(await (await get(url)).json().catch(() => undefined)).success;
}

async function checkAddress({ publicUrl }: Config): Promise<Finding> {
  const { path, reply } = contract.system.ready;
  try {
    if (!(await answers(publicUrl + path, reply))) return warning(`No Fieldday is ready at ${publicUrl}.`);
  } catch (error) {
    return warning(`${publicUrl} doesn't answer (${reasonOf(error as Error)}).`);
  }
  return publicUrl.startsWith('https:')
    ? ok(`${publicUrl} is ready.`)
    : warning(`${publicUrl} is ready, but without https passwords travel in the clear.`);
}

async function checkMail({ smtp }: Config): Promise<Finding> {
  if (!smtp)
    return warning('Without SMTP_URL, addresses cannot be verified nor passwords reset in production.');
  await createTransport(smtp.url).verify();
  return ok('The SMTP server accepts the connection. No mail was sent.');
}

async function checkScanner({ clamd }: Config): Promise<Finding> {
  if (!clamd) return off('CLAMD_ADDRESS is not set.');
  await findMalware(clamd, [Buffer.from('Fieldday')]);
  return ok('clamd scans what it is sent.');
}

async function checkStripe({ stripe }: Config): Promise<Finding> {
  if (!stripe) return off('STRIPE_SECRET_KEY is not set.');
  const { status } = await get(`${stripe.url}/v1/accounts?limit=1`, {
    authorization: `Bearer ${stripe.secretKey}`,
  });
  if (status !== 200)
    return problem(`Stripe doesn't list connected accounts for STRIPE_SECRET_KEY (${status}).`);
  return stripe.secretKey.includes('_test_')
    ? warning('Stripe accepts the key, which is a test key: no money moves.')
    : ok('Stripe accepts the key.');
}

async function checkMap({ mapStyleUrl }: Config, isNamed: boolean): Promise<Finding> {
  if (!mapStyleUrl) return ok('The bundled map.');
  if (!isNamed) return ok('The default style, which was not fetched.');
  return (await answers(mapStyleUrl, z.object({ layers: z.array(z.unknown()) })))
    ? ok('MAP_STYLE_URL gives a style.')
    : problem("MAP_STYLE_URL doesn't give a MapLibre style.");
}

async function checkKey(setting: string, pem: string | undefined, type: 'ec' | 'rsa'): Promise<Finding> {
  if (!pem) return off(`${setting} is not set.`);
  try {
    if (createPrivateKey(pem).asymmetricKeyType === type) return ok('The key can be read. It was not tried.');
    return problem(`${setting} holds a key of the wrong kind.`);
  } catch {
    return problem(`${setting} holds no key that can be read.`);
  }
}

async function checkAppStore({ appStore }: Config): Promise<Finding> {
  if (!appStore) return off('APP_STORE_BUNDLE_ID is not set.');
  const isUsable = ({ ca, validTo }: X509Certificate): boolean => ca && Date.parse(validTo) > Date.now();
  return appStore.rootCertificates.every((bytes) => isUsable(new X509Certificate(bytes)))
    ? ok('The root certificate is in date.')
    : problem('APP_STORE_ROOT_FILE has expired, or is not a root certificate.');
}

const untried = (setting: string, value: unknown) => async (): Promise<Finding> =>
  value ? ok(`${setting} is set. It was not tried.`) : off(`${setting} is not set.`);

/** An address is called only when a setting names it, never because it is a default. */
export function serviceChecks(config: Config, environment: NodeJS.ProcessEnv): Check[] {
  const isNamed = (setting: string): boolean => Boolean(environment[setting]?.trim());
  return [
    [
      'Address',
      async () =>
        isNamed('PUBLIC_URL') ? checkAddress(config) : warning('"fieldday serve" needs PUBLIC_URL.'),
    ],
    ['Mail', () => checkMail(config)],
    ['Map', () => checkMap(config, isNamed('MAP_STYLE_URL'))],
    ['Virus scanner', () => checkScanner(config)],
    ['Stripe', () => checkStripe(config)],
    ['Apple sign-in', () => checkKey('APPLE_PRIVATE_KEY', config.apple?.privateKey, 'ec')],
    ['App Store', () => checkAppStore(config)],
    ['Google Play', () => checkKey('PLAY_SERVICE_ACCOUNT_FILE', config.play?.privateKey, 'rsa')],
    ['Push', untried('EXPO_ACCESS_TOKEN', config.expoAccessToken)],
    ['PostHog', untried('POSTHOG_KEY', config.analytics)],
  ];
}
