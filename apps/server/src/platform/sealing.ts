import { CompactEncrypt, compactDecrypt } from 'jose';
import { digest } from './signer';

/** The operator's keys, as hex. The first encrypts, and each can decrypt. */
export type Keys = string[];

// A stored secret is `sealed:<key id>:<JWE>`, or itself where the operator has given no key.

const prefixOf = (key: string): string => `sealed:${digest(key).slice(0, 12)}:`;
const isSealed = (stored: string): boolean => stored.startsWith('sealed:');
const keyFor = (keys: Keys, stored: string): string | undefined =>
  keys.find((key) => stored.startsWith(prefixOf(key)));

export const canUnseal = (keys: Keys, stored: string): boolean =>
  !isSealed(stored) || keyFor(keys, stored) !== undefined;

export const isUnderFirstKey = ([key]: Keys, stored: string): boolean =>
  key ? stored.startsWith(prefixOf(key)) : !isSealed(stored);

/** `purpose` is authenticated with the secret, so that one copied to another row opens nothing there. */
export async function seal([key]: Keys, purpose: string, secret: string): Promise<string> {
  if (!key) return secret;
  const sealed = await new CompactEncrypt(Buffer.from(secret))
    .setProtectedHeader({ alg: 'dir', enc: 'A256GCM', purpose })
    .encrypt(Buffer.from(key, 'hex'));
  return prefixOf(key) + sealed;
}

export async function unseal(keys: Keys, purpose: string, stored: string): Promise<string> {
  if (!isSealed(stored)) return stored;
  const key = keyFor(keys, stored);
  if (!key) throw new Error('A secret was encrypted with a key that ENCRYPTION_KEY lacks.');
  const { plaintext, protectedHeader } = await compactDecrypt(
    stored.slice(prefixOf(key).length),
    Buffer.from(key, 'hex'),
    { keyManagementAlgorithms: ['dir'], contentEncryptionAlgorithms: ['A256GCM'] },
  );
  if (protectedHeader.purpose !== purpose) throw new Error('A secret was encrypted for another purpose.');
  return Buffer.from(plaintext).toString();
}
