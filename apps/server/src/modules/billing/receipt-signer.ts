import { createECDH, webcrypto } from 'node:crypto';
import { SignJWT } from 'jose';
import type { Signer } from '../../platform/signer';

export interface ReceiptSigner {
  rootCertificate: Buffer;
  sign(payload: object): Promise<string>;
}

const CURVE = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

/** Apple's verifier requires these extensions. */
const CHAIN = [
  { name: 'root', marker: undefined },
  { name: 'intermediate', marker: '1.2.840.113635.100.6.2.1' },
  { name: 'leaf', marker: '1.2.840.113635.100.6.11.1' },
];
const ASN1_NULL = new Uint8Array([5, 0]);

async function keysFrom(seed: string): Promise<webcrypto.CryptoKeyPair> {
  const curve = createECDH('prime256v1');
  curve.setPrivateKey(seed, 'base64url');
  const point = curve.getPublicKey();
  const jwk = {
    kty: 'EC',
    crv: CURVE.namedCurve,
    x: point.subarray(1, 33).toString('base64url'),
    y: point.subarray(33).toString('base64url'),
  };
  return {
    publicKey: await webcrypto.subtle.importKey('jwk', jwk, CURVE, true, ['verify']),
    privateKey: await webcrypto.subtle.importKey('jwk', { ...jwk, d: seed }, CURVE, false, ['sign']),
  };
}

/** Signs in the App Store's format, with a chain of keys derived from this installation's secret. */
export async function createReceiptSigner(signer: Signer): Promise<ReceiptSigner> {
  const { BasicConstraintsExtension, Extension, X509CertificateGenerator } = await import('@peculiar/x509');
  const chain: { subject: string; key: webcrypto.CryptoKey; certificate: Buffer }[] = [];
  for (const { name, marker } of CHAIN) {
    const { publicKey, privateKey } = await keysFrom(signer.sign('sandbox store', name));
    const own = { subject: `CN=Fieldday sandbox ${name}`, key: privateKey };
    const issuer = chain[0] ?? own;
    const { rawData } = await X509CertificateGenerator.create({
      subject: own.subject,
      issuer: issuer.subject,
      notBefore: new Date('2000-01-01'),
      notAfter: new Date('2200-01-01'),
      publicKey,
      signingKey: issuer.key,
      signingAlgorithm: CURVE,
      extensions: [
        new BasicConstraintsExtension(name !== 'leaf'),
        ...(marker ? [new Extension(marker, false, ASN1_NULL)] : []),
      ],
    });
    chain.unshift({ ...own, certificate: Buffer.from(rawData) });
  }
  const [leaf, , root] = chain;
  if (!leaf || !root) throw new Error('The certificate chain is incomplete');
  const x5c = chain.map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: root.certificate,
    sign: (payload) => new SignJWT({ ...payload }).setProtectedHeader({ alg: 'ES256', x5c }).sign(leaf.key),
  };
}
