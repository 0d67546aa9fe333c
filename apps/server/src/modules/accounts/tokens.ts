import { digest, randomToken, type Signer } from '../../platform/signer';

// The signature turns away made-up tokens without a query. The session's row is what makes a token revocable.

export function newToken(signer: Signer): { token: string; tokenDigest: string } {
  const secret = randomToken();
  return { token: `${secret}.${signer.sign('session', secret)}`, tokenDigest: digest(secret) };
}

/** Undefined for a token that this installation did not make. */
export function digestOfToken(signer: Signer, token: string): string | undefined {
  const [secret = '', signature = '', extra] = token.split('.');
  return extra === undefined && signer.verify('session', secret, signature) ? digest(secret) : undefined;
}
