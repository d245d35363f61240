import { KeyObject, randomUUID, webcrypto } from 'node:crypto';

import {
  BasicConstraintsExtension,
  X509CertificateGenerator,
  type Extension,
  type X509Certificate,
} from '@peculiar/x509';

import { FUTURE_DATE } from './fixtures';

const ALGORITHM = { name: 'ECDSA', namedCurve: 'P-256', hash: 'SHA-256' };

export interface Signer {
  certificate: X509Certificate;
  keys: webcrypto.CryptoKeyPair;
}

interface CertificateOptions {
  /** Without an issuer, the certificate is self-signed. */
  issuer?: Signer;
  keys?: webcrypto.CryptoKeyPair;
  isAuthority?: boolean;
  extensions?: Extension[];
  expiresAt?: string;
}

export function generateKeys(): Promise<webcrypto.CryptoKeyPair> {
  return webcrypto.subtle.generateKey(ALGORITHM, true, ['sign', 'verify']);
}

export function exportPrivateKeyPem({ privateKey }: webcrypto.CryptoKeyPair): string {
  return KeyObject.from(privateKey).export({ type: 'pkcs8', format: 'pem' }).toString();
}

export function exportCertificateDer({ certificate }: Signer): Buffer {
  return Buffer.from(certificate.rawData);
}

export async function issueCertificate(options: CertificateOptions): Promise<Signer> {
  const { issuer, isAuthority = false, extensions = [], expiresAt = FUTURE_DATE } = options;
  const keys = options.keys ?? (await generateKeys());
  const subject = `CN=${randomUUID()}`;
  const certificate = await X509CertificateGenerator.create({
    subject,
    issuer: issuer?.certificate.subject ?? subject,
    notBefore: new Date(0),
    notAfter: new Date(expiresAt),
    publicKey: keys.publicKey,
    signingKey: (issuer?.keys ?? keys).privateKey,
    signingAlgorithm: ALGORITHM,
    extensions: [new BasicConstraintsExtension(isAuthority), ...extensions],
  });
  return { certificate, keys };
}
