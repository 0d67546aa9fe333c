import { X509Certificate } from 'node:crypto';
import { readFileSync } from 'node:fs';
import type { Plan } from '@fieldday/core';
import { z } from 'zod';

export interface AppStoreConfig {
  bundleId: string;
  appId: number;
  rootCertificates: Buffer[];
  /** Asks Apple whether a signing certificate was revoked. */
  onlineChecks: boolean;
}

export interface PlayConfig {
  packageName: string;
  clientEmail: string;
  privateKey: string;
  notificationSecret: string;
  /** How Google is reached. */
  fetch: typeof fetch;
}

export interface StoreConfig {
  /** Each plan's product id, the same in both stores. */
  products: Record<Plan, string>;
  appStore: AppStoreConfig | undefined;
  play: PlayConfig | undefined;
  /** The phone apps that may open this server's links. */
  linkedApps: {
    ios: string | undefined;
    android: { packageName: string; fingerprints: string[] } | undefined;
  };
}

const fileOf = <Content>(what: string, parse: (bytes: Buffer) => Content): z.ZodType<Content, string> =>
  z.string().transform((path, context) => {
    try {
      return parse(readFileSync(path));
    } catch {
      context.addIssue(`must name a readable file with ${what}`);
      return z.NEVER;
    }
  });

const serviceAccount = z.object({ client_email: z.string(), private_key: z.string() });

const fingerprints = z
  .string()
  .transform((list) => list.toUpperCase().split(/\s*,\s*/))
  .pipe(
    z.array(
      z.string().regex(/^([\dA-F]{2}:){31}[\dA-F]{2}$/, 'must list SHA-256 fingerprints such as 14:6D:…'),
    ),
  );

export const storeSettings = z.object({
  PRO_PRODUCT_ID: z.string().default('fieldday.pro'),
  CLUB_PRODUCT_ID: z.string().default('fieldday.club'),
  APP_STORE_BUNDLE_ID: z.string().optional(),
  APP_STORE_APP_ID: z.coerce.number('must be a number').int().positive().optional(),
  APP_STORE_ROOT_FILE: fileOf(
    "Apple's root certificate",
    (bytes) => new X509Certificate(bytes).raw,
  ).optional(),
  PLAY_PACKAGE_NAME: z.string().optional(),
  PLAY_SERVICE_ACCOUNT_FILE: fileOf("a service account's JSON key", (bytes) =>
    serviceAccount.parse(JSON.parse(bytes.toString())),
  ).optional(),
  PLAY_NOTIFICATION_SECRET: z
    .string()
    .regex(/^[\w-]{24,200}$/, 'must be 24 to 200 letters, digits or dashes')
    .optional(),
  LINKS_IOS_APP: z
    .string()
    .regex(/^[A-Z\d]{10}\.[\w.-]+$/, 'must be the team id and the bundle id, such as ABCDE12345.app.fieldday')
    .optional(),
  LINKS_ANDROID_APP: z
    .string()
    .regex(/^\w+(\.\w+)+$/, 'must be a package name, such as app.fieldday')
    .optional(),
  LINKS_ANDROID_SHA256: fingerprints.optional(),
});

export const STORE_GROUPS = [
  ['APP_STORE_BUNDLE_ID', 'APP_STORE_APP_ID', 'APP_STORE_ROOT_FILE'],
  ['PLAY_PACKAGE_NAME', 'PLAY_SERVICE_ACCOUNT_FILE', 'PLAY_NOTIFICATION_SECRET'],
  ['LINKS_ANDROID_APP', 'LINKS_ANDROID_SHA256'],
] as const;

export function storeConfig(env: z.output<typeof storeSettings>): StoreConfig {
  const { APP_STORE_BUNDLE_ID: bundleId, APP_STORE_APP_ID: appId, APP_STORE_ROOT_FILE: root } = env;
  const {
    PLAY_PACKAGE_NAME: packageName,
    PLAY_SERVICE_ACCOUNT_FILE: account,
    PLAY_NOTIFICATION_SECRET: notificationSecret,
  } = env;
  return {
    products: { pro: env.PRO_PRODUCT_ID, club: env.CLUB_PRODUCT_ID },
    linkedApps: {
      ios: env.LINKS_IOS_APP,
      android:
        env.LINKS_ANDROID_APP && env.LINKS_ANDROID_SHA256
          ? { packageName: env.LINKS_ANDROID_APP, fingerprints: env.LINKS_ANDROID_SHA256 }
          : undefined,
    },
    appStore:
      bundleId && appId && root
        ? { bundleId, appId, rootCertificates: [root], onlineChecks: true }
        : undefined,
    play:
      packageName && account && notificationSecret
        ? {
            packageName,
            notificationSecret,
            clientEmail: account.client_email,
            privateKey: account.private_key,
            fetch,
          }
        : undefined,
  };
}
