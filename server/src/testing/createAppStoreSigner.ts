import { Extension } from '@peculiar/x509';
import jwt from 'jsonwebtoken';

import { exportCertificateDer, exportPrivateKeyPem, issueCertificate } from './certificates';

const ASN1_NULL = new Uint8Array([5, 0]);
const INTERMEDIATE_EXTENSION = new Extension('1.2.840.113635.100.6.2.1', false, ASN1_NULL);
const LEAF_EXTENSION = new Extension('1.2.840.113635.100.6.11.1', false, ASN1_NULL);

/** Signs payloads as the App Store does, with a generated certificate chain. */
export async function createAppStoreSigner(leafExpiresAt?: string) {
  const root = await issueCertificate({ isAuthority: true });
  const intermediate = await issueCertificate({
    issuer: root,
    isAuthority: true,
    extensions: [INTERMEDIATE_EXTENSION],
  });
  const leaf = await issueCertificate({
    issuer: intermediate,
    extensions: [LEAF_EXTENSION],
    expiresAt: leafExpiresAt,
  });
  const x5c = [leaf, intermediate, root].map(({ certificate }) => certificate.toString('base64'));
  return {
    rootCertificate: exportCertificateDer(root),
    signPayload: (payload: object) =>
      jwt.sign(payload, exportPrivateKeyPem(leaf.keys), { header: { alg: 'ES256', x5c } }),
  };
}
