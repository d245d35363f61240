import { createHash, sign, webcrypto } from 'node:crypto';

import { Extension } from '@peculiar/x509';
import { encode } from 'cbor';

import { buildAttestedText } from '@/types/api';

import type { AppAttestAttestation } from '../verification/types';
import {
  exportCertificateDer,
  exportPrivateKeyPem,
  generateKeys,
  issueCertificate,
} from './certificates';
import { APP_ID, PURCHASE, TEAM_ID } from './fixtures';

const NONCE_OID = '1.2.840.113635.100.8.2';
/** DER header of SEQUENCE { [1] { OCTET STRING of 32 bytes } }. */
const NONCE_HEADER = Buffer.from('3024a1220420', 'hex');
const PRODUCTION_AAGUID = Buffer.from('appattest'.padEnd(16, '\0'));

function computeSha256(data: string | Buffer): Buffer {
  return createHash('sha256').update(data).digest();
}

function computeNonce(authenticatorData: Buffer, challenge: string): Buffer {
  const clientDataHash = computeSha256(buildAttestedText(PURCHASE, challenge));
  return computeSha256(Buffer.concat([authenticatorData, clientDataHash]));
}

function buildAuthenticatorData(appId: string, signCount: number): Buffer {
  const flagsAndCount = Buffer.alloc(5);
  flagsAndCount.writeUInt32BE(signCount, 1);
  return Buffer.concat([computeSha256(appId), flagsAndCount]);
}

export interface DeviceOptions {
  appId?: string;
  certificateExpiresAt?: string;
}

/** Attests `PURCHASE` in App Attest's formats, with a generated key and certificate chain. */
export async function createAppAttestDevice({
  appId = `${TEAM_ID}.${APP_ID}`,
  certificateExpiresAt,
}: DeviceOptions = {}) {
  const root = await issueCertificate({ isAuthority: true });
  const intermediate = await issueCertificate({ issuer: root, isAuthority: true });
  const keys = await generateKeys();
  const publicKey = Buffer.from(await webcrypto.subtle.exportKey('raw', keys.publicKey));
  const credentialId = computeSha256(publicKey);
  const keyId = credentialId.toString('base64');

  async function attestKey(challenge: string): Promise<AppAttestAttestation> {
    const authData = Buffer.concat([
      buildAuthenticatorData(appId, 0),
      PRODUCTION_AAGUID,
      Buffer.from([0, credentialId.length]),
      credentialId,
      publicKey,
    ]);
    const nonce = Buffer.concat([NONCE_HEADER, computeNonce(authData, challenge)]);
    const leaf = await issueCertificate({
      issuer: intermediate,
      keys,
      extensions: [new Extension(NONCE_OID, false, nonce)],
      expiresAt: certificateExpiresAt,
    });
    const attStmt = {
      x5c: [leaf, intermediate].map(exportCertificateDer),
      receipt: Buffer.alloc(1),
    };
    const token = encode({ fmt: 'apple-appattest', attStmt, authData }).toString('base64');
    return { kind: 'appAttestKey', keyId, challenge, token };
  }

  function generateAssertion(challenge: string, signCount: number): AppAttestAttestation {
    const authenticatorData = buildAuthenticatorData(appId, signCount);
    const nonce = computeNonce(authenticatorData, challenge);
    const signature = sign('sha256', nonce, exportPrivateKeyPem(keys));
    const token = encode({ signature, authenticatorData }).toString('base64');
    return { kind: 'appAttestAssertion', keyId, challenge, token };
  }

  return { rootCertificatePem: root.certificate.toString('pem'), attestKey, generateAssertion };
}
