import { existsSync, readFileSync } from 'node:fs';
import type { NetConnectOpts } from 'node:net';
import { networkInterfaces } from 'node:os';
import { resolve } from 'node:path';
import { decodeBuffer } from 'encoding-sniffer';
import ipaddr from 'ipaddr.js';
import { z } from 'zod';
import type { Keys } from './sealing';
import { S3_GROUP, S3_OPTIONS, type S3Config, s3Config, s3Settings } from './storage-config';
import { STORE_GROUPS, type StoreConfig, storeConfig, storeSettings } from './store-config';
import { STRIPE_GROUP, type StripeConfig, stripeConfig, stripeSettings } from './stripe-config';
import { insistingOnTls, unprotectedSettings } from './tls-config';

/** `local` and `demo` are sandboxes for trying and developing; `serve` is production. */
export type Mode = 'local' | 'demo' | 'serve';

export interface AppleConfig {
  clientId: string;
  teamId: string;
  keyId: string;
  privateKey: string;
  /** Where Apple's keys and token endpoints are. */
  url: string;
}

export interface Config extends StoreConfig {
  mode: Mode;
  host: string;
  port: number;
  /** An origin, without a trailing slash. */
  publicUrl: string;
  corsOrigins: string[];
  trustedProxies: string[];
  dataDir: string;
  databaseUrl: string | undefined;
  s3: S3Config | undefined;
  /** For each person's photos and videos. */
  mediaQuotaGb: number;
  trackQuotaGb: number;
  /** For one account. */
  requestsPerMinute: number;
  encryptionKeys: Keys;
  clamd: NetConnectOpts | undefined;
  mapStyleUrl: string | null;
  logLevel: string;
  metricsToken: string | undefined;
  shutdownDelaySec: number;
  smtp: { url: string; from: string } | undefined;
  apple: AppleConfig | undefined;
  stripe: StripeConfig | undefined;
  expoAccessToken: string | undefined;
  analytics: { key: string; host: string } | undefined;
  /** The entries of the operator's word filter. */
  bannedWords: string[];
  legal: {
    operator: string | undefined;
    contact: string | undefined;
    terms: string | undefined;
    privacy: string | undefined;
  };
}

/** Something that the operator has to put right. The command prints it without a stack trace. */
export class SetupError extends Error {}

const DEFAULT_MAP_STYLE = 'https://tiles.openfreemap.org/styles/positron';

const webAddress = z.url({ protocol: /^https?$/, error: 'must be an http or https address', abort: true });
const origin = webAddress
  .refine((url) => new URL(url).pathname === '/', 'must have no path')
  .transform((url) => new URL(url).origin);
const commaList = z.string().transform((list) => list.split(',').map((entry) => entry.trim()));

const proxy = z
  .string()
  .refine(
    (entry) =>
      ['loopback', 'linklocal', 'uniquelocal'].includes(entry) ||
      ipaddr.IPv4.isValidFourPartDecimal(entry) ||
      ipaddr.IPv6.isValid(entry) ||
      (ipaddr.isValidCIDR(entry) && !entry.endsWith('/0')),
    'must list addresses, ranges such as 10.0.0.0/8, "loopback", "linklocal" or "uniquelocal"',
  );

const encryptionKey = z
  .string()
  .toLowerCase()
  .regex(/^[\da-f]{64}$/, 'must be 64 hex digits, as "openssl rand -hex 32" prints');

const socketAddress = z
  .string()
  .regex(/^(\/.+|[\w.-]+:\d{1,5})$/, "must be a socket's path, or a host and port such as clamav:3310")
  .transform((address): NetConnectOpts => {
    const [host, port] = address.split(':');
    return address.startsWith('/') ? { path: address } : { host, port: Number(port) };
  });

const textFile = z
  .string()
  .refine(existsSync, { error: 'names a file that does not exist', abort: true })
  .transform((path) => decodeBuffer(readFileSync(path), { defaultEncoding: 'utf8' }))
  .refine((text) => !text.includes('\ufffd'), 'names a file that is not UTF-8 text');

const GROUPS = [
  ['SMTP_URL', 'MAIL_FROM'],
  ['APPLE_CLIENT_ID', 'APPLE_TEAM_ID', 'APPLE_KEY_ID', 'APPLE_PRIVATE_KEY'],
  ['POSTHOG_KEY', 'POSTHOG_HOST'],
  ...STORE_GROUPS,
  STRIPE_GROUP,
  S3_GROUP,
] as const;

const settings = z
  .object({
    PORT: z.coerce.number('must be a number').int().min(1).max(65_535).default(4000),
    HOST: z.string().optional(),
    PUBLIC_URL: origin.optional(),
    CORS_ORIGINS: commaList.pipe(z.array(origin)).default([]),
    TRUSTED_PROXIES: commaList.pipe(z.array(proxy)).default(['loopback']),
    DATA_DIR: z.string().default('.data'),
    MEDIA_QUOTA_GB: z.coerce.number('must be a number').positive('must be above 0').default(5),
    TRACK_QUOTA_GB: z.coerce.number('must be a number').positive('must be above 0').default(1),
    REQUESTS_PER_MINUTE: z.coerce
      .number('must be a number')
      .int('must be a whole number')
      .min(100, 'must be at least 100')
      .max(100_000_000)
      .default(3000),
    CLAMD_ADDRESS: socketAddress.optional(),
    ENCRYPTION_KEY: commaList.pipe(z.array(encryptionKey)).default([]),
    DATABASE_URL: z
      .string()
      .regex(/^postgres(ql)?:\/\//, 'must start with postgres://')
      .optional(),
    MAP_STYLE_URL: z
      .string()
      .regex(/^(none$|https?:\/\/[^\s/]+(\/|$))/i, 'must be "none" or an http or https address')
      .optional(),
    LOG_LEVEL: z
      .string()
      .toLowerCase()
      .pipe(z.enum(['debug', 'info', 'warn', 'error', 'silent']))
      .optional(),
    METRICS_TOKEN: z
      .string()
      .regex(/^[!-~]{24,200}$/, 'must be 24 to 200 characters, without spaces')
      .optional(),
    SHUTDOWN_DELAY_SEC: z.coerce.number('must be a number').min(0).max(300).default(0),
    SMTP_URL: z
      .string()
      .regex(/^smtps?:\/\//, 'must start with smtp:// or smtps://')
      .optional(),
    MAIL_FROM: z.string().includes('@', 'must be an email address').optional(),
    EXPO_ACCESS_TOKEN: z.string().optional(),
    WORD_FILTER_FILE: textFile.optional(),
    TERMS_FILE: textFile.optional(),
    PRIVACY_FILE: textFile.optional(),
    OPERATOR_NAME: z.string().optional(),
    CONTACT_EMAIL: z.string().includes('@', 'must be an email address').optional(),
    APPLE_CLIENT_ID: z.string().optional(),
    APPLE_TEAM_ID: z.string().optional(),
    APPLE_KEY_ID: z.string().optional(),
    APPLE_PRIVATE_KEY: z.string().includes('PRIVATE KEY', 'must be the text of the .p8 file').optional(),
    POSTHOG_KEY: z.string().startsWith('phc_', 'must be the project key, which starts with phc_').optional(),
    POSTHOG_HOST: origin.optional(),
    ...storeSettings.shape,
    ...stripeSettings.shape,
    ...s3Settings.shape,
  })
  .superRefine((values, context) => {
    if (values.PRO_PRODUCT_ID === values.CLUB_PRODUCT_ID)
      context.addIssue({
        code: 'custom',
        path: ['CLUB_PRODUCT_ID'],
        message: 'must differ from PRO_PRODUCT_ID',
      });
    for (const group of GROUPS) {
      const given = [...group, ...(group === S3_GROUP ? S3_OPTIONS : [])].find((name) => values[name]);
      for (const name of group.filter((name) => given && !values[name])) {
        context.addIssue({ code: 'custom', path: [name], message: `is needed when ${given} is set` });
      }
    }
  });

type Settings = z.output<typeof settings>;

const bracketed = (host: string): string => (host.includes(':') ? `[${host}]` : host);

/** The names under which a server that listens on `host` is reached, the most useful first. */
export function hostNames(host: string): string[] {
  const loopback = ['localhost', '127.0.0.1', '[::1]'];
  if (host !== '0.0.0.0' && host !== '::') return [bracketed(host), ...loopback];
  const own = Object.values(networkInterfaces())
    .flatMap((addresses) => addresses ?? [])
    .filter(({ internal, family }) => !internal && family === 'IPv4');
  return [...own.map(({ address }) => address), ...loopback];
}

function outsideServices(
  env: Settings,
): Pick<Config, 'databaseUrl' | 'smtp' | 'apple' | 'expoAccessToken' | 'analytics'> {
  const {
    APPLE_CLIENT_ID: clientId,
    APPLE_TEAM_ID: teamId,
    APPLE_KEY_ID: keyId,
    APPLE_PRIVATE_KEY: key,
  } = env;
  return {
    databaseUrl: env.DATABASE_URL,
    expoAccessToken: env.EXPO_ACCESS_TOKEN,
    analytics:
      env.POSTHOG_KEY && env.POSTHOG_HOST ? { key: env.POSTHOG_KEY, host: env.POSTHOG_HOST } : undefined,
    smtp: env.SMTP_URL && env.MAIL_FROM ? { url: env.SMTP_URL, from: env.MAIL_FROM } : undefined,
    apple:
      clientId && teamId && keyId && key
        ? {
            clientId,
            teamId,
            keyId,
            privateKey: key.replaceAll('\\n', '\n'),
            url: 'https://appleid.apple.com',
          }
        : undefined,
  };
}

export function readConfig(mode: Mode, environment: NodeJS.ProcessEnv): Config {
  const demo = mode === 'demo';
  const given = Object.entries(environment)
    .filter(
      ([name]) =>
        !(
          demo &&
          /^(DATABASE_URL|SMTP_URL|MAIL_FROM|APPLE_|APP_STORE_|PLAY_|POSTHOG_|STRIPE_|S3_|EXPO_|ENCRYPTION_|CLAMD_)/.test(
            name,
          )
        ),
    )
    .map(([name, value]) => [name, value?.trim() || undefined]);
  const parsed = settings.safeParse(Object.fromEntries(given));
  if (!parsed.success) {
    throw new SetupError(
      parsed.error.issues.map(({ path, message }) => `${String(path[0])}: ${message}`).join('\n'),
    );
  }
  const env = parsed.data;
  if (mode === 'serve' && !env.PUBLIC_URL) {
    throw new SetupError('PUBLIC_URL: is needed to serve, for example https://fieldday.example.org');
  }
  if (mode === 'serve') {
    const problems = unprotectedSettings(env, environment.PGSSLMODE);
    if (problems.length > 0) throw new SetupError(problems.join('\n'));
    env.SMTP_URL &&= insistingOnTls(env.SMTP_URL);
  }
  const host = env.HOST ?? (mode === 'serve' ? '0.0.0.0' : '127.0.0.1');
  const mapStyle = env.MAP_STYLE_URL ?? (demo ? 'none' : DEFAULT_MAP_STYLE);
  return {
    mode,
    host,
    port: env.PORT,
    publicUrl: env.PUBLIC_URL ?? new URL(`http://${hostNames(host)[0]}:${env.PORT}`).origin,
    corsOrigins: env.CORS_ORIGINS,
    trustedProxies: env.TRUSTED_PROXIES,
    dataDir: resolve(env.DATA_DIR, demo ? 'demo' : '.'),
    mediaQuotaGb: env.MEDIA_QUOTA_GB,
    trackQuotaGb: env.TRACK_QUOTA_GB,
    requestsPerMinute: env.REQUESTS_PER_MINUTE,
    encryptionKeys: env.ENCRYPTION_KEY,
    clamd: env.CLAMD_ADDRESS,
    mapStyleUrl: mapStyle.toLowerCase() === 'none' ? null : mapStyle,
    logLevel: env.LOG_LEVEL ?? (mode === 'serve' ? 'info' : 'warn'),
    metricsToken: env.METRICS_TOKEN,
    shutdownDelaySec: env.SHUTDOWN_DELAY_SEC,
    bannedWords: env.WORD_FILTER_FILE?.replace(/^\s*#.*/gm, '').split(/[\r\n,;\t]/) ?? [],
    legal: {
      operator: env.OPERATOR_NAME,
      contact: env.CONTACT_EMAIL,
      terms: env.TERMS_FILE,
      privacy: env.PRIVACY_FILE,
    },
    ...outsideServices(env),
    ...storeConfig(env),
    stripe: stripeConfig(env),
    s3: s3Config(env),
  };
}
