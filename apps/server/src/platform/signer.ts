import { createHash, createHmac, createSecretKey, randomBytes, timingSafeEqual } from 'node:crypto';

/** Signs with this installation's secret. A signature made for one purpose is good for no other. */
export interface Signer {
  sign(purpose: string, text: string): string;
  verify(purpose: string, text: string, signature: string): boolean;
}

export function createSigner(secret: string): Signer {
  const key = createSecretKey(secret, 'utf8');
  const sign = (purpose: string, text: string): string =>
    createHmac('sha256', key).update(`${purpose}\n${text}`).digest('base64url');
  return {
    sign,
    verify(purpose, text, signature) {
      const expected = Buffer.from(sign(purpose, text));
      const given = Buffer.from(signature);
      return given.length === expected.length && timingSafeEqual(given, expected);
    },
  };
}

export const randomToken = (bytes = 32): string => randomBytes(bytes).toString('base64url');

/** What is stored in place of a token, so that a copy of the database opens nothing. */
export const digest = (text: string): string => createHash('sha256').update(text).digest('base64url');
